import { clamp } from '../arithmetic';
import type { Lifted } from '../loads/lift-load';
import { MAX_WEIGHT_KG } from '../schema/fields';
import type { Prescription, SetTarget } from '../schema/prescription';
import { weightAtShare, weightLess } from './difficulty';
import {
  liftsItsBase,
  mapTargets,
  setTargetsOf,
  shareOfBase,
  topRepsOf,
  topGroupOf,
  topTargetOf,
} from './scheme';
import { atFaceValue, isFromOtherUnit, type LiftSetup } from './setup';

// From a set's target to the weight on the bar. A percentage is rounded once, from the unrounded
// base to the nearest weight that can be loaded.

export function weightOf(target: SetTarget, baseKg: number, topKg: number, setup: LiftSetup) {
  const { load } = target;
  if (!load) return baseKg;
  if (load.of === 'fixed') return load.weightKg;
  if (load.of === 'topSet') return weightLess(topKg, 100 - load.percent, atFaceValue(setup));
  return setup.grid.nearest(weightAtShare(baseKg, shareOfBase(target) ?? 1, atFaceValue(setup)));
}

export const topWeightOf = (prescription: Prescription, setup: LiftSetup) =>
  weightOf(topTargetOf(prescription), prescription.baseKg, prescription.baseKg, setup);

export const topSetOf = (prescription: Prescription, setup: LiftSetup): Lifted => ({
  weightKg: topWeightOf(prescription, setup),
  reps: topRepsOf(prescription),
});

export function setWeights(prescription: Prescription, setup: LiftSetup) {
  const topKg = topWeightOf(prescription, setup);
  return setTargetsOf(prescription).map((target) =>
    weightOf(target, prescription.baseKg, topKg, setup),
  );
}

/** The base at which the top set weighs `topKg`, given that it weighs `plannedKg` now. */
export function baseFor(prescription: Prescription, topKg: number, plannedKg: number) {
  const share = shareOfBase(topGroupOf(prescription)) ?? 1;
  if (share === 1) return topKg;
  return clamp(prescription.baseKg + (topKg - plannedKg) / share, 0, MAX_WEIGHT_KG);
}

export const withTopWeight = (prescription: Prescription, topKg: number, setup: LiftSetup) => ({
  ...prescription,
  baseKg: baseFor(prescription, topKg, topWeightOf(prescription, setup)),
});

/** A weight set in the other unit is lifted as the nearest that can be loaded. The plan keeps it. */
export function inOwnUnit(prescription: Prescription, setup: LiftSetup): Prescription {
  const own = (kg: number) => (isFromOtherUnit(kg, setup) ? setup.grid.nearest(kg) : kg);
  const { baseKg } = prescription;
  return {
    ...mapFixedWeights(prescription, own),
    baseKg: liftsItsBase(prescription) ? own(baseKg) : baseKg,
  };
}

export function mapFixedWeights(prescription: Prescription, change: (kg: number) => number) {
  if (!prescription.scheme.some(({ load }) => load?.of === 'fixed')) return prescription;
  return mapTargets(prescription, (target) =>
    target.load?.of === 'fixed'
      ? { ...target, load: { of: 'fixed', weightKg: change(target.load.weightKg) } }
      : target,
  );
}

/** The base as the athlete reads it. One set in the other unit reads as what they would load. */
export const shownBaseOf = ({ baseKg }: Prescription, setup: LiftSetup) =>
  isFromOtherUnit(baseKg, setup) ? setup.grid.nearest(baseKg) : baseKg;
