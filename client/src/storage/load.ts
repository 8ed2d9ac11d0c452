import { groupBy } from '@tracker/domain/collections';
import type { Storage } from '../environment';
import { FIRST_HEAD, rewound, type Head } from '../replica/head';
import { shardNameOf } from '../replica/shard-names';
import { entriesOf, patchShard, type Shard } from '../replica/shards';
import type { Keys } from './keys';
import { decodePage, type Page } from './page';

export interface Loaded {
  shards: Map<string, Shard>;
  head: Head;
  /** The number of the last write. */
  sequence: number;
  journalKeys: string[];
  /** Shards that are stored without the journal's changes. */
  stale: Map<string, Shard>;
  /** Values that could not be read, by key. */
  damaged: Map<string, string>;
}

/** Plays over each shard the steps of the journal that it does not include. */
function replay(
  keys: Keys,
  pages: ReadonlyMap<string, Page>,
  damaged: Map<string, string>,
): Loaded {
  const shards = new Map<string, Shard>();
  const journal: [key: string, step: Page][] = [];
  let sequence = 0;
  pages.forEach((page, key) => {
    sequence = Math.max(sequence, page.sequence);
    if (key.startsWith(keys.shards)) shards.set(key.slice(keys.shards.length), page.shard);
    else if (key.startsWith(keys.journal)) journal.push([key, page]);
  });

  const isNewTo = (key: string, step: Page) => step.sequence > (pages.get(key)?.sequence ?? 0);
  const stale = new Map<string, Shard>();
  let head = { ...FIRST_HEAD, ...pages.get(keys.head)?.head };
  for (const [, step] of journal.sort(([, a], [, b]) => a.sequence - b.sequence)) {
    if (isNewTo(keys.head, step)) head = { ...head, ...step.head };
    groupBy(entriesOf(step.shard), ({ record }) => shardNameOf(record)).forEach((entries, name) => {
      if (!isNewTo(keys.shards + name, step)) return;
      const shard = patchShard(shards.get(name), entries);
      shards.set(name, shard);
      stale.set(name, shard);
    });
  }

  if (damaged.size) head = { ...head, position: rewound(head.position) };
  return { shards, head, sequence, journalKeys: journal.map(([key]) => key), stale, damaged };
}

/** An account's stored values, which can be decoded a few at a time. */
export class Loader {
  private readonly pages = new Map<string, Page>();
  private readonly damaged = new Map<string, string>();

  private constructor(
    private readonly keys: Keys,
    private readonly texts: Map<string, string | null>,
  ) {}

  static async read(storage: Storage, keys: Keys) {
    const ownKeys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(keys.all) && !key.startsWith(keys.damaged),
    );
    return new Loader(keys, new Map(await storage.multiGet(ownKeys)));
  }

  get undecodedKeys() {
    return Array.from(this.texts.keys());
  }

  decode(keys: readonly string[]) {
    for (const key of keys) {
      const text = this.texts.get(key) ?? '';
      this.texts.delete(key);
      try {
        this.pages.set(key, decodePage(text));
      } catch {
        this.damaged.set(key, text);
      }
    }
  }

  /** The account as far as it has been decoded. */
  result() {
    return replay(this.keys, this.pages, this.damaged);
  }
}
