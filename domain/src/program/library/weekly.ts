import type { SetGroup } from '../../schema/prescription';
import {
  at,
  BENCH,
  DEADLIFT,
  outline,
  PRESS,
  sameShare,
  sets,
  SQUAT,
  type LiftTemplate,
  type ProgramTemplate,
} from './template';

// Programs that set a new best once a week, and take the other days' weights from it.

const ROW = 'barbell-row';

const leading = (exerciseId: string, ...scheme: SetGroup[]): LiftTemplate => ({
  exerciseId,
  scheme,
  sharesMax: true,
  restSec: 180,
});

const following = (exerciseId: string, ...scheme: SetGroup[]): LiftTemplate => ({
  ...leading(exerciseId, ...scheme),
  rule: { kind: 'none' },
});

/** One press in the first week, and the other in the second. */
const swapping = (
  lift: (exerciseId: string) => LiftTemplate,
  first: string,
  second: string,
): LiftTemplate[] => [
  { ...lift(first), weeks: [null, []] },
  { ...lift(second), weeks: [[], null] },
];

const volume = (exerciseId: string) => following(exerciseId, at(90, 5, 5));
const light = (exerciseId: string) => following(exerciseId, at(72, 5, 2));
const intensity = (exerciseId: string) => leading(exerciseId, sets(1, 5));

export const TEXAS: ProgramTemplate = {
  id: 'texas',
  name: 'Texas Method',
  author: 'Glenn Pendlay and Mark Rippetoe',
  description:
    'A day of volume, a light day, and one heavy set of 5 that sets the next week. Bench and overhead press swap places each week.',
  weeks: [{}, {}],
  baseName: 'Heavy set of 5',
  bases: sameShare(0.82, SQUAT, BENCH, PRESS, DEADLIFT),
  workouts: {
    3: [
      outline('Volume', [volume(SQUAT), ...swapping(volume, BENCH, PRESS)], 'row'),
      outline('Light', [light(SQUAT), ...swapping(light, PRESS, BENCH)], 'pullUp', 'abs'),
      outline('Intensity', [
        intensity(SQUAT),
        ...swapping(intensity, BENCH, PRESS),
        intensity(DEADLIFT),
      ]),
    ],
  },
};

const fives = (...percents: number[]) => percents.map((percent) => at(percent, 5));
const RAMP = fives(50, 62.5, 75, 87.5);
const RAMPED = [SQUAT, BENCH, ROW];

const heavy = (exerciseId: string) => following(exerciseId, ...RAMP, sets(1, 5));
const ownRamp = (exerciseId: string) => leading(exerciseId, ...RAMP.slice(1), sets(1, 5));
const medium = (exerciseId: string): LiftTemplate => ({
  ...leading(exerciseId, ...RAMP, at(102.5, 3), at(75, 8)),
  rule: { kind: 'topSet' },
});

export const MADCOW: ProgramTemplate = {
  id: 'madcow',
  name: 'Madcow 5 × 5',
  description:
    'Sets of 5 ramp to one top set, three days a week. The triple that ends a week becomes the top set of the next.',
  weeks: [{}],
  baseName: 'Top set of 5',
  // It starts a few weeks under the five-rep max.
  bases: sameShare(0.79, SQUAT, BENCH, ROW, PRESS, DEADLIFT),
  workouts: {
    3: [
      outline('Heavy', RAMPED.map(heavy), 'abs'),
      outline('Light', [
        following(SQUAT, ...fives(50, 62.5), at(75, 5, 2)),
        ownRamp(PRESS),
        ownRamp(DEADLIFT),
      ]),
      outline('Medium', RAMPED.map(medium), 'curl', 'triceps'),
    ],
  },
};
