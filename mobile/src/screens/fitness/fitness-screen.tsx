import { dayTargets } from '@tracker/domain/coach/targets/day-targets';
import { wordReadiness } from '@tracker/domain/coach/wording/day';
import { readiness as readinessSchema, type Readiness } from '@tracker/domain/schema/session';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { useStartWorkout } from '@/screens/session/use-start-workout';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useLogbook } from '@/state/logbook';
import { AdjustedWorkout } from './adjusted-workout';
import { AnswerSlider } from './answer-slider';

const QUESTIONS = [
  { key: 'sleep', label: 'Sleep', ends: ['Poor', 'Rested'] },
  { key: 'soreness', label: 'Soreness', ends: ['None', 'Very sore'] },
  { key: 'energy', label: 'Energy', ends: ['Drained', 'Full'] },
] as const;

export function FitnessScreen() {
  const params = useLocalSearchParams<{
    workoutId: string;
    minutes?: string;
    skipReturn?: string;
  }>();
  const logbook = useLogbook();
  const today = useToday();
  const start = useStartWorkout();
  const { allowed } = useFeature('fitnessOfTheDay');
  const [answers, setAnswers] = useState<Partial<Readiness>>({});

  const workout = logbook.tables.workout.get(params.workoutId);
  if (!workout || !allowed) return <Redirect href="/" />;

  const choices = {
    minutes: Number(params.minutes) || undefined,
    skipReturn: params.skipReturn ? (true as const) : undefined,
  };
  const readiness = readinessSchema.safeParse(answers).data;
  const targets = (given?: Readiness) =>
    dayTargets(logbook, workout.id, today, { ...choices, coaching: true, readiness: given });
  const adjusted = readiness && targets(readiness);
  const begin = (asPlanned?: true) =>
    start(workout.id, { ...choices, readiness, asPlanned, replace: true });

  const footer = (
    <>
      {adjusted && <Button label="Start" onPress={() => begin()} />}
      {adjusted?.readiness?.percentOff !== 0 && (
        <Button kind="secondary" label="Train as planned" onPress={() => begin(true)} />
      )}
    </>
  );
  return (
    <Screen title="Fitness of the Day" fact={workout.name} back="Today" footer={footer}>
      {QUESTIONS.map(({ key, label, ends }) => (
        <AnswerSlider
          key={key}
          label={label}
          ends={ends}
          value={answers[key]}
          onChange={(value) => setAnswers((given) => ({ ...given, [key]: value }))}
        />
      ))}
      {adjusted?.readiness && (
        <>
          <Text variant="item" aria-live="polite">
            {wordReadiness(adjusted.readiness)}
          </Text>
          <AdjustedWorkout planned={targets()} adjusted={adjusted} />
        </>
      )}
    </Screen>
  );
}
