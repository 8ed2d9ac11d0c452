import { groupBy } from '@tracker/domain/collections';
import { wasUnseenBy } from '@tracker/domain/schema/deletion';
import { isTombstone, type Tombstone } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { forgotten, keyOf, type Entry } from '../replica/entry';
import { rewound, type Head } from '../replica/head';
import { afterEdit } from '../replica/reconcile';
import { shardNameOf } from '../replica/shard-names';
import { indexOf } from '../replica/shards';
import { requireData, type AppThunk } from '../runtime';
import { update } from '../update';

const deletionIn = (records: readonly SyncRecord[]) =>
  records.find(
    (record): record is SyncRecord & Tombstone => record.type === 'session' && isTombstone(record),
  );

/**
 * A session's deletion is void once it meets a set that it never saw. If it was made here and is
 * still unsent, it is withdrawn. If it comes from elsewhere, this device writes its own copy back.
 */
function voidDeletion(held: readonly Entry[], incoming: readonly SyncRecord[], news: Entry[]) {
  const own = deletionIn(
    held.filter(({ state }) => state === 'unsent').map(({ record }) => record),
  );
  const deletion = own ?? deletionIn(incoming);
  if (!deletion) return undefined;
  const standing = indexOf([...held, ...news]);
  if (![...standing.values()].some(({ record }) => wasUnseenBy(deletion, record))) return undefined;

  const entries = held.flatMap(({ record }) => {
    const now = standing.get(keyOf(record));
    if (!now || !isTombstone(now.record)) return [];
    if (own) return now.state === 'unsent' ? forgotten(record) : [];
    return isTombstone(record) ? [] : (afterEdit(now, record, 0) ?? []);
  });
  return { entries, isWithdrawn: own !== undefined };
}

/** Stores the `news` that came of the server's `incoming` records, together with `head`. */
export const takeIn =
  (incoming: readonly SyncRecord[], news: Entry[], head: Partial<Head>): AppThunk =>
  (dispatch, getState, runtime) => {
    const { replica } = requireData(runtime);
    const newsByShard = groupBy(news, ({ record }) => shardNameOf(record));
    const voided = [...groupBy(incoming, shardNameOf)].flatMap(
      ([name, own]) =>
        voidDeletion(replica.entriesIn(name), own, newsByShard.get(name) ?? []) ?? [],
    );
    const refetch = voided.some(({ isWithdrawn }) => isWithdrawn) && {
      position: rewound(head.position ?? getState().head.position),
    };
    dispatch(
      update([...news, ...voided.flatMap(({ entries }) => entries)], { ...head, ...refetch }),
    );
  };
