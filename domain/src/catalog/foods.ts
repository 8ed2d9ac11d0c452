import type { Food } from '../schema/nutrition';
import staples from './staples.generated.json' with { type: 'json' };

/** A food of the catalogue, of the athlete's own, or as an entry copied it. */
export type FoodFacts = Omit<Food, 'type'>;

const ID_PREFIX = 'usda-';

export const isCatalogFoodId = (id: string) => id.startsWith(ID_PREFIX);

export const foodOf = (row: unknown[]): FoodFacts => {
  const [number, name, kcal100, protein100, carbs100, fat100] = row as [
    string,
    string,
    number,
    number,
    number,
    number,
  ];
  return { id: ID_PREFIX + number, name, kcal100, protein100, carbs100, fat100 };
};

export const STAPLE_FOODS: readonly FoodFacts[] = staples.map(foodOf);

const MEASURES = new Map(staples.map((row) => [ID_PREFIX + String(row[0]), row[6]]));

/** The grams in each household measure of a staple, by the measure's name. */
export const householdMeasuresOf = (foodId: string) =>
  (MEASURES.get(foodId) ?? {}) as Readonly<Record<string, number>>;
