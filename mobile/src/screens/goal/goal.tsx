import { router } from 'expo-router';
import { useState } from 'react';
import { readLift } from '@tracker/domain/analysis/lift-log';
import { canHaveGoal } from '@tracker/domain/goals/form';
import { goalProgressOf, peakFor } from '@tracker/domain/goals/progress';
import { wordDistance, wordGoal, wordRates } from '@tracker/domain/goals/wording';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Rows, Surface } from '@/components/layout/surface';
import { useWordingContext } from '@/screens/coach/use-coach';
import { useLogbook } from '@/state/logbook';
import { GoalSheet } from './goal-sheet';

/** A lift's goal with how far off it is, or the way to set one. */
export function Goal({ exercise }: { exercise: Exercise }) {
  const context = useWordingContext(exercise);
  const logbook = useLogbook();
  const [isEditing, setEditing] = useState(false);
  if (!canHaveGoal(exercise)) return null;

  const log = readLift(logbook, exercise.id, context.today);
  const progress = goalProgressOf(log);
  const peak = progress && peakFor(progress, log);
  const edit = () => setEditing(true);
  return (
    <>
      {progress ? (
        <Section title="Goal">
          <Row
            title={wordGoal(progress.goal, context)}
            subtitle={wordDistance(progress, context)}
            subtitleTone={progress.reachedOn ? 'done' : undefined}
            chevron
            onPress={edit}
          />
          {progress.share !== undefined && <ProgressBar label="Goal" share={progress.share} />}
          <Rows>
            {wordRates(progress, context).map(({ name, rate }) => (
              <Row key={name} title={name} value={rate} />
            ))}
            {peak && (
              <Row
                title="Peak for it"
                subtitle="A program that counts back from a test day"
                chevron
                onPress={() =>
                  router.push(
                    `/library/${peak.id}${progress.goal.by ? `?testOn=${progress.goal.by}` : ''}`,
                  )
                }
              />
            )}
          </Rows>
        </Section>
      ) : (
        <Surface>
          <Row title="Set a goal" chevron onPress={edit} />
        </Surface>
      )}
      {isEditing && (
        <GoalSheet context={context} held={progress?.goal} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
