import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tracker/domain/calendar';
import { CLOCK_TOLERANCE_MS } from '@tracker/domain/schema/sync';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { digestOf } from './digest';

/** Who is signing in, and from where. */
export type Asker = Record<'address' | 'network', string>;

/**
 * Counted in the database, so that more servers or a restart give nobody more tries. None that
 * refuses is counted for an address alone, since a stranger could then lock its owner out.
 */
export const QUOTAS = {
  codesPerNetwork: { max: 30, windowMs: HOUR_MS, per: ['network'] },
  codesPerAsker: { max: 5, windowMs: 15 * MINUTE_MS, per: ['address', 'network'] },
  dailyCodesPerAsker: { max: 20, windowMs: DAY_MS, per: ['address', 'network'] },
  guessesPerNetwork: { max: 100, windowMs: HOUR_MS, per: ['network'] },
  guessesPerAsker: { max: 5, windowMs: 15 * MINUTE_MS, per: ['address', 'network'] },
  /** One chance in 10,000 a day, from all networks together. Beyond it, codes are long. */
  shortCodeGuesses: { max: 100, windowMs: DAY_MS, per: ['address'] },
} satisfies Record<string, { max: number; windowMs: number; per: (keyof Asker)[] }>;

export type Quota = keyof typeof QUOTAS;

/** It begins with the address's hash, by which a deletion finds it. */
const keyOf = (quota: Quota, asker: Asker) =>
  [...QUOTAS[quota].per.map((part) => digestOf(asker[part])), quota].join(' ');

/** Adds `uses` to the count, and tells how many are left. Below zero, these were too many. */
export async function count({ db, clock }: Context, quota: Quota, asker: Asker, uses: number) {
  const { max, windowMs } = QUOTAS[quota];
  const [key, now] = [keyOf(quota, asker), clock.now()];
  await db
    .deleteFrom('quotas')
    .where((is) =>
      is('expires_at', '<=', now).or(
        // A window that began while the clock was ahead would otherwise last until that time.
        is('key', '=', key).and('expires_at', '>', now + windowMs + CLOCK_TOLERANCE_MS),
      ),
    )
    .execute();
  const { used, expires_at } = await db
    .insertInto('quotas')
    .values({ key, used: uses, expires_at: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ used: row('quotas.used', '+', uses) })),
    )
    .returning(['used', 'expires_at'])
    .executeTakeFirstOrThrow();
  return { left: max - used, waitMs: expires_at - now };
}

/** Counts one use of each quota in turn, and refuses at the first for which it is one too many. */
export async function spend(context: Context, quotas: Quota[], asker: Asker) {
  for (const quota of quotas) {
    const { left, waitMs } = await count(context, quota, asker, 1);
    if (left >= 0) continue;
    throw new Refusal(429, `Too many tries. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min`, {
      'retry-after': Math.ceil(waitMs / 1000),
    });
  }
}

export async function refund({ db }: Context, quotas: Quota[], asker: Asker, uses = 1) {
  await db
    .updateTable('quotas')
    .set((row) => ({ used: row('used', '-', uses) }))
    .where(
      'key',
      'in',
      quotas.map((quota) => keyOf(quota, asker)),
    )
    .where('used', '>=', uses)
    .execute();
}

export async function forgetQuotasOf(db: Db, address: string) {
  await db
    .deleteFrom('quotas')
    .where('key', 'like', `${digestOf(address)} %`)
    .execute();
}
