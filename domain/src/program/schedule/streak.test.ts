import { expect, test } from 'vitest';
import { logbookOf, schedule, session, tier } from '../../../test/builders';
import { streakOf } from './streak';

const twiceAWeek = [tier('pro'), schedule('2027-01-04', { 0: 'a', 3: 'b' })];
const trained = (...days) => days.flatMap((day) => session(`2027-01-${day}`, []));

test('the current week adds to the streak once done, and cannot break it before it ends', () => {
  const logbook = logbookOf(twiceAWeek, trained('04', '07', '12', '16', '18'));
  expect(streakOf(logbook, '2027-01-24')).toBe(2);
  expect(streakOf(logbook, '2027-01-25')).toBe(0);
  expect(streakOf(logbookOf(twiceAWeek, trained('04', '07')), '2027-01-07')).toBe(1);
});

test('a partial session does not count', () => {
  expect(
    streakOf(
      logbookOf(twiceAWeek, trained('04'), session('2027-01-07', [], { status: 'partial' })),
      '2027-01-11',
    ),
  ).toBe(0);
});

test('a later edit of the program leaves past weeks alone', () => {
  const fourDays = schedule('2027-01-11', { 0: 'a', 1: 'b', 3: 'a', 4: 'b' });
  expect(streakOf(logbookOf(twiceAWeek, fourDays, trained('04', '07')), '2027-01-12')).toBe(1);
});

test('the first week asks only for the days left in it', () => {
  expect(
    streakOf(logbookOf(schedule('2027-01-06', { 0: 'a', 3: 'b' }), trained('07')), '2027-01-11'),
  ).toBe(1);
});

test('moving a finished workout to later in the week does not ask for it twice', () => {
  const moved = schedule('2027-01-06', { 3: 'b', 5: 'a' });
  expect(streakOf(logbookOf(twiceAWeek, moved, trained('04', '07')), '2027-01-11')).toBe(1);
});

test('a week with no planned days is not successful', () => {
  expect(streakOf(logbookOf(schedule('2027-01-04', {}), trained('04')), '2027-01-11')).toBe(0);
});

test('an edit on Sunday neither rescues the week nor fails it', () => {
  const fewer = schedule('2027-01-10', { 0: 'a' });
  const more = schedule('2027-01-10', { 0: 'a', 3: 'b', 6: 'a' });
  expect(streakOf(logbookOf(twiceAWeek, fewer, trained('04')), '2027-01-11')).toBe(0);
  expect(streakOf(logbookOf(twiceAWeek, more, trained('04', '07')), '2027-01-11')).toBe(1);
});
