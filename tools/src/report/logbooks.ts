import { addDays } from '@tracker/domain/calendar';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { composeReport } from '@tracker/domain/reports/compose';
import { draftReport } from '@tracker/domain/reports/draft';
import type { Period } from '@tracker/domain/reports/periods';
import { athleteFromLog } from '../tidy/athlete';
import type { TidySet } from '../tidy/read';

/** The account around a log as it stood when the period ended. Nothing if the period has no set. */
export function logbookAt(log: readonly TidySet[], period: Period) {
  const sets = log.filter(({ date }) => date <= period.last);
  return sets.some(({ date }) => date >= period.first)
    ? buildLogbook(athleteFromLog(sets))
    : undefined;
}

/** The built-in report, written on the day after its period. */
export function reportOn(logbook: Logbook, period: Period) {
  const draft = draftReport(logbook, period, addDays(period.last, 1));
  return draft && composeReport(draft);
}
