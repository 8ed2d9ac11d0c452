import { z } from 'zod';
import { profile } from './athlete';
import { childId, decimal, id, instant, localDate, name, wholeNumber } from './fields';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const bodyWeightKg = decimal(25, 350);

/** A day has one weigh-in, so its id is the date. */
export const weighIn = z.object({
  type: z.literal('weighIn'),
  id: localDate,
  weightKg: bodyWeightKg,
  /** The weigh-in whose place an import gave it, which undoing that import brings back. */
  replaced: z.object({ weightKg: bodyWeightKg, importId: id.optional() }).optional(),
});

const foodFacts = {
  name,
  kcal100: decimal(0, 910),
  protein100: decimal(0, 100),
  carbs100: decimal(0, 100),
  fat100: decimal(0, 100),
};

export const food = z.object({ type: z.literal('food'), id, ...foodFacts });

/** Filed under its date. It copies the food's facts, so that editing a food leaves the past alone. */
export const foodEntry = z.object({
  type: z.literal('foodEntry'),
  id: childId,
  meal: z.enum(MEALS),
  foodId: id,
  ...foodFacts,
  // The catalogue's descriptions run longer than a typed name may.
  name: z.string().min(1).max(200),
  grams: decimal(0.1, 5000),
  /** The household measure in which the grams were counted out. */
  measure: name.optional(),
  loggedAt: instant,
});

/** The athlete's own goals from the date in its id onwards. What it leaves out is computed. */
export const nutritionGoal = z.object({
  type: z.literal('nutritionGoal'),
  id: localDate,
  kcal: wholeNumber(800, 10_000).optional(),
  proteinG: wholeNumber(0, 600).optional(),
  carbsG: wholeNumber(0, 1500).optional(),
  fatG: wholeNumber(0, 600).optional(),
});

/** What the goals were computed from up to the date in its id, kept when that was about to change. */
export const goalBasis = z.object({
  type: z.literal('goalBasis'),
  id: localDate,
  ...profile.pick({ sex: true, birthYear: true, heightCm: true, goal: true }).shape,
  weightKg: bodyWeightKg,
});

export type WeighIn = z.infer<typeof weighIn>;
export type Food = z.infer<typeof food>;
export type FoodEntry = z.infer<typeof foodEntry>;
export type GoalBasis = z.infer<typeof goalBasis>;
