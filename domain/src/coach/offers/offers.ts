import { setCountOf, withSetCount } from '../../prescription/scheme';
import { prescriptionIn } from '../../prescription/weeks';
import type { LiftOffer } from '../../schema/decision';
import type { Prescription } from '../../schema/prescription';
import { inNextWeek, type PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';
import { withOfferedParts } from './plan-edit';

/** The coach adds volume to an exercise only up to this many sets a session. */
export const MOST_SETS_OF_A_LIFT = 5;

/** What a rule proposes, before it is tied to a plan entry and a session. */
export type Terms = Pick<
  LiftOffer,
  'kind' | 'plan' | 'otherExerciseId' | 'aimReps' | 'added' | 'fromPlace'
> & {
  /** Only where the next session is not simply the plan. */
  next?: Prescription;
};

export interface Proposal {
  terms: Terms;
  reason: Reason;
}

export function offerOf(lift: PlannedLift, source: LiftOffer['source'], terms: Terms): LiftOffer {
  const { planned, plan: before, week } = lift;
  const offer = {
    ...terms,
    source,
    plannedId: planned.id,
    exerciseId: planned.exerciseId,
    before,
    next: terms.next ?? terms.plan,
    ...(planned.weeks && { week }),
  };
  if (terms.next || !planned.weeks) return offer;
  return {
    ...offer,
    next: prescriptionIn(withOfferedParts(planned, offer, terms.plan), inNextWeek(lift).week),
  };
}

/** A report's own offer, for a muscle that gets too little work. */
export const addSetsOffer = (lift: PlannedLift, extraSets: number, reportId: string) =>
  offerOf(
    lift,
    { type: 'report', id: reportId },
    { kind: 'addSets', plan: withSetCount(lift.plan, setCountOf(lift.plan) + extraSets) },
  );
