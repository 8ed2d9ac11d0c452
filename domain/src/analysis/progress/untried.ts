import { mean, sum } from '../../arithmetic';
import { compact, lastOf, trailing } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { isCountedInReps } from '../../logbook/sets';
import { amountOf } from '../../prescription/amount';
import type { Loading } from '../../schema/exercise';
import { MOST_RPE } from '../../schema/prescription';
import type { SetLog } from '../../schema/session';
import { fellShort, setsAtTop, type LiftDay } from '../lift-day';
import { askedEffort } from './effort';

/** The same weight is being made with room to spare, so the next one has not been tried. */
export interface Untried {
  /** The latest days at that weight, oldest first. */
  days: readonly LiftDay[];
  /** Where the effort shows it: the last day's mean RPE, and the first's if that was higher. */
  rpe?: number;
  rpeBefore?: number;
}

const SAME_DAYS = 3;
const RPE = { easy: 8, hard: 9.5 };
/** Smaller moves of a day's mean are how anybody's ratings wander. */
const LEAST_RPE_FALL = 0.5;
/** More than the rep by which lifters misjudge. */
const LEAST_RPE_RISE = 1.5;
/** A heavier weight within this time was a try at the next step. */
const TRIED_DAYS = 42;

const meanEffortOf = (sets: readonly SetLog[]) =>
  mean(sets.flatMap(({ repsLeft }) => (repsLeft === undefined ? [] : MOST_RPE - repsLeft)));

/** The mean RPE of the rated sets at the day's top weight. */
export const effortOn = (day: LiftDay) => meanEffortOf(setsAtTop(day));

/** Sets that were done at the top weight before were done lighter. */
const hasBackedOff = (last: LiftDay, before: LiftDay) =>
  setsAtTop(last).length < Math.min(setsAtTop(before).length, last.work.length);

export const totalAtTop = (day: LiftDay) => sum(setsAtTop(day).map((set) => amountOf(set)));

/** The same work takes clearly more effort than it first did. */
function hasGotHarder(atWeight: readonly LiftDay[], last: LiftDay) {
  const alike = trailing(atWeight, (day) => totalAtTop(day) === totalAtTop(last));
  const efforts = compact(alike.map(effortOn));
  return (lastOf(efforts) ?? 0) - (efforts[0] ?? 0) >= LEAST_RPE_RISE;
}

export function untriedIn(attempts: readonly LiftDay[], loading: Loading): Untried | undefined {
  const last = lastOf(attempts);
  if (!last || !isCountedInReps(last.top) || last.work.some(fellShort)) return undefined;
  // An effort that the plan asked for is no room to spare.
  if (askedEffort(last)) return undefined;
  const { weightKg } = last.top;
  const wasTried = attempts.some(
    ({ day, top }) => last.day - day <= TRIED_DAYS && isHarderLoad(top.weightKg, weightKg, loading),
  );
  const atWeight = trailing(attempts, ({ top }) => isSameWeight(top.weightKg, weightKg));
  const days = atWeight.slice(-SAME_DAYS);
  const [first] = days;
  if (wasTried || !first || days.length < SAME_DAYS || hasGotHarder(atWeight, last))
    return undefined;

  // A rating stands for as long as the same reps follow it.
  const alike = trailing(days, (day) => totalAtTop(day) === totalAtTop(last));
  const [rpe, rpeBefore] = [lastOf(compact(alike.map(effortOn))), effortOn(first)];
  const isHard = [rpe, meanEffortOf(last.work)].some((own = 0) => own >= RPE.hard);
  if (isHard || days.some((before) => hasBackedOff(last, before))) return undefined;
  if (rpe !== undefined && totalAtTop(last) >= totalAtTop(first)) {
    if (rpeBefore !== undefined && rpeBefore - rpe >= LEAST_RPE_FALL)
      return { days, rpe, rpeBefore };
    if (rpe <= RPE.easy) return { days, rpe };
  }
  // A lone set with the same reps each time is as likely the limit. Several that never fade are not.
  const sets = days.flatMap(setsAtTop);
  const isMadeAlike =
    sets.length >= 2 * days.length &&
    sets.every(
      (set) => amountOf(set) === amountOf(last.top) && set.repsLeft !== 0 && !fellShort(set),
    );
  return isMadeAlike ? { days } : undefined;
}
