import type { Context } from '../context';
import { digestOf } from './digest';
import { forgetQuotasOf } from './quotas';

/**
 * Whatever belongs to a user references that row, and goes with it. What stays is the hashes of the
 * account's id and tokens. Those were random, so they tell nothing but "deleted", and only to a
 * device that holds one.
 */
export async function deleteAccount({ db }: Context, userId: string) {
  await db.transaction().execute(async (trx) => {
    const tokens = await trx
      .selectFrom('tokens')
      .select('hash')
      .where('user_id', '=', userId)
      .execute();
    const user = await trx
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirst();
    if (!user) return;
    await trx.deleteFrom('sign_in_codes').where('email', '=', user.email).execute();
    await forgetQuotasOf(trx, user.email);
    await trx.updateTable('upkeep').set({ needs_scrub: 1 }).execute();
    await trx
      .insertInto('deletion_marks')
      .values([{ hash: digestOf(userId) }, ...tokens])
      .execute();
  });
}

/** Whether this is the id or a token of an account that was deleted. */
export async function wasDeleted({ db }: Context, idOrToken: string) {
  const mark = await db
    .selectFrom('deletion_marks')
    .select('hash')
    .where('hash', '=', digestOf(idOrToken))
    .executeTakeFirst();
  return mark !== undefined;
}
