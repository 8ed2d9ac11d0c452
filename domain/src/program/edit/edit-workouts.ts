import { addDays, type LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import {
  activeProgramOf,
  newestRemoved,
  programIdOf,
  scheduleOn,
  workoutsOf,
} from '../../logbook/plan';
import { plannedWeekOn } from '../../logbook/weeks';
import { remindersFollowing } from '../../reminder';
import { MAX_NAME_LENGTH } from '../../schema/fields';
import type { Workout } from '../../schema/plan';
import type { Change } from '../../schema/records';
import { draftOfWorkout, workoutRecordsOf } from './drafts';

export const MAX_WORKOUTS = 30;

export function orderWorkouts(logbook: Logbook, ids: readonly string[]): Change[] {
  const { id } = activeProgramOf(logbook);
  return [{ ...logbook.tables.order.get(id), type: 'order', id, ids: [...ids] }];
}

export const addWorkout = (logbook: Logbook, id: string, name: string): Change[] => [
  { type: 'workout', id, name, programId: activeProgramOf(logbook).id },
  ...orderWorkouts(logbook, [...workoutsOf(logbook).map((workout) => workout.id), id]),
];

/** `Upper 2` for a second `Upper`. */
export function freeName(name: string, taken: readonly { name: string }[]) {
  const isTaken = (text: string) => taken.some((other) => other.name === text);
  let free = name;
  for (let number = 2; isTaken(free); number++)
    free = `${name.slice(0, MAX_NAME_LENGTH - 3)} ${number}`;
  return free;
}

/** The copy comes right after it, on no day yet. */
export function duplicateWorkout(logbook: Logbook, workout: Workout, id: string): Change[] {
  const workouts = workoutsOf(logbook);
  if (workouts.length >= MAX_WORKOUTS) return [];
  const name = freeName(workout.name, workouts);
  const ids = workouts.flatMap((each) => (each.id === workout.id ? [each.id, id] : each.id));
  return [
    ...workoutRecordsOf({ ...draftOfWorkout(logbook, workout), name }, id, programIdOf(workout)),
    ...orderWorkouts(logbook, ids),
  ];
}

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
  const week = scheduleOn(logbook, date);
  return [
    { type: 'scheduleDay', id, date, ...(programId && { programId }), weekday, workoutId },
    ...remindersFollowing(
      logbook,
      week,
      week.map((held, day) => (day === weekday ? workoutId : held)),
    ),
  ];
}

/** On weekdays its days become rest days. It can be brought back, and its sessions stay in the history. */
export function deleteWorkout(logbook: Logbook, id: string, date: LocalDate): Change[] {
  const workout = logbook.tables.workout.get(id);
  const isInOrder = activeProgramOf(logbook).cadence === 'inOrder';
  const rests = scheduleOn(logbook, date).flatMap((held, weekday) =>
    held === id && !isInOrder ? assignDay(logbook, date, weekday, null) : [],
  );
  return workout ? [{ ...workout, removedOn: date }, ...rests] : [];
}

/** It takes back those of its days that are still free. */
export function restoreWorkout(logbook: Logbook, removed: Workout, date: LocalDate): Change[] {
  const { removedOn = date, ...workout } = removed;
  const now = scheduleOn(logbook, date);
  const days = weekBefore(logbook, removedOn).flatMap((held, weekday) =>
    held === workout.id && now[weekday] === null ? assignDay(logbook, date, weekday, held) : [],
  );
  return [{ ...workout, name: freeName(workout.name, workoutsOf(logbook)) }, ...days];
}

/** The week before the days that were set on `date`. */
const weekBefore = ({ tables }: Logbook, date: LocalDate) =>
  tables.schedule.get(date)?.days ?? scheduleOn({ tables }, addDays(date, -1));

/** The active program's, most recently removed first. */
export const removedWorkoutsOf = (logbook: Logbook) =>
  newestRemoved(
    [...logbook.tables.workout.values()].filter(
      (workout) => programIdOf(workout) === activeProgramOf(logbook).id,
    ),
  );
