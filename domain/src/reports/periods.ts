import { addDays, weekOf, weeksUpTo, type DateRange, type LocalDate } from '../calendar';
import type { PeriodKind, Report } from '../schema/report';
import type { Feature } from '../tiers';
import { formatDate, isYearObvious } from '../wording/dates';

/** A calendar week, Monday to Sunday, or a calendar month. */
export interface Period extends DateRange {
  kind: PeriodKind;
}

export const REPORT_FEATURES = {
  week: 'weeklyReport',
  month: 'monthlyReport',
} as const satisfies Record<PeriodKind, Feature>;

const firstOfMonth = (date: LocalDate) => `${date.slice(0, 8)}01`;

/** The week or month that holds `date`. */
export function periodAround(kind: PeriodKind, date: LocalDate): Period {
  if (kind === 'week') return { kind, ...weekOf(date) };
  const first = firstOfMonth(date);
  return { kind, first, last: addDays(firstOfMonth(addDays(first, 31)), -1) };
}

export const periodBefore = ({ kind, first }: Period) => periodAround(kind, addDays(first, -1));
export const periodAfter = ({ kind, last }: Period) => periodAround(kind, addDays(last, 1));

export const lastFinishedPeriod = (kind: PeriodKind, today: LocalDate) =>
  periodBefore(periodAround(kind, today));

export const periodOf = ({ period, periodStart }: Pick<Report, 'period' | 'periodStart'>) =>
  periodAround(period, periodStart);

/** How far back a report looks for what is usual, and for trends. */
const LONG_VIEW_WEEKS = 12;

export const longViewOf = ({ last }: Period) => weeksUpTo(last, LONG_VIEW_WEEKS);

/** Food is set against weight over a month, or over the four weeks that end with a week. */
export const mealsReadFor = (period: Period) =>
  period.kind === 'month' ? period : weeksUpTo(period.last, 4);

/** A period has one report, so the report is named after it. */
export const reportIdOf = ({ kind, first }: Period) => `${kind}-${first}`;

/** `4 to 10 January`, `28 Dec to 3 Jan` or `January 2027`. */
export function titleOf({ kind, first, last }: Period) {
  if (kind === 'month') return formatDate(first, 'MMMM yyyy');
  if (firstOfMonth(first) === firstOfMonth(last))
    return `${formatDate(first, 'd')} to ${formatDate(last, 'd MMMM')}`;
  return `${formatDate(first, 'd MMM')} to ${formatDate(last, 'd MMM')}`;
}

/** The same, with a week's year once that is no longer obvious. */
export const datedTitleOf = (period: Period, today: LocalDate) =>
  period.kind === 'week' && !isYearObvious(period.last, today)
    ? `${titleOf(period)} ${formatDate(period.last, 'yyyy')}`
    : titleOf(period);
