import { exerciseOf } from '../catalog/lookup';
import type { Logbook } from '../logbook/logbook';
import type { Facility, Goal, Level, Sex } from '../schema/athlete';
import { firstAndMore } from '../wording/first-and-more';

export const SEX_LABELS: Record<Sex, string> = { male: 'Male', female: 'Female' };

export const GOAL_LABELS: Record<Goal, string> = {
  strength: 'Strength',
  hypertrophy: 'Hypertrophy',
  fatLoss: 'Fat loss',
};

export const LEVEL_LABELS: Record<Level, string> = {
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const FACILITY_LABELS: Record<Facility, string> = {
  gym: 'Gym',
  dumbbells: 'Dumbbells',
  bodyweight: 'Bodyweight',
};

/** `Bench press and 5 more`. */
export const wordExercises = (logbook: Logbook, exercises: readonly { exerciseId: string }[]) =>
  firstAndMore(exercises.map(({ exerciseId }) => exerciseOf(logbook, exerciseId).name)) ??
  'No exercises';
