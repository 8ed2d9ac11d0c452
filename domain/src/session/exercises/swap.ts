import { isAdjusted } from '../../analysis/lift-day';
import { exerciseOf } from '../../catalog/lookup';
import { compact, lastOf } from '../../collections';
import { applyChanges } from '../../logbook/apply';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { plannedExercisesOf } from '../../logbook/plan';
import { swapPlannedExercise } from '../../program/edit/edit-exercises';
import { rankSwaps } from '../../program/edit/swaps';
import type { PlannedExercise } from '../../schema/plan';
import type { Change } from '../../schema/records';
import type { SessionEntry, SetLog } from '../../schema/session';
import { hasTarget, isPending } from '../sets/rows';
import { removeRow } from '../sets/sets';
import {
  entryTargets,
  plannedFor,
  rowsFor,
  slotOf,
  withAdjustment,
  withTargets,
} from '../targets/targets';
import { freeKey, unplannedExercise } from './exercises';

// A place in the workout has its sets, and one exercise at a time holds those that are still open.
// A swap hands them over as they stand, to a new exercise or to one that held the place before.

const placeOf = ({ swap, key }: SessionEntry) => swap?.firstKey ?? key;

const sharing = ({ performances }: LoggedSession, { entry }: Performance) =>
  performances.filter((own) => placeOf(own.entry) === placeOf(entry));

const formerPlanOf = (logged: LoggedSession, old: Performance) =>
  lastOf(sharing(logged, old))?.entry.swap?.formerPlan;

/** The exercises that it cannot be swapped for: itself, and those that hold another place. */
export function takenExerciseIds(logbook: Logbook, logged: LoggedSession, old: Performance) {
  const { session, entry } = old;
  const today = logged.performances.filter((own) => placeOf(own.entry) !== placeOf(entry));
  const planned = session.unplanned ? [] : plannedExercisesOf(logbook, session.workoutId ?? '');
  return [
    entry,
    ...today.map((own) => own.entry),
    ...planned.filter(({ id }) => id !== slotOf(entry)),
  ].map(({ exerciseId }) => exerciseId);
}

/** What to offer in its place, best first, after any exercise that it replaced today. */
export function swapChoices(logbook: Logbook, logged: LoggedSession, old: Performance) {
  const taken = takenExerciseIds(logbook, logged, old);
  const formerIds = compact([
    (formerPlanOf(logged, old) ?? plannedFor(logbook, old.entry))?.exerciseId,
    ...sharing(logged, old).map(({ entry }) => entry.exerciseId),
  ]);
  const rankedIds = rankSwaps(logbook, exerciseOf(logbook, old.entry.exerciseId)).map(
    ({ id }) => id,
  );
  return [...new Set([...formerIds, ...rankedIds])]
    .filter((id) => !taken.includes(id))
    .map((id) => exerciseOf(logbook, id));
}

/** Once its sets are done, a swap has only the plan left to change. */
export const hasSetsToHandOver = ({ sets }: Performance) => sets.some(isPending);

/** The plan's own exercise, or else a stand-in for it. */
function newcomer(logbook: Logbook, { session, entry: old }: Performance, exerciseId: string) {
  const slot = slotOf(old);
  const bare = { key: freeKey(session), exerciseId };
  const isPlanned = plannedFor(logbook, old)?.exerciseId === exerciseId;
  const asPlanned = isPlanned ? [{ ...bare, plannedId: slot }] : [];
  for (const candidate of [...asPlanned, { ...bare, standsInFor: slot }]) {
    const targets = entryTargets(logbook, session, candidate);
    if (!targets) continue;
    const entry = withTargets(candidate, targets);
    return { entry, rows: rowsFor(session, entry, targets) };
  }
  return unplannedExercise(logbook, session, exerciseId);
}

