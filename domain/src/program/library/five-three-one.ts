import type { SetGroup } from '../../schema/prescription';
import {
  at,
  BENCH,
  DEADLIFT,
  open,
  outline,
  PRESS,
  sameShare,
  SQUAT,
  stepFor,
  type LiftTemplate,
  type ProgramTemplate,
} from './template';

const WAVES = [
  [at(65, 5), at(75, 5), open(at(85, 5))],
  [at(70, 3), at(80, 3), open(at(90, 3))],
  [at(75, 5), at(85, 3), open(at(95, 1))],
] as const;
const DELOAD = [at(40, 5), at(50, 5), at(60, 5)];
const BACK_OFF_REST_SEC = 90;

/** `backOff` gives the five sets that follow a week's first set. */
function fiveThreeOne(backOff: (first: SetGroup) => SetGroup) {
  const waves = WAVES.map((wave) => [...wave, { ...backOff(wave[0]), restSec: BACK_OFF_REST_SEC }]);
  const lift = (exerciseId: string): LiftTemplate => ({
    exerciseId,
    scheme: waves[0] ?? DELOAD,
    weeks: [...waves, DELOAD],
    rule: { kind: 'cycle', step: stepFor(exerciseId) },
    sharesMax: true,
    restSec: 180,
  });
  return {
    author: 'Jim Wendler',
    weeks: [{}, {}, {}, { deload: true }],
    baseName: 'Training max',
    bases: sameShare(0.9, PRESS, DEADLIFT, BENCH, SQUAT),
    workouts: {
      4: [
        outline('Press', [lift(PRESS)], 'pullUp', 'triceps'),
        outline('Deadlift', [lift(DEADLIFT)], 'secondAbs'),
        outline('Bench', [lift(BENCH)], 'supportedRow', 'curl'),
        outline('Squat', [lift(SQUAT)], 'legCurl'),
      ],
    },
  };
}

export const BORING_BUT_BIG: ProgramTemplate = {
  id: '531-bbb',
  name: '5/3/1 Boring But Big',
  description:
    'One lift a day climbs to an open set, then five light sets of 10 add size. The training max rises once every four weeks.',
  ...fiveThreeOne(() => at(50, 10, 5)),
};

export const FIRST_SET_LAST: ProgramTemplate = {
  id: '531-fsl',
  name: '5/3/1 First Set Last',
  description:
    'One lift a day climbs to an open set, then repeats its first weight for five sets of 5. The training max rises once every four weeks.',
  ...fiveThreeOne((first) => ({ ...first, count: 5, reps: 5 })),
};
