import { sum } from '../arithmetic';
import { lastOf, maxBy } from '../collections';
import { isHarderLoad } from '../loads/lift-load';
import { isCountedInReps } from '../logbook/sets';
import { amountOf } from '../prescription/amount';
import { repsAt } from '../prescription/difficulty';
import { judgeSet } from '../prescription/judge';
import {
  countsReps,
  leastRepsOf,
  repsToLeave,
  shareOfBase,
  targetAt,
  topRepsOf,
  topTargetOf,
} from '../prescription/scheme';
import type { LiftSetup } from '../prescription/setup';
import type { Loading } from '../schema/exercise';
import type { Prescription, SetTarget } from '../schema/prescription';
import { MOST_REPS_LEFT, type SetLog } from '../schema/session';
import { gaveOut, hasTargets, type DaySets, type JudgedDay } from './lift-day';

// What the rules ask of a day that had targets.

/** What "4 or more" is taken as, since lifters underestimate what they have left. */
const PLENTY_LEFT = 6;

/** A day without targets cannot be one. */
export const isMiss = (day: DaySets) => hasTargets(day) && day.verdict === 'miss';

/** Every set was done and none missed. */
export const wasMade = ({ verdict }: JudgedDay) => verdict === 'success' || verdict === 'inRange';

export const openingKgOf = ({ topSets, loadKg }: JudgedDay) => topSets[0]?.weightKg ?? loadKg;

/** The day's targets at the weight that was really lifted. */
export const asLifted = ({ target, baseKg }: JudgedDay): Prescription => ({ ...target, baseKg });

/** The plan entry at the weight that was really lifted. */
export const planAsLifted = ({ plan, baseKg }: JudgedDay): Prescription => ({ ...plan, baseKg });

/** The load and the reps of `plan` were completed. */
export const completes = (day: JudgedDay, plan: Prescription, loading: Loading) =>
  wasMade(day) &&
  !isHarderLoad(plan.baseKg, day.baseKg, loading) &&
  day.sets.every((set) => judgeSet(set, targetAt(plan, set.index)) !== 'miss');

/** A set that was planned at the top weight, and lightened on the day. */
export const wasLightened = (set: SetLog, { loadKg, topSets }: JudgedDay, loading: Loading) =>
  topSets.includes(set) && isHarderLoad(loadKg, set.weightKg, loading);

function repsOfSet(set: SetLog, day: JudgedDay, setup: LiftSetup) {
  if (!isCountedInReps(set)) return amountOf(set);
  const isLightened = wasLightened(set, day, setup.loading);
  return isLightened ? Math.round(repsAt(set, day.loadKg, setup)) : set.reps;
}

/** Each set's reps. A lightened set counts for what it would have been at the full load. */
export const repsAtLoad = (day: JudgedDay, setup: LiftSetup) =>
  day.sets.map((set) => repsOfSet(set, day, setup));

/** Reps past the `most` of one set's target do not make up for another's. */
export const totalReps = (
  day: JudgedDay,
  setup: LiftSetup,
  most = (target: SetTarget) => amountOf(target),
) =>
  sum(
    day.sets.map((set) =>
      Math.min(repsOfSet(set, day, setup), most(targetAt(day.target, set.index))),
    ),
  );

export const repsLeftAfter = (set: SetLog | undefined) =>
  set?.repsLeft === MOST_REPS_LEFT ? PLENTY_LEFT : set?.repsLeft;

export const repsLeftIn = ({ sets }: JudgedDay) => repsLeftAfter(lastOf(sets));

/** As rated, or else as asked, unless the set gave out. */
export const likelyRepsLeft = (set: SetLog, { target }: JudgedDay) =>
  set.repsLeft ?? (gaveOut(set) ? 0 : repsToLeave(targetAt(target, set.index)));

/** The set's limit was out of sight, so the reps left are only a floor. */
export const wasEasy = (day: JudgedDay) => repsLeftIn(day) === PLENTY_LEFT;

/** How far the top set ended under the least that was asked. A short hold counts as one rep. */
export const openingShortfall = ({ topSets, target }: JudgedDay) =>
  countsReps(target)
    ? leastRepsOf(target) - (topSets[0]?.reps ?? 0)
    : Number(topSets.slice(0, 1).some((set) => judgeSet(set, topTargetOf(target)) === 'miss'));

/** The top set's reps, had it gone like the set that did worst against its own target. */
export const weakestReps = ({ sets, target }: JudgedDay) =>
  topRepsOf(target) + Math.min(...sets.map((set) => set.reps - targetAt(target, set.index).reps));

/** The reps that every set had in it, done or left. */
export const repsInHand = (day: JudgedDay) => weakestReps(day) + (repsLeftIn(day) ?? 0);

/** The heaviest open set that was lifted, with its target. */
export function openSetOf({ sets, target }: JudgedDay) {
  const open = sets.filter(({ index }) => targetAt(target, index).open);
  const set = maxBy(open, ({ index }) => shareOfBase(targetAt(target, index)) ?? 0);
  return set && { set, target: targetAt(target, set.index) };
}
