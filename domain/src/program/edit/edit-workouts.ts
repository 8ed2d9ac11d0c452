import type { LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { plannedExercisesOf, scheduleOn, workoutsOf } from '../../logbook/plan';
import { plannedWeekOn } from '../../logbook/weeks';
import { WORKOUT_ORDER_ID, type Schedule, type Workout } from '../../schema/plan';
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

/**
 * Gives a weekday a workout, or rest for `null`. The week changes from `date` on, so that earlier
 * weeks are judged as they were planned.
 */
export function assignDay(
  logbook: Logbook,
  date: LocalDate,
  weekday: number,
  workoutId: string | null,
): Change[] {
  const { programId } = plannedWeekOn(logbook, date);
  const id = `${programId ?? 'week'}/${date}.${weekday}`;
  return [{ type: 'scheduleDay', id, date, ...(programId && { programId }), weekday, workoutId }];
}

/** Starts a program's whole week on `date`. Days that were set for any other program no longer count. */
export function planWeek(
  { tables }: Logbook,
  date: LocalDate,
  week: Omit<Schedule, 'type' | 'id'>,
): Change[] {
  const outdated = [...tables.scheduleDay.values()].filter(
    (day) => day.programId === week.programId && day.date >= date,
  );
  return [{ ...week, type: 'schedule', id: date }, ...outdated.map(removalOf)];
}

export const removalsOfWorkout = (logbook: Logbook, id: string): Change[] => [
  removalOf({ type: 'workout', id }),
  removalOf({ type: 'order', id }),
  ...plannedExercisesOf(logbook, id).map(removalOf),
];

/** Its days become rest days. Its sessions stay in the history. */
export function deleteWorkout(logbook: Logbook, id: string, date: LocalDate): Change[] {
  const rests = scheduleOn(logbook, date).flatMap((held, weekday) =>
    held === id ? assignDay(logbook, date, weekday, null) : [],
  );
  return [...removalsOfWorkout(logbook, id), ...rests];
}
