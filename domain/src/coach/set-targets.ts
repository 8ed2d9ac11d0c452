import type { Prescription } from '../schema/plan';
import { weightLess } from './difficulty';
import { atFaceValue, type Gear } from './gear';

export const backoffWeight = (topKg: number, backoffPercent: number, gear: Gear) =>
  weightLess(topKg, 100 - backoffPercent, atFaceValue(gear));

/** The weight of each set, back-off sets included. */
export function setWeights({ sets, weightKg, backoffPercent }: Prescription, gear: Gear) {
  const laterKg =
    backoffPercent === undefined ? weightKg : backoffWeight(weightKg, backoffPercent, gear);
  return Array.from({ length: sets }, (_, index) => (index === 0 ? weightKg : laterKg));
}
