import { ensureSorted } from '@tracker/domain/collections';
import { finishedSessionOf } from '@tracker/domain/logbook/apply';
import { byTime, historyOnDemand } from '@tracker/domain/logbook/history';
import { EMPTY_LOGBOOK, type LoggedSession, type Outline } from '@tracker/domain/logbook/logbook';
import { sessionShardOf } from '../replica/shard-names';
import type { Loaded } from './load';

/** The stored sessions that can be filed by their outlines, and decoded when they are looked at. */
export function outlinedSessions({ shards, stale, outlines }: Loaded) {
  const { atLaunch } = outlines;
  const has = (name: string) => atLaunch.has(name) && !stale.has(name);
  const sessions = new Map<string, LoggedSession | undefined>();

  function read(name: string) {
    if (!sessions.has(name) && has(name))
      sessions.set(name, finishedSessionOf(shards.get(name)?.records ?? []));
    return sessions.get(name);
  }

  const outlined: Outline[] = [];
  atLaunch.forEach((outline, name) => stale.has(name) || outlined.push(outline));
  const history = outlined.length
    ? historyOnDemand(ensureSorted(outlined, byTime), (id) => read(sessionShardOf(id)))
    : EMPTY_LOGBOOK.history;
  return { history, read, has };
}
