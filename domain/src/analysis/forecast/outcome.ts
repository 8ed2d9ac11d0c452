import { MAX_REPS } from '../../schema/fields';
import type { Odds } from './votes';
/** What to expect of a set. */
export interface Forecast {
  reps: number;
  /** Whole reps, both included, that hold about 80% of outcomes. */
  low: number;
  high: number;
  /** The chance of at least `reps`, for an athlete who goes for them. */
  chanceOf(reps: number): number;
}

/** The chance of at least `reps`, for an athlete who goes for `aim`. */
export type AimedOdds = (reps: number, aim: number) => number;

const RANGE_SHARE = 0.8;

/** The most reps that are at least as likely as not. */
function medianOf(odds: Odds, guess: number) {
  let reps = guess;
  while (odds(reps) < 0.5) reps--;
  while (odds(reps + 1) >= 0.5) reps++;
  return reps;
}

/** Widens from the median towards the likelier side for as long as that comes closer to 80%. */
function rangeAround(odds: Odds, median: number) {
  const within = (low: number, high: number) => odds(low) - odds(high + 1);
  let [low, high] = [median, median];
  let held = within(low, high);
  for (;;) {
    const [withLower, withHigher] = [within(low - 1, high), within(low, high + 1)];
    const wider = Math.max(withLower, withHigher);
    if (wider <= held || wider - RANGE_SHARE >= RANGE_SHARE - held) return { low, high };
    if (withLower >= withHigher) low--;
    else high++;
    held = wider;
  }
}

/** What `odds` come to for an athlete who stops at `targetReps`, and last did `lastReps`. */
export function forecastFromOdds(odds: AimedOdds, lastReps: number, targetReps?: number): Forecast {
  const known: number[] = [];
  const outcome: Odds = (reps) =>
    reps > (targetReps ?? MAX_REPS) ? 0 : (known[reps + 1] ??= odds(reps, targetReps ?? lastReps));
  const reps = medianOf(outcome, lastReps);
  return { reps, ...rangeAround(outcome, reps), chanceOf: (count) => odds(count, count) };
}
