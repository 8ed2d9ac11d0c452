import { isHeavier } from '../../loads/units';
import type { TopSets } from './top-sets';

/** The forecast's fitted numbers. `npm run backtest -- DIR --fit` derives them from real logs. */
export const FITTED_MODEL = {
  /** The share of a vote that goes to exactly the same reps, for an athlete who never repeats them. */
  habit: 0.37,
  /** What is added to that share for an athlete who always does. */
  habitOfRepeater: 0.46,
  /** How widely the rest of the vote is spread, for each rep of the set and `SPREAD_BASE_REPS`. */
  spread: 0.073,
  /** Reps credited for each rep by which the later sets at that weight beat the first. */
  stamina: 0.5,
  /** Reps gained from one day to the next on a new lift, divided by the days known. */
  learning: 4.2,
  /** Reps lost each time that the break since the last day doubles, from a week. */
  rust: 0.12,
  /** By how much, in log odds, a vote is discounted because its weight differs at all. */
  otherWeight: 1.09,
  /** The further discount for each unit in the log of the weights' ratio. */
  distance: 2.8,
  /** How much of `otherWeight` each rep left takes off, for a lighter set's vote in favour. */
  effort: 0.27,
};

export type Model = typeof FITTED_MODEL;

/** The set to be forecast. */
export interface ComingSet {
  load: number;
  /** Days since the last full day. */
  daysOff: number;
}

/** The chance of at least so many reps. */
export type Odds = (reps: number) => number;

const SPREAD_BASE_REPS = 7;
/** Limbs and machines have weight too, so 5 to 7 kg is a smaller jump than 100 to 140. */
const UNLOGGED_KG = 20;
const WEEK_DAYS = 7;
/** What a set is taken to have had left when the athlete did not say. */
const USUAL_REPS_LEFT = 2;

/** The chance of at least `reps`, if reps scatter around `centre` as they do after `near` reps. */
export const chanceAround = (centre: number, near: number, model: Pick<Model, 'spread'>): Odds => {
  const scale = model.spread * (near + SPREAD_BASE_REPS);
  return (reps) => 1 / (1 + Math.exp((reps - 0.5 - centre) / scale));
};

export const feltRatio = (load: number, toLoad: number) =>
  (load + UNLOGGED_KG) / (toLoad + UNLOGGED_KG);

export const repsLostTo = (daysOff: number, model: Model) =>
  model.rust * Math.log2(Math.max(1, daysOff / WEEK_DAYS));

/** The newest day counts 1, the one before it 1/2, then 1/3. */
const weightAt = (age: number) => 1 / (age + 1);

/** How often, lately, the top set had the same reps as the time before. */
function repeatRate(newestFirst: readonly TopSets[]) {
  let [repeats, all] = [0, 0];
  newestFirst.slice(1).forEach((earlier, age) => {
    all += weightAt(age);
    if (earlier.first.reps === newestFirst[age]?.first.reps) repeats += weightAt(age);
  });
  return repeats / all;
}

const staminaOf = ({ first, later }: TopSets) =>
  later.reduce((total, set) => total + set.reps - first.reps, 0) / Math.max(1, later.length);

/** 1 for a usual set, more for one taken to the limit, and down to 0 for an easy one. */
function strainOf({ first, later }: TopSets, model: Model) {
  const left = later.reduce((said, set) => set.repsLeft ?? said, first.repsLeft);
  return Math.max(0, 1 + model.effort * (USUAL_REPS_LEFT - (left ?? USUAL_REPS_LEFT)));
}

/**
 * Each past top set votes for the reps that it reached and against more. A lighter set's vote in
 * favour counts less, and so does a heavier set's vote against. That alone makes the chance fall
 * as the load or the reps rise, whatever the history.
 */
export function oddsByVote(
  newestFirst: readonly TopSets[],
  { load, daysOff }: ComingSet,
  model: Model,
): Odds {
  const habit = model.habit + model.habitOfRepeater * repeatRate(newestFirst);
  const drift = model.learning / newestFirst.length - repsLostTo(daysOff, model);
  const votes = newestFirst.map((top, age) => {
    const { reps } = top.first;
    const rise = Math.log(feltRatio(load, top.load));
    const discount = (strain: number) =>
      Math.exp(-model.otherWeight * strain - model.distance * Math.abs(rise));
    return {
      reps,
      scatter: chanceAround(reps + drift + model.stamina * staminaOf(top), reps, model),
      inFavour: weightAt(age) * (isHeavier(load, top.load) ? discount(strainOf(top, model)) : 1),
      against: weightAt(age) * (isHeavier(top.load, load) ? discount(1) : 1),
    };
  });

  return (reps) => {
    let [ayes, noes] = [0, 0];
    for (const vote of votes) {
      const share = (reps <= vote.reps ? habit : 0) + (1 - habit) * vote.scatter(reps);
      ayes += vote.inFavour * share;
      noes += vote.against * (1 - share);
    }
    return ayes / (ayes + noes);
  };
}
