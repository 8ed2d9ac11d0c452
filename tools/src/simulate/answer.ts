import type { Moment } from '@tracker/domain/calendar';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Advice } from '@tracker/domain/coach/offers/advice';
import { acceptOffer, advisedOffer } from '@tracker/domain/coach/offers/decide';
import { deloadAdvice } from '@tracker/domain/coach/remedies/deload';
import type { Day, Policy } from './day';

/** Under the coach it is the offer with the filled button, as the app recommends it. */
const choiceOf = (advice: Advice, policy: Policy) =>
  policy === 'bare' ? advice.suggestion : advisedOffer(advice);

/** Answers a Summary as the policy says. */
export function answer(day: Day, advices: readonly Advice[], moment: Moment) {
  const { ledger, body, policy, number } = day;
  for (const advice of advices) {
    const offer = choiceOf(advice, policy);
    if (!offer) continue;
    ledger.commit(acceptOffer(ledger.logbook, offer, moment));
    if (offer.kind === 'harder' && offer.otherExerciseId !== undefined)
      body.moveOn(advice.exercise, exerciseOf(ledger.logbook, offer.otherExerciseId), number);
  }
  const deload = policy === 'coach' ? deloadAdvice(ledger.logbook, moment.date) : undefined;
  if (deload) ledger.commit(acceptOffer(ledger.logbook, deload.offer, moment));
}
