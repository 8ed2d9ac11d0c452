import type { LocalDate } from './calendar';
import type { Logbook } from './logbook/logbook';
import { scheduleOn } from './logbook/plan';
import { trainingWeekdays } from './logbook/weeks';
import type { Reminder } from './schema/athlete';
import { NO_REMINDER } from './schema/defaults';
import type { Change } from './schema/records';
import { WEEKDAY_NAMES } from './wording/dates';

const EVERY_DAY = WEEKDAY_NAMES.map((_, weekday) => weekday);

/** A reminder with no days is off. */
export const reminderOf = ({ tables }: Logbook) => tables.reminder.get('reminder') ?? NO_REMINDER;

/** With the days that it had, or else those of the plan, or all of them without one. */
export function reminderTurnedOn(logbook: Logbook, today: LocalDate): Reminder {
  const reminder = reminderOf(logbook);
  const trainingDays = trainingWeekdays(scheduleOn(logbook, today));
  const days = [reminder.formerDays, trainingDays].find((some) => some?.length) ?? EVERY_DAY;
  return { ...reminder, days };
}

/** Taking the last day away turns it off, and it remembers what it had. */
export const reminderOnDays = (reminder: Reminder, days: number[]): Reminder =>
  days.length ? { ...reminder, days } : { ...reminder, days, formerDays: reminder.days };

/** `Mon, Thu` or `Every day`. */
export function wordReminderDays(days: readonly number[]) {
  const names = WEEKDAY_NAMES.filter((_, weekday) => days.includes(weekday));
  if (names.length === EVERY_DAY.length) return 'Every day';
  return names.map((name) => name.slice(0, 3)).join(', ');
}

/** A reminder that was set for the training days moves with them. */
export function remindersFollowing(
  logbook: Logbook,
  before: readonly (string | null)[],
  after: readonly (string | null)[],
): Change[] {
  const reminder = reminderOf(logbook);
  const isSetFor = (week: typeof before) =>
    String([...reminder.days].sort()) === String(trainingWeekdays(week));
  const days = trainingWeekdays(after);
  const follows =
    reminder.days.length > 0 && days.length > 0 && isSetFor(before) && !isSetFor(after);
  return follows ? [{ ...reminder, days }] : [];
}
