import { exerciseOf } from '../catalog/lookup';
import { forecastOf } from '../coach/forecast';
import { gearOf } from '../coach/gear';
import { lastOf } from '../collections';
import { bestsOf } from '../history/bests';
import { personalRecordOf, wouldBeRecord } from '../history/records';
import { isHeavier } from '../loads/units';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { allSets, liftedSets } from '../logbook/sets';
import type { SetLog } from '../schema/session';
import { mayUse } from '../tiers';
import { isCalibrating } from './offers';
import { latestSetOf, openRowsOf, performanceOf } from './rows';

const PERFORMANCES_READ = 6;
const SUSPICIOUS_GAIN = 1.2;

/** A lift that is trained on two days is compared with the same day, while that is recent. */
export function lastTimeOf({ history }: Logbook, { entry }: Performance) {
  const recent = (history.byExercise.get(entry.exerciseId) ?? []).slice(-PERFORMANCES_READ);
  const own = recent.filter((past) => entry.plannedId && past.entry.plannedId === entry.plannedId);
  const last = lastOf(own) ?? lastOf(recent);
  return last ? liftedSets(last) : [];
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
    if (wouldBeRecord(logbook.history, exercise, row, earlier)) ids.add(row.id);
    earlier.push({ ...row, validated: true });
  }
  return ids;
}

/**
 * The athlete's best, if `set` is so far above it that it may be a slip of the thumb. Today's sets
 * count, so a weight that was confirmed is not questioned again.
 */
export function bestFarBelow(logbook: Logbook, logged: LoggedSession, set: SetLog) {
  const exercise = exerciseOf(logbook, set.exerciseId);
  const today = allSets(logged).filter(({ exerciseId }) => exerciseId === exercise.id);
  const standing = personalRecordOf(logbook.history, exercise);
  const bestKg = bestsOf(today, exercise.loading, standing)?.top.weightKg;
  if (!bestKg || exercise.loading === 'assisted') return undefined;
  const wasConfirmed = today.some((own) => own.validated && !isHeavier(set.weightKg, own.weightKg));
  return isHeavier(set.weightKg, bestKg * SUSPICIOUS_GAIN) && !wasConfirmed ? bestKg : undefined;
}

/** The forecast for a row, on a paid tier. It speaks only of an exercise's first set. */
export function likelyReps(logbook: Logbook, performance: Performance, row: SetLog) {
  const { date, startedAt } = performance.session;
  if (liftedSets(performance).length > 0 || !mayUse(logbook, 'progression', startedAt))
    return undefined;
  const { loading, bodyWeightKg } = gearOf(logbook, row.exerciseId, date);
  return forecastOf(logbook.history.byExercise.get(row.exerciseId) ?? [], {
    date,
    loading,
    bodyWeightKg,
    weightKg: row.weightKg,
    targetReps: Math.max(row.targetReps ?? row.reps, row.goalReps ?? 0),
  });
}

/** The set to ask the reps left of: an exercise's last, or any while its weight is a guess. */
export function setToRate(logged: LoggedSession) {
  const set = latestSetOf(logged);
  const performance = set && performanceOf(logged, set.entryKey);
  if (!performance || set.kind === 'warmup' || set.reps === 0) return undefined;
  return isCalibrating(performance) || openRowsOf(performance).length === 0 ? set : undefined;
}
