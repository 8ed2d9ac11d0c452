import { daysIn, readLift } from '../analysis/lift-log';
import { newRecordsOf } from '../analysis/records';
import { liftSeries, type Series } from '../analysis/series';
import { isWithin } from '../calendar';
import { changeMarks } from '../coach/briefing/changes';
import type { Logbook } from '../logbook/logbook';
import { bodyWeightSeries } from '../nutrition/weight-trend';
import { longViewOf, type Period } from './periods';

// Pictures are drawn from the log on the device, which keeps a stored report small.

const inView = (series: Series, period: Period): Series => ({
  ...series,
  // A second line would flatten the first in so low a chart.
  points: series.points
    .filter(({ date }) => isWithin(date, longViewOf(period)))
    .map(({ topWeight: _, ...point }) => point),
});

/** A lift's strength over the weeks that end with the period, with its records and the coach's changes. */
export function strengthChart(logbook: Logbook, exerciseId: string, period: Period) {
  const log = readLift(logbook, exerciseId, period.last);
  const records = newRecordsOf(logbook, log.setup.exercise);
  const events = [
    ...daysIn(log, longViewOf(period))
      .filter(({ performance }) => records.has(performance.session.id))
      .map(({ date }) => ({ date, kind: 'record' as const, label: 'Record' })),
    ...changeMarks(logbook, exerciseId).map((mark) => ({ ...mark, kind: 'intervention' as const })),
  ];
  return { series: inView(liftSeries(log), period), events };
}

export const weightChart = (logbook: Logbook, period: Period) =>
  inView(bodyWeightSeries(logbook, longViewOf(period)), period);
