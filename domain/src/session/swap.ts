import { applyChanges } from '../logbook/apply';
import type { Logbook, Performance } from '../logbook/logbook';
import { plannedOf } from '../logbook/plan';
import { wasLifted } from '../logbook/sets';
import { swapPlannedExercise } from '../program/edit/edit-exercises';
import type { Change } from '../schema/records';
import type { SessionEntry, SetLog } from '../schema/session';
import { freeKey, replaceEntry, unplannedExercise } from './exercises';
import { roundsDone, rowsOf } from './rows';
import { removeRow } from './sets';
import { entryTargets, rowsFor, slotOf, withTargets } from './targets';

/** What would take an exercise's place: the plan's own exercise, or else a stand-in for it. */
export function replacementFor(logbook: Logbook, performance: Performance, exerciseId: string) {
  const { session } = performance;
  const slot = slotOf(performance.entry);
  const bare = { key: freeKey(session), exerciseId };
  const isPlanned = plannedOf(logbook, slot ?? '')?.exerciseId === exerciseId;
  const asPlanned = isPlanned ? [{ ...bare, plannedId: slot }] : [];
  for (const candidate of [...asPlanned, { ...bare, standsInFor: slot }]) {
    const targets = entryTargets(logbook, session, candidate);
    if (!targets) continue;
    const entry = withTargets(candidate, targets);
    return { entry, rows: rowsFor(session, entry, targets) };
  }
  return unplannedExercise(logbook, session, exerciseId);
}

/** Of a new exercise's rows, those that the old one had not reached, and no more than fit the day. */
function rowsLeft(old: Performance, rows: SetLog[]) {
  const isShort = old.entry.adjustments?.includes('short');
  const done = old.sets.some(wasLifted) ? roundsDone(old) : 0;
  const left = rows.slice(done, isShort ? rowsOf(old).length : undefined);
  return left.length ? left : rows;
}

/** Whatever was lifted before the swap stays in the log, and the new exercise takes the sets left. */
export function swapForToday(logbook: Logbook, old: Performance, exerciseId: string): Change[] {
  const { session } = old;
  const { entry, rows } = replacementFor(logbook, old, exerciseId);
  const newRows = rowsLeft(old, rows);
  const newEntry = { ...entry, ...(old.entry.linkedToNext && { linkedToNext: true }) };
  if (!old.sets.some(({ validated }) => validated))
    return [replaceEntry(session, old.entry.key, newEntry), ...old.sets.map(removeRow), ...newRows];

  // It now stands between the new exercise and any partner before it, and has to pass the link on.
  const linkedToNext = session.entries[session.entries.indexOf(old.entry) - 1]?.linkedToNext;
  const kept: SessionEntry = { ...old.entry, skipped: true, linkedToNext };
  return [replaceEntry(session, old.entry.key, kept, newEntry), ...newRows];
}

/** The plan entry that a swap for good would change. */
export const plannedFor = (logbook: Logbook, entry: SessionEntry) =>
  plannedOf(logbook, slotOf(entry) ?? '');

export function swapForGood(logbook: Logbook, old: Performance, exerciseId: string): Change[] {
  const planned = plannedFor(logbook, old.entry);
  const edits =
    planned && planned.exerciseId !== exerciseId
      ? swapPlannedExercise(logbook, planned, exerciseId)
      : [];
  return [...edits, ...swapForToday(applyChanges(logbook, edits), old, exerciseId)];
}
