import { isTombstone } from './records';
import type { SyncRecord } from './sync';

/** The later write wins. A tie goes to the greater JSON text, which every party can work out. */
export function supersedes(incoming: SyncRecord, held: SyncRecord) {
  if (incoming.updatedAt !== held.updatedAt) return incoming.updatedAt > held.updatedAt;
  return JSON.stringify(incoming) > JSON.stringify(held);
}

const hasUsedTrial = (record: SyncRecord) =>
  record.type === 'entitlement' && !isTombstone(record) && record.trialUsed;

const hasUsedFreeSession = (record: SyncRecord) =>
  record.type === 'session' &&
  record.countsTowardLimit === true &&
  (isTombstone(record) || record.status !== 'active');

/** What the winner becomes where it would give back a used trial or a used free session. */
function keepingWhatWasUsed(winner: SyncRecord, loser: SyncRecord): SyncRecord | undefined {
  if (hasUsedTrial(loser) && !hasUsedTrial(winner))
    return winner.type === 'entitlement' && !isTombstone(winner)
      ? { ...winner, trialUsed: true }
      : loser;
  if (hasUsedFreeSession(loser) && isTombstone(winner) && !winner.countsTowardLimit)
    return { ...winner, countsTowardLimit: true };
  return undefined;
}

/** The record that stands when `incoming` meets `held`. */
export function mergeRecords(held: SyncRecord | undefined, incoming: SyncRecord): SyncRecord {
  if (!held) return incoming;
  const [winner, loser] = supersedes(incoming, held) ? [incoming, held] : [held, incoming];
  const kept = keepingWhatWasUsed(winner, loser);
  return kept ? { ...kept, updatedAt: winner.updatedAt + 1 } : winner;
}
