import { CLOCK_TOLERANCE_MS, type SyncRecord } from '@tracker/domain/schema/sync';
import type { Trx } from '../db/tables';

export const isFromTheFuture = ({ updatedAt }: SyncRecord, now: number) =>
  updatedAt > now + CLOCK_TOLERANCE_MS;

/**
 * Notes the future time that a device gave a record, and tells whether it is the device's latest.
 * A clamped write counts as made on arrival, so without this a repeated or overtaken request would
 * undo the writes that followed it.
 */
export async function isLatestClaim(trx: Trx, tokenHash: string, record: SyncRecord) {
  const { type, id, updatedAt } = record;
  const noted = await trx
    .insertInto('future_claims')
    .values({ token_hash: tokenHash, type, id, claimed_at: updatedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['token_hash', 'type', 'id'])
        .doUpdateSet({ claimed_at: updatedAt })
        .where('future_claims.claimed_at', '<', updatedAt),
    )
    .returning('claimed_at')
    .executeTakeFirst();
  return noted !== undefined;
}
