import { countsReps, setCountOf } from '../../prescription/scheme';
import type { Goal, Profile } from '../../schema/athlete';
import type { Exercise } from '../../schema/exercise';
import type { Prescription, SetGroup } from '../../schema/prescription';

/** A prescription that has no weight yet. */
export type Sets = Omit<Prescription, 'baseKg'>;

type Role = 'main' | 'compound' | 'accessory';

/** Fat loss keeps the main lifts heavy, which is what holds muscle, and saves sets elsewhere. */
const SCHEMES: Record<Goal, Record<Role, SetGroup & { restSec: number }>> = {
  strength: {
    main: { count: 3, reps: 5, restSec: 180 },
    compound: { count: 3, minReps: 6, reps: 8, restSec: 150 },
    accessory: { count: 2, minReps: 8, reps: 12, restSec: 90 },
  },
  hypertrophy: {
    main: { count: 3, reps: 8, restSec: 150 },
    compound: { count: 3, minReps: 8, reps: 12, restSec: 120 },
    accessory: { count: 3, minReps: 10, reps: 15, restSec: 75 },
  },
  fatLoss: {
    main: { count: 3, reps: 6, restSec: 150 },
    compound: { count: 3, minReps: 8, reps: 12, restSec: 90 },
    accessory: { count: 2, minReps: 10, reps: 15, restSec: 60 },
  },
};

const HARD_IDS = [
  'archer-push-up',
  'one-arm-push-up',
  'archer-row',
  'skater-squat',
  'pistol-squat',
  'nordic-curl',
  'dragon-flag',
];
/** Seconds of a hold, or metres of a carry. */
const FIRST_HOLD = 30;
const HARD_REPS = { minReps: 5, reps: 8 };
const EASY_REPS = { minReps: 10, reps: 15 };

/** Where the body is the load, the exercise sets the reps, whatever the goal. */
function bodyweightReps({ id, pattern }: Exercise) {
  if (pattern === 'verticalPull' || pattern === 'verticalPush' || HARD_IDS.includes(id))
    return HARD_REPS;
  return pattern === 'calfRaise' || pattern === 'hipThrust' ? EASY_REPS : { minReps: 8, reps: 12 };
}

/** Sets, reps and rest for an exercise. `leads` says that it is among a workout's first two. */
export function schemeFor(
  exercise: Exercise,
  { goal, level }: Pick<Profile, 'goal' | 'level'>,
  leads: boolean,
): Sets {
  const { main, compound, accessory } = SCHEMES[goal];
  const isMain = leads && exercise.isCompound;
  // Low reps need a barbell's fine steps and stable position, and do not suit a stretch or a row.
  const suitsLowReps =
    exercise.equipment === 'barbell' &&
    exercise.pattern !== 'horizontalPull' &&
    exercise.id !== 'romanian-deadlift';
  const { restSec, ...base } = !exercise.isCompound
    ? accessory
    : isMain && suitsLowReps
      ? main
      : compound;
  const count = base.count + Number(isMain && level === 'advanced');
  // A set of deadlifts costs more recovery than any other.
  if (exercise.id === 'deadlift') return { scheme: [{ count: count - 1, reps: 5 }], restSec: 180 };
  if (exercise.measure === 'seconds' || exercise.measure === 'meters')
    return { scheme: [{ count, reps: 1, [exercise.measure]: FIRST_HOLD }], restSec };
  const reps = exercise.loading === 'bodyweight' && bodyweightReps(exercise);
  return { scheme: [{ ...base, count, ...reps }], restSec };
}

const BLOCK_RANGE = { minReps: 6, reps: 10 };

/** For a block that adds sets: a rep range at each week's effort. */
export function asBlock({ scheme, restSec }: Sets, weeklyRpe: readonly (number | undefined)[]) {
  const rule = { kind: 'addSets', sets: setCountOf({ scheme }) } as const;
  if (!countsReps({ scheme })) return { scheme, restSec, rule };
  const ranged = scheme.map((group) => (group.minReps ? group : { ...group, ...BLOCK_RANGE }));
  const weeks = weeklyRpe.map((rpe) => (rpe ? ranged.map((group) => ({ ...group, rpe })) : null));
  return { scheme: ranged, restSec, weeks, rule };
}
