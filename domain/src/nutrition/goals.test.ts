import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logbookOf, profile, weighIn } from '../../test/builders';
import { addDays } from '../calendar';
import { applyChanges } from '../logbook/apply';
import { removalOf } from '../schema/records';
import { keepingPastGoals } from './basis';
import { goalsForm } from './forms';
import { nutritionGoalOn, setCalorieGoal, setOwnGoals } from './goals';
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

const day = (number) => addDays('2027-01-01', number);
const edit = (logbook, today, ...changes) =>
  applyChanges(logbook, keepingPastGoals(logbook, changes, today));
const athlete = logbookOf(profile({ goal: 'strength' }), weighIn(day(10), 80));

test('a new goal in the profile counts from the day it was chosen', () => {
  const logbook = edit(athlete, day(20), profile({ goal: 'fatLoss' }));
  expect([19, 20].map((each) => nutritionGoalOn(logbook, day(each)).kcal)).toEqual([2744, 2344]);
});

test.each([
  ['before the first one', 10, [weighIn(day(2), 81.5)], 160],
  ['between two others', 20, [weighIn(day(15), 82), weighIn(day(18), 80.5)], 160],
  ['that is the newest', 20, [weighIn(day(19), 83)], 166],
  ['that corrects the newest', 20, [weighIn(day(10), 70)], 140],
])('a back-dated weigh-in %s, on day %i', (_, today, weighIns, proteinG) => {
  const logbook = edit(athlete, day(today), ...weighIns);
  expect(nutritionGoalOn(logbook, day(today)).proteinG).toBe(proteinG);
});

test('no edit changes a past day, and today’s goals rest within 2 kg of the newest weigh-in', () => {
  const step = fc.record({
    wait: fc.nat(3),
    kind: fc.constantFrom('weigh', 'weigh', 'remove', 'strength', 'fatLoss'),
    ago: fc.nat(6),
    kg: fc.integer({ min: 76, max: 84 }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let [logbook, today] = [athlete, 20];
      for (const { wait, kind, ago, kg } of steps) {
        today += wait;
        const weighed = weighIn(day(today - ago), kg);
        const change =
          { weigh: weighed, remove: removalOf(weighed) }[kind] ?? profile({ goal: kind });
        const past = () =>
          Array.from({ length: today }, (_, each) => nutritionGoalOn(logbook, day(each)));
        const before = past();
        logbook = edit(logbook, day(today), change);
        expect(past()).toEqual(before);
        const newest = logbook.tables.weighIn.get([...logbook.tables.weighIn.keys()].sort().at(-1));
        expect(
          Math.abs(nutritionGoalOn(logbook, day(today)).proteinG / 2 - newest.weightKg),
        ).toBeLessThan(2);
      }
    }),
  );
});

test.each([
  [{}, [2744, 160, 364, 72]],
  [{ kcal: 3000 }, [3000, 160, 428, 72]],
  [{ proteinG: 200 }, [2744, 200, 324, 72]],
  [{ carbsG: 50 }, [2744, 160, 50, 212]],
  [{ carbsG: 300, fatG: 60 }, [2380, 160, 300, 60]],
])('own goals %j come to %j', (own, expected) => {
  const logbook = applyChanges(athlete, setOwnGoals(athlete, day(20), own));
  const { kcal, proteinG, carbsG, fatG } = nutritionGoalOn(logbook, day(25));
  expect([kcal, proteinG, carbsG, fatG]).toEqual(expected);
  expect(nutritionGoalOn(logbook, day(19))).toEqual(nutritionGoalOn(athlete, day(19)));
});

test('a change of calories falls on carbohydrates, until the goals are set again', () => {
  const own = applyChanges(athlete, setOwnGoals(athlete, day(20), { proteinG: 180, carbsG: 300 }));
  const cut = applyChanges(own, setCalorieGoal(own, day(25), 2500));
  expect(nutritionGoalOn(cut, day(25))).toEqual({
    kcal: 2500,
    proteinG: 180,
    carbsG: 238,
    fatG: 92,
  });
  const reset = applyChanges(cut, setOwnGoals(cut, day(22), {}));
  expect(nutritionGoalOn(reset, day(30)).kcal).toBe(2744);
});

test('goals that do not add up are refused', () => {
  const typed = { kcal: '2000', proteinG: '200', carbsG: '400', fatG: '80' };
  expect(goalsForm(athlete, day(20)).safeParse(typed).error.issues[0].message).toBe(
    'Protein, carbohydrates and fat come to 3,120 kcal',
  );
});
