import { z } from 'zod';
import type { LocalDate } from '../../calendar';
import { allExercises } from '../../catalog/lookup';
import { typedNumber, typedWeight } from '../../loads/typed';
import type { Logbook } from '../../logbook/logbook';
import { GOALS, LEVELS, profile, rack, SEXES, type Unit } from '../../schema/athlete';
import { EQUIPMENT, exerciseSetting, LOADINGS, MUSCLES } from '../../schema/exercise';
import { name, restSec, setCount, targetReps, wholeNumber } from '../../schema/fields';
import { bodyWeightKg } from '../../schema/nutrition';
import { prescription } from '../../schema/plan';

const MIN_AGE = 13;
const MAX_AGE = 100;
const CHOOSE_ONE = 'Choose one';

/** A text field that may be left empty. */
const optional = (field: z.ZodType<number, string>) =>
  z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());

export function bodyForm(unit: Unit, today: LocalDate) {
  const thisYear = Number(today.slice(0, 4));
  return z.object({
    sex: z.enum(SEXES, CHOOSE_ONE),
    birthYear: typedNumber(wholeNumber(thisYear - MAX_AGE, thisYear - MIN_AGE)),
    heightCm: typedNumber(profile.shape.heightCm),
    weightKg: typedWeight(unit, bodyWeightKg),
  });
}

export const trainingForm = z.object({
  goal: z.enum(GOALS, CHOOSE_ONE),
  level: z.enum(LEVELS, CHOOSE_ONE),
  equipment: profile.shape.equipment,
  daysPerWeek: profile.shape.daysPerWeek,
});

export const rackForm = z.object({
  bar: typedNumber(rack.shape.bar),
  plates: rack.shape.plates,
  dumbbellStep: optional(typedNumber(rack.shape.dumbbellStep.unwrap())),
});

export const workoutForm = z.object({ name });

export const targetsForm = (unit: Unit) =>
  z
    .object({
      sets: typedNumber(setCount),
      reps: typedNumber(targetReps),
      minReps: optional(typedNumber(targetReps)),
      weightKg: typedWeight(unit),
      backoffPercent: optional(typedNumber(prescription.shape.backoffPercent.unwrap())),
      restSec: typedNumber(restSec),
      stepKg: optional(typedWeight(unit, exerciseSetting.shape.stepKg.unwrap())),
    })
    .refine(({ minReps, reps }) => minReps === undefined || minReps <= reps, {
      path: ['minReps'],
      message: 'Enter at most the reps, or leave it empty',
    })
    .refine(({ backoffPercent, sets }) => backoffPercent === undefined || sets > 1, {
      path: ['backoffPercent'],
      message: 'Back-off needs two sets or more',
    });

export function customExerciseForm(logbook: Logbook) {
  const taken = new Set(allExercises(logbook).map((exercise) => exercise.name.toLowerCase()));
  return z.object({
    name: name.refine((text) => !taken.has(text.toLowerCase()), 'This exercise exists already'),
    muscle: z.enum(MUSCLES, CHOOSE_ONE),
    equipment: z.enum(EQUIPMENT, CHOOSE_ONE),
    loading: z.enum(LOADINGS),
  });
}
