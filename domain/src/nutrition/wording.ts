import type { Meal } from '../schema/nutrition';
import { formatNumber } from '../wording/numbers';
import { countIn, type Amount } from './measures';
import type { Macros } from './totals';

export const MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const MACROS = [
  { key: 'kcal', name: 'Calories', unit: 'kcal' },
  { key: 'proteinG', name: 'Protein', unit: 'g' },
  { key: 'carbsG', name: 'Carbohydrates', unit: 'g' },
  { key: 'fatG', name: 'Fat', unit: 'g' },
] as const;

export const wordKcal = ({ kcal }: Macros) => `${formatNumber(kcal)} kcal`;

export const wordMacros = ({ proteinG, carbsG, fatG }: Macros) =>
  `${formatNumber(proteinG)} g protein, ${formatNumber(carbsG)} g carbs, ${formatNumber(fatG)} g fat`;

/** `slices`, `berries`, `potatoes`, `tbsp`. */
export const pluralOf = (measure: string) =>
  /^(tbsp|tsp|oz|zucchini)$/.test(measure)
    ? measure
    : `${measure.replace(/y$/, 'ie').replace(/(to|go|ch|ss)$/, '$1e')}s`;

/** `80 g`, or `2 eggs, 100 g`. */
export function wordAmount(foodId: string, amount: Amount) {
  const { grams, measure } = amount;
  const count = countIn(foodId, amount);
  const weight = `${formatNumber(grams, 1)} g`;
  if (!measure || !count) return weight;
  return `${formatNumber(count, 2)} ${count > 1 ? pluralOf(measure) : measure}, ${weight}`;
}
