import { asLifted, isMiss, weakestReps } from '../../analysis/judged-day';
import { isTypical } from '../../analysis/lift-day';
import { lastOf } from '../../collections';
import { isHarderLoad, type Lifted } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { profileOf } from '../../logbook/settings';
import { isUnloaded, stepDown } from '../../prescription/adjust';
import { amountOf, withAmount } from '../../prescription/amount';
import { strengthOf, weightForReps } from '../../prescription/difficulty';
import {
  leastRepsOf,
  mapTargets,
  setCountOf,
  straightSets,
  topRepsOf,
  topTargetOf,
  withReps,
} from '../../prescription/scheme';
import { setupOf, type LiftSetup } from '../../prescription/setup';
import { topSetOf, topWeightOf, withTopWeight } from '../../prescription/weights';
import { estimateStartWeight } from '../../program/generate/start-weight';
import type { Exercise } from '../../schema/exercise';
import type { Prescription } from '../../schema/prescription';
import type { Terms } from '../offers/offers';
import type { PlannedLift } from '../planned-lift';
import { climbed, isBigStepFrom } from './climb';
import type { CourseRules, Run } from './course';

// Four weeks of something close to the lift, with the plan waiting as it was.

export const VARIATION_DAYS = 28;
const REPS_IN_HAND = 2;
const SHORT_SETS = 5;
const MOST_GROUPS_KEPT = 2;
const LEVEL_SETS = 3;
const HIGHER = { byReps: 5, mostReps: 20, leastShare: 0.75 };
const LOWER = { fromReps: 8, share: 0.6 };

const hasJustMissed = ({ days }: PlannedLift) => days.slice(-1).some(isMiss);

/** What every set at the weight of `made` can be trusted to reach. */
function provenSet({ days, setup }: PlannedLift, made: Prescription): Lifted {
  const last = lastOf(
    days.filter((each) => isTypical(each) && isSameWeight(each.baseKg, made.baseKg)),
  );
  const reps = Math.max(leastRepsOf(made), last ? weakestReps(last) : 0);
  return { weightKg: topWeightOf(made, setup), reps };
}

/** It leaves reps in hand, unless on a coarse rack that would cost a whole big step. */
function weightToStart(proven: Lifted, reps: number, setup: LiftSetup) {
  const cautiousKg = weightForReps(proven, reps + REPS_IN_HAND, setup);
  return isBigStepFrom(cautiousKg, setup) ? weightForReps(proven, reps, setup) : cautiousKg;
}

const hasWeights = ({ logbook }: PlannedLift) =>
  profileOf(logbook)?.equipment.some((facility) => facility !== 'bodyweight');

/** With no load to change, the sets get shorter. */
function shorterSets(made: Prescription): Prescription {
  const { minReps, ...target } = topTargetOf(made);
  const short = withAmount(target, Math.ceil(amountOf(target) / 2));
  return { ...made, scheme: straightSets(Math.max(setCountOf(made), SHORT_SETS), short) };
}

/** Moving every rung of a pyramid by some reps makes no scheme that anybody would write. */
const levelled = (made: Prescription): Prescription =>
  made.scheme.length <= MOST_GROUPS_KEPT
    ? made
    : { ...made, scheme: straightSets(Math.min(setCountOf(made), LEVEL_SETS), topTargetOf(made)) };

/**
 * Heavier for fewer reps where that suits the lift and can be loaded, or else lighter for more.
 * Nothing where the next weight down is far too light even for those.
 */
function otherRepRange(lift: PlannedLift, made: Prescription): Prescription | undefined {
  const { setup } = lift;
  const proven = provenSet(lift, made);
  const loaded = (sets: Prescription) =>
    withTopWeight(sets, weightToStart(proven, leastRepsOf(sets), setup), setup);
  const lower = loaded(
    mapTargets(levelled(made), ({ minReps, ...target }) => ({
      ...target,
      reps: Math.max(1, Math.round((minReps ?? target.reps) * LOWER.share)),
    })),
  );
  const higher = loaded(withReps(levelled(made), topRepsOf(made) + HIGHER.byReps));
  const suitsLower =
    topRepsOf(higher) > HIGHER.mostReps ||
    (setup.exercise.isCompound && leastRepsOf(made) >= LOWER.fromReps);
  const isHeavier = isHarderLoad(lower.baseKg, lift.plan.baseKg, setup.loading);
  const isBare = isUnloaded(made, setup.loading);
  const canLoad = !isBare || (setup.loading === 'bodyweight' && hasWeights(lift));
  if (suitsLower && isHeavier && canLoad && !hasJustMissed(lift)) return lower;
  if (isBare) return shorterSets(made);
  const share = strengthOf(topSetOf(higher, setup), setup) / strengthOf(proven, setup);
  return share >= HIGHER.leastShare ? higher : undefined;
}

/** From the variation's own history, or else in the usual proportion to the lift. */
function startWeightOf(lift: PlannedLift, other: Exercise, made: Prescription) {
  const { logbook, date, setup } = lift;
  const estimate = estimateStartWeight(logbook, other, topRepsOf(made) + REPS_IN_HAND);
  const { relativeMax, equipment } = setup.exercise;
  if (estimate.source === 'own' || !relativeMax || !other.relativeMax) return estimate.weightKg;
  if (other.equipment !== equipment || other.loading !== 'external') return estimate.weightKg;
  const weightKg = (topWeightOf(made, setup) * other.relativeMax) / relativeMax;
  const alike = { ...provenSet(lift, made), weightKg };
  return weightToStart(alike, leastRepsOf(made), setupOf(logbook, other.id, date));
}

/** The `other` exercise, or else another rep range. `made` is work that can be completed on the lift itself. */
export function proposeVariation(
  lift: PlannedLift,
  plan: Prescription,
  made: Prescription,
  other?: Exercise,
): Terms | undefined {
  const { logbook, setup } = lift;
  // Without a load to set, nothing says how hard another exercise would be.
  const isOther = other !== undefined && made.baseKg > 0;
  const start = isOther
    ? withTopWeight(plan, startWeightOf(lift, other, made), setup)
    : otherRepRange(lift, made);
  if (!start) return undefined;
  const own = isOther ? setupOf(logbook, other.id, lift.date) : setup;
  // Not even another exercise makes a heavier weight right after a miss, and its bar may be one.
  const isTooHard = hasJustMissed(lift) && isHarderLoad(start.baseKg, made.baseKg, setup.loading);
  const mostKg = isTooHard ? weightForReps(topSetOf(made, setup), topRepsOf(made), own) : undefined;
  if (mostKg !== undefined && isHarderLoad(mostKg, made.baseKg, setup.loading))
    return isOther ? proposeVariation(lift, plan, made) : undefined;
  const next = mostKg === undefined ? start : withTopWeight(start, mostKg, own);
  return { kind: 'variation', plan, next, ...(isOther && { otherExerciseId: other.id }) };
}

/** The plan is not in play, so the load moves by itself. */
function nextIn({ lift, offer, days }: Run): Prescription {
  const setup = setupOf(lift.logbook, offer.otherExerciseId ?? offer.exerciseId, lift.date);
  const last = lastOf(days);
  if (!last) return offer.next;
  if (isMiss(last)) return stepDown(asLifted(last), setup);
  return last.verdict === 'success' ? climbed(last, days, offer.next, setup) : asLifted(last);
}

export const variation: CourseRules = {
  days: VARIATION_DAYS,
  follow: (run) => ({ next: nextIn(run), reason: { kind: 'variation', until: run.lastDay } }),
};
