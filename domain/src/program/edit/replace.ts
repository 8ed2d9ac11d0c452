import type { LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { workoutsOf } from '../../logbook/plan';
import { WORKOUT_ORDER_ID, type PlannedExercise } from '../../schema/plan';
import type { Change } from '../../schema/records';
import { planWeek, removalsOfWorkout } from './edit-workouts';

export interface DraftWorkout {
  name: string;
  weekdays: readonly number[];
  exercises: readonly Omit<PlannedExercise, 'type' | 'id' | 'workoutId'>[];
}

/** Every id in the program follows from its own, so two devices that build it build it once. */
export interface DraftProgram {
  id: string;
  workouts: readonly DraftWorkout[];
}

const workoutIdOf = ({ id }: DraftProgram, place: number) => `${id}-${place + 1}`;

/** Whether it was made the program, and any of its workouts is still there. */
export const isInUse = ({ tables }: Logbook, program: DraftProgram) =>
  program.workouts.some((_, place) => tables.workout.has(workoutIdOf(program, place)));

function recordsOf({ name, exercises }: DraftWorkout, id: string): Change[] {
  const planned = exercises.map((exercise, place): PlannedExercise => ({
    type: 'plannedExercise',
    id: `${id}-${place + 1}`,
    workoutId: id,
    ...exercise,
  }));
  return [
    { type: 'workout', id, name },
    { type: 'order', id, ids: planned.map((entry) => entry.id) },
    ...planned,
  ];
}

/** Replaces every workout, and the week from `date` on. */
export function replaceProgram(logbook: Logbook, program: DraftProgram, date: LocalDate): Change[] {
  const workouts = program.workouts.map((draft, place) => ({
    ...draft,
    id: workoutIdOf(program, place),
  }));
  const workoutIdOn = (weekday: number) =>
    workouts.find(({ weekdays }) => weekdays.includes(weekday))?.id ?? null;
  return [
    ...workoutsOf(logbook).flatMap(({ id }) => removalsOfWorkout(logbook, id)),
    ...workouts.flatMap((workout) => recordsOf(workout, workout.id)),
    { type: 'order', id: WORKOUT_ORDER_ID, ids: workouts.map(({ id }) => id) },
    ...planWeek(logbook, date, {
      programId: program.id,
      days: Array.from({ length: 7 }, (_, day) => workoutIdOn(day)),
    }),
  ];
}
