import { expect, test } from 'vitest';
import { logbookOf, planned, schedule, session, workout } from '../../../test/builders';
import { applyChanges } from '../../logbook/apply';
import { scheduleStatus, weekDays } from './schedule-status';

const [MON, TUE, WED, THU, FRI] = [
  '2027-01-04',
  '2027-01-05',
  '2027-01-06',
  '2027-01-07',
  '2027-01-08',
] as const;
const upper = planned('bench-press');
const lower = planned('back-squat', { workoutId: 'b' });

const trained = (...days: [string, typeof upper][]) =>
  logbookOf(
    workout('Upper', [upper]),
    workout('Lower', [lower]),
    schedule(MON, { 0: 'a', 3: 'b' }),
    ...days.map(([date, of]) => session(date, [{ of, reps: [5] }])),
  );
const circles = (...args: Parameters<typeof weekDays>) =>
  weekDays(...args)
    .map(({ state }) => state)
    .join(' ');

test('after weeks away no single workout is missed', () => {
  const logbook = trained([MON, upper]);
  expect(scheduleStatus(logbook, '2027-01-15').kind).toBe('missed');
  expect(scheduleStatus(logbook, '2027-01-22').kind).toBe('rest');
});

test('a planned day names its workout', () => {
  expect(scheduleStatus(trained(), MON)).toMatchObject({
    kind: 'planned',
    workout: { name: 'Upper' },
    missed: undefined,
  });
});

test('a finished day and a rest day show what comes next', () => {
  const next = { workout: { name: 'Lower' }, date: THU };
  expect(scheduleStatus(trained([MON, upper]), MON)).toMatchObject({ kind: 'done', next });
  expect(scheduleStatus(trained([MON, upper]), TUE)).toMatchObject({ kind: 'rest', next });
});

test('a missed workout can be done on the days after', () => {
  const missed = { workout: { name: 'Upper' }, date: MON };
  expect(scheduleStatus(trained(), TUE)).toMatchObject({ kind: 'missed', missed });
  expect(scheduleStatus(trained(), THU)).toMatchObject({ kind: 'planned', missed });
  expect(circles(trained(), TUE)).toBe('missed rest rest planned rest rest rest');
});

test('a workout that was made up, or done a day early, is not missed', () => {
  expect(scheduleStatus(trained([TUE, upper]), WED).kind).toBe('rest');
  expect(scheduleStatus(trained([MON, upper], [WED, lower]), FRI).kind).toBe('rest');
  expect(circles(trained([TUE, upper]), WED)).toBe('rest done rest planned rest rest rest');
});

test('a workout that gave its day to a missed one is due next, unless the two were swapped', () => {
  expect(scheduleStatus(trained([THU, upper]), FRI)).toMatchObject({
    missed: { workout: { name: 'Lower' } },
  });
  expect(scheduleStatus(trained([MON, lower], [THU, upper]), FRI).kind).toBe('rest');
});

test('a session abandoned before its first set leaves the day open', () => {
  const abandoned = session(MON, [{ of: upper, reps: [5], set: { validated: false } }], {
    status: 'partial',
  });
  expect(scheduleStatus(applyChanges(trained(), abandoned), MON).kind).toBe('planned');
});

test('nothing is missed from before the program began, and an empty week has no next', () => {
  const newcomer = logbookOf(workout('Upper', [upper]), schedule(TUE, { 0: 'a' }));
  expect(scheduleStatus(newcomer, TUE)).toMatchObject({
    kind: 'rest',
    next: { date: '2027-01-11' },
  });
  expect(scheduleStatus(logbookOf(), TUE)).toEqual({ kind: 'rest', next: undefined });
});
