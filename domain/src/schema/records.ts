import type { z } from 'zod';
import { display, entitlement, profile, rack, reminder } from './athlete';
import { decision } from './decision';
import { customExercise, exerciseSetting, favorite, liftGoal } from './exercise';
import { importBatch } from './import-batch';
import { food, foodEntry, goalBasis, nutritionGoal, weighIn } from './nutrition';
import { order, plannedExercise, schedule, scheduleDay, workout } from './plan';
import { program, programMove } from './program';
import { report } from './report';
import { session, setLog } from './session';

/**
 * Every stored record, by its `type`. Personal records and computed goals are absent on purpose:
 * they are derived from the merged logs, so that a stale device cannot overwrite them.
 */
export const recordSchemas = {
  profile,
  display,
  reminder,
  entitlement,
  rack,
  exercise: customExercise,
  favorite,
  exerciseSetting,
  liftGoal,
  program,
  programMove,
  workout,
  plannedExercise,
  order,
  schedule,
  scheduleDay,
  session,
  set: setLog,
  decision,
  weighIn,
  food,
  foodEntry,
  nutritionGoal,
  goalBasis,
  report,
  import: importBatch,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordOf<Type extends RecordType> = z.infer<(typeof recordSchemas)[Type]>;
export type AnyRecord = RecordOf<RecordType>;

export interface RecordKey<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
}

export interface Tombstone extends RecordKey {
  deleted: true;
  /** Kept for a session, so that deleting one does not give a free session back. */
  countsTowardLimit?: boolean;
  /** For a session, a mark of each validated set that it was known to have. */
  seenSets?: string[];
  /** For a set, the latest validation that it was known to have. */
  undoneUpTo?: number;
}

/** What every command returns: whole records to write, and tombstones. */
export type Change = AnyRecord | Tombstone;

export const isTombstone = (change: Change): change is Tombstone =>
  (change as Partial<Tombstone>).deleted === true;

export const removalOf = ({ type, id }: RecordKey): Tombstone => ({ type, id, deleted: true });
