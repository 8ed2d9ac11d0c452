import { lastOf } from '../../collections';
import type { Loading } from '../../schema/exercise';
import type { LiftDay } from '../lift-day';
import { isAddingWeight } from './adding-weight';
import { askedEffort } from './effort';
import type { Stretch } from './stretch';
import type { Trend } from './trend';

const LATEST_DAYS = 3;
/** The 1RM formula does not compare sets that are this many times as long. */
const LONGER_SETS = 2;

const bestOf = (days: readonly LiftDay[]) => Math.max(...days.map(({ strength }) => strength));

/** The share of its strength that the line through `drawn` has lost, unless longer sets explain it. */
export function lossAlong(trend: Trend | undefined, drawn: readonly LiftDay[]) {
  const [first, last] = [drawn[0], lastOf(drawn)];
  const isComparable = first && last && last.top.reps < LONGER_SETS * first.top.reps;
  return trend && isComparable ? Math.max(0, -trend.change) : 0;
}

/** A line that slopes down is no fall once the lift has levelled or turned up. */
export function isFalling(
  trend: Trend | undefined,
  { days }: Stretch,
  drawn: readonly LiftDay[],
  loading: Loading,
) {
  const last = lastOf(drawn);
  if (!last || trend?.direction !== 'falling' || !lossAlong(trend, drawn)) return false;
  const [before, latest] = [drawn.slice(-2 * LATEST_DAYS, -LATEST_DAYS), drawn.slice(-LATEST_DAYS)];
  const hasTurned =
    last.strength > bestOf(latest.slice(0, -1)) ||
    (!askedEffort(last) && isAddingWeight(days.slice(-LATEST_DAYS), loading));
  return bestOf(latest) < bestOf(before) && !hasTurned;
}
