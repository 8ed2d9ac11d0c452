import type { LocalDate } from './calendar';
import type { Logbook } from './logbook/logbook';
import { scheduleOn } from './logbook/plan';
import { NO_REMINDER } from './schema/defaults';
import { WEEKDAY_NAMES } from './wording/dates';

const EVERY_DAY = WEEKDAY_NAMES.map((_, weekday) => weekday);

/** A reminder with no days is off. */
export const reminderOf = ({ tables }: Logbook) => tables.reminder.get('reminder') ?? NO_REMINDER;

/** The days that a reminder starts with: those of the plan, or all of them without one. */
export function firstReminderDays(logbook: Logbook, today: LocalDate) {
  const week = scheduleOn(logbook, today);
  const trainingDays = EVERY_DAY.filter((weekday) => week[weekday]);
  return trainingDays.length ? trainingDays : EVERY_DAY;
}

/** `Mon, Thu` or `Every day`. */
export function wordReminderDays(days: readonly number[]) {
  const names = WEEKDAY_NAMES.filter((_, weekday) => days.includes(weekday));
  if (names.length === EVERY_DAY.length) return 'Every day';
  return names.map((name) => name.slice(0, 3)).join(', ');
}
