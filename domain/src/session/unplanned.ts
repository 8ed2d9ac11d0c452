import { dayOf } from '../analysis/lift-log';
import { roundToTrain } from '../coach/targets/day-targets';
import { applyChanges } from '../logbook/apply';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { activeProgramOf, workoutsOf } from '../logbook/plan';
import { hasLiftedSet, wasLifted } from '../logbook/sets';
import { setupOf } from '../prescription/setup';
import { workoutRecordsOf } from '../program/edit/drafts';
import { MAX_EXERCISES } from '../program/edit/edit-exercises';
import { MAX_WORKOUTS, orderWorkouts } from '../program/edit/edit-workouts';
import { loggedTargets } from '../program/from-log/logged-targets';
import { workoutOwedOn } from '../program/schedule/schedule-status';
import type { Change } from '../schema/records';
import type { Session } from '../schema/session';
import { prescriptionLike, repeatableSets } from './targets/usual-targets';

const SESSIONS_SEARCHED = 60;
const REPEATS_OFFERED = 10;

/** What was lifted of a session. A superset holds only between two exercises that both were. */
export function liftedExercisesOf({ performances }: LoggedSession) {
  const places = performances.flatMap(({ sets }, place) => (sets.some(wasLifted) ? place : []));
  return performances.flatMap((performance, place) => {
    if (!places.includes(place)) return [];
    const next = places.find((other) => other > place) ?? place;
    const between = performances.slice(place, next);
    const isLinked = between.length > 0 && between.every(({ entry }) => entry.linkedToNext);
    return { performance, ...(isLinked && { linkedToNext: true }) };
  });
}

/** The latest session of each set of exercises, newest first. */
export function sessionsToRepeat({ history }: Logbook) {
  const latest = new Map<string, LoggedSession>();
  for (const logged of history.sessions.slice(-SESSIONS_SEARCHED).reverse()) {
    const ids = liftedExercisesOf(logged).map(({ performance }) => performance.entry.exerciseId);
    const key = String(ids.sort());
    if (key && !latest.has(key)) latest.set(key, logged);
  }
  return [...latest.values()].slice(0, REPEATS_OFFERED);
}

const asExtra = ({ workoutId, round, ...session }: Session): Session => session;

/** The workout that a session without a plan counts as, or could: the one that its day owed. */
export function workoutToCountAs(logbook: Logbook, session: Session) {
  if (!session.unplanned) return undefined;
  return session.workoutId === undefined
    ? workoutOwedOn(logbook, session.date)
    : logbook.tables.workout.get(session.workoutId);
}

/** It takes that workout's turn in the week and the program, and moves none of its weights. */
export function countAs(logbook: Logbook, session: Session, workoutId?: string): Change[] {
  const extra = asExtra(session);
  if (workoutId === undefined) return [extra];
  const round = roundToTrain(applyChanges(logbook, [extra]), workoutId, session.date);
  return [{ ...extra, workoutId, round }];
}

export const canSaveAsWorkout = (logbook: Logbook, logged: LoggedSession) =>
  hasLiftedSet(logged) && workoutsOf(logbook).length < MAX_WORKOUTS;

/** A finished session as it was lifted becomes the program's last workout, on no weekday yet. */
export function saveAsWorkout(
  logbook: Logbook,
  logged: LoggedSession,
  id: string,
  name: string,
): Change[] {
  if (!canSaveAsWorkout(logbook, logged)) return [];
  const exercises = liftedExercisesOf(logged)
    .slice(0, MAX_EXERCISES)
    .map(({ performance, linkedToNext }) => {
      const setup = setupOf(logbook, performance.entry.exerciseId, logged.session.date);
      const day = dayOf(logbook, performance);
      return {
        exerciseId: setup.exercise.id,
        ...prescriptionLike(logbook, setup.exercise, repeatableSets(day)),
        // In a plan the lighter sets are shares of the heaviest, so that they rise with it.
        ...(day && loggedTargets(day, setup)),
        linkedToNext,
      };
    });
  return [
    ...workoutRecordsOf({ name, weekdays: [], exercises }, id, activeProgramOf(logbook).id),
    ...orderWorkouts(logbook, [...workoutsOf(logbook).map((workout) => workout.id), id]),
  ];
}
