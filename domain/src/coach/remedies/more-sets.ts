import { MAX_SETS } from '../../schema/fields';
import type { LiftSetup } from '../../prescription/setup';
import type { Terms } from '../offers/offers';
import { isMiss, planAsLifted, repsTowardFloor, wasMade } from '../../analysis/outing';
import { floorOf } from '../../prescription/prescription';
import type { Stall } from '../../analysis/stall';
import { endedBy, type CourseRules } from './course';

// Step 2: nearly there, so the same load and about the same reps in shorter sets.

const MOST_REPS_SHORT = 2;
const REPS_OFF_EACH_SET = 2;
export const SUCCESSES = 2;
const MISSES = 2;

/** 3 × 5 becomes 5 × 3, and 3 × 10 becomes 4 × 8. */
export function proposeMoreSets({ last }: Stall, setup: LiftSetup): Terms | undefined {
  const plan = planAsLifted(last);
  const wanted = plan.sets * floorOf(plan);
  if (wanted - repsTowardFloor(last, setup) > MOST_REPS_SHORT) return undefined;
  // More sets at a back-off weight would not be more practice at the load.
  if (plan.backoffPercent !== undefined || floorOf(plan) === 1) return undefined;
  const reps = Math.max(floorOf(plan) - REPS_OFF_EACH_SET, Math.ceil(floorOf(plan) / 2));
  const sets = Math.max(plan.sets + 1, Math.round(wanted / reps));
  if (sets > MAX_SETS) return undefined;
  const { weightKg, restSec } = plan;
  return { kind: 'moreSets', plan, next: { sets, reps, weightKg, restSec } };
}

export const moreSets: CourseRules = {
  days: 42,
  follow({ offer, outings }) {
    let [successes, misses] = [0, 0];
    for (const outing of outings) {
      if (wasMade(outing) && ++successes === SUCCESSES) return endedBy(outing, 'completed');
      if (isMiss(outing) && ++misses === MISSES) return endedBy(outing, 'missed');
    }
    const successesLeft = SUCCESSES - successes;
    return { next: offer.next, reason: { kind: 'moreSets', to: offer.plan, successesLeft } };
  },
};
