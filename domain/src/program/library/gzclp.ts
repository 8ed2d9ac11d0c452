import {
  BENCH,
  DEADLIFT,
  open,
  outline,
  PRESS,
  sameShare,
  sets,
  SQUAT,
  stepFor,
  type LiftTemplate,
  type ProgramTemplate,
} from './template';

const lastOpen = (count: number, reps: number) => [sets(count - 1, reps), open(sets(1, reps))];

const first = (exerciseId: string): LiftTemplate => ({
  exerciseId,
  scheme: lastOpen(5, 3),
  rule: {
    kind: 'stages',
    step: stepFor(exerciseId),
    stages: [lastOpen(5, 3), lastOpen(6, 2), lastOpen(10, 1)],
    restart: { from: 'fiveRepMax', percent: 85 },
  },
  restSec: 180,
});

const second = (exerciseId: string): LiftTemplate => ({
  exerciseId,
  scheme: [sets(3, 10)],
  rule: {
    kind: 'stages',
    step: stepFor(exerciseId),
    stages: [[sets(3, 10)], [sets(3, 8)], [sets(3, 6)]],
    restart: { from: 'lastStart', smallSteps: 3 },
  },
  restSec: 120,
  startsFrom: { exerciseId, share: 0.7 },
});

/** Two workouts have each third lift, and it moves as one. */
const third = (exerciseId: string): LiftTemplate => ({
  exerciseId,
  scheme: lastOpen(3, 15),
  rule: { kind: 'openSet', step: 'least', reps: [25] },
  sharesMax: true,
  restSec: 75,
});

export const GZCLP: ProgramTemplate = {
  id: 'gzclp',
  name: 'GZCLP',
  author: 'Cody Lefever',
  description:
    'A heavy lift, a volume lift and a back exercise each day, with weight added every time. A miss moves to shorter sets at the same weight.',
  weeks: [{}],
  baseName: 'Start weight',
  // 85% of a five-rep max.
  bases: sameShare(0.73, SQUAT, PRESS, BENCH, DEADLIFT),
  workouts: {
    3: [
      outline('Squat and bench', [first(SQUAT), second(BENCH), third('lat-pulldown')]),
      outline('Press and deadlift', [first(PRESS), second(DEADLIFT), third('dumbbell-row')]),
      outline('Bench and squat', [first(BENCH), second(SQUAT), third('lat-pulldown')]),
      outline('Deadlift and press', [first(DEADLIFT), second(PRESS), third('dumbbell-row')]),
    ],
  },
};
