import { groupBy, memoize } from '@tracker/domain/collections';
import type { RecordKey } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { keyOf, type Entry } from './entry';
import { shardNameOf } from './shard-names';
import { EMPTY_SHARD, entriesOf, indexOf, patchShard, recordAt, type Shard } from './shards';

export interface Refusal extends RecordKey {
  reason: string;
}

interface Stored {
  names: readonly string[];
  get(name: string): Shard | undefined;
}

const cachedIndexOf = memoize((shard: Shard) => indexOf(entriesOf(shard)));

/**
 * Every record of one account, with the tombstones and unknown types that the logbook leaves out.
 * It changes in place, outside Redux, so that a write costs the same however much is held or queued.
 * A shard is decoded when it is first needed, and only then do its marks join the queue.
 */
export class Replica {
  private readonly shards = new Map<string, Shard>();
  /** The queue, by shard, in the order in which the shards joined it. */
  private readonly queue = new Map<string, SyncRecord[]>();
  private readonly refusalsByShard = new Map<string, Refusal[]>();
  unsentCount = 0;

  constructor(
    private readonly stored: Stored,
    changedSince: ReadonlyMap<string, Shard>,
  ) {
    changedSince.forEach((shard, name) => this.setShard(name, shard));
  }

  shard(name: string) {
    const stored = this.shards.has(name) ? undefined : this.stored.get(name);
    if (stored) this.setShard(name, stored);
    return this.shards.get(name) ?? EMPTY_SHARD;
  }

  find(key: RecordKey) {
    return cachedIndexOf(this.shard(shardNameOf(key))).get(keyOf(key));
  }

  /** Stores the entries, and returns the shards that changed. */
  put(entries: readonly Entry[]) {
    const changed = new Map<string, Shard>();
    groupBy(entries, ({ record }) => shardNameOf(record)).forEach((own, name) => {
      const shard = patchShard(this.shard(name), own);
      this.setShard(name, shard);
      changed.set(name, shard);
    });
    return changed;
  }

  entries() {
    return this.names().flatMap((name) => this.entriesIn(name));
  }

  entriesIn(shardName: string) {
    return entriesOf(this.shard(shardName));
  }

  records(shardNames = this.names()) {
    return ([] as SyncRecord[]).concat(...shardNames.map((name) => this.shard(name).records));
  }

  /** The front of the queue. A shard is split only if it is over the limit by itself. */
  unsent(limit = Infinity) {
    const records: SyncRecord[] = [];
    for (const own of this.queue.values()) {
      if (records.length && records.length + own.length > limit) break;
      records.push(...own);
    }
    return records.slice(0, limit);
  }

  refusals() {
    return Array.from(this.refusalsByShard.values()).flat();
  }

  private names(): readonly string[] {
    return Array.from(new Set([...this.stored.names, ...this.shards.keys()]));
  }

  private setShard(name: string, shard: Shard) {
    const waiting = shard.unsent.map((place) => recordAt(shard, place));
    const refusals = shard.refused.map(([place, reason]): Refusal => {
      const { type, id } = recordAt(shard, place);
      return { type, id, reason };
    });
    this.unsentCount += waiting.length - (this.queue.get(name)?.length ?? 0);
    this.shards.set(name, shard);
    setOrDelete(this.queue, name, waiting);
    setOrDelete(this.refusalsByShard, name, refusals);
  }
}

function setOrDelete<Item>(lists: Map<string, Item[]>, name: string, list: Item[]) {
  if (list.length) lists.set(name, list);
  else lists.delete(name);
}
