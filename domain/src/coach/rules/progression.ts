import { wasAdjusted, type JudgedDay } from '../../analysis/lift-day';
import { clamp } from '../../arithmetic';
import { isHarderLoad } from '../../loads/lift-load';
import { defaultStep } from '../../loads/loadable';
import { fromKg, isSameWeight, toKg } from '../../loads/units';
import { liftedSets } from '../../logbook/sets';
import { directionBetween } from '../../prescription/adjust';
import { withAmountSteps } from '../../prescription/amount';
import { easierOf, nextHarder } from '../../prescription/difficulty';
import { easiestWeightOf, judgeSet } from '../../prescription/judge';
import { isAtTop, mapTargets, setCountOf, targetAt } from '../../prescription/scheme';
import { isFromOtherUnit, type LiftSetup } from '../../prescription/setup';
import { inOwnUnit, setWeights, topWeightOf, withTopWeight } from '../../prescription/weights';
import { MAX_WEIGHT_KG } from '../../schema/fields';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription, SetTarget } from '../../schema/prescription';
import type { SetLog } from '../../schema/session';
import type { Terms } from '../offers/offers';

// The standard rule: every planned set at its reps earns one step. It reads a single session, so
// nothing in the history can change what it says.

const toMultiple = (amount: number, of: number) => Math.round(amount / of) * of;

function nextMultiple(amount: number, step: number, sign: number) {
  const steps = amount / step;
  // Pounds come back from kilograms a hair off.
  const hair = 0.01;
  return step * (sign > 0 ? Math.floor(steps + hair) + 1 : Math.ceil(steps - hair) - 1);
}

/** One step harder than `currentKg`, worked out in the athlete's unit. */
export function steppedWeight(currentKg: number, setup: LiftSetup) {
  const { exercise, rack, ownStepKg, loading } = setup;
  const unit = rack.id;
  const sign = loading === 'assisted' ? -1 : 1;
  const amount = fromKg(currentKg, unit);
  const step = defaultStep(exercise, rack);
  const next = ownStepKg
    ? nextMultiple(amount, fromKg(ownStepKg, unit), sign)
    : toMultiple(amount + sign * step, isFromOtherUnit(currentKg, setup) ? step : 0.5);
  return clamp(toKg(fromKg(toKg(next, unit), unit), unit), 0, MAX_WEIGHT_KG);
}

/** It does not earn the usual step, and has no use for the ladder. */
export const hasOwnRule = ({ rule }: PlannedExercise) =>
  rule !== undefined && rule.kind !== 'addSets';

/** There is nothing to add, or nothing left to take away. */
export function progressesByReps(weightKg: number, setup: LiftSetup) {
  const { exercise, ownStepKg, loading, rack, grid } = setup;
  const isOutOfPlates = rack.pairs !== undefined && isSameWeight(weightKg, grid.heaviest);
  if (ownStepKg === 0 || isOutOfPlates) return true;
  if (weightKg > 0) return false;
  const takesNoLoad = loading === 'bodyweight' || exercise.equipment === 'band';
  return loading === 'assisted' || (takesNoLoad && ownStepKg === undefined);
}

/** The base that `sets` stand for, or nothing if mixing weights left them short of the plan. */
function currentBase(sets: readonly SetLog[], plan: Prescription, setup: LiftSetup) {
  const isUnder = (kg: number, wantedKg: number) => isHarderLoad(wantedKg, kg, setup.loading);
  const topSets = sets.filter((_, index) => isAtTop(targetAt(plan, index), plan));
  const lightestKg = easiestWeightOf(topSets, setup.loading);
  const plannedKg = topWeightOf(plan, setup);
  const isShared = topSets.every(({ weightKg }) => isSameWeight(weightKg, lightestKg));
  if (!isShared && isUnder(lightestKg, plannedKg)) return undefined;

  const least = withTopWeight(plan, easierOf(lightestKg, plannedKg, setup.loading), setup);
  const isShort = setWeights(least, setup).some((kg, at) => isUnder(sets[at]?.weightKg ?? kg, kg));
  return isShort ? undefined : withTopWeight(plan, lightestKg, setup).baseKg;
}

/** A return plans fewer sets, so whoever adds them back has done the plan all the same. */
const decidingSets = (day: JudgedDay) =>
  wasAdjusted(day, 'return')
    ? liftedSets(day.performance).slice(0, setCountOf(day.plan))
    : day.sets;

/** The base at which the plan's sets and reps were all done, if they were. */
export function earnedBase(day: JudgedDay, setup: LiftSetup) {
  const plan = inOwnUnit(day.plan, setup);
  const sets = decidingSets(day);
  const isMade = sets.every((set, index) => judgeSet(set, targetAt(plan, index)) === 'success');
  if (day.kind === 'reduced' || sets.length < setCountOf(plan) || !isMade) return undefined;
  const { exerciseId, hurt } = day.performance.entry;
  if (hurt || exerciseId !== setup.exercise.id) return undefined;
  const baseKg = currentBase(sets, plan, setup);
  if (baseKg === undefined) return undefined;
  // Below the plan's weight these climb by themselves.
  const isClimbing = wasAdjusted(day, 'return', 'rebuild', 'extraVolume', 'variation');
  return isClimbing && isHarderLoad(plan.baseKg, baseKg, setup.loading) ? undefined : baseKg;
}

/** The bottom of a range follows at about two thirds of its top, since long sets fade more. */
function lengthened(target: SetTarget): SetTarget {
  const { minReps } = target;
  const longer = withAmountSteps(target, 1);
  if (minReps === undefined) return longer;
  return { ...longer, minReps: clamp(Math.round((longer.reps * 2) / 3), minReps, minReps + 1) };
}

/** The step from `plan`, once it has been completed. Nothing at the limit of weight or reps. */
export function suggestionFor(plan: Prescription, setup: LiftSetup): Terms | undefined {
  const terms: Terms = progressesByReps(plan.baseKg, setup)
    ? { kind: 'moreReps', plan: mapTargets(plan, lengthened) }
    : { kind: 'increase', plan: { ...plan, baseKg: steppedWeight(plan.baseKg, setup) } };
  return directionBetween(plan, terms.plan, setup.loading) === 'same' ? undefined : terms;
}

/** The loadable weight nearest to `wantedKg` that is still harder than `currentKg`, if any is. */
export function loadableStep(currentKg: number, wantedKg: number, setup: LiftSetup) {
  return [setup.grid.nearest(wantedKg), nextHarder(currentKg, setup)].find((kg) =>
    isHarderLoad(kg, currentKg, setup.loading),
  );
}
