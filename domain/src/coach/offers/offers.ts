import { prescriptionOf, setCountOf, withSetCount } from '../../prescription/scheme';
import type { LiftOffer } from '../../schema/decision';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription } from '../../schema/prescription';
import type { Reason } from '../reason';

/** What a rule proposes, before it is tied to a plan entry and a session. */
export type Terms = Pick<LiftOffer, 'kind' | 'plan' | 'otherExerciseId' | 'aimReps'> & {
  /** Only where the next session is not simply the plan. */
  next?: Prescription;
};

export interface Proposal {
  terms: Terms;
  reason: Reason;
}

export const offerOf = (
  planned: PlannedExercise,
  source: LiftOffer['source'],
  terms: Terms,
): LiftOffer => ({
  ...terms,
  source,
  plannedId: planned.id,
  exerciseId: planned.exerciseId,
  before: prescriptionOf(planned),
  next: terms.next ?? terms.plan,
});

/** A report's own offer, for a muscle that gets too little work. */
export const addSetsOffer = (planned: PlannedExercise, extraSets: number, reportId: string) =>
  offerOf(
    planned,
    { type: 'report', id: reportId },
    {
      kind: 'addSets',
      plan: withSetCount(prescriptionOf(planned), setCountOf(planned) + extraSets),
    },
  );
