import {
  at,
  BENCH,
  DEADLIFT,
  open,
  outline,
  PRESS,
  sameShare,
  SQUAT,
  type LiftTemplate,
  type ProgramTemplate,
} from './template';

const REST_SEC = 150;

const volumeBench: LiftTemplate = {
  exerciseId: BENCH,
  scheme: [at(65, 8), at(75, 6), at(85, 4, 3), at(80, 5), at(75, 6), at(70, 7), open(at(65, 8))],
  rule: { kind: 'none' },
  sharesMax: true,
  restSec: REST_SEC,
};

/** The way down from the top set is 5% a set, and ends in an open one. */
function first(exerciseId: string, ...reps: number[]): LiftTemplate {
  const down = reps.map((count, index) => at(90 - 5 * index, count));
  return {
    exerciseId,
    scheme: [
      at(75, 5),
      at(85, 3),
      open(at(95, 1)),
      ...down.slice(0, -1),
      ...down.slice(-1).map(open),
    ],
    rule: { kind: 'openSet', step: 'small', reps: [2, 4, 6] },
    sharesMax: true,
    restSec: REST_SEC,
  };
}

const second = (exerciseId: string, startsFrom?: LiftTemplate['startsFrom']): LiftTemplate => ({
  exerciseId,
  scheme: [at(50, 5), at(60, 5), ...[3, 5, 7, 4, 6, 8].map((reps) => at(70, reps))],
  sharesMax: true,
  restSec: 90,
  startsFrom,
});

export const NSUNS: ProgramTemplate = {
  id: 'nsuns',
  name: 'nSuns',
  author: 'nSuns',
  description:
    'Seventeen sets on two lifts a day, around one heavy open set. Its reps decide how far the training max moves each week.',
  weeks: [{}],
  baseName: 'Training max',
  bases: sameShare(0.9, BENCH, PRESS, SQUAT, DEADLIFT),
  workouts: {
    4: [
      outline('Bench and press', [volumeBench, second(PRESS)], 'pulldown', 'curl'),
      outline(
        'Squat and deadlift',
        [
          first(SQUAT, 3, 3, 3, 5, 5, 5),
          second('sumo-deadlift', { exerciseId: DEADLIFT, share: 0.9 }),
        ],
        'abs',
      ),
      outline(
        'Heavy bench',
        [
          first(BENCH, 3, 5, 3, 5, 3, 5),
          second('close-grip-bench-press', { exerciseId: BENCH, share: 0.85 }),
        ],
        'supportedRow',
        'rearDelt',
      ),
      outline(
        'Deadlift and front squat',
        [
          first(DEADLIFT, 3, 3, 3, 3, 3, 3),
          second('front-squat', { exerciseId: SQUAT, share: 0.8 }),
        ],
        'secondAbs',
      ),
    ],
  },
};
