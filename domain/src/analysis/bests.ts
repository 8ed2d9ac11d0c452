import { isHarderLoad, type Lift, type Lifted } from '../loads/lift-load';
import { isHeavier } from '../loads/units';
import { isCountedInReps, wasLifted } from '../logbook/sets';
import { amountOf } from '../prescription/amount';
import { strengthOf } from '../prescription/difficulty';
import type { Loading } from '../schema/exercise';
import type { SetLog } from '../schema/session';

/** A set, lifted or about to be. */
export type Attempt = Lifted & Pick<SetLog, 'seconds' | 'meters'>;

/** The sets that stand out among some sets of one exercise. A tie stays with the earlier set. */
export interface Bests<Set extends Attempt = SetLog> {
  /** The hardest load, with the most done at it. */
  top: Set;
  /** The highest estimated 1RM of the whole load, among sets with a weight or with assistance. */
  strongest?: Set;
  /** The most reps with nothing added and no assistance. */
  unloaded?: Set;
  /** The longest hold or carry, at any load. */
  longest?: Set;
}

/** Reps, seconds and metres do not compare, and the way in which a lift is counted now prevails. */
export const isCountedAlike = (a: Attempt, b: Attempt) =>
  (a.seconds === undefined) === (b.seconds === undefined) &&
  (a.meters === undefined) === (b.meters === undefined);

const isMore = (set: Attempt, than?: Attempt) =>
  !than || !isCountedAlike(set, than) || amountOf(set) > amountOf(than);

const outranks = (set: Attempt, top: Attempt, loading: Loading) =>
  isHarderLoad(set.weightKg, top.weightKg, loading) ||
  (!isHarderLoad(top.weightKg, set.weightKg, loading) && isMore(set, top));

/** `bests` itself when the set changes nothing. Sets are compared at one body weight. */
export function bestsWith<Set extends Attempt>(
  bests: Bests<Set> | undefined,
  set: Set,
  lift: Lift,
): Bests<Set> {
  let next = bests ?? { top: set };
  if (outranks(set, next.top, lift.loading)) next = { ...next, top: set };
  if (!isCountedInReps(set)) return isMore(set, next.longest) ? { ...next, longest: set } : next;
  if (set.weightKg === 0) return isMore(set, next.unloaded) ? { ...next, unloaded: set } : next;
  const { strongest } = next;
  const isStronger = !strongest || isHeavier(strengthOf(set, lift), strengthOf(strongest, lift));
  return isStronger ? { ...next, strongest: set } : next;
}

const isRepeat = (a: Attempt, b: Attempt) =>
  a.reps === b.reps &&
  a.weightKg === b.weightKg &&
  a.seconds === b.seconds &&
  a.meters === b.meters;

/** The bests among `sets` and `before`. Warm-ups, rows never lifted and empty sets have no part. */
export function bestsOf(sets: readonly SetLog[], lift: Lift, before?: Bests) {
  let bests = before;
  let last: SetLog | undefined;
  for (const set of sets) {
    // Most sets repeat the one before, and so can only tie.
    if ((last && isRepeat(set, last)) || !wasLifted(set) || amountOf(set) === 0) continue;
    bests = bestsWith(bests, set, lift);
    last = set;
  }
  return bests;
}
