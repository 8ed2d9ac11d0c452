import { expect, test } from 'vitest';
import { prescribed } from '../../test/builders';
import { toKg } from '../loads/units';
import { formatClock, formatDay, formatMinutes } from './dates';
import { formatLoad, formatSets } from './loads';
import { formatNumber } from './numbers';
import { formatScheme } from './schemes';
import { listOf } from './text';

test('numbers', () => {
  expect([
    formatNumber(4473.4),
    formatNumber(102.5, 2),
    formatNumber(-1.25, 1),
    formatNumber(-0.01),
  ]).toEqual(['4,473', '102.5', '−1.3', '0']);
  expect(listOf(['a', 'b', 'c'])).toBe('a, b and c');
});

test('loads say what the weight means', () => {
  expect(formatLoad(toKg(230, 'lb'), 'lb', 'external')).toBe('230 lb');
  expect([
    formatLoad(10, 'kg', 'bodyweight'),
    formatLoad(30, 'kg', 'assisted'),
    formatLoad(0, 'kg', 'bodyweight'),
  ]).toEqual(['+10 kg', '−30 kg', 'Bodyweight']);
  const sets = (...pairs) => pairs.map(([weightKg, reps]) => ({ weightKg, reps }));
  expect(formatSets(sets([80, 8], [80, 6], [70, 8]), 'kg', 'external')).toBe(
    '80 kg × 8, 6; 70 kg × 8',
  );
  expect(formatSets(sets([0, 12], [0, 10]), 'kg', 'bodyweight')).toBe('12, 10 reps');
  expect(formatScheme(prescribed({ reps: 12, minReps: 8 }))).toBe('3 × 8–12');
});

test('dates and durations', () => {
  expect(
    ['2027-01-05', '2026-12-30', '2025-12-30'].map((date) => formatDay(date, '2027-01-06')),
  ).toEqual(['Yesterday', 'Wed 30 Dec', 'Tue 30 Dec 2025']);
  expect([54, 60, 80].map(formatMinutes)).toEqual(['54 min', '1 h', '1 h 20 min']);
  expect([72, 3849].map(formatClock)).toEqual(['1:12', '1:04:09']);
});

test.each([
  [[{ seconds: 45 }, { seconds: 40 }], 0, '45, 40 s'],
  [[{ seconds: 150 }, { seconds: 90 }, { seconds: 1200 }], 0, '2:30, 90 s, 20 min'],
  [[{ meters: 30 }, { meters: 27.5 }], 24, '24 kg × 30, 27.5 m'],
  [[{ meters: 5000, seconds: 1530 }], 0, '5,000 m in 25:30'],
])('words the holds and carries %j', (amounts, weightKg, words) => {
  const sets = amounts.map((amount) => ({ reps: 1, weightKg, ...amount }));
  expect(formatSets(sets, 'kg', 'external')).toBe(words);
});
