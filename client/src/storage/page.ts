import { sent, unsent, type Entry } from '../replica/entry';
import { head, type Head } from '../replica/head';
import { fromCells, toCells } from './cells';

export const FORMAT = 1;

/** What one stored value holds, be it a shard, a step of the journal or the head. */
export interface Page {
  /** The number of the last write that it includes. */
  sequence: number;
  entries: readonly Entry[];
  head?: Partial<Head>;
}

interface StoredPage {
  format: number;
  sequence: number;
  cells: unknown[];
  /** Places among the records: a record and its mark share a value, so they cannot be parted. */
  unsent: number[];
  refused: [place: number, reason: string][];
  head?: unknown;
}

const partOfHead = head.partial();

export function encodePage({ sequence, entries, head }: Page) {
  const cells = toCells(entries.map(({ record }) => record));
  const stored: StoredPage = { format: FORMAT, sequence, cells, unsent: [], refused: [], head };
  entries.forEach((entry, place) => {
    if (entry.state === 'unsent') stored.unsent.push(place);
    else if (entry.state === 'refused') stored.refused.push([place, entry.reason]);
  });
  return JSON.stringify(stored);
}

/** Throws for anything but a page in this format. */
export function decodePage(text: string): Page {
  const stored = JSON.parse(text) as StoredPage;
  if (stored.format !== FORMAT || !Number.isInteger(stored.sequence))
    throw new TypeError('A stored value has an unknown format');

  const entries = fromCells(stored.cells).map(sent);
  const recordAt = (place: number) => {
    const entry = entries[place];
    if (!entry) throw new RangeError('A stored mark has no record');
    return entry.record;
  };
  for (const place of stored.unsent) entries[place] = unsent(recordAt(place));
  for (const [place, reason] of stored.refused)
    entries[place] = { record: recordAt(place), state: 'refused', reason };

  const ownHead = stored.head === undefined ? undefined : partOfHead.parse(stored.head);
  return { sequence: stored.sequence, entries, head: ownHead };
}
