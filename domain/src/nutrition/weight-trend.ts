import type { Series } from '../analysis/series';
import { dayNumber, isWithin, type DateRange } from '../calendar';
import { fromKg } from '../loads/units';
import { weighInsOf } from '../logbook/body-weight';
import type { Logbook } from '../logbook/logbook';
import { unitOf } from '../logbook/settings';
import { bodyWeightIn } from '../wording/loads';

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
  const sums = { pull: 0, days: 0, kg: 0, daysSquared: 0, dayKg: 0 };
  readings.forEach(({ day: own, weightKg }) => {
    const days = own - day;
    const pull = Math.exp((-days * days) / (2 * SMOOTHING_DAYS * SMOOTHING_DAYS));
    sums.pull += pull;
    sums.days += pull * days;
    sums.kg += pull * weightKg;
    sums.daysSquared += pull * days * days;
    sums.dayKg += pull * days * weightKg;
  });
  const [midDays, midKg] = [sums.days / sums.pull, sums.kg / sums.pull];
  const spread = sums.daysSquared - midDays * sums.days;
  const kgPerDay = spread && (sums.dayKg - midKg * sums.days) / spread;
  return midKg - kgPerDay * midDays;
}

/** Each weigh-in, or each within `range`, with the trend that it scatters around. */
export function bodyWeightSeries(logbook: Logbook, range?: DateRange): Series {
  const unit = unitOf(logbook);
  const readings = weighInsOf(logbook).map(({ id, weightKg }) => ({
    date: id,
    day: dayNumber(id),
    weightKg,
  }));
  const points = readings.flatMap(({ date, day, weightKg }, place) => {
    if (range && !isWithin(date, range)) return [];
    const around = readings.slice(
      Math.max(0, place - SMOOTHING_REACH),
      place + SMOOTHING_REACH + 1,
    );
    return { date, value: bodyWeightIn(weightKg, unit), trend: fromKg(levelOn(day, around), unit) };
  });
  return { name: 'Body weight', unit, points };
}
