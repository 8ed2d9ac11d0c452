import { foodOf, type FoodFacts } from './foods';
import others from './foods.generated.json' with { type: 'json' };

/** Plainest first. They are half a megabyte, which only a search should load. */
export const OTHER_FOODS: readonly FoodFacts[] = others.map(foodOf);
