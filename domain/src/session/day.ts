import { minutesFor } from '../coach/targets/duration';
import type { LiftTargets } from '../coach/targets/lift-targets';
import { fitInto } from '../coach/targets/short-day';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { wasLifted } from '../logbook/sets';
import { askedOf } from '../prescription/judge';
import { restedTargetsOf, schemeOf, setCountOf, withSetCount } from '../prescription/scheme';
import type { Change } from '../schema/records';
import type { Session, SessionEntry, SetLog } from '../schema/session';
import { isPending, pendingRowsOf } from './rows';
import { removeSet } from './sets';
import { entryTargets, rowsFor, withTargets } from './targets';

interface Revision {
  entry: SessionEntry;
  rows: Change[];
}

const revised = (session: Session, revisions: readonly Revision[]): Change[] => [
  {
    ...session,
    entries: session.entries.map(
      (entry) => revisions.find((revision) => revision.entry.key === entry.key)?.entry ?? entry,
    ),
  },
  ...revisions.flatMap(({ rows }) => rows),
];

const markedShort = (entry: SessionEntry): SessionEntry => ({
  ...entry,
  adjustments: [...new Set([...(entry.adjustments ?? []), 'short' as const])],
});

const hasTarget = (set: SetLog, row = set) =>
  set.targetWeightKg === row.targetWeightKg && set.targetReps === row.targetReps;

/**
 * New weights and goals for the rows not yet lifted. Their number and their rest stay. An exercise
 * stays light once a light set of it is lifted.
 */
function retarget(session: Session, { entry, sets }: Performance, targets: LiftTargets) {
  const count = setCountOf(askedOf(entry) ?? targets.prescription);
  const prescription = withSetCount(targets.prescription, count);
  const fresh = withTargets(entry, { ...targets, prescription });
  const freshRows = rowsFor(session, fresh, targets);
  const rows = sets.flatMap((set): SetLog | [] => {
    const { goalReps, ownWeight, ...kept } = set;
    const row = freshRows[set.index];
    return row && set.kind === 'work' && !set.validated
      ? { ...kept, ...row, restSec: set.restSec }
      : [];
  });
  const wasLiftedLighter = sets.some(
    (set) => set.validated && set.kind === 'work' && !hasTarget(set, freshRows[set.index]),
  );
  if (wasLiftedLighter && entry.adjustments?.includes('light')) return { entry, rows };
  return { entry: entry.adjustments?.includes('short') ? markedShort(fresh) : fresh, rows };
}

const isOver = (performance: Performance) =>
  performance.sets.some(wasLifted) &&
  !pendingRowsOf(performance).some(({ kind }) => kind === 'work');

/** A light day leaves the plan alone: it is no miss, earns no increase and stays out of trends. */
export function setLightDay(logbook: Logbook, logged: LoggedSession, lightDay: boolean) {
  const session = { ...logged.session, lightDay };
  const revisions = logged.performances.flatMap((performance) => {
    const targets = !isOver(performance) && entryTargets(logbook, session, performance.entry);
    return targets ? retarget(session, performance, targets) : [];
  });
  return revised(session, revisions);
}

/** How long the open rows will take, at the athlete's own pace. */
export const minutesLeft = ({ history }: Logbook, { performances }: LoggedSession) =>
  minutesFor(history, performances.map(pendingRowsOf));

/** Skips what does not fit into `minutes` from now, keeping the main lifts. None of it is a miss. */
export function trimToMinutes(logbook: Logbook, logged: LoggedSession, minutes: number) {
  const { session, performances } = logged;
  const left = performances.flatMap((performance) => {
    const work = pendingRowsOf(performance).map(({ reps, restSec }) => ({ reps, restSec }));
    const targets = work.length > 0 && entryTargets(logbook, session, performance.entry);
    if (!targets) return [];
    return {
      performance,
      targets: { ...targets, prescription: { ...targets.prescription, scheme: schemeOf(work) } },
    };
  });
  const all = left.map(({ targets }) => targets);
  const planned = minutesFor(
    logbook.history,
    all.map(({ prescription }) => restedTargetsOf(prescription)),
  );
  const { exercises } = fitInto(logbook, all, minutes - (minutesLeft(logbook, logged) - planned));

  const revisions = left.flatMap(({ performance: { entry, sets }, targets }): Revision | [] => {
    const fitted = exercises.find(({ planned: { id } }) => id === targets.planned.id);
    if (!fitted) return { entry: { ...entry, skipped: true }, rows: [] };
    const cut = sets.filter(isPending).slice(setCountOf(fitted.prescription));
    return cut.length ? { entry: markedShort(entry), rows: cut.flatMap(removeSet) } : [];
  });
  return revisions.length ? revised(session, revisions) : [];
}
