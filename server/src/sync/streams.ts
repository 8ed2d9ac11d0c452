import type { Change } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { PostgresIntrospector, type Insertable } from 'kysely';
import { prepared } from '../db/prepared';
import type { Tables, Trx } from '../db/tables';
import { addressOf, readHeld, type Owned } from './store';

/** The right to add to some users' records, until the transaction ends. */
export interface Streams {
  trx: Trx;
  /** The number of each user's latest write. An account that was not locked has none. */
  latest: Map<string, number>;
}

/**
 * Locks users' rows. Writers take turns on them, so sequence numbers follow commit order on any
 * number of servers, and a pull can never pass an uncommitted record. SQLite has one writer as it is.
 */
function locking(ifBusy: 'wait' | 'skip') {
  const lockUsers = prepared((db, ...userIds: string[]) => {
    const users = db.selectFrom('users').select(['id', 'seq']).where('id', 'in', userIds);
    if (!(db.introspection instanceof PostgresIntrospector)) return users;
    return ifBusy === 'skip' ? users.forNoKeyUpdate().skipLocked() : users.forNoKeyUpdate();
  });
  return async (trx: Trx, ...userIds: string[]): Promise<Streams> => {
    const users = await lockUsers(trx, ...userIds);
    return { trx, latest: new Map(users.map(({ id, seq }) => [id, seq])) };
  };
}

/** For one user only, since two writers that wait for several could wait for each other. */
export const lockStream: (trx: Trx, userId: string) => Promise<Streams> = locking('wait');

/** Leaves out the users whom another writer holds. */
export const lockFreeStreams = locking('skip');

const upsertRecords = prepared((db, ...rows: Insertable<Tables['records']>[]) =>
  db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'type', 'id']).doUpdateSet((row) => ({
        seq: row.ref('excluded.seq'),
        body: row.ref('excluded.body'),
        bytes: row.ref('excluded.bytes'),
      })),
    ),
);

const noteLatest = prepared((db, ...userIds: string[]) =>
  db
    .updateTable('users')
    .set(({ selectFrom }) => ({
      seq: selectFrom('records')
        .select(({ fn }) => fn.max('records.seq').as('seq'))
        .whereRef('records.user_id', '=', 'users.id'),
    }))
    .where('id', 'in', userIds),
);

/** Stores records with distinct addresses, each at the end of its owner's stream. */
export async function append({ trx, latest }: Streams, added: Owned[]) {
  if (added.length === 0) return;
  const rows = added.map(({ userId, record }) => {
    const previous = latest.get(userId);
    if (previous === undefined) throw new Error('The stream is not locked');
    const { type, id } = record;
    const seq = previous + 1;
    const body = JSON.stringify(record);
    latest.set(userId, seq);
    return { user_id: userId, type, id, seq, body, bytes: Buffer.byteLength(body) };
  });
  await upsertRecords(trx, ...rows);
  await noteLatest(trx, ...new Set(added.map(({ userId }) => userId)));
}

/** The time for a write that must win over what is held. */
export const stampAfter = (held: SyncRecord | undefined, now: number) =>
  held ? Math.max(now, held.updatedAt + 1) : now;

/** Locks one user's stream for records of the server's own making, or finds the account gone. */
export async function writerFor(trx: Trx, userId: string) {
  const streams = await lockStream(trx, userId);
  if (!streams.latest.has(userId)) return undefined;
  return async function store(change: Change, now: number) {
    const [held] = await readHeld(trx, [addressOf(userId, change)]);
    const record = { ...change, updatedAt: stampAfter(held?.record, now) };
    await append(streams, [{ userId, record }]);
  };
}
