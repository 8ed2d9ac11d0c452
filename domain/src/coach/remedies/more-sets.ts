import { isMiss, planAsLifted, totalReps, wasMade } from '../../analysis/judged-day';
import type { Stall } from '../../analysis/stall';
import {
  floorOf,
  isStraight,
  leastRepsOf,
  setCountOf,
  straightSets,
  topTargetOf,
} from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { MAX_SETS } from '../../schema/fields';
import type { Terms } from '../offers/offers';
import { endedBy, type CourseRules } from './course';

// Step 2: nearly there, so the same load and about the same reps in shorter sets.

const MOST_REPS_SHORT = 2;
const REPS_OFF_EACH_SET = 2;
export const SUCCESSES = 2;
const MISSES = 2;

/** 3 × 5 becomes 5 × 3, and 3 × 10 becomes 4 × 8. */
export function proposeMoreSets({ last }: Stall, setup: LiftSetup): Terms | undefined {
  const plan = planAsLifted(last);
  const [count, least] = [setCountOf(plan), leastRepsOf(plan)];
  // More sets at a back-off weight would not be more practice at the load.
  if (!isStraight(plan) || least === 1) return undefined;
  if (count * least - totalReps(last, setup, floorOf) > MOST_REPS_SHORT) return undefined;
  const reps = Math.max(least - REPS_OFF_EACH_SET, Math.ceil(least / 2));
  const sets = Math.max(count + 1, Math.round((count * least) / reps));
  if (sets > MAX_SETS) return undefined;
  const { minReps, ...target } = topTargetOf(plan);
  return {
    kind: 'moreSets',
    plan,
    next: { ...plan, scheme: straightSets(sets, { ...target, reps }) },
  };
}

export const moreSets: CourseRules = {
  days: 42,
  follow({ offer, days }) {
    let [successes, misses] = [0, 0];
    for (const day of days) {
      if (wasMade(day) && ++successes === SUCCESSES) return endedBy(day, 'completed');
      if (isMiss(day) && ++misses === MISSES) return endedBy(day, 'missed');
    }
    const successesLeft = SUCCESSES - successes;
    return { next: offer.next, reason: { kind: 'moreSets', to: offer.plan, successesLeft } };
  },
};
