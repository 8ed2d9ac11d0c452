import { hasTargets, isSetAside, wasAdjusted } from '../../analysis/lift-day';
import { dayOf, lastDayOf } from '../../analysis/lift-log';
import type { LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { lastOf } from '../../collections';
import type { Logbook, Performance } from '../../logbook/logbook';
import { plannedOf } from '../../logbook/plan';
import { baseDirection } from '../../prescription/adjust';
import { isSamePrescription, isSameWork } from '../../prescription/compare';
import type { Direction } from '../../prescription/difficulty';
import { isAttempts, liftsItsBase } from '../../prescription/scheme';
import { setupOf } from '../../prescription/setup';
import { prescriptionIn, variesByWeek } from '../../prescription/weeks';
import type { LiftDecision } from '../../schema/decision';
import type { Exercise } from '../../schema/exercise';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription } from '../../schema/prescription';
import { isLiftDecision, liftAfter, liftOn, waitsOutTest, type PlannedLift } from '../planned-lift';
import { plannedStatusOf } from '../status';
import { changeFrom, targetsForLift } from '../targets/lift-targets';
import { layoffOf } from '../targets/returning';
import { awaitsAnswer, decisionAt, wasOverwritten, type OfferState } from './answers';
import { nextSessionOf, type Wishes } from './next-session';
import { reviewOf, type Review } from './review';

export interface Advice extends Review {
  planned: PlannedExercise;
  /** Of the next session. */
  exercise: Exercise;
  /** The next session: as accepted, or else as suggested, or else as it stands. */
  next: Prescription;
  /** From the session's own targets. */
  change: Direction;
  state: OfferState;
  decision?: LiftDecision;
  /** The next session is a deload, so it is lighter than the plan that any offer is about. */
  isDeloadNext: boolean;
}

/** An imported history has no days of the plan's, and its last performance is what the coach goes by. */
const latestOf = (lift: PlannedLift) => (lastOf(lift.days) ?? lastDayOf(lift))?.performance;

/** A newer session or a layoff leaves an unanswered offer behind. */
const isOvertaken = (now: PlannedLift, performance: Performance) =>
  latestOf(now) !== performance || layoffOf(now) !== undefined;

/** Rest has no bearing on a step that was earned. */
const isEdited = (now: PlannedLift, then: PlannedLift, { suggestion }: Review) =>
  now.planned.exerciseId !== then.planned.exerciseId ||
  !(suggestion ? isSameWork : isSamePrescription)(
    prescriptionIn(now.planned, then.week),
    then.plan,
  );

/** A reduced day and another exercise are nothing to compare with. */
function changeAfter(then: PlannedLift, next: Prescription, { id }: Exercise) {
  const day = lastOf(then.days);
  if (!day || isSetAside(day) || day.performance.entry.exerciseId !== id) return 'same';
  if (variesByWeek(then.planned)) return baseDirection(day.target, next, then.setup.loading);
  return changeFrom(day.target, next, setupOf(then.logbook, id, then.date));
}

