import type { Series } from '../analysis/series';
import { sum } from '../arithmetic';
import { dayNumber } from '../calendar';
import { fromKg } from '../loads/units';
import { bodyWeightIn, weighInsOf } from '../logbook/body-weight';
import type { Logbook } from '../logbook/logbook';
import { unitOf } from '../logbook/settings';

/** Water and meals even out within about a week, and weigh-ins a month apart stay as they are. */
const SMOOTHING_DAYS = 7;
const SMOOTHING_REACH = 3 * SMOOTHING_DAYS;

interface Reading {
  day: number;
  weightKg: number;
}

/**
 * Where a straight line through the readings passes `day`, with the nearest counting most. A plain
 * average would lag behind a steady loss at both ends of the chart.
 */
function levelOn(day: number, readings: readonly Reading[]) {
  const pulls = readings.map((each) => Math.exp(-(((each.day - day) / SMOOTHING_DAYS) ** 2) / 2));
  const averageOf = (figureOf: (reading: Reading) => number) =>
    sum(readings.map((each, place) => (pulls[place] ?? 0) * figureOf(each))) / sum(pulls);
  const [midDay, midKg] = [averageOf((each) => each.day), averageOf((each) => each.weightKg)];
  const spread = averageOf((each) => (each.day - midDay) ** 2);
  const kgPerDay =
    spread && averageOf((each) => (each.day - midDay) * (each.weightKg - midKg)) / spread;
  return midKg + kgPerDay * (day - midDay);
}

/** Each weigh-in with the trend that it scatters around. */
export function bodyWeightSeries(logbook: Logbook): Series {
  const unit = unitOf(logbook);
  const readings = weighInsOf(logbook).map(({ id, weightKg }) => ({
    date: id,
    day: dayNumber(id),
    weightKg,
  }));
  const points = readings.map(({ date, day, weightKg }, place) => {
    const around = readings.slice(
      Math.max(0, place - SMOOTHING_REACH),
      place + SMOOTHING_REACH + 1,
    );
    return { date, value: bodyWeightIn(weightKg, unit), trend: fromKg(levelOn(day, around), unit) };
  });
  return { name: 'Body weight', unit, points };
}
