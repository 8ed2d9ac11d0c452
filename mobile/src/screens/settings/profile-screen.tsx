import type { z } from 'zod';
import { profileOf } from '@tracker/domain/logbook/settings';
import { keepingPastGoals } from '@tracker/domain/nutrition/basis';
import { bodyForm, trainingForm } from '@tracker/domain/program/edit/forms';
import { textsOfHeight, typedHeight } from '@tracker/domain/program/edit/height';
import { SPLITS } from '@tracker/domain/program/generate/splits';
import {
  FACILITY_LABELS,
  GOAL_LABELS,
  LEVEL_LABELS,
  SEX_LABELS,
} from '@tracker/domain/program/labels';
import { FACILITIES, GOALS, LEVELS, SEXES, type Profile } from '@tracker/domain/schema/athlete';
import { optionsOf } from '@/components/controls/options';
import { FormChips, FormField, FormMultiChips, useZodForm } from '@/components/forms/form';
import { Text } from '@/components/text';
import { HeightField } from '@/screens/onboarding/height-field';
import { useToday } from '@/state/clock';
import { useLogbook, useLogbookSelector, useUnit } from '@/state/logbook';
import { FormPage } from './form-page';

const DAY_COUNTS = SPLITS.map(({ days }) => ({ value: days, label: String(days) }));

function ProfileForm({ profile }: { profile: Profile }) {
  const logbook = useLogbook();
  const today = useToday();
  const unit = useUnit();
  const schema = bodyForm(unit, today).omit({ weightKg: true }).extend(trainingForm.shape);
  const form = useZodForm(schema, {
    ...profile,
    birthYear: String(profile.birthYear),
    heightCm: textsOfHeight(profile.heightCm),
  });
  const { control } = form;
  const toChanges = (values: z.output<typeof schema>) => {
    // A height that was only shown in inches is not rounded to them.
    const isAsShown =
      values.heightCm === typedHeight(unit).safeParse(textsOfHeight(profile.heightCm)).data;
    const heightCm = isAsShown ? profile.heightCm : values.heightCm;
    return keepingPastGoals(logbook, [{ ...profile, ...values, heightCm }], today);
  };
  return (
    <FormPage title="Profile" form={form} toChanges={toChanges}>
      <FormChips control={control} name="sex" label="Sex" options={optionsOf(SEXES, SEX_LABELS)} />
      <FormField control={control} name="birthYear" label="Birth year" inputMode="numeric" />
      <HeightField control={control} unit={unit} />
      <FormChips
        control={control}
        name="goal"
        label="Goal"
        options={optionsOf(GOALS, GOAL_LABELS)}
      />
      <FormChips
        control={control}
        name="level"
        label="Level"
        options={optionsOf(LEVELS, LEVEL_LABELS)}
      />
      <FormMultiChips
        control={control}
        name="equipment"
        label="Equipment"
        options={optionsOf(FACILITIES, FACILITY_LABELS)}
      />
      <FormChips control={control} name="daysPerWeek" label="Days a week" options={DAY_COUNTS} />
      <Text variant="aside">
        Computed nutrition goals follow your profile from today. Your program stays until you
        rebuild it in Program.
      </Text>
    </FormPage>
  );
}

export function ProfileScreen() {
  const profile = useLogbookSelector(profileOf);
  return profile ? <ProfileForm profile={profile} /> : null;
}
