import { groupBy, lastOf } from '../../collections';
import { EPLEY_REPS } from '../../loads/one-rep-max';
import { MOST_REPS_LEFT } from '../../schema/session';
import { gaveOut } from '../lift-day';
import type { TopSets } from './top-sets';
import {
  chanceAround,
  feltRatio,
  repsLostTo,
  type ComingSet,
  type Model,
  type Odds,
} from './votes';

interface Limits {
  floor: Odds;
  ceiling: Odds;
}

const LATEST_DAYS = 4;
/** Lifters underestimate their reps left by about one, and the first set is the freshest. */
const HEADROOM = 2;
/** What may have been left in a set that stopped at its target, with no word on effort. */
const AT_TARGET = { least: 1, most: 3 };

/** What a set without a target may have had left. With less, real logs are forecast worse. */
const FREE_HEADROOM = 4;

/** The reps that were possible in a day's top set. */
function possibleReps({ first, later }: TopSets) {
  const telling = lastOf(
    [first, ...later].filter((set) => set.repsLeft !== undefined || gaveOut(set)),
  );
  if (!telling) return { least: first.reps + AT_TARGET.least, most: first.reps + AT_TARGET.most };
  const left = telling.repsLeft ?? 0;
  const least = Math.max(first.reps, telling.reps + left);
  return { least, most: least + HEADROOM + (left >= MOST_REPS_LEFT ? MOST_REPS_LEFT : 0) };
}

function limitsOfDay(top: TopSets, { load, daysOff }: ComingSet, model: Model): Limits {
  const oddsFrom = (reps: number) => {
    const byFormula = ((EPLEY_REPS + reps) * top.load) / load - EPLEY_REPS;
    return chanceAround(byFormula - repsLostTo(daysOff, model), top.first.reps, model);
  };
  const { least, most } = possibleReps(top);
  return { floor: oddsFrom(least), ceiling: oddsFrom(most) };
}

function outerCeiling(tops: readonly TopSets[], { load }: ComingSet, model: Model) {
  const mostIn = (top: TopSets) => Math.max(top.first.reps + FREE_HEADROOM, possibleReps(top).most);
  const most = Math.max(
    ...tops.map((top) => (EPLEY_REPS + mostIn(top)) * feltRatio(top.load, load) - EPLEY_REPS),
  );
  return chanceAround(most, Math.max(0, most), model);
}

/**
 * A free log shows what the athlete chose to do. A set with a target also shows what they could do,
 * and the 1RM formula carries that to another load as a floor and a ceiling. A lift that is planned
 * heavy on one day and light on another gets the wider limits of the two.
 */
export function limitsAfter(
  newestFirst: readonly TopSets[],
  attempt: ComingSet,
  model: Model,
): Limits {
  if (newestFirst[0]?.first.targetReps === undefined)
    return { floor: () => 0, ceiling: outerCeiling(newestFirst, attempt, model) };
  const planned = newestFirst
    .slice(0, LATEST_DAYS)
    .filter(({ first }) => first.targetReps !== undefined);
  const limits = [...groupBy(planned, ({ first }) => first.plannedId).values()].flatMap(
    ([newest]) => (newest ? limitsOfDay(newest, attempt, model) : []),
  );
  return {
    floor: (reps) => Math.min(...limits.map(({ floor }) => floor(reps))),
    ceiling: (reps) => Math.max(...limits.map(({ ceiling }) => ceiling(reps))),
  };
}
