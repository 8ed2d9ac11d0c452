import { sum } from '../arithmetic';
import { addDays, daysBetween, type DateRange } from '../calendar';
import type { Performance } from '../logbook/logbook';
import { daysBefore, loadOf, type Lift, type LiftDay } from './forecast-days';

/** A straight line through each day's best set. Shares are of the strength at the start. */
export interface Trend {
  /** `unclear` unless the change exceeds its margin. */
  direction: 'rising' | 'falling' | 'unclear';
  /** From the first day trained to the last: 0.03 is 3% stronger. */
  change: number;
  /** Half the width of the change's 90% interval. */
  margin: number;
  days: number;
}

const MIN_DAYS = 4;
const LEAST_NOISE = 0.005;

export const strengthOn = ({ sets }: LiftDay, lift: Lift) =>
  Math.max(
    0,
    ...sets.map((set) => (set.reps ? loadOf(set.weightKg, lift) * (1 + set.reps / 30) : 0)),
  );

export function trendOf(
  history: readonly Performance[],
  range: DateRange,
  lift: Lift,
): Trend | undefined {
  const points = daysBefore(
    history,
    addDays(range.last, 1),
    daysBetween(range.first, range.last) + 1,
  )
    .filter(({ date }) => date >= range.first)
    .map((day) => ({ x: day.day, y: Math.log(strengthOn(day, lift)) }))
    .filter(({ y }) => y > -Infinity);
  const n = points.length;
  if (n < MIN_DAYS) return undefined;
  const xs = points.map(({ x }) => x);
  const [mx, my] = [sum(xs) / n, sum(points.map(({ y }) => y)) / n];
  const sxx = sum(xs.map((x) => (x - mx) ** 2));
  const slope = sum(points.map(({ x, y }) => (x - mx) * (y - my))) / sxx;
  const noise = Math.sqrt(
    sum(points.map(({ x, y }) => (y - my - slope * (x - mx)) ** 2)) / (n - 2),
  );
  const span = Math.max(...xs) - Math.min(...xs);
  const change = Math.expm1(slope * span);
  const margin = ((1.645 + 2.4 / (n - 2)) * Math.max(noise, LEAST_NOISE) * span) / Math.sqrt(sxx);
  const direction = Math.abs(change) <= margin ? 'unclear' : change > 0 ? 'rising' : 'falling';
  return { direction, change, margin, days: n };
}
