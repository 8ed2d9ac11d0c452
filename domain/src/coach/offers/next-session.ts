import type { LocalDate } from '../../calendar';
import { prescriptionIn } from '../../prescription/weeks';
import type { LiftOffer } from '../../schema/decision';
import type { PlannedLift } from '../planned-lift';
import { plannedDayOf } from '../targets/planned-day';
import { nextDayOf } from './path';
import { withOfferedParts } from './plan-edit';

/** What the athlete has said about the workout on Today. */
export interface Wishes {
  /** The day on which Today has it, where that is not the schedule's. */
  date?: LocalDate;
  skipReturn?: boolean;
}

/**
 * A lift's next session as Today will ask it, once `offer` has edited the plan if one is given.
 * Every screen that names a next weight asks here.
 */
export function nextSessionOf(
  lift: PlannedLift,
  { date = nextDayOf(lift) }: Wishes,
  offer?: LiftOffer,
) {
  const planned = offer ? withOfferedParts(lift.planned, offer, offer.plan) : lift.planned;
  const ahead = { ...lift, date, planned, plan: prescriptionIn(planned, lift.week) };
  return { lift: ahead, day: plannedDayOf(ahead) };
}
