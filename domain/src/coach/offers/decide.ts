import type { LocalDate, Moment } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { plannedOf, withSharers } from '../../logbook/plan';
import { isSamePrescription } from '../../prescription/compare';
import type { Decision, LiftOffer, Offer } from '../../schema/decision';
import { removalOf, type Change } from '../../schema/records';
import { deloadAdvice } from '../remedies/deload';
import { putBack, rearranged } from '../remedies/rearrange';
import { LOW_CHANCE } from '../rules/after-success';
import { adviceNow, type Advice } from './advice';
import { awaitsAnswer, decisionIdOf, decisionOn, wasOverwritten, type OfferState } from './answers';
import { groundsOf } from './grounds';
import { editsPlan, exerciseIdAfter, isApplied, isUnapplied, withOfferedParts } from './plan-edit';

const isSameOffer = (a: LiftOffer | undefined, b: LiftOffer) =>
  a?.kind === b.kind &&
  a.source.id === b.source.id &&
  isSamePrescription(a.before, b.before) &&
  isSamePrescription(a.next, b.next);

function unansweredState(logbook: Logbook, offer: Offer, today: LocalDate): OfferState {
  if (offer.kind === 'deload')
    return deloadAdvice(logbook, today)?.state === 'waiting' ? 'waiting' : 'void';
  const planned = plannedOf(logbook, offer.plannedId);
  if (planned?.exerciseId !== offer.exerciseId) return 'void';
  if (offer.source.type === 'report') return isUnapplied(planned, offer) ? 'waiting' : 'void';
  const { suggestion, alternative, state } = adviceNow(logbook, planned, today);
  const isStillMade = isSameOffer(suggestion, offer) || isSameOffer(alternative, offer);
  return isStillMade && awaitsAnswer(state) ? state : 'void';
}

/** Where an offer stands against today's plan and history, however long ago it was stored. */
export function offerState(logbook: Logbook, offer: Offer, today: LocalDate): OfferState {
  const decision = decisionOn(logbook, offer);
  if (!decision || wasOverwritten(logbook, decision)) return unansweredState(logbook, offer, today);
  const tookAnother = decision.answer === 'accepted' && decision.offer.kind !== offer.kind;
  return tookAnother ? 'void' : decision.answer;
}

const decisionOf = (offer: Offer, answer: Decision['answer'], { at, date }: Moment): Decision => ({
  type: 'decision',
  id: decisionIdOf(offer),
  date,
  decidedAt: at,
  answer,
  offer,
});

/** Changes nothing if the offer is void or has been answered. */
export function acceptOffer(logbook: Logbook, offer: Offer, moment: Moment): Change[] {
  if (!awaitsAnswer(offerState(logbook, offer, moment.date))) return [];
  const decision = decisionOf(offer, 'accepted', moment);
  if (offer.kind === 'deload') return [decision];
  const planned = plannedOf(logbook, offer.plannedId);
  const exerciseId = exerciseIdAfter(offer);
  if (!planned) return [decision];
  const others = rearranged(logbook, planned, offer);
  // Writing an unchanged plan entry could undo another device's edit.
  if (!editsPlan(offer)) return [decision, ...others];

  const { estimated: wasEstimated, ...accepted } = withOfferedParts(planned, offer, offer.plan);
  const isEstimate = offer.kind === 'harder' || (wasEstimated && offer.source.type === 'report');
  return [
    { ...decision, grounds: groundsOf(logbook, offer), ...(wasEstimated && { wasEstimated }) },
    ...others,
    ...withSharers(logbook, { ...accepted, exerciseId, ...(isEstimate && { estimated: true }) }),
  ];
}

export const declineOffer = (logbook: Logbook, offer: Offer, moment: Moment): Change[] =>
  awaitsAnswer(offerState(logbook, offer, moment.date))
    ? [decisionOf(offer, 'declined', moment)]
    : [];

/** A deload that the athlete starts unasked. It runs, and is undone, like one that was offered. */
export function startOwnDeload(logbook: Logbook, moment: Moment): Change[] {
  if (deloadAdvice(logbook, moment.date)?.state === 'accepted') return [];
  const source = { type: 'session', id: `own-${moment.date}` } as const;
  return [decisionOf({ kind: 'deload', source }, 'accepted', moment)];
}

const ROUTINE_STEP_PERCENT = 10;

/** The suggestion is a large jump, has poor odds, or changes the sets of a wrong weight. */
const isLongShot = ({ suggestion, alternative, alternativeReason: why, outlook }: Advice) =>
  (alternative !== undefined && (outlook?.chance ?? 1) < LOW_CHANCE) ||
  (suggestion?.kind === 'weeklySets' && alternative?.kind === 'calibrate') ||
  why?.kind === 'outrun' ||
  (why?.kind === 'bigStep' && why.percent > ROUTINE_STEP_PERCENT);

/** The offer that the coach would take, if it presses one. */
export function advisedOffer(advice: Advice) {
  if (advice.state !== 'waiting') return undefined;
  return isLongShot(advice) ? advice.alternative : (advice.suggestion ?? advice.alternative);
}

/** A suggestion that needs no second look. A long shot or a lower plan takes its own button. */
export const isRoutine = (advice: Advice) =>
  advice.state === 'waiting' &&
  advice.suggestion !== undefined &&
  !['lowerBase', 'restart'].includes(advice.suggestion.kind) &&
  advice.change !== 'down' &&
  !isLongShot(advice);

/** There is more to it than the usual step, whether or not it has been answered. */
export const hasChoice = ({ isOrdinary, suggestion, alternative }: Advice) =>
  !isOrdinary && (suggestion ?? alternative) !== undefined;

/** Takes every routine suggestion. An alternative is always a choice of its own. */
export const acceptAll = (logbook: Logbook, advices: readonly Advice[], moment: Moment) =>
  advices
    .filter(isRoutine)
    .flatMap(({ suggestion }) => (suggestion ? acceptOffer(logbook, suggestion, moment) : []));

/** An acceptance can be taken back while the plan still holds what it wrote. */
export function canUndo(logbook: Logbook, { answer, offer }: Decision) {
  if (answer === 'declined' || offer.kind === 'deload') return true;
  const planned = plannedOf(logbook, offer.plannedId);
  return planned !== undefined && isApplied(planned, offer);
}

/** Also how an intervention or a deload is stopped early. */
export function undoDecision(logbook: Logbook, decision: Decision): Change[] {
  const { answer, offer, wasEstimated } = decision;
  if (!decisionOn(logbook, offer) || !canUndo(logbook, decision)) return [];
  const removal = removalOf(decision);
  if (answer === 'declined' || offer.kind === 'deload') return [removal];
  const planned = plannedOf(logbook, offer.plannedId);
  if (!planned) return [removal];
  const others = putBack(logbook, planned, offer);
  if (!editsPlan(offer)) return [removal, ...others];
  const { estimated, ...restored } = withOfferedParts(planned, offer, offer.before);
  return [
    removal,
    ...others,
    ...withSharers(logbook, {
      ...restored,
      exerciseId: offer.exerciseId,
      ...(wasEstimated && { estimated: true }),
    }),
  ];
}
