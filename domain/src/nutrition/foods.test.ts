import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logbookOf } from '../../test/builders';
import { STAPLE_FOODS } from '../catalog/foods';
import { OTHER_FOODS } from '../catalog/other-foods';
import { foodEntry } from '../schema/nutrition';
import { entryFor, recentFoodsOf } from './diary';
import { helpingForm } from './forms';
import { measuresOf } from './measures';
import { searchFoods } from './search';
import { totalsOn } from './totals';
import { wordAmount } from './wording';

const helping = (loggedAt, date = '2027-01-04') => ({
  id: `e${loggedAt}`,
  date,
  meal: 'lunch',
  grams: 100 + loggedAt,
  loggedAt,
});
const shake = {
  type: 'food',
  id: 'shake',
  name: 'Egg shake',
  kcal100: 100,
  protein100: 20,
  carbs100: 5,
  fat100: 0,
};

test.each([
  ['egg', 'Egg'],
  ['Eggs', 'Egg'],
  ['chicken breast', 'Chicken breast, raw'],
  ['rice', 'Rice, white, cooked'],
  ['brown rice', 'Rice, brown, cooked'],
  ['oats', 'Oats'],
  ['whey', 'Whey protein powder'],
  ['peas', 'Peas'],
  ['tomatoes', 'Tomato'],
  ['milk 2%', 'Milk, 2%'],
  ['bana', 'Banana'],
  ['yoghurt', 'Yogurt, plain'],
  ['greek yogh', 'Greek yogurt, nonfat'],
  ['porridge', 'Oatmeal, cooked with water'],
  ['porridge oats', 'Oats'],
  ['toast', 'Toast, white'],
  ['wholemeal toast', 'Toast, whole wheat'],
  ['spaghetti', 'Pasta, cooked'],
  ['spaghetti sauce', 'Pasta sauce, tomato'],
  ['beef mince', 'Ground beef, 10% fat, raw'],
  ['prawns', 'Shrimp, raw'],
  ['semi-skimmed milk', 'Milk, 2%'],
  ['hard-boiled eggs', 'Egg, boiled'],
])('%s finds %s first', (text, name) => {
  expect(searchFoods(text, [])[0].name).toBe(name);
});

test('own foods lead, and nothing typed finds nothing', () => {
  expect(
    searchFoods('egg', [shake])
      .slice(0, 2)
      .map(({ name }) => name),
  ).toEqual(['Egg shake', 'Egg']);
  expect(searchFoods(' , ', [shake])).toEqual([]);
});

test('every food can be logged, and is found by its own name', () => {
  const foods = [...STAPLE_FOODS, ...OTHER_FOODS];
  expect(foods.filter((food) => !foodEntry.safeParse(entryFor(food, helping(0))).success)).toEqual(
    [],
  );
  fc.assert(
    fc.property(fc.nat(foods.length - 1), (place) =>
      searchFoods(foods[place].name, []).includes(foods[place]),
    ),
  );
});

test('recent foods are the last ten distinct ones logged, whatever day they were for', () => {
  const entries = STAPLE_FOODS.slice(0, 12).map((food, place) => entryFor(food, helping(place)));
  const recent = recentFoodsOf(
    logbookOf(entries, entryFor(STAPLE_FOODS[5], helping(20, '2026-12-01'))),
  );
  expect(recent.map(({ amount }) => amount.grams)).toEqual([
    120, 111, 110, 109, 108, 107, 106, 104, 103, 102,
  ]);
});

test('editing a food leaves past totals alone, and is what a recent food then offers', () => {
  const logbook = logbookOf(entryFor(shake, helping(50)), { ...shake, protein100: 40 });
  expect(totalsOn(logbook, '2027-01-04').proteinG).toBe(30);
  expect(recentFoodsOf(logbook)[0].food.protein100).toBe(40);
});

test('a whole word comes before the beginning of a longer one', () => {
  const names = searchFoods('toast', []).map(({ name }) => name);
  expect(names.slice(0, 6).join()).not.toMatch(/Toaster/);
});

test('accents make no difference', () => {
  expect(searchFoods('jalapeño', [])).toEqual(searchFoods('jalapeno', []));
  expect(searchFoods('creme', [{ ...shake, name: 'Crème fraîche' }])[0].id).toBe('shake');
});

test.each([
  ['Egg', '2', 'egg', '2 eggs, 100 g'],
  ['Banana', '0,5', 'banana', '0.5 banana, 59 g'],
  ['Tomato', '3', 'tomato', '3 tomatoes, 369 g'],
  ['Olive oil', '1.5', 'tbsp', '1.5 tbsp, 20.3 g'],
  ['Shrimp, raw', '4', 'oz', '4 oz, 113.4 g'],
  ['Egg', '60', '', '60 g'],
  ['Egg', '101', 'egg', 'Enter a number from 0.1 to 100'],
])('%s, %s of “%s”, is %s', (name, count, measure, expected) => {
  const { id } = STAPLE_FOODS.find((food) => food.name === name);
  const { data, error } = helpingForm(measuresOf(id, 'lb')).safeParse({
    count,
    measure,
    meal: 'lunch',
  });
  expect(data ? wordAmount(id, data) : error.issues[0].message).toBe(expected);
});
