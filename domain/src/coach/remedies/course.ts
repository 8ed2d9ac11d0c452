import { isSetAside, wasAdjusted, type JudgedDay } from '../../analysis/lift-day';
import { addDays, type LocalDate } from '../../calendar';
import { isSameWeight } from '../../loads/units';
import { LONGEST_HARMLESS_GAP } from '../../logbook/sessions';
import { hasSameAmounts, isSameWork } from '../../prescription/compare';
import type { LiftDecision, LiftOffer } from '../../schema/decision';
import type { Prescription } from '../../schema/prescription';
import { daysSince, OWN_DAYS_READ, type PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';
import { layoffOf } from '../targets/returning';

// A course is an accepted offer that runs over several sessions. Nothing counts them: each time,
// the sessions since the decision are replayed to find where it stands.

export type Exit =
  | 'completed'
  | 'shortOfAim'
  | 'missed'
  | 'stalled'
  | 'newBest'
  | 'fatigued'
  | 'expired'
  | 'layoff'
  | 'planEdited';

export interface Running {
  next: Prescription;
  reason: Reason;
}

export interface Ended {
  exit: Exit;
  on: LocalDate;
  /** The session that ended it, where one did. */
  day?: JudgedDay;
  /** The work to stay at, where going back to the plan would be a step up after misses. */
  holds?: Prescription;
}

export interface Run {
  lift: PlannedLift;
  decision: LiftDecision;
  offer: LiftOffer;
  /** The full sessions since the decision, within its time and before any layoff. */
  days: readonly JudgedDay[];
  lastDay: LocalDate;
}

export interface CourseRules {
  /** No course outlasts this, whatever happens in it. */
  days: number;
  /** It goes on when the plan's weight or reps change. */
  survivesEdits?: boolean;
  /** It waits through a break and the return from it. */
  survivesBreaks?: boolean;
  follow(run: Run): Running | Ended;
}

export type Course = (Running | Ended) & { decision: LiftDecision };

export const isRunning = <Some extends Running | Ended>(
  progress: Some | undefined,
): progress is Extract<Some, Running> => progress !== undefined && 'next' in progress;

export const endedBy = (day: JudgedDay, exit: Exit): Ended => ({ exit, on: day.date, day });

const followsBreak = (day: JudgedDay) =>
  wasAdjusted(day, 'return') || day.performance.session.skipReturn === true;

/** In a block that adds sets, the weeks move sets and effort by themselves, which is no edit. */
const isSamePlan = ({ planned }: PlannedLift, a: Prescription, b: Prescription) =>
  planned.rule?.kind === 'addSets'
    ? isSameWeight(a.baseKg, b.baseKg) && hasSameAmounts(a, b)
    : isSameWork(a, b);

export function replay(lift: PlannedLift, decision: LiftDecision, rules: CourseRules): Course {
  const { offer } = decision;
  const lastDay = addDays(decision.date, rules.days);
  const isEdited = (plan: Prescription) =>
    !rules.survivesEdits && !isSamePlan(lift, plan, offer.plan);
  const ended = (exit: Exit, on: LocalDate): Course => ({ decision, exit, on });
  const all = daysSince(lift, decision);
  // Its start has left the window, and no course takes that many sessions.
  if (all.length >= OWN_DAYS_READ)
    return ended('expired', lastDay < lift.date ? lastDay : lift.date);

  const since = all.filter(({ date }) => date <= lastDay);
  const breaking = since.find(
    (day) => isEdited(day.plan) || (!rules.survivesBreaks && followsBreak(day)),
  );
  const days = (breaking ? since.slice(0, since.indexOf(breaking)) : since).filter(
    (day) => !isSetAside(day) && !wasAdjusted(day, 'return'),
  );

  const progress = rules.follow({ lift, decision, offer, days, lastDay });
  if (!isRunning(progress)) {
    const isLeftBehind = breaking !== undefined || lift.date > lastDay || isEdited(lift.plan);
    return { ...progress, decision, ...(isLeftBehind && { holds: undefined }) };
  }
  if (breaking) return ended(isEdited(breaking.plan) ? 'planEdited' : 'layoff', breaking.date);
  const layoffDays = rules.survivesBreaks ? undefined : layoffOf(lift)?.days;
  if (layoffDays !== undefined) {
    const lapsedOn = addDays(lift.date, LONGEST_HARMLESS_GAP + 1 - layoffDays);
    if (lapsedOn <= lastDay) return ended('layoff', lapsedOn);
  }
  if (lift.date > lastDay) return ended('expired', lastDay);
  if (isEdited(lift.plan)) return ended('planEdited', lift.date);
  return { ...progress, decision };
}
