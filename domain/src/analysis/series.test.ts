import { expect, test } from 'vitest';
import { logbookOf, session } from '../../test/builders';
import { exerciseOf } from '../catalog/lookup';
import { liftSeries, volumeSeries } from './series';

const MONDAYS = ['2026-12-14', '2026-12-21', '2026-12-28'];
const weekly = (of, ...days) =>
  logbookOf(...days.map(([kg, reps], week) => session(MONDAYS[week], [{ of, kg, reps: [reps] }])));
const seriesOf = (id, ...days) => {
  const logbook = weekly(id, ...days);
  return liftSeries(logbook.history, exerciseOf(logbook, id), 'kg');
};
const valuesOf = ({ points }) => points.map(({ value }) => value);

test('a loaded lift is drawn as its estimate, over its top weight', () => {
  expect(seriesOf('bench-press', [90, 10])).toMatchObject({
    name: 'Estimated 1RM',
    points: [{ value: 120, topWeight: 90 }],
  });
});

test('less assistance is a rising line', () => {
  expect(valuesOf(seriesOf('assisted-pull-up', [30, 8], [25, 8]))).toEqual([-30, -25]);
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
