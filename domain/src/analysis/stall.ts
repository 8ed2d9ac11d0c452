import { daysBetween } from '../calendar';
import { lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import { setCountOf, totalRepsOf } from '../prescription/scheme';
import type { LiftSetup } from '../prescription/setup';
import { isMiss, isSetAside, isTypical, totalReps, trailing, type Outing } from './outing';

export interface Stall {
  /** Oldest first. */
  misses: readonly Outing[];
  last: Outing;
}

const MISSES = 3;
const MISSES_WHILE_GAINING = 5;
const LEAST_DAYS = 7;

const isSameTask = (a: Outing, b: Outing) =>
  isSameWeight(a.loadKg, b.loadKg) &&
  totalRepsOf(a.target) === totalRepsOf(b.target) &&
  setCountOf(a.target) === setCountOf(b.target);

/** The misses in a row at one load. Reduced days and skipped sets neither count nor interrupt. */
export function missesInARow(outings: readonly Outing[]) {
  const judged = outings.filter((outing) => !isSetAside(outing) && outing.verdict !== 'unfinished');
  const last = lastOf(judged);
  if (!last) return [];
  return trailing(
    judged,
    (outing) => isTypical(outing) && isMiss(outing) && isSameTask(outing, last),
  );
}

export function stallIn(outings: readonly Outing[], setup: LiftSetup): Stall | undefined {
  const misses = missesInARow(outings);
  const [first, earlier, last] = [misses[0], misses[misses.length - MISSES], lastOf(misses)];
  if (!first || !earlier || !last) return undefined;
  if (daysBetween(first.date, last.date) < LEAST_DAYS) return undefined;
  const isGaining = totalReps(last, setup) > totalReps(earlier, setup);
  return isGaining && misses.length < MISSES_WHILE_GAINING ? undefined : { misses, last };
}
