import { z } from 'zod';
import {
  childId,
  id,
  instant,
  localDate,
  meters,
  name,
  note,
  reps,
  restSec,
  seconds,
  weightKg,
  wholeNumber,
} from './fields';
import { plannedExercise } from './plan';
import { prescription } from './prescription';
import { round } from './program';

export const MAX_SESSION_ENTRIES = 60;
/** It stands for that many or more. */
export const MOST_REPS_LEFT = 4;

const answer = wholeNumber(1, 5);
export const readiness = z.object({ sleep: answer, soreness: answer, energy: answer });

/** Why a day's targets differed from the plan. */
export const ADJUSTMENTS = [
  'readiness',
  'deload',
  'light',
  'short',
  'return',
  'calibration',
  'moreSets',
  'rebuild',
  'extraVolume',
  'variation',
] as const;

/** One exercise's place in a session, with its targets as they stood at Start. */
export const sessionEntry = z.object({
  key: id,
  exerciseId: id,
  plannedId: id.optional(),
  /** The planned exercise that it replaces for the day. It decides nothing for that plan entry. */
  standsInFor: id.optional(),
  /** The plan entry as it stood. */
  plan: prescription.optional(),
  /** The day's targets, where they differ from the plan. */
  target: prescription.optional(),
  /** The day's targets before a light day, for as long as that holds for it. */
  fullTarget: prescription.optional(),
  /** Of an exercise that was swapped in. */
  swap: z
    .object({
      /** The entry that first held its place. */
      firstKey: id,
      /** The plan entry before a swap for good, which swapping back restores. */
      formerPlan: plannedExercise.optional(),
    })
    .optional(),
  adjustments: z.array(z.enum(ADJUSTMENTS)).max(ADJUSTMENTS.length).optional(),
  linkedToNext: z.boolean().optional(),
  skipped: z.boolean().optional(),
  note: note.optional(),
  /** The exercise hurt that day, which keeps the day out of its trends. */
  hurt: z.boolean().optional(),
});

export const session = z.object({
  type: z.literal('session'),
  id,
  workoutId: id.optional(),
  /** Begun without a plan. It has a workout only if the athlete counts it as that one. */
  unplanned: z.boolean().optional(),
  /** The session whose exercises it began with. */
  repeatOf: id.optional(),
  /** Where in the program its workout was trained. */
  round: round.optional(),
  /** The workout's name on the day, so that history outlives the workout. */
  name,
  /** The local date on which it began. */
  date: localDate,
  startedAt: instant,
  /** An open session has one only while it is written down afterwards. */
  endedAt: instant.nullable(),
  status: z.enum(['active', 'completed', 'partial']),
  /** How often it was resumed after its end, by which a merge tells that from a stale write. */
  reopenings: z.int().min(1).optional(),
  readiness: readiness.optional(),
  /** The athlete gave the answers above, and then chose not to have the workout adjusted. */
  asPlanned: z.boolean().optional(),
  /** The athlete chose the plan over an eased return from a break. */
  skipReturn: z.boolean().optional(),
  lightDay: z.boolean().optional(),
  countsTowardLimit: z.boolean(),
  deviceId: id.optional(),
  /** Given up with nothing lifted. It is open again if a set of it arrives from another device. */
  discarded: z.boolean().optional(),
  importId: id.optional(),
  /** It has its file's timed sets, notes and supersets. Without this, the same file adds them. */
  importedWhole: z.boolean().optional(),
  note: note.optional(),
  entries: z.array(sessionEntry).max(MAX_SESSION_ENTRIES),
});

/** Only `work` sets were planned, so only they decide progression. */
export const SET_KINDS = ['warmup', 'work', 'added', 'drop'] as const;

/** What a row asks for and holds, all of which a light day may change. */
const rowValues = z.object({
  targetReps: reps.optional(),
  targetWeightKg: weightKg.optional(),
  /** The reps aimed for on the day, where they differ from the target. */
  goalReps: reps.optional(),
  /** One for a hold or a carry, whose amount is its seconds or metres. */
  reps,
  seconds: seconds.optional(),
  meters: meters.optional(),
  weightKg,
  /** Its weight was chosen for it, and so does not follow the set before. */
  ownWeight: z.boolean().optional(),
});

/** A row of a session, filed under the session's id. It was lifted only if it is validated. */
export const setLog = z.object({
  type: z.literal('set'),
  id: childId,
  entryKey: id,
  exerciseId: id,
  plannedId: id.optional(),
  /** Its place among the entry's sets. A warm-up ramp counts up from below zero. */
  index: z.int().min(-20).max(999),
  kind: z.enum(SET_KINDS),
  ...rowValues.shape,
  /** The bottom of its range, where it stops at an effort and not at its goal. */
  leastReps: reps.optional(),
  /** What a light day replaced. */
  beforeLight: rowValues.optional(),
  restSec,
  validated: z.boolean(),
  validatedAt: instant.optional(),
  /** The latest validation that was taken back. A merge lets the row replace no later one. */
  undoneUpTo: instant.optional(),
  skipped: z.boolean().optional(),
  /** It looked mistyped, and the athlete said that it was not. */
  confirmed: z.boolean().optional(),
  /** From its validation to the next one. The limit stands for that long or longer. */
  restTakenSec: restSec.optional(),
  /** The effort: ten less the RPE, in halves. */
  repsLeft: z.number().min(0).max(MOST_REPS_LEFT).multipleOf(0.5).optional(),
});

export type Readiness = z.infer<typeof readiness>;
export type Adjustment = (typeof ADJUSTMENTS)[number];
export type SessionEntry = z.infer<typeof sessionEntry>;
export type Session = z.infer<typeof session>;
export type SetKind = (typeof SET_KINDS)[number];
export type SetLog = z.infer<typeof setLog>;
