import { addDays } from '@tracker/domain/calendar';
import { applyChanges, buildLogbook } from '@tracker/domain/logbook/apply';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { composeReport } from '@tracker/domain/reports/compose';
import { draftReport } from '@tracker/domain/reports/draft';
import { periodBefore, type Period } from '@tracker/domain/reports/periods';
import { readyReport } from '@tracker/domain/reports/record';
import { simulateAthlete } from '../simulate/athlete';
import { YEAR } from '../simulate/compare';
import type { Lifter } from '../simulate/lifters';
import { athleteFromLog } from '../tidy/athlete';
import type { TidySet } from '../tidy/read';

/** An account as it would have stood when a period ended. */
export type Account = (period: Period) => Logbook | undefined;

export const accountOfLog =
  (log: readonly TidySet[]): Account =>
  ({ first, last }) => {
    const sets = log.filter(({ date }) => date <= last);
    return sets.some(({ date }) => date >= first) ? buildLogbook(athleteFromLog(sets)) : undefined;
  };

export const accountOfLifter =
  (lifter: Lifter, seed: number): Account =>
  ({ last }) =>
    simulateAthlete({ lifter, seed, first: YEAR.first, last, dailyLife: true }).logbook;

/** The period's draft, with the report before it in place, so that its advice is followed up. */
export function draftOf(account: Account, period: Period) {
  const before = periodBefore(period);
  const earlier = account(before);
  const previous = earlier && draftReport(earlier, before, period.first);
  const reports = previous ? [readyReport(before, composeReport(previous), 0)] : [];
  const logbook = account(period);
  return logbook && draftReport(applyChanges(logbook, reports), period, addDays(period.last, 1));
}
