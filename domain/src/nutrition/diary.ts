import { addDays, type LocalDate } from '../calendar';
import type { FoodFacts } from '../catalog/foods';
import { compareText, memoize } from '../collections';
import type { Logbook, Tables, WithTables } from '../logbook/logbook';
import type { FoodEntry, Meal } from '../schema/nutrition';
import type { Amount } from './measures';

const RECENT_FOODS = 10;
const REPEAT_WITHIN_DAYS = 7;

export interface Helping extends Amount {
  id: string;
  date: LocalDate;
  meal: Meal;
  loggedAt: number;
}

const factsOf = ({ name, kcal100, protein100, carbs100, fat100 }: Omit<FoodFacts, 'id'>) => ({
  name,
  kcal100,
  protein100,
  carbs100,
  fat100,
});

const foodOf = ({ tables }: WithTables, entry: FoodEntry) =>
  tables.food.get(entry.foodId) ?? { id: entry.foodId, ...factsOf(entry) };

export const entryFor = (food: FoodFacts, { id, date, ...helping }: Helping): FoodEntry => ({
  type: 'foodEntry',
  id: `${date}/${id}`,
  foodId: food.id,
  ...factsOf(food),
  ...helping,
});

export const entriesOf = ({ meals }: Pick<Logbook, 'meals'>, date: LocalDate, meal: Meal) =>
  (meals.get(date) ?? []).filter((entry) => entry.meal === meal);

/** That meal as it was last eaten in the week before `date`. */
export function previousMeal(logbook: Pick<Logbook, 'meals'>, date: LocalDate, meal: Meal) {
  for (let daysAgo = 1; daysAgo <= REPEAT_WITHIN_DAYS; daysAgo++) {
    const earlier = addDays(date, -daysAgo);
    const entries = entriesOf(logbook, earlier, meal);
    if (entries.length) return { date: earlier, entries };
  }
  return undefined;
}

/** The same helpings on `date`, in their order. A saved food is as it now stands. */
export const repeatEntries = (
  logbook: WithTables,
  entries: readonly FoodEntry[],
  { id, date, loggedAt }: Pick<Helping, 'id' | 'date' | 'loggedAt'>,
) =>
  entries.map((entry, place) =>
    entryFor(foodOf(logbook, entry), {
      id: `${id}-${place}`,
      date,
      meal: entry.meal,
      grams: entry.grams,
      measure: entry.measure,
      loggedAt: loggedAt + place,
    }),
  );

const byName = memoize((foods: Tables['food']) =>
  [...foods.values()].sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase())),
);

export const savedFoodsOf = ({ tables }: WithTables) => byName(tables.food);

/** The last ten distinct foods logged, each with the amount of that time. A saved food is as it now stands. */
export function recentFoodsOf({ meals, tables }: Pick<Logbook, 'meals' | 'tables'>) {
  const latest = new Map<string, FoodEntry>();
  meals.forEach((entries) => {
    for (const entry of entries) {
      if (entry.loggedAt >= (latest.get(entry.foodId)?.loggedAt ?? 0))
        latest.set(entry.foodId, entry);
    }
  });
  return [...latest.values()]
    .sort((a, b) => b.loggedAt - a.loggedAt)
    .slice(0, RECENT_FOODS)
    .map((entry) => ({
      food: foodOf({ tables }, entry),
      amount: { grams: entry.grams, measure: entry.measure },
    }));
}
