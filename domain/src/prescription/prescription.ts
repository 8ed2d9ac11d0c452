import { clamp } from '../arithmetic';
import { isSameWeight } from '../loads/units';
import { MAX_REPS } from '../schema/fields';
import type { Prescription } from '../schema/plan';

const FIELDS = ['sets', 'reps', 'minReps', 'weightKg', 'backoffPercent', 'restSec'] as const;

export const differingFields = (a: Prescription, b: Prescription) =>
  FIELDS.filter((field) =>
    field === 'weightKg' ? !isSameWeight(a.weightKg, b.weightKg) : a[field] !== b[field],
  );

export const isSamePrescription = (a: Prescription, b: Prescription) =>
  differingFields(a, b).length === 0;

/** The same work, however long the rest. */
export const isSameWork = (a: Prescription, b: Prescription) =>
  differingFields(a, b).every((field) => field === 'restSec');

/** Fewer reps than this is a miss. */
export const floorOf = ({ reps, minReps = reps }: Prescription) => Math.min(reps, minReps);

/** A range moves as a whole. */
export function withReps(prescription: Prescription, wanted: number): Prescription {
  const reps = clamp(wanted, 1, MAX_REPS);
  const { minReps } = prescription;
  if (minReps === undefined) return { ...prescription, reps };
  return { ...prescription, reps, minReps: clamp(minReps + reps - prescription.reps, 1, reps) };
}
