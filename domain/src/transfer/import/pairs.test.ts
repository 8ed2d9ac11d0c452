import { expect, test } from 'vitest';
import { logbookOf, planned, profile, workout } from '../../../test/builders';
import { readingOf, TODAY } from '../../../test/imports';
import { applyChanges } from '../../logbook/apply';
import { importChanges } from './import';
import { matchesOf } from './matches';
import { dumbbellLiftsIn, pairsOf } from './pairs';

const curl = planned('dumbbell-curl', { weightKg: 8, reps: 10, estimated: true });
const START = logbookOf(profile(), workout('A', [curl]));

const BENCH = 'Bench Press,75,5';
const logOf = (rows: string[], date = '2026-12-28') =>
  readingOf(['Date,Exercise,Weight (kg),Reps', ...rows.map((row) => `${date},${row}`)].join('\n'));
const liftsIn = (reading, logbook = START) =>
  dumbbellLiftsIn(logbook, reading, matchesOf(logbook, reading));
const guessed = (...rows: string[]) =>
  liftsIn(logOf(rows))
    .filter(({ isPair }) => isPair)
    .map(({ name }) => name);
const imported = (reading, lifts, logbook = START) =>
  applyChanges(
    logbook,
    importChanges(
      logbook,
      { fileName: 'log.csv', reading, choices: new Map(), pairs: pairsOf(lifts) },
      { at: 1, date: TODAY },
    ),
  );
const weightsOf = (logbook, id) =>
  logbook.history.byExercise.get(id).flatMap(({ sets }) => sets.map(({ weightKg }) => weightKg));

test('a lifter whose dumbbells are twice their barbell lifts logs pairs, but for the one-handed', () => {
  expect(
    guessed(BENCH, 'Dumbbell Bench Press,56,8', 'Dumbbell Curl,32,10', 'Dumbbell Row,28,8'),
  ).toEqual(['Dumbbell Bench Press', 'Dumbbell Curl']);
});

test('one dumbbell in both hands is never taken for a pair', () => {
  expect(guessed(BENCH, 'Dumbbell Curl,32,10', 'Goblet Squat,55,10')).toEqual(['Dumbbell Curl']);
});

test('one strong lift is no habit, and without a barbell lift nothing is guessed', () => {
  expect(
    guessed(BENCH, 'Dumbbell Bench Press,28,8', 'Dumbbell Curl,32,10', 'Dumbbell Row,28,8'),
  ).toEqual([]);
  expect(guessed('Dumbbell Bench Press,56,8', 'Dumbbell Curl,32,10')).toEqual([]);
});

test('only loaded dumbbell exercises are asked about, and none in the app’s own export', () => {
  const reading = logOf([BENCH, 'Dumbbell Curl,16,10', 'Dumbbell Lunge,0,10']);
  expect(liftsIn(reading)).toMatchObject([{ name: 'Dumbbell Curl', lastKg: 16 }]);
  expect(liftsIn({ ...reading, source: 'export' })).toEqual([]);
});

test('a pair’s total is stored as one dumbbell, and the plan starts from that', () => {
  const reading = logOf([BENCH, 'Dumbbell Curl,32,10', 'Dumbbell Curl,32,10']);
  const logbook = imported(reading, liftsIn(reading));
  expect(weightsOf(logbook, 'dumbbell-curl')).toEqual([16, 16]);
  expect(weightsOf(logbook, 'bench-press')).toEqual([75]);
  expect(logbook.tables.plannedExercise.get(curl.id)).toMatchObject({
    baseKg: 16,
    estimated: false,
  });
});

test.each([true, false])('the answer %s stands in a later export, against the guess', (isPair) => {
  const rows = [BENCH, `Dumbbell Curl,${isPair ? 16 : 32},10`];
  const [lift] = liftsIn(logOf(rows));
  expect(lift.isPair).toBe(!isPair);
  const logbook = imported(logOf(rows), [{ ...lift, isPair }]);
  expect(liftsIn(logOf(rows, '2027-01-02'), logbook)).toMatchObject([{ isPair }]);
});
