import type { FileReading } from '@tracker/domain/transfer/reading';
import { skippedByReason, summaryOf } from '@tracker/domain/transfer/summary';
import { wordSkipped } from '@tracker/domain/transfer/wording';
import { formatFullDate } from '@tracker/domain/wording/dates';
import { formatWeight } from '@tracker/domain/wording/loads';
import { countOf, formatNumber } from '@tracker/domain/wording/numbers';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { useUnit } from '@/state/logbook';

export function Findings({ reading, newSessions }: { reading: FileReading; newSessions: number }) {
  const unit = useUnit();
  const { sessions, sets, timedSets, notes, first, last, heaviestKg } = summaryOf(reading);
  const skipped = skippedByReason(reading.skipped);
  const known = sessions - newSessions;
  const counts = {
    Sets: sets,
    'Timed and distance sets': timedSets,
    Notes: notes,
    'Weigh-ins': reading.weighIns.length,
    'Food entries': reading.foodEntries.length,
  };
  return (
    <>
      <Surface>
        <Row
          title="Sessions"
          value={formatNumber(sessions)}
          detail={known ? `${formatNumber(known)} already here` : undefined}
        />
        {Object.entries(counts).map(
          ([title, count]) =>
            count > 0 && <Row key={title} title={title} value={formatNumber(count)} />,
        )}
        {first && <Row title="First session" value={formatFullDate(first)} />}
        {last && <Row title="Last session" value={formatFullDate(last)} />}
        {heaviestKg > 0 && <Row title="Heaviest set" value={formatWeight(heaviestKg, unit, 1)} />}
      </Surface>
      {skipped.length > 0 && (
        <Section title="Left out">
          <Surface>
            {skipped.map((group) => {
              const { title, lines } = wordSkipped(group);
              const rows = countOf(group.lines.length, 'row');
              return <Row key={title + lines} title={title} subtitle={lines} value={rows} />;
            })}
          </Surface>
        </Section>
      )}
    </>
  );
}
