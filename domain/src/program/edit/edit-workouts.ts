import type { LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { plannedExercisesOf, scheduleOn, workoutsOf } from '../../logbook/plan';
import { WORKOUT_ORDER_ID, type Workout } from '../../schema/plan';
import { removalOf, type Change } from '../../schema/records';

export const MAX_WORKOUTS = 30;

export const orderWorkouts = (logbook: Logbook, ids: readonly string[]): Change[] => [
  {
    ...logbook.tables.order.get(WORKOUT_ORDER_ID),
    type: 'order',
    id: WORKOUT_ORDER_ID,
    ids: [...ids],
  },
];

export const addWorkout = (logbook: Logbook, id: string, name: string): Change[] => [
  { type: 'workout', id, name },
  ...orderWorkouts(logbook, [...workoutsOf(logbook).map((workout) => workout.id), id]),
];

export const renameWorkout = (workout: Workout, name: string): Change[] => [{ ...workout, name }];

/** The week changes from `date` on, so that earlier weeks are judged as they were planned. */
const replanWeek = (
  logbook: Logbook,
  date: LocalDate,
  replan: (workoutId: string | null, weekday: number) => string | null,
): Change => ({
  ...logbook.tables.schedule.get(date),
  type: 'schedule',
  id: date,
  days: scheduleOn(logbook, date).map(replan),
});

/** Gives a weekday a workout, or rest for `null`. */
export const assignDay = (
  logbook: Logbook,
  date: LocalDate,
  weekday: number,
  workoutId: string | null,
): Change[] => [replanWeek(logbook, date, (before, day) => (day === weekday ? workoutId : before))];

export const removalsOfWorkout = (logbook: Logbook, id: string): Change[] => [
  removalOf({ type: 'workout', id }),
  removalOf({ type: 'order', id }),
  ...plannedExercisesOf(logbook, id).map(removalOf),
];

/** Its days become rest days. Its sessions stay in the history. */
export function deleteWorkout(logbook: Logbook, id: string, date: LocalDate): Change[] {
  const removals = removalsOfWorkout(logbook, id);
  if (!scheduleOn(logbook, date).includes(id)) return removals;
  return [...removals, replanWeek(logbook, date, (before) => (before === id ? null : before))];
}
