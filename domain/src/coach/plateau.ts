import { dayNumber, type LocalDate } from '../calendar';
import { maxBy } from '../collections';
import type { Performance } from '../logbook/logbook';
import type { Level } from '../schema/athlete';
import { daysBefore, type Lift } from './forecast-days';
import { strengthOn, trendOf } from './trend';

export interface PlateauQuery extends Lift {
  /** Only earlier days are read. */
  date: LocalDate;
  level: Level;
}

/** The evidence for a plateau. */
export interface Plateau {
  /** The day of the best that has stood since. */
  since: LocalDate;
  /** Whole weeks since then. */
  weeks: number;
  /** Full sessions since then. */
  sessions: number;
}

export function plateauOf(
  history: readonly Performance[],
  query: PlateauQuery,
): Plateau | undefined {
  const days = daysBefore(history, query.date, 60);
  const best = maxBy(days, (day) => strengthOn(day, query));
  if (!best) return undefined;
  const sessions = days.length - 1 - days.indexOf(best);
  const weeks = Math.floor((dayNumber(query.date) - best.day) / 7);
  if (sessions < 6 || weeks < (query.level === 'advanced' ? 10 : 6)) return undefined;
  if (trendOf(history, { first: best.date, last: query.date }, query)?.direction === 'rising')
    return undefined;
  return { since: best.date, weeks, sessions };
}

export const isPlateau = (history: readonly Performance[], query: PlateauQuery) =>
  plateauOf(history, query) !== undefined;
