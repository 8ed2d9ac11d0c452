import type { Logbook } from '@tracker/domain/logbook/logbook';
import type { Workout } from '@tracker/domain/schema/plan';
import type { DayChoices } from '@tracker/domain/session/start';
import { sessionsLeft } from '@tracker/domain/tiers';
import { countOf } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { now } from '@/state/clock';
import { useFeature } from '@/state/feature';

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
  const left = sessionsLeft(logbook, now().at);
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
      {left < Infinity && (
        <Text variant="caption" style={styles.centred}>{`${countOf(left, 'session')} left`}</Text>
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
