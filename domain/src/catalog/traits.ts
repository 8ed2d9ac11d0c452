import type { Equipment, Pattern } from '../schema/exercise';

const COMPOUND_PATTERNS: readonly Pattern[] = [
  'squat',
  'hinge',
  'lunge',
  'hipThrust',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
  'olympic',
];

export const isCompoundPattern = (pattern: Pattern) => COMPOUND_PATTERNS.includes(pattern);

export const incrementKgOf = (equipment: Equipment) =>
  equipment === 'dumbbell' ? 1 : equipment === 'kettlebell' ? 4 : 2.5;
