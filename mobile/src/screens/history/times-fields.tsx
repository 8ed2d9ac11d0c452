import type { Control, FieldPath } from 'react-hook-form';
import type { TypedTimes } from '@tracker/domain/session/times';
import { FieldPair } from '@/components/forms/field-pair';
import { FormDateTime, FormField } from '@/components/forms/form';
import { useToday } from '@/state/clock';

/** A session's date, start and length, in any form that holds them as `times`. */
export function TimesFields<Input extends { times: TypedTimes }, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}) {
  const today = useToday();
  const pathOf = (field: keyof TypedTimes) => `times.${field}` as FieldPath<Input>;
  return (
    <>
      <FormDateTime control={control} name={pathOf('date')} mode="date" label="Date" max={today} />
      <FieldPair>
        <FormDateTime control={control} name={pathOf('time')} mode="time" label="Start" />
        <FormField
          control={control}
          name={pathOf('minutes')}
          label="Length"
          placeholder="Optional"
          suffix="min"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldPair>
    </>
  );
}
