import type { LocalDate } from '../calendar';
import { applyChanges } from '../logbook/apply';
import type { Logbook } from '../logbook/logbook';
import { plannedExercisesOf, workoutsOf } from '../logbook/plan';
import { forDeload } from '../prescription/adjust';
import { setCountOf, withSetCount } from '../prescription/scheme';
import { setupOf, type LiftSetup } from '../prescription/setup';
import { asLoaded, hasOwnWeek, isPlannedIn, prescriptionIn } from '../prescription/weeks';
import { setWeights } from '../prescription/weights';
import type { Exercise } from '../schema/exercise';
import type { PlannedExercise, Workout } from '../schema/plan';
import type { Prescription } from '../schema/prescription';
import type { Program } from '../schema/program';
import { programRecordsOf, type DraftProgram } from './edit/drafts';

// A program's cycle in real weights, from its bases as they stand.

export interface CycleExercise {
  planned: PlannedExercise;
  exercise: Exercise;
  prescription: Prescription;
  /** One for each set. */
  weightsKg: number[];
}

export interface CycleWeek {
  isDeload: boolean;
  workouts: { workout: Workout; exercises: CycleExercise[] }[];
}

export const isDeloadWeek = ({ weeks }: Program, week: number) => weeks[week]?.deload === true;

/** The sets that a block added end with it, whether or not its last week was trained. */
export const withoutAddedSets = ({ rule }: PlannedExercise, prescription: Prescription) =>
  rule?.kind === 'addSets' && setCountOf(prescription) > rule.sets
    ? withSetCount(prescription, rule.sets)
    : prescription;

/** A deload week halves and lightens an exercise that has no sets of its own for it. */
function trainedIn(program: Program, week: number, planned: PlannedExercise, setup: LiftSetup) {
  const prescription = asLoaded(planned, prescriptionIn(planned, week), setup);
  const isEased = isDeloadWeek(program, week) && !hasOwnWeek(planned, week);
  return isEased ? forDeload(withoutAddedSets(planned, prescription), setup) : prescription;
}

export function cycleOf(logbook: Logbook, program: Program, today: LocalDate): CycleWeek[] {
  const workouts = workoutsOf(logbook, program.id).map((workout) => ({
    workout,
    entries: plannedExercisesOf(logbook, workout.id).map((planned) => ({
      planned,
      setup: setupOf(logbook, planned.exerciseId, today),
    })),
  }));
  return program.weeks.map((_, week) => ({
    isDeload: isDeloadWeek(program, week),
    workouts: workouts.flatMap(({ workout, entries }) => {
      const exercises = entries
        .filter(({ planned }) => isPlannedIn(planned, week))
        .map(({ planned, setup }) => {
          const prescription = trainedIn(program, week, planned, setup);
          return {
            planned,
            exercise: setup.exercise,
            prescription,
            weightsKg: setWeights(prescription, setup),
          };
        });
      return exercises.length ? { workout, exercises } : [];
    }),
  }));
}

/** The same for a program that the athlete has not agreed to yet. */
export function cycleOfDraft(logbook: Logbook, draft: DraftProgram, today: LocalDate) {
  const { program, records } = programRecordsOf(draft, today);
  return cycleOf(applyChanges(logbook, records), program, today);
}
