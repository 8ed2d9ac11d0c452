import { forecastNextSet } from '../../analysis/forecast';
import { lastCountedOf, plannedIdOf, wasAdjusted } from '../../analysis/lift-day';
import { lastDayOf, lastDays, readLift } from '../../analysis/lift-log';
import { wouldBeRecord } from '../../analysis/records';
import { exerciseOf } from '../../catalog/lookup';
import { liftOn } from '../../coach/planned-lift';
import { loggedAtPlan } from '../../coach/targets/first-goals';
import { lastOf } from '../../collections';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { plannedOf } from '../../logbook/plan';
import { allSets, isCountedInReps, liftedSets } from '../../logbook/sets';
import { liftsItsBase } from '../../prescription/scheme';
import type { SetLog } from '../../schema/session';
import { mayUse } from '../../tiers';
import { isUntimed } from '../times';
import { goalOf, targetOfRow } from './rows';

const DAYS_READ = 12;

/** The sets that today's goals come from: the last full day, of the same workout while that is recent. */
export function lastTimeOf(logbook: Logbook, { session, entry }: Performance) {
  const recent = lastDays(readLift(logbook, entry.exerciseId, session.date), DAYS_READ);
  const own = recent.filter((day) => entry.plannedId && plannedIdOf(day) === entry.plannedId);
  const planned = own.length ? undefined : plannedOf(logbook, entry.plannedId ?? '');
  const atPlan =
    planned?.exerciseId === entry.exerciseId &&
    loggedAtPlan(liftOn(logbook, planned, session.date));
  if (atPlan) return atPlan.work;
  const comparable = own.length ? own : recent;
  return (lastCountedOf(comparable) ?? lastOf(comparable))?.work ?? [];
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

/**
 * The live forecast for an open row, on a paid tier. After the first set it speaks only of an open
 * set, or where it has something to add to the reps that the row holds.
 */
export function likelyReps(logbook: Logbook, performance: Performance, row: SetLog) {
  const { date, startedAt } = performance.session;
  if (row.validated || row.kind === 'drop' || !isCountedInReps(row)) return undefined;
  if (isUntimed(performance.session) || !mayUse(logbook, 'progression', startedAt))
    return undefined;
  const log = readLift(logbook, row.exerciseId, date);
  const today = liftedSets(performance);
  const [lastDay, lastSet] = [lastDayOf(log), lastOf(today)];
  // It reads no session of a return, and would still speak of the time before the break.
  if (!lastSet && lastDay && wasAdjusted(lastDay, 'return')) return undefined;
  const isOpen = targetOfRow(performance, row)?.open;
  const { plan } = performance.entry;
  const aim = Math.max(row.targetReps ?? row.reps, row.goalReps ?? 0);
  const forecast = forecastNextSet(log, {
    today,
    weightKg: row.weightKg,
    targetReps: isOpen ? undefined : aim,
    isOpen,
    isOnMax: plan && !liftsItsBase(plan),
    restSec: lastSet?.restSec,
  });
  const isNews = !lastSet || isOpen || (forecast && forecast.reps < (goalOf(row) ?? 0));
  return isNews ? forecast : undefined;
}
