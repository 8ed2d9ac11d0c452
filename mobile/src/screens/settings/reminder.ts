import type { Logbook } from '@tracker/domain/logbook/logbook';
import type { Reminder } from '@tracker/domain/schema/athlete';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';

const OFF: Reminder = { type: 'reminder', id: 'reminder', days: [], time: '18:00' };

export const WEEKDAYS = WEEKDAY_NAMES.map((name, value) => ({
  value,
  label: name.slice(0, 3),
  spoken: name,
}));

export const reminderOf = ({ tables }: Logbook) => tables.reminder.get('reminder') ?? OFF;

export const describeDays = (days: readonly number[]) =>
  days.length === WEEKDAYS.length
    ? 'Every day'
    : WEEKDAYS.flatMap(({ value, label }) => (days.includes(value) ? label : [])).join(', ');
