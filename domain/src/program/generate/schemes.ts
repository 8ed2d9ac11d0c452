import type { Goal, Profile } from '../../schema/athlete';
import type { Exercise } from '../../schema/exercise';
import type { Prescription } from '../../schema/plan';

export type Scheme = Omit<Prescription, 'weightKg'>;

type Role = 'main' | 'compound' | 'accessory';

/** Fat loss keeps the main lifts heavy, which is what holds muscle, and saves sets elsewhere. */
const SCHEMES: Record<Goal, Record<Role, Scheme>> = {
  strength: {
    main: { sets: 3, reps: 5, restSec: 180 },
    compound: { sets: 3, minReps: 6, reps: 8, restSec: 150 },
    accessory: { sets: 2, minReps: 8, reps: 12, restSec: 90 },
  },
  hypertrophy: {
    main: { sets: 3, reps: 8, restSec: 150 },
    compound: { sets: 3, minReps: 8, reps: 12, restSec: 120 },
    accessory: { sets: 3, minReps: 10, reps: 15, restSec: 75 },
  },
  fatLoss: {
    main: { sets: 3, reps: 6, restSec: 150 },
    compound: { sets: 3, minReps: 8, reps: 12, restSec: 90 },
    accessory: { sets: 2, minReps: 10, reps: 15, restSec: 60 },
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
): Scheme {
  const { main, compound, accessory } = SCHEMES[goal];
  const isMain = leads && exercise.isCompound;
  // Low reps need a barbell's fine steps and stable position, and do not suit a stretch or a row.
  const suitsLowReps =
    exercise.equipment === 'barbell' &&
    exercise.pattern !== 'horizontalPull' &&
    exercise.id !== 'romanian-deadlift';
  const base = !exercise.isCompound ? accessory : isMain && suitsLowReps ? main : compound;
  const sets = base.sets + Number(isMain && level === 'advanced');
  // A set of deadlifts costs more recovery than any other.
  if (exercise.id === 'deadlift') return { sets: sets - 1, reps: 5, restSec: 180 };
  return { ...base, sets, ...(exercise.loading === 'bodyweight' && bodyweightReps(exercise)) };
}
