import { clamp, roundTo } from '@tracker/domain/arithmetic';
import { HOUR_MS, weekdayOf } from '@tracker/domain/calendar';
import { nutritionGoalOn } from '@tracker/domain/nutrition/goals';
import type { Food, Meal } from '@tracker/domain/schema/nutrition';
import type { Change } from '@tracker/domain/schema/records';
import type { Readiness } from '@tracker/domain/schema/session';
import type { Day } from './day';
import { chanceOf, normalOf } from './luck';

const food = (name: string, ...facts: [number, number, number, number]): Food => {
  const [kcal100, protein100, carbs100, fat100] = facts;
  const id = `own-${name.toLowerCase().replaceAll(' ', '-')}`;
  return { type: 'food', id, name, kcal100, protein100, carbs100, fat100 };
};

/** A day's eating, in grams for `MENU_KCAL`. */
const MENU: [meal: Meal, hour: number, food: Food, grams: number][] = [
  ['breakfast', 6, food('Overnight oats', 150, 6, 22, 4), 350],
  ['breakfast', 6, food('Skyr', 63, 11, 4, 0.2), 200],
  ['lunch', 12, food('Chicken and rice', 150, 11, 18, 3.5), 500],
  ['snack', 15, food('Trail mix', 480, 14, 44, 29), 60],
  ['dinner', 19, food('Salmon and potatoes', 135, 9, 12, 5.5), 550],
  ['dinner', 19, food('Green salad', 60, 1.5, 4, 4.5), 150],
];
const MENU_KCAL = MENU.reduce(
  (kcal, [, , { kcal100 }, grams]) => kcal + (kcal100 * grams) / 100,
  0,
);
const LOGS_MEALS = 0.85;
const ANSWERS_READINESS = 0.4;
const WEIGH_IN_WEEKDAYS = [0, 3];

export const OWN_FOODS = MENU.map(([, , each]) => each);

export function weighIn({ body, date, number, seed }: Day): Change[] {
  if (!WEIGH_IN_WEEKDAYS.includes(weekdayOf(date))) return [];
  const weightKg = roundTo(body.weightOn(number) + 0.35 * normalOf(seed, `scale ${number}`), 1);
  return [{ type: 'weighIn', id: date, weightKg }];
}

export function meals({ ledger, date, number, seed }: Day): Change[] {
  if (chanceOf(seed, `logs ${number}`) > LOGS_MEALS) return [];
  const appetite = (nutritionGoalOn(ledger.logbook, date)?.kcal ?? MENU_KCAL) / MENU_KCAL;
  return MENU.map(([meal, hour, { id: foodId, type, ...facts }, grams], place) => ({
    type: 'foodEntry',
    id: `${date}/entry-${place}`,
    meal,
    foodId,
    ...facts,
    grams:
      5 * Math.round((grams * appetite * (1 + 0.12 * normalOf(seed, `${foodId} ${number}`))) / 5),
    loggedAt: Date.parse(date) + hour * HOUR_MS,
  }));
}

/** The answers follow the day's real form, loosely. */
export function readinessOf({ body, number, seed }: Day): Readiness | undefined {
  if (chanceOf(seed, `asks ${number}`) > ANSWERS_READINESS) return undefined;
  const feeling = (name: string) =>
    clamp(
      Math.round(4.4 + 0.5 * body.formOn(number) + 0.4 * normalOf(seed, `${name} ${number}`)),
      1,
      5,
    );
  return { sleep: feeling('sleep'), soreness: 6 - feeling('soreness'), energy: feeling('energy') };
}
