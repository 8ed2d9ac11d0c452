import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { lastOf, memoize } from '../collections';
import { isHarderLoad, type Lift } from '../loads/lift-load';
import { compareSessions } from '../logbook/history';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { amountOf } from '../prescription/amount';
import type { Exercise } from '../schema/exercise';
import type { Session, SetLog } from '../schema/session';
import { bestsOf, bestsWith, isCountedAlike, type Attempt, type Bests } from './bests';
import { dayOf, lastDays, type LiftLog } from './lift-log';
import { readerOf, type Reader } from './reading/reader';

// Records are always rebuilt from the log, so correcting, confirming or deleting a set corrects them.

/** A set that beat all before it, and the set that it beat. */
export interface NewRecord<Set extends Attempt = SetLog> {
  /** `reps` is the most reps, seconds or metres. */
  kind: 'oneRepMax' | 'load' | 'reps';
  set: Set;
  previous: Set;
  /** What their weights meant on that day. */
  lift: Lift;
}

/** A set with the day on which it was lifted. */
export interface DatedSet {
  set: SetLog;
  date: LocalDate;
  lift: Lift;
}

export interface PersonalRecord extends Bests {
  /** Each of the bests has its own day. */
  dated(set: SetLog): DatedSet;
}

/** The most telling way in which `after` beats `before`, if it does. */
function gainBetween<Set extends Attempt>(before: Bests<Set>, after: Bests<Set>, lift: Lift) {
  const gainIn = (best: keyof Bests, kind: NewRecord['kind']): NewRecord<Set> | undefined => {
    const [previous, set] = [before[best], after[best]];
    const isNew = previous && set && set !== previous && isCountedAlike(set, previous);
    return isNew ? { kind, set, previous, lift } : undefined;
  };
  const isHarder = isHarderLoad(after.top.weightKg, before.top.weightKg, lift.loading);
  const estimate = gainIn('strongest', 'oneRepMax');
  const top = gainIn('top', isHarder ? 'load' : 'reps');
  // On the body, the weight and the reps as written say more than an estimate that includes it.
  const first = lift.loading === 'external' ? (estimate ?? top) : (top ?? estimate);
  return first ?? gainIn('unloaded', 'reps') ?? gainIn('longest', 'reps');
}

const recordLogOf = memoize(({ performances, liftAt, slipsAt }: Reader) => {
  const bySession = new Map<string, NewRecord>();
  const days = new Map<SetLog, DatedSet>();
  let bests: Bests | undefined;
  let beforeSession: Bests | undefined;
  let current: Session | undefined;
  performances.forEach(({ session, sets }, place) => {
    if (session !== current) beforeSession = bests;
    current = session;
    const lift = liftAt(place);
    if (bestsOf(sets, lift, bests) === bests) return;
    const slips = slipsAt(place);
    const sound = sets.filter((set) => !slips.includes(set));
    for (const set of sound) days.set(set, { set, date: session.date, lift });
    bests = bestsOf(sound, lift, bests);
    const gain = beforeSession && bests && gainBetween(beforeSession, bests, lift);
    if (gain) bySession.set(session.id, gain);
  });
  const dated = (set: SetLog) => days.get(set) as DatedSet;
  return { bySession, standing: bests && { ...bests, dated } };
});

export const personalRecordOf = (
  logbook: Logbook,
  exercise: Exercise,
): PersonalRecord | undefined => recordLogOf(readerOf(logbook, exercise)).standing;

/** The records that a lift has set, by session id, oldest first. Its first session is only a baseline. */
export const newRecordsOf = (
  logbook: Logbook,
  exercise: Exercise,
): ReadonlyMap<string, NewRecord> => recordLogOf(readerOf(logbook, exercise)).bySession;

/** Whether `set` would beat the history and the sets `earlierToday`. */
export function wouldBeRecord(
  logbook: Logbook,
  exercise: Exercise,
  set: Attempt,
  earlierToday: readonly SetLog[] = [],
) {
  const reader = readerOf(logbook, exercise);
  const { standing } = recordLogOf(reader);
  if (!standing || amountOf(set) === 0) return false;
  const lift = reader.liftAt(reader.performances.length - 1);
  const before: Bests<Attempt> = bestsOf(earlierToday, lift, standing) ?? standing;
  return gainBetween(before, bestsWith(before, set, lift), lift) !== undefined;
}

/** The records that a finished session set: at most one for each exercise. */
export const recordsSetIn = (logbook: Logbook, { session, performances }: LoggedSession) =>
  [...new Set(performances.map(({ entry }) => entry.exerciseId))].flatMap((exerciseId) => {
    const exercise = exerciseOf(logbook, exerciseId);
    const record = newRecordsOf(logbook, exercise).get(session.id);
    return record ? [{ ...record, exercise }] : [];
  });

/** The days of a finished session with a set that looks mistyped. */
export const slipsIn = (logbook: Logbook, { performances }: LoggedSession) =>
  performances.flatMap((each) => dayOf(logbook, each) ?? []).filter(({ slips }) => slips.length);

/** Every exercise that has been lifted: those last trained first, in the order of their session. */
export function liftedExercises(logbook: Logbook) {
  const placeOf = ({ session, entry }: Performance) => session.entries.indexOf(entry);
  return Array.from(logbook.history.byExercise.values())
    .flatMap((performances) => lastOf(performances) ?? [])
    .sort((a, b) => compareSessions(b.session, a.session) || placeOf(a) - placeOf(b))
    .map(({ entry }) => exerciseOf(logbook, entry.exerciseId));
}

/** The sets that no other has matched in both load and reps, hardest load first. It reads the whole log. */
export function bestSetsByReps(log: LiftLog) {
  const { loading } = log.setup;
  const matches = (a: SetLog, b: SetLog) =>
    !isHarderLoad(b.weightKg, a.weightKg, loading) && amountOf(a) >= amountOf(b);
  let bests: Omit<DatedSet, 'lift'>[] = [];
  for (const { work, date } of lastDays(log, log.count))
    for (const set of work) {
      const alike = bests.filter((best) => isCountedAlike(best.set, set));
      if (amountOf(set) === 0 || alike.some((best) => matches(best.set, set))) continue;
      bests = [...alike.filter((best) => !matches(set, best.set)), { set, date }];
    }
  return bests.sort((a, b) => amountOf(a.set) - amountOf(b.set));
}
