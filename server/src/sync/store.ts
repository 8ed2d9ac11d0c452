import { isTombstone, type RecordOf, type RecordType } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

/** An id is unique only among one user's records of one type. */
export type Address = Record<'userId' | 'type' | 'id', string>;

export interface Owned {
  userId: string;
  record: SyncRecord;
}

export const addressOf = (userId: string, { type, id }: Omit<Address, 'userId'>): Address => ({
  userId,
  type,
  id,
});

export const keyOf = ({ userId, type, id }: Address) => `${userId} ${type} ${id}`;

const recordIn = ({ body }: { body: string }) => JSON.parse(body) as SyncRecord;

/** The user's records of these types, without the deleted ones. */
export async function readRecords<Type extends RecordType>(db: Db, userId: string, types: Type[]) {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('user_id', '=', userId)
    .where('type', 'in', types)
    .execute();
  return rows.map(recordIn).filter((record) => !isTombstone(record)) as RecordOf<Type>[];
}

function bodiesAt(db: Db, addresses: Address[]) {
  const wanted = addresses.map(({ userId, type, id }) => sql`(${userId}, ${type}, ${id})`);
  return db
    .selectFrom('records')
    .select(['user_id', 'body'])
    .where(sql<boolean>`(user_id, type, id) in (select * from (values ${sql.join(wanted)}) wanted)`)
    .execute();
}

/** What is stored at these addresses, tombstones included, in no order. */
export async function readHeld(db: Db, addresses: Address[]): Promise<Owned[]> {
  const rows = addresses.length > 0 ? await bodiesAt(db, addresses) : [];
  return rows.map((row) => ({ userId: row.user_id, record: recordIn(row) }));
}
