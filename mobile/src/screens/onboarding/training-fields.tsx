import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import type { trainingForm } from '@tracker/domain/program/edit/forms';
import { SPLITS } from '@tracker/domain/program/generate/splits';
import { FACILITY_LABELS, GOAL_LABELS, LEVEL_LABELS } from '@tracker/domain/program/labels';
import {
  FACILITIES,
  GOALS,
  LEVELS,
  type Facility,
  type Goal,
  type Level,
} from '@tracker/domain/schema/athlete';
import { ChoiceRow } from '@/components/controls/choice-row';
import { optionsOf } from '@/components/controls/options';
import { Field } from '@/components/forms/field';
import { FormChips } from '@/components/forms/form';
import { useRevealingRef } from '@/components/forms/reveal';
import { Surface } from '@/components/layout/surface';

type Training = z.infer<typeof trainingForm>;

export interface TrainingFieldsProps {
  control: Control<Training, unknown, Training>;
}

const GOAL_FACTS: Record<Goal, string> = {
  strength: 'Heavy sets and long rests',
  hypertrophy: 'More sets and reps, for muscle',
  fatLoss: 'Shorter sessions that keep strength',
};

const LEVEL_FACTS: Record<Level, string> = {
  intermediate: 'You gain from week to week',
  advanced: 'Years of training, and slow gains',
};

const FACILITY_FACTS: Record<Facility, string> = {
  gym: 'Barbells, dumbbells and machines',
  dumbbells: 'With a bench',
  bodyweight: 'With a bar to hang from',
};

interface RadioFieldProps<Name extends 'goal' | 'level'> extends TrainingFieldsProps {
  name: Name;
  label: string;
  options: readonly { value: Training[Name]; label: string }[];
  facts: Record<Training[Name], string>;
}

function RadioField<Name extends 'goal' | 'level'>({
  control,
  name,
  label,
  options,
  facts,
}: RadioFieldProps<Name>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field ref={useRevealingRef(field.ref)} label={label} error={fieldState.error?.message}>
      <Surface role="radiogroup" aria-label={label}>
        {options.map(({ value, label: title }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={title}
            subtitle={facts[value]}
            checked={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Surface>
    </Field>
  );
}

function EquipmentField({ control }: TrainingFieldsProps) {
  const { field, fieldState } = useController({ control, name: 'equipment' });
  const toggle = (toggled: Facility) =>
    field.onChange(FACILITIES.filter((each) => field.value.includes(each) !== (each === toggled)));
  return (
    <Field ref={useRevealingRef(field.ref)} label="Equipment" error={fieldState.error?.message}>
      <Surface role="group" aria-label="Equipment">
        {FACILITIES.map((facility) => (
          <ChoiceRow
            key={facility}
            role="checkbox"
            title={FACILITY_LABELS[facility]}
            subtitle={FACILITY_FACTS[facility]}
            checked={field.value.includes(facility)}
            onPress={() => toggle(facility)}
          />
        ))}
      </Surface>
    </Field>
  );
}

export function TrainingFields({ control }: TrainingFieldsProps) {
  return (
    <>
      <RadioField
        control={control}
        name="goal"
        label="Goal"
        options={optionsOf(GOALS, GOAL_LABELS)}
        facts={GOAL_FACTS}
      />
      <RadioField
        control={control}
        name="level"
        label="Level"
        options={optionsOf(LEVELS, LEVEL_LABELS)}
        facts={LEVEL_FACTS}
      />
      <EquipmentField control={control} />
    </>
  );
}

const DAY_OPTIONS = SPLITS.map(({ days }) => ({
  value: days,
  label: String(days),
  spoken: `${days} days`,
}));

export function DaysField({ control }: TrainingFieldsProps) {
  return (
    <FormChips control={control} name="daysPerWeek" label="Days a week" options={DAY_OPTIONS} />
  );
}
