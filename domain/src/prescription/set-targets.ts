import type { Prescription } from '../schema/plan';
import { weightLess } from './difficulty';
import { atFaceValue, type LiftSetup } from './setup';

export const backoffWeight = (topKg: number, backoffPercent: number, setup: LiftSetup) =>
  weightLess(topKg, 100 - backoffPercent, atFaceValue(setup));

/** The weight of each set, back-off sets included. */
export function setWeights({ sets, weightKg, backoffPercent }: Prescription, setup: LiftSetup) {
  const laterKg =
    backoffPercent === undefined ? weightKg : backoffWeight(weightKg, backoffPercent, setup);
  return Array.from({ length: sets }, (_, index) => (index === 0 ? weightKg : laterKg));
}
