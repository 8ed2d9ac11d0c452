import { Controller, type Control, type FieldPath } from 'react-hook-form';
import type { TypedTimes } from '@tracker/domain/session/times';
import { DateTimeField } from '@/components/forms/date-time-field';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField } from '@/components/forms/form';
import { useToday } from '@/state/clock';

/** A session's date, start and length, in any form that holds them as `times`. */
export function TimesFields<Input extends { times: TypedTimes }, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}) {
  const today = useToday();
  const pathOf = (field: keyof TypedTimes) => `times.${field}` as FieldPath<Input>;
  const picker = (mode: 'date' | 'time', label: string, max?: string) => (
    <Controller
      control={control}
      name={pathOf(mode)}
      render={({ field: { value, onChange }, fieldState }) => (
        <DateTimeField
          {...{ mode, label, max, onChange }}
          value={value as string}
          error={fieldState.error?.message}
        />
      )}
    />
  );
  return (
    <>
      {picker('date', 'Date', today)}
      <FieldPair>
        {picker('time', 'Start')}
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
