import fc from 'fast-check';
import { expect, test } from 'vitest';
import { display, logbookOf, weighIn } from '../../test/builders';
import { addDays } from '../calendar';
import { toKg } from '../loads/units';
import { bodyWeightIn, formatBodyWeight, formatWeight } from '../wording/loads';
import { bodyWeightSeries } from './weight-trend';

const pointsOf = (everyDays, weights, ...records) =>
  bodyWeightSeries(
    logbookOf(
      weights.map((kg, place) => weighIn(addDays('2026-01-05', place * everyDays), kg)),
      ...records,
    ),
  ).points;

test('a weigh-in reads back as it was typed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5600, max: 35_000 }),
      fc.constantFrom('kg', 'lb'),
      (hundredths, unit) => bodyWeightIn(toKg(hundredths / 100, unit), unit) === hundredths / 100,
    ),
  );
});

test('a weight from the other unit is rounded once', () => {
  expect(formatBodyWeight(toKg(176.25, 'lb'), 'kg')).toBe('79.9 kg');
  expect(formatWeight(toKg(176.25, 'lb'), 'kg', 1)).toBe('79.9 kg');
  expect(pointsOf(1, [80], display({ weightUnit: 'lb' }))[0].value).toBe(176.4);
});

test('the trend runs level through a daily zigzag', () => {
  const zigzag = Array.from({ length: 30 }, (_, day) => 80 + 0.8 * (day % 2));
  for (const { trend } of pointsOf(1, zigzag)) expect(Math.abs(trend - 80.4)).toBeLessThan(0.1);
});

test('weigh-ins a month apart are their own trend', () => {
  expect(pointsOf(30, [80, 83, 81]).map(({ trend }) => trend)).toEqual([80, 83, 81]);
});

test('the trend keeps up with a steady loss, to its last day', () => {
  const weights = Array.from({ length: 30 }, (_, day) => (900 - day) / 10);
  expect(pointsOf(1, weights).map(({ trend }) => trend)).toEqual(weights);
});

test('the trend is a number near the readings, whatever the gaps', () => {
  const step = fc.tuple(
    fc.constantFrom(1, 2, 7, 60, 265, 270, 900),
    fc.integer({ min: 78, max: 82 }),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 10 }), (steps) => {
      let date = '2001-01-01';
      const logbook = logbookOf(steps.map(([gap, kg]) => weighIn((date = addDays(date, gap)), kg)));
      return bodyWeightSeries(logbook).points.every(({ trend }) => trend > 76 && trend < 84);
    }),
  );
});
