import { applyChanges } from '@tracker/domain/logbook/apply';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import {
  editPlannedExercise,
  type EntryTargets,
} from '@tracker/domain/program/edit/edit-exercises';
import { setOwnStep } from '@tracker/domain/program/edit/exercise-settings';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import { useCommit } from '@/state/commit';

/** Saves an entry's targets with its exercise's own step, and tells whether they were valid. */
export function useSaveTargets(logbook: Logbook, planned: PlannedExercise) {
  const commit = useCommit();
  return ({ stepKg, ...targets }: Partial<EntryTargets> & { stepKg?: number }) => {
    const edits = editPlannedExercise(logbook, planned, { ...planned, ...targets });
    return commit([
      ...edits,
      ...setOwnStep(applyChanges(logbook, edits), planned.exerciseId, stepKg),
    ]);
  };
}
