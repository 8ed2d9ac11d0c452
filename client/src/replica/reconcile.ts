import { stampEdit } from '@tracker/domain/schema/edits';
import { mergeRecords } from '@tracker/domain/schema/merge';
import { keepingUnknownWords } from '@tracker/domain/schema/readable';
import type { Change } from '@tracker/domain/schema/records';
import type { PushResult, SyncRecord } from '@tracker/domain/schema/sync';
import { sent, unsent, type Entry } from './entry';

// Each rule gives the entry to hold from now on, or nothing where the held one stands.

const isSame = (a: SyncRecord, b: SyncRecord) =>
  a.updatedAt === b.updatedAt && JSON.stringify(a) === JSON.stringify(b);

/** An edit always passes the version that it edits, whatever the clocks say. */
export function afterEdit(held: Entry | undefined, change: Change, stamp: number) {
  const updatedAt = held ? Math.max(stamp, held.record.updatedAt + 1) : stamp;
  const whole = held ? keepingUnknownWords(held.record, change) : change;
  const edited = stampEdit(held?.record, whole, updatedAt);
  return edited === held?.record ? undefined : unsent(mergeRecords(held?.record, edited));
}

export function afterPull(held: Entry | undefined, pulled: SyncRecord) {
  if (!held) return sent(pulled);
  if (isSame(held.record, pulled)) return held.state === 'sent' ? undefined : sent(held.record);
  if (held.state === 'sent') return sent(pulled);
  const merged = mergeRecords(held.record, pulled);
  if (merged === held.record) return undefined;
  return merged === pulled ? sent(pulled) : unsent(merged);
}

export function afterPush(
  held: Entry | undefined,
  pushed: SyncRecord,
  result: PushResult,
): Entry | undefined {
  const wasEditedMeanwhile = held?.record !== pushed;
  if (wasEditedMeanwhile) return undefined;
  switch (result.status) {
    case 'stored':
      return sent(pushed);
    case 'replaced':
      return sent(result.record);
    case 'refused':
      return { record: pushed, state: 'refused', reason: result.reason };
  }
}

/** The server writes reports itself, and would refuse them. */
const mayBeSent = ({ type, updatedAt }: SyncRecord) => type !== 'report' && updatedAt > 0;

/** A restored server may lack anything. */
export const afterRestore = ({ record, state }: Entry) =>
  state === 'sent' && mayBeSent(record) ? unsent(record) : undefined;

export function afterCarrying(held: Entry | undefined, carried: SyncRecord) {
  const merged = mergeRecords(held?.record, carried);
  return mayBeSent(carried) && merged !== held?.record ? unsent(merged) : undefined;
}
