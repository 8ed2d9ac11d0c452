import { lastOf } from '@tracker/domain/collections';
import { MAX_RECORD_BYTES, type PullResponse } from '@tracker/domain/schema/sync';
import { sql } from 'kysely';
import type { Caller } from '../auth/accounts';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';

export const PAGE_RECORDS = 2000;
export const PAGE_BYTES = 1_000_000;
const SURE_TO_FIT = Math.floor(PAGE_BYTES / MAX_RECORD_BYTES);

/** A cursor that this database did not issue is answered from the start. */
function positionOf(cursor: string, { epoch, seq }: Caller) {
  const [, issuedIn, position] = cursor.match(/^(\w+)\.(\d+)$/) ?? [];
  return issuedIn === epoch && Number(position) <= seq ? Number(position) : 0;
}

const recordsAfter = (db: Db, userId: string, seq: number) =>
  db.selectFrom('records').where('user_id', '=', userId).where('seq', '>', seq);

const inOrderAfter = (db: Db, userId: string, seq: number) =>
  recordsAfter(db, userId, seq).select(['seq', 'body', 'bytes']).orderBy('seq');

const fewAfter = prepared((db, userId: string, seq: number, limit: number) =>
  inOrderAfter(db, userId, seq).limit(limit),
);

function pageAfter(db: Db, { userId, seq: latest }: Caller, seq: number, limit: number) {
  // Most pulls are a set or two, and adding up sizes would be most of their cost.
  if (latest - seq <= SURE_TO_FIT) return fewAfter(db, userId, seq, Math.min(limit, SURE_TO_FIT));

  const next = inOrderAfter(db, userId, seq).limit(limit);
  const measured = db
    .selectFrom(next.as('next'))
    .select(['seq', 'body', sql<number>`sum(bytes) over (order by seq)`.as('total')]);
  return db
    .selectFrom(measured.as('measured'))
    .select(['seq', 'body'])
    .where('total', '<=', PAGE_BYTES)
    .orderBy('seq')
    .execute();
}

async function countAfter(db: Db, userId: string, seq: number) {
  const { count } = await recordsAfter(db, userId, seq)
    .select((row) => row.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

interface PullQuery {
  since: string;
  limit: number;
}

/** A `PullResponse` as JSON. The stored texts are joined, so no record is parsed on the way. */
export async function pull({ db, clock }: Context, caller: Caller, { since, limit }: PullQuery) {
  const { userId, epoch, seq: latest } = caller;
  const from = positionOf(since, caller);
  const rows = from < latest ? await pageAfter(db, caller, from, limit) : [];
  const to = lastOf(rows)?.seq ?? from;
  const remaining = to < latest ? await countAfter(db, userId, to) : 0;

  const head: Omit<PullResponse, 'records'> = {
    epoch,
    serverTime: clock.now(),
    cursor: `${epoch}.${to}`,
    remaining,
  };
  const records = rows.map(({ body }) => body).join(',');
  return `${JSON.stringify(head).slice(0, -1)},"records":[${records}]}`;
}
