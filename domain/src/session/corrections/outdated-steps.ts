import type { LocalDate, Moment } from '../../calendar';
import { sessionAdvice } from '../../coach/offers/advice';
import { awaitsAnswer } from '../../coach/offers/answers';
import { acceptOffer, canUndo, undoDecision } from '../../coach/offers/decide';
import { groundsOf } from '../../coach/offers/grounds';
import { editsPlan } from '../../coach/offers/plan-edit';
import { daysSince, isLiftDecision, liftOn } from '../../coach/planned-lift';
import { fullWork, maxOf, movesMax, work, type WordingContext } from '../../coach/wording/phrases';
import { compact, lastOf } from '../../collections';
import { applyChanges } from '../../logbook/apply';
import type { Logbook, Performance } from '../../logbook/logbook';
import { onceADay } from '../../logbook/once-a-day';
import { planOf } from '../../logbook/plan';
import { hasSameAmounts, isSamePrescription } from '../../prescription/compare';
import { setCountOf } from '../../prescription/scheme';
import type { LiftDecision, LiftOffer } from '../../schema/decision';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription } from '../../schema/prescription';
import type { Change } from '../../schema/records';
import { countOf } from '../../wording/numbers';
import { lastOfEach } from '../settle';

/** An accepted step that still stands in the plan, though the sets that led to it have changed. */
export interface OutdatedStep {
  decision: LiftDecision;
  /** What the session earns as it stands. Without one, the plan goes back to what it was. */
  instead?: LiftOffer;
  isDeleted: boolean;
}

/** A decision of release 1.0 names no grounds, and only the plain increase can be checked without. */
const mayHaveChanged = (logbook: Logbook, { grounds, offer }: LiftDecision) =>
  grounds === undefined ? offer.kind === 'increase' : grounds !== groundsOf(logbook, offer);

function outdatedStepOf(
  logbook: Logbook,
  planned: PlannedExercise,
  today: LocalDate,
): OutdatedStep | undefined {
  const decision = lastOf(logbook.decisions.get(planned.id) ?? []);
  if (decision?.answer !== 'accepted' || !isLiftDecision(decision)) return undefined;
  const { offer } = decision;
  const isDeleted = logbook.spentSessionIds.has(offer.source.id);
  // A session that has yet to arrive from another device is no reason for doubt.
  if (!isDeleted && !logbook.history.byId.get(offer.source.id)) return undefined;
  if (!mayHaveChanged(logbook, decision) || !editsPlan(offer) || !canUndo(logbook, decision))
    return undefined;
  // Once the new weight has been tried, that session speaks for it.
  if (daysSince(liftOn(logbook, planned, today), decision).length > 0) return undefined;

  const undone = applyChanges(logbook, undoDecision(logbook, decision));
  const [advice] = sessionAdvice(undone, offer.source.id, today, planned.id);
  const offers = compact([advice?.alternative, advice?.suggestion]);
  if (offers.some(({ plan }) => isSamePrescription(plan, offer.plan))) return undefined;
  const alike = offers.find(({ kind }) => kind === offer.kind || kind === 'nearestLoadable');
  const instead = advice && awaitsAnswer(advice.state) ? (alike ?? advice.suggestion) : undefined;
  return { decision, instead, isDeleted };
}

export const outdatedSteps = onceADay((logbook, today) =>
  compact(planOf(logbook).map((planned) => outdatedStepOf(logbook, planned, today))),
);

export const cameFrom = ({ decision: { offer } }: OutdatedStep, { session, entry }: Performance) =>
  session.id === offer.source.id &&
  entry.plannedId === offer.plannedId &&
  entry.exerciseId === offer.exerciseId;

/** Takes the step back, and in its place takes the one that was earned. */
export function putStepRight(
  logbook: Logbook,
  { decision, instead }: OutdatedStep,
  moment: Moment,
) {
  const undoing = undoDecision(logbook, decision);
  const accepting = instead ? acceptOffer(applyChanges(logbook, undoing), instead, moment) : [];
  return lastOfEach([...undoing, ...accepting]);
}

/** The plan stays, and is questioned again only after another correction. */
export const keepStep = (logbook: Logbook, { decision }: OutdatedStep): Change[] => [
  { ...decision, grounds: groundsOf(logbook, decision.offer) },
];

const wordSetCount = (plan: Prescription) => countOf(setCountOf(plan), 'set');

export function wordOutdatedStep(
  { decision, instead, isDeleted }: OutdatedStep,
  context: WordingContext,
) {
  const { offer } = decision;
  const plans = [offer.plan, instead?.plan ?? offer.before] as const;
  const differsInLoad = new Set(plans.map((plan) => work(plan, context))).size > 1;
  const sets =
    hasSameAmounts(...plans) && setCountOf(plans[0]) !== setCountOf(plans[1])
      ? wordSetCount
      : fullWork;
  const word = movesMax(offer) ? maxOf : differsInLoad ? work : sets;
  const [kept, right] = plans.map((plan) => word(plan, context));
  const subject = movesMax(offer) ? `The max of ${kept}` : `The step to ${kept}`;
  return {
    reason: `${subject} came from ${isDeleted ? 'a deleted session' : 'sets that have changed'}`,
    accept: `${instead ? 'Use' : 'Back to'} ${right}`,
    decline: `Keep ${kept}`,
  };
}
