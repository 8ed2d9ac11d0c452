import type { LiftPage } from '@tracker/domain/coach/offers/lift-page';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { formatDay } from '@tracker/domain/wording/dates';
import { router } from 'expo-router';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { useWordingContext } from '@/screens/coach/use-coach';

/** Sets that the coach leaves out, each leading to the session in which it can be corrected. */
export function Slips({ slips, exercise }: Pick<LiftPage, 'slips'> & { exercise: Exercise }) {
  const context = useWordingContext(exercise);
  if (!slips.length) return null;
  return (
    <Surface>
      {slips.map(({ performance: { session }, set }) => (
        <Row
          key={set.id}
          tone="coach"
          title={wordReason({ kind: 'slip', set }, context)}
          subtitle={`${formatDay(session.date, context.today)}, left out until corrected`}
          chevron
          onPress={() => router.push(`/history/${session.id}`)}
        />
      ))}
    </Surface>
  );
}
