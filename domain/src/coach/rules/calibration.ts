import { fellShort } from '../../analysis/forecast/forecast-days';
import {
  isMiss,
  isSetAside,
  isTypical,
  planAsLifted,
  repsLeftIn,
  wasAdjusted,
  wasEasy,
  wasMade,
  type Outing,
} from '../../analysis/outing';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import {
  directionBetween,
  easedByAtLeastAStep,
  gentlestOf,
  isUnloaded,
} from '../../prescription/adjust';
import { measureOf } from '../../prescription/amount';
import { isSameWork } from '../../prescription/compare';
import { weightForReps } from '../../prescription/difficulty';
import { leastRepsOf, topRepsOf, topTargetOf, withReps } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { withTopWeight } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import type { Proposal } from '../offers/offers';
import type { PlannedLift } from '../planned-lift';

/** Epley's formula flatters long sets. */
const MOST_SPARE_REPS = 8;
const AFTER_FAILURE_PERCENT = 20;
/** A working weight leaves a rep in hand, so that the next sessions have somewhere to go. */
const REPS_IN_HAND = 1;

const hasFullOuting = ({ outings }: PlannedLift) => outings.some((outing) => !isSetAside(outing));

/** An estimate stands until one full session has tested it, whatever the athlete answered then. */
export const isUntested = (lift: PlannedLift) =>
  lift.planned.estimated === true && !hasFullOuting(lift);

/** A variation has ended, and no full session of the lift itself has followed. */
export function isBackFromVariation({ outings }: PlannedLift) {
  const last = lastOf(outings.filter((outing) => !isSetAside(outing)));
  return last !== undefined && wasAdjusted(last, 'variation');
}

/** The plan that fits a set with `inHand` reps in it, done or left. */
function fittedTo(
  plan: Prescription,
  weightKg: number,
  inHand: number,
  setup: LiftSetup,
): Prescription {
  const lifted = withTopWeight(plan, weightKg, setup);
  const [floor, top] = [leastRepsOf(plan), topRepsOf(plan)];
  if (inHand === 0) return easedByAtLeastAStep(lifted, AFTER_FAILURE_PERCENT, setup);
  if (inHand >= floor && inHand <= top + REPS_IN_HAND) return lifted;
  if (isUnloaded(lifted, setup.loading))
    return withReps(lifted, inHand < floor ? top - floor + inHand : inHand - REPS_IN_HAND);
  const reps = (inHand < floor ? floor : top) + REPS_IN_HAND;
  return withTopWeight(plan, weightForReps({ weightKg, reps: inHand }, reps, setup), setup);
}

/** Meeting a cautious target, with no word on effort or with plenty left, says nothing against the plan. */
const wasUntelling = (outing: Outing, { loading }: LiftSetup) =>
  wasMade(outing) &&
  !outing.sets.some(fellShort) &&
  (repsLeftIn(outing) === undefined || wasEasy(outing)) &&
  !isHarderLoad(outing.target.baseKg, outing.baseKg, loading);

/** Under half the reps in every set is no near miss, and repeating it would show nothing. */
export function afterFarMiss(lift: PlannedLift, outing: Outing) {
  const isFar = outing.topSets.every(({ reps }) => 2 * reps < leastRepsOf(outing.target));
  return isFar && isTypical(outing) ? calibrated(lift, outing) : undefined;
}

/** Every set was made within the range, all at one weight that is not the plan's. */
export function atOwnWeight(outing: Outing): Proposal | undefined {
  const { plan, target, topSets: sets, loadKg, baseKg, verdict } = outing;
  const [set] = sets;
  const isOwn =
    isSameWork(plan, target) &&
    !isSameWeight(baseKg, plan.baseKg) &&
    sets.every(({ weightKg }) => isSameWeight(weightKg, loadKg));
  if (!set || !isOwn || verdict !== 'inRange' || !isTypical(outing)) return undefined;
  return {
    terms: { kind: 'calibrate', plan: planAsLifted(outing) },
    reason: { kind: 'calibrated', set: { weightKg: loadKg, reps: set.reps } },
  };
}

/** The plan that the last set of `outing` supports, from its reps and the effort given. */
export function calibrated({ setup }: PlannedLift, outing: Outing): Proposal | undefined {
  const { plan, sets, topSets } = outing;
  const set = lastOf(topSets);
  if (!set || measureOf(topTargetOf(plan)) !== 'reps') return undefined;
  const { weightKg, reps } = set;
  const left = set === lastOf(sets) ? Math.floor(repsLeftIn(outing) ?? 0) : 0;
  const fit = fittedTo(
    plan,
    weightKg,
    Math.min(reps + left, topRepsOf(plan) + MOST_SPARE_REPS),
    setup,
  );
  // Nothing harder follows a miss, however the last set went.
  const settled = isMiss(outing) ? gentlestOf(fit, planAsLifted(outing), setup.loading) : fit;

  const direction = directionBetween(plan, settled, setup.loading);
  const isFounded = direction === 'up' ? !isMiss(outing) : !wasUntelling(outing, setup);
  if (direction === 'same' || !isFounded) return undefined;
  return {
    terms: { kind: 'calibrate', plan: settled },
    reason: { kind: 'calibrated', set: { weightKg, reps } },
  };
}
