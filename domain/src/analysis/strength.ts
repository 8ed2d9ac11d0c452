import { median } from '../arithmetic';
import { dayNumber, type DateRange } from '../calendar';
import { lastOf, maxBy } from '../collections';
import { isTypical, type LiftDay } from './lift-day';
import { daysIn, lastDays, type LiftLog } from './lift-log';
import { askedEffort, atFullEffort } from './progress/effort';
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
const LIGHTER_WORK_DAYS = 7;
/** The best of these stands, so one poor day lowers nothing and three do. */
const LATEST = { attempts: 3, days: 42 };
/** How much a 1RM varies between tests. It stands in until the athlete's own days show theirs. */
export const USUAL_SCATTER = 0.04;
const MARGIN = { least: 0.02, fromDays: 4, freshDays: 14, eachWeek: 0.005 };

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
  const scatter = days.length < MARGIN.fromDays ? USUAL_SCATTER : 2 * (median(steps) ?? 0);
  const weeksOld = Math.max(0, dayNumber(log.date) - from.day - MARGIN.freshDays) / 7;
  const margin = Math.max(MARGIN.least, scatter) + MARGIN.eachWeek * weeksOld;
  return { kg: from.strength, margin, from };
}

/** Of `days`, those that a line may be drawn through. One that began on a floor would always rise. */
export function attemptsAmong(days: readonly LiftDay[], { setup }: LiftLog) {
  const first = days.findIndex(({ kind }) => kind === 'full');
  return first < 0 ? [] : tellingDays(days.slice(first).filter(isTypical), setup.loading);
}

/** More than a week of nothing but light days is a chosen move to lighter work, and a line across it would fall. */
function sinceLighterWork(days: readonly LiftDay[]) {
  let [start, firstLight] = [0, 0];
  days.forEach((own, place) => {
    if (own.kind !== 'light' || askedEffort(own)) firstLight = place + 1;
    else if (own.day - (days[firstLight] as LiftDay).day >= LIGHTER_WORK_DAYS) start = place;
  });
  return days.slice(start);
}

/**
 * What a trend is drawn through, with the reps that were left counted in. So a lighter day tells too
 * where it went to an effort that the plan asked for.
 */
export function trendDaysAmong(days: readonly LiftDay[], log: LiftLog) {
  const recent = sinceLighterWork(days);
  const attempts = new Set(attemptsAmong(recent, log));
  return atFullEffort(
    recent.filter((day) => attempts.has(day) || (isTypical(day) && askedEffort(day))),
  );
}

/**
 * The trend over `range`, within the stretch in which it ends. Nothing with fewer than four attempts.
 * A range too short to show its own noise takes it from a `longer` one, and then needs two.
 */
export function trendIn(log: LiftLog, range: DateRange, longer = range) {
  const days = trendDaysAmong(stretchIn(daysIn(log, longer), log.setup.loading).days, log);
  return trendThrough(
    days.filter(({ date }) => date >= range.first),
    days,
  );
}
