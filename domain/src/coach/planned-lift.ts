import { hasTargets, isAdjusted, type JudgedDay } from '../analysis/lift-day';
import { lastDays, readLift, readLiftAfter, type LiftLog } from '../analysis/lift-log';
import { hadPain } from '../analysis/pain';
import type { LocalDate } from '../calendar';
import { ensureSorted, firstIndexWhere, lastOf } from '../collections';
import { compareSessions } from '../logbook/history';
import type { Logbook, Performance } from '../logbook/logbook';
import { activeProgramOf } from '../logbook/plan';
import { plannedWeekFrom, prescriptionIn, withPrescriptionIn } from '../prescription/weeks';
import { isDeloadWeek } from '../program/cycle';
import { comingWeekFor, isCountingDown, programPlaceOn, weekFor } from '../program/schedule/place';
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
  /** The week of the program that `plan` is for. */
  week: number;
  plan: Prescription;
  /** The athlete kept training elsewhere, so a gap in the log is no break. */
  skipReturn?: boolean;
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
  week: number,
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
  const plan = prescriptionIn(planned, week);
  return { ...log, planned, week, plan, days: days.slice(-OWN_DAYS_READ), decisions };
}

const weekFrom = (logbook: Logbook, planned: PlannedExercise, week: number) =>
  plannedWeekFrom(planned, week, activeProgramOf(logbook).weeks.length);

/** The lift as it stands on `date`, by default for the week in which it is next trained. */
export function liftOn(
  logbook: Logbook,
  planned: PlannedExercise,
  date: LocalDate,
  week = weekFrom(logbook, planned, comingWeekFor(logbook, planned.workoutId, date)),
) {
  const known = decisionsUntil(logbook, planned.id, (decision) => decision.date > date);
  return plannedLiftOf(planned, week, (id) => readLift(logbook, id, date), known);
}

/** The lift as it stood when `performance` ended, before its offers were answered. */
export function liftAfter(logbook: Logbook, planned: PlannedExercise, performance: Performance) {
  const { session, entry } = performance;
  const week =
    entry.plannedId === planned.id
      ? (session.round?.week ?? 0)
      : weekFrom(logbook, planned, weekFor(logbook, planned.workoutId, session.date));
  const asItStood: PlannedExercise =
    entry.plannedId === planned.id && entry.plan
      ? withPrescriptionIn(planned, week, entry.plan)
      : planned;
  const isStandIn = isAdjusted(entry, 'variation');
  const earlier = decisionsUntil(
    logbook,
    planned.id,
    ({ decidedAt }) => decidedAt > session.startedAt,
  ).filter(({ offer }) => offer.source.id !== session.id);
  return plannedLiftOf(
    isStandIn ? asItStood : { ...asItStood, exerciseId: entry.exerciseId },
    week,
    (id) => readLiftAfter(logbook, id, session),
    earlier,
  );
}

/** The same lift in the next week of the program that has it. */
export function inNextWeek(lift: PlannedLift): PlannedLift {
  const week = lift.days.length ? weekFrom(lift.logbook, lift.planned, lift.week + 1) : lift.week;
  return week === lift.week ? lift : { ...lift, week, plan: prescriptionIn(lift.planned, week) };
}

/** A countdown has no more sessions of it before the test. */
export const waitsOutTest = ({ logbook, date, week }: PlannedLift) =>
  isCountingDown(activeProgramOf(logbook, date), date) &&
  week < programPlaceOn(logbook, date).round.week;

/** Its next week is a deload, or begins another cycle. */
export function endsBlock(lift: PlannedLift) {
  const next = inNextWeek(lift).week;
  return next <= lift.week || isDeloadWeek(activeProgramOf(lift.logbook), next);
}

export const followsPain = ({ days }: PlannedLift) => days.slice(-1).some(hadPain);

export const isAfterDecision = (session: Session, { decidedAt, offer }: Decision) =>
  session.startedAt >= decidedAt && session.id !== offer.source.id;

export const daysSince = ({ days }: PlannedLift, decision: Decision) =>
  days.filter(({ performance }) => isAfterDecision(performance.session, decision));

export const lastAccepted = ({ decisions }: PlannedLift, kinds: readonly string[]) =>
  lastOf(
    decisions.filter(({ answer, offer }) => answer === 'accepted' && kinds.includes(offer.kind)),
  );
