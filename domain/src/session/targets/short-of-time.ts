import { isAdjusted } from '../../analysis/lift-day';
import { isMainAt, isMainLift } from '../../analysis/main-lifts';
import { exerciseOf } from '../../catalog/lookup';
import { minutesFor } from '../../coach/targets/duration';
import { setsThatFit } from '../../coach/targets/short-day';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import { askedOf } from '../../prescription/judge';
import { setCountOf, topIndexOf } from '../../prescription/scheme';
import type { Change } from '../../schema/records';
import type { SetLog } from '../../schema/session';
import { hasTarget, pendingRowsOf } from '../sets/rows';
import { removeSet } from '../sets/sets';
import { plannedFor, withAdjustment } from './targets';

/** How long the open rows will take, at the athlete's own pace. */
export const minutesLeft = ({ history }: Logbook, { performances }: LoggedSession) =>
  minutesFor(history, performances.map(pendingRowsOf));

function isMain(logbook: Logbook, { session, entry }: Performance) {
  const planned = plannedFor(logbook, entry);
  if (planned) return isMainLift(logbook, planned);
  const exercise = exerciseOf(logbook, entry.exerciseId);
  return session.unplanned === true && isMainAt(exercise, session.entries.indexOf(entry));
}

/** The open rows, most needed first: the top set, its lead-in, the sets after it, and added sets. */
function byNeed(performance: Performance) {
  const asked = askedOf(performance.entry);
  const rows = pendingRowsOf(performance);
  const leadsUp = (row: SetLog) => asked && hasTarget(row) && row.index <= topIndexOf(asked);
  return [...rows.filter(leadsUp).reverse(), ...rows.filter((row) => !leadsUp(row))];
}

/** Skips what does not fit into `minutes` from now. All of it can be restored, and none is a miss. */
export function trimToMinutes(logbook: Logbook, logged: LoggedSession, minutes: number): Change[] {
  const { session, performances } = logged;
  const open = performances
    .map((performance) => ({ performance, rows: byNeed(performance) }))
    .filter(({ rows }) => rows.length > 0);
  const left = open.map(({ performance, rows }) => ({
    isMain: isMain(logbook, performance),
    done: liftedSets(performance).length,
    asked: rows.filter(hasTarget).length,
    added: rows.filter((row) => !hasTarget(row)).length,
    keeping: (count: number) => rows.slice(0, count).sort((a, b) => a.index - b.index),
  }));
  const counts = setsThatFit(logbook.history, left, minutes);

  const cuts = open.flatMap(({ performance: { entry }, rows }, place) => {
    const cut = rows.slice(counts[place]);
    if (!cut.length) return [];
    if (!cut.some(hasTarget)) return { entry, cut };
    if (cut.length === rows.length) return { entry: { ...entry, skipped: true }, cut: [] };
    return { entry: withAdjustment(entry, 'short', true), cut };
  });
  if (!cuts.length) return [];
  const entries = session.entries.map(
    (entry) => cuts.find((own) => own.entry.key === entry.key)?.entry ?? entry,
  );
  return [{ ...session, entries }, ...cuts.flatMap(({ cut }) => cut.flatMap(removeSet))];
}

/** An exercise is short only while it lacks a set. */
export function settleShort(performance: Performance): Performance {
  const { entry, sets } = performance;
  if (!isAdjusted(entry, 'short') || sets.some(({ skipped }) => skipped)) return performance;
  // The first release left the sets out, where they are now skipped.
  const { plan, target, adjustments } = entry;
  if (plan && target && adjustments?.length === 1 && setCountOf(target) < setCountOf(plan))
    return performance;
  return { ...performance, entry: withAdjustment(entry, 'short', false) };
}
