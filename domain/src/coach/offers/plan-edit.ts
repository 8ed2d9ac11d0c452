import type { LiftOffer } from '../../schema/decision';
import type { PlannedExercise, Prescription } from '../../schema/plan';
import { differingFields, isSamePrescription } from '../../prescription/prescription';

// An offer touches only the fields that it changes, so other edits and unknown fields survive it.

export const editsPlan = ({ kind, before, plan }: LiftOffer) =>
  kind === 'harder' || !isSamePrescription(before, plan);

/** A variation leaves the plan's exercise alone. */
export const exerciseIdAfter = ({ kind, exerciseId, otherExerciseId = exerciseId }: LiftOffer) =>
  kind === 'harder' ? otherExerciseId : exerciseId;

function holds(planned: PlannedExercise, offer: LiftOffer, side: Prescription) {
  const differing = differingFields(planned, side);
  return differingFields(offer.before, offer.plan).every((field) => !differing.includes(field));
}

export const isUnapplied = (planned: PlannedExercise, offer: LiftOffer) =>
  planned.exerciseId === offer.exerciseId && holds(planned, offer, offer.before);

export const isApplied = (planned: PlannedExercise, offer: LiftOffer) =>
  planned.exerciseId === exerciseIdAfter(offer) && holds(planned, offer, offer.plan);

/** The plan entry with `side`'s value in every field that the offer changes. */
export function written(
  planned: PlannedExercise,
  offer: LiftOffer,
  side: Prescription,
): PlannedExercise {
  const fields = differingFields(offer.before, offer.plan);
  return { ...planned, ...Object.fromEntries(fields.map((field) => [field, side[field]])) };
}
