import { lastDayOf } from '../../analysis/lift-log';
import { LEADING_PLACES } from '../../analysis/main-lifts';
import { worksMuscleOf } from '../../analysis/volume';
import { mean } from '../../arithmetic';
import { addDays, dayNumber } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { isLowerBody } from '../../catalog/traits';
import { maxBy } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { plannedExercisesOf, supersetsOf, workoutsOf } from '../../logbook/plan';
import { sessionsIn } from '../../logbook/sessions';
import { eased } from '../../prescription/adjust';
import { setCountOf, withSetCount } from '../../prescription/scheme';
import { MAX_EXERCISES, orderExercises } from '../../program/edit/edit-exercises';
import type { LiftOffer } from '../../schema/decision';
import type { Exercise } from '../../schema/exercise';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription } from '../../schema/prescription';
import { removalOf, type Change } from '../../schema/records';
import type { Terms } from '../offers/offers';
import type { PlannedLift } from '../planned-lift';
import { endedBy, type CourseRules } from './course';
import { newBestIn } from './new-best';

// Remedies that edit the plan: fewer sets, a second day, or first place. Nothing is laid over the
// sessions that follow, which are only watched for a best before anything else is tried.

export const WATCHED_DAYS = 42;
const FEWER = { share: 2 / 3, leastSets: 2 };
/** Leaves room within the length of an id. */
const ID_TAIL = 80;
const SECOND_DAY = { percentOff: 10, mostSets: 3, leastSessionsAWeek: 1.5 };

export function proposeFewerSets(plan: Prescription): Terms | undefined {
  const sets = Math.max(FEWER.leastSets, Math.round(setCountOf(plan) * FEWER.share));
  return sets < setCountOf(plan)
    ? { kind: 'fewerSets', plan: withSetCount(plan, sets) }
    : undefined;
}

export function proposeFirstPlace(
  { logbook, planned }: PlannedLift,
  plan: Prescription,
): Terms | undefined {
  const ids = plannedExercisesOf(logbook, planned.workoutId).map(({ id }) => id);
  const fromPlace = ids.indexOf(planned.id);
  const isPaired = supersetsOf(logbook, planned.workoutId).some((pair) =>
    pair.split('/').includes(planned.id),
  );
  return fromPlace < LEADING_PLACES || isPaired
    ? undefined
    : { kind: 'firstPlace', plan, fromPlace };
}

/** A lift is rare for whoever seldom comes, and another day in the plan would not change that. */
const comesOften = ({ logbook, date }: PlannedLift) =>
  sessionsIn(logbook.history, { first: addDays(date, -WATCHED_DAYS), last: date }).length >=
  (SECOND_DAY.leastSessionsAWeek * WATCHED_DAYS) / 7;

/** A lighter day, in the workout that trains most of the same half of the body. Not for a lift that has one. */
export function proposeSecondDay(lift: PlannedLift, plan: Prescription): Terms | undefined {
  const { logbook, planned, setup, date } = lift;
  const { exercise } = setup;
  const others = workoutsOf(logbook)
    .filter(({ id }) => id !== planned.workoutId)
    .map(({ id }) => ({
      id,
      exercises: plannedExercisesOf(logbook, id).map(({ exerciseId }) =>
        exerciseOf(logbook, exerciseId),
      ),
    }));
  if (others.some(({ exercises }) => exercises.some(({ id }) => id === exercise.id)))
    return undefined;
  const shareAlike = (exercises: readonly Exercise[]) =>
    mean(
      exercises.map(({ muscle }) => Number(isLowerBody(muscle) === isLowerBody(exercise.muscle))),
    ) ?? 0;
  const host = maxBy(
    others.filter(({ exercises }) => shareAlike(exercises) > 0 && exercises.length < MAX_EXERCISES),
    ({ exercises }) => shareAlike(exercises) + Number(exercises.some(worksMuscleOf(exercise))),
  );
  if (!host || !comesOften(lift)) return undefined;
  const sets = Math.min(SECOND_DAY.mostSets, setCountOf(plan));
  const lighter = withSetCount(eased(plan, SECOND_DAY.percentOff, setup), sets);
  // The same on every device, so that accepting it twice adds one entry.
  const id = `second-${dayNumber(lastDayOf(lift)?.date ?? date)}-${planned.id.slice(-ID_TAIL)}`;
  return { kind: 'secondDay', plan, added: { ...lighter, id, workoutId: host.id } };
}

function withPlace(
  logbook: Logbook,
  { id, workoutId }: Pick<PlannedExercise, 'id' | 'workoutId'>,
  place: number,
) {
  const ids = plannedExercisesOf(logbook, workoutId).flatMap((each) =>
    each.id === id ? [] : each.id,
  );
  return orderExercises(logbook, workoutId, [...ids.slice(0, place), id, ...ids.slice(place)]);
}

/** What accepting an offer changes besides its own plan entry. */
export function rearranged(
  logbook: Logbook,
  planned: PlannedExercise,
  { added, fromPlace }: LiftOffer,
): Change[] {
  if (fromPlace !== undefined) return withPlace(logbook, planned, 0);
  if (!added || !logbook.tables.workout.has(added.workoutId)) return [];
  // A compound lift follows the workout's own main lifts, and a small one comes last.
  const place = exerciseOf(logbook, planned.exerciseId).isCompound ? LEADING_PLACES : Infinity;
  return [
    { type: 'plannedExercise', exerciseId: planned.exerciseId, ...added },
    ...withPlace(logbook, added, place),
  ];
}

export function putBack(
  logbook: Logbook,
  planned: PlannedExercise,
  { added, fromPlace }: LiftOffer,
): Change[] {
  if (fromPlace !== undefined) return withPlace(logbook, planned, fromPlace);
  const second = added && logbook.tables.plannedExercise.get(added.id);
  return second ? [removalOf(second)] : [];
}

export const watched: CourseRules = {
  days: WATCHED_DAYS,
  survivesEdits: true,
  follow(run) {
    const best = newBestIn(run);
    return best
      ? endedBy(best, 'newBest')
      : { next: run.lift.plan, reason: { kind: 'watching', until: run.lastDay } };
  },
};
