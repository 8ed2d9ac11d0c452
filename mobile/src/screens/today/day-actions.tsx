import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { activeProgramOf } from '@tracker/domain/logbook/plan';
import { moveAlong } from '@tracker/domain/program/schedule/moves';
import type { Workout } from '@tracker/domain/schema/plan';
import { sessionsLeft } from '@tracker/domain/tiers';
import { wordMissed } from '@tracker/domain/today/wording';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Column, Inline } from '@/components/layout/stack';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { useNow } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useFeature } from '@/state/feature';
import { ChangeDay } from './change-day';
import type { Day } from './use-day';

interface StartProps {
  workout: Workout;
  day: Day;
}

function StartButton({ workout, day, locked }: StartProps & { locked: boolean }) {
  const { isDue, missed } = day.agenda;
  const start = useStartWorkout();
  return (
    <Button
      // A workout that is only previewed can be started too, but is not pressed on the athlete.
      kind={isDue || missed ? 'primary' : 'secondary'}
      label={isDue ? 'Start' : `Start ${workout.name} today`}
      locked={locked}
      style={styles.wide}
      onPress={() => start(workout.id, day.choices)}
    />
  );
}

function FitnessButton({ workout, day: { choices } }: StartProps) {
  const { allowed, guard } = useFeature('fitnessOfTheDay');
  const params = {
    workoutId: workout.id,
    minutes: choices.minutes,
    skipReturn: choices.skipReturn ? 1 : undefined,
  };
  return (
    <Button
      compact
      kind="secondary"
      label="Fitness of the Day"
      locked={!allowed}
      onPress={guard(() => router.push({ pathname: '/fitness', params }))}
    />
  );
}

/** The way to what is missing, where there is nothing to start. */
function PlanButton({ workout }: { workout: Workout | undefined }) {
  return (
    <Button
      label={workout ? 'Add exercises' : 'Plan the week'}
      style={styles.wide}
      onPress={() =>
        workout ? router.push(`/workout/${workout.id}`) : router.navigate('/program')
      }
    />
  );
}

interface DayProps {
  logbook: Logbook;
  day: Day;
}

const useIsLockedOut = (logbook: Logbook) => sessionsLeft(logbook, useNow().at) === 0;

export function DayActions({ logbook, day }: DayProps) {
  const isLockedOut = useIsLockedOut(logbook);
  const { shown } = day.agenda;
  const startable = day.whole?.exercises.length ? shown?.workout : undefined;
  return (
    <Column gap="xs">
      <Inline>
        {startable ? (
          <StartButton workout={startable} day={day} locked={isLockedOut} />
        ) : (
          <PlanButton workout={shown?.workout} />
        )}
        <ChangeDay logbook={logbook} day={day} />
      </Inline>
      {startable && <FitnessButton workout={startable} day={day} />}
    </Column>
  );
}

/** A workout that was missed on its weekday: to do in place of the one due, or to move the week along for. */
export function MissedWorkout({ logbook, day }: DayProps) {
  const commit = useCommit();
  const isLockedOut = useIsLockedOut(logbook);
  const { isDue, missed } = day.agenda;
  if (!missed || isLockedOut || activeProgramOf(logbook).cadence === 'inOrder') return null;
  const move = () =>
    commit(moveAlong(logbook, missed, day.today), { undo: 'The week has moved along' });
  return (
    <Column gap="xs">
      {isDue && <Row title={missed.workout.name} subtitle={wordMissed(missed, day.today)} />}
      <Inline wrap>
        {isDue && (
          <Button
            compact
            kind="secondary"
            label="Do it today"
            onPress={() => day.choose(missed.workout.id)}
          />
        )}
        <Button compact kind="secondary" label="Move the week along" onPress={move} />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });
