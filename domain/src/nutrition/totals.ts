import { sum } from '../arithmetic';
import type { LocalDate } from '../calendar';
import type { Logbook } from '../logbook/logbook';
import type { FoodEntry } from '../schema/nutrition';

export interface Macros {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

type Portion = Pick<FoodEntry, 'kcal100' | 'protein100' | 'carbs100' | 'fat100' | 'grams'>;

export function totalsOf(portions: readonly Portion[]): Macros {
  const total = (per100: keyof Portion) =>
    sum(portions.map((portion) => (portion[per100] * portion.grams) / 100));
  return {
    kcal: total('kcal100'),
    proteinG: total('protein100'),
    carbsG: total('carbs100'),
    fatG: total('fat100'),
  };
}

/** Nothing for a day without entries: unlogged food is unknown, not zero. */
export function totalsOn({ meals }: Pick<Logbook, 'meals'>, date: LocalDate) {
  const entries = meals.get(date);
  return entries && totalsOf(entries);
}
