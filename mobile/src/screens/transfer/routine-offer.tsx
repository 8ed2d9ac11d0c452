import { router } from 'expo-router';
import { useMemo } from 'react';
import { isInUse, startProgram } from '@tracker/domain/program/edit/programs';
import { routineIn } from '@tracker/domain/program/from-log/routine';
import { wordExercises } from '@tracker/domain/program/labels';
import { importedSessions } from '@tracker/domain/transfer/undo';
import { formatShortDate, WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';

const wordDays = (weekdays: readonly number[]) =>
  weekdays.map((weekday) => WEEKDAY_NAMES[weekday]?.slice(0, 3)).join(', ') || 'No day';

/** The workouts that the imported history ends with, until they are the program. */
export function RoutineOffer() {
  const logbook = useLogbook();
  const commit = useCommit();
  const today = useToday();
  const routine = useMemo(() => routineIn(logbook, importedSessions(logbook)), [logbook]);
  if (!routine || isInUse(logbook, routine)) return null;

  const adopt = () => {
    if (commit(startProgram(logbook, routine, today), { undo: 'Program replaced' }))
      router.dismissTo('/program');
  };
  return (
    <Section title="Your recent workouts">
      <Text variant="aside">
        {`From the four weeks to ${formatShortDate(routine.read.last, today)}. They would replace every workout in Program.`}
      </Text>
      <Button kind="secondary" label="Use as my program" onPress={adopt} />
      <Surface>
        {routine.workouts.map(({ name, weekdays, exercises }, place) => (
          <Row
            key={place}
            title={name}
            value={wordDays(weekdays)}
            subtitle={wordExercises(logbook, exercises)}
          />
        ))}
      </Surface>
    </Section>
  );
}
