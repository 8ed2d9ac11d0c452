import { addDays, dayNumber, type LocalDate } from '../calendar';
import { within } from '../logbook/sessions';
import type { Performance } from '../logbook/logbook';
import type { Level } from '../schema/athlete';
import { daysBefore, fellShort, type LoggedDay } from './forecast/forecast-days';
import type { Lift } from '../loads/lift-load';
import { strengthOn, trendThrough } from './trend';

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

const WEEKS_WITHOUT_BEST: Record<Level, number> = { intermediate: 6, advanced: 10 };
const MIN_SESSIONS = 6;
const DAYS_READ = 52;
const LONGEST_GAP_DAYS = 14;
const LATEST_DAYS = 3;
/** A smaller difference is a conversion or a trade of weight for reps, and no gain. */
const GAIN = 1.005;

/** The last day that beat all before it, and the highest strength of all. */
function standingBest(days: readonly LoggedDay[], lift: Lift) {
  let [place, strength] = [0, 0];
  days.forEach((day, index) => {
    const own = strengthOn(day, lift);
    if (own > strength * GAIN) place = index;
    strength = Math.max(strength, own);
  });
  return { place, strength };
}

/** A reduced day is attendance too. */
function isRegular(history: readonly Performance[], first: LocalDate, date: LocalDate) {
  const dates = within(history, { first, last: addDays(date, -1) }).map(
    ({ session }) => session.date,
  );
  const marks = [first, ...dates, date].map(dayNumber);
  return marks.every((day, index) => day - (marks[index - 1] ?? day) <= LONGEST_GAP_DAYS);
}

/** Whoever has just climbed back to their best without a miss is more likely to pass it than stuck. */
function isBackAtBest(days: readonly LoggedDay[], best: number, lift: Lift) {
  const isAtBest = (day: LoggedDay) => strengthOn(day, lift) * GAIN >= best;
  return (
    !days.every(isAtBest) &&
    days.slice(-LATEST_DAYS).some((day) => isAtBest(day) && !day.sets.some(fellShort))
  );
}

/** No best for weeks, in spite of regular training, and no sign that one is coming. */
export function plateauOf(
  history: readonly Performance[],
  query: PlateauQuery,
): Plateau | undefined {
  const today = dayNumber(query.date);
  const firstDay = today - 7 * WEEKS_WITHOUT_BEST[query.level];
  if (!isRegular(history, addDays(query.date, firstDay - today), query.date)) return undefined;
  const days = daysBefore(history, query.date, DAYS_READ, query);
  const recent = days.filter(({ day }) => day >= firstDay);

  const { place, strength } = standingBest(days, query);
  const best = days[place];
  const sessions = days.length - 1 - place;
  if (!best || best.day > firstDay || sessions < MIN_SESSIONS) return undefined;

  const trend = trendThrough(recent, query);
  if (!trend || trend.direction === 'rising' || isBackAtBest(recent, strength, query))
    return undefined;
  return { since: best.date, weeks: Math.floor((today - best.day) / 7), sessions };
}
