import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import type { Logbook, Performance } from '../logbook/logbook';
import type { LiftDecision, LiftOffer } from '../schema/decision';
import type { Exercise } from '../schema/exercise';
import type { PlannedExercise, Prescription } from '../schema/plan';
import { buildReps, type Success } from './after-success';
import { alternativeIn } from './alternative';
import { decisionAt, isAsleep, type OfferState } from './answers';
import { runningAim } from './courses/current';
import { deloadAdvice } from './deload';
import { directionOf, type Direction } from './difficulty';
import { exerciseTargets } from './exercise-targets';
import { fullDayOf } from './lift-day';
import { offerOf, type Terms } from './offers';
import { isReduced, type Outing } from './outing';
import { outlookOf, type Outlook } from './outlook';
import { isLiftDecision, liftAfter, liftOn, type PlannedLift } from './planned-lift';
import { isSamePrescription } from './prescription';
import { earnedWeight, loadableStep, suggestionAfter } from './progression';
import type { Reason } from './reason';
import { resultOf, stallReason } from './result';
import { layoffOf } from './returning';
import { statusOf, type LiftStatus } from './status';

export interface Advice {
  planned: PlannedExercise;
  exercise: Exercise;
  status: LiftStatus;
  reason: Reason;
  /** The next session: as accepted, or else as suggested, or else as it stands. */
  next: Prescription;
  /** From what was lifted. */
  change: Direction;
  /** The standard rule's, which is always shown first. */
  suggestion?: LiftOffer;
  /** Beside a suggestion that cannot be loaded. */
  loadableKg?: number;
  alternative?: LiftOffer;
  /** Only where it adds to `reason`. */
  alternativeReason?: Reason;
  /** For the suggestion. */
  outlook?: Outlook;
  state: OfferState;
  decision?: LiftDecision;
}

function successOf(lift: PlannedLift, outing: Outing, suggestion: Terms): Success {
  const { gear } = lift;
  const current = { ...outing.plan, weightKg: earnedWeight(outing, gear) ?? outing.loadKg };
  const suggested = suggestion.plan;
  const loadableKg =
    suggestion.kind === 'increase'
      ? loadableStep(current.weightKg, suggested.weightKg, gear)
      : undefined;
  const step = { ...suggested, weightKg: loadableKg ?? suggested.weightKg };
  return { lift, outing, current, suggested, step, outlook: outlookOf(lift, step) };
}

function reasonOf(lift: PlannedLift, status: LiftStatus, hasSuggestion: boolean): Reason {
  const outing = lastOf(lift.outings);
  const day = fullDayOf(lift);
  if (!outing)
    return status.kind === 'plateau'
      ? { kind: 'plateau', weeks: status.weeks }
      : exerciseTargets(lift, day, true).reason;
  if (status.kind === 'stalled' && !isReduced(outing)) return stallReason(status, lift.gear);
  const isOnCourse = outing.verdict === 'success' && !hasSuggestion && !isReduced(outing);
  return (isOnCourse && day.reason) || resultOf(lift, outing);
}

/** What was there to be answered when `performance` ended. */
function adviceAfter(lift: PlannedLift, { session }: Performance, today: LocalDate): Advice {
  const { logbook, planned, gear } = lift;
  const outing = lastOf(lift.outings);
  const status = statusOf(lift);
  const terms = outing && suggestionAfter(outing, gear);
  const success = outing && terms && successOf(lift, outing, terms);
  const isDeloadDue = () => (deloadAdvice(logbook, today)?.state ?? 'declined') !== 'declined';
  const proposal = alternativeIn({ lift, status, success, isDeloadDue });

  const source = { type: 'session', id: session.id } as const;
  const day = fullDayOf(lift);
  const building = success && buildReps(success) && runningAim(lift);
  const isPutOff = building ?? (terms && isAsleep(lift, terms.kind));
  const reason = building?.reason ?? reasonOf(lift, status, terms !== undefined);
  const isLoadable = !success || isSameWeight(success.suggested.weightKg, success.step.weightKg);
  return {
    planned,
    exercise: day.gear.exercise,
    status,
    reason,
    next: terms?.plan ?? day.prescription,
    change: 'same',
    suggestion: terms && offerOf(planned, source, terms),
    loadableKg: isLoadable ? undefined : success.step.weightKg,
    alternative: proposal && offerOf(planned, source, proposal.terms),
    alternativeReason: proposal?.reason.kind === reason.kind ? undefined : proposal?.reason,
    outlook: success?.outlook,
    state: isPutOff ? 'optional' : (terms ?? proposal) ? 'waiting' : 'none',
  };
}

