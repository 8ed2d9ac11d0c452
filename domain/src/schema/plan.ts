import { z } from 'zod';
import { childId, id, localDate, name, weekday } from './fields';
import { prescription, scheme } from './prescription';
import { MAX_WEEKS, rule, weekSlots } from './program';

export const workout = z.object({
  type: z.literal('workout'),
  id,
  name,
  programId: id.optional(),
  /** It has left the plan, and can be brought back. */
  removedOn: localDate.optional(),
});

export const plannedExercise = z.object({
  type: z.literal('plannedExercise'),
  id,
  workoutId: id,
  exerciseId: id,
  ...prescription.shape,
  /** The weight is a guess that no session has confirmed. */
  estimated: z.boolean().optional(),
  /** Its sets in each week of the program: the usual ones for `null`, and none for an empty list. */
  weeks: z
    .array(z.union([scheme, z.tuple([]), z.null()]))
    .max(MAX_WEEKS)
    .optional(),
  rule: rule.optional(),
  /** Its base is the lift's training max, shared by every entry of the program that says so. */
  sharesMax: z.boolean().optional(),
  removedOn: localDate.optional(),
});

/**
 * The order of the workouts or exercises in the program or workout whose id it has. It stands apart
 * from them so that reordering on a stale device cannot bring back an old weight.
 */
export const order = z.object({
  type: z.literal('order'),
  id,
  ids: z.array(id).max(100),
  /** Pairs of planned exercises, `first/second`. Each is a superset while the two are neighbours. */
  supersets: z.array(childId).max(100).optional(),
  /** How the first release stored supersets: the first of each pair. */
  linkedIds: z.array(id).max(100).optional(),
});

/** A program's whole week, from the date in its id onwards: a workout or rest, Monday first. */
export const schedule = z.object({
  type: z.literal('schedule'),
  id: localDate,
  programId: id.optional(),
  days: weekSlots,
  /** Onboarding wrote it, so it replaces no week that was there before. */
  starter: z.boolean().optional(),
});

/**
 * One weekday set anew from `date` on. It stands apart from the week so that days set on two devices
 * both hold, and it names its program so that it never lands in the week of another.
 */
export const scheduleDay = z.object({
  type: z.literal('scheduleDay'),
  id: childId,
  date: localDate,
  programId: id.optional(),
  weekday,
  workoutId: id.nullable(),
});

export type Workout = z.infer<typeof workout>;

export type PlannedExercise = z.infer<typeof plannedExercise>;
export type Order = z.infer<typeof order>;
export type Schedule = z.infer<typeof schedule>;
export type ScheduleDay = z.infer<typeof scheduleDay>;
