import { clamp, sum } from '../arithmetic';
import type { LocalDate } from '../calendar';
import { maxBy } from '../collections';
import type { Performance } from '../logbook/logbook';
import { daysBefore, loadOf, type Lift } from './forecast-days';

export interface ForecastQuery extends Lift {
  /** Only earlier days are read. */
  date: LocalDate;
  weightKg: number;
}

/** What to expect of the first set at a weight. */
export interface Forecast {
  reps: number;
  /** Whole reps, both included, that hold about 80% of outcomes. */
  low: number;
  high: number;
  /** The chance of at least `reps`. */
  chanceOf(reps: number): number;
}

const MIN_DAYS = 3;

export function forecastOf(
  history: readonly Performance[],
  query: ForecastQuery,
): Forecast | undefined {
  const days = daysBefore(history, query.date, 12);
  if (days.length < MIN_DAYS) return undefined;
  const load = loadOf(query.weightKg, query);
  const votes = days.flatMap(({ sets }, index) => {
    const top = maxBy(sets, (set) => loadOf(set.weightKg, query));
    if (!top) return [];
    const gap = Math.log(load / loadOf(top.weightKg, query));
    return { reps: top.reps + (top.repsLeft ?? 0) - 15 * gap, weight: 1.6 ** index };
  });
  const centre =
    sum(votes.map((vote) => vote.reps * vote.weight)) / sum(votes.map((vote) => vote.weight));
  const whole = (reps: number) => clamp(Math.round(reps), 0, 100);
  return {
    reps: whole(centre),
    low: whole(centre - 1.3),
    high: whole(centre + 1.3),
    chanceOf: (reps) => 1 / (1 + Math.exp((reps - 0.5 - centre) / 0.8)),
  };
}
