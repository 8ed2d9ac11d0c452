import { exerciseOf } from '../../catalog/lookup';
import { lastOf } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { planOf } from '../../logbook/plan';
import { liftedSets } from '../../logbook/sets';
import { mapTargets, topRepsOf } from '../../prescription/scheme';
import type { PlannedExercise } from '../../schema/plan';

/** Whether any session has trained this very entry of the plan. */
export const wasTrained = ({ history }: Logbook, { id, exerciseId }: PlannedExercise) =>
  history.byExercise.get(exerciseId)?.some(({ entry }) => entry.plannedId === id) ?? false;

/** A range keeps its bottom. */
export const withTopReps = (planned: PlannedExercise, reps: number) =>
  mapTargets(planned, (target) => ({ ...target, reps }));

/** Raises each untrained bodyweight entry to the reps that its last day reached in every set. */
export const refreshStartReps = (logbook: Logbook): PlannedExercise[] =>
  planOf(logbook).flatMap((planned) => {
    const { exerciseId, baseKg, estimated } = planned;
    const last = lastOf(logbook.history.byExercise.get(exerciseId) ?? []);
    const isBodyweight = baseKg === 0 && exerciseOf(logbook, exerciseId).loading === 'bodyweight';
    if (!last || !isBodyweight || estimated || wasTrained(logbook, planned)) return [];
    const done = liftedSets(last).map(({ reps }) => reps);
    const reps = Math.min(...done);
    return done.length && reps > topRepsOf(planned) ? withTopReps(planned, reps) : [];
  });
