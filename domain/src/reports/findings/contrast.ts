import type { LiftDay } from '../../analysis/lift-day';
import { daysIn } from '../../analysis/lift-log';
import { trendIn } from '../../analysis/strength';
import { mean, median, sum } from '../../arithmetic';
import { addDays, daysBetween, weeksUpTo, type DateRange } from '../../calendar';
import { compact } from '../../collections';
import { formatShortDate } from '../../wording/dates';
import { formatNumber } from '../../wording/numbers';
import { sentenceCase } from '../../wording/text';
import type { LiftStudy } from '../study';

const WEEKS_COMPARED = 8;
/** The last rise is looked for month by month, this far back. */
const MONTHS_SEARCHED = 6;
const LEAST_DAYS_SINCE = 14;

interface Habit {
  name: string;
  decimals: number;
  /** A smaller difference, as a share of the larger figure, is not worth a line. */
  least: number;
  of(days: readonly LiftDay[], weeks: number): number | undefined;
}

const setsOf = (days: readonly LiftDay[]) => days.flatMap(({ work }) => work);

const HABITS: Habit[] = [
  { name: 'sessions a week', decimals: 1, least: 0.3, of: (days, weeks) => days.length / weeks },
  {
    name: 'sets a week',
    decimals: 0,
    least: 0.3,
    of: (days, weeks) => sum(days.map(({ work }) => work.length)) / weeks,
  },
  {
    name: 'reps a set',
    decimals: 0,
    least: 0.3,
    of: (days) => median(setsOf(days).map(({ reps }) => reps)),
  },
  {
    name: 'reps left',
    decimals: 1,
    least: 0.5,
    of: (days) => mean(compact(setsOf(days).map(({ repsLeft }) => repsLeft))),
  },
];

/** From the first day trained, so that a log's beginning is not read as rest. */
function habitsIn({ log }: LiftStudy, range: DateRange) {
  const days = daysIn(log, range);
  const from = log.reader.performances[0]?.session.date ?? range.first;
  const weeks = (daysBetween(from > range.first ? from : range.first, range.last) + 1) / 7;
  return HABITS.map(({ of }) => of(days, Math.max(1, weeks)));
}

function lastRiseOf({ log, standing }: LiftStudy) {
  const { plateau, gain } = standing.status;
  const end = plateau?.since ?? gain?.to.date ?? log.date;
  return Array.from({ length: MONTHS_SEARCHED }, (_, back) =>
    weeksUpTo(addDays(end, -28 * back), WEEKS_COMPARED),
  ).find(
    (range) =>
      daysBetween(range.last, log.date) >= LEAST_DAYS_SINCE &&
      trendIn(log, range)?.direction === 'rising',
  );
}

/** How the lift's training now differs from the last weeks in which it rose. It shows no cause. */
export function contrastOf(lift: LiftStudy) {
  const { date } = lift.log;
  const rise = lastRiseOf(lift);
  if (!rise) return undefined;
  const lately = weeksUpTo(date, WEEKS_COMPARED);
  const then = habitsIn(lift, rise);
  const now = habitsIn(lift, {
    first: lately.first > rise.last ? lately.first : addDays(rise.last, 1),
    last: date,
  });
  const differences = HABITS.flatMap(({ name, decimals, least }, place) => {
    const [a, b] = [then[place], now[place]];
    if (
      a === undefined ||
      b === undefined ||
      Math.abs(a - b) < Math.max(least * Math.max(a, b), 0.5)
    )
      return [];
    const [before, since] = [formatNumber(a, decimals), formatNumber(b, decimals)];
    return before === since ? [] : { name, before, since };
  });
  const when = `while it was rising, until ${formatShortDate(rise.last, date)}`;
  const [first] = differences;
  return {
    /** The first difference, in one line. */
    line: first && `${first.name}: ${first.since} now, ${first.before} ${when}`,
    row: {
      name: `Now, and ${when}`,
      lines: first
        ? differences.map(
            ({ name, before, since }) => `${sentenceCase(name)}: ${since} now, ${before} then`,
          )
        : ['About the same sessions, sets and reps'],
    },
  };
}
