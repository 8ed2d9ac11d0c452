import { expect, test } from 'vitest';
import { logbookOf, profile, schedule, session, tier } from '../test/builders';
import { afterPurchase } from './billing';
import { weekOf } from './calendar';
import { wasLockedOut, withLockouts } from './lockouts';
import { applyChanges } from './logbook/apply';
import { scheduleStatus, weekDays } from './program/schedule/schedule-status';
import { plannedDaysIn, streakOf } from './program/schedule/streak';

const trained = (...dates) =>
  dates.flatMap((date) =>
    session(date, [{ of: 'back-squat', kg: 100, reps: [5] }], { countsTowardLimit: true }),
  );
const plan = [
  profile(),
  { type: 'workout', id: 'a', name: 'Legs' },
  schedule('2027-01-04', { 0: 'a', 3: 'a' }),
];
const trial = { ...tier('pro', Date.parse('2027-01-13T12:00Z')), trialUsed: true };
const lapsed = logbookOf(plan, trial, trained('2027-01-04', '2027-01-07', '2027-01-11'));

test('a day locked out after a lapse is not missed', () => {
  expect(weekDays(lapsed, '2027-01-15')[3].state).toBe('rest');
  expect(scheduleStatus(lapsed, '2027-01-15').kind).toBe('rest');
  expect(plannedDaysIn(lapsed, weekOf('2027-01-11'))).toBe(1);
});

test('with a free session left, it is', () => {
  const logbook = logbookOf(plan, trial, trained('2027-01-04', '2027-01-11'));
  expect(weekDays(logbook, '2027-01-15')[3].state).toBe('missed');
});

test('a time zone that is unknown here counts as UTC', () => {
  const logbook = applyChanges(lapsed, [profile({ timeZone: 'Mars/Olympus' })]);
  expect(wasLockedOut(logbook, '2027-01-12')).toBe(false);
  expect(wasLockedOut(logbook, '2027-01-13')).toBe(true);
});

test('Free locks out from the day after its last session', () => {
  const logbook = logbookOf(plan, trained('2027-01-04', '2027-01-07', '2027-01-11'));
  expect(['2027-01-11', '2027-01-12'].map((date) => wasLockedOut(logbook, date))).toEqual([
    false,
    true,
  ]);
});

test('the streak waits out a lockout, and goes on after a subscription', () => {
  expect(streakOf(lapsed, '2027-01-25')).toBe(1);
  const bought = afterPurchase(trial, 'pro', Date.parse('2027-01-25'));
  const back = applyChanges(lapsed, [
    withLockouts(lapsed, bought, '2027-01-25'),
    ...trained('2027-01-25', '2027-01-28'),
  ]);
  expect(streakOf(back, '2027-02-01')).toBe(2);
  expect(streakOf(back, '2027-02-08')).toBe(0);
});
