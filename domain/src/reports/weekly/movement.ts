import { wasMade } from '../../analysis/judged-day';
import { median } from '../../arithmetic';
import { load } from '../../coach/wording/phrases';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { countOf, formatNumber } from '../../wording/numbers';
import type { Reader } from '../findings/news';
import { LARGEST_BELIEVABLE_GAIN } from '../findings/records';
import { plateauIn } from '../findings/stalls';
import { figure, say } from '../prose/fact';
import { atLoad, dateOf, dateText, setsText, withSets } from '../prose/figures';
import { bestShowing, repsIn, weeklyBests, type Showing } from '../study/showing';
import { previousOf, type LiftStudy } from '../study/study';

// How a lift's week compares with the weeks before it.

const USUAL_OF_WEEKS = { most: 4, least: 3 };
/** About the day-to-day scatter of a trained lifter's best set. */
const NOISE = 0.05;
/** Top sets that differ by more reps than this belong to different kinds of day. */
const COMPARABLE_REPS = 4;
const NEAR_PEAK = 0.98;
const SHORTEST_RUN = 3;

function usualStrengthOf({ earlier }: LiftStudy) {
  const recent = weeklyBests(earlier).slice(-USUAL_OF_WEEKS.most);
  return recent.length >= USUAL_OF_WEEKS.least
    ? median(recent.map(({ strength }) => strength))
    : undefined;
}

/** How many weeks running, up to this one, stand to the week before as `holds` asks. */
function runOf({ earlier, best }: LiftStudy, holds: (week: Showing, before: Showing) => boolean) {
  const weeks = [...weeklyBests(earlier), best].reverse();
  return weeks.findIndex((week, back) => {
    const before = weeks[back + 1];
    return !before || !holds(week, before);
  });
}

const percentUnder = (strength: number, mark: number) =>
  `${formatNumber(100 * (1 - strength / mark))}%`;

/** Another machine, or another kind of day. */
const isFarUnder = (strength: number, mark: number) =>
  LARGEST_BELIEVABLE_GAIN ** 2 * strength < mark;

function loadGain(previous: Showing, { best, context }: LiftStudy) {
  const [from, to] = [previous.heaviest, best.heaviest];
  const holds = best.outing
    ? wasMade(best.outing)
    : best.strength > previous.strength && from.reps - to.reps <= COMPARABLE_REPS;
  const change = `from ${load(from.weightKg, context)} to ${load(to.weightKg, context)}`;
  return holds && say`${figure('change', change)}`;
}

function repGain(previous: Showing, { best, context }: LiftStudy) {
  const { weightKg } = best.heaviest;
  if (!isSameWeight(previous.heaviest.weightKg, weightKg)) return false;
  const isSameWork =
    best.sets.length === previous.sets.length &&
    [...best.sets, ...previous.sets].every((set) => isSameWeight(set.weightKg, weightKg));
  const reps = isSameWork
    ? repsIn(best) - repsIn(previous)
    : best.heaviest.reps - previous.heaviest.reps;
  const isOneSet = best.sets.length === 1;
  const count = countOf(reps, isSameWork && !isOneSet && reps > 1 ? 'total rep' : 'rep');
  const where = isSameWork || isOneSet ? '' : ' on the top set';
  return reps > 0 && say`by ${figure('reps', count + where)}${atLoad(weightKg, context)}`;
}

function contextOfGain(lift: LiftStudy) {
  const plateau = plateauIn(lift);
  if (plateau)
    return say`though it has had no new best since ${dateOf(plateau.since, lift.period)}`;
  const run = runOf(lift, (week, before) => week.strength > before.strength);
  return run >= SHORTEST_RUN && say`and has now risen ${figure('count', `${run} times running`)}`;
}

/** Without a plan to go by, getting back to the usual after a light week is no gain. */
export const gain: Reader = (lift) => {
  const [previous, { best, setup }] = [previousOf(lift), lift];
  if (!previous || best.strength > LARGEST_BELIEVABLE_GAIN * previous.strength) return undefined;
  if (!best.outing && best.strength < (usualStrengthOf(lift) ?? 0)) return undefined;
  const isHeavier = isHarderLoad(best.heaviest.weightKg, previous.heaviest.weightKg, setup.loading);
  const detail = (isHeavier ? loadGain : repGain)(previous, lift);
  return detail ? { kind: 'gain', weight: 60, verb: say`went up`, detail } : undefined;
};

/** For main lifts only, since it asks the coach for the lift's status. */
export const gainInContext: Reader = (lift) => {
  const reading = gain(lift);
  return reading && { ...reading, context: contextOfGain(lift) };
};

/** A lighter day that the plan asked for is no dip. */
export const dip: Reader = (lift) => {
  const { outing, strength } = lift.best;
  const usual = usualStrengthOf(lift);
  const wasPlanned =
    outing && !isHarderLoad(outing.target.baseKg, outing.loadKg, lift.setup.loading);
  if (!usual || wasPlanned || strength > usual * (1 - NOISE)) return undefined;
  const previous = previousOf(lift)?.strength ?? usual;
  // Better than last time is on the way back.
  if (strength > previous || isFarUnder(strength, usual)) return undefined;
  const isSecond = previous <= usual * (1 - NOISE);
  return {
    kind: 'dip',
    weight: isSecond ? 70 : 50,
    verb: say`was below its usual estimated strength`,
    detail: say`by ${figure('change', percentUnder(strength, usual))}`,
    context: isSecond ? say`for the second time running` : say`but a single week is not a trend`,
  };
};

const hasSameTopSet = ({ strongest: a }: Showing, { strongest: b }: Showing) =>
  isSameWeight(a.weightKg, b.weightKg) && a.reps === b.reps;

export const repeat: Reader = (lift) => {
  const repeats = runOf(lift, hasSameTopSet);
  if (repeats === 0) return undefined;
  const weeks = figure('count', `${repeats + 1} weeks of training`);
  return {
    kind: 'repeat',
    weight: 24 + repeats,
    verb: say`held its top set`,
    detail: withSets([lift.best.strongest], lift.context),
    context: repeats + 1 >= SHORTEST_RUN && say`unchanged over ${weeks}`,
  };
};

/** Where an ordinary week leaves the lift, and so what there is to beat. */
export const offBest: Reader = ({ earlier, best, context, period }) => {
  const peak = bestShowing(weeklyBests(earlier));
  if (
    !peak ||
    best.strength > NEAR_PEAK * peak.strength ||
    isFarUnder(best.strength, peak.strength)
  )
    return undefined;
  const mark = `${setsText([peak.strongest], context)} on ${dateText(peak.date, period)}`;
  return {
    kind: 'offBest',
    weight: 18,
    verb: say`was under its recent peak`,
    detail: say`by ${figure('change', `${percentUnder(best.strength, peak.strength)} (${mark})`)}`,
  };
};
