import { addDays, daysBetween, mondayOf, type LocalDate } from '@tracker/domain/calendar';
import { lastOf } from '@tracker/domain/collections';
import type { Change } from '@tracker/domain/schema/records';
import { simulateAthlete } from '../simulate/athlete';
import { LIFTERS } from '../simulate/lifters';
import { athleteFromLog } from '../tidy/athlete';
import type { TidySet } from '../tidy/read';

const HALF_YEAR_DAYS = 182;
/** A log has no body weight, and the nutrition goals need one. */
const ORDINARY_WEIGHT_KG = 80;

/** Half a year up to yesterday. The last days' offers are left for the visitor to answer. */
export const generatedRecords = (today: LocalDate): Change[] =>
  simulateAthlete({
    lifter: LIFTERS.steady,
    seed: 1,
    first: mondayOf(addDays(today, -HALF_YEAR_DAYS)),
    last: addDays(today, -1),
    dailyLife: true,
    unansweredFrom: addDays(today, -3),
  }).records;

/** A log moved by whole weeks, so that it keeps its weekdays and ends last week. */
export function recordsFromLog(
  log: readonly TidySet[],
  today: LocalDate,
  timeZone: string,
): Change[] {
  const lastWeek = addDays(mondayOf(today), -7);
  const shift = daysBetween(mondayOf(lastOf(log)?.date ?? lastWeek), lastWeek);
  const moved = log.map((set) => ({ ...set, date: addDays(set.date, shift) }));
  return [
    ...athleteFromLog(moved, timeZone),
    { type: 'weighIn', id: lastWeek, weightKg: ORDINARY_WEIGHT_KG },
  ];
}
