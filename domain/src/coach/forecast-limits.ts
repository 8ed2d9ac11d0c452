import { lastOf } from '../collections';
import { fellShort } from './forecast-days';
import { chanceAround, repsLostTo, type Model, type Odds, type TopSets } from './forecast-votes';

/** An answer of four reps left stands for four or more. */
const OPEN_ENDED = 4;
/** Lifters underestimate their reps left by about one. */
const UNDERESTIMATE = 1;
/** What may have been left in a set that stopped at its target, with no word on effort. */
const AT_TARGET = { least: 1, most: 4 };

/** The reps that were possible in a day's top set, where its effort or its target tells. */
function possibleReps({ first, later }: TopSets) {
  const telling = lastOf(
    [first, ...later].filter((set) => set.repsLeft !== undefined || fellShort(set)),
  );
  if (telling) {
    const left = telling.repsLeft ?? 0;
    const least = Math.max(first.reps, telling.reps + left);
    return { least, most: least + UNDERESTIMATE + (left >= OPEN_ENDED ? OPEN_ENDED : 0) };
  }
  if (first.targetReps === undefined) return undefined;
  return { least: first.reps + AT_TARGET.least, most: first.reps + AT_TARGET.most };
}

/**
 * A free log shows what the athlete chose to do. A set with a target or an effort also shows what
 * they could do, and the 1RM formula carries that to another load as a floor and a ceiling.
 */
export function limitsAfter(
  top: TopSets,
  { load, daysOff }: { load: number; daysOff: number },
  model: Model,
): { floor: Odds; ceiling: Odds } {
  const possible = possibleReps(top);
  if (!possible) return { floor: () => 0, ceiling: () => 1 };
  const oddsFrom = (reps: number) =>
    chanceAround(
      ((30 + reps) * top.load) / load - 30 - repsLostTo(daysOff, model),
      top.first.reps,
      model,
    );
  return { floor: oddsFrom(possible.least), ceiling: oddsFrom(possible.most) };
}
