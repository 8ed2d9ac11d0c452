import type { Attempt } from '../../analysis/bests';
import { lastOf, maxBy, trailing } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { allSets } from '../../logbook/sets';
import { easierOf, weightLess } from '../../prescription/difficulty';
import { askedOf } from '../../prescription/judge';
import { targetAt, topIndexOf } from '../../prescription/scheme';
import { setupOf, type LiftSetup } from '../../prescription/setup';
import { weightOf } from '../../prescription/weights';
import type { SetLog } from '../../schema/session';

/** What has been typed into rows and not yet validated, by the row's id. */
type RowEdits = Readonly<Record<string, Partial<Attempt>>>;

/** What a drop set takes off the set before. */
const DROP_PERCENT = 20;

/** Still to be lifted. */
export const isPending = (set: SetLog) => !set.validated && !set.skipped;

/** The day asked for it, where the athlete added the others. */
export const hasTarget = (set: SetLog) => set.targetReps !== undefined;

export const rowsOf = ({ sets }: Performance) => sets.filter(({ kind }) => kind !== 'warmup');

export const pendingRowsOf = (performance: Performance) =>
  performance.entry.skipped ? [] : rowsOf(performance).filter(isPending);

/** How many of its sets are behind it. An exercise swapped in halfway counts on from there. */
export function roundsDone(performance: Performance) {
  const rows = rowsOf(performance).filter(({ kind }) => kind !== 'drop');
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

/** A light day may have come or gone since the row was lifted, so each has its own answer. */
const askedOfRow = ({ entry }: Performance, set: SetLog) =>
  hasTarget(set) ? ((set.beforeLight ? undefined : entry.fullTarget) ?? askedOf(entry)) : undefined;

/** The target of a row that was planned or added for the day. */
export function targetOfRow(performance: Performance, set: SetLog) {
  const asked = askedOfRow(performance, set);
  return asked && targetAt(asked, set.index);
}

/** A back-off set is a share of the top set as it was lifted. */
function afterTopSet(
  performance: Performance,
  set: SetLog,
  earlier: readonly SetLog[],
  setup: LiftSetup,
) {
  const asked = askedOfRow(performance, set);
  const target = asked && targetAt(asked, set.index);
  if (!asked || target?.load?.of !== 'topSet') return undefined;
  const top = earlier.find(({ index }) => index === topIndexOf(asked));
  if (!top || (top.beforeLight && !set.beforeLight)) return undefined;
  const isAsPlanned = isSameWeight(top.weightKg, top.targetWeightKg ?? top.weightKg);
  return isAsPlanned ? undefined : weightOf(target, asked.baseKg, top.weightKg, setup);
}

const fullWeightOf = (set: SetLog) => (set.beforeLight ?? set).targetWeightKg ?? set.weightKg;

/**
 * A change of weight carries on to the sets planned alike. Into a light day it carries only if it is
 * the larger reduction, and out of one not at all.
 */
function carriedWeight(
  performance: Performance,
  set: SetLog,
  earlier: readonly SetLog[],
  setup: LiftSetup,
) {
  const before = lastOf(earlier);
  if (!before || set.ownWeight) return set.weightKg;
  if (set.kind === 'drop') return weightLess(before.weightKg, DROP_PERCENT, setup);
  const { targetWeightKg } = set;
  if (targetWeightKg === undefined)
    return (lastOf(earlier.filter(({ kind }) => kind !== 'drop')) ?? before).weightKg;

  const alike = trailing(earlier, (own) => isSameWeight(fullWeightOf(own), fullWeightOf(set)));
  const last = lastOf(alike.filter((own) => set.beforeLight || !own.beforeLight));
  if (last && !last.beforeLight === !set.beforeLight) return last.weightKg;
  const weightKg =
    last?.weightKg ?? afterTopSet(performance, set, earlier, setup) ?? targetWeightKg;
  return set.beforeLight ? easierOf(weightKg, targetWeightKg, setup.loading) : weightKg;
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
    if (!set.skipped || set.ownWeight) earlier.push(row);
    return row;
  });
}
