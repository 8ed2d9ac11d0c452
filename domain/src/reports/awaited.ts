import type { LocalDate } from '../calendar';
import { sessionsIn } from '../logbook/sessions';
import type { Logbook } from '../logbook/logbook';
import type { Tier } from '../schema/athlete';
import { PERIOD_KINDS, type PeriodKind, type Report } from '../schema/report';
import { tierHas } from '../tiers';
import { formatDate } from '../wording/dates';
import {
  lastFinishedPeriod,
  periodAfter,
  periodAround,
  REPORT_FEATURES,
  reportIdOf,
  titleOf,
} from './periods';
import { newestFirst, unwrittenReport } from './stored';

const hasReports = (tier: Tier, kind: PeriodKind) => tierHas(tier, REPORT_FEATURES[kind]);

/** The stored reports, and as pending any that the server owes and has not yet sent. */
export function reportsToList(
  { tables, history }: Logbook,
  tier: Tier,
  today: LocalDate,
): Report[] {
  const owed = PERIOD_KINDS.filter((kind) => hasReports(tier, kind))
    .map((kind) => lastFinishedPeriod(kind, today))
    .filter(
      (period) => !tables.report.has(reportIdOf(period)) && sessionsIn(history, period).length > 0,
    );
  return newestFirst([
    ...tables.report.values(),
    ...owed.map((period) => unwrittenReport(period, 'pending', 0)),
  ]);
}

/** When the next report of a kind comes, and why the last period has none if it has none. */
export function wordNextReport({ history }: Logbook, kind: PeriodKind, today: LocalDate) {
  const [current, finished] = [periodAround(kind, today), lastFinishedPeriod(kind, today)];
  const due = formatDate(periodAfter(current).first, kind === 'week' ? 'EEE d MMM' : 'd MMM');
  const next =
    sessionsIn(history, current).length > 0 ? `Next on ${due}.` : `Next on ${due}, if you train.`;
  const wasEmpty = sessionsIn(history, finished).length === 0;
  return wasEmpty ? `No report for ${titleOf(finished)}, which had no session. ${next}` : next;
}
