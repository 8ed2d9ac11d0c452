import { CATALOG_BY_ID } from '../../catalog/exercises';
import { loadGrid } from '../../loads/loadable';
import { isSameWeight } from '../../loads/units';
import { DELOAD_PERCENT } from '../../prescription/adjust';
import { countsReps, setCountOf, targetAt, topRepsOf } from '../../prescription/scheme';
import { isFromOtherUnit } from '../../prescription/setup';
import { shownBaseOf } from '../../prescription/weights';
import { isIntervention, type LiftOffer, type Offer } from '../../schema/decision';
import { STANDARD_RACKS } from '../../schema/defaults';
import type { Prescription } from '../../schema/prescription';
import { formatClock } from '../../wording/dates';
import { formatAmount, formatSets } from '../../wording/loads';
import { countOf } from '../../wording/numbers';
import { formatScheme, formatTarget } from '../../wording/schemes';
import { inSentence, sentenceCase } from '../../wording/text';
import type { Outcome, PastDecision } from '../offers/past-decisions';
import { DELOAD_DAYS } from '../remedies/deload';
import { EXTRA_VOLUME_DAYS } from '../remedies/extra-volume';
import { VARIATION_DAYS } from '../remedies/variation';
import { fullWork, maxOf, movesMax, shortWork, work, type WordingContext } from './phrases';

export const DELOAD_WORDS = {
  detail: `Half the sets, ${DELOAD_PERCENT}% lighter`,
  accept: 'Start the deload',
  decline: 'Train as planned',
};

export const addedSets = ({ before, next }: LiftOffer) =>
  countOf(setCountOf(next) - setCountOf(before), 'set');
export const weeks = (days: number) => countOf(days / 7, 'week');

/** Harder exercises and variations come from the catalogue. */
export const otherName = ({ otherExerciseId = '' }: LiftOffer) => {
  const name = CATALOG_BY_ID.get(otherExerciseId)?.name;
  return name && inSentence(name);
};

/** For the button that accepts it. */
export function offerLabel(offer: Offer, context: WordingContext): string {
  if (offer.kind !== 'deload' && !isIntervention(offer.kind) && movesMax(offer))
    return `${['fitMax', 'calibrate'].includes(offer.kind) ? 'Set' : 'Accept'} max ${formatAmount(shownBaseOf(offer.plan, context), context.unit)}`;
  switch (offer.kind) {
    case 'restart':
      return `Restart at ${shortWork(offer.next, context)}`;
    case 'nextStage':
    case 'weeklySets':
      return `Accept ${setCountOf(offer.plan)} × ${formatTarget(targetAt(offer.plan, 0))}`;
    case 'lowerBase':
    case 'fitMax':
    case 'increase':
      return `Accept ${shortWork(offer.next, context)}`;
    case 'moreReps':
      return `Accept ${formatScheme(offer.next)}`;
    case 'nearestLoadable':
      return `Take ${shortWork(offer.next, context)}`;
    case 'twoSteps':
      return `Jump to ${topRepsOf(offer.next) > topRepsOf(offer.before) ? formatScheme(offer.next) : shortWork(offer.next, context)}`;
    case 'stay':
      return `Stay, aim for ${offer.aimReps}`;
    case 'buildReps':
      return `Build to ${offer.aimReps} reps`;
    case 'harder':
      return `Move to ${otherName(offer) ?? 'a harder one'}, ${formatScheme(offer.next)}`;
    case 'calibrate':
      return `Set to ${shortWork(offer.next, context)}`;
    case 'stepBack':
      return `Back to ${shortWork(offer.next, context)}`;
    case 'addSets':
      if (offer.source.type === 'report') return `Add ${addedSets(offer)}`;
      return offer.next.baseKg > 0
        ? `${setCountOf(offer.next)} sets at ${shortWork(offer.next, context)}`
        : `Keep ${setCountOf(offer.next)} sets`;
    case 'moreRest':
      return `Rest ${formatClock(offer.next.restSec)}`;
    case 'keepRest':
      return `Always rest ${formatClock(offer.next.restSec)}`;
    case 'moreSets':
      return `Try ${formatScheme(offer.next)}`;
    case 'rebuild':
      return `Reset to ${shortWork(offer.next, context)}`;
    case 'extraVolume':
      return isSameWeight(offer.next.baseKg, offer.before.baseKg)
        ? `Add ${addedSets(offer)}`
        : `${setCountOf(offer.next)} sets at ${shortWork(offer.next, context)}`;
    case 'variation':
      return `Try ${otherName(offer) ?? fullWork(offer.next, context)}`;
    case 'fewerSets':
      return `Cut to ${countOf(setCountOf(offer.next), 'set')}`;
    case 'secondDay':
      return 'Add a second day';
    case 'firstPlace':
      return 'Move it first';
    case 'deload':
      return DELOAD_WORDS.accept;
  }
}

