import { MUSCLE_LABELS } from '../../catalog/labels';
import { isSameWeight } from '../../loads/units';
import { directionOf } from '../../prescription/difficulty';
import { isStraight, leastRepsOf, mapTargets, setCountOf } from '../../prescription/scheme';
import type { Prescription } from '../../schema/prescription';
import { MOST_REPS_LEFT } from '../../schema/session';
import { formatClock, formatShortDate, formatTimeOff } from '../../wording/dates';
import { formatDone, formatSet, formatSets } from '../../wording/loads';
import { countOf } from '../../wording/numbers';
import { formatScheme, formatTarget } from '../../wording/schemes';
import { listOf, sentenceCase } from '../../wording/text';
import type { Reason, ReducedDay } from '../reason';
import { wordFinding } from './findings';
import { hardPartOf, load, percentChance, work, type WordingContext } from './phrases';

/** What fits beside a value on a phone. */
export const LINE_LENGTH = 36;

type Of<Kind> = Extract<Reason, { kind: Kind }>;

const REDUCED_DAY_NAMES: Record<ReducedDay, string> = {
  readiness: 'Adjusted day',
  deload: 'Deload',
  light: 'Light day',
  short: 'Short day',
};
const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth'];

const fitting = (full: string, short: string) => (full.length <= LINE_LENGTH ? full : short);

/** Every set at the top of its range. */
const atTheTop = (target: Prescription) =>
  formatScheme(mapTargets(target, ({ minReps, ...top }) => top));

function allReps({ total, repsLeft }: Of<'allReps'>) {
  const reps = total === 1 ? 'The rep was made' : `All ${total} reps`;
  if (repsLeft === undefined) return reps;
  const left =
    repsLeft === 0 ? 'none' : repsLeft >= MOST_REPS_LEFT ? '4 or more' : `about ${repsLeft}`;
  return `${reps}, ${left} left`;
}

function someReps({ total, of, gain }: Of<'someReps'>) {
  const reps = `${total} of ${of} reps`;
  if (gain === undefined) return reps;
  if (gain === 0) return `${reps}, as last time`;
  const more = gain > 0;
  return fitting(
    `${reps}, ${Math.abs(gain)} ${more ? 'more than last time' : 'fewer than before'}`,
    `${reps}, ${more ? 'up' : 'down'} ${Math.abs(gain)}`,
  );
}

/** The chance is for every set, where the forecast beside it is a range for any one. */
function lowChance({ chance, step }: Of<'lowChance'>, context: WordingContext) {
  const sets = isStraight(step) ? setCountOf(step) : 1;
  const at = step.baseKg > 0 ? ` at ${work(step, context)}` : '';
  const feat = `${sets} × ${leastRepsOf(step)}${at}`;
  const odds = `${percentChance(chance)} chance of`;
  return fitting(`${odds} ${sets > 1 ? 'all ' : ''}${feat}`, `${odds} ${feat}`);
}

function stalled({ misses, totals, of, loadKg }: Of<'stalled'>, context: WordingContext) {
  const ordinal = ORDINALS[misses - 1];
  const count = ordinal ? `${ordinal} miss` : `${misses} misses`;
  const short = `${count} at ${load(loadKg, context)}`;
  return totals ? fitting(`${count}: ${totals.join(', ')} of ${of}`, short) : short;
}

function lastTime({ sets }: Of<'lastTime'>, { unit, loading }: WordingContext) {
  const all = formatSets(sets, unit, loading);
  const hardest = sets.reduce((best, set) =>
    !best.reps || (set.reps > 0 && directionOf(best, set, loading) === 'up') ? set : best,
  );
  const top = `Last top set ${formatSet(hardest, unit, loading)}`;
  const isOneLoad = sets.every(({ weightKg }) => isSameWeight(weightKg, hardest.weightKg));
  return isOneLoad ? fitting(`Last time ${all}`, top) : top;
}

