import { isNearTrialEnd } from '@tracker/domain/billing';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import type { Workout } from '@tracker/domain/schema/plan';
import type { DayChoices } from '@tracker/domain/session/start';
import { sessionsLeft } from '@tracker/domain/tiers';
import { countOf } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { describeEnd } from '@/screens/paywall/plans';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { now } from '@/state/clock';
import { useEntitlement, useFeature } from '@/state/feature';

interface StartButtonsProps {
  logbook: Logbook;
  workout: Workout;
  /** A workout that is only previewed can be started too, but is not pressed on the athlete. */
  emphasis: 'due' | 'missed' | 'preview';
  choices: DayChoices;
}

export function StartButtons({ logbook, workout, emphasis, choices }: StartButtonsProps) {
  const start = useStartWorkout();
  const fitness = useFeature('fitnessOfTheDay');
  const entitlement = useEntitlement();
  const { at } = now();
  const left = sessionsLeft(logbook, at);
  const isFree = left < Infinity;
  const facts = [
    isNearTrialEnd(entitlement, at) && describeEnd(entitlement, isFree),
    isFree && `${countOf(left, 'session')} left on Free`,
  ].filter(Boolean);
  const openFitness = () =>
    router.push({
      pathname: '/fitness',
      params: {
        workoutId: workout.id,
        minutes: choices.minutes,
        skipReturn: choices.skipReturn ? 1 : undefined,
      },
    });
  return (
    <>
      <Button
        kind={emphasis === 'preview' ? 'secondary' : 'primary'}
        label={emphasis === 'due' ? 'Start' : `Start ${workout.name} today`}
        locked={left === 0}
        onPress={() => start(workout.id, choices)}
      />
      {facts.length > 0 && (
        <Text variant="aside" style={styles.centred}>
          {facts.join('. ')}
        </Text>
      )}
      <Button
        kind="secondary"
        label="Fitness of the Day"
        locked={!fitness.allowed}
        onPress={fitness.guard(openFitness)}
      />
    </>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
