import { setNoLaterThan } from '@tracker/domain/schema/parts';
import {
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  type PushResult,
  type SyncRecord,
} from '@tracker/domain/schema/sync';
import { unsent } from '../replica/entry';
import { afterPush } from '../replica/reconcile';
import type { Replica } from '../replica/replica';
import { isAhead, presentOf, withConfirmed } from '../replica/stamps';
import { requireData, type AppThunk } from '../runtime';
import { update } from '../update';
import { takeIn } from './take-in';

/** UTF-8 needs at most three bytes for a code unit, and the request needs a few of its own. */
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 3 - 1_000;

export function nextBatch(replica: Replica) {
  let batch = replica.unsent(MAX_PUSH_RECORDS);
  while (batch.length > 1 && JSON.stringify(batch).length > MAX_BATCH_LENGTH)
    batch = batch.slice(0, batch.length >> 1);
  return batch;
}

/**
 * Brings writes that a wrong clock dated in the future back to the present. The server would clamp
 * them too, but anew each time, so that a repeated request could beat a later write.
 */
export const correctStamps =
  (serverTime: number): AppThunk =>
  (dispatch, getState, runtime) => {
    const { stamps } = getState().head;
    const present = presentOf(stamps, serverTime);
    if (!isAhead(stamps.issued, present)) return;
    const corrected = requireData(runtime)
      .replica.unsent()
      .filter(({ updatedAt }) => isAhead(updatedAt, present))
      .map((record) => unsent(setNoLaterThan(record, present)));
    dispatch(update(corrected, { stamps: { ...stamps, issued: present } }));
  };

export const receiveResults =
  (batch: readonly SyncRecord[], results: readonly PushResult[]): AppThunk =>
  (dispatch, getState, runtime) => {
    const { replica } = requireData(runtime);
    const entries = batch.flatMap((record, index) => {
      const result = results[index];
      if (!result) throw new RangeError('The server left a record unanswered');
      return afterPush(replica.find(record), record, result) ?? [];
    });
    const held = entries.filter(({ state }) => state === 'sent').map(({ record }) => record);
    const incoming = results.flatMap((result) =>
      result.status === 'replaced' ? result.record : [],
    );
    dispatch(takeIn(incoming, entries, { stamps: withConfirmed(getState().head.stamps, held) }));

    const refused = entries.find(({ state }) => state === 'refused');
    if (refused)
      runtime.environment.reportError(new Error(`The server refused a ${refused.record.type}`));
  };
