import { expect, test } from 'vitest';
import { logbookOf, profile, weighIn } from '../../test/builders';
import { nutritionGoalOn } from './goals';
import { totalsOf, totalsOn } from './totals';

const goalOf = (fields, ...weights) =>
  nutritionGoalOn(
    logbookOf(
      profile(fields),
      weights.map((kg, day) => weighIn(`2027-01-0${day + 1}`, kg)),
    ),
    '2027-01-09',
  );

test('goals follow Mifflin-St Jeor and the goal', () => {
  expect(goalOf({ goal: 'strength' }, 80)).toEqual({
    kcal: 2744,
    proteinG: 160,
    fatG: 72,
    carbsG: 364,
  });
  expect(goalOf({ goal: 'hypertrophy' }, 80).kcal).toBe(2994);
  expect(goalOf({ goal: 'fatLoss', sex: 'female', heightCm: 165 }, 60).kcal).toBe(1631);
});

test('goals move only once the weight is 2 kg from the one they were computed from', () => {
  expect(goalOf({}, 80, 81, 81.9).proteinG).toBe(160);
  expect(goalOf({}, 80, 81, 82, 80.5).proteinG).toBe(164);
});

test('carbohydrates never go below zero', () => {
  expect(
    goalOf({ goal: 'fatLoss', sex: 'female', heightCm: 100, birthYear: 1930 }, 150).carbsG,
  ).toBe(0);
});

test('totals scale with grams, and an unlogged day is unknown', () => {
  expect(totalsOf([{ kcal100: 100, protein100: 20, carbs100: 2, fat100: 1, grams: 150 }])).toEqual({
    kcal: 150,
    proteinG: 30,
    carbsG: 3,
    fatG: 1.5,
  });
  expect(totalsOn(logbookOf(), '2027-01-04')).toBeUndefined();
});
