import type { PlannedExercise } from '../../schema/plan';
import type { SetGroup } from '../../schema/prescription';
import type { Program, Step } from '../../schema/program';
import type { Slot } from '../generate/slots';

// A library program is data in the athlete's own model. These are the words that it is written in.

export interface LiftTemplate extends Pick<
  PlannedExercise,
  'exerciseId' | 'scheme' | 'weeks' | 'rule' | 'sharesMax'
> {
  restSec: number;
  /** Its base starts as this share of a first lift's. Without one it is a first lift, or estimated. */
  startsFrom?: { exerciseId: string; share: number };
}

export interface WorkoutOutline {
  name: string;
  lifts: readonly LiftTemplate[];
  /** Filled as a generated program fills them. */
  accessories: readonly Slot[];
}

export interface ProgramTemplate {
  id: string;
  name: string;
  /** Who published it. They have no part in this app. */
  author?: string;
  description: string;
  /** By training days a week. */
  workouts: Readonly<Record<number, readonly WorkoutOutline[]>>;
  weeks: Program['weeks'];
  /** What its bases are called. */
  baseName: string;
  /** The first lifts, each with its base's share of the one-rep max. */
  bases: Readonly<Record<string, number>>;
  /** Every accessory gets a rep range and this effort in each week, and gains sets as it holds. */
  weeklyRpe?: readonly number[];
  /** It is counted back from a test day, over no fewer weeks than this. */
  leastWeeks?: number;
}

export const SQUAT = 'back-squat';
export const BENCH = 'bench-press';
export const DEADLIFT = 'deadlift';
export const PRESS = 'overhead-press';

/** Squats and deadlifts take large steps, and presses and rows small ones. */
export const stepFor = (exerciseId: string): Step =>
  exerciseId === SQUAT || exerciseId === DEADLIFT ? 'large' : 'small';

/** Sets of `reps` at a percentage of the base. */
export const at = (percent: number, reps: number, count = 1): SetGroup => ({
  count,
  reps,
  load: { of: 'base', percent },
});

/** Sets at the base itself. */
export const sets = (count: number, reps: number): SetGroup => ({ count, reps });

export const open = (group: SetGroup): SetGroup => ({ ...group, open: true });

export const sameShare = (share: number, ...exerciseIds: string[]) =>
  Object.fromEntries(exerciseIds.map((id) => [id, share]));

export const outline = (name: string, lifts: LiftTemplate[], ...accessories: Slot[]) => ({
  name,
  lifts,
  accessories,
});
