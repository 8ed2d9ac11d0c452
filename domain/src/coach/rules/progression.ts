import { easiestWeightOf, isReduced, wasAdjusted, type Outing } from '../../analysis/outing';
import { clamp } from '../../arithmetic';
import { isHarderLoad } from '../../loads/lift-load';
import { defaultStep } from '../../loads/loadable';
import { fromKg, isSameWeight, toKg } from '../../loads/units';
import { liftedSets } from '../../logbook/sets';
import { easierOf, nextHarder } from '../../prescription/difficulty';
import { backoffWeight } from '../../prescription/set-targets';
import { inOwnUnit, isFromOtherUnit, type LiftSetup } from '../../prescription/setup';
import { MAX_REPS, MAX_WEIGHT_KG } from '../../schema/fields';
import type { Prescription } from '../../schema/plan';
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

/** There is nothing to add, or nothing left to take away. */
export function progressesByReps(weightKg: number, { exercise, ownStepKg, loading }: LiftSetup) {
  if (ownStepKg === 0) return true;
  if (weightKg > 0) return false;
  const takesNoLoad = loading === 'bodyweight' || exercise.equipment === 'band';
  return loading === 'assisted' || (takesNoLoad && ownStepKg === undefined);
}

/** The weight that `sets` stand for, or nothing if mixing weights left them short of the plan. */
function currentWeight(sets: readonly SetLog[], plan: Prescription, setup: LiftSetup) {
  const [first, ...later] = sets;
  if (!first) return undefined;
  const isUnder = (kg: number, wantedKg: number) => isHarderLoad(wantedKg, kg, setup.loading);
  if (plan.backoffPercent !== undefined) {
    const topKg = easierOf(first.weightKg, plan.weightKg, setup.loading);
    const leastKg = backoffWeight(topKg, plan.backoffPercent, setup);
    return later.some(({ weightKg }) => isUnder(weightKg, leastKg)) ? undefined : first.weightKg;
  }
  const lightest = easiestWeightOf(sets, setup.loading);
  const isShared = later.every(({ weightKg }) => isSameWeight(weightKg, first.weightKg));
  return isShared || !isUnder(lightest, plan.weightKg) ? lightest : undefined;
}

/** A return plans fewer sets, so whoever adds them back has done the plan all the same. */
const decidingSets = (outing: Outing) =>
  wasAdjusted(outing, 'return')
    ? liftedSets(outing.performance).slice(0, outing.plan.sets)
    : outing.sets;

/** The weight at which the plan's sets and reps were all done, if they were. */
export function earnedWeight(outing: Outing, setup: LiftSetup) {
  const plan = inOwnUnit(outing.plan, setup);
  const sets = decidingSets(outing);
  if (isReduced(outing) || sets.length < plan.sets || sets.some(({ reps }) => reps < plan.reps))
    return undefined;
  if (outing.performance.entry.exerciseId !== setup.exercise.id) return undefined;
  const weightKg = currentWeight(sets, plan, setup);
  if (weightKg === undefined) return undefined;
  // Below the plan's weight these climb by themselves.
  const isClimbing = wasAdjusted(outing, 'return', 'rebuild', 'extraVolume', 'variation');
  return isClimbing && isHarderLoad(plan.weightKg, weightKg, setup.loading) ? undefined : weightKg;
}

/** The bottom of a range follows at about two thirds of its top, since long sets fade more. */
function withOneMoreRep(plan: Prescription): Prescription {
  const reps = plan.reps + 1;
  if (plan.minReps === undefined) return { ...plan, reps };
  const wanted = Math.round((reps * 2) / 3);
  return { ...plan, reps, minReps: clamp(wanted, plan.minReps, plan.minReps + 1) };
}

/** The step from `plan`, once it has been completed. Nothing at the limit of weight or reps. */
export function suggestionFor(plan: Prescription, setup: LiftSetup): Terms | undefined {
  const currentKg = plan.weightKg;
  if (progressesByReps(currentKg, setup))
    return plan.reps < MAX_REPS ? { kind: 'moreReps', plan: withOneMoreRep(plan) } : undefined;
  const weightKg = steppedWeight(currentKg, setup);
  return isSameWeight(weightKg, currentKg)
    ? undefined
    : { kind: 'increase', plan: { ...plan, weightKg } };
}

/** The loadable weight nearest to `wantedKg` that is still harder than `currentKg`, if any is. */
export function loadableStep(currentKg: number, wantedKg: number, setup: LiftSetup) {
  return [setup.grid.nearest(wantedKg), nextHarder(currentKg, setup)].find((kg) =>
    isHarderLoad(kg, currentKg, setup.loading),
  );
}
