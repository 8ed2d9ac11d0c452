import type { Db, Trx } from './tables';

/** Runs `work` in a transaction and settles once that has committed. `work` may be run twice. */
export type Transact = <Result>(work: (trx: Trx) => Promise<Result>) => Promise<Result>;

export const separateCommits =
  (db: Db): Transact =>
  (work) =>
    db.transaction().execute(work);

/** Enough to spread the cost of the disk. In a larger group, the first would wait for the last. */
const LARGEST_GROUP = 25;

interface Waiting {
  /** Does the work, and returns how to announce its result. */
  run(trx: Trx): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * SQLite has one writer, and the whole process waits while a commit reaches the disk. So work that
 * arrives in one turn of the event loop shares a commit, as PostgreSQL arranges by itself.
 */
export function sharedCommits(db: Db): Transact {
  const waiting: Waiting[] = [];

  async function commit(group: Waiting[]) {
    const announcements: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const { run } of group) announcements.push(await run(trx));
      });
      for (const announce of announcements) announce();
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // Tried one by one, a failure stays with the work that caused it.
      for (const alone of group) await commit([alone]);
    }
  }

  function commitNext() {
    void commit(waiting.splice(0, LARGEST_GROUP));
    if (waiting.length > 0) setImmediate(commitNext);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      async function run(trx: Trx) {
        const result = await work(trx);
        return () => resolve(result);
      }
      if (waiting.length === 0) setImmediate(commitNext);
      waiting.push({ run, reject });
    });
}
