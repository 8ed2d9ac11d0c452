import { expect, test } from 'vitest';
import { logbookOf, session, weighIn } from '../../test/builders';
import { applyChanges } from '../logbook/apply';
import { readLift } from './lift-log';
import { liftSeries, volumeSeries } from './series';

const MONDAYS = ['2026-12-14', '2026-12-21', '2026-12-28'];
const weekly = (of, ...days) =>
  logbookOf(...days.map(([kg, reps], week) => session(MONDAYS[week], [{ of, kg, reps: [reps] }])));
const seriesOf = (id, ...days) => {
  const logbook = weekly(id, ...days);
  return liftSeries(readLift(logbook, id, '2027-01-01'));
};
const valuesOf = ({ points }) => points.map(({ value }) => value);

test('a loaded lift is drawn as its estimate, over its top weight', () => {
  expect(seriesOf('bench-press', [90, 10])).toMatchObject({
    name: 'Estimated 1RM',
    points: [{ value: 120, topWeight: 90 }],
  });
});

test('less assistance is a rising line', () => {
  expect(seriesOf('assisted-pull-up', [30, 6], [25, 6]).points).toMatchObject([
    { value: 60, topWeight: -30 },
    { value: 66, topWeight: -25 },
  ]);
});

test('a weighted pull-up is drawn as the whole load, at the body weight of its day', () => {
  const logbook = applyChanges(weekly('pull-up', [20, 6], [20, 9], [20, 9]), [
    weighIn(MONDAYS[0], 70),
    weighIn(MONDAYS[2], 80),
  ]);
  expect(valuesOf(liftSeries(readLift(logbook, 'pull-up', MONDAYS[2])))).toEqual([108, 117, 130]);
});

test('a set typed as ten times its weight is not on the curve', () => {
  expect(valuesOf(seriesOf('curl', [30, 6], [300, 6], [35, 6]))).toEqual([36, 42]);
});

test('a hold is drawn in seconds, and adds nothing to tonnage', () => {
  const logbook = logbookOf(
    ...[45, 60].map((seconds, week) =>
      session(MONDAYS[week], [{ of: 'plank', kg: 10, reps: [1], set: { seconds } }]),
    ),
  );
  const series = liftSeries(readLift(logbook, 'plank', MONDAYS[2]));
  expect([series.unit, valuesOf(series)]).toEqual(['s', [45, 60]]);
  expect(valuesOf(volumeSeries(logbook, MONDAYS[1], 2))).toEqual([0, 0]);
});

test('an unloaded lift is drawn in reps', () => {
  const series = seriesOf('pull-up', [0, 8], [0, 9]);
  expect([series.unit, valuesOf(series)]).toEqual(['reps', [8, 9]]);
});

test('a lift never trained has no points', () => {
  expect(seriesOf('bench-press').points).toEqual([]);
});

test('one week with a weight belt does not empty the other weeks’ volume', () => {
  const series = volumeSeries(weekly('pull-up', [0, 8], [0, 9], [5, 6]), MONDAYS[2], 3);
  expect([series.unit, valuesOf(series)]).toEqual(['reps', [8, 9, 6]]);
});

test('a lifter’s volume is weight', () => {
  const series = volumeSeries(weekly('bench-press', [90, 10]), MONDAYS[1], 2);
  expect([series.unit, valuesOf(series)]).toEqual(['kg', [900, 0]]);
});
