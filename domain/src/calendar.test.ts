import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  dateOfDay,
  datesIn,
  daysBetween,
  isWithin,
  momentAt,
  weekdayOf,
  weekOf,
} from './calendar';

test('a session at 00:55 on Monday belongs to that Monday, in any zone', () => {
  expect(momentAt(Date.parse('2027-01-04T00:55+13:00'), 'Pacific/Auckland').date).toBe(
    '2027-01-04',
  );
  expect(momentAt(Date.parse('2027-01-04T00:55-08:00'), 'America/Los_Angeles').date).toBe(
    '2027-01-04',
  );
  expect(weekdayOf('2027-01-04')).toBe(0);
});

test('a week has seven days across a clock change', () => {
  expect(weekOf('2027-03-28')).toEqual({ first: '2027-03-22', last: '2027-03-28' });
  expect(momentAt(Date.parse('2027-03-28T22:30Z'), 'Europe/Berlin').date).toBe('2027-03-29');
});

test('every date lies in a week that runs from Monday to Sunday', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 40_000 }).map(dateOfDay),
      fc.integer({ min: -999, max: 999 }),
      (date, days) => {
        expect(isWithin(date, weekOf(date))).toBe(true);
        expect(datesIn(weekOf(date)).map(weekdayOf)).toEqual([0, 1, 2, 3, 4, 5, 6]);
        expect(daysBetween(date, addDays(date, days))).toBe(days);
      },
    ),
  );
});
