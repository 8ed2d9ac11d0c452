import type { Scheme } from '../../schema/prescription';
import { splitFor } from '../generate/splits';
import {
  BENCH,
  DEADLIFT,
  outline,
  PRESS,
  sameShare,
  SQUAT,
  type LiftTemplate,
  type ProgramTemplate,
} from './template';

const FOUR_AND_A_DELOAD = [{}, {}, {}, {}, { deload: true }];

const topSetAt = (rpe: number): Scheme => [
  { count: 1, reps: 3, rpe, load: { of: 'effort' } },
  { count: 3, reps: 3, load: { of: 'topSet', percent: 90 } },
];

const byEffort = (exerciseId: string): LiftTemplate => ({
  exerciseId,
  scheme: topSetAt(7),
  weeks: [7, 8, 8.5, 9].map(topSetAt),
  rule: { kind: 'effort' },
  sharesMax: true,
  restSec: 210,
});

export const TOP_SETS: ProgramTemplate = {
  id: 'top-sets',
  name: 'Top sets by effort',
  description:
    'A triple whose effort rises from RPE 7 to 9 over four weeks, and back-off sets at 90% of what you lifted. A deload follows.',
  weeks: FOUR_AND_A_DELOAD,
  baseName: 'One-rep max',
  bases: sameShare(1, SQUAT, BENCH, DEADLIFT, PRESS),
  workouts: {
    4: [
      outline('Squat', [byEffort(SQUAT)], 'hinge', 'lunge', 'abs'),
      outline('Bench', [byEffort(BENCH)], 'row', 'seatedPress', 'triceps'),
      outline('Deadlift', [byEffort(DEADLIFT)], 'secondSquat', 'legCurl', 'secondAbs'),
      outline('Press', [byEffort(PRESS)], 'pullUp', 'incline', 'curl'),
    ],
  },
};

export const MUSCLE_BLOCK: ProgramTemplate = {
  id: 'muscle-block',
  name: 'Muscle block',
  description:
    'Rep ranges with 3, 2, 1 and 1 reps left over four weeks, then a deload. A muscle whose lifts held gets one more set each week.',
  weeks: FOUR_AND_A_DELOAD,
  baseName: 'Weight',
  bases: {},
  weeklyRpe: [7, 8, 9, 9],
  workouts: Object.fromEntries(
    [3, 4, 5, 6].map((days) => [
      days,
      splitFor(days).map(({ name, slots }) => outline(name, [], ...slots)),
    ]),
  ),
};
