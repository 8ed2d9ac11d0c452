import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { bodyForm } from '@tracker/domain/program/edit/forms';
import { SEX_LABELS } from '@tracker/domain/program/labels';
import { SEXES, UNITS, type Unit } from '@tracker/domain/schema/athlete';
import { Chips } from '@/components/controls/chips';
import { optionsOf } from '@/components/controls/options';
import { Field } from '@/components/forms/field';
import { FormChips, FormField } from '@/components/forms/form';
import { HeightField } from './height-field';

type BodyForm = ReturnType<typeof bodyForm>;

interface BodyFieldsProps {
  control: Control<z.input<BodyForm>, unknown, z.output<BodyForm>>;
  unit: Unit;
  onUnitChange: (unit: Unit) => void;
}

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

export function BodyFields({ control, unit, onUnitChange }: BodyFieldsProps) {
  return (
    <>
      <FormChips control={control} name="sex" label="Sex" options={optionsOf(SEXES, SEX_LABELS)} />
      <FormField control={control} name="birthYear" label="Birth year" inputMode="numeric" />
      <Field label="Unit">
        <Chips label="Unit" options={UNIT_OPTIONS} value={unit} onChange={onUnitChange} />
      </Field>
      <HeightField control={control} unit={unit} />
      <FormField
        control={control}
        name="weightKg"
        label="Weight"
        suffix={unit}
        inputMode="decimal"
      />
    </>
  );
}
