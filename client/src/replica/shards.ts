import type { SyncRecord } from '@tracker/domain/schema/sync';
import { keyOf, sent, type Entry } from './entry';

/** Records that are stored as one value. Nearly all are sent, so only the others carry a mark. */
export interface Shard {
  records: readonly SyncRecord[];
  /** Places in `records`. */
  unsent: readonly number[];
  refused: readonly (readonly [place: number, reason: string])[];
}

export function recordAt({ records }: Shard, place: number) {
  const record = records[place];
  if (!record) throw new RangeError('A mark has no record');
  return record;
}

export function shardOf(entries: readonly Entry[]): Shard {
  const unsent: number[] = [];
  const refused: [number, string][] = [];
  const records = entries.map((entry, place) => {
    if (entry.state === 'unsent') unsent.push(place);
    else if (entry.state === 'refused') refused.push([place, entry.reason]);
    return entry.record;
  });
  return { records, unsent, refused };
}

export const EMPTY_SHARD = shardOf([]);

export function entriesOf(shard: Shard) {
  const entries = shard.records.map(sent);
  for (const place of shard.unsent)
    entries[place] = { record: recordAt(shard, place), state: 'unsent' };
  for (const [place, reason] of shard.refused)
    entries[place] = { record: recordAt(shard, place), state: 'refused', reason };
  return entries;
}

/** By key. Of two entries for one record, the later stands. */
export function indexOf(entries: readonly Entry[]) {
  const index = new Map<string, Entry>();
  for (const entry of entries) index.set(keyOf(entry.record), entry);
  return index;
}

export const patchShard = (shard: Shard | undefined, entries: readonly Entry[]) =>
  shardOf(Array.from(indexOf(entriesOf(shard ?? EMPTY_SHARD).concat(entries)).values()));
