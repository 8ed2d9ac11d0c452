import { asLifted } from '../../analysis/judged-day';
import { isSameWeight } from '../../loads/units';
import { isAttempts, setCountOf } from '../../prescription/scheme';
import { variesByWeek } from '../../prescription/weeks';
import { isIntervention, type LiftOffer } from '../../schema/decision';
import { formatShortDate, formatTimeOff } from '../../wording/dates';
import { formatSet } from '../../wording/loads';
import { countOf, formatChange } from '../../wording/numbers';
import { formatScheme, formatSchemeLine } from '../../wording/schemes';
import { sentenceCase } from '../../wording/text';
import type { Advice } from '../offers/advice';
import { awaitsAnswer } from '../offers/answers';
import type { LiftStatus } from '../status';
import { hardPartOf, load, maxOf, movesMax, work, type WordingContext } from './phrases';
import { wordReason } from './reasons';

/** The offer that moves a max, as accepted or else as suggested. */
function maxMoveOf({ state, decision, suggestion }: Advice) {
  const offer = state === 'accepted' ? decision?.offer : awaitsAnswer(state) && suggestion;
  return offer && !isIntervention(offer.kind) && movesMax(offer) ? offer : undefined;
}

/** The value that a row shows: the next load, or the max or the scheme where it is those that move. */
export function wordNext(advice: Advice, context: WordingContext) {
  const { next, suggestion, planned } = advice;
  const max = maxMoveOf(advice)?.plan ?? (isAttempts(next) && planned);
  if (max) return `Max ${maxOf(max, context)}`;
  const isAboutSets = ['moreReps', 'nextStage', 'weeklySets'].includes(suggestion?.kind ?? '');
  return isAboutSets ? formatScheme(next) : sentenceCase(work(next, context));
}

/** The load is the same, and yet the next session is another thing. */
function isOtherWork({ status, decision, next, planned, suggestion }: Advice) {
  if (variesByWeek(planned) || suggestion?.kind === 'nextStage') return true;
  if (status.kind === 'rebuilding' && status.course.kind === 'variation') return true;
  if (decision?.answer !== 'accepted') return false;
  return (
    decision.offer.otherExerciseId !== undefined ||
    setCountOf(next) !== setCountOf(decision.offer.before)
  );
}

/** A deload hides the weight that an offer is about, so the caption names it. */
function wordDeload({ state, decision, suggestion }: Advice, context: WordingContext) {
  const offer = state === 'accepted' ? decision?.offer : state === 'waiting' && suggestion;
  const moves = offer && !movesMax(offer) && !isSameWeight(offer.before.baseKg, offer.plan.baseKg);
  return moves ? `Deload, then ${work(offer.plan, context)}` : 'Deload';
}

/** The caption under that value. */
export function wordOutlook(advice: Advice, context: WordingContext) {
  const { outlook, change, state, decision, suggestion, next, reason } = advice;
  const move = maxMoveOf(advice);
  if (move) return `From ${maxOf(move.before, context)}`;
  if (advice.isDeloadNext) return wordDeload(advice, context);
  const isSuggested =
    state === 'accepted'
      ? decision?.offer.kind === suggestion?.kind
      : awaitsAnswer(state) && reason.kind !== 'buildingReps';
  if (outlook && isSuggested) {
    const { low, high } = outlook;
    return `Likely ${low === high ? countOf(high, 'rep') : `${low} to ${high} reps`}`;
  }
  if (change === 'same' && !isOtherWork(advice)) return 'Stays';
  return next.baseKg > 0 ? formatSchemeLine(next, context.unit) : 'Bodyweight';
}

const TO_REVIEW: Partial<Record<LiftOffer['kind'], string>> = {
  calibrate: 'a correction',
  fitMax: 'a lower max',
  stepBack: 'a step back',
  addSets: 'keeping the sets',
  moreRest: 'longer rest',
  keepRest: 'longer rest',
  moreSets: 'shorter sets',
  rebuild: 'a reset',
  extraVolume: 'extra sets',
  variation: 'a variation',
  fewerSets: 'fewer sets',
  secondDay: 'a second day',
  firstPlace: 'its place',
  increase: 'the next weight',
};

/** Today's line for an offer that has not been answered. */
export function wordWaiting(advice: Advice, context: WordingContext) {
  const { state, suggestion, alternative, status } = advice;
  if (state !== 'waiting') return undefined;
  if (suggestion && movesMax(suggestion))
    return `Max of ${maxOf(suggestion.plan, context)} suggested`;
  if (suggestion) return `${wordNext({ ...advice, next: suggestion.next }, context)} suggested`;
  const review = `review ${(alternative && TO_REVIEW[alternative.kind]) ?? 'an offer'}`;
  const isStuck = status.kind === 'stalled' || status.kind === 'plateau';
  return sentenceCase(isStuck ? `${status.kind}, ${review}` : review);
}

export function wordStatus(status: LiftStatus, context: WordingContext): string {
  switch (status.kind) {
    case 'calibrating':
      return `Finding your working ${hardPartOf(status.plan, context)}`;
    case 'returning':
      if (!status.layoff) return `Returning, catching up to ${work(status.to, context)}`;
      return `Returning after ${formatTimeOff(status.layoff.days)} ${status.layoff.isLiftAlone ? 'of other lifts' : 'off'}`;
    case 'rebuilding':
      return wordReason(status.course, context);
    case 'stalled':
      return `Stalled at ${work(asLifted(status.last), context)} for ${countOf(status.misses.length, 'session')}`;
    case 'plateau':
      return `Plateau, no ${status.wasEdged ? 'clear gain' : 'best'} since ${formatShortDate(status.since, context.today)}`;
    case 'falling':
      return `Falling, ${formatChange(100 * status.trend.change, 0, '%')} in ${countOf(status.trend.days, 'session')}`;
    case 'progressing':
      if (status.backTo)
        return `Climbing back to ${formatSet(status.backTo, context.unit, context.loading)}`;
      return status.lastGain
        ? `Progressing, last gain on ${formatShortDate(status.lastGain, context.today)}`
        : 'Progressing';
    case 'holding': {
      const holding = `Holding at ${status.max ? `a max of ${maxOf(status.max, context)}` : load(status.loadKg, context)}`;
      if (status.untried) return `${holding}, the next step untried`;
      return status.misses
        ? `${holding} after ${countOf(status.misses, 'miss', 'misses')}`
        : holding;
    }
  }
}
