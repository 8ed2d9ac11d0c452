import { daysBetween } from '../calendar';
import { lastOf, trailing } from '../collections';
import { isSameWeight } from '../loads/units';
import { setCountOf, totalRepsOf } from '../prescription/scheme';
import type { LiftSetup } from '../prescription/setup';
import { isMiss, totalReps } from './judged-day';
import { isSetAside, isTypical, type JudgedDay } from './lift-day';

export interface Stall {
  /** Oldest first. */
  misses: readonly JudgedDay[];
  last: JudgedDay;
}

const MISSES = 3;
const MISSES_WHILE_GAINING = 5;
const LEAST_DAYS = 7;

const isSameTask = (a: JudgedDay, b: JudgedDay) =>
  isSameWeight(a.loadKg, b.loadKg) &&
  totalRepsOf(a.target) === totalRepsOf(b.target) &&
  setCountOf(a.target) === setCountOf(b.target);

/** The misses in a row at one load. Reduced days and skipped sets neither count nor interrupt. */
export function missesInARow(days: readonly JudgedDay[]) {
  const judged = days.filter((day) => !isSetAside(day) && day.verdict !== 'unfinished');
  const last = lastOf(judged);
  if (!last) return [];
  return trailing(judged, (day) => isTypical(day) && isMiss(day) && isSameTask(day, last));
}

export function stallIn(days: readonly JudgedDay[], setup: LiftSetup): Stall | undefined {
  const misses = missesInARow(days);
  const [first, earlier, last] = [misses[0], misses[misses.length - MISSES], lastOf(misses)];
  if (!first || !earlier || !last) return undefined;
  if (daysBetween(first.date, last.date) < LEAST_DAYS) return undefined;
  const isGaining = totalReps(last, setup) > totalReps(earlier, setup);
  return isGaining && misses.length < MISSES_WHILE_GAINING ? undefined : { misses, last };
}
