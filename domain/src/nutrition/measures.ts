import { roundTo } from '../arithmetic';
import { householdMeasuresOf } from '../catalog/foods';
import type { Unit } from '../schema/athlete';
import type { FoodEntry } from '../schema/nutrition';

/** How much of a food: always grams, and the household measure if it was counted in one. */
export type Amount = Pick<FoodEntry, 'grams' | 'measure'>;

const OUNCE = { oz: 28.35 };

/** The measures on offer for a food, with the grams in each. Pounds come with ounces. */
export const measuresOf = (foodId: string, unit: Unit): Readonly<Record<string, number>> => ({
  ...householdMeasuresOf(foodId),
  ...(unit === 'lb' && OUNCE),
});

/** How many of its measure an amount is, if it has one that the food knows. */
export function countIn(foodId: string, { grams, measure }: Amount) {
  const each = measure && measuresOf(foodId, 'lb')[measure];
  return typeof each === 'number' ? roundTo(grams / each, 2) : undefined;
}
