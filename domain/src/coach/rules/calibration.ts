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
  directionOf,
  easedByAtLeastAStep,
  gentlestOf,
  weightForReps,
} from '../../prescription/difficulty';
import { floorOf, isSameWork, withReps } from '../../prescription/prescription';
import type { LiftSetup } from '../../prescription/setup';
import type { Prescription } from '../../schema/plan';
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
  const lifted = { ...plan, weightKg };
  const floor = floorOf(plan);
  if (inHand === 0) return easedByAtLeastAStep(lifted, AFTER_FAILURE_PERCENT, setup);
  if (inHand >= floor && inHand <= plan.reps + REPS_IN_HAND) return lifted;
  if (weightKg === 0 && setup.loading !== 'assisted')
    return withReps(lifted, inHand < floor ? plan.reps - floor + inHand : inHand - REPS_IN_HAND);
  const reps = (inHand < floor ? floor : plan.reps) + REPS_IN_HAND;
  return { ...plan, weightKg: weightForReps({ weightKg, reps: inHand }, reps, setup) };
}

/** Meeting a cautious target, with no word on effort or with plenty left, says nothing against the plan. */
const wasUntelling = (outing: Outing, { loading }: LiftSetup) =>
  wasMade(outing) &&
  !outing.sets.some(fellShort) &&
  (repsLeftIn(outing) === undefined || wasEasy(outing)) &&
  !isHarderLoad(outing.target.weightKg, outing.loadKg, loading);

/** Under half the reps in every set is no near miss, and repeating it would show nothing. */
export function afterFarMiss(lift: PlannedLift, outing: Outing) {
  const isFar = outing.sets.every(({ reps }) => 2 * reps < floorOf(outing.target));
  return isFar && isTypical(outing) ? calibrated(lift, outing) : undefined;
}

/** Every set was made within the range, all at one weight that is not the plan's. */
export function atOwnWeight(outing: Outing): Proposal | undefined {
  const { plan, target, sets, loadKg, verdict } = outing;
  const [set] = sets;
  const isOwn =
    isSameWork(plan, target) &&
    !isSameWeight(loadKg, plan.weightKg) &&
    sets.every(({ weightKg }) => isSameWeight(weightKg, loadKg));
  if (!set || !isOwn || verdict !== 'inRange' || !isTypical(outing)) return undefined;
  return {
    terms: { kind: 'calibrate', plan: planAsLifted(outing) },
    reason: { kind: 'calibrated', set: { weightKg: loadKg, reps: set.reps } },
  };
}

/** The plan that the last set of `outing` supports, from its reps and the effort given. */
export function calibrated({ setup }: PlannedLift, outing: Outing): Proposal | undefined {
  const { plan, sets } = outing;
  const set = plan.backoffPercent === undefined ? lastOf(sets) : sets[0];
  if (!set) return undefined;
  const { weightKg, reps } = set;
  const left = set === lastOf(sets) ? (repsLeftIn(outing) ?? 0) : 0;
  const fit = fittedTo(plan, weightKg, Math.min(reps + left, plan.reps + MOST_SPARE_REPS), setup);
  // Nothing harder follows a miss, however the last set went.
  const settled = isMiss(outing) ? gentlestOf(fit, planAsLifted(outing), setup.loading) : fit;

  const direction = directionOf(plan, settled, setup.loading);
  const isFounded = direction === 'up' ? !isMiss(outing) : !wasUntelling(outing, setup);
  if (direction === 'same' || !isFounded) return undefined;
  return {
    terms: { kind: 'calibrate', plan: settled },
    reason: { kind: 'calibrated', set: { weightKg, reps } },
  };
}
