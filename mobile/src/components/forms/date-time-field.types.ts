import type { LocalDate } from '@tracker/domain/calendar';
import type { FieldProps } from './field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  /** The last date that can be chosen. */
  max?: LocalDate;
}
