import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { Chips, MultiChips, type Option } from '../controls/chips';
import { DateTimeField } from './date-time-field';
import type { DateTimeFieldProps } from './date-time-field.types';
import { Field } from './field';
import { useRevealingRef } from './reveal';
import { TextField, type TextFieldProps } from './text-field';

/** A form that holds what was typed, and submits what `schema` makes of it. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

interface Bound<Input extends FieldValues, Output, Name = FieldPath<Input>> {
  control: Control<Input, unknown, Output>;
  name: Name;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Input, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={useRevealingRef(ref)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateTime<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Input, Output> & Omit<DateTimeFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
}

export function FormChips<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  control,
  name,
  ...choice
}: Bound<Input, Output, Name> & ChoiceProps<FieldPathValue<Input, Name>> & { fill?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field ref={useRevealingRef(field.ref)} label={choice.label} error={fieldState.error?.message}>
      <Chips {...choice} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function FormMultiChips<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  control,
  name,
  ...choice
}: Bound<Input, Output, Name> & ChoiceProps<FieldPathValue<Input, Name>[number]>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field ref={useRevealingRef(field.ref)} label={choice.label} error={fieldState.error?.message}>
      <MultiChips {...choice} values={field.value} onChange={field.onChange} />
    </Field>
  );
}
