import { isHarderLoad, type Lifted } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import type { Loading } from '../schema/exercise';
import type { Prescription, SetTarget } from '../schema/prescription';
import { amountOf, withAmount, withAmountShare, withAmountSteps } from './amount';
import {
  directionOf,
  easierOf,
  nextEasier,
  nextHarder,
  weightAtShare,
  weightLess,
} from './difficulty';
import {
  liftsItsBase,
  mapTargets,
  setCountOf,
  targetAt,
  topTargetOf,
  withRest,
  withSetCount,
} from './scheme';
import type { LiftSetup } from './setup';
import { mapFixedWeights, topWeightOf } from './weights';

// Easier and harder versions of a prescription. They move its base, so that percentages stay
// percentages, and the reps only where there is no load to move.

/** There is no weight to take off, nor assistance to add. */
export const isUnloaded = ({ baseKg }: Prescription, loading: Loading) =>
  baseKg === 0 && loading !== 'assisted';

const atBase = (prescription: Prescription): Lifted => ({
  weightKg: prescription.baseKg,
  reps: amountOf(topTargetOf(prescription)),
});

/** Between two versions of one scheme. */
export const directionBetween = (from: Prescription, to: Prescription, loading: Loading) =>
  directionOf(atBase(from), atBase(to), loading);

/** Between two weeks of a program, whose sets differ by design. */
export const baseDirection = (from: Prescription, to: Prescription, loading: Loading) =>
  directionOf({ weightKg: from.baseKg, reps: 0 }, { weightKg: to.baseKg, reps: 0 }, loading);

const shortened = (prescription: Prescription, percent: number) =>
  mapTargets(prescription, (target) => withAmountShare(target, 1 - percent / 100));

/** With no load to take off, reps come off instead. */
export function eased(prescription: Prescription, percent: number, setup: LiftSetup): Prescription {
  if (percent === 0) return prescription;
  if (isUnloaded(prescription, setup.loading)) return shortened(prescription, percent);
  const less = (kg: number) => weightLess(kg, percent, setup);
  const baseKg = liftsItsBase(prescription)
    ? less(prescription.baseKg)
    : Math.max(0, weightAtShare(prescription.baseKg, 1 - percent / 100, setup));
  return { ...mapFixedWeights(prescription, less), baseKg };
}

/** One day's work, with no all-out set. Where the nearest weight is the same one, reps come off. */
export function easedForADay(prescription: Prescription, percent: number, setup: LiftSetup) {
  if (percent === 0) return prescription;
  const closed = mapTargets(prescription, ({ open, rpe, ...target }) =>
    target.load?.of === 'effort' ? { ...target, rpe } : target,
  );
  const easier = eased(closed, percent, setup);
  const isLighter = !isSameWeight(topWeightOf(easier, setup), topWeightOf(closed, setup));
  return isLighter ? easier : shortened(closed, percent);
}

export const DELOAD_PERCENT = 10;

/** Half the sets, and a little lighter. */
export const forDeload = (base: Prescription, setup: LiftSetup) =>
  withSetCount(easedForADay(base, DELOAD_PERCENT, setup), Math.ceil(setCountOf(base) / 2));

/** One weight down, or a rep down where there is none. */
export function stepDown(prescription: Prescription, setup: LiftSetup): Prescription {
  const baseKg = nextEasier(prescription.baseKg, setup);
  return isSameWeight(baseKg, prescription.baseKg)
    ? mapTargets(prescription, (target) => withAmountSteps(target, -1))
    : { ...prescription, baseKg };
}

/** Like `eased`, but on a coarse rack it still comes down. */
export function easedByAtLeastAStep(prescription: Prescription, percent: number, setup: LiftSetup) {
  const easier = eased(prescription, percent, setup);
  return directionBetween(prescription, easier, setup.loading) === 'down'
    ? easier
    : stepDown(prescription, setup);
}

/** Up by about `stepKg` and at least one weight, never past `ceiling`. Reps follow the load. */
export function stepToward(
  from: Prescription,
  ceiling: Prescription,
  setup: LiftSetup,
  stepKg = 0,
): Prescription {
  const { loading, grid } = setup;
  if (!isHarderLoad(ceiling.baseKg, from.baseKg, loading))
    return mapTargets({ ...from, baseKg: ceiling.baseKg }, (target, index) => {
      const next = amountOf(withAmountSteps(target, 1));
      return withAmount(target, Math.min(next, amountOf(targetAt(ceiling, index))));
    });
  const next = nextHarder(from.baseKg, setup);
  const wanted = grid.nearest(from.baseKg + (loading === 'assisted' ? -stepKg : stepKg));
  const baseKg = isHarderLoad(wanted, next, loading) ? wanted : next;
  return { ...from, baseKg: easierOf(ceiling.baseKg, baseKg, loading) };
}

function gentlerTarget(a: SetTarget, b: SetTarget, loading: Loading): SetTarget {
  const isShorter = amountOf(b) < amountOf(a) || (a.open && !b.open);
  const isLighter =
    a.load?.of === 'fixed' &&
    b.load?.of === 'fixed' &&
    isHarderLoad(a.load.weightKg, b.load.weightKg, loading);
  const isEasier = a.rpe !== undefined && b.rpe === undefined;
  return isShorter || isLighter || isEasier ? b : a;
}

/** Reductions do not add up: the largest of each kind wins. */
export function gentlestOf(a: Prescription, b: Prescription, loading: Loading): Prescription {
  const count = Math.min(setCountOf(a), setCountOf(b));
  const restSec = Math.max(a.restSec, b.restSec);
  const others = withSetCount(withRest(b, restSec), count);

  const { scheme } = mapTargets(withSetCount(withRest(a, restSec), count), (target, index) =>
    gentlerTarget(target, targetAt(others, index), loading),
  );
  return { baseKg: easierOf(a.baseKg, b.baseKg, loading), scheme, restSec };
}
