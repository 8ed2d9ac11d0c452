import { z } from 'zod';
import {
  id,
  localDate,
  name,
  restSec,
  setCount,
  targetReps,
  weightKg,
  wholeNumber,
} from './fields';

export const MIN_BACKOFF_PERCENT = 50;

export const workout = z.object({ type: z.literal('workout'), id, name });

/** What to lift for one exercise, in the plan or on one day. */
export const prescription = z.object({
  sets: setCount,
  /** The reps that earn an increase: the top, where there is a range. */
  reps: targetReps,
  /** The bottom of a rep range. */
  minReps: targetReps.optional(),
  weightKg,
  /** Sets after the first are done at this percentage of it. */
  backoffPercent: wholeNumber(MIN_BACKOFF_PERCENT, 99).optional(),
  restSec,
});

export const plannedExercise = z.object({
  type: z.literal('plannedExercise'),
  id,
  workoutId: id,
  exerciseId: id,
  ...prescription.shape,
  /** The weight is a guess that no session has confirmed. */
  estimated: z.boolean().optional(),
});

export const WORKOUT_ORDER_ID = 'workouts';

/**
 * The order of the workouts, or of the exercises in the workout whose id it has. It stands apart
 * from them so that reordering on a stale device cannot bring back an old weight.
 */
export const order = z.object({
  type: z.literal('order'),
  id,
  ids: z.array(id).max(100),
  /** Planned exercises that form a superset with the one after them. */
  linkedIds: z.array(id).max(100).optional(),
});

/** The week as planned from the date in its id onwards: a workout or rest, Monday first. */
export const schedule = z.object({
  type: z.literal('schedule'),
  id: localDate,
  days: z.array(id.nullable()).length(7),
});

export type Workout = z.infer<typeof workout>;
export type Prescription = z.infer<typeof prescription>;
export type PlannedExercise = z.infer<typeof plannedExercise>;
export type Order = z.infer<typeof order>;
