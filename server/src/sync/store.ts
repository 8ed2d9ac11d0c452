import { groupBy } from '@tracker/domain/collections';
import {
  isTombstone,
  type Change,
  type RecordKey,
  type RecordOf,
  type RecordType,
} from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import type { Insertable } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db, Tables, Trx } from '../db/tables';

export const keyOf = ({ type, id }: { type: string; id: string }) => `${type} ${id}`;

const recordIn = ({ body }: { body: string }) => JSON.parse(body) as SyncRecord;

const bodiesOf = (db: Db, userId: string) =>
  db.selectFrom('records').select('body').where('user_id', '=', userId);

/** The user's records of these types, without the deleted ones. */
export async function readRecords<Type extends RecordType>(db: Db, userId: string, types: Type[]) {
  const rows = await bodiesOf(db, userId).where('type', 'in', types).execute();
  return rows.map(recordIn).filter((record) => !isTombstone(record)) as RecordOf<Type>[];
}

const bodiesWithIds = prepared((db, userId: string, type: string, ...ids: string[]) =>
  bodiesOf(db, userId).where('type', '=', type).where('id', 'in', ids),
);

/** What is stored under these keys, tombstones included, by `keyOf`. */
export async function readHeld(db: Db, userId: string, keys: RecordKey[]) {
  const held = new Map<string, SyncRecord>();
  for (const [type, ofType] of groupBy(keys, (key) => key.type)) {
    const rows = await bodiesWithIds(db, userId, type, ...ofType.map(({ id }) => id));
    for (const record of rows.map(recordIn)) held.set(keyOf(record), record);
  }
  return held;
}

/** The right to add to one user's records, until the transaction ends. */
export interface Stream {
  trx: Trx;
  userId: string;
  seq: number;
}

const touchUser = prepared((db, userId: string) =>
  db
    .updateTable('users')
    .set((row) => ({ seq: row.ref('seq') }))
    .where('id', '=', userId)
    .returning('seq'),
);

/**
 * Locks the user's row, or finds the account gone. Writers take turns on it, so sequence numbers
 * follow commit order on any number of servers, and a pull can never pass an uncommitted record.
 */
export async function lockStream(trx: Trx, userId: string): Promise<Stream | undefined> {
  const [user] = await touchUser(trx, userId);
  return user && { trx, userId, seq: user.seq };
}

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

const setLatest = prepared((db, userId: string, seq: number) =>
  db.updateTable('users').set({ seq }).where('id', '=', userId),
);

/** Stores records with distinct keys at the end of the stream. */
export async function append(stream: Stream, records: SyncRecord[]) {
  if (records.length === 0) return;
  const { trx, userId } = stream;
  const rows = records.map((record) => {
    const { type, id } = record;
    const body = JSON.stringify(record);
    return { user_id: userId, type, id, seq: ++stream.seq, body, bytes: Buffer.byteLength(body) };
  });
  await upsertRecords(trx, ...rows);
  await setLatest(trx, userId, stream.seq);
}

/** The time for a write that must win over what is held. */
export const stampAfter = (held: SyncRecord | undefined, now: number) =>
  held ? Math.max(now, held.updatedAt + 1) : now;

/** Writes records of the server's own making, which reach devices by their next pull. */
export async function writeRecords(stream: Stream, changes: Change[], now: number) {
  const held = await readHeld(stream.trx, stream.userId, changes);
  await append(
    stream,
    changes.map((change) => ({ ...change, updatedAt: stampAfter(held.get(keyOf(change)), now) })),
  );
}
