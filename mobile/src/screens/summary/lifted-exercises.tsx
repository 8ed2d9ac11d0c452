import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { liftedSets } from '@tracker/domain/logbook/sets';
import { unitOf } from '@tracker/domain/logbook/settings';
import { formatSets } from '@tracker/domain/wording/loads';
import { router } from 'expo-router';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';

/** A line for each exercise. It leads to the session's sets, where a slip can be corrected. */
export function LiftedExercises({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const lifted = logged.performances.filter((performance) => liftedSets(performance).length > 0);
  if (!lifted.length) return null;
  return (
    <Section quiet title="Lifted">
      <Surface>
        {lifted.map((performance) => {
          const { name, loading } = exerciseOf(logbook, performance.entry.exerciseId);
          return (
            <Row
              key={performance.entry.key}
              title={name}
              subtitle={formatSets(liftedSets(performance), unitOf(logbook), loading)}
              chevron
              onPress={() => router.push(`/history/${logged.session.id}`)}
            />
          );
        })}
      </Surface>
    </Section>
  );
}
