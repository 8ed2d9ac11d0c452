import { z } from 'zod';
import { CATALOG_BY_ID } from '@tracker/domain/catalog/exercises';
import { isCatalogFoodId } from '@tracker/domain/catalog/foods';
import { readable } from '@tracker/domain/schema/readable';
import {
  isTombstone,
  recordSchemas,
  type RecordKey,
  type RecordType,
} from '@tracker/domain/schema/records';
import {
  envelope,
  MAX_RECORD_BYTES,
  MAX_RECORD_DEPTH,
  type SyncRecord,
} from '@tracker/domain/schema/sync';
import { upgraded } from '@tracker/domain/schema/upgrade';

/** Text that both databases store unchanged: no control characters and no half of a pair. */
const STORABLE_ID = /^[^\p{Cc}\p{Cs}]+$/u;

const storable = envelope.extend({ id: envelope.shape.id.regex(STORABLE_ID, 'Invalid') });
const tombstoneFields = z.object({ countsTowardLimit: z.boolean().optional() });

const isKnown = (type: string): type is RecordType => Object.hasOwn(recordSchemas, type);

const isInCatalog = ({ type, id }: RecordKey) =>
  (type === 'exercise' && CATALOG_BY_ID.has(id)) || (type === 'food' && isCatalogFoodId(id));

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

function faultIn(schema: z.ZodType, value: unknown) {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue && [issue.path.join('.'), issue.message].filter(Boolean).join(': ');
}

function faultInContent(sent: SyncRecord) {
  const record = readable(sent);
  const type: string = record.type;
  if (!isKnown(type)) return undefined;
  if (type === 'report') return 'Only the server writes reports';
  if (isInCatalog(record)) return 'The catalogue is read-only';
  if (!isTombstone(record)) return faultIn(recordSchemas[type], upgraded(record));
  return faultIn(recordSchemas[type].shape.id, record.id) ?? faultIn(tombstoneFields, record);
}

function faultInSize(record: unknown) {
  if (isDeeperThan(MAX_RECORD_DEPTH, record)) return `Nested over ${MAX_RECORD_DEPTH} levels deep`;
  const isTooLarge = Buffer.byteLength(JSON.stringify(record)) > MAX_RECORD_BYTES;
  return isTooLarge ? `Larger than ${MAX_RECORD_BYTES} bytes` : undefined;
}

export type Admission = { record: SyncRecord } | { reason: string };

/** Checks what a device sent. An admitted record is kept as it came, unknown fields included. */
export function admit(sent: unknown): Admission {
  const reason = faultInSize(sent) ?? faultIn(storable, sent) ?? faultInContent(sent as SyncRecord);
  return reason === undefined ? { record: sent as SyncRecord } : { reason };
}
