import { signOut } from '@tracker/client/account';
import { router } from 'expo-router';
import type { z } from 'zod';
import type { trainingForm } from '@tracker/domain/program/edit/forms';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import type { Unit } from '@tracker/domain/schema/athlete';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { deviceTimeZone } from '@/services/time-zone';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useReadLogbook } from '@/state/logbook';
import { useAppDispatch } from '@/state/store';
import { BodyFields } from './body-fields';
import { DaysField, TrainingFields } from './training-fields';
import { useDraft } from './use-draft';
import { WeekPreview } from './week-preview';

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const { step, setStep, unit, setUnit, bodySchema, body, training, forget } = useDraft();

  const changeUnit = (next: Unit) => {
    setUnit(next);
    body.clearErrors(['heightCm', 'weightKg']);
  };
  const finish = (choices: z.output<typeof trainingForm>) => {
    const answers = { ...bodySchema.parse(body.getValues()), ...choices };
    const whole = { ...answers, unit, timeZone: deviceTimeZone() };
    if (commit(completeOnboarding(readLogbook(), whole, now()))) forget();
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