/** `kept` is what will be lifted instead, where that is not the plan. */
export function declineLabel(offer: Offer, context: WordingContext, kept?: Prescription) {
  if (offer.kind === 'deload') return DELOAD_WORDS.decline;
  const { kind, before } = offer;
  if (kind === 'moreRest' || kind === 'keepRest') return `Keep ${formatClock(before.restSec)}`;
  if (kind === 'variation' || kind === 'harder') return 'Keep this lift';
  if (movesMax(offer)) return `Keep max ${maxOf(before, context)}`;
  if (kind === 'secondDay' || kind === 'firstPlace') return 'Keep the plan';
  const isAboutSets = [
    'fewerSets',
    'nextStage',
    'weeklySets',
    'moreReps',
    'moreSets',
    'extraVolume',
    'addSets',
  ].includes(kind);
  return `Keep ${isAboutSets ? formatScheme(before) : work(kept ?? before, context)}`;
}

/** For a list of offers across lifts. */
export function offerTitle(offer: Offer, exerciseName: string): string {
  const name = inSentence(exerciseName);
  switch (offer.kind) {
    case 'increase':
    case 'nearestLoadable':
    case 'twoSteps':
      return `Move ${name} up`;
    case 'moreReps':
    case 'stay':
      return countsReps(offer.next) ? `Add a rep to ${name}` : `Go longer on ${name}`;
    case 'buildReps':
      return `Build reps on ${name}`;
    case 'harder':
      return `Move on from ${name}`;
    case 'calibrate':
      return `Correct ${name}`;
    case 'nextStage':
      return `Take the next stage of ${name}`;
    case 'weeklySets':
      return `${setCountOf(offer.plan) > setCountOf(offer.before) ? 'Add a set' : 'Do fewer sets'} of ${name}`;
    case 'restart':
      return `Restart ${name}`;
    case 'lowerBase':
    case 'fitMax':
    case 'stepBack':
      return `Step back on ${name}`;
    case 'addSets':
    case 'extraVolume':
      return `Add ${addedSets(offer)} of ${name}`;
    case 'moreRest':
    case 'keepRest':
      return `Rest longer on ${name}`;
    case 'moreSets':
      return `Split ${name} into more sets`;
    case 'rebuild':
      return `Reset ${name}`;
    case 'variation':
      return `Vary ${name}`;
    case 'fewerSets':
      return `Do fewer sets of ${name}`;
    case 'secondDay':
      return `Train ${name} on a second day`;
    case 'firstPlace':
      return `Open with ${name}`;
    case 'deload':
      return `Deload for ${countOf(DELOAD_DAYS, 'day')}`;
  }
}

function detailOf(offer: Offer, context: WordingContext): string {
  switch (offer.kind) {
    case 'stay':
    case 'buildReps':
      return offer.next.baseKg > 0
        ? `${work(offer.next, context)}, aiming for ${offer.aimReps} reps`
        : `aiming for ${offer.aimReps} reps`;
    case 'harder':
      return `${otherName(offer)}, ${formatScheme(offer.next)}`;
    case 'moreRest':
    case 'keepRest':
      return `${formatClock(offer.next.restSec)} between sets`;
    case 'moreSets':
      return `${fullWork(offer.next, context)}, twice`;
    case 'rebuild':
      return `${work(offer.next, context)}, then rebuild`;
    case 'extraVolume':
      return `${fullWork(offer.next, context)} for ${weeks(EXTRA_VOLUME_DAYS)}`;
    case 'variation':
      return `${otherName(offer) ?? fullWork(offer.next, context)} for ${weeks(VARIATION_DAYS)}`;
    case 'secondDay':
      return `${fullWork(offer.added ?? offer.next, context)} on a second day`;
    case 'firstPlace':
      return 'first in its workout';
    case 'deload':
      return DELOAD_WORDS.detail;
    default:
      return movesMax(offer)
        ? `max ${maxOf(offer.plan, context)}, starting with ${work(offer.next, context)}`
        : fullWork(offer.next, context);
  }
}

/** What accepting it comes to. */
export const offerDetail = (offer: Offer, context: WordingContext) =>
  sentenceCase(detailOf(offer, context));

const OUTCOMES: Record<Outcome, string> = {
  declined: 'Declined',
  untried: 'Not tried yet',
  running: 'Under way',
  completed: 'Made',
  shortOfAim: 'Short of the aim',
  missed: 'Missed',
  stalled: 'Stalled again',
  newBest: 'New best',
  fatigued: 'Stopped for fatigue',
  expired: 'Ran its time',
  layoff: 'Ended by a break',
  planEdited: 'Ended by a plan change',
};

export const wordOutcome = ({ outcome, sets }: PastDecision, { unit, loading }: WordingContext) =>
  sets ? `${OUTCOMES[outcome]}: ${formatSets(sets, unit, loading)}` : OUTCOMES[outcome];

/** An answered offer's button as it read then, with its unit if the athlete has changed that since. */
export function wordPastOffer(offer: LiftOffer, context: WordingContext) {
  if (!isFromOtherUnit(offer.plan.baseKg, context) && !isFromOtherUnit(offer.next.baseKg, context))
    return offerLabel(offer, context);
  const unit = context.unit === 'kg' ? 'lb' : 'kg';
  const rack = STANDARD_RACKS[unit];
  const then = { ...context, unit, rack, grid: loadGrid(context.exercise, rack) } as const;
  const [label, now] = [offerLabel(offer, then), offerLabel(offer, context)];
  return label === now || label.includes(` ${unit}`) ? label : `${label} ${unit}`;
}
