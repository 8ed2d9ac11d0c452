import { isHarderLoad, loadOf, type Lift, type Lifted } from '../loads/lift-load';
import { estimatedOneRepMax } from '../loads/one-rep-max';
import { isSameWeight } from '../loads/units';
import type { Loading } from '../schema/exercise';
import type { Prescription } from '../schema/plan';
import { withReps } from './prescription';
import type { LiftSetup } from './setup';

// Work gets harder with more weight, with less assistance, or, where there is no load, with more
// reps. This module knows which, so that the rules need not.

export type Direction = 'up' | 'down' | 'same';

export const EPLEY_REPS = 30;

/** The weight to write down for a load moved: the inverse of `loadOf`. */
function weightOfLoad(loadKg: number, setup: LiftSetup) {
  if (setup.loading === 'external') return loadKg;
  const added = loadKg - loadOf(0, setup);
  return setup.loading === 'assisted' ? -added : added;
}

export const easierOf = (aKg: number, bKg: number, loading: Loading) =>
  isHarderLoad(aKg, bKg, loading) ? bKg : aKg;

export const nextHarder = (kg: number, { grid, loading }: LiftSetup) =>
  loading === 'assisted' ? grid.below(kg) : grid.above(kg);

const nextEasier = (kg: number, { grid, loading }: LiftSetup) =>
  easierOf(kg, loading === 'assisted' ? grid.above(kg) : grid.below(kg), loading);

/** The load decides, and at the same load the reps. */
export function directionOf(from: Lifted, to: Lifted, loading: Loading): Direction {
  if (!isSameWeight(from.weightKg, to.weightKg))
    return isHarderLoad(to.weightKg, from.weightKg, loading) ? 'up' : 'down';
  return to.reps === from.reps ? 'same' : to.reps > from.reps ? 'up' : 'down';
}

/** An estimated 1RM that counts the body where the body is lifted. */
export const strengthOf = ({ weightKg, reps }: Lifted, lift: Lift) =>
  reps > 0 ? estimatedOneRepMax({ weightKg: loadOf(weightKg, lift), reps }) : 0;

/** The reps at `weightKg` that are as hard as `set`, unrounded. */
export const repsAt = (set: Lifted, weightKg: number, setup: LiftSetup) =>
  isSameWeight(set.weightKg, weightKg)
    ? set.reps
    : Math.max(0, EPLEY_REPS * (strengthOf(set, setup) / loadOf(weightKg, setup) - 1));

/** The loadable weight at which `reps` are no harder than `set`, or failing that the easiest. */
export function weightForReps(set: Lifted, reps: number, setup: LiftSetup) {
  const loadKg = (loadOf(set.weightKg, setup) * (EPLEY_REPS + set.reps)) / (EPLEY_REPS + reps);
  const exact = weightOfLoad(loadKg, setup);
  const nearest = setup.grid.nearest(exact);
  return isHarderLoad(nearest, exact, setup.loading) ? nextEasier(nearest, setup) : nearest;
}

/** How much harder `toKg` is, as a percentage of the load moved. */
export const percentHarder = (fromKg: number, toKg: number, setup: LiftSetup) =>
  100 * (loadOf(toKg, setup) / loadOf(fromKg, setup) - 1);

/** The nearest loadable weight to `percent` off, and never a harder one. */
export function weightLess(kg: number, percent: number, setup: LiftSetup) {
  const exact = weightOfLoad(loadOf(kg, setup) * (1 - percent / 100), setup);
  return easierOf(kg, setup.grid.nearest(exact), setup.loading);
}

const withFewerReps = (prescription: Prescription, percent: number) =>
  withReps(prescription, Math.round(prescription.reps * (1 - percent / 100)));

/** With no load to take off, reps come off instead. */
export function eased(prescription: Prescription, percent: number, setup: LiftSetup): Prescription {
  if (percent === 0) return prescription;
  if (prescription.weightKg === 0 && setup.loading !== 'assisted')
    return withFewerReps(prescription, percent);
  return { ...prescription, weightKg: weightLess(prescription.weightKg, percent, setup) };
}

/** For one day's work: where the nearest loadable weight is the same one, reps come off instead. */
export function easedForADay(prescription: Prescription, percent: number, setup: LiftSetup) {
  const easier = eased(prescription, percent, setup);
  return directionOf(prescription, easier, setup.loading) === 'same'
    ? withFewerReps(prescription, percent)
    : easier;
}

/** One weight down, or a rep down where there is none. */
export function stepDown(prescription: Prescription, setup: LiftSetup): Prescription {
  const weightKg = nextEasier(prescription.weightKg, setup);
  return isSameWeight(weightKg, prescription.weightKg)
    ? withReps(prescription, prescription.reps - 1)
    : { ...prescription, weightKg };
}

/** Like `eased`, but on a coarse rack it still comes down. */
export function easedByAtLeastAStep(prescription: Prescription, percent: number, setup: LiftSetup) {
  const easier = eased(prescription, percent, setup);
  return directionOf(prescription, easier, setup.loading) === 'down'
    ? easier
    : stepDown(prescription, setup);
}

/** Up by about `stepKg` and at least one weight, never past `ceiling`. Reps follow the load. */
export function stepToward(from: Prescription, ceiling: Lifted, setup: LiftSetup, stepKg = 0) {
  const { loading, grid } = setup;
  if (!isHarderLoad(ceiling.weightKg, from.weightKg, loading))
    return withReps({ ...from, weightKg: ceiling.weightKg }, Math.min(ceiling.reps, from.reps + 1));
  const next = nextHarder(from.weightKg, setup);
  const wanted = grid.nearest(from.weightKg + (loading === 'assisted' ? -stepKg : stepKg));
  const weightKg = isHarderLoad(wanted, next, loading) ? wanted : next;
  return { ...from, weightKg: easierOf(ceiling.weightKg, weightKg, loading) };
}

/** Reductions do not add up: the largest of each kind wins. */
export const gentlestOf = (a: Prescription, b: Prescription, loading: Loading): Prescription => ({
  ...(b.reps < a.reps ? b : a),
  sets: Math.min(a.sets, b.sets),
  weightKg: easierOf(a.weightKg, b.weightKg, loading),
  restSec: Math.max(a.restSec, b.restSec),
});
