import type { Facility, Goal, Level, Sex } from '../schema/athlete';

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
