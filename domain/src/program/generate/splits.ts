import type { Slot } from './slots';

export interface WorkoutTemplate {
  name: string;
  weekday: number;
  slots: readonly Slot[];
}

const day = (weekday: number, name: string, ...slots: Slot[]) => ({ weekday, name, slots });

const TWO_DAYS = [
  day(0, 'Full body A', 'squat', 'bench', 'row', 'legCurl', 'lateral', 'triceps', 'calves'),
  day(
    3,
    'Full body B',
    'deadlift',
    'press',
    'pulldown',
    'lunge',
    'incline',
    'supportedRow',
    'curl',
  ),
];

const THREE_DAYS = [
  day(0, 'Full body A', 'squat', 'bench', 'row', 'legCurl', 'lateral', 'triceps', 'calves'),
  day(2, 'Full body B', 'deadlift', 'press', 'pulldown', 'lunge', 'fly', 'curl', 'abs'),
  day(
    4,
    'Full body C',
    'secondSquat',
    'incline',
    'supportedRow',
    'hinge',
    'rearDelt',
    'secondCurl',
    'secondTriceps',
  ),
];

const FOUR_DAYS = [
  day(0, 'Upper A', 'bench', 'row', 'seatedPress', 'pulldown', 'fly', 'curl', 'triceps'),
  day(1, 'Lower A', 'squat', 'hinge', 'lunge', 'legCurl', 'calves', 'abs'),
  day(
    3,
    'Upper B',
    'press',
    'pullUp',
    'incline',
    'supportedRow',
    'lateral',
    'secondCurl',
    'secondTriceps',
  ),
  day(
    4,
    'Lower B',
    'deadlift',
    'secondSquat',
    'hipThrust',
    'secondLegCurl',
    'secondCalves',
    'secondAbs',
  ),
];

const FIVE_DAYS = [
  day(0, 'Upper', 'bench', 'row', 'seatedPress', 'pulldown', 'curl', 'triceps'),
  day(1, 'Lower', 'squat', 'hinge', 'lunge', 'legCurl', 'calves', 'abs'),
  day(
    3,
    'Legs',
    'deadlift',
    'secondSquat',
    'hipThrust',
    'legExtension',
    'secondLegCurl',
    'secondCalves',
  ),
  day(4, 'Push', 'press', 'incline', 'secondPress', 'fly', 'lateral', 'secondTriceps'),
  day(5, 'Pull', 'pullUp', 'supportedRow', 'rearDelt', 'shrug', 'secondCurl', 'secondAbs'),
];

const SIX_DAYS = [
  day(0, 'Push A', 'bench', 'seatedPress', 'fly', 'lateral', 'triceps'),
  day(1, 'Pull A', 'row', 'pulldown', 'rearDelt', 'curl', 'abs'),
  day(2, 'Legs A', 'squat', 'hinge', 'lunge', 'legCurl', 'calves'),
  day(3, 'Push B', 'press', 'incline', 'secondPress', 'secondLateral', 'secondTriceps'),
  day(4, 'Pull B', 'pullUp', 'supportedRow', 'shrug', 'secondCurl', 'secondAbs'),
  day(5, 'Legs B', 'deadlift', 'secondSquat', 'hipThrust', 'secondLegCurl', 'secondCalves'),
];

/** By training days a week. Each trains every large muscle twice, and never on two days running. */
export const SPLITS = [
  { days: 2, workouts: TWO_DAYS },
  { days: 3, workouts: THREE_DAYS },
  { days: 4, workouts: FOUR_DAYS },
  { days: 5, workouts: FIVE_DAYS },
  { days: 6, workouts: SIX_DAYS },
];

export const splitFor = (daysPerWeek: number): readonly WorkoutTemplate[] =>
  SPLITS.find(({ days }) => days === daysPerWeek)?.workouts ?? THREE_DAYS;
