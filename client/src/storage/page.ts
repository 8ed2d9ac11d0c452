import { head, type Head } from '../replica/head';
import { recordAt, type Shard } from '../replica/shards';
import { fromCells, toCells } from './cells';

export const FORMAT = 1;

/**
 * What one stored value holds, be it a shard, a step of the journal or the head. A record and its
 * mark share a value, so that no kill can part them.
 */
export interface Page {
  /** The number of the last write that it includes. */
  sequence: number;
  shard: Shard;
  head?: Partial<Head>;
}

interface StoredPage extends Omit<Shard, 'records'> {
  format: number;
  sequence: number;
  cells: unknown[];
  head?: unknown;
}

const partOfHead = head.partial();

export function encodePage({ sequence, shard: { records, ...marks }, head }: Page) {
  const stored: StoredPage = { format: FORMAT, sequence, cells: toCells(records), ...marks, head };
  return JSON.stringify(stored);
}

const OPENING = new RegExp(`^\\{"format":${FORMAT},"sequence":(\\d+),`);

/** A page's sequence without the cost of decoding it. Zero for what does not begin as a page. */
export const sequenceOf = (text: string) => Number(OPENING.exec(text)?.[1] ?? 0);

/** Throws for anything but a page in this format. */
export function decodePage(text: string): Page {
  const { format, sequence, cells, unsent, refused, head } = JSON.parse(text) as StoredPage;
  if (format !== FORMAT || !Number.isInteger(sequence))
    throw new TypeError('A stored value has an unknown format');

  const shard = { records: fromCells(cells), unsent, refused };
  for (const place of unsent) recordAt(shard, place);
  for (const [place] of refused) recordAt(shard, place);
  return { sequence, shard, head: head === undefined ? undefined : partOfHead.parse(head) };
}
