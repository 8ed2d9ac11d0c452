import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tracker/domain/calendar';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { digestOf } from './digest';

/** Counted in the database, so that more servers or a restart give nobody more tries. */
export const QUOTAS = {
  codesPerAddress: { max: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerAddress: { max: 20, windowMs: DAY_MS },
  codesPerNetwork: { max: 30, windowMs: HOUR_MS },
  guessesPerNetwork: { max: 100, windowMs: HOUR_MS },
};

/** Counts one use by `subject`, and refuses it if that is one too many. */
export async function spend({ db, clock }: Context, quota: keyof typeof QUOTAS, subject: string) {
  const { max, windowMs } = QUOTAS[quota];
  const now = clock.now();
  await db.deleteFrom('quotas').where('expires_at', '<=', now).execute();
  const { used, expires_at } = await db
    .insertInto('quotas')
    .values({ key: digestOf(`${quota} ${subject}`), used: 1, expires_at: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ used: row('quotas.used', '+', 1) })),
    )
    .returning(['used', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (used <= max) return;

  const waitMs = expires_at - now;
  throw new Refusal(429, `Too many tries. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min`, {
    'retry-after': Math.ceil(waitMs / 1000),
  });
}
