import { sum } from '../arithmetic';
import { addDays, weekOf, type DateRange, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { firstIndexWhere } from '../collections';
import { compareSessions } from '../logbook/history';
import type { History, Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { sessionsIn } from '../logbook/sessions';
import { isCountedInReps, liftedSets } from '../logbook/sets';
import { askedOf } from '../prescription/judge';
import { setCountOf } from '../prescription/scheme';
import type { Exercise, Muscle } from '../schema/exercise';
import type { Session } from '../schema/session';
import { isAdjusted, kindAsPlanned } from './lift-day';
import { dayOf } from './lift-log';

const SECONDARY_SHARE = 0.5;
const SESSIONS_SEARCHED = 60;

const setsOfReps = (performance: Performance) => liftedSets(performance).filter(isCountedInReps);

/** Weight × reps in kilograms. Assistance is not weight that was lifted. */
export const volumeOf = (logbook: Logbook, { performances }: LoggedSession) =>
  sum(
    performances
      .filter(({ entry }) => exerciseOf(logbook, entry.exerciseId).loading !== 'assisted')
      .flatMap(setsOfReps)
      .map(({ weightKg, reps }) => weightKg * reps),
  );

const repsOf = ({ performances }: LoggedSession) =>
  sum(performances.flatMap(setsOfReps).map(({ reps }) => reps));

/** What a session without any load is counted in: its reps, or its sets if all were holds and carries. */
export function unloadedWorkOf(logged: LoggedSession) {
  const reps = repsOf(logged);
  const sets = logged.performances.flatMap(liftedSets).length;
  return reps > 0 ? { count: reps, of: 'rep' } : { count: sets, of: 'set' };
}

/** A set or two may go undone in any session. */
const LEAST_SHARE_DONE = 0.8;

function wasCutShort({ performances }: LoggedSession) {
  const asked = performances.flatMap(({ entry }) => askedOf(entry) ?? []).map(setCountOf);
  return performances.flatMap(liftedSets).length < LEAST_SHARE_DONE * sum(asked);
}

/** A workout of the plan, completed with nothing held back. */
const isFullSession = (logged: LoggedSession) =>
  logged.session.status === 'completed' &&
  !logged.session.unplanned &&
  !wasCutShort(logged) &&
  !logged.session.entries.some(
    (entry) => kindAsPlanned(entry) === 'reduced' || isAdjusted(entry, 'return'),
  );

/** The weeks of a program differ in volume by design. */
const isSameTurn = (a: Session, b: Session) =>
  a.workoutId === b.workoutId && (a.round?.week ?? 0) === (b.round?.week ?? 0);

/** The last time that the same workout was done in full before `session`. */
function previousOfWorkout({ sessions }: History, session: Session) {
  if (session.workoutId === undefined) return undefined;
  const end = firstIndexWhere(sessions, (other) => compareSessions(other.session, session) >= 0);
  return sessions
    .slice(Math.max(0, end - SESSIONS_SEARCHED), end)
    .reverse()
    .find((other) => isSameTurn(other.session, session) && isFullSession(other));
}

/** The change in volume between two full sessions of a workout, as a share of the earlier. */
export function volumeChangeOf(logbook: Logbook, logged: LoggedSession) {
  const previous = isFullSession(logged)
    ? previousOfWorkout(logbook.history, logged.session)
    : undefined;
  const before = previous && volumeOf(logbook, previous);
  return before ? volumeOf(logbook, logged) / before - 1 : undefined;
}

/** The last `weeks` weeks, oldest first, ending with the week of `today`. */
export const weeklyVolumes = (logbook: Logbook, today: LocalDate, weeks: number) =>
  Array.from({ length: weeks }, (_, index) => {
    const week = weekOf(addDays(today, 7 * (index + 1 - weeks)));
    const sessions = sessionsIn(logbook.history, week);
    const volumeKg = sum(sessions.map((logged) => volumeOf(logbook, logged)));
    return { monday: week.first, volumeKg, reps: sum(sessions.map(repsOf)) };
  });

/** The work sets that each muscle had within `range`. A secondary muscle has half of each. */
export function setsByMuscle(
  logbook: Logbook,
  range: DateRange,
  counts?: (exercise: Exercise) => boolean,
) {
  const totals = new Map<Muscle, number>();
  const add = (muscle: Muscle, sets: number) =>
    totals.set(muscle, (totals.get(muscle) ?? 0) + sets);
  for (const { performances } of sessionsIn(logbook.history, range))
    for (const performance of performances) {
      const exercise = exerciseOf(logbook, performance.entry.exerciseId);
      const sets = (counts?.(exercise) ?? true) && dayOf(logbook, performance)?.work.length;
      if (!sets) continue;
      const { muscle, secondaryMuscles } = exercise;
      add(muscle, sets);
      for (const other of secondaryMuscles) add(other, SECONDARY_SHARE * sets);
    }
  return totals;
}

/** Whether an exercise works the main muscle of `lift`. Of an unnamed muscle, only the lift is known to. */
export const worksMuscleOf = (lift: Exercise) => (exercise: Exercise) =>
  lift.muscle === 'other'
    ? exercise.id === lift.id
    : exercise.muscle === lift.muscle || exercise.secondaryMuscles.includes(lift.muscle);
