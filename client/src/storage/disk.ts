import type { Storage } from '../environment';
import type { Entry } from '../replica/entry';
import { rewound, type Head } from '../replica/head';
import { EMPTY_SHARD, shardOf, type Shard } from '../replica/shards';
import type { Keys } from './keys';
import type { Loaded } from './load';
import type { Outlines } from './outlines';
import { encodePage } from './page';

/** One change to an account's data. */
export interface Update {
  entries: readonly Entry[];
  /** The shards of those entries, as they stood just afterwards. */
  shards: ReadonlyMap<string, Shard>;
  head: Partial<Head>;
}

const LONG_JOURNAL = 50;
/** Android cannot read a value of more than about 2 MB. */
const MAX_STEP_LENGTH = 200_000;
/** Encoding this many takes a few milliseconds, and then the screen gets its turn. */
const SHARDS_AT_ONCE = 25;

/**
 * One account's stored values: shards, and a journal of the changes that they lack. A call that
 * fails or is cut short between any two keys leaves a state that can be loaded, and may be repeated.
 */
export class Disk {
  private head: Head;
  private sequence: number;
  private journalKeys: string[];
  private readonly stale: Map<string, Shard>;
  private readonly damaged: ReadonlyMap<string, string>;
  private repairedCount = 0;
  private readonly outlines: Outlines;

  constructor(
    private readonly storage: Storage,
    private readonly keys: Keys,
    loaded: Loaded,
  ) {
    this.head = loaded.head;
    this.sequence = loaded.sequence;
    this.journalKeys = loaded.journalKeys;
    this.stale = new Map(loaded.stale);
    this.damaged = loaded.damaged;
    this.outlines = loaded.outlines;
  }

  get hasLongJournal() {
    return this.journalKeys.length >= LONG_JOURNAL;
  }

  get needsRepair() {
    return this.damaged.size > this.repairedCount;
  }

  get hasUnsavedOutlines() {
    return !this.outlines.isSaved;
  }

  /** Keeps damaged values aside. The rewound cursor is stored before the evidence goes. */
  async repair() {
    const found = new Map(Array.from(this.damaged).slice(this.repairedCount));
    const { all, damaged } = this.keys;
    const asideKeyOf = (key: string) => `${damaged}${this.sequence}/${key.slice(all.length)}`;
    await this.storage.multiSet(Array.from(found, ([key, text]) => [asideKeyOf(key), text]));
    // A damaged step may have had the next number, and must not take this one's place.
    while (found.has(this.stepKeyOf(this.sequence + 1))) this.sequence++;
    const head = { ...this.head, position: rewound(this.head.position) };
    await this.append({ entries: [], shards: new Map(), head });
    await this.storage.multiRemove(Array.from(found.keys()));
    this.repairedCount += found.size;
  }

  /** Stores an update as one value, so that all of it survives a kill or none. */
  async append(update: Update) {
    const sequence = this.sequence + 1;
    const text = encodePage({ sequence, shard: shardOf(update.entries), head: update.head });
    if (text.length > MAX_STEP_LENGTH) return this.fold(update);
    const key = this.stepKeyOf(sequence);
    await this.storage.multiSet([[key, text]]);
    this.sequence = sequence;
    this.journalKeys.push(key);
    this.absorb(update);
  }

  /** Brings the shards up to date and empties the journal. The cursor goes after its records. */
  async fold(update?: Update) {
    if (update) this.absorb(update);
    const sequence = ++this.sequence;
    const stale = Array.from(this.stale);
    for (let start = 0; start < stale.length; start += SHARDS_AT_ONCE) {
      const pages = stale
        .slice(start, start + SHARDS_AT_ONCE)
        .map(([name, shard]) => ({ name, shard, text: encodePage({ sequence, shard }) }));
      await this.storage.multiSet(pages.map(({ name, text }) => [this.keys.shards + name, text]));
      for (const { name, shard, text } of pages) this.outlines.note(name, shard, text);
    }
    this.stale.clear();
    const headText = encodePage({ sequence, shard: EMPTY_SHARD, head: this.head });
    await this.storage.multiSet([[this.keys.head, headText]]);
    if (this.journalKeys.length) await this.storage.multiRemove(this.journalKeys);
    this.journalKeys = [];
  }

  saveOutlines() {
    return this.outlines.save(this.storage, this.keys);
  }

  private stepKeyOf(sequence: number) {
    return `${this.keys.journal}${sequence}`;
  }

  private absorb({ shards, head }: Update) {
    shards.forEach((shard, name) => this.stale.set(name, shard));
    this.head = { ...this.head, ...head };
  }
}
