import { isHarderLoad, loadOf, type Lift, type Lifted } from '../loads/lift-load';
import { EPLEY_REPS, estimatedOneRepMax } from '../loads/one-rep-max';
import { isSameWeight } from '../loads/units';
import type { Loading } from '../schema/exercise';
import type { LiftSetup } from './setup';

// Work gets harder with more weight, with less assistance, or, where there is no load, with more
// reps. This module knows which, so that the rules need not.

export type Direction = 'up' | 'down' | 'same';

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

export const nextEasier = (kg: number, { grid, loading }: LiftSetup) =>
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

/** The weight, unrounded, that makes the load moved a `share` of what it is at `kg`. */
export const weightAtShare = (kg: number, share: number, setup: LiftSetup) =>
  weightOfLoad(loadOf(kg, setup) * share, setup);

/** The nearest loadable weight to `percent` off, and never a harder one. */
export const weightLess = (kg: number, percent: number, setup: LiftSetup) =>
  easierOf(kg, setup.grid.nearest(weightAtShare(kg, 1 - percent / 100, setup)), setup.loading);
