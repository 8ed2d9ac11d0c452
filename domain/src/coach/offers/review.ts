import type { LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { isMainLift } from '../../program/volume';
import type { LiftOffer } from '../../schema/decision';
import { buildReps, successOf, type Success } from '../rules/after-success';
import { alternativeIn } from '../rules/alternative';
import { isAsleep } from './answers';
import { runningAim } from '../remedies/current';
import { deloadAdvice } from '../remedies/deload';
import { percentHarder } from '../../prescription/difficulty';
import { targetsForLift } from '../targets/lift-targets';
import { fullDayOf, type LiftDay } from '../targets/lift-day';
import { offerOf, type Proposal } from './offers';
import { isMistyped, isSetAside, wasMade } from '../../analysis/outing';
import type { Outlook } from '../rules/outlook';
import { nextDayOf } from './path';
import type { PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';
import { resultOf, stallReason } from './result';
import { statusOf, type LiftStatus } from '../status';

/** What the coach makes of a lift's latest session, before the athlete has answered. */
export interface Review {
  status: LiftStatus;
  reason: Reason;
  /** The standard rule's, which is always shown first. */
  suggestion?: LiftOffer;
  /** Beside a suggestion that cannot be loaded. */
  loadableKg?: number;
  /** For the suggestion. */
  outlook?: Outlook;
  alternative?: LiftOffer;
  /** Why not simply the suggestion, where that adds to `reason`. */
  alternativeReason?: Reason;
}

function reasonOf(lift: PlannedLift, status: LiftStatus, ahead: LiftDay, success?: Success) {
  const outing = lastOf(lift.outings);
  if (!outing)
    return status.kind === 'plateau'
      ? ({ kind: 'plateau', weeks: status.weeks } as const)
      : targetsForLift(lift, ahead, true).reason;
  if (isSetAside(outing) || outing.slips) return resultOf(lift, outing);
  if (status.kind === 'stalled') return stallReason(status, lift.setup);
  const isOnCourse = wasMade(outing) && !success;
  return (isOnCourse && ahead.reason) || resultOf(lift, outing);
}

const SLIP_PERCENT = 25;

/** More likely a slip of the thumb, or an easy day, than a new plan. */
const isFarUnderPlan = ({ lift, outing, current }: Success) =>
  percentHarder(current.baseKg, outing.target.baseKg, lift.setup) > SLIP_PERCENT;

/** Most small lifts are flat at any one time, and Today would be nothing but offers for them. */
const isMinor = ({ logbook, planned }: PlannedLift, { reason }: Proposal) =>
  reason.kind === 'plateau' && !isMainLift(logbook, planned);

export function reviewOf(lift: PlannedLift, sessionId: string, today: LocalDate) {
  const { logbook, planned } = lift;
  const status = statusOf(lift);
  const success = successOf(lift);
  const isDeloadDue = () => (deloadAdvice(logbook, today)?.state ?? 'declined') !== 'declined';
  // The standard rule takes a session as it was typed. The coach builds nothing on a slip.
  const isDoubted = lift.outings.slice(-1).some(isMistyped);
  const proposal = isDoubted ? undefined : alternativeIn({ lift, status, success, isDeloadDue });
  // What is under way may have run out by the next session.
  const ahead = fullDayOf({ ...lift, date: nextDayOf(lift) });
  const jump = success && !isDoubted ? buildReps(success)?.reason : undefined;
  const building = jump && runningAim(lift);
  const reason = building?.reason ?? reasonOf(lift, status, ahead, success);

  const why = building ? jump : proposal?.reason;
  const source = { type: 'session', id: sessionId } as const;
  const isLoadable = !success || isSameWeight(success.suggestion.plan.baseKg, success.step.baseKg);
  const review: Review = {
    status,
    reason,
    suggestion: success && offerOf(planned, source, success.suggestion),
    loadableKg: isLoadable ? undefined : success.step.baseKg,
    outlook: isDoubted ? undefined : success?.outlook,
    alternative: proposal && offerOf(planned, source, proposal.terms),
    alternativeReason: why?.kind === reason.kind ? undefined : why,
  };
  const keepsLoad = isDoubted || building !== undefined;
  const isPressing = success
    ? !keepsLoad && !isFarUnderPlan(success) && !isAsleep(lift, success.suggestion.kind)
    : proposal !== undefined && !isMinor(lift, proposal);
  return { review, ahead, isPressing, keepsLoad };
}
