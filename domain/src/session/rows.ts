import { exerciseOf } from '../catalog/lookup';
import { maxBy } from '../collections';
import type { Lifted } from '../loads/lift-load';
import type { LoadGrid } from '../loads/loadable';
import { isSameWeight } from '../loads/units';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { allSets } from '../logbook/sets';
import { gridOf } from '../logbook/settings';
import type { SetLog } from '../schema/session';

/** What has been typed into rows and not yet validated, by the row's id. */
type RowEdits = Readonly<Record<string, Partial<Lifted>>>;

/** Still to be lifted. */
export const isPending = (set: SetLog) => !set.validated && !set.skipped;

export const rowsOf = ({ sets }: Performance) => sets.filter(({ kind }) => kind !== 'warmup');

export const pendingRowsOf = (performance: Performance) =>
  performance.entry.skipped ? [] : rowsOf(performance).filter(isPending);

/** How many of its sets are behind it. An exercise swapped in halfway counts on from there. */
export function roundsDone(performance: Performance) {
  const rows = rowsOf(performance);
  return (rows[0]?.index ?? 0) + rows.filter((set) => !isPending(set)).length;
}

/** The reps aimed for today, which a missed set is measured against. */
export const goalOf = (set: SetLog) => set.goalReps ?? set.targetReps;

export const performanceOf = ({ performances }: LoggedSession, entryKey: string) =>
  performances.find(({ entry }) => entry.key === entryKey);

/** The set validated last. Of two in the same instant, the later in the workout. */
export const latestSetOf = (logged: LoggedSession) =>
  maxBy(
    allSets(logged)
      .filter(({ validated }) => validated)
      .reverse(),
    ({ validatedAt }) => validatedAt ?? 0,
  );

/** A change of weight carries on. A back-off set keeps its proportion to the set before. */
function carriedWeight(set: SetLog, before: SetLog | undefined, grid: LoadGrid) {
  if (!before || set.ownWeight) return set.weightKg;
  const [from, to] = [before.targetWeightKg, set.targetWeightKg];
  if (from === undefined || to === undefined || isSameWeight(from, to)) return before.weightKg;
  if (isSameWeight(before.weightKg, from) || from === 0) return to;
  return grid.nearest((before.weightKg * to) / from);
}

/**
 * An exercise's rows as the athlete sees them. The carried weight is derived here and never
 * written, so validating a set stores one row however many follow it.
 */
export function prefilledRows(logbook: Logbook, performance: Performance, edits: RowEdits = {}) {
  const grid = gridOf(logbook, exerciseOf(logbook, performance.entry.exerciseId));
  let before: SetLog | undefined;
  return rowsOf(performance).map((set) => {
    const row: SetLog = isPending(set)
      ? { ...set, weightKg: carriedWeight(set, before, grid), ...edits[set.id] }
      : set;
    if (!set.skipped) before = row;
    return row;
  });
}
