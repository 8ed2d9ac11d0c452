import { hashOf } from '../hash';
import { isTombstone, removalOf, type Change, type Tombstone } from './records';
import type { Session, SetLog } from './session';

// A deletion covers the sets that its device had seen. Another device may have lifted more.

/** Short enough that the marks of the longest session fit one record. */
const MARK_LENGTH = 7;
const markOf = ({ id, validatedAt }: SetLog) =>
  hashOf(`${id} ${validatedAt}`).slice(0, MARK_LENGTH);

export const removalsOfSession = (session: Session, sets: readonly SetLog[]): Tombstone[] => [
  {
    ...removalOf(session),
    countsTowardLimit: session.countsTowardLimit,
    seenSets: sets.filter(({ validated }) => validated).map(markOf),
  },
  ...sets.map((set) => ({
    ...removalOf(set),
    undoneUpTo: Math.max(set.validatedAt ?? 0, set.undoneUpTo ?? 0),
  })),
];

/** Whether `record` is a validated set of which the session's deletion knew nothing. */
export const wasUnseenBy = ({ seenSets }: Tombstone, record: Change) =>
  Array.isArray(seenSets) &&
  record.type === 'set' &&
  !isTombstone(record) &&
  record.validated &&
  !seenSets.includes(markOf(record));
