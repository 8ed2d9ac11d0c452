import { z } from 'zod';
import { decimal, id, name, note, localDate, weightKg } from './fields';

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'traps',
  'quads',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
  'core',
  'lowerBack',
  'other',
] as const;
export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'bodyweight',
  'smith',
  'ezBar',
  'trapBar',
  'kettlebell',
  'band',
  'other',
] as const;
export const COMPOUND_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'hipThrust',
  'horizontalPush',
  'verticalPush',
  'horizontalPull',
  'verticalPull',
  'olympic',
] as const;
export const PATTERNS = [
  ...COMPOUND_PATTERNS,
  'fly',
  'shoulderRaise',
  'rearDelt',
  'shrug',
  'pullover',
  'elbowFlexion',
  'elbowExtension',
  'wrist',
  'kneeExtension',
  'kneeFlexion',
  'hipIsolation',
  'backExtension',
  'calfRaise',
  'trunk',
  'carry',
  'cardio',
  'other',
] as const;
/** What a set's weight means: the load itself, load added to the body, or assistance. */
export const LOADINGS = ['external', 'bodyweight', 'assisted'] as const;
/** What a set's amount is counted in. */
export const MEASURES = ['reps', 'seconds', 'meters'] as const;

export type Measure = (typeof MEASURES)[number];
export type Muscle = (typeof MUSCLES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type Pattern = (typeof PATTERNS)[number];
export type Loading = (typeof LOADINGS)[number];

/** A catalogue entry, or a custom exercise read as one. */
export interface Exercise {
  id: string;
  name: string;
  muscle: Muscle;
  secondaryMuscles: readonly Muscle[];
  equipment: Equipment;
  pattern: Pattern;
  isCompound: boolean;
  loading: Loading;
  /** Reps, unless it says otherwise. */
  measure?: Measure;
  incrementKg: number;
  aliases: readonly string[];
  isCustom: boolean;
  /** The next step for a bodyweight exercise that has become easy. */
  harderId?: string;
  /** A typical intermediate man's one-rep maximum, in percent of body weight; for one dumbbell. */
  relativeMax?: number;
}

export const customExercise = z.object({
  type: z.literal('exercise'),
  id,
  name,
  muscle: z.enum(MUSCLES),
  equipment: z.enum(EQUIPMENT),
  loading: z.enum(LOADINGS),
  measure: z.enum(MEASURES).optional(),
  /** Deleted or merged: no longer offered, and kept so that its sets keep their name. */
  retired: z.boolean().optional(),
  /** The exercise that took over its history, and takes its sets from any later import. */
  mergedInto: id.optional(),
});

/** Its id is the exercise's. */
export const favorite = z.object({ type: z.literal('favorite'), id });

/** Its id is the exercise's. */
export const exerciseSetting = z.object({
  type: z.literal('exerciseSetting'),
  id,
  /** The athlete's own step. Zero means progress by reps. */
  stepKg: decimal(0, 50).optional(),
  /** Its own bar, which then takes the rack's plates. */
  barKg: decimal(1, 100).optional(),
  note: note.optional(),
});

/** A weight that the athlete means to lift once. Its id is the exercise's. */
export const liftGoal = z.object({
  type: z.literal('liftGoal'),
  id,
  weightKg,
  by: localDate.optional(),
  /** Only a set from this day on reaches it. */
  setOn: localDate,
});

export type LiftGoal = z.infer<typeof liftGoal>;
export type CustomExercise = z.infer<typeof customExercise>;
export type ExerciseSetting = z.infer<typeof exerciseSetting>;
