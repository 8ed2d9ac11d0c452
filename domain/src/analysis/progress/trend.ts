import { fitLine } from '../../arithmetic';
import type { LiftDay } from '../lift-day';

/** A straight line through each day's best set. Shares are of the strength at the start. */
export interface Trend {
  /** `unclear` unless the change exceeds its margin. */
  direction: 'rising' | 'falling' | 'unclear';
  /** From the first day trained to the last: 0.03 is 3% stronger. */
  change: number;
  /** Half the width of the change's 95% interval. */
  margin: number;
  days: number;
  /** Calendar days from the first to the last. */
  span: number;
}

const MIN_DAYS = 4;
/** Plates and whole reps can make a few days line up better than strength is ever known. */
const LEAST_NOISE = 0.005;

/** Student's t for a 95% interval, to within 2%. */
const criticalValue = (freedom: number) => 1.96 + 2.37 / freedom + 4.4 / freedom ** 2;

/** The least-squares line through the log of each day's strength. */
function lineThrough(days: readonly LiftDay[]) {
  const points = days.filter(({ strength }) => strength > 0);
  const times = points.map(({ day }) => day);
  const levels = points.map(({ strength }) => Math.log(strength));
  return { times, ...fitLine(times, levels) };
}

/** The trend through some days, with the scatter of `noiseDays` around their line as its noise. */
export function trendThrough(
  days: readonly LiftDay[],
  noiseDays?: readonly LiftDay[],
): Trend | undefined {
  const line = lineThrough(days);
  const noise = noiseDays ? lineThrough(noiseDays) : line;
  const { times, slope } = line;
  if (times.length < 2 || noise.times.length < MIN_DAYS) return undefined;

  const freedom = noise.times.length - 2;
  const variance = Math.max(noise.scatter / freedom, LEAST_NOISE ** 2);
  const slopeError = Math.sqrt(variance / line.spread);
  const span = Math.max(...times) - Math.min(...times);
  const change = Math.expm1(slope * span);
  // Scaled from log units, so that the change exceeds the margin exactly when the slope does.
  const scale = slope === 0 ? span : change / slope;
  const margin = criticalValue(freedom) * slopeError * scale;
  const direction = Math.abs(change) <= margin ? 'unclear' : change > 0 ? 'rising' : 'falling';
  return { direction, change, margin, days: times.length, span };
}
