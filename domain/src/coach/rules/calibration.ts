import {
  isMiss,
  planAsLifted,
  likelyRepsLeft,
  repsLeftIn,
  wasEasy,
  wasMade,
} from '../../analysis/judged-day';
import {
  fellShort,
  isSetAside,
  isTypical,
  lastCountedOf,
  wasAdjusted,
  type JudgedDay,
} from '../../analysis/lift-day';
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
import {
  leastRepsOf,
  repsToLeave,
  stopsAtEffort,
  topRepsOf,
  topTargetOf,
  withReps,
} from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { withTopWeight } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import type { Proposal } from '../offers/offers';
import type { PlannedLift } from '../planned-lift';

/** Epley's formula flatters long sets. */
const MOST_SPARE_REPS = 8;
export const AFTER_FAILURE_PERCENT = 20;
/** A working weight leaves a rep in hand, so that the next sessions have somewhere to go. */
const REPS_IN_HAND = 1;

const hasFullDay = ({ days }: PlannedLift) => days.some((day) => !isSetAside(day));

/** An estimate stands until one full session has tested it, whatever the athlete answered then. */
export const isUntested = (lift: PlannedLift) =>
  lift.planned.estimated === true && !hasFullDay(lift);

/** A variation has ended, and no full session of the lift itself has followed. */
export function isBackFromVariation({ days }: PlannedLift) {
  const last = lastCountedOf(days);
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
  const asked = repsToLeave(topTargetOf(plan));
  const [lacking, kept] = [floor + asked - inHand, Math.max(asked, REPS_IN_HAND)];
  if (lacking <= 0 && inHand <= top + kept) return lifted;
  if (isUnloaded(lifted, setup.loading))
    return withReps(lifted, lacking > 0 ? top - lacking : inHand - kept);
  const reps = (lacking > 0 ? floor : top) + kept;
  return withTopWeight(plan, weightForReps({ weightKg, reps: inHand }, reps, setup), setup);
}

/** Meeting a cautious target, with no word on effort or with plenty left, says nothing against the plan. */
const wasUntelling = (day: JudgedDay, { loading }: LiftSetup) =>
  wasMade(day) &&
  !day.sets.some(fellShort) &&
  (repsLeftIn(day) === undefined || wasEasy(day)) &&
  !isHarderLoad(day.target.baseKg, day.baseKg, loading);

/** Under half the reps in every set is no near miss, and repeating it would show nothing. */
export function afterFarMiss(lift: PlannedLift, day: JudgedDay) {
  const isFar = day.topSets.every(({ reps }) => 2 * reps < leastRepsOf(day.target));
  return isFar && isTypical(day) ? calibrated(lift, day) : undefined;
}

/** Every set was made within the range, all at one weight that is not the plan's. */
export function atOwnWeight(day: JudgedDay): Proposal | undefined {
  const { plan, target, topSets: sets, loadKg, baseKg, verdict } = day;
  const [set] = sets;
  const isOwn =
    isSameWork(plan, target) &&
    !isSameWeight(baseKg, plan.baseKg) &&
    sets.every(({ weightKg }) => isSameWeight(weightKg, loadKg));
  if (!set || !isOwn || verdict !== 'inRange' || !isTypical(day)) return undefined;
  return {
    terms: { kind: 'calibrate', plan: planAsLifted(day) },
    reason: { kind: 'calibrated', set: { weightKg: loadKg, reps: set.reps } },
  };
}

/** The plan that the last set of `day` supports, from its reps and the effort given. */
export function calibrated({ setup }: PlannedLift, day: JudgedDay): Proposal | undefined {
  const { plan, sets, topSets } = day;
  const set = lastOf(topSets);
  if (!set || measureOf(topTargetOf(plan)) !== 'reps') return undefined;
  const { weightKg, reps } = set;
  const said = set === lastOf(sets) ? repsLeftIn(day) : undefined;
  const left = Math.floor(said ?? likelyRepsLeft(set, day));
  const fit = fittedTo(
    plan,
    weightKg,
    Math.min(reps + left, topRepsOf(plan) + MOST_SPARE_REPS),
    setup,
  );
  // Nothing harder follows a miss, however the last set went.
  const settled = isMiss(day) ? gentlestOf(fit, planAsLifted(day), setup.loading) : fit;

  const direction = directionBetween(plan, settled, setup.loading);
  const isFounded = direction === 'up' ? !isMiss(day) : !wasUntelling(day, setup);
  if (direction === 'same' || !isFounded) return undefined;
  return {
    terms: { kind: 'calibrate', plan: settled },
    reason: { kind: 'calibrated', set: { weightKg, reps } },
  };
}

/** Sets that stop at an effort ended heavier than planned, or twice running lighter or in a miss. */
export function whereEffortLed(lift: PlannedLift, day: JudgedDay) {
  if (!stopsAtEffort(topTargetOf(day.target)) || !isTypical(day)) return undefined;
  const { loading } = lift.setup;
  const endKgOf = ({ topSets, loadKg }: JudgedDay) => lastOf(topSets)?.weightKg ?? loadKg;
  const wasTooHeavy = (own: JudgedDay | undefined) =>
    own && (isMiss(own) || isHarderLoad(own.target.baseKg, endKgOf(own), loading));
  const before = lastOf(lift.days.filter((own) => own !== day && !isSetAside(own)));
  const hasMoved =
    isHarderLoad(endKgOf(day), day.target.baseKg, loading) ||
    (wasTooHeavy(day) && wasTooHeavy(before));
  return hasMoved ? calibrated(lift, day) : undefined;
}
