import { compareText, groupBy } from '@tracker/domain/collections';
import type { Storage } from '../environment';
import { FIRST_HEAD, type Head } from '../replica/head';
import { shardNameOf } from '../replica/shard-names';
import { entriesOf, patchShard, type Shard } from '../replica/shards';
import type { Keys } from './keys';
import { Outlines } from './outlines';
import { decodePage, sequenceOf, type Page } from './page';
import { StoredShards } from './stored-shards';

/** An account as it was found in storage. */
export interface Loaded {
  head: Head;
  /** The number of the last write. */
  sequence: number;
  journalKeys: string[];
  shards: StoredShards;
  /** The shards that the journal changes, with those changes. */
  stale: ReadonlyMap<string, Shard>;
  outlines: Outlines;
  /** Values that could not be read, by key. It grows as the shards are decoded. */
  damaged: ReadonlyMap<string, string>;
}

async function readTexts(storage: Storage, keys: Keys) {
  const ownKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(keys.all) && !key.startsWith(keys.damaged),
  );
  const shards = new Map<string, string>();
  const years: [key: string, text: string][] = [];
  const others: [key: string, text: string][] = [];
  (await storage.multiGet(ownKeys)).forEach(({ 0: key, 1: text }) => {
    if (key.startsWith(keys.shards)) shards.set(key.slice(keys.shards.length), text ?? '');
    else (key.startsWith(keys.outlines) ? years : others).push([key, text ?? '']);
  });
  years.sort(([a], [b]) => compareText(a, b));
  return { shards, years: years.map(([, text]) => text), others };
}

/** Reads an account, and plays over each shard the steps of the journal that it does not include. */
export async function load(storage: Storage, keys: Keys): Promise<Loaded> {
  const { shards: texts, years, others } = await readTexts(storage, keys);
  const outlines = new Outlines(years, texts);
  const damaged = new Map<string, string>();

  function decode(key: string, text: string) {
    try {
      return decodePage(text);
    } catch {
      return void damaged.set(key, text);
    }
  }

  const shards = new StoredShards(texts, (name, text) => decode(keys.shards + name, text));
  let sequence = 0;
  texts.forEach((text) => (sequence = Math.max(sequence, sequenceOf(text))));
  let headPage: Page | undefined;
  const journal: (Page & { key: string })[] = [];
  for (const [key, text] of others) {
    const page = decode(key, text);
    if (!page) continue;
    sequence = Math.max(sequence, page.sequence);
    if (key === keys.head) headPage = page;
    else if (key.startsWith(keys.journal)) journal.push({ ...page, key });
  }
  journal.sort((a, b) => a.sequence - b.sequence);

  const isNewTo = (page: Page | undefined) => (step: { sequence: number }) =>
    step.sequence > (page?.sequence ?? 0);
  const head = journal
    .filter(isNewTo(headPage))
    .reduce((before, step) => ({ ...before, ...step.head }), { ...FIRST_HEAD, ...headPage?.head });

  const changes = journal.flatMap(({ shard, sequence }) =>
    entriesOf(shard).map((entry) => ({ entry, sequence })),
  );
  const stale = new Map<string, Shard>();
  groupBy(changes, ({ entry }) => shardNameOf(entry.record)).forEach((own, name) => {
    const page = shards.page(name);
    const entries = own.filter(isNewTo(page)).map(({ entry }) => entry);
    stale.set(name, patchShard(page?.shard, entries));
  });

  const journalKeys = journal.map(({ key }) => key);
  return { head, sequence, journalKeys, shards, stale, outlines, damaged };
}
