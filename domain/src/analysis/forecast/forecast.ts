import { dayNumber, type LocalDate } from '../../calendar';
import { maxBy } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { Performance } from '../../logbook/logbook';
import { MAX_REPS } from '../../schema/fields';
import type { SetLog } from '../../schema/session';
import { daysBefore, type LoggedDay } from './forecast-days';
import { loadOf, type Lift } from '../../loads/lift-load';
import { limitsAfter } from './forecast-limits';
import { FITTED_MODEL, oddsByVote, type Odds, type TopSets } from './forecast-votes';

export interface ForecastQuery extends Lift {
  /** Only earlier days are read. */
  date: LocalDate;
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
const DAYS_READ = 12;
const RANGE_SHARE = 0.8;
/** Beyond this share of a load, that load tells nothing. */
const REACH = 0.5;

/** A heavy single added after the planned sets is not what the next session will repeat. */
function topSetsOf({ day, sets: lifted }: LoggedDay, lift: Lift): TopSets {
  const work = lifted.filter(({ kind }) => kind === 'work');
  const sets = work.length ? work : lifted;
  const { weightKg } = maxBy(sets, (set) => loadOf(set.weightKg, lift)) as SetLog;
  const [first, ...later] = sets.filter((set) => isSameWeight(set.weightKg, weightKg));
  return { day, load: loadOf(weightKg, lift), first: first as SetLog, later };
}

/** Newest first, if they are enough to speak of the queried load. */
function tellingTops(days: readonly LoggedDay[], query: ForecastQuery) {
  const tops = days.map((day) => topSetsOf(day, query)).reverse();
  const load = loadOf(query.weightKg, query);
  const isWithinReach = tops.some((top) => Math.abs(load / top.load - 1) <= REACH);
  return tops.length >= MIN_DAYS && isWithinReach ? tops : undefined;
}

/** The chance of so many reps at the queried load, for an athlete who goes for `aim`. */
export function oddsOf(
  history: readonly Performance[],
  query: ForecastQuery,
  model = FITTED_MODEL,
) {
  const tops =
    tellingTops(daysBefore(history, query.date, DAYS_READ, query), query) ??
    // An athlete who loads the weight of a seeming slip again had meant it.
    tellingTops(daysBefore(history, query.date, DAYS_READ), query);
  const last = tops?.[0];
  if (!tops || !last) return undefined;

  const attempt = {
    load: loadOf(query.weightKg, query),
    daysOff: dayNumber(query.date) - last.day,
  };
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
  history: readonly Performance[],
  query: ForecastQuery,
  model = FITTED_MODEL,
): Forecast | undefined {
  const odds = oddsOf(history, query, model);
  if (!odds) return undefined;
  const { chanceOf, lastReps } = odds;
  const aim = query.targetReps ?? lastReps;
  const known: number[] = [];
  const outcome: Odds = (reps) =>
    reps > (query.targetReps ?? MAX_REPS) ? 0 : (known[reps + 1] ??= chanceOf(reps, aim));

  const reps = medianOf(outcome, lastReps);
  return { reps, ...rangeAround(outcome, reps), chanceOf: (count) => chanceOf(count, count) };
}
