import { wasMade } from '../../analysis/judged-day';
import { isSetAside } from '../../analysis/lift-day';
import { isMainLift } from '../../analysis/main-lifts';
import { hadPain } from '../../analysis/pain';
import type { LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { baseDirection } from '../../prescription/adjust';
import { percentHarder } from '../../prescription/difficulty';
import type { LiftOffer } from '../../schema/decision';
import { inNextWeek, type PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';
import { runningAim } from '../remedies/current';
import { deloadAdvice } from '../remedies/deload';
import { proposeBuildReps, successOf, type Success } from '../rules/after-success';
import { addsToPain, alternativeIn } from '../rules/alternative';
import type { Outlook } from '../rules/outlook';
import { ruledStep } from '../rules/program-rules';
import { withWeeklySets } from '../rules/weekly-sets';
import { plannedStatusOf, type LiftStatus } from '../status';
import { targetsForLift } from '../targets/lift-targets';
import type { PlannedDay } from '../targets/planned-day';
import { isAsleep } from './answers';
import { nextSessionOf } from './next-session';
import { offerOf, type Proposal } from './offers';
import { resultOf, stallReason } from './result';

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
  /** A step that needs no second look, with nothing to choose beside it. */
  isOrdinary: boolean;
}

function reasonOf(lift: PlannedLift, status: LiftStatus, ahead: PlannedDay, success?: Success) {
  const day = lastOf(lift.days);
  if (!day)
    return status.kind === 'plateau'
      ? ({ kind: 'plateau', weeks: status.weeks } as const)
      : targetsForLift(lift, ahead, true).reason;
  if (isSetAside(day) || day.slips.length || hadPain(day)) return resultOf(lift, day);
  if (status.kind === 'stalled') return stallReason(status, lift.setup);
  // What the program has written for next time says nothing of this session.
  const isWritten = ahead.reason?.kind === 'attempts' || ahead.reason?.kind === 'deloadWeek';
  const isOnCourse = wasMade(day) && !success && !isWritten;
  return (isOnCourse && ahead.reason) || resultOf(lift, day);
}

const SLIP_PERCENT = 25;

/** More likely a slip of the thumb, or an easy day, than a new plan. */
const isFarUnderPlan = ({ lift, day, current }: Success) =>
  percentHarder(current.baseKg, day.target.baseKg, lift.setup) > SLIP_PERCENT;

/** Most small lifts are flat at any one time, and Today would be nothing but offers for them. */
const isMinor = ({ logbook, planned }: PlannedLift, { kind }: LiftStatus, { reason }: Proposal) =>
  reason.kind === 'finding' && kind !== 'stalled' && !isMainLift(logbook, planned);

export function reviewOf(lift: PlannedLift, sessionId: string, today: LocalDate) {
  const { logbook } = lift;
  const status = plannedStatusOf(lift);
  const success = successOf(lift);
  const ruled = ruledStep(lift, today) ?? withWeeklySets(lift, success?.suggestion);
  const suggestion = ruled?.terms ?? success?.suggestion;
  const isDeloadDue = () => (deloadAdvice(logbook, today)?.state ?? 'declined') !== 'declined';
  // The standard rule takes a session as it was typed. The coach builds nothing on a slip or on pain.
  const isDoubted = lastOf(lift.days)?.kind === 'slip' || addsToPain(lift, suggestion);
  const proposal = isDoubted
    ? undefined
    : alternativeIn({ lift, status, success, ruled, isDeloadDue });
  // What is under way may have run out by the next session.
  const ahead = nextSessionOf(inNextWeek(lift), {}).day;
  const jump = success && !isDoubted ? proposeBuildReps(success)?.reason : undefined;
  const building = jump && runningAim(lift);
  const reason =
    building?.reason ??
    (isDoubted ? undefined : ruled?.reason) ??
    reasonOf(lift, status, ahead, success);

  const why = building ? jump : proposal?.reason;
  const source = { type: 'session', id: sessionId } as const;
  const isLoadable = !success || isSameWeight(success.suggestion.plan.baseKg, success.step.baseKg);
  const keepsLoad = isDoubted || building !== undefined;
  const isPressing = success
    ? !keepsLoad && !isFarUnderPlan(success) && !isAsleep(lift, success.suggestion.kind)
    : ruled
      ? !isDoubted
      : proposal !== undefined && !isMinor(lift, status, proposal);
  const isLower =
    suggestion && baseDirection(lift.plan, suggestion.plan, lift.setup.loading) === 'down';
  const review: Review = {
    isOrdinary: suggestion !== undefined && isPressing && !isLower && !proposal,
    status,
    reason,
    suggestion: suggestion && offerOf(lift, source, suggestion),
    loadableKg: isLoadable ? undefined : success.step.baseKg,
    outlook: isDoubted ? undefined : success?.outlook,
    alternative: proposal && offerOf(lift, source, proposal.terms),
    alternativeReason: why?.kind === reason.kind ? undefined : why,
  };
  return { review, ahead, isPressing, keepsLoad };
}
