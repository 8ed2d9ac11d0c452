import { COMPOUND_PATTERNS, type Equipment, type Pattern } from '../schema/exercise';

export const isCompoundPattern = (pattern: Pattern) =>
  COMPOUND_PATTERNS.some((compound) => compound === pattern);

export const incrementKgOf = (equipment: Equipment) =>
  equipment === 'dumbbell' ? 1 : equipment === 'kettlebell' ? 4 : 2.5;
