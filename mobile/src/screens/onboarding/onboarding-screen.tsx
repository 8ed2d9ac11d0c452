import { signOut } from '@tracker/client/account';
import { bodyForm, trainingForm } from '@tracker/domain/program/edit/forms';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import type { Unit } from '@tracker/domain/schema/athlete';
import { router } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { Button } from '@/components/controls/button';
import { useZodForm } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { deviceTimeZone } from '@/services/time-zone';
import { now, useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useReadLogbook } from '@/state/logbook';
import { useAppDispatch } from '@/state/store';
import { BodyFields } from './body-fields';
import { DaysField, TrainingFields } from './training-fields';
import { WeekPreview } from './week-preview';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const [step, setStep] = useState<1 | 2 | 3>(1);
  const [unit, setUnit] = useState<Unit>('kg');
  const bodySchema = bodyForm(unit, useToday());
  // Both forms live here, so that going back keeps the answers.
  const body = useZodForm(bodySchema, { birthYear: '', heightCm: '', weightKg: '' });
  const training = useZodForm(trainingForm, { equipment: [], daysPerWeek: 4 });

  const changeUnit = (next: Unit) => {
    setUnit(next);
    body.clearErrors('weightKg');
  };
  const finish = (choices: z.output<typeof trainingForm>) => {
    const answers = { ...bodySchema.parse(body.getValues()), ...choices };
    commit(
      completeOnboarding(readLogbook(), { ...answers, unit, timeZone: deviceTimeZone() }, now()),
    );
  };

  const frame = { fact: `Step ${step} of 3` };
  switch (step) {
    case 1:
      return (
        <Screen
          key={step}
          {...frame}
          title="About you"
          action={
            <Button
              kind="text"
              tone="caption"
              label="Sign out"
              onPress={() => dispatch(signOut())}
            />
          }
          footer={<Button label="Continue" onPress={body.handleSubmit(() => setStep(2))} />}
        >
          <BodyFields control={body.control} unit={unit} onUnitChange={changeUnit} />
          <Button kind="text" label="Restore a backup" onPress={() => router.push('/restore')} />
        </Screen>
      );
    case 2:
      return (
        <Screen
          key={step}
          {...frame}
          title="Your training"
          back="About you"
          onBack={() => setStep(1)}
          footer={<Button label="Continue" onPress={training.handleSubmit(() => setStep(3))} />}
        >
          <TrainingFields control={training.control} />
        </Screen>
      );
    case 3:
      return (
        <Screen
          key={step}
          {...frame}
          title="Your week"
          back="Your training"
          onBack={() => setStep(2)}
          footer={<Button label="Build my program" onPress={training.handleSubmit(finish)} />}
        >
          <DaysField control={training.control} />
          <WeekPreview control={training.control} />
          <Text tone="settled">
            Later you can change the days in Program, and your plates and dumbbells in Settings.
          </Text>
        </Screen>
      );
  }
}
