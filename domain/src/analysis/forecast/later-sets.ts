import { clamp, sum } from '../../arithmetic';
import { maxBy } from '../../collections';
import { loadOf, type Lift, type Lifted } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { repsAt } from '../../prescription/difficulty';
import { MOST_REPS_LEFT, type SetLog } from '../../schema/session';
import type { NextSetQuery } from '../forecast';
import { gaveOut, isSetAside, showsLimit } from '../lift-day';
import { lastDays, type LiftLog } from '../lift-log';
import type { AimedOdds } from './outcome';
import { chanceAround, feltRatio } from './votes';
/** The fitted numbers for sets after the first. `npm run backtest -- DIR --fit` derives them. */
export const LATER_SET_MODEL = {
  /** The share of a vote that goes to exactly its reps. */
  habit: 0.62,
  /** How widely the rest of it is spread, as in the first set's model. */
  spread: 0.058,
  /** The discount, in log odds, for each place that a set stood from this one after the top set. */
  place: 0.36,
  /** The discount for each unit by which the log of the change in weight differed. */
  change: 6.7,
  /** The discount where one set kept its weight and the other did not. */
  kept: 1.5,
  /** The discount for each unit in the log ratio of the reps in the sets before. */
  reps: 6.7,
  /** Reps gained for each unit in the log of a drop in weight. Lifters take a third of what they could. */
  gain: 11,
  /** The weight of the one vote that needs no history: the set before, again. */
  repeat: 0.21,
};

export type LaterSetModel = typeof LATER_SET_MODEL;

/** A set that came after its day's top set, and the set before it. */
interface Step {
  place: number;
  before: Lifted;
  weightKg: number;
}

const DAYS_READ = 8;
/** Sets further than this from the place in question have next to no vote. */
const PLACES_READ = 3;
/** Keeps the ratio of a single to a double from outweighing all else. */
const BASE_REPS = 3;
/** The share of its reps that a set at the limit takes from the next, after `restSec`. */
const FADE = { share: 0.12, restSec: 150, least: 0.5, most: 2.5 };
/** Lifters underestimate their reps left by about one, and a failed rep was half made. */
const HEADROOM = { rated: 1.5, short: 0.5 };
/** What a set that stopped at its target had left, at the least. */
export const LEFT_AT_TARGET = 1;

const fadeAfter = (restSec: number = FADE.restSec) =>
  FADE.share * clamp(FADE.restSec / Math.max(1, restSec), FADE.least, FADE.most);

/** The reps that a further set at the same weight has in it, if `last` tells. */
export function inHandAfter(last: SetLog, restSec?: number): Lifted | undefined {
  if (last.repsLeft === undefined && !showsLimit(last)) return undefined;
  const left = last.repsLeft ?? 0;
  return { weightKg: last.weightKg, reps: last.reps * (1 - fadeAfter(restSec)) + left };
}

function stepsIn(sets: readonly SetLog[], lift: Lift) {
  const top = sets.indexOf(maxBy(sets, (set) => loadOf(set.weightKg, lift)) as SetLog);
  return sets.slice(top + 1).map(({ weightKg, reps }, place) => {
    return { place, before: sets[top + place] as SetLog, weightKg, reps };
  });
}

/** Each like step, of today or of a recent day, votes for the reps that followed it. */
function oddsByLikeSteps(log: LiftLog, query: NextSetQuery, last: SetLog, model: LaterSetModel) {
  const { setup } = log;
  const { today, weightKg, restSec } = query;
  const todays = stepsIn(today, setup);
  const next: Step = { place: todays.length, before: last, weightKg };
  const dropIn = ({ before, weightKg: kg }: Step) =>
    Math.log(feltRatio(loadOf(before.weightKg, setup), loadOf(kg, setup)));
  const isKept = (step: Step) => isSameWeight(step.before.weightKg, step.weightKg);
  const drop = dropIn(next);
  // The votes know the usual rest, so only a departure from it counts.
  const unrested = restSec && last.restSec ? fadeAfter(restSec) - fadeAfter(last.restSec) : 0;

  const votes = lastDays(log, DAYS_READ)
    .filter((day) => !isSetAside(day))
    .flatMap(({ work }) => stepsIn(work, setup))
    .concat(todays)
    .filter(({ place }) => Math.abs(place - next.place) <= PLACES_READ)
    .map((step) => {
      const further = drop - dropIn(step);
      const unlike =
        model.place * Math.abs(step.place - next.place) +
        model.change * Math.abs(further) +
        model.kept * Number(isKept(step) !== isKept(next)) +
        model.reps * Math.abs(Math.log((last.reps + BASE_REPS) / (step.before.reps + BASE_REPS)));
      // At one weight, a set follows the set before. After a change it has a number of its own.
      const follows = isKept(next) ? last.reps - step.before.reps : 0;
      return { weight: Math.exp(-unlike), reps: step.reps + follows, further };
    })
    .concat({ weight: model.repeat, reps: last.reps, further: drop })
    .map(({ weight, reps, further }) => {
      const moved = model.gain * further - unrested * last.reps;
      return {
        weight,
        reps: Math.round(reps + moved),
        scatter: chanceAround(reps + moved, last.reps, model),
      };
    });

  const total = sum(votes.map(({ weight }) => weight));
  return (reps: number) => {
    let ayes = 0;
    for (const vote of votes)
      ayes +=
        vote.weight *
        ((reps <= vote.reps ? model.habit : 0) + (1 - model.habit) * vote.scatter(reps));
    return ayes / total;
  };
}

/** What the athlete tends to do next, bounded by what the last set shows that they can. */
export function laterSetOdds(
  log: LiftLog,
  query: NextSetQuery,
  last: SetLog,
  model: LaterSetModel,
): AimedOdds {
  const { weightKg, restSec, targetReps } = query;
  const voted = oddsByLikeSteps(log, query, last, model);
  const around = (set: Lifted, more = 0) =>
    chanceAround(repsAt({ ...set, reps: set.reps + more }, weightKg, log.setup), last.reps, model);
  const inHand = inHandAfter(last, restSec);
  const least = inHand ?? (inHandAfter({ ...last, repsLeft: LEFT_AT_TARGET }, restSec) as Lifted);
  const floor = targetReps === undefined ? () => 0 : around(least);
  const isRated = (last.repsLeft ?? MOST_REPS_LEFT) < MOST_REPS_LEFT;
  const headroom = gaveOut(last) ? HEADROOM.short : isRated && HEADROOM.rated;
  const ceiling = headroom ? around(least, headroom) : () => 1;
  return (reps, aim) =>
    reps <= 0 ? 1 : Math.min(ceiling(reps), Math.max(voted(reps), reps <= aim ? floor(reps) : 0));
}
