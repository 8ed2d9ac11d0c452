import {
  differencesOf,
  hasSameAmounts,
  isSamePrescription,
  withAmountsOf,
  withPartsOf,
} from '../../prescription/compare';
import { setCountOf, topRepsOf, withReps, withSetCount } from '../../prescription/scheme';
import { mapSchemes, prescriptionIn, withPrescriptionIn } from '../../prescription/weeks';
import type { LiftOffer } from '../../schema/decision';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription } from '../../schema/prescription';

// An offer touches only the parts that it changes, so other edits and unknown fields survive it.

export const editsPlan = ({ kind, before, plan }: LiftOffer) =>
  kind === 'harder' || !isSamePrescription(before, plan);

/** A variation leaves the plan's exercise alone. */
export const exerciseIdAfter = ({ kind, exerciseId, otherExerciseId = exerciseId }: LiftOffer) =>
  kind === 'harder' ? otherExerciseId : exerciseId;

function holds(planned: PlannedExercise, offer: LiftOffer, side: Prescription) {
  const differing = differencesOf(prescriptionIn(planned, offer.week), side);
  return differencesOf(offer.before, offer.plan).every((part) => !differing.includes(part));
}

export const isUnapplied = (planned: PlannedExercise, offer: LiftOffer) =>
  planned.exerciseId === offer.exerciseId && holds(planned, offer, offer.before);

export const isApplied = (planned: PlannedExercise, offer: LiftOffer) =>
  planned.exerciseId === exerciseIdAfter(offer) && holds(planned, offer, offer.plan);

/** The plan entry with `side`'s value in every part that the offer changes. */
export function withOfferedParts(
  planned: PlannedExercise,
  offer: LiftOffer,
  side: Prescription,
): PlannedExercise {
  const own = prescriptionIn(planned, offer.week);
  const changed = withPartsOf(own, side, differencesOf(offer.before, offer.plan));
  // The other weeks gain or lose as many sets and reps as the offer's own.
  const sets = setCountOf(changed) - setCountOf(own);
  const reps = topRepsOf(changed) - topRepsOf(own);
  const isLonger = !hasSameAmounts(own, changed);
  const alike = mapSchemes(planned, (scheme) => {
    if (!sets && !isLonger) return scheme;
    const longer = hasSameAmounts({ scheme }, own)
      ? withAmountsOf({ scheme }, changed)
      : withReps({ scheme }, topRepsOf({ scheme }) + reps);
    return withSetCount(longer, setCountOf(longer) + sets).scheme;
  });
  return withPrescriptionIn(alike, offer.week ?? 0, changed);
}
