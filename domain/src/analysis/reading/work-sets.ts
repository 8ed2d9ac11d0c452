import type { Lift } from '../../loads/lift-load';
import { isHarderLoad } from '../../loads/lift-load';
import { isCountedInReps } from '../../logbook/sets';
import { strengthOf } from '../../prescription/difficulty';
import type { SetLog } from '../../schema/session';

/** Of the day's best estimated 1RM. The first set of a pyramid reaches it, and a warm-up does not. */
const WORK_SHARE = 0.82;

const repStrengthOf = (set: SetLog, lift: Lift) =>
  isCountedInReps(set) ? strengthOf(set, lift) : 0;

/**
 * The work among `lifted`, which holds no marked warm-up. Logs seldom mark them, so work begins at
 * the first set that had a target, was at the day's hardest load or came near its best.
 */
export function workAmong(lifted: readonly SetLog[], lift: Lift) {
  let top = lifted[0];
  if (!top) return undefined;
  let best = top;
  let strength = 0;
  for (const set of lifted) {
    if (set.reps > 0 && (top.reps === 0 || isHarderLoad(set.weightKg, top.weightKg, lift.loading)))
      top = set;
    const own = repStrengthOf(set, lift);
    if (own > strength) best = set;
    strength = Math.max(strength, own);
  }
  const start = lifted.findIndex(
    (set) =>
      set.targetReps !== undefined ||
      set === top ||
      repStrengthOf(set, lift) >= WORK_SHARE * strength,
  );
  return { work: start ? lifted.slice(start) : lifted, top, best: strength ? best : top, strength };
}
