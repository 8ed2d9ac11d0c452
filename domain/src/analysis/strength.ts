import { median } from '../arithmetic';
import { dayNumber, type DateRange } from '../calendar';
import { lastOf, maxBy } from '../collections';
import { isTypical, type LiftDay } from './lift-day';
import { daysIn, lastDays, type LiftLog } from './lift-log';
import { stretchIn } from './progress/stretch';
import { tellingDays } from './progress/telling';
import { trendThrough, type Trend } from './progress/trend';

export type { Trend };

/** How strong a lift is: one estimate, shared by all of its days and plan entries. */
export interface Strength {
  /** An estimated 1RM of the whole load, the body included where it is lifted. */
  kg: number;
  /** How far off it may be, as a share: the athlete's own scatter, and more as it ages. */
  margin: number;
  /** The day whose best set it rests on. */
  from: LiftDay;
}

const DAYS_READ = 24;
/** The best of these stands, so one poor day lowers nothing and three do. */
const LATEST = { attempts: 3, days: 42 };
/** A 1RM varies by about 4% between tests, which stands in until the athlete's own days show theirs. */
const MARGIN = { usual: 0.04, least: 0.02, fromDays: 4, freshDays: 14, eachWeek: 0.005 };

/** Nothing before the first set that was counted in reps. */
export function strengthNow(log: LiftLog): Strength | undefined {
  const days = tellingDays(lastDays(log, DAYS_READ), log.setup.loading).filter(
    ({ strength }) => strength > 0,
  );
  const since = (lastOf(days)?.day ?? 0) - LATEST.days;
  const latest = days.slice(-LATEST.attempts).filter(({ day }) => day >= since);
  const from = maxBy(latest.reverse(), ({ strength }) => strength);
  if (!from) return undefined;

  const steps = days
    .slice(1)
    .map(({ strength }, place) => Math.abs(strength / (days[place] as LiftDay).strength - 1));
  const scatter = days.length < MARGIN.fromDays ? MARGIN.usual : 2 * (median(steps) ?? 0);
  const weeksOld = Math.max(0, dayNumber(log.date) - from.day - MARGIN.freshDays) / 7;
  const margin = Math.max(MARGIN.least, scatter) + MARGIN.eachWeek * weeksOld;
  return { kg: from.strength, margin, from };
}

/** Of `days`, those that a line may be drawn through. One that began on a floor would always rise. */
export function attemptsAmong(days: readonly LiftDay[], { setup }: LiftLog) {
  const first = days.findIndex(({ kind }) => kind === 'full');
  return first < 0 ? [] : tellingDays(days.slice(first).filter(isTypical), setup.loading);
}

/**
 * The trend over `range`, within the stretch in which it ends. Nothing with fewer than four attempts.
 * A range too short to show its own noise takes it from a `longer` one, and then needs two.
 */
export function trendIn(log: LiftLog, range: DateRange, longer = range) {
  const attempts = attemptsAmong(stretchIn(daysIn(log, longer), log.setup.loading).days, log);
  const recent = attempts.filter(({ date }) => date >= range.first);
  return trendThrough(recent, attempts);
}
