import { finishedSessionOf } from '@tracker/domain/logbook/apply';
import { historyOnDemand } from '@tracker/domain/logbook/history';
import { EMPTY_LOGBOOK, type LoggedSession } from '@tracker/domain/logbook/logbook';
import { sessionShardOf } from '../replica/shard-names';
import type { Loaded } from './load';

/** The stored sessions that can be filed by their outlines, and decoded when they are looked at. */
export function outlinedSessions({ shards, stale, outlines }: Loaded) {
  const outlined = outlines.except(stale);
  const sessions = new Map<string, LoggedSession | undefined>();

  function read(name: string) {
    if (outlined.has(name) && !sessions.has(name))
      sessions.set(name, finishedSessionOf(shards.get(name)?.records ?? []));
    return sessions.get(name);
  }

  const history = outlined.size
    ? historyOnDemand(Array.from(outlined.values()), (id) => read(sessionShardOf(id)))
    : EMPTY_LOGBOOK.history;
  return { history, read, has: (name: string) => outlined.has(name) };
}
