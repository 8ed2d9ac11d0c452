import { isMiss, openingShortfall, totalReps, wasMade } from '../../analysis/judged-day';
import { isTypical, type JudgedDay } from '../../analysis/lift-day';
import { stallIn } from '../../analysis/stall';
import { daysBetween } from '../../calendar';
import { isSameWeight } from '../../loads/units';
import { isSameTarget, topRepsOf, topTargetOf, withRest } from '../../prescription/scheme';
import { MAX_REST_SEC } from '../../schema/fields';
import type { Proposal } from '../offers/offers';
import type { PlannedLift } from '../planned-lift';
import { endedBy, type CourseRules } from './course';

// Step 1 of the ladder: a first set that held shows the strength is there, and the rest is not.

export const MORE_REST_SEC = 60;
const EXTRA_REST_DAYS = 42;
const FADING_SESSIONS = 3;
const MOST_KEPT_SEC = 240;

/** Longer rest cured the same miss lately, so it belongs in the plan. */
function hasHelped({ days, plan }: PlannedLift, { date }: JudgedDay) {
  return days.some(
    (earlier) =>
      daysBetween(earlier.date, date) <= EXTRA_REST_DAYS &&
      isTypical(earlier) &&
      wasMade(earlier) &&
      earlier.target.restSec > plan.restSec,
  );
}

/** In a range: the first set at its top and later ones short of it, for sessions without a gain. */
function keepsFading({ days, setup }: PlannedLift, last: JudgedDay) {
  const recent = days.filter(isTypical).slice(-FADING_SESSIONS);
  const fades = (day: JudgedDay) =>
    day.verdict === 'inRange' &&
    isSameTarget(topTargetOf(day.target), topTargetOf(last.target)) &&
    (day.topSets[0]?.reps ?? 0) >= topRepsOf(last.target) &&
    isSameWeight(day.loadKg, last.loadKg) &&
    totalReps(day, setup) >= totalReps(last, setup);
  return recent.length === FADING_SESSIONS && recent.every(fades);
}

export function proposeMoreRest(lift: PlannedLift, day: JudgedDay): Proposal | undefined {
  const { plan, target } = day;
  const hasFirstHeld = isMiss(day) && openingShortfall(day) <= 0;
  if (!isTypical(day) || !(hasFirstHeld || keepsFading(lift, day))) return undefined;
  if (plan.restSec >= MAX_REST_SEC || target.restSec > plan.restSec) return undefined;
  const restSec = Math.min(MAX_REST_SEC, plan.restSec + MORE_REST_SEC);
  const next = withRest(plan, restSec);
  if (isMiss(day) && restSec <= MOST_KEPT_SEC && hasHelped(lift, day))
    return { terms: { kind: 'keepRest', plan: next }, reason: { kind: 'restHelped', restSec } };
  return {
    terms: { kind: 'moreRest', plan, next },
    reason: { kind: 'laterSetsFailed', restSec: plan.restSec },
  };
}

export const moreRest: CourseRules = {
  days: EXTRA_REST_DAYS,
  follow({ lift, offer, days }) {
    for (const day of days) {
      if (day.verdict === 'success') return endedBy(day, 'completed');
      const soFar = lift.days.slice(0, lift.days.indexOf(day) + 1);
      if (stallIn(soFar, lift.setup)) return endedBy(day, 'stalled');
    }
    return { next: offer.next, reason: { kind: 'moreRest', restSec: offer.next.restSec } };
  },
};
