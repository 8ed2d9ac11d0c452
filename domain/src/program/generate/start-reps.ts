import { lastCountedOf, type LiftDay } from '../../analysis/lift-day';
import { lastDays, readLift } from '../../analysis/lift-log';
import { END_OF_TIME } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import type { Logbook } from '../../logbook/logbook';
import { planOf } from '../../logbook/plan';
import { mapTargets, topRepsOf } from '../../prescription/scheme';
import type { PlannedExercise } from '../../schema/plan';

const DAYS_READ = 6;

/** Whether any session has trained this very entry of the plan. */
export const wasTrained = ({ history }: Logbook, { id, exerciseId }: PlannedExercise) =>
  history.byExercise.get(exerciseId)?.some(({ entry }) => entry.plannedId === id) ?? false;

/** A range keeps its bottom. */
export const withTopReps = (planned: PlannedExercise, reps: number) =>
  mapTargets(planned, (target) => ({ ...target, reps }));

/** What every work set reached on the last of `days` that counts. */
export function provenRepsOf(days: readonly LiftDay[]) {
  const last = lastCountedOf(days);
  const done = last?.work.flatMap(({ reps }) => reps || []) ?? [];
  return done.length ? Math.min(...done) : undefined;
}

/** Raises each untrained bodyweight entry to the reps that its last day reached in every set. */
export const refreshStartReps = (logbook: Logbook): PlannedExercise[] =>
  planOf(logbook).flatMap((planned) => {
    const { exerciseId, baseKg, estimated } = planned;
    const isBodyweight = baseKg === 0 && exerciseOf(logbook, exerciseId).loading === 'bodyweight';
    if (!isBodyweight || estimated || wasTrained(logbook, planned)) return [];
    const reps = provenRepsOf(lastDays(readLift(logbook, exerciseId, END_OF_TIME), DAYS_READ)) ?? 0;
    return reps > topRepsOf(planned) ? withTopReps(planned, reps) : [];
  });
