import { compareText, ensureSorted, groupBy, type Comparator } from '../collections';
import { isTombstone, type Change } from '../schema/records';
import type { Session, SetLog } from '../schema/session';
import { byParent, patchList } from './groups';
import type { History, Logbook, LoggedSession, Performance } from './logbook';
import { allSets, wasLifted } from './sets';

export const compareSessions: Comparator<Session> = (a, b) =>
  compareText(a.date, b.date) || a.startedAt - b.startedAt || compareText(a.id, b.id);

const byTime: Comparator<{ session: Session }> = (a, b) => compareSessions(a.session, b.session);
const byPlace: Comparator<SetLog> = (a, b) => a.index - b.index || compareText(a.id, b.id);

function assemble(session: Session, sets: readonly SetLog[]): LoggedSession {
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

/** `kept` without the sessions in `gone`, and with `added`, in order of time. */
function replaceIn<Item extends { session: Session }>(
  kept: readonly Item[],
  gone: ReadonlySet<string>,
  added: readonly Item[],
) {
  const rest = gone.size ? kept.filter(({ session }) => !gone.has(session.id)) : kept;
  const merged = rest.concat(added);
  const [last, next] = [rest[rest.length - 1], added[0]];
  return last && next && byTime(last, next) > 0 ? sortStably(merged) : merged;
}

/** One session can hold an exercise twice, and Hermes's sort does not keep ties in order. */
const sortStably = <Item extends { session: Session }>(items: readonly Item[]) =>
  items
    .map((item, index) => ({ item, index }))
    .sort((a, b) => byTime(a.item, b.item) || a.index - b.index)
    .map(({ item }) => item);

function refile(
  history: History,
  removed: readonly LoggedSession[],
  added: LoggedSession[],
): History {
  if (!removed.length && !added.length) return history;
  ensureSorted(added, byTime);
  const gone = new Set(removed.map(({ session }) => session.id));

  const byId = new Map(history.byId);
  gone.forEach((id) => byId.delete(id));
  for (const logged of added) byId.set(logged.session.id, logged);

  const lifted: Performance[] = [];
  for (const { performances } of added)
    for (const performance of performances)
      if (performance.sets.some(wasLifted)) lifted.push(performance);
  const arrivals = groupBy(lifted, ({ entry }) => entry.exerciseId);
  const departures = removed.flatMap(({ performances }) =>
    performances.map(({ entry }) => entry.exerciseId),
  );
  const byExercise = new Map(history.byExercise);
  for (const exerciseId of new Set([...arrivals.keys(), ...departures])) {
    const performances = replaceIn(
      byExercise.get(exerciseId) ?? [],
      gone,
      arrivals.get(exerciseId) ?? [],
    );
    if (performances.length) byExercise.set(exerciseId, performances);
    else byExercise.delete(exerciseId);
  }
  return { sessions: replaceIn(history.sessions, gone, added), byId, byExercise };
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