/** One line of the athlete's own numbers. */
export function wordReason(reason: Reason, context: WordingContext): string {
  switch (reason.kind) {
    case 'allReps':
      return allReps(reason);
    case 'someReps':
      return someReps(reason);
    case 'allHeld':
      return fitting(`All of ${formatScheme(reason.target)}`, 'Every set made');
    case 'shortHold':
      return `Set ${reason.place} was ${formatDone(reason.set)} of ${formatTarget(reason.target)}`;
    case 'goalsMet':
      return `Goals met, working up to ${atTheTop(reason.target)}`;
    case 'inRange':
      return `In range, ${countOf(reason.toGo, 'rep')} to go for ${atTheTop(reason.target)}`;
    case 'shortSet':
      return `Set ${reason.set} was ${reason.of - reason.reps} short of ${reason.of}`;
    case 'underRange':
      return `${countOf(reason.reps, 'rep')} in set ${reason.set}, under ${formatTarget(reason.target)}`;
    case 'wentLighter':
      return `Missed at ${load(reason.missedKg, context)}, then eased`;
    case 'mixedWeights':
      return `Dropped to ${load(reason.lightestKg, context)}, under plan`;
    case 'unfinished':
      return `${reason.sets} of ${reason.of} sets done`;
    case 'slip':
      return `${formatSet(reason.set, context.unit, context.loading)} looks mistyped`;
    case 'afterPain':
      return 'You noted pain, so nothing is added';
    case 'hurt':
      return 'It hurt, so the day is not judged';
    case 'reducedDay':
      return `${REDUCED_DAY_NAMES[reason.day]}, plan unchanged`;

    case 'openSet':
      return `${formatSet(reason.set, context.unit, context.loading)} on the open set`;
    case 'openSetShort':
      return `${reason.reps} of ${reason.of}+ reps ${reason.week === undefined ? 'on the open set' : `in week ${reason.week + 1}`}`;
    case 'cycleMade':
      return 'No open set missed this cycle';
    case 'lastStageMissed':
      return 'The last stage was missed';
    case 'topSet':
      return `Top set ${formatSet(reason.set, context.unit, context.loading)}${reason.rpe ? ` at RPE ${reason.rpe}` : ''}`;
    case 'muscleHeld':
      return `${MUSCLE_LABELS[reason.muscle]} held, so one more set`;
    case 'blockEnds':
      return 'Sets start again with each block';
    case 'deloadWeek':
      return 'Deload week';
    case 'attempts':
      return `Odds of ${listOf(reason.chances.map(percentChance))}`;
    case 'outrun':
      return `${formatSet(reason.set, context.unit, context.loading)}${reason.week === undefined ? '' : ` in week ${reason.week + 1}`} may fail`;
    case 'lowChance':
      return lowChance(reason, context);
    case 'bigStep':
      return sentenceCase(`${load(reason.weightKg, context)} is a jump of ${reason.percent}%`);
    case 'repsToSpare':
      return `${reason.reps} or more reps to spare`;
    case 'outgrown':
      return `${reason.sets} × ${reason.reps} or more, twice running`;
    case 'notLoadable':
      return `${load(reason.weightKg, context)} cannot be loaded`;
    case 'calibrated':
      return `From your set of ${formatSet(reason.set, context.unit, context.loading)}`;
    case 'laterSetsFailed':
      return `Later sets fell short on ${formatClock(reason.restSec)} rest`;
    case 'restHelped':
      return `Every set held on ${formatClock(reason.restSec)} rest`;
    case 'stalled':
      return stalled(reason, context);
    case 'plateau':
      return `No best in ${countOf(reason.weeks, 'week')}`;
    case 'finding':
      return wordFinding(reason.finding, context);
    case 'newBest':
      return `New best on ${countOf(reason.sets, 'set')}`;

    case 'rebuilding':
      return reason.isRetry ? 'Retry after the reset' : `Rebuilding to ${work(reason.to, context)}`;
    case 'catchingUp':
      return isSameWeight(reason.from.baseKg, reason.to.baseKg)
        ? `Catching up to ${formatScheme(reason.to)}`
        : `Catching up to ${work(reason.to, context)}`;
    case 'moreSets':
      return `${reason.successesLeft} more like this, then ${formatScheme(reason.to)}`;
    case 'extraVolume':
      return `${countOf(reason.sets, 'extra set')} until ${formatShortDate(reason.until, context.today)}`;
    case 'variation':
      return `Variation until ${formatShortDate(reason.until, context.today)}`;
    case 'watching':
      return `No other change until ${formatShortDate(reason.until, context.today)}`;
    case 'buildingReps':
      return `Building to ${countOf(reason.aimReps, 'rep')}`;
    case 'moreRest':
      return `Resting ${formatClock(reason.restSec)} between sets`;

    case 'firstTime':
      return 'First time';
    case 'estimate':
      return `Estimated ${hardPartOf(reason.of, context)}`;
    case 'recalibrating':
      return 'Back after the variation';
    case 'caughtUp':
      return 'Caught up after the break';
    case 'heldAfterStall':
      return 'Staying where the rebuild stalled';
    case 'layoff':
      return `Easing in after ${formatTimeOff(reason.days)} off`;
    case 'longLeft':
      return `First time in ${formatTimeOff(reason.days)}`;
    case 'eased':
      return `${reason.percent}% easier than ${work(reason.from, context)}`;
    case 'trimmed':
      return `${reason.sets} of ${reason.of} sets, to save time`;
    case 'earned':
      return reason.total === 1 ? 'Made last time' : `All ${reason.total} reps last time`;
    case 'otherEffort':
      return `At RPE ${reason.to}, ${reason.to > reason.from ? 'up' : 'down'} from ${reason.from}`;
    case 'hadRepsLeft':
      return `${reason.reps >= MOST_REPS_LEFT ? '4 or more' : reason.reps} reps left last time`;
    case 'twoMoreReps':
      return 'Two more reps on every set';
    case 'oneMoreRep':
      return `One more rep on ${reason.set === undefined ? 'every set' : `set ${reason.set}`}`;
    case 'lastTime':
      return lastTime(reason, context);
  }
}
