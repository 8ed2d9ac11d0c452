import type { LocalDate } from '../calendar';
import { applyChanges } from '../logbook/apply';
import type { Logbook } from '../logbook/logbook';
import { workoutsOf } from '../logbook/plan';
import type { Profile } from '../schema/athlete';
import { WORKOUT_ORDER_ID, type PlannedExercise } from '../schema/plan';
import type { Change } from '../schema/records';
import { chooseExercises } from './choose-exercises';
import { startingTargets } from './edit-exercises';
import { removalsOfWorkout } from './edit-workouts';
import { schemeFor } from './schemes';
import { splitFor } from './splits';
import { LEADING_PLACES } from './volume';

/**
 * Stores the profile and replaces the program with one fitted to it, from `date` on. Every id
 * follows from `programId`, so two devices that build the same program build it once.
 */
export function generateProgram(
  before: Logbook,
  profile: Profile,
  date: LocalDate,
  programId: string,
): Change[] {
  const logbook = applyChanges(before, [profile]);
  const templates = splitFor(profile.daysPerWeek);
  const week = chooseExercises(logbook, profile, templates);
  const workouts = templates.map(({ name, weekday }, index) => {
    const id = `${programId}-${index + 1}`;
    const exercises = (week[index] ?? []).map((exercise, place): PlannedExercise => ({
      type: 'plannedExercise',
      id: `${id}-${place + 1}`,
      workoutId: id,
      exerciseId: exercise.id,
      ...startingTargets(logbook, exercise, schemeFor(exercise, profile, place < LEADING_PLACES)),
    }));
    return { id, name, weekday, exercises };
  });
  const workoutIdOn = (weekday: number) =>
    workouts.find((workout) => workout.weekday === weekday)?.id ?? null;

  return [
    profile,
    ...workoutsOf(logbook).flatMap(({ id }) => removalsOfWorkout(logbook, id)),
    ...workouts.flatMap(({ id, name, exercises }): Change[] => [
      { type: 'workout', id, name },
      { type: 'order', id, ids: exercises.map((planned) => planned.id) },
      ...exercises,
    ]),
    { type: 'order', id: WORKOUT_ORDER_ID, ids: workouts.map(({ id }) => id) },
    { type: 'schedule', id: date, days: Array.from({ length: 7 }, (_, day) => workoutIdOn(day)) },
  ];
}
