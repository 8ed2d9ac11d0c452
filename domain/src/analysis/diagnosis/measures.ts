import { addDays, type DateRange, type LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import { MOST_RPE } from '../../schema/prescription';
import { setsAtTop, type LiftDay } from '../lift-day';
import { daysIn, type LiftLog } from '../lift-log';
import { setsByMuscle, worksMuscleOf } from '../volume';

// What the diagnosis measures of a lift's training. Each is a series, so that its evidence can be drawn.

export interface Reading {
  date: LocalDate;
  value: number;
}

export const valuesOf = (readings: readonly Reading[]) => readings.map(({ value }) => value);

export const readingsOf = (
  days: readonly LiftDay[],
  valueOf: (day: LiftDay) => number | undefined,
) =>
  days.flatMap((day): Reading | [] => {
    const value = valueOf(day);
    return value === undefined ? [] : { date: day.date, value };
  });

/** The seven days up to `last`, and so many before them, oldest first. */
function weekly(last: LocalDate, weeks: number, valueIn: (week: DateRange) => number) {
  return Array.from({ length: weeks }, (_, place): Reading => {
    const date = addDays(last, 7 * (place + 1 - weeks));
    return { date, value: valueIn({ first: addDays(date, -6), last: date }) };
  });
}

export const setsEachWeek = (
  { logbook, setup: { exercise } }: LiftLog,
  last: LocalDate,
  weeks: number,
) =>
  weekly(
    last,
    weeks,
    (week) => setsByMuscle(logbook, week, worksMuscleOf(exercise)).get(exercise.muscle) ?? 0,
  );

export const sessionsEachWeek = (log: LiftLog, last: LocalDate, weeks: number) =>
  weekly(last, weeks, (week) => new Set(daysIn(log, week).map(({ date }) => date)).size);

/** From 1, among the exercises of its session. */
export const placeOn = ({ performance: { session, entry } }: LiftDay) =>
  session.entries.filter(({ skipped }) => !skipped).findIndex(({ key }) => key === entry.key) + 1;

/** The RPE of the last set at the top weight, which is the one that the app asks about. */
export function lastEffortOn(day: LiftDay) {
  const left = lastOf(setsAtTop(day))?.repsLeft;
  return left === undefined ? undefined : MOST_RPE - left;
}

/** The percentage of its reps that the first set at the top weight had lost by the last. */
export function fadeOn(day: LiftDay) {
  const sets = setsAtTop(day);
  const [first, last] = [sets[0], lastOf(sets)];
  return first?.reps && last && first !== last ? 100 * (1 - last.reps / first.reps) : undefined;
}
