import type { LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { isLinkedToNext, neighboursIn, plannedExercisesOf } from '../../logbook/plan';
import { prescriptionOf } from '../../prescription/scheme';
import type { PlannedExercise, Workout } from '../../schema/plan';
import type { Program } from '../../schema/program';
import type { Change } from '../../schema/records';

// A program that is not stored yet: generated, from the library, read from a log, or a copy.

export interface DraftExercise extends Omit<PlannedExercise, 'type' | 'id' | 'workoutId'> {
  linkedToNext?: boolean;
}

export interface DraftWorkout {
  name: string;
  /** In order, all workouts' weekdays together are the training days. */
  weekdays: readonly number[];
  exercises: readonly DraftExercise[];
}

/** Every id in the program follows from its own, so two devices that build it build it once. */
export interface DraftProgram
  extends
    Pick<Program, 'id' | 'name' | 'libraryId' | 'testOn'>,
    Partial<Pick<Program, 'cadence' | 'weeks'>> {
  workouts: readonly DraftWorkout[];
}

const draftWorkoutIdOf = ({ id }: Pick<DraftProgram, 'id'>, place: number) => `${id}-${place + 1}`;

export function workoutRecordsOf(
  { name, exercises }: DraftWorkout,
  id: string,
  programId: string,
): Change[] {
  const ids = exercises.map((_, place) => `${id}-${place + 1}`);
  const supersets = neighboursIn(ids).filter((_, place) => exercises[place]?.linkedToNext);
  return [
    { type: 'workout', id, name, programId },
    { type: 'order', id, ids, ...(supersets.length > 0 && { supersets }) },
    ...exercises.map(({ linkedToNext, ...exercise }, place): PlannedExercise => ({
      type: 'plannedExercise',
      id: `${id}-${place + 1}`,
      workoutId: id,
      ...exercise,
    })),
  ];
}

/** The program with its workouts, not yet active. */
export function programRecordsOf({ workouts, ...draft }: DraftProgram, createdOn: LocalDate) {
  const ids = workouts.map((_, place) => draftWorkoutIdOf(draft, place));
  const days = Array.from(
    { length: 7 },
    (_, weekday) => ids[workouts.findIndex(({ weekdays }) => weekdays.includes(weekday))] ?? null,
  );
  const program: Program = {
    type: 'program',
    cadence: 'weekdays',
    weeks: [{}],
    ...draft,
    createdOn,
    days,
  };
  const records: Change[] = [
    program,
    { type: 'order', id: program.id, ids },
    ...workouts.flatMap((workout, place) =>
      workoutRecordsOf(workout, draftWorkoutIdOf(draft, place), program.id),
    ),
  ];
  return { program, records };
}

export const draftOfWorkout = (logbook: Logbook, { id, name }: Workout): DraftWorkout => ({
  name,
  weekdays: [],
  exercises: plannedExercisesOf(logbook, id).map((planned) => {
    const { exerciseId, estimated, weeks, rule, sharesMax } = planned;
    const linkedToNext = isLinkedToNext(logbook, id, planned.id);
    return {
      exerciseId,
      ...prescriptionOf(planned),
      estimated,
      weeks,
      rule,
      sharesMax,
      linkedToNext,
    };
  }),
});
