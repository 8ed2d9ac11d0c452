import { forecastOf } from '../analysis/forecast/forecast';
import { wouldBeRecord } from '../analysis/records';
import { exerciseOf } from '../catalog/lookup';
import { lastOf } from '../collections';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { wasReduced } from '../logbook/reduced';
import { allSets, liftedSets } from '../logbook/sets';
import { askedOf } from '../prescription/judge';
import { setupOf } from '../prescription/setup';
import type { Loading } from '../schema/exercise';
import type { SetLog } from '../schema/session';
import { mayUse } from '../tiers';
import { isCalibrating } from './offers';
import { latestSetOf, pendingRowsOf, performanceOf } from './rows';

const PERFORMANCES_READ = 12;
const LEAST_WORK_SHARE = 0.9;

/** An imported log does not say which sets were warm-ups, so the light ones at its start count as such. */
function workSetsOf(performance: Performance, loading: Loading) {
  const sets = liftedSets(performance);
  if (askedOf(performance.entry) || loading !== 'external') return sets;
  const leastKg = LEAST_WORK_SHARE * Math.max(...sets.map(({ weightKg }) => weightKg));
  return sets.slice(sets.findIndex(({ weightKg }) => weightKg >= leastKg));
}

/** The sets that today's goals come from: the last full day, of the same workout while that is recent. */
export function lastTimeOf(logbook: Logbook, { entry }: Performance) {
  const recent = (logbook.history.byExercise.get(entry.exerciseId) ?? []).slice(-PERFORMANCES_READ);
  const own = recent.filter((past) => entry.plannedId && past.entry.plannedId === entry.plannedId);
  const comparable = own.length ? own : recent;
  const last = lastOf(comparable.filter((past) => !wasReduced(past))) ?? lastOf(comparable);
  return last ? workSetsOf(last, exerciseOf(logbook, entry.exerciseId).loading) : [];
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
  if (liftedSets(performance).length > 0 || !mayUse(logbook, 'progression', startedAt))
    return undefined;
  const { loading, bodyWeightKg } = setupOf(logbook, row.exerciseId, date);
  const history = logbook.history.byExercise.get(row.exerciseId) ?? [];
  // It reads no session of a return, and would still speak of the time before the break.
  if (lastOf(history)?.entry.adjustments?.includes('return')) return undefined;
  return forecastOf(history, {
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
  return isCalibrating(performance) || pendingRowsOf(performance).length === 0 ? set : undefined;
}
