import type { Advice } from '../../coach/offers/advice';
import { deloadAdvice } from '../../coach/remedies/deload';
import { wordOutlook } from '../../coach/wording/advice';
import { wordFatigue } from '../../coach/wording/day';
import { offerDetail, offerLabel, offerTitle } from '../../coach/wording/offers';
import { wordReason } from '../../coach/wording/reasons';
import { inSentence } from '../../coach/wording/phrases';
import { compact } from '../../collections';
import type { LiftOffer } from '../../schema/decision';
import type { Exercise } from '../../schema/exercise';
import type { ReportAction } from '../../schema/report';
import { voiceFor, type Candidate, type Present } from './upcoming';

export function deloadAction(present: Present): ReportAction | undefined {
  const advice = deloadAdvice(present.logbook, present.today);
  if (advice?.state !== 'waiting' || !advice.fatigue) return undefined;
  const { offer, fatigue } = advice;
  const detail = offerDetail(offer, voiceFor(present, ''));
  return { title: offerTitle(offer, ''), lines: [detail, wordFatigue(fatigue)], offer };
}

export function offerAction(
  present: Present,
  offer: LiftOffer,
  exercise: Exercise,
  reasons: string[],
): ReportAction {
  const { plannedId, exerciseId, otherExerciseId = exerciseId, next } = offer;
  return {
    title: offerTitle(offer, exercise.name),
    lines: [offerDetail(offer, voiceFor(present, exercise.id)), ...reasons],
    aim: { plannedId, exerciseId: otherExerciseId, target: next },
    offer,
  };
}

/** The standard suggestion leads here as on every screen, with the coach's alternative beside it. */
export function offerCandidate(present: Present, advice: Advice): Candidate | undefined {
  const { suggestion, alternative, exercise, status, outlook, reason } = advice;
  const context = voiceFor(present, exercise.id);
  const whyOtherwise = wordReason(advice.alternativeReason ?? reason, context);
  if (!suggestion)
    return (
      alternative && {
        kind: alternative.kind,
        weight: status.kind === 'stalled' ? 70 : status.kind === 'plateau' ? 36 : 45,
        action: offerAction(present, alternative, exercise, [whyOtherwise]),
      }
    );

  const earned = `Last time: ${inSentence(wordReason(reason, context))}`;
  // Why to think twice matters more than how the step was earned.
  const reasons = alternative
    ? [whyOtherwise]
    : compact([earned, outlook && wordOutlook(advice, context)]);
  const action = offerAction(present, suggestion, exercise, reasons);
  const other = alternative && { offer: alternative, label: offerLabel(alternative, context) };
  return {
    kind: suggestion.kind,
    weight: alternative ? 38 : 40,
    action: other ? { ...action, alternative: other } : action,
  };
}
