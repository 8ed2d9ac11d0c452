import { randomBytes, randomUUID } from 'node:crypto';
import type { Credentials } from '@tracker/domain/schema/sync';
import DataLoader from 'dataloader';
import type { Access, Context } from '../context';
import type { Db } from '../db/tables';
import { TOGETHER } from '../db/together';
import { digestOf } from './digest';

/** Who sent a request, and where their records stood when it arrived. */
export interface Caller {
  userId: string;
  tokenHash: string;
  seq: number;
  epoch: string;
}

/** Signs a device in, and opens the account if the address has none. */
export function signIn({ db, clock, access }: Context, email: string): Promise<Credentials> {
  const token = randomBytes(32).toString('base64url');
  const created_at = clock.now();
  return db.transaction().execute(async (trx) => {
    const { id: userId } = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, seq: 0, stored_bytes: 0, created_at })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('tokens')
      .values({ hash: digestOf(token), user_id: userId, mode: access.mode, created_at })
      .execute();
    return { token, userId };
  });
}

const callersWith = (db: Db, mode: Access['mode'], hashes: readonly string[]) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.user_id')
    .crossJoin('epoch')
    .select(['users.id as userId', 'tokens.hash as tokenHash', 'users.seq', 'epoch.id as epoch'])
    .where('tokens.hash', 'in', hashes)
    .where('tokens.mode', '=', mode)
    .execute();

/** Finds who holds a token. Requests that arrive together share a query, and nothing is remembered. */
export function callerFinder({ db, access }: Context) {
  const loader = new DataLoader<string, Caller | undefined>(async (hashes) => {
    const callers = await callersWith(db, access.mode, hashes);
    return hashes.map((hash) => callers.find(({ tokenHash }) => tokenHash === hash));
  }, TOGETHER);
  return (token: string) => loader.load(digestOf(token));
}

export async function signOut({ db }: Context, { tokenHash }: Caller) {
  await db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
}
