import { describe, expect, test } from 'vitest';
import { logbookOf, session } from '../../test/builders';
import { estimatedOneRepMax, isRoughEstimate } from '../loads/one-rep-max';
import { applyChanges } from '../logbook/apply';
import { removalOf } from '../schema/records';
import { confirmSets, editSet } from '../session/sets/sets';
import { wordNewRecord, wordOtherBest } from '../wording/records';
import { readLift } from './lift-log';
import { bestSetsByReps, newRecordsOf, personalRecordOf, slipsIn, wouldBeRecord } from './records';

const bench = { id: 'bench-press', loading: 'external' };
const pushUp = { id: 'push-up', loading: 'bodyweight' };
const assisted = { id: 'assisted-pull-up', loading: 'assisted' };

/** One set a day, from 1 January. */
const logOf = (lift, ...sets) =>
  logbookOf(
    ...sets.map(([kg, reps, set], day) =>
      session(`2027-01-0${day + 1}`, [{ of: lift.id, kg, reps: [reps], set }]),
    ),
  );
const recordsIn = (lift, ...sets) =>
  [...newRecordsOf(logOf(lift, ...sets), lift).values()].map(
    ({ kind, set }) => `${kind} ${set.weightKg}x${set.reps}`,
  );

test('the estimated 1RM follows Epley, and is rough past 12 reps', () => {
  expect(estimatedOneRepMax({ weightKg: 102.5, reps: 5 })).toBeCloseTo(119.58);
  expect([12, 13].map((reps) => isRoughEstimate({ reps }))).toEqual([false, true]);
});

describe('records', () => {
  test('the first result is a baseline, and a tie is no record', () => {
    expect(recordsIn(bench, [80, 5], [80, 5], [82.5, 5])).toEqual(['oneRepMax 82.5x5']);
  });

  test('a heavier weight is a record even with a lower estimate', () => {
    expect(recordsIn(bench, [80, 10], [90, 1])).toEqual(['load 90x1']);
  });

  test('zero reps, warm-ups and rows that were not lifted never count', () => {
    expect(
      recordsIn(
        bench,
        [80, 5],
        [120, 0],
        [120, 1, { kind: 'warmup' }],
        [120, 1, { validated: false }],
      ),
    ).toEqual([]);
  });

  test('bodyweight lifts count reps, then added load', () => {
    expect(recordsIn(pushUp, [0, 12], [0, 13], [10, 6], [10, 7], [5, 8], [0, 14])).toEqual([
      'reps 0x13',
      'load 10x6',
      'reps 10x7',
      'reps 0x14',
    ]);
  });

  test('less assistance is better', () => {
    expect(recordsIn(assisted, [30, 8], [40, 12], [27.5, 6])).toEqual(['load 27.5x6']);
  });

  test('deleting a set rebuilds them', () => {
    const logbook = logOf(bench, [80, 5], [95, 5], [85, 5]);
    const after = applyChanges(logbook, [
      removalOf({ type: 'set', id: 'session-2027-01-02/e0-0' }),
    ]);
    expect(personalRecordOf(after, bench).top.weightKg).toBe(85);
  });

  test('a set would be a record only if it also beats the sets before it today', () => {
    const logbook = logOf(bench, [80, 5]);
    const set = { weightKg: 82.5, reps: 5, kind: 'work', validated: true };
    expect(wouldBeRecord(logbook, bench, set)).toBe(true);
    expect(wouldBeRecord(logbook, bench, set, [{ ...set }])).toBe(false);
    expect(wouldBeRecord(logbook, pushUp, set)).toBe(false);
  });
});

test('a reduced day can set a record', () => {
  const logbook = logbookOf(
    session('2027-01-01', [{ of: bench.id, kg: 80, reps: [5] }]),
    session('2027-01-02', [
      { of: bench.id, kg: 75, reps: [12], entry: { adjustments: ['light'] } },
    ]),
  );
  expect(newRecordsOf(logbook, bench).size).toBe(1);
});

test('more reps under the heaviest added weight are a record of the whole load', () => {
  expect(recordsIn(pushUp, [20, 3], [15, 5], [15, 8])).toEqual([
    'oneRepMax 15x5',
    'oneRepMax 15x8',
  ]);
});

test('holds have records of their own, which earlier reps do not stand against', () => {
  const holds = [30, 45, 40].map((seconds) => [0, 1, { seconds }]);
  const records = [...newRecordsOf(logOf(pushUp, [0, 60], ...holds), pushUp).values()];
  expect(records.map((record) => wordNewRecord(record, 'kg'))).toEqual(['Longest hold, up 15 s']);
});

test('a slip is no record until it is confirmed, and again after it is edited', () => {
  const logbook = logOf(bench, [40, 5], [400, 5]);
  const topIn = (each) => personalRecordOf(each, bench).top.weightKg;
  const [{ slips }] = slipsIn(logbook, logbook.history.sessions[1]);
  const [confirmed] = confirmSets(slips);
  expect(topIn(logbook)).toBe(40);
  expect(topIn(applyChanges(logbook, [confirmed]))).toBe(400);
  expect(topIn(applyChanges(logbook, editSet(confirmed, { weightKg: 410 })))).toBe(40);
});

test('each best has its own date', () => {
  const record = personalRecordOf(logOf(bench, [100, 1], [90, 10]), bench);
  expect(record.dated(record.top).date).toBe('2027-01-01');
  expect(wordOtherBest(record, 'kg', '2027-01-06')).toBe(
    'Estimated 1RM 120 kg from 90 kg × 10 on 2 Jan',
  );
});

test('the best sets by reps are those that no other matched in both weight and reps', () => {
  const logbook = logOf(bench, [90, 5], [100, 2], [90, 6], [85, 6], [80, 10], [100, 2]);
  const bests = bestSetsByReps(readLift(logbook, bench.id, '2027-02-01'));
  expect(bests.map(({ set, date }) => `${set.weightKg}x${set.reps} ${date}`)).toEqual([
    '100x2 2027-01-02',
    '90x6 2027-01-03',
    '80x10 2027-01-05',
  ]);
});
