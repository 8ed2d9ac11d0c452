import { parentIdOf } from '../../schema/fields';
import { differingParts } from '../../schema/parts';
import { isTombstone, removalOf, type Change, type RecordType } from '../../schema/records';
import type { SyncRecord } from '../../schema/sync';
import type { Backup } from './backup';

/** What stands or falls together: mixing two programs, or two sets of settings, would give neither. */
const SETUP_TYPES: ReadonlySet<string> = new Set<RecordType>([
  'profile',
  'display',
  'reminder',
  'rack',
  'program',
  'programMove',
  'workout',
  'plannedExercise',
  'order',
  'schedule',
  'nutritionGoal',
  'goalBasis',
  'scheduleDay',
]);

const keyOf = ({ type, id }: Change) => `${type} ${id}`;
const isSetup = ({ type }: Change) => SETUP_TYPES.has(type);
const usedFreeSession = (record: Change | undefined) =>
  record?.type === 'session' && record.countsTowardLimit === true;

const isSame = (a: SyncRecord, b: SyncRecord) =>
  differingParts(a, b).every((part) => part === 'starter');

/** A session that was open belonged to a device. It comes back as far as it got, or not at all. */
function withSessionsClosed(records: readonly SyncRecord[]) {
  const empty = new Set<string>();
  for (const record of records)
    if (record.type === 'session' && !isTombstone(record) && record.status === 'active')
      empty.add(record.id);
  for (const record of records)
    if (record.type === 'set' && !isTombstone(record) && record.validated)
      empty.delete(parentIdOf(record.id));

  return records.flatMap((record): SyncRecord | SyncRecord[] => {
    if (record.type === 'set') return empty.has(parentIdOf(record.id)) ? [] : record;
    if (record.type !== 'session' || isTombstone(record) || record.status !== 'active')
      return record;
    return empty.has(record.id) ? [] : { ...record, status: 'partial', discarded: undefined };
  });
}

function isNews(saved: SyncRecord, held: SyncRecord | undefined) {
  if (!held) return true;
  if (isTombstone(saved)) return isTombstone(held) && !usedFreeSession(held);
  if (isTombstone(held)) return true;
  // What onboarding wrote, such as the day's weigh-in, bears a stamp from before any backup.
  return (isSetup(saved) || saved.updatedAt > held.updatedAt) && !isSame(saved, held);
}

export interface Restoration {
  /** Whatever the account lacks of the backup's logs. What was logged or corrected since stays. */
  logs: Change[];
  /** Makes the program and the settings those of the backup. The profile is last: it ends onboarding. */
  setup: Change[];
  /** The account has trained since the backup, so its own program is likely the better one. */
  hasMovedOn: boolean;
}

/** What it takes to bring a backup into an account that holds `records`. */
export function restorationOf(records: readonly SyncRecord[], backup: Backup): Restoration {
  const held = new Map(records.map((record) => [keyOf(record), record]));
  const news = withSessionsClosed(backup.records)
    .filter((saved) => isNews(saved, held.get(keyOf(saved))))
    .map((saved): Change =>
      saved.type === 'session' && usedFreeSession(held.get(keyOf(saved)))
        ? { ...saved, countsTowardLimit: true }
        : saved,
    );

  const saved = new Set(
    backup.records.filter((one) => isSetup(one) || one.type === 'session').map(keyOf),
  );
  const others = records.filter((record) => !isTombstone(record) && !saved.has(keyOf(record)));
  const isProfile = ({ type }: Change) => type === 'profile';
  return {
    logs: news.filter((record) => !isSetup(record)),
    setup: [
      ...news.filter((record) => isSetup(record) && !isProfile(record)),
      ...others.filter((record) => isSetup(record) && !isProfile(record)).map(removalOf),
      ...news.filter(isProfile),
    ],
    hasMovedOn: others.some(
      (one) => one.type === 'session' && !isTombstone(one) && one.date >= backup.date,
    ),
  };
}
