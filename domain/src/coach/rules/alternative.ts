import { openingShortfall } from '../../analysis/judged-day';
import { isSetAside, wasAdjusted, type JudgedDay } from '../../analysis/lift-day';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { directionBetween } from '../../prescription/adjust';
import { liftsItsBase, setCountOf, withSetCount } from '../../prescription/scheme';
import { variesByWeek } from '../../prescription/weeks';
import { isAsleep } from '../offers/answers';
import type { Proposal, Terms } from '../offers/offers';
import { followsPain, type PlannedLift } from '../planned-lift';
import { isRunning } from '../remedies/course';
import {
  comebackOf,
  interventionOf,
  runningAim,
  runningIntervention,
  runningRest,
} from '../remedies/current';
import { afterTooBigAStep, FAR_SHORT_REPS, ladderStep } from '../remedies/ladder';
import { proposeMoreRest } from '../remedies/more-rest';
import type { LiftStatus } from '../status';
import {
  harderVariation,
  nearestLoadable,
  proposeBuildReps,
  proposeStay,
  twoSteps,
  type Success,
} from './after-success';
import { afterFarMiss, atOwnWeight, calibrated, whereEffortLed } from './calibration';
import { correctedMax, maxThatFits } from './look-ahead';
import { hasOwnRule } from './progression';
import { withSameSets } from './weekly-sets';

// The coach's one alternative: the first rule, in order of weight, that has something to say.

export interface Situation {
  lift: PlannedLift;
  status: LiftStatus;
  success?: Success;
  /** What the program's own rule suggests. */
  ruled?: Proposal;
  /** A deload comes before any one lift's troubles. */
  isDeloadDue(): boolean;
}

type Rule = () => Proposal | undefined;

const MISSES_ON_RETURN = 2;

/** The plan's weight was a guess, came from older training, or is out of reach after a break. */
function testedThePlan(lift: PlannedLift, day: JudgedDay) {
  const missesOnReturn = comebackOf(lift)?.misses ?? 0;
  const shortfall = openingShortfall(day);
  const isFirstTry = lift.days.length === 1 && lift.count > 1;
  return (
    wasAdjusted(day, 'calibration') ||
    missesOnReturn >= (shortfall >= FAR_SHORT_REPS ? 1 : MISSES_ON_RETURN) ||
    (isFirstTry && shortfall > 0)
  );
}

function recalibration(lift: PlannedLift, day: JudgedDay, success?: Success) {
  if (isSetAside(day) || !testedThePlan(lift, day)) return undefined;
  const proposal = calibrated(lift, day);
  if (!proposal || !success) return proposal;
  // After a success it is worth a button only if it goes beyond the suggestion.
  const direction = directionBetween(success.step, proposal.terms.plan, lift.setup.loading);
  return direction === 'up' ? proposal : undefined;
}

/** The extra sets brought a new best, so they may stay in the plan. */
function keptSets(lift: PlannedLift, day: JudgedDay, success?: Success): Proposal | undefined {
  const course = interventionOf(lift);
  if (!course || isRunning(course) || course.exit !== 'newBest' || course.day !== day)
    return undefined;
  const sets = setCountOf(day.target);
  const isStepLikely = success && !proposeBuildReps(success) && !proposeStay(success);
  return {
    terms: { kind: 'addSets', plan: withSetCount(isStepLikely ? success.step : lift.plan, sets) },
    reason: { kind: 'newBest', sets },
  };
}

function rulesFor({ lift, status, success, ruled, isDeloadDue }: Situation): Rule[] {
  const day = lastOf(lift.days);
  if (hasOwnRule(lift.planned))
    return [
      () =>
        day && wasAdjusted(day, 'calibration') && liftsItsBase(lift.plan)
          ? recalibration(lift, day)
          : undefined,
      () => maxThatFits(lift, ruled?.terms.plan ?? lift.plan),
      () => correctedMax(lift, ruled?.terms.plan ?? lift.plan),
    ];
  const ladder: Rule = () => {
    // After a deload the lift gets a fresh try first, and weeks that differ have their own way.
    const waits = (day && wasAdjusted(day, 'deload')) || variesByWeek(lift.planned);
    const step = waits ? undefined : ladderStep(lift, status);
    return step && !isDeloadDue() ? step : undefined;
  };
  if (!day) return [ladder];

  const first: Rule[] = [
    () => recalibration(lift, day, success),
    () => atOwnWeight(day),
    () => (success ? undefined : whereEffortLed(lift, day)),
    () => keptSets(lift, day, success),
    () => (runningIntervention(lift) ? undefined : harderVariation(lift, day)),
  ];
  if (!success) {
    if (!['holding', 'falling', 'plateau'].includes(status.kind)) return [...first, ladder];
    const moreRest: Rule = () => (runningRest(lift) ? undefined : proposeMoreRest(lift, day));
    return [
      ...first,
      () => afterTooBigAStep(lift),
      () => afterFarMiss(lift, day),
      ladder,
      moreRest,
    ];
  }
  if (runningAim(lift) && proposeBuildReps(success)) return [];
  // Under the plan the choice is between the suggestion and keeping the plan.
  if (isHarderLoad(day.target.baseKg, success.current.baseKg, lift.setup.loading))
    return [...first, () => nearestLoadable(success)];
  return [
    ...first,
    () => twoSteps(success),
    // A step that is within reach ends a plateau more simply than the ladder would.
    () => ((proposeBuildReps(success) ?? proposeStay(success)) ? ladder() : undefined),
    () => proposeBuildReps(success),
    () => proposeStay(success),
    () => nearestLoadable(success),
  ];
}

/** It asks for more weight, reps or sets of a lift whose last day had pain. */
export function addsToPain(lift: PlannedLift, terms: Terms | undefined) {
  if (!terms || !followsPain(lift)) return false;
  const { plan, next = plan, aimReps } = terms;
  return (
    aimReps !== undefined ||
    setCountOf(next) > setCountOf(lift.plan) ||
    directionBetween(lift.plan, next, lift.setup.loading) === 'up'
  );
}

export function alternativeIn(situation: Situation) {
  const { lift, ruled } = situation;
  for (const rule of rulesFor(situation)) {
    const proposal = rule();
    if (proposal && !isAsleep(lift, proposal.terms.kind) && !addsToPain(lift, proposal.terms))
      return withSameSets(lift, proposal, ruled);
  }
  return undefined;
}
