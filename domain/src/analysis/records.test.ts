import { describe, expect, test } from 'vitest';
import { logbookOf, session } from '../../test/builders';
import { applyChanges } from '../logbook/apply';
import { removalOf } from '../schema/records';
import { curveOf, measureFor, MEASURES } from './curve';
import { estimatedOneRepMax, isRoughEstimate } from '../loads/one-rep-max';
import { newRecordsOf, personalRecordOf, wouldBeRecord } from './records';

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
  [...newRecordsOf(logOf(lift, ...sets).history, lift).values()].map(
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
    const logbook = logOf(bench, [80, 5], [860, 5], [85, 5]);
    const { history } = applyChanges(logbook, [
      removalOf({ type: 'set', id: 'session-2027-01-02/e0-0' }),
    ]);
    expect(personalRecordOf(history, bench)).toMatchObject({
      top: { weightKg: 85 },
      session: { date: '2027-01-03' },
    });
  });

  test('a set would be a record only if it also beats the sets before it today', () => {
    const { history } = logOf(bench, [80, 5]);
    const set = { weightKg: 82.5, reps: 5, kind: 'work', validated: true };
    expect(wouldBeRecord(history, bench, set)).toBe(true);
    expect(wouldBeRecord(history, bench, set, [{ ...set }])).toBe(false);
    expect(wouldBeRecord(history, pushUp, set)).toBe(false);
  });
});

test('a curve has one point a day, by the measure that suits the lift', () => {
  const { history } = logbookOf(
    session('2027-01-01', [
      { of: bench.id, kg: 90, reps: [5] },
      { of: pushUp.id, reps: [12, 15] },
      { of: bench.id, kg: 60, reps: [30] },
    ]),
  );
  const figures = (lift) =>
    curveOf(history, lift).map(({ bests }) => [
      MEASURES[measureFor(bests)](bests),
      MEASURES.load(bests),
    ]);
  expect(figures(bench)).toEqual([[120, 90]]);
  expect(figures(pushUp)).toEqual([[15, 0]]);
});

test('a reduced day can set a record, and stays off the curve', () => {
  const { history } = logbookOf(
    session('2027-01-01', [{ of: bench.id, kg: 80, reps: [5] }]),
    session('2027-01-02', [
      { of: bench.id, kg: 75, reps: [12], entry: { adjustments: ['light'] } },
    ]),
  );
  expect(newRecordsOf(history, bench).size).toBe(1);
  expect(curveOf(history, bench).map(({ date }) => date)).toEqual(['2027-01-01']);
});
