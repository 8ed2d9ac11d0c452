import { addDays } from '@tracker/domain/calendar';
import { applyChanges, buildLogbook } from '@tracker/domain/logbook/apply';
import { composeReport } from '@tracker/domain/reports/compose';
import { draftReport } from '@tracker/domain/reports/draft';
import { periodBefore, type Period } from '@tracker/domain/reports/periods';
import { readyReport } from '@tracker/domain/reports/stored';
import { simulateAthlete } from '../simulate/athlete';
import { YEAR } from '../simulate/compare';
import type { Lifter } from '../simulate/lifters';
import { athleteFromLog } from '../tidy/athlete';
import type { TidySet } from '../tidy/read';

/** Nobody who kept a tidy log saw a report on it, so there is no advice to follow up. */
export function draftFromLog(log: readonly TidySet[], period: Period) {
  const sets = log.filter(({ date }) => date <= period.last);
  if (!sets.some(({ date }) => date >= period.first)) return undefined;
  return draftReport(buildLogbook(athleteFromLog(sets)), period, addDays(period.last, 1));
}

/** With the report before it in place, so that its advice is followed up. */
export function draftFromLifter(lifter: Lifter, seed: number, period: Period) {
  const logbookAt = ({ last }: Period) =>
    simulateAthlete({ lifter, seed, first: YEAR.first, last, dailyLife: true }).logbook;
  const before = periodBefore(period);
  const previous = draftReport(logbookAt(before), before, period.first);
  const reports = previous ? [readyReport(before, composeReport(previous), 0)] : [];
  return draftReport(applyChanges(logbookAt(period), reports), period, addDays(period.last, 1));
}
