import { lastOf } from '@tracker/domain/collections';
import { MAX_RECORD_BYTES, type PullResponse } from '@tracker/domain/schema/sync';
import DataLoader from 'dataloader';
import type { Caller } from '../auth/accounts';
import type { Context } from '../context';
import { TOGETHER } from '../db/together';
import type { Db } from '../db/tables';
import { PAGE_BYTES, pageOf, recordsAfter } from './pages';

const SURE_TO_FIT = Math.floor(PAGE_BYTES / MAX_RECORD_BYTES);

/** A cursor that this database did not issue is answered from the start. */
function positionOf(cursor: string, { epoch, seq }: Caller) {
  const [, issuedIn, position] = cursor.match(/^(\w+)\.(\d+)$/) ?? [];
  return issuedIn === epoch && Number(position) <= seq ? Number(position) : 0;
}

type Tail = { userId: string; after: number };

const rowsIn = (db: Db, tails: readonly Tail[]) =>
  db
    .selectFrom('records')
    .select(['user_id', 'seq', 'body'])
    .where(({ eb, or }) =>
      or(tails.map(({ userId, after }) => eb('user_id', '=', userId).and('seq', '>', after))),
    )
    .orderBy('seq')
    .execute();

/** Most pulls are a set or two. Those that arrive together share a query, which adds up no sizes. */
const tailLoader = (db: Db) =>
  new DataLoader(async (tails: readonly Tail[]) => {
    const rows = await rowsIn(db, tails);
    return tails.map(({ userId, after }) =>
      rows.filter(({ user_id, seq }) => user_id === userId && seq > after),
    );
  }, TOGETHER);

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

/** Answers with a `PullResponse` as JSON. The stored texts are joined, so no record is parsed. */
export function pullAnswerer({ db, clock }: Context) {
  const tails = tailLoader(db);

  async function rowsAfter(after: number, { userId, seq: latest }: Caller, limit: number) {
    if (after === latest) return [];
    return latest - after <= SURE_TO_FIT
      ? (await tails.load({ userId, after })).slice(0, Math.min(limit, SURE_TO_FIT))
      : pageOf(db, recordsAfter(db, userId, after), limit);
  }

  return async (caller: Caller, { since, limit }: PullQuery) => {
    const { userId, epoch, seq: latest } = caller;
    const from = positionOf(since, caller);
    const rows = await rowsAfter(from, caller, limit);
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
  };
}
