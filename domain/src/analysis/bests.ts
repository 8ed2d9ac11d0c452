import { isHarderLoad, type Lifted } from '../loads/lift-load';
import { estimatedOneRepMax } from '../loads/one-rep-max';
import { isHeavier } from '../loads/units';
import { wasLifted } from '../logbook/sets';
import type { Loading } from '../schema/exercise';
import type { SetLog } from '../schema/session';

/** The sets that stand out among some sets of one exercise. A tie stays with the earlier set. */
export interface Bests<Set extends Lifted = SetLog> {
  /** The hardest load, with the most reps done at it. */
  top: Set;
  /** The highest estimated 1RM. Only an external load has one. */
  strongest?: Set;
  /** The most reps with nothing added and no assistance. */
  unloaded?: Set;
}

const outranks = (set: Lifted, top: Lifted, loading: Loading) =>
  isHarderLoad(set.weightKg, top.weightKg, loading) ||
  (set.reps > top.reps && !isHarderLoad(top.weightKg, set.weightKg, loading));

/** `bests` itself when the set changes nothing. */
export function bestsWith<Set extends Lifted>(
  bests: Bests<Set> | undefined,
  set: Set,
  loading: Loading,
): Bests<Set> {
  let next = bests ?? { top: set };
  if (outranks(set, next.top, loading)) next = { ...next, top: set };
  if (set.weightKg === 0) {
    if (set.reps > (next.unloaded?.reps ?? 0)) next = { ...next, unloaded: set };
  } else if (loading === 'external') {
    const { strongest } = next;
    if (!strongest || isHeavier(estimatedOneRepMax(set), estimatedOneRepMax(strongest)))
      next = { ...next, strongest: set };
  }
  return next;
}

/** The bests among `sets` and `before`. Warm-ups, rows never lifted and sets of no reps have no part. */
export function bestsOf(sets: readonly SetLog[], loading: Loading, before?: Bests) {
  let bests = before;
  for (const set of sets) {
    if (wasLifted(set) && set.reps > 0) bests = bestsWith(bests, set, loading);
  }
  return bests;
}
