import { groupBy } from '@tracker/domain/collections';
import { wasUnseenBy } from '@tracker/domain/schema/deletion';
import { isTombstone, type Tombstone } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { forgotten, keyOf, type Entry } from './entry';
import { afterEdit } from './reconcile';
import type { Replica } from './replica';
import { shardNameOf } from './shard-names';
import { indexOf } from './shards';

// A session's deletion is void once it meets a set that it never saw.

/** A session whose deletion is void. */
interface Voided {
  /** Its records as they were held, and as they arrived. */
  versions: SyncRecord[];
  /** What the merge would leave of them. */
  standing: Map<string, Entry>;
  /** The deletion was made here, and the server has not got it. */
  isUnsent: boolean;
}

const isDeletion = (record: SyncRecord): record is SyncRecord & Tombstone =>
  record.type === 'session' && isTombstone(record);

/** `news` is what merging `incoming` into the replica gives, and is not yet stored. */
export function voidedBy(
  replica: Replica,
  incoming: readonly SyncRecord[],
  news: readonly Entry[],
) {
  const newsByShard = groupBy(news, ({ record }) => shardNameOf(record));
  return [...groupBy(incoming, shardNameOf)].flatMap(([name, arrivals]): Voided[] => {
    const held = replica.entriesIn(name);
    const versions = [...held.map(({ record }) => record), ...arrivals];
    const deletions = versions.filter(isDeletion);
    if (!deletions.length) return [];
    const standing = indexOf([...held, ...(newsByShard.get(name) ?? [])]);
    const missedSet = (deletion: Tombstone) =>
      [...standing.values()].some(({ record }) => wasUnseenBy(deletion, record));
    const isUnsent = held.some(({ record, state }) => state === 'unsent' && isDeletion(record));
    return deletions.some(missedSet) ? [{ versions, standing, isUnsent }] : [];
  });
}

/** Writes back whatever this device still knows of the session. */
export const revival = ({ versions, standing }: Voided) =>
  versions.flatMap((record) => {
    const now = standing.get(keyOf(record));
    const wasErased = now && isTombstone(now.record) && !isTombstone(record);
    return (wasErased && afterEdit(now, record, 0)) || [];
  });

/** Gives up the unsent tombstones. The server still holds what they were meant for. */
export const withdrawal = ({ standing }: Voided) =>
  [...standing.values()].flatMap(({ record, state }) =>
    state === 'unsent' && isTombstone(record) ? forgotten(record) : [],
  );
