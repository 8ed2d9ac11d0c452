import { memoize } from '../collections';
import { isHarderLoad, type Lifted } from '../loads/lift-load';
import type { History, Performance } from '../logbook/logbook';
import type { Exercise, Loading } from '../schema/exercise';
import type { Session, SetLog } from '../schema/session';
import { bestsOf, bestsWith, type Bests } from './bests';

type Lift = Pick<Exercise, 'id' | 'loading'>;

/** A set that beat all before it, and the set that it beat. */
export interface NewRecord<Set extends Lifted = SetLog> {
  kind: 'oneRepMax' | 'load' | 'reps';
  set: Set;
  previous: Set;
}

export interface PersonalRecord extends Bests {
  /** The session of the latest record, or of the baseline. */
  session: Session;
}

interface RecordLog {
  standing?: PersonalRecord;
  bySession: Map<string, NewRecord>;
}

/** The most telling way in which `after` beats `before`, if it does. */
function gainBetween<Set extends Lifted>(
  before: Bests<Set>,
  after: Bests<Set>,
  loading: Loading,
): NewRecord<Set> | undefined {
  if (before.strongest && after.strongest && after.strongest !== before.strongest) {
    return { kind: 'oneRepMax', set: after.strongest, previous: before.strongest };
  }
  if (isHarderLoad(after.top.weightKg, before.top.weightKg, loading)) {
    return { kind: 'load', set: after.top, previous: before.top };
  }
  if (after.top !== before.top && loading !== 'external') {
    return { kind: 'reps', set: after.top, previous: before.top };
  }
  if (before.unloaded && after.unloaded && after.unloaded !== before.unloaded) {
    return { kind: 'reps', set: after.unloaded, previous: before.unloaded };
  }
  return undefined;
}

const recordLogger = (loading: Loading) =>
  memoize((performances: readonly Performance[]) => {
    const log: RecordLog = { bySession: new Map() };
    let bests: Bests | undefined;
    let beforeSession: Bests | undefined;
    let current: Session | undefined;
    let latest: Session | undefined;
    for (const { session, sets } of performances) {
      if (session !== current) [current, beforeSession] = [session, bests];
      bests = bestsOf(sets, loading, bests);
      if (!bests || bests === beforeSession) continue;
      const gain = beforeSession && gainBetween(beforeSession, bests, loading);
      if (gain) log.bySession.set(session.id, gain);
      if (gain || !beforeSession) latest = session;
    }
    if (bests && latest) log.standing = { ...bests, session: latest };
    return log;
  });

const LOGGERS = {
  external: recordLogger('external'),
  bodyweight: recordLogger('bodyweight'),
  assisted: recordLogger('assisted'),
};

const NEVER_DONE: readonly Performance[] = [];

/** Always rebuilt from the log, so that correcting or deleting a set corrects the records. */
const logOf = (history: History, { id, loading }: Lift) =>
  LOGGERS[loading](history.byExercise.get(id) ?? NEVER_DONE);

export const personalRecordOf = (history: History, lift: Lift) => logOf(history, lift).standing;

/** The records that a lift has set, by session id, oldest first. Its first session is only a baseline. */
export const newRecordsOf = (history: History, lift: Lift): ReadonlyMap<string, NewRecord> =>
  logOf(history, lift).bySession;

/** Whether `set` would beat the history and the sets `earlierToday`. */
export function wouldBeRecord(
  history: History,
  lift: Lift,
  set: Lifted,
  earlierToday: readonly SetLog[] = [],
) {
  const standing = personalRecordOf(history, lift);
  const before: Bests<Lifted> | undefined =
    standing && bestsOf(earlierToday, lift.loading, standing);
  if (!before || set.reps === 0) return false;
  return gainBetween(before, bestsWith(before, set, lift.loading), lift.loading) !== undefined;
}
