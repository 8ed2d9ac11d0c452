import type { LiftOffer } from '../../schema/decision';
import { formatShortDate } from '../../wording/dates';
import { formatScheme } from '../../wording/loads';
import { countOf } from '../../wording/numbers';
import type { Advice } from '../offers/advice';
import { awaitsAnswer } from '../offers/answers';
import { asLifted } from '../../analysis/outing';
import type { LiftStatus } from '../status';
import { timeOff, wordReason } from './reasons';
import { load, scheme, sentenceCase, work, type WordingContext } from './phrases';

/** The value that a row shows: the next load, or the scheme where it is the reps that move. */
export function wordNext({ next, suggestion }: Advice, context: WordingContext) {
  return suggestion?.kind === 'moreReps' ? formatScheme(next) : sentenceCase(work(next, context));
}

/** The load is the same, and yet the next session is another thing. */
function isOtherWork({ status, decision, next }: Advice) {
  if (status.kind === 'rebuilding' && status.course.kind === 'variation') return true;
  if (decision?.answer !== 'accepted') return false;
  return decision.offer.otherExerciseId !== undefined || next.sets !== decision.offer.before.sets;
}

/** The caption under that value. */
export function wordOutlook(advice: Advice) {
  const { outlook, change, state, decision, suggestion, next, reason } = advice;
  const isSuggested =
    state === 'accepted'
      ? decision?.offer.kind === suggestion?.kind
      : awaitsAnswer(state) && reason.kind !== 'buildingReps';
  if (outlook && isSuggested) {
    const { low, high } = outlook;
    return `Likely ${low === high ? countOf(high, 'rep') : `${low} to ${high} reps`}`;
  }
  if (change === 'same' && !isOtherWork(advice)) return 'Stays';
  return next.weightKg > 0 ? scheme(next) : 'Bodyweight';
}

const TO_REVIEW: Partial<Record<LiftOffer['kind'], string>> = {
  calibrate: 'a correction',
  stepBack: 'a step back',
  addSets: 'keeping the sets',
  moreRest: 'longer rest',
  keepRest: 'longer rest',
  moreSets: 'shorter sets',
  rebuild: 'a reset',
  extraVolume: 'extra sets',
  variation: 'a variation',
};

/** Today's line for an offer that has not been answered. */
export function wordWaiting(advice: Advice, context: WordingContext) {
  const { state, suggestion, alternative, status } = advice;
  if (state !== 'waiting') return undefined;
  if (suggestion) return `${wordNext(advice, context)} suggested`;
  const review = `review ${(alternative && TO_REVIEW[alternative.kind]) ?? 'an offer'}`;
  const isStuck = status.kind === 'stalled' || status.kind === 'plateau';
  return sentenceCase(isStuck ? `${status.kind}, ${review}` : review);
}

export function wordStatus(status: LiftStatus, context: WordingContext): string {
  switch (status.kind) {
    case 'calibrating':
      return 'Finding your working weight';
    case 'returning':
      return status.layoffDays === undefined
        ? `Returning, catching up to ${work(status.to, context)}`
        : `Returning after ${timeOff(status.layoffDays)} off`;
    case 'rebuilding':
      return wordReason(status.course, context);
    case 'stalled':
      return `Stalled at ${work(asLifted(status.last), context)} for ${countOf(status.misses.length, 'session')}`;
    case 'plateau':
      return `Plateau, no best since ${formatShortDate(status.since, context.today)}`;
    case 'progressing':
      return status.lastGain
        ? `Progressing, last gain on ${formatShortDate(status.lastGain, context.today)}`
        : 'Progressing';
    case 'holding': {
      const holding = `Holding at ${load(status.loadKg, context)}`;
      return status.misses
        ? `${holding} after ${countOf(status.misses, 'miss', 'misses')}`
        : holding;
    }
  }
}
