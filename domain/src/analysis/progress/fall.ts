import { lastOf } from '../../collections';
import type { Loading } from '../../schema/exercise';
import type { LiftDay } from '../lift-day';
import { isAddingWeight } from './adding-weight';
import type { Stretch } from './stretch';
import type { Trend } from './trend';

const LATEST_DAYS = 3;
/** The 1RM formula does not compare sets that are this many times as long. */
const LONGER_SETS = 2;

const bestOf = (days: readonly LiftDay[]) => Math.max(...days.map(({ strength }) => strength));

/** A line that slopes down is no fall once the lift has levelled or turned up, or where longer sets explain it. */
export function isFalling(
  trend: Trend | undefined,
  { days }: Stretch,
  attempts: readonly LiftDay[],
  loading: Loading,
) {
  const drawn = trend?.direction === 'falling' ? attempts.slice(-trend.days) : [];
  const [first, last] = [drawn[0], lastOf(drawn)];
  if (!first || !last || last.top.reps >= LONGER_SETS * first.top.reps) return false;
  const [before, latest] = [drawn.slice(-2 * LATEST_DAYS, -LATEST_DAYS), drawn.slice(-LATEST_DAYS)];
  const hasTurned =
    last.strength > bestOf(latest.slice(0, -1)) ||
    isAddingWeight(days.slice(-LATEST_DAYS), loading);
  return bestOf(latest) < bestOf(before) && !hasTurned;
}
