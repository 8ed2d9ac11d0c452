import { clamp } from '../arithmetic';
import { lastOf } from '../collections';
import type { Lifted } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { MAX_REST_SEC } from '../schema/fields';
import { removalOf, type Change } from '../schema/records';
import type { Session, SessionEntry, SetLog } from '../schema/session';
import { isPending, latestSetOf, prefilledRows, rowsOf } from './rows';

/** What ties a row to its place. Its id follows from that place, so a repeated tap adds nothing. */
export const rowAt = (session: Pick<Session, 'id'>, entry: SessionEntry, index: number) => ({
  type: 'set' as const,
  id: `${session.id}/${entry.key}.${index}`,
  entryKey: entry.key,
  exerciseId: entry.exerciseId,
  ...(entry.plannedId !== undefined && { plannedId: entry.plannedId }),
  index,
  validated: false,
});

/** Logs `set` with the values that it holds, and on the set before it the rest that was taken. */
export function validateSet(logged: LoggedSession, set: SetLog, at: number): Change[] {
  const { skipped, ownWeight, ...row } = set;
  const validated = { ...row, validated: true, validatedAt: at };
  const before = latestSetOf(logged);
  if (before?.validatedAt === undefined || before.id === set.id) return [validated];
  const restTakenSec = clamp(Math.round((at - before.validatedAt) / 1000), 0, MAX_REST_SEC);
  return [validated, { ...before, restTakenSec }];
}

/** The row is open again, with what was lifted still in it. A warm-up goes back to its ramp. */
export function undoValidation(logbook: Logbook, performance: Performance, set: SetLog): Change[] {
  if (set.kind === 'warmup') return [removalOf(set)];
  const reopened = { ...withoutResult(set), weightKg: set.targetWeightKg ?? set.weightKg };
  const sets = performance.sets.map((row) => (row.id === set.id ? reopened : row));
  const prefilled = prefilledRows(logbook, { ...performance, sets }).find(
    ({ id }) => id === set.id,
  );
  return prefilled && isSameWeight(prefilled.weightKg, set.weightKg)
    ? [reopened]
    : editSet(reopened, { weightKg: set.weightKg });
}

function withoutResult({ validatedAt, restTakenSec, repsLeft, ...set }: SetLog): SetLog {
  const undone = set.validated && { undoneUpTo: Math.max(validatedAt ?? 0, set.undoneUpTo ?? 0) };
  return { ...set, ...undone, validated: false };
}

/** Deleting a row that was not lifted here must not delete a set that was lifted elsewhere. */
export const removeRow = (set: SetLog) =>
  set.validated ? removalOf(set) : { ...removalOf(set), undoneUpTo: set.undoneUpTo ?? 0 };

/** Changes an open row, or corrects a lifted set in any session. */
export function editSet({ confirmed, ...set }: SetLog, values: Partial<Lifted>): Change[] {
  const isChosen = isPending(set) && values.weightKg !== undefined;
  return [{ ...set, ...values, ...(isChosen && { ownWeight: true }) }];
}

/** Sets that look mistyped were lifted as they stand. */
export const confirmSets = (sets: readonly SetLog[]): Change[] =>
  sets.map((set) => ({ ...set, confirmed: true }));

export const setRest = (sets: readonly SetLog[], restSec: number): Change[] =>
  sets.map((set) => ({ ...set, restSec }));

export const setRepsLeft = (set: SetLog, repsLeft: number): Change[] => [{ ...set, repsLeft }];

/**
 * Skips an open row, or deletes a lifted set in any session. A planned row stays behind, unlifted,
 * so that the sets which remain do not pass for the whole exercise.
 */
export const removeSet = (set: SetLog): Change[] =>
  set.kind === 'work' ? [{ ...withoutResult(set), skipped: true }] : [removeRow(set)];

export const restoreSet = ({ skipped, ...set }: SetLog): Change[] => [set];

/** One more set like the last. It counts for volume and records, and never decides progression. */
export function addSet(performance: Performance): Change[] {
  const last = lastOf(rowsOf(performance));
  const { session, entry } = performance;
  const { weightKg = 0, reps = 1, restSec = 0 } = last ?? {};
  const index = last ? last.index + 1 : 0;
  return [{ ...rowAt(session, entry, index), kind: 'added', weightKg, reps, restSec }];
}
