import { mean } from '../../arithmetic';
import { compact, maxBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { amountOf } from '../../prescription/amount';
import { isLoadedAlike } from '../../prescription/compare';
import { directionOf } from '../../prescription/difficulty';
import { isAttempts, liftsItsBase } from '../../prescription/scheme';
import type { Loading } from '../../schema/exercise';
import { wasMade } from '../judged-day';
import {
  hadOpenSet,
  hasTargets,
  isSetAside,
  isTypical,
  type JudgedDay,
  type LiftDay,
} from '../lift-day';
import { askedEffort, repsLeftOn, stoppedEarly, strengthWith } from './effort';
import type { Stretch } from './stretch';

/** A day that did more than all before it in its stretch, and the day that it passed. */
export interface Gain {
  from: LiftDay;
  to: LiftDay;
}

/** A smaller difference is a conversion or a trade of weight for reps. */
export const LEAST_GAIN = 1.005;
/** Under an older best, a stretch sets new ones by luck, so they have to clear a day's scatter. */
const LEAST_REGAIN = 1.04;
/** Whole reps hide up to one, so fewer of them at more weight must gain about half a rep's worth. */
const LEAST_GAIN_IN_TRADE = 1.015;
/** A rep a set, and a hair for the rounding of a mean. */
const SETBACK_REPS = 1.01;

const asDone = (day: LiftDay) =>
  hasTargets(day)
    ? { weightKg: day.loadKg, reps: mean(day.sets.map((set) => amountOf(set))) ?? 0 }
    : { weightKg: day.top.weightKg, reps: amountOf(day.top) };

function lastToPass<Day extends LiftDay>(
  days: readonly Day[],
  passes: (day: Day, mark: Day) => boolean,
) {
  let mark = days[0];
  let gain: Gain | undefined;
  for (const day of days) {
    if (!mark || !passes(day, mark)) continue;
    gain = { from: mark, to: day };
    mark = day;
  }
  return gain;
}

/** It went for all the reps or all the weight that it could, so its best set says what it gained. */
const wentAllOut = (day: JudgedDay) =>
  day.strength > 0 && (hadOpenSet(day) || isAttempts(day.target));

/** Other percentages of a max that is no higher are the program's doing, and not the athlete's. */
const isOtherWeek = ({ plan }: JudgedDay, { plan: before }: JudgedDay, loading: Loading) =>
  !liftsItsBase(plan) &&
  !isHarderLoad(plan.baseKg, before.baseKg, loading) &&
  !isLoadedAlike(plan, before);

/** One plan entry's sets stop at targets that only a step moves, so a best set is no news of it. */
export const gainsBySteps = (days: readonly JudgedDay[], loading: Loading) =>
  days.length > 1 &&
  !days.some((day, place) => wentAllOut(day) || isOtherWeek(day, days[place - 1] ?? day, loading));

/** The last day of one plan entry that was completed with more load, or at one load with more reps. */
export function lastStepUp(days: readonly JudgedDay[], loading: Loading) {
  const made = days.filter((day) => wasMade(day) && !isSetAside(day));
  const own = made.filter((day, place) => place === 0 || isTypical(day));
  if (days.some(wentAllOut))
    return lastToPass(
      own.filter(wentAllOut),
      (day, mark) =>
        day.strength >
        mark.strength * (day.best.reps < mark.best.reps ? LEAST_GAIN_IN_TRADE : LEAST_GAIN),
    );
  return lastToPass(
    own,
    (day, mark) =>
      directionOf(asDone(mark), asDone(day), loading) === 'up' && !isOtherWeek(day, mark, loading),
  );
}

/** The last of a stretch's attempts with a new best estimated 1RM, or with a weight that is new. */
export function lastBest(attempts: readonly LiftDay[], { formerBest }: Stretch, loading: Loading) {
  const least = formerBest ? LEAST_REGAIN : LEAST_GAIN;
  const heaviest = lastToPass(attempts, (day, mark) =>
    isHarderLoad(day.top.weightKg, mark.top.weightKg, loading),
  );
  const isOldGround =
    formerBest &&
    heaviest &&
    isHarderLoad(formerBest.top.weightKg, heaviest.to.top.weightKg, loading);
  const gains = compact([
    lastToPass(attempts, (day, mark) => day.strength > mark.strength * least),
    !isOldGround && heaviest,
  ]);
  return maxBy(gains, ({ to }) => to.day);
}

/** The plan asked for more effort, and that accounts for all that was added. */
export function isEffortAlone({ from, to }: Gain) {
  if (!askedEffort(to) || stoppedEarly(to)) return false;
  const [then, now] = [repsLeftOn(from), repsLeftOn(to)];
  if (then === undefined || now === undefined || now >= then) return false;
  return strengthWith(to, now) < LEAST_GAIN_IN_TRADE * strengthWith(from, then);
}

/** More than a rep a set under the gain, at its load. */
export function hasLost({ to }: Gain, latest: LiftDay) {
  const [then, now] = [asDone(to), asDone(latest)];
  return isSameWeight(then.weightKg, now.weightKg) && then.reps - now.reps > SETBACK_REPS;
}
