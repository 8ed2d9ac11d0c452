import { isHarderLoad } from '../../loads/lift-load';
import type { Loading } from '../../schema/exercise';
import type { LiftDay } from '../lift-day';

/** A new weight is given a second session before it counts as flat. */
const STEP_DAYS = 2;

/**
 * As in a block that builds up under an older best: a weight that is new to these weeks for its reps,
 * or more weight each time at no cost in reps.
 */
export function isAddingWeight(recent: readonly LiftDay[], loading: Loading) {
  const isStepUp = (day: LiftDay) => {
    const earlier = recent.slice(0, recent.indexOf(day));
    const sets = earlier.flatMap(({ work }) => work).filter(({ reps }) => reps >= day.top.reps);
    return (
      earlier.some(({ top }) => top.reps === day.top.reps) &&
      sets.every(({ weightKg }) => isHarderLoad(day.top.weightKg, weightKg, loading))
    );
  };
  const followsOn = (day: LiftDay) => {
    const { top } = recent[recent.indexOf(day) - 1] ?? day;
    return day.top.reps >= top.reps && isHarderLoad(day.top.weightKg, top.weightKg, loading);
  };
  const latest = recent.slice(-STEP_DAYS);
  return latest.some(isStepUp) || latest.every(followsOn);
}
