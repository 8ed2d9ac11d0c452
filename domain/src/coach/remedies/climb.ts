import { asLifted, isMiss, repsInHand } from '../../analysis/judged-day';
import type { JudgedDay } from '../../analysis/lift-day';
import { isHarderLoad } from '../../loads/lift-load';
import { withAmountSteps } from '../../prescription/amount';
import { nextHarder, percentHarder, repsAt } from '../../prescription/difficulty';
import { floorOf, leastRepsOf, mapTargets } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import type { Prescription } from '../../schema/prescription';
import { progressesByReps } from '../rules/progression';

// How a course moves up by itself, where no offer is made.

const LARGEST_STEP_PERCENT = 8;

export const isBigStepFrom = (kg: number, setup: LiftSetup) =>
  percentHarder(kg, nextHarder(kg, setup), setup) > LARGEST_STEP_PERCENT;

/** The next weight up from `kg`, or an easier one, has been missed in this course. */
export const wasMissedAbove = (kg: number, course: readonly JudgedDay[], setup: LiftSetup) =>
  course.some(
    (each) => isMiss(each) && !isHarderLoad(each.baseKg, nextHarder(kg, setup), setup.loading),
  );

/**
 * After a success: `scheme` at the next weight. A big step waits until the reps are worth it, and
 * no step is missed twice in a course. Until then the top of the range rises, and its bottom stays.
 */
export function climbed(
  last: JudgedDay,
  course: readonly JudgedDay[],
  scheme: Prescription,
  setup: LiftSetup,
) {
  const lifted = asLifted(last);
  const baseKg = nextHarder(lifted.baseKg, setup);
  const isInReach =
    repsAt({ weightKg: lifted.baseKg, reps: repsInHand(last) }, baseKg, setup) >=
    leastRepsOf(scheme);
  const staysAtLoad =
    progressesByReps(lifted.baseKg, setup) ||
    wasMissedAbove(lifted.baseKg, course, setup) ||
    (isBigStepFrom(lifted.baseKg, setup) && !isInReach);
  return staysAtLoad
    ? mapTargets(lifted, (own) => ({ ...withAmountSteps(own, 1), minReps: floorOf(own) }))
    : { ...scheme, baseKg };
}
