import { completes, wasMade, weakestReps } from '../../analysis/judged-day';
import type { JudgedDay } from '../../analysis/lift-day';
import { lastDays } from '../../analysis/lift-log';
import { isHeavier } from '../../loads/units';
import { directionBetween } from '../../prescription/adjust';
import { topRepsOf } from '../../prescription/scheme';
import { isAfterDecision } from '../planned-lift';
import type { Run } from './course';
const DAYS_TO_BEAT = 24;

/** The first day of a course that was completed with more than any before the course. */
export function newBestIn({ lift, decision, offer, days }: Run) {
  const { setup } = lift;
  const before = lastDays(lift, DAYS_TO_BEAT, ({ session }) => !isAfterDecision(session, decision));
  const toBeat = Math.max(0, ...before.map(({ strength }) => strength));
  // The plan that could not be completed before is a best too, once it is.
  const wasOutOfReach = directionBetween(offer.plan, offer.next, setup.loading) === 'down';
  const isPlanDone = (day: JudgedDay) =>
    completes(day, offer.plan, setup.loading) && weakestReps(day) >= topRepsOf(offer.plan);
  return days.find(
    (day) =>
      (wasMade(day) && isHeavier(day.strength, toBeat)) || (wasOutOfReach && isPlanDone(day)),
  );
}
