import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import type { Logbook } from '../logbook/logbook';
import { plannedExercisesOf, scheduleOn } from '../logbook/plan';
import { setCountOf } from '../prescription/scheme';
import type { Muscle } from '../schema/exercise';

type WithTables = Pick<Logbook, 'tables'>;

/** The sets of the week as planned on `date`, each counted for its primary muscle. */
export function weeklySetsByMuscle(logbook: WithTables, date: LocalDate) {
  const totals = new Map<Muscle, number>();
  const week = scheduleOn(logbook, date).flatMap((workoutId) =>
    workoutId === null ? [] : plannedExercisesOf(logbook, workoutId),
  );
  for (const planned of week) {
    const { muscle } = exerciseOf(logbook, planned.exerciseId);
    totals.set(muscle, (totals.get(muscle) ?? 0) + setCountOf(planned));
  }
  return totals;
}
