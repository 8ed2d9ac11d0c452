import { router } from 'expo-router';
import { reviewRoutine } from '@tracker/domain/coach/briefing/routine-review';
import { isInUse, startProgram } from '@tracker/domain/program/edit/programs';
import { routineIn, type Routine } from '@tracker/domain/program/from-log/routine';
import { wordRoutine, wordTurn } from '@tracker/domain/program/from-log/wording';
import { wordExercises } from '@tracker/domain/program/labels';
import { importedSessions } from '@tracker/domain/transfer/import/undo';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';

function LogReview({ routine }: { routine: Routine }) {
  const { lifts, change } = reviewRoutine(useLogbook(), routine, useToday());
  return (
    <>
      {lifts.length > 0 && (
        <Section title="What your log says">
          <Surface>
            {lifts.map(({ exercise, line, isStuck }) => (
              <Row
                key={exercise.id}
                title={exercise.name}
                subtitle={line}
                subtitleTone={isStuck ? 'coach' : undefined}
              />
            ))}
          </Surface>
          {!change && <Text variant="aside">Nothing in it calls for a change yet.</Text>}
        </Section>
      )}
      {change && (
        <Section quiet title="Most worth changing">
          <Surface>
            <Row title={change.title} subtitle={change.evidence} />
          </Surface>
        </Section>
      )}
    </>
  );
}

/** The routine that the imported history ends with, until it is the program. */
export function RoutineOffer() {
  const logbook = useLogbook();
  const commit = useCommit();
  const today = useToday();
  const routine = routineIn(logbook, importedSessions(logbook), today);
  if (!routine || isInUse(logbook, routine)) return null;

  const adopt = () => {
    if (commit(startProgram(logbook, routine, today), { undo: 'Program changed' }))
      router.dismissTo('/program');
  };
  return (
    <>
      <LogReview routine={routine} />
      <Section title="Your routine">
        <Text variant="aside">{wordRoutine(routine, today)}</Text>
        <Button kind="secondary" label="Use as my program" onPress={adopt} />
        <Surface>
          {routine.workouts.map(({ name, exercises }, place) => (
            <Row
              key={place}
              title={name}
              value={wordTurn(routine, place)}
              subtitle={wordExercises(logbook, exercises)}
            />
          ))}
        </Surface>
      </Section>
    </>
  );
}
