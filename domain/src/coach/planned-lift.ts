import { hasTargets, type JudgedDay } from '../analysis/lift-day';
import { lastDays, readLift, readLiftAfter, type LiftLog } from '../analysis/lift-log';
import type { LocalDate } from '../calendar';
import { ensureSorted, firstIndexWhere, lastOf } from '../collections';
import { compareSessions } from '../logbook/file-sessions';
import type { Logbook, Performance } from '../logbook/logbook';
import { prescriptionOf } from '../prescription/scheme';
import type { Decision, LiftDecision } from '../schema/decision';
import type { PlannedExercise } from '../schema/plan';
import type { Prescription } from '../schema/prescription';
import type { Session } from '../schema/session';

/**
 * All that the rules may read about one planned exercise at one point in time: the exercise's log,
 * from any workout or import, and recent windows of the entry's own days and decisions, oldest first.
 */
export interface PlannedLift extends LiftLog {
  planned: PlannedExercise;
  plan: Prescription;
  days: readonly JudgedDay[];
  decisions: readonly LiftDecision[];
}

export const OWN_DAYS_READ = 24;
const DECISIONS_READ = 40;

export const isLiftDecision = (decision: Decision): decision is LiftDecision =>
  decision.offer.kind !== 'deload';

function decisionsUntil(logbook: Logbook, plannedId: string, isLater: (own: Decision) => boolean) {
  const all = logbook.decisions.get(plannedId) ?? [];
  const end = firstIndexWhere(all, isLater);
  return all.slice(Math.max(0, end - DECISIONS_READ), end).filter(isLiftDecision);
}

function plannedLiftOf(
  planned: PlannedExercise,
  read: (exerciseId: string) => LiftLog,
  known: readonly LiftDecision[],
): PlannedLift {
  const ownDaysIn = (log: LiftLog) =>
    lastDays(log, OWN_DAYS_READ, ({ entry }) => entry.plannedId === planned.id).filter(hasTargets);
  const log = read(planned.exerciseId);
  const decisions = known.filter(({ offer }) => offer.exerciseId === planned.exerciseId);
  const days = ownDaysIn(log);

  // Weeks spent on a variation are this lift's too, and no layoff.
  const variation = lastOf(
    decisions.filter(({ answer, offer }) => answer === 'accepted' && offer.kind === 'variation'),
  );
  const otherId = variation?.offer.otherExerciseId;
  if (otherId !== undefined) {
    days.push(...ownDaysIn(read(otherId)));
    ensureSorted(days, (a, b) => compareSessions(a.performance.session, b.performance.session));
  }
  const plan = prescriptionOf(planned);
  return { ...log, planned, plan, days: days.slice(-OWN_DAYS_READ), decisions };
}

/** The lift as it stands on `date`. */
export function liftOn(logbook: Logbook, planned: PlannedExercise, date: LocalDate) {
  const known = decisionsUntil(logbook, planned.id, (decision) => decision.date > date);
  return plannedLiftOf(planned, (id) => readLift(logbook, id, date), known);
}

/** The lift as it stood when `performance` ended, before its offers were answered. */
export function liftAfter(logbook: Logbook, planned: PlannedExercise, performance: Performance) {
  const { session, entry } = performance;
  const asItStood: PlannedExercise =
    entry.plannedId === planned.id && entry.plan ? { ...planned, ...entry.plan } : planned;
  const isStandIn = entry.adjustments?.includes('variation');
  const earlier = decisionsUntil(
    logbook,
    planned.id,
    ({ decidedAt }) => decidedAt > session.startedAt,
  ).filter(({ offer }) => offer.source.id !== session.id);
  return plannedLiftOf(
    isStandIn ? asItStood : { ...asItStood, exerciseId: entry.exerciseId },
    (id) => readLiftAfter(logbook, id, session),
    earlier,
  );
}

export const isAfterDecision = (session: Session, { decidedAt, offer }: Decision) =>
  session.startedAt >= decidedAt && session.id !== offer.source.id;

export const daysSince = ({ days }: PlannedLift, decision: Decision) =>
  days.filter(({ performance }) => isAfterDecision(performance.session, decision));

export const lastAccepted = ({ decisions }: PlannedLift, kinds: readonly string[]) =>
  lastOf(
    decisions.filter(({ answer, offer }) => answer === 'accepted' && kinds.includes(offer.kind)),
  );
