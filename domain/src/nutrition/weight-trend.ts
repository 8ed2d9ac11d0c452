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

/** Each weigh-in with its trend: an average of those around it, in which the nearest count most. */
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
    const pull = (other: { day: number }) =>
      Math.exp(-(((other.day - day) / SMOOTHING_DAYS) ** 2) / 2);
    const trendKg =
      sum(around.map((other) => pull(other) * other.weightKg)) / sum(around.map(pull));
    return { date, value: bodyWeightIn(weightKg, unit), trend: fromKg(trendKg, unit) };
  });
  return { name: 'Body weight', unit, points };
}
