import type { Attempt } from '../../analysis/bests';
import { clamp } from '../../arithmetic';
import { lastOf, trailing } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { askedOf } from '../../prescription/judge';
import { targetAt } from '../../prescription/scheme';
import { MAX_REST_SEC } from '../../schema/fields';
import { removalOf, type Change } from '../../schema/records';
import type { Session, SessionEntry, SetLog } from '../../schema/session';
import { isUntimed } from '../times';
import { goalOf, hasTarget, isPending, latestSetOf, prefilledRows, rowsOf } from './rows';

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
  if (before?.validatedAt === undefined || before.id === set.id || isUntimed(logged.session))
    return [validated];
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

function withoutResult(lifted: SetLog): SetLog {
  const { validatedAt, restTakenSec, repsLeft, confirmed, ...set } = lifted;
  const undone = set.validated && { undoneUpTo: Math.max(validatedAt ?? 0, set.undoneUpTo ?? 0) };
  return { ...set, ...undone, validated: false };
}

/** Deleting a row that was not lifted here must not delete a set that was lifted elsewhere. */
export const removeRow = (set: SetLog) =>
  set.validated ? removalOf(set) : { ...removalOf(set), undoneUpTo: set.undoneUpTo ?? 0 };

/** Changes an open row, or corrects a lifted set in any session. */
export function editSet({ confirmed, ...set }: SetLog, values: Partial<Attempt>): Change[] {
  const isChosen = isPending(set) && values.weightKg !== undefined;
  return [{ ...set, ...values, ...(isChosen && { ownWeight: true }) }];
}

/** Sets that look mistyped were lifted as they stand. */
export const confirmSets = (sets: readonly SetLog[]): Change[] =>
  sets.map((set) => ({ ...set, confirmed: true }));

export const setRest = (sets: readonly SetLog[], restSec: number): Change[] =>
  sets.map((set) => ({ ...set, restSec }));

/** Without a figure, takes the rating back. */
export const setRepsLeft = ({ repsLeft: _was, ...set }: SetLog, repsLeft?: number): Change[] => [
  { ...set, ...(repsLeft !== undefined && { repsLeft }) },
];

/**
 * Skips an open row, or takes out a lifted set. A row that was asked for stays behind, as it was
 * asked, so that the sets which remain do not pass for the whole exercise.
 */
export function removeSet(set: SetLog): Change[] {
  if (set.kind !== 'work' && !hasTarget(set)) return [removeRow(set)];
  const asked = set.validated && {
    weightKg: set.targetWeightKg ?? set.weightKg,
    reps: goalOf(set) ?? set.reps,
  };
  return [{ ...withoutResult(set), ...asked, skipped: true }];
}

export const restoreSet = ({ skipped, ...set }: SetLog): Change[] => [set];

/** A row after the exercise's last, with the values of `like`. */
export function oneMore(
  performance: Performance,
  kind: 'added' | 'drop',
  like = lastOf(rowsOf(performance).filter((row) => kind === 'drop' || row.kind !== 'drop')),
): SetLog {
  const { session, entry } = performance;
  const asked = askedOf(entry);
  const { reps = 1, seconds, meters } = like ?? (asked && targetAt(asked, 0)) ?? {};
  const { weightKg = 0, restSec = 0 } = like ?? {};
  const index = (lastOf(rowsOf(performance))?.index ?? -1) + 1;
  return { ...rowAt(session, entry, index), kind, weightKg, reps, seconds, meters, restSec };
}

/**
 * One more set: the first of those cut from the end, or else one like the last, which counts for
 * volume and records and never decides progression.
 */
export function addSet(performance: Performance): Change[] {
  const [cut] = trailing(rowsOf(performance), ({ skipped }) => skipped === true);
  return cut ? restoreSet(cut) : [oneMore(performance, 'added')];
}

/** A lighter set straight after the last, with no rest between. */
export const addDropSet = (performance: Performance): Change[] => [oneMore(performance, 'drop')];

/** Only a set that the athlete added can be one. */
export const markDropSet = (set: SetLog, isDrop: boolean): Change[] => [
  { ...set, kind: isDrop ? 'drop' : 'added' },
];
