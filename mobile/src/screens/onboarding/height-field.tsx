import type { HeightTexts } from '@tracker/domain/program/edit/height';
import type { Unit } from '@tracker/domain/schema/athlete';
import type { Control, FieldPath } from 'react-hook-form';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField } from '@/components/forms/form';

interface HeightFieldProps<Input extends { heightCm: HeightTexts }, Output> {
  control: Control<Input, unknown, Output>;
  unit: Unit;
}

export function HeightField<Input extends { heightCm: HeightTexts }, Output>({
  control,
  unit,
}: HeightFieldProps<Input, Output>) {
  const field = (part: keyof HeightTexts, label: string, suffix: string) => (
    <FormField
      key={part}
      control={control}
      name={`heightCm.${part}` as FieldPath<Input>}
      label={label}
      suffix={suffix}
      inputMode={part === 'feet' ? 'numeric' : 'decimal'}
    />
  );
  if (unit === 'kg') return field('cm', 'Height', 'cm');
  return (
    <FieldPair>
      {field('feet', 'Height', 'ft')}
      {field('inches', 'Inches', 'in')}
    </FieldPair>
  );
}
