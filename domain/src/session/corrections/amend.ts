import { lastOf } from '../../collections';
import { hashOf } from '../../hash';
import { applyChanges } from '../../logbook/apply';
import { findSession } from '../../logbook/find';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { hasLiftedSet, liftedSets } from '../../logbook/sets';
import type { Change } from '../../schema/records';
import { MAX_SESSION_ENTRIES, type SetLog } from '../../schema/session';
import { deleteSession } from '../ending';
import { replaceEntry, unplannedExercise } from '../exercises/exercises';
import { hasTarget, rowsOf } from '../sets/rows';
import { oneMore, removeRow, removeSet } from '../sets/sets';
import { settled } from '../settle';

// A finished session is put right in place, so that it never leaves the history.

/** A set that was forgotten, prefilled, and what has to be written with it. */
export interface LateSet {
  row: SetLog;
  withIt: readonly Change[];
}

/** The first row that was asked for and never logged, which then counts as planned, or else one more. */
export function lateSetOf(performance: Performance): LateSet {
  const last = lastOf(liftedSets(performance).filter(({ kind }) => kind !== 'drop'));
  const open = rowsOf(performance).find((set) => !set.validated && hasTarget(set));
  const row = open ?? oneMore(performance, 'added');
  const followsLast = last && (!open || open.targetWeightKg === last.targetWeightKg);
  return { row: followsLast ? { ...row, weightKg: last.weightKg } : row, withIt: [] };
}

export const hasRoomForExercise = ({ session }: LoggedSession) =>
  session.entries.length < MAX_SESSION_ENTRIES;

/** Its key follows from the exercise, so that two devices can each add one and neither loses it. */
export function lateExerciseOf(
  logbook: Logbook,
  logged: LoggedSession,
  exerciseId: string,
): LateSet {
  const { session, performances } = logged;
  const held = lastOf(performances.filter(({ entry }) => entry.exerciseId === exerciseId));
  if (held) return lateSetOf(held);
  const { entry, rows } = unplannedExercise(logbook, session, exerciseId, hashOf(exerciseId));
  const bare = { key: entry.key, exerciseId };
  const row = oneMore({ session, entry: bare, sets: [] }, 'added', rows[0]);
  return { row, withIt: [{ ...session, entries: [...session.entries, bare] }] };
}

/** It is stamped with the time of writing, by which a merge tells what a deletion knew of. */
export const logLateSet = ({ skipped, ownWeight, ...row }: SetLog, at: number): Change[] => [
  { ...row, validated: true, validatedAt: at },
];

/** A planned exercise stays behind as skipped, with its targets. Any other goes. */
export function removeExercise({ session, entry, sets }: Performance): Change[] {
  if (entry.plan) return sets.filter(({ validated }) => validated).flatMap(removeSet);
  return [replaceEntry(session, entry.key), ...sets.map(removeRow)];
}

/** `wanted` with all that follows from it. A session goes with its last set. */
export function amend(logbook: Logbook, logged: LoggedSession, wanted: readonly Change[]) {
  const { id } = logged.session;
  const after = findSession(applyChanges(logbook, wanted), id);
  const deletes = !after || (hasLiftedSet(logged) && !hasLiftedSet(after));
  return { deletes, changes: deletes ? deleteSession(logged) : settled(logbook, id, wanted) };
}
