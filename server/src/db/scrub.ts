import { sql } from 'kysely';
import type { Db } from './tables';

/** Everyone waits while the file is rebuilt, so that gets a hundredth of the time at most. */
const REST_FACTOR = 100;
const RETRY_MS = 1000;

/** Whether the write-ahead log is now empty. It does not wait for a reader, such as a backup. */
async function emptyLog(connection: Db) {
  const { rows: before } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(connection);
  await sql`pragma busy_timeout = 0`.execute(connection);
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`
    .execute(connection)
    .finally(() => sql`pragma busy_timeout = ${sql.lit(before[0]?.timeout)}`.execute(connection));
  return rows[0]?.busy === 0;
}

/** Whether the files now hold nothing of a deleted account. */
async function rebuild(connection: Db) {
  const { needs_scrub } = await connection
    .selectFrom('upkeep')
    .select('needs_scrub')
    .executeTakeFirstOrThrow();
  if (!needs_scrub) return true;
  if (!(await emptyLog(connection))) return false;
  await sql`vacuum`.execute(connection);
  if (!(await emptyLog(connection))) return false;
  await connection.updateTable('upkeep').set({ needs_scrub: 0 }).execute();
  return true;
}

/**
 * Rids an SQLite file of what deleted accounts left. `secure_delete` is not enough: the write-ahead
 * log keeps old pages, and a page that was split keeps copies of rows in its unused part.
 */
export function scrubberFor(db: Db, onError: (error: unknown) => void) {
  let rest: NodeJS.Timeout | undefined;
  let isWanted = false;
  let isStopped = false;

  /** At once, or when the rest after the last one is over. */
  async function scrub() {
    isWanted = true;
    if (rest || isStopped) return;
    await db.connection().execute(async (connection) => {
      if (rest) return;
      const start = performance.now();
      const isClean = await rebuild(connection).catch(onError);
      const restMs = (performance.now() - start) * REST_FACTOR;
      isWanted = !isClean;
      rest = setTimeout(wake, Math.max(restMs, isClean ? 0 : RETRY_MS)).unref();
    });
  }

  function wake() {
    rest = undefined;
    if (isWanted) scrub().catch(onError);
  }

  return { scrub, stop: () => void (isStopped = true) };
}
