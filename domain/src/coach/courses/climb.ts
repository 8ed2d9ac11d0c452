import { isHarderLoad } from '../../history/bests';
import { MAX_REPS } from '../../schema/fields';
import type { Prescription } from '../../schema/plan';
import { nextHarder, percentHarder, repsAt } from '../difficulty';
import type { Gear } from '../gear';
import { asLifted, isMiss, repsInHand, type Outing } from '../outing';
import { floorOf } from '../prescription';
import { progressesByReps } from '../progression';

// How a course moves up by itself, where no offer is made.

const LARGEST_STEP_PERCENT = 8;

export const isBigStepFrom = (kg: number, gear: Gear) =>
  percentHarder(kg, nextHarder(kg, gear), gear) > LARGEST_STEP_PERCENT;

/** The next weight up from `kg`, or an easier one, has been missed in this course. */
export const wasMissedAbove = (kg: number, course: readonly Outing[], gear: Gear) =>
  course.some(
    (each) => isMiss(each) && !isHarderLoad(each.loadKg, nextHarder(kg, gear), gear.loading),
  );

/**
 * After a success: `scheme` at the next weight. A big step waits until the reps are worth it, and
 * no step is missed twice in a course. Until then the top of the range rises, and its bottom stays.
 */
export function climbed(last: Outing, course: readonly Outing[], scheme: Prescription, gear: Gear) {
  const lifted = asLifted(last);
  const weightKg = nextHarder(lifted.weightKg, gear);
  const isInReach =
    repsAt({ ...lifted, reps: repsInHand(last) }, weightKg, gear) >= floorOf(scheme);
  const staysAtLoad =
    progressesByReps(lifted.weightKg, gear) ||
    wasMissedAbove(lifted.weightKg, course, gear) ||
    (isBigStepFrom(lifted.weightKg, gear) && !isInReach);
  return staysAtLoad
    ? { ...lifted, minReps: floorOf(lifted), reps: Math.min(MAX_REPS, lifted.reps + 1) }
    : { ...scheme, weightKg };
}
