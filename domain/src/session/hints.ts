import { forecastOf } from '../analysis/forecast';
import { isSetAside, plannedIdOf, wasAdjusted } from '../analysis/lift-day';
import { lastDayOf, lastDays, readLift } from '../analysis/lift-log';
import { wouldBeRecord } from '../analysis/records';
import { exerciseOf } from '../catalog/lookup';
import { lastOf } from '../collections';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { allSets, isCountedInReps, liftedSets } from '../logbook/sets';
import type { SetLog } from '../schema/session';
import { mayUse } from '../tiers';

const DAYS_READ = 12;

/** The sets that today's goals come from: the last full day, of the same workout while that is recent. */
export function lastTimeOf(logbook: Logbook, { session, entry }: Performance) {
  const recent = lastDays(readLift(logbook, entry.exerciseId, session.date), DAYS_READ);
  const own = recent.filter((day) => entry.plannedId && plannedIdOf(day) === entry.plannedId);
  const comparable = own.length ? own : recent;
  return (lastOf(comparable.filter((day) => !isSetAside(day))) ?? lastOf(comparable))?.work ?? [];
}

/** The rows that set a record, or would if they were lifted in turn as they stand. */
export function recordRowIds(logbook: Logbook, logged: LoggedSession, rows: readonly SetLog[]) {
  const ids = new Set<string>();
  const [first] = rows;
  if (!first) return ids;
  const exercise = exerciseOf(logbook, first.exerciseId);
  const earlier = allSets(logged).filter(
    (set) => set.exerciseId === exercise.id && set.entryKey !== first.entryKey,
  );
  for (const row of rows.filter(({ skipped }) => !skipped)) {
    if (wouldBeRecord(logbook, exercise, row, earlier)) ids.add(row.id);
    earlier.push({ ...row, validated: true });
  }
  return ids;
}

/** The forecast for a row, on a paid tier. It speaks only of an exercise's first set. */
export function likelyReps(logbook: Logbook, performance: Performance, row: SetLog) {
  const { date, startedAt } = performance.session;
  if (
    !isCountedInReps(row) ||
    liftedSets(performance).length > 0 ||
    !mayUse(logbook, 'progression', startedAt)
  )
    return undefined;
  const log = readLift(logbook, row.exerciseId, date);
  const last = lastDayOf(log);
  // It reads no session of a return, and would still speak of the time before the break.
  if (last && wasAdjusted(last, 'return')) return undefined;
  return forecastOf(log, {
    weightKg: row.weightKg,
    targetReps: Math.max(row.targetReps ?? row.reps, row.goalReps ?? 0),
  });
}
