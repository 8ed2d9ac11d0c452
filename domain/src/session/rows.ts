import { lastOf, maxBy } from '../collections';
import type { Lifted } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { allSets } from '../logbook/sets';
import { askedOf } from '../prescription/judge';
import { targetAt, topIndexOf } from '../prescription/scheme';
import { setupOf, type LiftSetup } from '../prescription/setup';
import { weightOf } from '../prescription/weights';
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

/** The target of a row that was planned or added for the day. */
export function targetOfRow({ entry }: Performance, set: SetLog) {
  const asked = set.targetReps === undefined ? undefined : askedOf(entry);
  return asked && targetAt(asked, set.index);
}

/** A change of weight carries on to sets planned alike, and back-off sets follow the top set. */
function carriedWeight(
  performance: Performance,
  set: SetLog,
  earlier: readonly SetLog[],
  setup: LiftSetup,
) {
  const before = lastOf(earlier);
  if (!before || set.ownWeight) return set.weightKg;
  const [from, to] = [before.targetWeightKg, set.targetWeightKg];
  if (from === undefined || to === undefined || isSameWeight(from, to)) return before.weightKg;
  const [asked, target] = [askedOf(performance.entry), targetOfRow(performance, set)];
  const top = asked && earlier.find(({ index }) => index === topIndexOf(asked));
  if (!top || target?.load?.of !== 'topSet') return to;
  const isAsPlanned = isSameWeight(top.weightKg, top.targetWeightKg ?? top.weightKg);
  return isAsPlanned ? to : weightOf(target, asked.baseKg, top.weightKg, setup);
}

/**
 * An exercise's rows as the athlete sees them. The carried weight is derived here and never
 * written, so validating a set stores one row however many follow it.
 */
export function prefilledRows(logbook: Logbook, performance: Performance, edits: RowEdits = {}) {
  const setup = setupOf(logbook, performance.entry.exerciseId, performance.session.date);
  const earlier: SetLog[] = [];
  return rowsOf(performance).map((set) => {
    const row: SetLog = isPending(set)
      ? { ...set, weightKg: carriedWeight(performance, set, earlier, setup), ...edits[set.id] }
      : set;
    if (!set.skipped) earlier.push(row);
    return row;
  });
}