/** Each of `rows` is open if the old exercise's row in its position is, and one always is. */
function mirroring(old: Performance, rows: readonly SetLog[]) {
  const asked = old.sets.filter(hasTarget);
  const isOpen = ({ index }: SetLog) => {
    const last = lastOf(asked);
    const own = last && index > last.index ? last : asked.find((set) => set.index === index);
    return own !== undefined && isPending(own);
  };
  const open = rows.some(isOpen) ? rows.filter(isOpen) : rows.slice(-1);
  return rows.map(({ skipped: _was, ...row }, place): SetLog =>
    open.includes(rows[place] as SetLog) ? row : { ...row, skipped: true },
  );
}

/** What would take an exercise's place, with the rows that it has yet to lift or skip. */
export function replacementFor(
  logbook: Logbook,
  logged: LoggedSession,
  old: Performance,
  exerciseId: string,
) {
  const holders = sharing(logged, old);
  const former = holders.find(({ entry }) => entry.exerciseId === exerciseId);
  if (former) {
    const unlifted = former.sets.filter((set) => hasTarget(set) && !set.validated);
    return { entry: former.entry, rows: mirroring(old, unlifted) };
  }
  const { entry, rows } = newcomer(logbook, old, exerciseId);
  const isBehind = ({ index, skipped }: SetLog) =>
    skipped && holders.some(({ sets }) => sets.some((set) => set.validated && set.index === index));
  const mirrored = mirroring(old, rows);
  return { entry, rows: mirrored.slice(mirrored.findIndex((row) => !isBehind(row))) };
}

/** Whatever was lifted or noted before the swap stays in the log. */
function handOver(
  logbook: Logbook,
  logged: LoggedSession,
  old: Performance,
  exerciseId: string,
  formerPlan = formerPlanOf(logged, old),
): Change[] {
  if (!hasSetsToHandOver(old)) return [];
  const { session } = old;
  const { entry, rows } = replacementFor(logbook, logged, old, exerciseId);
  const { skipped: _then, ...fields } = entry;
  const swap = { firstKey: placeOf(old.entry), formerPlan };
  const holder = withAdjustment({ ...fields, swap }, 'short', isAdjusted(old.entry, 'short'));
  const stays = old.sets.some(({ validated }) => validated) || old.entry.hurt || old.entry.note;

  // The holder stands last in its place, and those before it pass on a partner's link.
  const place = sharing(logged, old).map((own) => own.entry);
  const at = session.entries.findIndex((own) => place.includes(own));
  const linkedToNext = session.entries[at - 1]?.linkedToNext;
  const others = place
    .filter((own) => own !== entry && (stays || own !== old.entry))
    .map((own) => ({ ...own, linkedToNext, ...(own === old.entry && { skipped: true }) }));
  const entries = session.entries.filter((own) => !place.includes(own));
  entries.splice(at, 0, ...others, { ...holder, linkedToNext: lastOf(place)?.linkedToNext });
  return [{ ...session, entries }, ...(stays ? [] : old.sets.map(removeRow)), ...rows];
}

export const swapForToday = (
  logbook: Logbook,
  logged: LoggedSession,
  old: Performance,
  exerciseId: string,
) =>
  takenExerciseIds(logbook, logged, old).includes(exerciseId)
    ? []
    : handOver(logbook, logged, old, exerciseId);

function planEdits(
  logbook: Logbook,
  planned: PlannedExercise,
  former: PlannedExercise,
  exerciseId: string,
) {
  if (planned.exerciseId === exerciseId) return [];
  return former.exerciseId === exerciseId
    ? [former]
    : swapPlannedExercise(logbook, planned, exerciseId);
}

export function swapForGood(
  logbook: Logbook,
  logged: LoggedSession,
  old: Performance,
  exerciseId: string,
): Change[] {
  if (takenExerciseIds(logbook, logged, old).includes(exerciseId)) return [];
  const planned = plannedFor(logbook, old.entry);
  if (!planned) return handOver(logbook, logged, old, exerciseId);
  const former = formerPlanOf(logged, old) ?? planned;
  const edits = planEdits(logbook, planned, former, exerciseId);
  return [...edits, ...handOver(applyChanges(logbook, edits), logged, old, exerciseId, former)];
}

/** The entry that holds an exercise's place now. */
export const holderOf = (logged: LoggedSession, old: Performance) => lastOf(sharing(logged, old));
