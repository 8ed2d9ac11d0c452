import { TZDate, tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date, `YYYY-MM-DD`. Such dates sort as text and know no clock changes. */
export type LocalDate = string;

/** An instant and the athlete's date at that instant. */
export interface Moment {
  at: number;
  date: LocalDate;
}

/** From the first date to the last, both included. */
export interface DateRange {
  first: LocalDate;
  last: LocalDate;
}

export const END_OF_TIME: LocalDate = '9999-12-31';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1 January 1970. */
export const dayNumber = (date: LocalDate) => Date.parse(date) / DAY_MS;
export const dateOfDay = (day: number): LocalDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date: LocalDate, days: number) => dateOfDay(dayNumber(date) + days);
export const daysBetween = (from: LocalDate, to: LocalDate) => dayNumber(to) - dayNumber(from);

/** Monday is 0. */
export const weekdayOf = (date: LocalDate) => (new Date(date).getUTCDay() + 6) % 7;
export const mondayOf = (date: LocalDate) => addDays(date, -weekdayOf(date));

export const weekOf = (date: LocalDate): DateRange => {
  const first = mondayOf(date);
  return { first, last: addDays(first, 6) };
};

export const weeksUpTo = (last: LocalDate, weeks: number): DateRange => ({
  first: addDays(last, 1 - 7 * weeks),
  last,
});

export const isWithin = (date: LocalDate, { first, last }: DateRange) =>
  date >= first && date <= last;

export const datesIn = ({ first, last }: DateRange) =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => addDays(first, offset));

/** A profile may name a zone that this engine does not know. */
const knownZone = (timeZone: string) =>
  Number.isNaN(tzOffset(timeZone, new Date(0))) ? 'UTC' : timeZone;

export const momentAt = (at: number, timeZone: string): Moment => ({
  at,
  date: lightFormat(new TZDate(at, knownZone(timeZone)), 'yyyy-MM-dd'),
});

/** When a clock in `timeZone` shows `time`, as `18:30`, on `date`. */
export function instantAt(date: LocalDate, time: string, timeZone: string) {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = `${date}-${time}`
    .split(/[-:]/)
    .map(Number);
  return new TZDate(year, month - 1, day, hour, minute, knownZone(timeZone)).getTime();
}
