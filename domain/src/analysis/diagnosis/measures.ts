import { sum } from '../../arithmetic';
import { addDays, dayNumber, type DateRange, type LocalDate } from '../../calendar';
import { firstIndexWhere, lastOf } from '../../collections';
import { weighInsOf } from '../../logbook/body-weight';
import type { Logbook } from '../../logbook/logbook';
import { MOST_RPE } from '../../schema/prescription';
import type { LiftDay } from '../lift-day';
import { daysIn, type LiftLog } from '../lift-log';
import { setsAtTop } from '../progress/untried';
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

export const weighInsWithin = (logbook: Logbook, range: DateRange) => {
  const all = weighInsOf(logbook);
  return all
    .slice(
      firstIndexWhere(all, ({ id }) => id >= range.first),
      firstIndexWhere(all, ({ id }) => id > range.last),
    )
    .map(({ id, weightKg }): Reading => ({ date: id, value: weightKg }));
};

/** Between the means of the earlier and the later half, so that no one weigh-in decides. */
export function percentPerWeek(readings: readonly Reading[], leastDays: number) {
  const half = Math.floor(readings.length / 2);
  if (!half) return undefined;
  const [from, to] = [readings.slice(0, half), readings.slice(-half)].map((own) => ({
    day: sum(own.map(({ date }) => dayNumber(date))) / half,
    value: sum(valuesOf(own)) / half,
  }));
  if (!from || !to || to.day - from.day < leastDays) return undefined;
  return (700 * (to.value / from.value - 1)) / (to.day - from.day);
}
