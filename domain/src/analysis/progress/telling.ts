import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import type { Loading } from '../../schema/exercise';
import { hadOpenSet, hasTargets, showsLimit, type LiftDay } from '../lift-day';

/** After this long, a day that only met its targets says more than the last real attempt does. */
const ATTEMPT_STANDS_DAYS = 56;

/** It stopped where the plan did, at a lighter load than `than`. */
const keptToPlan = (day: LiftDay, than: LiftDay, loading: Loading) =>
  hasTargets(day) &&
  day.day - than.day <= ATTEMPT_STANDS_DAYS &&
  isHarderLoad(than.top.weightKg, day.top.weightKg, loading) &&
  !hadOpenSet(day) &&
  !day.work.some(showsLimit);

/**
 * The days that say how strong the lift was, one for each date. A submaximal day is a floor, so it
 * tells only where it is no weaker than the last day that told.
 */
export function tellingDays(days: readonly LiftDay[], loading: Loading) {
  const telling: LiftDay[] = [];
  for (const day of days) {
    if (day.kind === 'slip' || day.kind === 'hurt') continue;
    const last = lastOf(telling);
    if (last?.date === day.date) {
      if (day.strength > last.strength) telling[telling.length - 1] = day;
    } else if (
      !last ||
      (day.strength || -1) >= last.strength ||
      (day.kind === 'full' && !keptToPlan(day, last, loading))
    )
      telling.push(day);
  }
  return telling;
}
