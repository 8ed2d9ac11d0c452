import fc from 'fast-check';
import { expect, test } from 'vitest';
import { edited, logbookOf, planned, session, weighIn, workout } from '../../test/builders';
import { removalOf } from '../schema/records';
import { applyChanges, buildLogbook } from './apply';
import { areUntouched, reversalOf } from './find';
import { EMPTY_LOGBOOK } from './logbook';
import { plannedExercisesOf } from './plan';

const squat = planned('back-squat');
const bench = planned('bench-press');
const records = [
  ...workout('A', [squat, bench]),
  weighIn('2027-01-04', 80),
  ...session('2027-01-04', [
    { of: squat, reps: [5, 5] },
    { of: bench, reps: [5] },
    { of: squat, reps: [8] },
  ]),
  ...session('2027-01-06', [{ of: squat, reps: [5, 4] }]),
  ...session('2027-01-08', [{ of: bench, reps: [5, 5] }], { status: 'active', endedAt: null }),
];
const shuffled = fc.shuffledSubarray(records, { minLength: records.length });

test('the order and the batches in which records arrive do not matter', () => {
  fc.assert(
    fc.property(shuffled, fc.nat(records.length), (arrivals, cut) => {
      const oneByOne = arrivals
        .slice(0, cut)
        .reduce((logbook, record) => applyChanges(logbook, [record]), EMPTY_LOGBOOK);
      expect(applyChanges(oneByOne, arrivals.slice(cut))).toEqual(buildLogbook(records));
    }),
  );
});

test('a removal is the same as never having had the record, and its reversal restores it', () => {
  const whole = buildLogbook(records);
  fc.assert(
    fc.property(fc.shuffledSubarray(records), (gone) => {
      const removals = gone.map(removalOf);
      const after = applyChanges(whole, removals);
      expect(after).toEqual(buildLogbook(records.filter((record) => !gone.includes(record))));
      expect(applyChanges(after, reversalOf(whole, removals))).toEqual(whole);
    }),
  );
});

test('logging a set of an open session leaves the history and the tables untouched', () => {
  const before = buildLogbook(records);
  const after = applyChanges(before, [{ ...records.at(-1), reps: 4 }]);
  expect(after.openSessions.get('session-2027-01-08').performances[0].sets[1].reps).toBe(4);
  expect(after.history).toBe(before.history);
  expect(after.tables).toBe(before.tables);
});

test('a change can be taken back only until one of its records is touched again', () => {
  const removal = [removalOf(squat)];
  const after = applyChanges(buildLogbook(records), removal);
  expect(areUntouched(after, applyChanges(after, [edited(bench, { sets: 5 })]), removal)).toBe(
    true,
  );
  expect(areUntouched(after, applyChanges(after, [edited(squat, { sets: 5 })]), removal)).toBe(
    false,
  );
});

test('an exercise that the order does not name yet comes last', () => {
  const logbook = logbookOf(workout('A', [squat, bench]), planned('barbell-row'));
  expect(plannedExercisesOf(logbook, 'a').map(({ exerciseId }) => exerciseId)).toEqual([
    'back-squat',
    'bench-press',
    'barbell-row',
  ]);
});
