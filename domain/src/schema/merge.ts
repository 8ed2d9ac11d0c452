import { haveSameSubject } from './edits';
import { blend, newerParts, setAtOf } from './parts';
import { isTombstone } from './records';
import type { Session } from './session';
import { MAX_RECORD_BYTES, type SyncRecord } from './sync';
import { upgraded } from './upgrade';

/** The later write wins. A tie goes to the greater JSON text, which every party can work out. */
function supersedes(incoming: SyncRecord, held: SyncRecord) {
  if (incoming.updatedAt !== held.updatedAt) return incoming.updatedAt > held.updatedAt;
  return JSON.stringify(incoming) > JSON.stringify(held);
}

/** The version that was last written whole, with the parts that the other has set since. */
function mergeParts(winner: SyncRecord, loser: SyncRecord) {
  if (isTombstone(winner) || isTombstone(loser)) return winner;
  const lead = setAtOf(winner).whole - setAtOf(loser).whole;
  const loserIsBase = lead < 0 || (lead === 0 && newerParts(loser, winner).length > 0);
  const [base, other] = loserIsBase ? [loser, winner] : [winner, loser];
  if (!haveSameSubject(base, other)) return base;
  const current = upgraded(base);
  const blended = blend(current, upgraded(other));
  if (blended === current) return base;
  // Fields that no version of the app knows could otherwise pile up without end.
  return JSON.stringify(blended).length <= MAX_RECORD_BYTES ? blended : winner;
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

const STAGES: Record<Session['status'], number> = { active: 0, partial: 1, completed: 2 };

/** It only ever rises: a session that is resumed on purpose goes through the stages again. */
const progressOf = ({ status, reopenings = 0 }: Session) =>
  reopenings * (STAGES.completed + 1) + STAGES[status];

/** A tombstone that does not say otherwise deletes a set on purpose, whenever it was validated. */
function undoneUpTo(record: SyncRecord) {
  if ('undoneUpTo' in record && typeof record.undoneUpTo === 'number') return record.undoneUpTo;
  return isTombstone(record) ? Infinity : 0;
}

/** Whether the winner's device wrote it without knowing of the training that the loser records. */
function wouldEraseTraining(winner: SyncRecord, loser: SyncRecord) {
  if (isTombstone(loser)) return false;
  const written = isTombstone(winner) ? undefined : winner;
  if (loser.type === 'session')
    return written?.type === 'session' && progressOf(written) < progressOf(loser);
  if (loser.type !== 'set' || !loser.validated) return false;
  const isValidated = written?.type === 'set' && written.validated;
  return !isValidated && undoneUpTo(winner) < (loser.validatedAt ?? 0);
}

/** The record that stands when `incoming` meets `held`. */
export function mergeRecords(held: SyncRecord | undefined, incoming: SyncRecord): SyncRecord {
  if (!held) return incoming;
  const [winner, loser] = supersedes(incoming, held) ? [incoming, held] : [held, incoming];
  const kept = wouldEraseTraining(winner, loser) ? loser : keepingWhatWasUsed(winner, loser);
  return kept ? { ...kept, updatedAt: winner.updatedAt + 1 } : mergeParts(winner, loser);
}
