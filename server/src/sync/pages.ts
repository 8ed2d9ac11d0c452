import { sql } from 'kysely';
import type { Db } from '../db/tables';

export const PAGE_RECORDS = 2000;
export const PAGE_BYTES = 1_000_000;

export const recordsAfter = (db: Db, userId: string, seq: number) =>
  db.selectFrom('records').where('user_id', '=', userId).where('seq', '>', seq);

/** The first of `records` that fit a page, and never none. No body beyond the page is read. */
export function pageOf(db: Db, records: ReturnType<typeof recordsAfter>, limit: number) {
  const next = records.select(['seq', 'bytes']).orderBy('seq').limit(limit);
  const measured = db
    .selectFrom(next.as('next'))
    .select(['seq', 'bytes', sql<number>`sum(bytes) over (order by seq)`.as('total')]);
  const last = db
    .selectFrom(measured.as('measured'))
    .select(({ fn }) => fn.max('seq').as('seq'))
    .where(({ eb, ref }) => eb('total', '<=', PAGE_BYTES).or('total', '=', ref('bytes')));
  return records.select(['seq', 'body']).where('seq', '<=', last).orderBy('seq').execute();
}
