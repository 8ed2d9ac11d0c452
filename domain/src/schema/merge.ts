import { isTombstone } from './records';
import type { SyncRecord } from './sync';

/** The later write wins. A tie goes to the greater JSON text, which every party can work out. */
export function supersedes(incoming: SyncRecord, held: SyncRecord) {
  if (incoming.updatedAt !== held.updatedAt) return incoming.updatedAt > held.updatedAt;
  return JSON.stringify(incoming) > JSON.stringify(held);
}

const hasUsedTrial = (record: SyncRecord) =>
  record.type === 'entitlement' && !isTombstone(record) && record.trialUsed;

/** The record that stands when `incoming` meets `held`. A used trial stays used, whichever wins. */
export function mergeRecords(held: SyncRecord | undefined, incoming: SyncRecord): SyncRecord {
  if (!held) return incoming;
  const [winner, loser] = supersedes(incoming, held) ? [incoming, held] : [held, incoming];
  if (!hasUsedTrial(loser) || hasUsedTrial(winner)) return winner;
  const kept =
    winner.type === 'entitlement' && !isTombstone(winner) ? { ...winner, trialUsed: true } : loser;
  return { ...kept, updatedAt: winner.updatedAt + 1 };
}
