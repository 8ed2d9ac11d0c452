import { dayNumber, type LocalDate } from '../calendar';
import { lastOf } from '../collections';
import { isHarderLoad, loadOf, type Lifted } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import { isCountedInReps } from '../logbook/sets';
import { repsAt } from '../prescription/difficulty';
import { MOST_REPS_LEFT, type SetLog } from '../schema/session';
import { inHandAfter, LATER_SET_MODEL, laterSetOdds, LEFT_AT_TARGET } from './forecast/later-sets';
import { limitsAfter } from './forecast/limits';
import { forecastFromOdds, type Forecast } from './forecast/outcome';
import { topSetsBefore, type TopSets } from './forecast/top-sets';
import { chanceAround, FITTED_MODEL, oddsByVote } from './forecast/votes';
import { showsLimit } from './lift-day';
import type { LiftLog } from './lift-log';
import { strengthNow } from './strength';

export { inHandAfter };
export type { Forecast };

export interface ForecastQuery {
  /** The log's own, unless given. Only earlier days are read. */
  date?: LocalDate;
  weightKg: number;
  /** Where the athlete will stop. Neither the likely reps nor the range go beyond it. */
  targetReps?: number;
}

const MIN_DAYS = 3;
/** Beyond this share of a load, that load tells nothing. */
const REACH = 0.5;
/** The 1RM formula says nothing of longer sets. */
const MOST_FORECAST_REPS = 40;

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

/** For the day's top set. Nothing with fewer than three days, or for a load far from all of them. */
export function forecastOf(log: LiftLog, query: ForecastQuery, model = FITTED_MODEL) {
  const odds = oddsOf(log, query, model);
  return odds && forecastFromOdds(odds.chanceOf, odds.lastReps, query.targetReps);
}

export interface NextSetQuery extends ForecastQuery {
  /** Today's lifted sets of the exercise, in the order done and without marked warm-ups. */
  today: readonly SetLog[];
  /** The rest since the last of them, taken or planned. */
  restSec?: number;
  /** For as many reps as possible. */
  isOpen?: boolean;
  /** Its load is a share of a max, and may be far from any that the athlete is in the habit of. */
  isOnMax?: boolean;
}

export interface NextSetForecast extends Forecast {
  /**
   * What the athlete has in them for this set, as unrounded reps at the last set's weight. Only once
   * that set was rated or showed a limit. `weightForReps` turns it into a load for any reps or effort.
   */
  inHand?: Lifted;
}

/** Habit says only where an athlete tends to stop, at the loads that they tend to use. */
function forecastByStrength(log: LiftLog, { weightKg, targetReps }: ForecastQuery) {
  const best = strengthNow(log)?.from.best;
  if (!best) return undefined;
  const left = best.repsLeft ?? (showsLimit(best) ? 0 : LEFT_AT_TARGET);
  const reps = repsAt({ ...best, reps: best.reps + left }, weightKg, log.setup);
  if (reps > MOST_FORECAST_REPS) return undefined;
  const odds = chanceAround(reps, reps, FITTED_MODEL);
  return forecastFromOdds((count) => (count <= 0 ? 1 : odds(count)), Math.round(reps), targetReps);
}

/** For any set of a session, from the sets before it. Nothing for a hold or a carry. */
export function forecastNextSet(
  log: LiftLog,
  query: NextSetQuery,
  model = LATER_SET_MODEL,
): NextSetForecast | undefined {
  const { today, weightKg, restSec, targetReps, isOpen, isOnMax } = query;
  const last = lastOf(today);
  const asTopSet = () => (isOpen || isOnMax ? forecastByStrength : forecastOf)(log, query);
  if (!last) return asTopSet();
  if (!isCountedInReps(last)) return undefined;
  const inHand = inHandAfter(last, restSec);
  // On the way up to a heavier or an open set, the sets so far say less than earlier days do.
  const isOnTheWayUp = today.every(
    (set) =>
      isHarderLoad(weightKg, set.weightKg, log.setup.loading) ||
      (isOpen && isSameWeight(weightKg, set.weightKg)),
  );
  if (isOnTheWayUp && (!inHand || last.repsLeft === MOST_REPS_LEFT)) {
    const top = asTopSet();
    if (top || !inHand) return top && { ...top, inHand };
  }
  return {
    ...forecastFromOdds(laterSetOdds(log, query, last, model), last.reps, targetReps),
    inHand,
  };
}
