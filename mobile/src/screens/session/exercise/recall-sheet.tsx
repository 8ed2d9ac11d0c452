import type { LiftDay } from '@tracker/domain/analysis/lift-day';
import { compact } from '@tracker/domain/collections';
import { recallOf } from '@tracker/domain/session/exercises/recall';
import { wordPastDay } from '@tracker/domain/session/wording/wording';
import { formatDay, formatShortDate } from '@tracker/domain/wording/dates';
import { formatSet, formatSets } from '@tracker/domain/wording/loads';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import type { ExerciseView } from './exercise-view';

/** An exercise's past, without leaving the session. */
export function RecallSheet({ view, onClose }: { view: ExerciseView; onClose: () => void }) {
  const { logbook, performance, exercise, unit } = view;
  const today = useToday();
  const { days, bests, olderNotes } = recallOf(logbook, performance);
  const notes = compact([
    logbook.tables.exerciseSetting.get(exercise.id)?.note,
    performance.entry.note,
  ]);
  const dayRow = (day: LiftDay, place: number) => (
    <Row
      key={place}
      title={formatDay(day.date, today)}
      value={formatSets(day.work.length ? day.work : day.slips, unit, exercise.loading)}
      subtitle={wordPastDay(logbook, day)}
    />
  );
  return (
    <Sheet
      title={exercise.name}
      fact={days.length ? undefined : 'No earlier session'}
      onClose={onClose}
    >
      {notes.map((text, place) => (
        <Text key={place} tone="settled">
          {text}
        </Text>
      ))}
      {days.length > 0 && (
        <Section quiet title="Recent sessions">
          <Surface>{days.map(dayRow)}</Surface>
        </Section>
      )}
      {bests.length > 0 && (
        <Section quiet title="Best sets">
          <Surface>
            {bests.map(({ set, date }) => (
              <Row
                key={set.id}
                title={formatShortDate(date, today)}
                value={formatSet(set, unit, exercise.loading)}
              />
            ))}
          </Surface>
        </Section>
      )}
      {olderNotes.length > 0 && (
        <Section quiet title="Earlier notes">
          <Surface>{olderNotes.map(dayRow)}</Surface>
        </Section>
      )}
    </Sheet>
  );
}
