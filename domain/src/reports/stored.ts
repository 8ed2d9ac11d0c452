import { compareText } from '../collections';
import type { WithTables } from '../logbook/logbook';
import type { Report } from '../schema/report';
import type { Written } from './compose';
import { periodOf, reportIdOf, type Period } from './periods';

export const unwrittenReport = (
  period: Period,
  status: Report['status'],
  createdAt: number,
): Report => ({
  type: 'report',
  id: reportIdOf(period),
  period: period.kind,
  periodStart: period.first,
  status,
  text: '',
  createdAt,
});

export const readyReport = (period: Period, written: Written, createdAt: number): Report => ({
  ...unwrittenReport(period, 'ready', createdAt),
  ...written,
});

/** By the day on which their periods ended. */
export const newestFirst = (reports: Iterable<Report>) =>
  [...reports].sort(
    (a, b) => compareText(periodOf(b).last, periodOf(a).last) || compareText(b.id, a.id),
  );

/** What the report on `period` advised and when it came out, if there is one. */
export function storedAdviceOf({ tables }: WithTables, period: Period) {
  const { content, createdAt = 0 } = tables.report.get(reportIdOf(period)) ?? {};
  return { actions: content?.sections.flatMap(({ actions = [] }) => actions) ?? [], createdAt };
}