/** The review of `performance`, with what has become of it since. */
function adviceAfter(now: PlannedLift, performance: Performance, wishes: Wishes = {}): Advice {
  const { logbook, planned, date } = now;
  const after = liftAfter(logbook, planned, performance);
  // An import had no plan of its own, so it is held against today's.
  const then = now.days.length ? after : { ...after, date };
  const { review, ahead, isPressing, keepsLoad } = reviewOf(then, performance.session.id, date);
  const stored = decisionAt(logbook, planned.id, performance.session.id);
  const isReopened = stored !== undefined && wasOverwritten(logbook, stored);
  const decision = stored && !isReopened && isLiftDecision(stored) ? stored : undefined;

  const unanswered = (): OfferState => {
    if (!review.suggestion && !review.alternative) return 'none';
    if (isOvertaken(now, performance) || (isEdited(now, then, review) && !isReopened))
      return 'void';
    return isPressing ? 'waiting' : 'optional';
  };
  const state = decision?.answer ?? unanswered();
  const suggested = awaitsAnswer(state) && !keepsLoad ? review.suggestion : undefined;
  // An older session's advice stays as it was given. The latest one's names what Today will ask.
  const coming =
    latestOf(now) === performance ? nextSessionOf(now, wishes, suggested).day : undefined;
  const shown = state === 'accepted' ? decision?.offer : undefined;
  const next = coming?.prescription ?? shown?.next ?? ahead.prescription;
  const exercise =
    coming?.setup.exercise ??
    (shown ? exerciseOf(logbook, shown.otherExerciseId ?? shown.exerciseId) : ahead.setup.exercise);
  const isDeloadNext = (coming ?? ahead).adjustments.includes('deload');
  const { before = planned, plan = planned } = shown ?? suggested ?? {};
  const maxChange = liftsItsBase(plan) ? 'same' : baseDirection(before, plan, now.setup.loading);
  const goesByMax = maxChange !== 'same' || isDeloadNext || isAttempts(next);
  const change = goesByMax ? maxChange : changeAfter(then, next, exercise);
  return { ...review, planned, exercise, next, change, state, decision, isDeloadNext };
}

/** For each planned exercise that was lifted in a finished session, or for `onlyId` alone. */
export function sessionAdvice(
  logbook: Logbook,
  sessionId: string,
  today: LocalDate,
  onlyId?: string,
): Advice[] {
  const performances = logbook.history.byId.get(sessionId)?.performances ?? [];
  return performances.flatMap((performance) => {
    const { plannedId = '' } = performance.entry;
    if (onlyId !== undefined && plannedId !== onlyId) return [];
    const planned = plannedOf(logbook, plannedId);
    const day = dayOf(logbook, performance);
    if (!planned || !day || !hasTargets(day)) return [];
    const lift = liftOn(logbook, planned, today);
    const advice = adviceAfter(lift, performance);
    if (advice.state === 'none' && waitsOutTest(lift)) return [];
    // An exercise that was swapped out has no next session, unless the coach's offer moved it on.
    const ids = [planned.exerciseId, advice.decision?.offer.exerciseId];
    const isOwn = ids.includes(performance.entry.exerciseId) || wasAdjusted(day, 'variation');
    return isOwn ? advice : [];
  });
}

export function adviceOn(lift: PlannedLift, wishes: Wishes = {}): Advice {
  const performance = latestOf(lift);
  const status = plannedStatusOf(lift);
  const advice = performance && adviceAfter(lift, performance, wishes);
  if (advice && awaitsAnswer(advice.state)) return { ...advice, status };
  const coming = nextSessionOf(lift, wishes);
  const { exercise, prescription, change, reason, adjustments } = targetsForLift(
    coming.lift,
    coming.day,
    true,
  );
  const isDeloadNext = adjustments.includes('deload');
  const today = {
    planned: lift.planned,
    status,
    exercise,
    next: prescription,
    change,
    isDeloadNext,
  };
  const isStale = !advice || advice.state === 'void' || status.kind === 'returning';
  return isStale ? { ...today, reason, state: 'none', isOrdinary: false } : { ...advice, ...today };
}

/** A planned exercise as it stands today, with the offer that its last session left. */
export const adviceNow = (logbook: Logbook, planned: PlannedExercise, today: LocalDate) =>
  adviceOn(liftOn(logbook, planned, today));

/** Only an offer that waits on Today. An answered session is passed over without being reviewed. */
export function waitingAdvice(logbook: Logbook, planned: PlannedExercise, today: LocalDate) {
  const newest = lastOf(logbook.history.byExercise.get(planned.exerciseId) ?? []);
  const isOwn = newest?.entry.plannedId === planned.id;
  const answer = isOwn ? decisionAt(logbook, planned.id, newest.session.id) : undefined;
  if (!newest || (answer && !wasOverwritten(logbook, answer))) return undefined;
  const lift = liftOn(logbook, planned, today);
  const performance = latestOf(lift);
  const advice = performance && adviceAfter(lift, performance);
  return advice?.state === 'waiting' ? advice : undefined;
}
