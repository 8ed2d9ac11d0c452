import { isNearTrialEnd } from '@tracker/domain/billing';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import type { Workout } from '@tracker/domain/schema/plan';
import { sessionsLeft } from '@tracker/domain/tiers';
import { wordMissed } from '@tracker/domain/today/wording';
import { countOf } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Column, Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { describeEnd } from '@/screens/paywall/plans';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { now } from '@/state/clock';
import { useEntitlement, useFeature } from '@/state/feature';
import { ChangeDay } from './change-day';
import type { Day } from './use-day';

interface StartProps {
  workout: Workout;
  day: Day;
}

function StartButton({ workout, day, left }: StartProps & { left: number }) {
  const { isDue, missed } = day.agenda;
  const start = useStartWorkout();
  const entitlement = useEntitlement();
  const isFree = left < Infinity;
  const facts = [
    isNearTrialEnd(entitlement, now().at) && describeEnd(entitlement, isFree),
    isFree && `${countOf(left, 'session')} left on Free`,
  ].filter(Boolean);
  return (
    <>
      <Button
        // A workout that is only previewed can be started too, but is not pressed on the athlete.
        kind={isDue || missed ? 'primary' : 'secondary'}
        label={isDue ? 'Start' : `Start ${workout.name} today`}
        locked={left === 0}
        onPress={() => start(workout.id, day.choices)}
      />
      {facts.length > 0 && (
        <Text variant="aside" style={styles.centred}>
          {facts.join('. ')}
        </Text>
      )}
    </>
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
      kind="secondary"
      label="Fitness of the Day"
      locked={!allowed}
      style={styles.wide}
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

export function DayActions({ logbook, day }: { logbook: Logbook; day: Day }) {
  const { shown, isDue, missed } = day.agenda;
  const startable = day.whole?.exercises.length ? shown?.workout : undefined;
  const left = sessionsLeft(logbook, now().at);
  return (
    <Column>
      {startable && <StartButton workout={startable} day={day} left={left} />}
      <Inline>
        {startable ? (
          <FitnessButton workout={startable} day={day} />
        ) : (
          <PlanButton workout={shown?.workout} />
        )}
        <ChangeDay logbook={logbook} day={day} />
      </Inline>
      {isDue && missed && left > 0 && (
        <Row
          title={missed.workout.name}
          subtitle={wordMissed(missed, day.today)}
          trailing={
            <Button
              compact
              kind="secondary"
              label="Do it today"
              onPress={() => day.choose(missed.workout.id)}
            />
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' }, wide: { flex: 1 } });
