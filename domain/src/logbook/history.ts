import {
  compact,
  compareText,
  ensureSorted,
  groupBy,
  mapLazily,
  type Comparator,
} from '../collections';
import { EMPTY_LOGBOOK } from './logbook';
import type { History, LoggedSession, Outline, Performance, SessionHeading } from './logbook';
import { liftedIn } from './sets';

export const compareSessions: Comparator<SessionHeading> = (a, b) =>
  compareText(a.date, b.date) || a.startedAt - b.startedAt || compareText(a.id, b.id);

export const byTime: Comparator<{ session: SessionHeading }> = (a, b) =>
  compareSessions(a.session, b.session);

/** `kept` without the sessions in `gone`, and with `added`, in order of time. */
function replaceIn<Item extends { session: SessionHeading }>(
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
const sortStably = <Item extends { session: SessionHeading }>(items: readonly Item[]) =>
  items
    .map((item, index) => ({ item, index }))
    .sort((a, b) => byTime(a.item, b.item) || a.index - b.index)
    .map(({ item }) => item);

export const outlineOf = (logged: LoggedSession): Outline => ({
  session: logged.session,
  exerciseIds: liftedIn(logged).map(({ entry }) => entry.exerciseId),
});

/** For each lift, the session of each of its performances. */
function sessionIdsByExercise(outlines: readonly Outline[]) {
  const lists = new Map<string, string[]>();
  outlines.forEach(({ session, exerciseIds }) => {
    // Every performance of the log passes here at launch, and iterators are slow on Hermes.
    for (let place = 0; place < exerciseIds.length; place++) {
      const exerciseId = exerciseIds[place] as string;
      const list = lists.get(exerciseId);
      if (list) list.push(session.id);
      else lists.set(exerciseId, [session.id]);
    }
  });
  return lists;
}

type Read = History['byId']['get'];

function liftsOnDemand(outlines: readonly Outline[], read: Read) {
  const byExercise = new Map<string, readonly Performance[]>();
  sessionIdsByExercise(outlines).forEach((ids, exerciseId) => {
    const performanceAt = (id: string, place: number) => {
      let earlier = 0;
      while (ids[place - earlier - 1] === id) earlier++;
      const lifted = liftedIn(read(id) as LoggedSession);
      return lifted.filter(({ entry }) => entry.exerciseId === exerciseId)[earlier] as Performance;
    };
    byExercise.set(exerciseId, mapLazily(ids, performanceAt));
  });
  return byExercise;
}

/**
 * The whole history, in which a session is read only when a rule first looks at it. So every rule
 * gives its usual answer, at the cost of just the sessions that it needs. `outlines` are
 * oldest first, and `read` must give the same object each time.
 */
export function historyOnDemand(outlines: readonly Outline[], read: Read): History {
  let byExercise: History['byExercise'] | undefined;
  return {
    outlines,
    sessions: mapLazily(outlines, ({ session }) => read(session.id) as LoggedSession),
    byId: { get: read },
    get byExercise() {
      return (byExercise ??= liftsOnDemand(outlines, read));
    },
  };
}

const indexById = (sessions: readonly LoggedSession[]) =>
  sessions.reduce(
    (index, logged) => index.set(logged.session.id, logged),
    new Map<string, LoggedSession>(),
  );

export function refile(
  history: History,
  removed: readonly LoggedSession[],
  added: LoggedSession[],
): History {
  if (!removed.length && !added.length) return history;
  ensureSorted(added, byTime);
  const gone = new Set(removed.map(({ session }) => session.id));

  if (history.outlines) {
    const news = indexById(added);
    return historyOnDemand(
      replaceIn(history.outlines, gone, added.map(outlineOf)),
      (id) => news.get(id) ?? (gone.has(id) ? undefined : history.byId.get(id)),
    );
  }

  const arrivals = groupBy(added.flatMap(liftedIn), ({ entry }) => entry.exerciseId);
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
  const sessions = replaceIn(history.sessions, gone, added);
  return { sessions, byId: indexById(sessions), byExercise };
}

/** The same sessions in plain lists, which are quicker to pass over, less any that could not be read. */
export const readInFull = (history: History) =>
  history.outlines ? refile(EMPTY_LOGBOOK.history, [], compact(history.sessions)) : history;
