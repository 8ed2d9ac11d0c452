import { roundTo } from '../../arithmetic';
import { shareOfBase, topTargetOf } from '../../prescription/scheme';
import type { Scheme } from '../../schema/prescription';
import {
  at,
  BENCH,
  DEADLIFT,
  open,
  outline,
  sameShare,
  SQUAT,
  type LiftTemplate,
  type ProgramTemplate,
} from './template';

const lastOpen = (percent: number, reps: number, count: number) => [
  at(percent, reps, count - 1),
  open(at(percent, reps)),
];

/** Volume, then heavier and fewer, then a taper. The open sets keep the forecast current. */
const HEAVY: Scheme[] = [
  [at(65, 8, 4)],
  lastOpen(67.5, 8, 4),
  [at(70, 7, 4)],
  [at(72.5, 6, 4)],
  lastOpen(75, 6, 4),
  [at(77.5, 5, 4)],
  lastOpen(80, 4, 4),
  [at(80, 4, 5)],
  [at(82.5, 3, 4)],
  lastOpen(85, 3, 3),
  lastOpen(87.5, 2, 3),
  [at(87.5, 2, 4)],
  [at(90, 1), at(85, 2, 2)],
  [at(92.5, 1), at(85, 2, 2)],
  [at(90, 1), at(75, 3, 2)],
];

const LIGHTER_BY_PERCENT = 10;
const LAST_TOUCH = [at(70, 2, 2)];

/** It goes by the heavy day's last sets, and not by a single before them. */
const lighter = (scheme: Scheme): Scheme => {
  const target = topTargetOf({ scheme: scheme.slice(-1) });
  return [
    at(
      roundTo(100 * (shareOfBase(target) ?? 1), 1) - LIGHTER_BY_PERCENT,
      Math.max(3, target.reps),
      3,
    ),
  ];
};

/** Every week but that of the test, and `last` in that one. */
const lift = (exerciseId: string, weeks: Scheme[], last: Scheme = []): LiftTemplate => ({
  exerciseId,
  scheme: weeks[0] ?? last,
  weeks: [...weeks, last],
  rule: { kind: 'none' },
  sharesMax: true,
  restSec: 210,
});

const LIGHT = HEAVY.map(lighter);
const ATTEMPTS = [at(92, 1), at(97, 1), at(102, 1)];

const tested = (exerciseId: string): LiftTemplate => ({
  ...lift(
    exerciseId,
    HEAVY.map(() => []),
    ATTEMPTS,
  ),
  scheme: ATTEMPTS,
  rule: { kind: 'attempts' },
  restSec: 420,
});

const TRAINING = [
  outline(
    'Squat',
    [lift(SQUAT, HEAVY, LAST_TOUCH), lift(BENCH, LIGHT, LAST_TOUCH)],
    'legCurl',
    'abs',
  ),
  outline('Bench', [lift(BENCH, HEAVY)], 'row', 'seatedPress', 'triceps'),
  outline('Deadlift', [lift(DEADLIFT, HEAVY)], 'pulldown', 'lunge'),
];
const LIGHT_DAY = outline(
  'Light',
  [lift(SQUAT, LIGHT), lift(BENCH, LIGHT)],
  'supportedRow',
  'curl',
);
const TEST_DAY = outline('Test day', [SQUAT, BENCH, DEADLIFT].map(tested));

export const PEAK: ProgramTemplate = {
  id: 'peak',
  name: 'Peak for a date',
  description:
    'Squat, bench and deadlift go from volume to heavy singles, then taper for a test day with three attempts each. The date holds if you miss a week.',
  weeks: [...HEAVY.slice(1).map(() => ({})), { deload: true }, {}],
  leastWeeks: 6,
  baseName: 'One-rep max',
  bases: sameShare(0.97, SQUAT, BENCH, DEADLIFT),
  workouts: { 3: [...TRAINING, TEST_DAY], 4: [...TRAINING, LIGHT_DAY, TEST_DAY] },
};
