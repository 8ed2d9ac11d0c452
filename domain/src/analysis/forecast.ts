import { dayNumber, type LocalDate } from '../calendar';
import { loadOf } from '../loads/lift-load';
import { MAX_REPS } from '../schema/fields';
import { limitsAfter } from './forecast/limits';
import { topSetsBefore, type TopSets } from './forecast/top-sets';
import { FITTED_MODEL, oddsByVote, type Odds } from './forecast/votes';
import type { LiftLog } from './lift-log';

export interface ForecastQuery {
  /** The log's own, unless given. Only earlier days are read. */
  date?: LocalDate;
  weightKg: number;
  /** Where the athlete will stop. Neither the likely reps nor the range go beyond it. */
  targetReps?: number;
}

/** What to expect of the first set at a weight. */
export interface Forecast {
  reps: number;
  /** Whole reps, both included, that hold about 80% of outcomes. */
  low: number;
  high: number;
  /** The chance of at least `reps`, for an athlete who goes for them. */
  chanceOf(reps: number): number;
}

const MIN_DAYS = 3;
const RANGE_SHARE = 0.8;
/** Beyond this share of a load, that load tells nothing. */
const REACH = 0.5;

/** The chance of so many reps at the queried load, for an athlete who goes for `aim`. */
export function oddsOf(log: LiftLog, query: ForecastQuery, model = FITTED_MODEL) {
  const { date = log.date, weightKg } = query;
  const load = loadOf(weightKg, log.setup);
  const telling = (tops: TopSets[]) =>
    tops.length >= MIN_DAYS && tops.some((top) => Math.abs(load / top.load - 1) <= REACH)
      ? tops
      : undefined;
  // An athlete who loads the weight of a seeming slip again had meant it.
  const tops = telling(topSetsBefore(log, date, false)) ?? telling(topSetsBefore(log, date, true));
  const last = tops?.[0];
  if (!tops || !last) return undefined;

  const attempt = { load, daysOff: dayNumber(date) - last.day };
  const voted = oddsByVote(tops, attempt, model);
  const { floor, ceiling } = limitsAfter(tops, attempt, model);
  const chanceOf = (reps: number, aim: number) =>
    reps <= 0 ? 1 : Math.min(ceiling(reps), Math.max(voted(reps), reps <= aim ? floor(reps) : 0));
  return { chanceOf, lastReps: last.first.reps };
}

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

/** Nothing with fewer than three full days, or for a load far from all that were lifted lately. */
export function forecastOf(
  log: LiftLog,
  query: ForecastQuery,
  model = FITTED_MODEL,
): Forecast | undefined {
  const odds = oddsOf(log, query, model);
  if (!odds) return undefined;
  const { chanceOf, lastReps } = odds;
  const aim = query.targetReps ?? lastReps;
  const known: number[] = [];
  const outcome: Odds = (reps) =>
    reps > (query.targetReps ?? MAX_REPS) ? 0 : (known[reps + 1] ??= chanceOf(reps, aim));

  const reps = medianOf(outcome, lastReps);
  return { reps, ...rangeAround(outcome, reps), chanceOf: (count) => chanceOf(count, count) };
}
