import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import type { Logbook } from '../logbook/logbook';
import { plannedExercisesOf, scheduleOn } from '../logbook/plan';
import { setCountOf } from '../prescription/scheme';
import type { Muscle } from '../schema/exercise';
import type { PlannedExercise } from '../schema/plan';

type WithTables = Pick<Logbook, 'tables'>;

/** The first two exercises of a workout carry it. */
export const LEADING_PLACES = 2;

/** A compound exercise among the first two of its workout. */
export const isMainLift = (logbook: WithTables, { id, workoutId, exerciseId }: PlannedExercise) =>
  exerciseOf(logbook, exerciseId).isCompound &&
  plannedExercisesOf(logbook, workoutId)
    .slice(0, LEADING_PLACES)
    .some((planned) => planned.id === id);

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
