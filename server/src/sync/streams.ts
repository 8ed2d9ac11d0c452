import type { Change } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { PostgresIntrospector, sql } from 'kysely';
import type { Tables, Trx } from '../db/tables';
import { growthOf } from './quota';
import { addressOf, readHeld, type Owned } from './store';

/** The right to add to some users' records, until the transaction ends. */
export interface Streams {
  trx: Trx;
  /** Each user's latest write and size. An account that was not locked is absent. */
  heads: Map<string, Pick<Tables['users'], 'seq' | 'stored_bytes'>>;
}

/** A record to store, and the one in whose place it comes. */
export type Addition = Owned & { held?: SyncRecord };

/**
 * Locks users' rows. Writers take turns on them, so sequence numbers follow commit order on any
 * number of servers, and a pull can never pass an uncommitted record. SQLite has one writer as it is.
 */
async function lock(trx: Trx, userIds: string[], ifBusy: 'wait' | 'skip'): Promise<Streams> {
  const isPostgres = trx.introspection instanceof PostgresIntrospector;
  const users = await trx
    .selectFrom('users')
    .select(['id', 'seq', 'stored_bytes'])
    .where('id', 'in', userIds)
    .$if(isPostgres, (rows) => rows.forNoKeyUpdate())
    .$if(isPostgres && ifBusy === 'skip', (rows) => rows.skipLocked())
    .execute();
  return { trx, heads: new Map(users.map(({ id, ...head }) => [id, head])) };
}

/** For one user only, since two writers that wait for several could wait for each other. */
export const lockStream = (trx: Trx, userId: string) => lock(trx, [userId], 'wait');

/** Leaves out the users whom another writer holds. */
export const lockFreeStreams = (trx: Trx, userIds: string[]) => lock(trx, userIds, 'skip');

function saveHeads({ trx, heads }: Streams) {
  const rows = [...heads].map(
    ([id, { seq, stored_bytes }]) =>
      sql`(${id}, cast(${seq} as bigint), cast(${stored_bytes} as bigint))`,
  );
  return sql`update users set seq = column2, stored_bytes = column3
    from (values ${sql.join(rows)}) heads where id = column1`.execute(trx);
}

/** Stores records with distinct addresses, each at the end of its owner's stream. */
export async function append(streams: Streams, added: Addition[]) {
  if (added.length === 0) return;
  const rows = added.map(({ userId, record, held }) => {
    const head = streams.heads.get(userId);
    if (!head) throw new Error('The stream is not locked');
    const { type, id } = record;
    const body = JSON.stringify(record);
    head.seq++;
    head.stored_bytes += growthOf(held, record);
    return { user_id: userId, type, id, seq: head.seq, body, bytes: Buffer.byteLength(body) };
  });
  await streams.trx
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'type', 'id']).doUpdateSet((row) => ({
        seq: row.ref('excluded.seq'),
        body: row.ref('excluded.body'),
        bytes: row.ref('excluded.bytes'),
      })),
    )
    .execute();
  await saveHeads(streams);
}

/** The time for a write that must win over what is held. */
export const stampAfter = (held: SyncRecord | undefined, now: number) =>
  held ? Math.max(now, held.updatedAt + 1) : now;

/** Locks one user's stream for records of the server's own making, or finds the account gone. */
export async function writerFor(trx: Trx, userId: string) {
  const streams = await lockStream(trx, userId);
  if (!streams.heads.has(userId)) return undefined;
  return async function store(change: Change, now: number) {
    const [held] = await readHeld(trx, [addressOf(userId, change)]);
    const record = { ...change, updatedAt: stampAfter(held?.record, now) };
    await append(streams, [{ userId, record, held: held?.record }]);
  };
}
