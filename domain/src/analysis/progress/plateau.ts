import { dayNumber, type LocalDate } from '../../calendar';
import type { Level } from '../../schema/athlete';
import { fellShort, type LiftDay } from '../lift-day';
import { lastBest, LEAST_GAIN } from './gain';
import { trendThrough } from './trend';

/** The evidence for a plateau. */
export interface Plateau {
  /** The day of the best that has stood since. */
  since: LocalDate;
  /** Whole weeks since then. */
  weeks: number;
  /** Attempts since then. */
  sessions: number;
}

export const WEEKS_WITHOUT_BEST: Record<Level, number> = { intermediate: 6, advanced: 10 };
const LEAST_SESSIONS = 6;
const LONGEST_GAP_DAYS = 14;
const LATEST_DAYS = 3;

/** Any kind of day is attendance. */
function isRegular(days: readonly LiftDay[], first: number, today: number) {
  const marks = [first, ...days.map(({ day }) => day).filter((day) => day >= first), today];
  return marks.every((day, place) => day - (marks[place - 1] ?? day) <= LONGEST_GAP_DAYS);
}

/** Whoever has just climbed back to their best without a miss is more likely to pass it than stuck. */
function isBackAtBest(attempts: readonly LiftDay[], best: LiftDay) {
  const isAtBest = ({ strength }: LiftDay) => strength * LEAST_GAIN >= best.strength;
  return (
    !attempts.every(isAtBest) &&
    attempts.slice(-LATEST_DAYS).some((day) => isAtBest(day) && !day.work.some(fellShort))
  );
}

/** No best for weeks of one stretch, in spite of regular training, and no sign that one is coming. */
export function plateauIn(
  days: readonly LiftDay[],
  attempts: readonly LiftDay[],
  date: LocalDate,
  level: Level,
): Plateau | undefined {
  // The day itself has been lived, so the weeks run to its end.
  const today = dayNumber(date) + 1;
  const first = today - 7 * WEEKS_WITHOUT_BEST[level];
  const best = lastBest(attempts)?.to ?? attempts[0];
  if (!best || best.day > first || !isRegular(days, first, today)) return undefined;
  const sessions = attempts.length - 1 - attempts.indexOf(best);
  if (sessions < LEAST_SESSIONS) return undefined;

  const recent = attempts.filter(({ day }) => day >= first);
  const trend = trendThrough(recent);
  if (!trend || trend.direction === 'rising' || isBackAtBest(recent, best)) return undefined;
  return { since: best.date, weeks: Math.floor((today - best.day) / 7), sessions };
}
