import { addDays } from '@tracker/domain/calendar';
import { applyChanges, buildLogbook } from '@tracker/domain/logbook/apply';
import { composeReport } from '@tracker/domain/reports/compose';
import { draftReport } from '@tracker/domain/reports/draft';
import { periodBefore, type Period } from '@tracker/domain/reports/periods';
import { readyReport } from '@tracker/domain/reports/record';
import { athleteFromLog } from '../tidy/athlete';
import type { TidySet } from '../tidy/read';

/** The account as it would have stood when the period ended, if the period has a session. */
function logbookAt(log: readonly TidySet[], { first, last }: Period) {
  const sets = log.filter(({ date }) => date <= last);
  return sets.some(({ date }) => date >= first) ? buildLogbook(athleteFromLog(sets)) : undefined;
}

/** The period's draft, with the report before it in place, so that its advice is followed up. */
export function draftFromLog(log: readonly TidySet[], period: Period) {
  const before = periodBefore(period);
  const earlier = logbookAt(log, before);
  const previous = earlier && draftReport(earlier, before, period.first);
  const reports = previous ? [readyReport(before, composeReport(previous), 0)] : [];
  const logbook = logbookAt(log, period);
  return logbook && draftReport(applyChanges(logbook, reports), period, addDays(period.last, 1));
}
