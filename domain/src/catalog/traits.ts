import {
  COMPOUND_PATTERNS,
  type Equipment,
  type Exercise,
  type Muscle,
  type Pattern,
} from '../schema/exercise';

export const isCompoundPattern = (pattern: Pattern) =>
  COMPOUND_PATTERNS.some((compound) => compound === pattern);

const LOWER_BODY: readonly Muscle[] = ['quads', 'hamstrings', 'glutes', 'adductors', 'calves'];

export const isLowerBody = (muscle: Muscle) => LOWER_BODY.includes(muscle);

export const incrementKgOf = (equipment: Equipment) =>
  equipment === 'dumbbell' ? 1 : equipment === 'kettlebell' ? 4 : 2.5;

export const measureOfExercise = ({ measure }: Pick<Exercise, 'measure'>) => measure ?? 'reps';
