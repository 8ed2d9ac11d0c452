import { outingOf, type Outing } from '../analysis/outing';
import { slipsAt } from '../analysis/slips';
import type { LocalDate } from '../calendar';
import { ensureSorted, firstIndexWhere, lastOf } from '../collections';
import { compareSessions } from '../logbook/file-sessions';
import type { Logbook, Performance } from '../logbook/logbook';
import { prescriptionOf } from '../prescription/scheme';
import { setupOf, type LiftSetup } from '../prescription/setup';
import type { Decision, LiftDecision } from '../schema/decision';
import type { PlannedExercise } from '../schema/plan';
import type { Prescription } from '../schema/prescription';
import type { Session } from '../schema/session';

/**
 * All that the rules may read about one planned exercise at one point in time. Its lists are recent
 * windows, oldest first, so a rule costs the same after ten years as after ten weeks.
 */
export interface PlannedLift {
  logbook: Logbook;
  date: LocalDate;
  planned: PlannedExercise;
  plan: Prescription;
  setup: LiftSetup;
  /** The exercise's, from any workout or import. */
  performances: readonly Performance[];
  /** This planned exercise's own. */
  outings: readonly Outing[];
  decisions: readonly LiftDecision[];
}

const PERFORMANCES_READ = 120;
export const OUTINGS_READ = 24;
const DECISIONS_READ = 40;

export const isLiftDecision = (decision: Decision): decision is LiftDecision =>
  decision.offer.kind !== 'deload';

type IsLater<Item = Session> = (item: Item) => boolean;

function lastBefore<Item>(items: readonly Item[] = [], count: number, isLater: IsLater<Item>) {
  const end = firstIndexWhere(items, isLater);
  return items.slice(Math.max(0, end - count), end);
}

const performancesUntil = ({ history }: Logbook, exerciseId: string, isLater: IsLater) =>
  lastBefore(history.byExercise.get(exerciseId), PERFORMANCES_READ, (each) =>
    isLater(each.session),
  );

const decisionsUntil = ({ decisions }: Logbook, plannedId: string, isLater: IsLater<Decision>) =>
  lastBefore(decisions.get(plannedId), DECISIONS_READ, isLater).filter(isLiftDecision);

function ownOutings(performances: readonly Performance[], plannedId: string, setup: LiftSetup) {
  const outings: Outing[] = [];
  for (let index = performances.length; index-- && outings.length < OUTINGS_READ;) {
    const performance = performances[index] as Performance;
    const outing =
      performance.entry.plannedId === plannedId && outingOf(performance, setup.loading);
    if (!outing) continue;
    const slips = slipsAt(performances, index, setup);
    outings.push(slips.length ? { ...outing, slips } : outing);
  }
  return outings.reverse();
}

function readLift(
  logbook: Logbook,
  planned: PlannedExercise,
  date: LocalDate,
  isLater: IsLater,
  known: readonly LiftDecision[],
): PlannedLift {
  const setup = setupOf(logbook, planned.exerciseId, date);
  const performances = performancesUntil(logbook, planned.exerciseId, isLater);
  const decisions = known.filter(({ offer }) => offer.exerciseId === planned.exerciseId);
  const outings = ownOutings(performances, planned.id, setup);

  // Weeks spent on a variation are this lift's too, and no layoff.
  const variation = lastOf(
    decisions.filter(({ answer, offer }) => answer === 'accepted' && offer.kind === 'variation'),
  );
  const otherId = variation?.offer.otherExerciseId;
  if (otherId !== undefined) {
    const others = performancesUntil(logbook, otherId, isLater);
    outings.push(...ownOutings(others, planned.id, setupOf(logbook, otherId, date)));
    ensureSorted(outings, (a, b) => compareSessions(a.performance.session, b.performance.session));
  }
  outings.splice(0, outings.length - OUTINGS_READ);
  const plan = prescriptionOf(planned);
  return { logbook, date, planned, plan, setup, performances, outings, decisions };
}

/** The lift as it stands on `date`. */
export function liftOn(logbook: Logbook, planned: PlannedExercise, date: LocalDate) {
  const known = decisionsUntil(logbook, planned.id, (decision) => decision.date > date);
  return readLift(logbook, planned, date, (session) => session.date > date, known);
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
  return readLift(
    logbook,
    isStandIn ? asItStood : { ...asItStood, exerciseId: entry.exerciseId },
    session.date,
    (other) => compareSessions(other, session) > 0,
    earlier,
  );
}

export const isAfterDecision = (session: Session, { decidedAt, offer }: Decision) =>
  session.startedAt >= decidedAt && session.id !== offer.source.id;

export const outingsSince = ({ outings }: PlannedLift, decision: Decision) =>
  outings.filter(({ performance }) => isAfterDecision(performance.session, decision));

export const lastAccepted = ({ decisions }: PlannedLift, kinds: readonly string[]) =>
  lastOf(
    decisions.filter(({ answer, offer }) => answer === 'accepted' && kinds.includes(offer.kind)),
  );
