import { z } from 'zod';
import { childId, decimal, id, instant, localDate, name } from './fields';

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
  loggedAt: instant,
});

export type WeighIn = z.infer<typeof weighIn>;
export type Food = z.infer<typeof food>;
export type FoodEntry = z.infer<typeof foodEntry>;
