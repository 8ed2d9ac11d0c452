import { z } from 'zod';
import { id, instant, localDate, name, targetReps, wholeNumber } from './fields';
import { percentage, scheme } from './prescription';

export const MAX_WEEKS = 20;
export const MAX_STAGES = 6;
export const MAX_FIRST_SETS = 10;
export const CADENCES = ['weekdays', 'inOrder'] as const;
/** A small step is 2.5 kg or 5 lb, a large one twice that, and the least is the next weight up. */
export const STEPS = ['least', 'small', 'large'] as const;

/** The program of an account that has never had another. Release 1.0 stored its order under this id. */
export const FIRST_PROGRAM_ID = 'workouts';

export const weekSlots = z.array(id.nullable()).length(7);

export const program = z.object({
  type: z.literal('program'),
  id,
  name,
  /** In order, the week's slots say only which days are training days. */
  cadence: z.enum(CADENCES),
  weeks: z
    .array(z.object({ deload: z.boolean().optional() }))
    .min(1)
    .max(MAX_WEEKS),
  libraryId: id.optional(),
  /** The weeks are counted back from this day, on which the last workout tests the lifts. */
  testOn: localDate.optional(),
  createdOn: localDate.optional(),
  /** Its week as it stood when another program took over. */
  days: weekSlots.optional(),
  removedOn: localDate.optional(),
});

const step = z.enum(STEPS);
export const smallSteps = wholeNumber(0, 10);

/** What moves a plan entry's base or stage. Without one, every set made earns the usual step. */
export const rule = z.discriminatedUnion('kind', [
  /** A step after each cycle of weeks, or back where an open set fell short. */
  z.object({ kind: z.literal('cycle'), step }),
  /** A step for each of these counts that the heaviest open set reaches. */
  z.object({ kind: z.literal('openSet'), step, reps: z.array(targetReps).min(1).max(5) }),
  /** A step for a success, and the next stage after a miss. */
  z.object({
    kind: z.literal('stages'),
    step,
    stages: z.array(scheme).min(2).max(MAX_STAGES),
    restart: z.discriminatedUnion('from', [
      z.object({ from: z.literal('fiveRepMax'), percent: percentage }),
      z.object({ from: z.literal('lastStart'), smallSteps }),
    ]),
  }),
  /** A top set above the base becomes the base once it is made. */
  z.object({ kind: z.literal('topSet') }),
  /** The base is a one-rep max, read anew from each top set and its effort. */
  z.object({ kind: z.literal('effort') }),
  /** The usual step, and a set more each week for a muscle. A new cycle starts at `sets` again. */
  z.object({ kind: z.literal('addSets'), sets: wholeNumber(1, MAX_FIRST_SETS) }),
  /** Singles that are chosen by their odds. */
  z.object({ kind: z.literal('attempts') }),
  /** It follows another day of the lift. */
  z.object({ kind: z.literal('none') }),
]);

/** One pass through a program's workouts: a week of it, in one of its cycles. Both count from 0. */
export const round = z.object({
  programId: id,
  cycle: z.int().min(0),
  week: wholeNumber(0, MAX_WEEKS - 1),
  /** A deload from outside the program only borrows its rounds, until this day. */
  until: localDate.optional(),
});

/** A move through the program without training: a workout skipped, or else a round begun afresh. */
export const programMove = z.object({
  type: z.literal('programMove'),
  id,
  date: localDate,
  at: instant,
  round,
  skippedId: id.optional(),
});

export type Program = z.infer<typeof program>;
export type Cadence = Program['cadence'];
export type Step = (typeof STEPS)[number];
export type Rule = z.infer<typeof rule>;
export type Round = z.infer<typeof round>;
