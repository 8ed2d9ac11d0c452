import { asLifted, isMiss, repsInHand, type Outing } from '../../analysis/outing';
import { isHarderLoad } from '../../loads/lift-load';
import { nextHarder, percentHarder, repsAt } from '../../prescription/difficulty';
import { floorOf } from '../../prescription/prescription';
import type { LiftSetup } from '../../prescription/setup';
import { MAX_REPS } from '../../schema/fields';
import type { Prescription } from '../../schema/plan';
import { progressesByReps } from '../rules/progression';

// How a course moves up by itself, where no offer is made.

const LARGEST_STEP_PERCENT = 8;

export const isBigStepFrom = (kg: number, setup: LiftSetup) =>
  percentHarder(kg, nextHarder(kg, setup), setup) > LARGEST_STEP_PERCENT;

/** The next weight up from `kg`, or an easier one, has been missed in this course. */
export const wasMissedAbove = (kg: number, course: readonly Outing[], setup: LiftSetup) =>
  course.some(
    (each) => isMiss(each) && !isHarderLoad(each.loadKg, nextHarder(kg, setup), setup.loading),
  );

/**
 * After a success: `scheme` at the next weight. A big step waits until the reps are worth it, and
 * no step is missed twice in a course. Until then the top of the range rises, and its bottom stays.
 */
export function climbed(
  last: Outing,
  course: readonly Outing[],
  scheme: Prescription,
  setup: LiftSetup,
) {
  const lifted = asLifted(last);
  const weightKg = nextHarder(lifted.weightKg, setup);
  const isInReach =
    repsAt({ ...lifted, reps: repsInHand(last) }, weightKg, setup) >= floorOf(scheme);
  const staysAtLoad =
    progressesByReps(lifted.weightKg, setup) ||
    wasMissedAbove(lifted.weightKg, course, setup) ||
    (isBigStepFrom(lifted.weightKg, setup) && !isInReach);
  return staysAtLoad
    ? { ...lifted, minReps: floorOf(lifted), reps: Math.min(MAX_REPS, lifted.reps + 1) }
    : { ...scheme, weightKg };
}
