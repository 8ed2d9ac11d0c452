import DataLoader from 'dataloader';
import type { Db, Trx } from './tables';
import { TOGETHER } from './together';

/** Runs `work` in a transaction and settles once that has committed. `work` may be run twice. */
export type Transact = <Result>(work: (trx: Trx) => Promise<Result>) => Promise<Result>;

/**
 * Gives the items that arrive in one turn of the event loop to `work` together, in one transaction.
 * It returns a result for each, in order, and may be given an item twice.
 */
export function inGroups<Item, Result>(
  db: Db,
  work: (trx: Trx, items: readonly Item[]) => Promise<Result[]>,
) {
  async function commit(items: readonly Item[]): Promise<(Result | Error)[]> {
    try {
      return await db.transaction().execute((trx) => work(trx, items));
    } catch (error) {
      if (items.length === 1) return [error instanceof Error ? error : new Error(String(error))];
      // Tried one by one, a failure stays with the item that caused it.
      return (await Promise.all(items.map((alone) => commit([alone])))).flat();
    }
  }
  const loader = new DataLoader(commit, TOGETHER);
  return (item: Item) => loader.load(item);
}

export const separateCommits =
  (db: Db): Transact =>
  (work) =>
    db.transaction().execute(work);

/**
 * SQLite has one writer, and the whole process waits while a commit reaches the disk. So work that
 * arrives together shares a commit, as PostgreSQL arranges by itself.
 */
export const sharedCommits = (db: Db) =>
  inGroups<(trx: Trx) => Promise<unknown>, unknown>(db, async (trx, works) => {
    const results = [];
    for (const work of works) results.push(await work(trx));
    return results;
  }) as Transact;
