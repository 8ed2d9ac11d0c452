import { exerciseOf } from '../../catalog/lookup';
import { lastOf } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import type { PlannedExercise } from '../../schema/plan';

/** Whether any session has trained this very entry of the plan. */
export const wasTrained = ({ history }: Logbook, { id, exerciseId }: PlannedExercise) =>
  history.byExercise.get(exerciseId)?.some(({ entry }) => entry.plannedId === id) ?? false;

/** Raises each untrained bodyweight entry to the reps that its last day reached in every set. */
export const refreshStartReps = (logbook: Logbook): PlannedExercise[] =>
  [...logbook.tables.plannedExercise.values()].flatMap((planned) => {
    const { exerciseId, weightKg, estimated } = planned;
    const last = lastOf(logbook.history.byExercise.get(exerciseId) ?? []);
    const isBodyweight = weightKg === 0 && exerciseOf(logbook, exerciseId).loading === 'bodyweight';
    if (!last || !isBodyweight || estimated || wasTrained(logbook, planned)) return [];
    const done = liftedSets(last).map(({ reps }) => reps);
    const reps = Math.min(...done);
    return done.length && reps > planned.reps ? { ...planned, reps } : [];
  });
