import { mergeRecords } from '@tracker/domain/schema/merge';
import type { PushResponse, PushResult, SyncRecord } from '@tracker/domain/schema/sync';
import type { Caller } from '../auth/accounts';
import type { Context } from '../context';
import type { Trx } from '../db/tables';
import { signedOut } from '../http/refusal';
import { admit, type Admission } from './admit';
import { isFromTheFuture, isLatestClaim } from './clamp';
import { append, keyOf, lockStream, readHeld, stampAfter } from './store';

interface Push {
  trx: Trx;
  caller: Caller;
  now: number;
}

const isSame = (a: SyncRecord | undefined, b: SyncRecord) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

async function settle({ trx, caller, now }: Push, held: SyncRecord | undefined, sent: SyncRecord) {
  if (!isFromTheFuture(sent, now)) return mergeRecords(held, sent);
  const isLatest = await isLatestClaim(trx, caller.tokenHash, sent);
  if (held && !isLatest) return held;
  const updatedAt = Math.min(sent.updatedAt, stampAfter(held, now));
  return mergeRecords(held, { ...sent, updatedAt });
}

/** Merges the admitted records into the stored ones, in the order sent. */
async function merge(push: Push, admissions: Admission[]) {
  const admitted = admissions.flatMap((entry) => ('record' in entry ? [entry.record] : []));
  const held = await readHeld(push.trx, push.caller.userId, admitted);
  const changed = new Map<string, SyncRecord>();
  const results: PushResult[] = [];

  for (const admission of admissions) {
    if ('reason' in admission) {
      results.push({ status: 'refused', reason: admission.reason });
      continue;
    }
    const key = keyOf(admission.record);
    const before = changed.get(key) ?? held.get(key);
    const record = await settle(push, before, admission.record);
    if (!isSame(before, record)) changed.set(key, record);
    results.push(
      isSame(admission.record, record) ? { status: 'stored' } : { status: 'replaced', record },
    );
  }
  return { changed: [...changed.values()], results };
}

/** Answers for each record, and only once all of them are committed. */
export function push(context: Context, caller: Caller, sent: unknown[]): Promise<PushResponse> {
  const admissions = sent.map(admit);
  return context.transact(async (trx) => {
    const stream = await lockStream(trx, caller.userId);
    if (!stream) throw signedOut();

    const now = context.clock.now();
    const { changed, results } = await merge({ trx, caller, now }, admissions);
    await append(stream, changed);
    if (changed.length > 0) {
      for (const listener of context.pushListeners) await listener(trx, caller.userId, changed);
    }
    return { epoch: caller.epoch, serverTime: now, results };
  });
}
