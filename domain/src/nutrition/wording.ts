import type { Meal } from '../schema/nutrition';
import { formatNumber } from '../wording/numbers';
import type { Macros } from './totals';

export const MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const wordKcal = ({ kcal }: Macros) => `${formatNumber(kcal)} kcal`;

export const wordMacros = ({ proteinG, carbsG, fatG }: Macros) =>
  `${formatNumber(proteinG)} g protein, ${formatNumber(carbsG)} g carbs, ${formatNumber(fatG)} g fat`;
