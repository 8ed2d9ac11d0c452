import type { Equipment, Exercise, Loading, Measure, Muscle } from '../schema/exercise';

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  traps: 'Traps',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  adductors: 'Adductors',
  calves: 'Calves',
  core: 'Core',
  lowerBack: 'Lower back',
  other: 'Other',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  machine: 'Machine',
  cable: 'Cable',
  bodyweight: 'Bodyweight',
  smith: 'Smith machine',
  ezBar: 'EZ bar',
  trapBar: 'Trap bar',
  kettlebell: 'Kettlebell',
  band: 'Band',
  other: 'Other',
};

/** What the weight of a set is called. */
export const WEIGHT_LABELS: Record<Loading, string> = {
  external: 'Weight',
  bodyweight: 'Added weight',
  assisted: 'Assistance',
};

export const MEASURE_LABELS: Record<Measure, string> = {
  reps: 'Reps',
  seconds: 'Time',
  meters: 'Distance',
};

/** `Chest, barbell`. Smith is a name, and EZ is letters. */
export function wordKind({ muscle, equipment, pattern }: Exercise) {
  if (pattern === 'cardio') return 'Cardio';
  const label = EQUIPMENT_LABELS[equipment];
  const keepsCase = equipment === 'smith' || equipment === 'ezBar';
  return `${MUSCLE_LABELS[muscle]}, ${keepsCase ? label : label.toLowerCase()}`;
}

export const AMOUNT_LABELS: Record<Measure, string> = {
  reps: 'Reps',
  seconds: 'Seconds',
  meters: 'Metres',
};
