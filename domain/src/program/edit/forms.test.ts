import { expect, test } from 'vitest';
import { logbookOf, profile, schedule } from '../../../test/builders';
import { rebuildDefaults, workoutForm } from './forms';

const workouts = [
  { type: 'workout', id: 'a', name: 'Upper A' },
  { type: 'workout', id: 'b', name: 'Legs' },
];

test.each([
  [' upper  a', undefined, 'Another workout has this name'],
  ['Upper A', 'Legs', 'Another workout has this name'],
  ['REST', undefined, 'That is the name of a day without a workout'],
  ['Rest day', 'Legs', 'That is the name of a day without a workout'],
  ['LEGS', 'Legs', undefined],
  ['Rest-pause arms', undefined, undefined],
])('a workout named “%s”, formerly %s: %s', (name, ownName, message) => {
  const { error } = workoutForm(logbookOf(workouts), ownName).safeParse({ name });
  expect(error?.issues[0].message).toBe(message);
});

test.each([
  [{ 0: 'a', 2: 'b', 4: 'a' }, 3],
  [{ 0: 'a', 1: 'deleted' }, 2],
  [{}, 5],
])('a rebuild starts from the week %j as %i days', (days, count) => {
  const logbook = logbookOf(workouts, schedule('2027-01-06', days));
  expect(rebuildDefaults(logbook, profile({ daysPerWeek: 5 }), '2027-01-06').daysPerWeek).toBe(
    count,
  );
});