/** An imported history has no outings, and its last performance is what the coach goes by. */
const latestOf = ({ outings, performances }: PlannedLift) =>
  lastOf(outings)?.performance ?? lastOf(performances);

/** A newer session, an edit of the plan entry or a layoff leaves an unanswered offer behind. */
const isOvertaken = (now: PlannedLift, then: PlannedLift, performance: Performance) =>
  latestOf(now) !== performance ||
  now.planned.exerciseId !== then.planned.exerciseId ||
  !isSamePrescription(now.plan, then.plan) ||
  layoffOf(now) !== undefined;

/** The advice after `performance`, with what has become of it since. */
function settle(now: PlannedLift, performance: Performance): Advice {
  const { logbook, planned } = now;
  const after = liftAfter(logbook, planned, performance);
  // An import had no plan of its own, so it is held against today's.
  const then = now.outings.length ? after : { ...after, date: now.date };
  const advice = adviceAfter(then, performance, now.date);
  const stored = decisionAt(logbook, planned.id, performance.session.id);
  const decision = stored && isLiftDecision(stored) ? stored : undefined;
  const isVoid = advice.state !== 'none' && isOvertaken(now, then, performance);

  const accepted = decision?.answer === 'accepted' ? decision.offer : undefined;
  const standing = decision || isVoid ? fullDayOf(then).prescription : advice.next;
  const next = accepted?.next ?? standing;
  const otherId = accepted?.otherExerciseId;
  const outing = lastOf(then.outings);
  const from = outing && !isReduced(outing) ? { ...outing.target, weightKg: outing.loadKg } : next;
  const isComparable = otherId === undefined && from.sets === next.sets;
  return {
    ...advice,
    planned,
    exercise: otherId === undefined ? advice.exercise : exerciseOf(logbook, otherId),
    next,
    change:
      otherId === undefined
        ? directionOf(from, isComparable ? next : { ...next, reps: from.reps }, then.gear.loading)
        : 'same',
    state: decision?.answer ?? (isVoid ? 'void' : advice.state),
    decision,
  };
}

/** For each planned exercise that was lifted in a finished session. */
export function sessionAdvice(logbook: Logbook, sessionId: string, today: LocalDate): Advice[] {
  const performances = logbook.history.byId.get(sessionId)?.performances ?? [];
  return performances.flatMap((performance) => {
    const { plannedId = '', plan } = performance.entry;
    const planned = logbook.tables.plannedExercise.get(plannedId);
    const wasLifted = performance.sets.some((set) => set.validated && set.kind === 'work');
    return planned && plan && wasLifted ? settle(liftOn(logbook, planned, today), performance) : [];
  });
}

export function adviceOn(lift: PlannedLift): Advice {
  const performance = latestOf(lift);
  const status = statusOf(lift);
  const advice = performance && settle(lift, performance);
  if (advice && advice.state !== 'void' && advice.state !== 'none') return { ...advice, status };
  const { exercise, prescription, change, reason } = exerciseTargets(lift, fullDayOf(lift), true);
  const isCurrent = advice?.state === 'none' && status.kind !== 'returning';
  return {
    planned: lift.planned,
    exercise,
    status,
    reason: isCurrent ? advice.reason : reason,
    next: prescription,
    change,
    state: 'none',
  };
}

/** A planned exercise as it stands today, with the offer that its last session left. */
export const adviceNow = (logbook: Logbook, planned: PlannedExercise, today: LocalDate) =>
  adviceOn(liftOn(logbook, planned, today));
