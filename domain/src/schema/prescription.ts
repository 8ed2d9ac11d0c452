import { z } from 'zod';
import {
  decimal,
  MAX_SETS,
  meters,
  restSec,
  seconds,
  setCount,
  targetReps,
  weightKg,
} from './fields';

export const percentage = decimal(10, 150);
/** The effort of a set with no rep left. */
export const MOST_RPE = 10;
export const rpe = decimal(6, MOST_RPE).multipleOf(0.5, 'Use whole or half points');

const load = z.discriminatedUnion('of', [
  z.object({ of: z.literal('base'), percent: percentage }),
  /** Of the day's top set, as it was lifted. */
  z.object({ of: z.literal('topSet'), percent: percentage }),
  /** The weight that takes the target's effort, where the base is a one-rep max. */
  z.object({ of: z.literal('effort') }),
  z.object({ of: z.literal('fixed'), weightKg }),
]);

const setTarget = z.object({
  /** The reps that earn a step: the top of a range, or an open set's minimum. One for a hold. */
  reps: targetReps,
  /** The bottom of a rep range. */
  minReps: targetReps.optional(),
  /** As many reps as possible. */
  open: z.boolean().optional(),
  seconds: seconds.optional(),
  meters: meters.optional(),
  rpe: rpe.optional(),
  /** Without one, the set is done at the base itself. */
  load: load.optional(),
  /** Where it is not the exercise's. */
  restSec: restSec.optional(),
});

/** Like sets in a row, as a lifter writes them: 3 × 5. */
const setGroup = setTarget.extend({ count: setCount });

export const scheme = z
  .array(setGroup)
  .min(1, 'Add a set')
  .refine(
    (groups) => groups.reduce((sets, { count }) => sets + count, 0) <= MAX_SETS,
    `Use at most ${MAX_SETS} sets`,
  );

/** What to lift for one exercise, in the plan or on one day: a target for each set. */
export const prescription = z.object({
  /** The weight that the sets' loads hang on. For straight sets it is their weight. */
  baseKg: weightKg,
  scheme,
  restSec,
});

export type Load = z.infer<typeof load>;
export type SetTarget = z.infer<typeof setTarget>;
export type SetGroup = z.infer<typeof setGroup>;
export type Scheme = SetGroup[];
export type Prescription = z.infer<typeof prescription>;
