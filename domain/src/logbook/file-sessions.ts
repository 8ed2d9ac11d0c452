import { compareText, ensureSorted, groupBy, type Comparator } from '../collections';
import { isTombstone, type Change } from '../schema/records';
import type { Session, SetLog } from '../schema/session';
import { byParent, patchList } from './groups';
import { refile } from './history';
import type { Logbook, LoggedSession, Performance } from './logbook';
import { allSets } from './sets';

const byPlace: Comparator<SetLog> = (a, b) => a.index - b.index || compareText(a.id, b.id);

export function assemble(session: Session, sets: readonly SetLog[]): LoggedSession {
  const rows = groupBy(sets, (set) => set.entryKey);
  const performances = session.entries.map((entry): Performance => {
    const own = rows.get(entry.key) ?? [];
    rows.delete(entry.key);
    return { session, entry, sets: ensureSorted(own, byPlace) };
  });
  // Another device's edit of the session may lack an entry whose sets were still lifted.
  for (const [key, own] of [...rows].sort(([a], [b]) => compareText(a, b))) {
    const [first] = own.sort(byPlace);
    if (first)
      performances.push({ session, entry: { key, exerciseId: first.exerciseId }, sets: own });
  }
  return { session, performances };
}

function spend(spent: ReadonlySet<string>, sessionChanges: readonly Change[]) {
  const counts = (change: Change) => isTombstone(change) && change.countsTowardLimit === true;
  const news = sessionChanges.filter((change) => counts(change) !== spent.has(change.id));
  if (!news.length) return spent;
  const next = new Set(spent);
  for (const change of news) {
    if (counts(change)) next.add(change.id);
    else next.delete(change.id);
  }
  return next;
}

/** Joins sessions and sets, which may arrive in any order, and files each as open or finished. */
export function fileSessions(
  logbook: Logbook,
  sessionChanges: readonly Change[] = [],
  setChanges: readonly Change[] = [],
): Logbook {
  if (!sessionChanges.length && !setChanges.length) return logbook;
  const newSessions = new Map(sessionChanges.map((change) => [change.id, change]));
  const newSets = byParent(setChanges);
  const openSessions = new Map(logbook.openSessions);
  const straySets = new Map(logbook.straySets);
  const removed: LoggedSession[] = [];
  const added: LoggedSession[] = [];

  for (const id of new Set([...newSessions.keys(), ...newSets.keys()])) {
    const finished = logbook.history.byId.get(id);
    const before = finished ?? openSessions.get(id);
    const session = newSessions.get(id) ?? before?.session;
    const sets = patchList(
      before ? allSets(before) : (straySets.get(id) ?? []),
      newSets.get(id) ?? [],
    );

    if (finished) removed.push(finished);
    openSessions.delete(id);
    straySets.delete(id);

    if (session?.type !== 'session' || isTombstone(session)) {
      if (sets.length) straySets.set(id, sets.sort(byPlace));
    } else if (session.status === 'active') openSessions.set(id, assemble(session, sets));
    else added.push(assemble(session, sets));
  }

  return {
    ...logbook,
    openSessions,
    straySets,
    history: refile(logbook.history, removed, added),
    spentSessionIds: spend(logbook.spentSessionIds, [...newSessions.values()]),
  };
}
