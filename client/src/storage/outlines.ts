import { ensureSorted } from '@tracker/domain/collections';
import { finishedSessionOf } from '@tracker/domain/logbook/apply';
import { byTime, outlineOf } from '@tracker/domain/logbook/history';
import type { Outline, SessionHeading } from '@tracker/domain/logbook/logbook';
import type { Storage } from '../environment';
import { holdsSession, sessionShardOf } from '../replica/shard-names';
import type { Shard } from '../replica/shards';
import type { Keys } from './keys';
import { sequenceOf } from './page';

/** An outline, with what tells the stored value that it was made from. */
export interface Listing extends Outline {
  sequence: number;
  length: number;
}

type Row = [
  id: string,
  date: string,
  startedAt: number,
  status: SessionHeading['status'],
  countsTowardLimit: boolean,
  /** A place in `lineUps`. */
  lineUp: number,
  sequence: number,
  length: number,
];

interface StoredYear {
  version: number;
  /** Each distinct list of exercises, since most sessions repeat one. */
  lineUps: (readonly string[])[];
  rows: Row[];
}

/** Raise it when an outline changes its meaning, and every device makes its outlines again. */
const VERSION = 1;
/** Android cannot read a value of more than about 2 MB. */
const MAX_LENGTH = 500_000;

const yearOf = ({ session }: Outline) => session.date.slice(0, 4);

function encodeYear(listings: Listing[]) {
  const stored: StoredYear = { version: VERSION, lineUps: [], rows: [] };
  const places = new Map<string, number>();
  for (const { session, exerciseIds, sequence, length } of ensureSorted(listings, byTime)) {
    const { id, date, startedAt, status, countsTowardLimit } = session;
    const key = JSON.stringify(exerciseIds);
    const lineUp = places.get(key) ?? stored.lineUps.push(exerciseIds) - 1;
    places.set(key, lineUp);
    stored.rows.push([id, date, startedAt, status, countsTowardLimit, lineUp, sequence, length]);
  }
  const text = JSON.stringify(stored);
  return text.length > MAX_LENGTH ? '' : text;
}

function decodeYear(text: string): Listing[] {
  try {
    const { version, lineUps, rows } = JSON.parse(text) as StoredYear;
    if (version !== VERSION) return [];
    // Hermes would destructure a list with an iterator, which takes three times as long.
    return rows.map((row) => ({
      session: {
        id: row[0],
        date: row[1],
        startedAt: row[2],
        status: row[3],
        countsTowardLimit: row[4],
      },
      exerciseIds: lineUps[row[5]] ?? [],
      sequence: row[6],
      length: row[7],
    }));
  } catch {
    return [];
  }
}

/**
 * An outline of each finished session's shard, stored by year, so that a launch can file the
 * sessions without decoding them. It is only a cache: an outline counts while its shard is the very
 * value that it was made from, so one that is old, lost or never written costs nothing but time.
 */
export class Outlines {
  /** Those that held at the launch, by the name of the shard. */
  private readonly found = new Map<string, Listing>();
  /** What has taken their place since. */
  private readonly noted = new Map<string, Listing | undefined>();
  private readonly unsavedYears = new Set<string>();

  /** `years` are the stored outlines, oldest first, and `texts` the stored shards by name. */
  constructor(years: readonly string[], texts: ReadonlyMap<string, string>) {
    for (const year of years)
      decodeYear(year).forEach((listing) => {
        const name = sessionShardOf(listing.session.id);
        const text = texts.get(name);
        if (text?.length === listing.length && sequenceOf(text) === listing.sequence)
          this.found.set(name, listing);
      });
  }

  get atLaunch(): ReadonlyMap<string, Outline> {
    return this.found;
  }

  has(name: string) {
    return this.found.has(name) || this.noted.has(name);
  }

  /** Takes note that `shard` is stored as `text`. */
  note(name: string, shard: Shard, text: string) {
    if (!holdsSession(name)) return;
    this.noted.set(name, undefined);
    const logged = finishedSessionOf(shard.records);
    if (!logged) return;
    const listing = { ...outlineOf(logged), sequence: sequenceOf(text), length: text.length };
    this.noted.set(name, listing);
    this.unsavedYears.add(yearOf(listing));
  }

  /** What the disk refuses is made again by the next launch. */
  async save(storage: Storage, keys: Keys) {
    if (!this.unsavedYears.size) return;
    const years = new Map(Array.from(this.unsavedYears, (year) => [year, [] as Listing[]]));
    this.unsavedYears.clear();
    const file = (listing?: Listing) => listing && years.get(yearOf(listing))?.push(listing);
    this.found.forEach((listing, name) => this.noted.has(name) || file(listing));
    this.noted.forEach(file);
    await storage
      .multiSet(Array.from(years, ([year, own]) => [keys.outlines + year, encodeYear(own)]))
      .catch(() => undefined);
  }

  get isSaved() {
    return !this.unsavedYears.size;
  }
}
