import type { SyncRecord } from '@tracker/domain/schema/sync';

/** What one account may store. Fifty years of training and meals take about an eighth of it. */
export const ACCOUNT_BYTES = 2_000_000_000;
/** What a record's row and indexes add, so that tiny records fill an account too. */
const ROW_BYTES = 200;

export const ACCOUNT_FULL = `This account has reached its ${ACCOUNT_BYTES / 1e9} GB on the server`;

const sizeOf = (record?: SyncRecord) =>
  record ? Buffer.byteLength(JSON.stringify(record)) + ROW_BYTES : 0;

/** By how much an account grows when `record` takes the place of `held`. */
export const growthOf = (held: SyncRecord | undefined, record: SyncRecord) =>
  sizeOf(record) - sizeOf(held);
