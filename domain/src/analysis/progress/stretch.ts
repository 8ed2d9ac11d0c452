import { lastOf, maxBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import type { Loading } from '../../schema/exercise';
import { wasAdjusted, type LiftDay } from '../lift-day';
import { usualBefore } from '../reading/kind';

/** The days since the past stopped counting. A trend and a plateau belong to one stretch. */
export interface Stretch {
  /** Oldest first. */
  days: readonly LiftDay[];
  /** Nothing where it reaches back as far as was read. */
  cause?: 'break' | 'reset';
  /** The best day of the last year, while none in it has been as strong. */
  formerBest?: LiftDay;
}

/** A lift that was left for a while comes back as strong, if its muscles were trained meanwhile. */
const BREAK_DAYS = { ifLevel: 56, ifWeaker: 21 };
/** Of the usual strength. */
const WEAKER = 0.95;
/** A drop is a reset once it has outlasted any light week. */
const RESET = { days: 13, sessions: 3 };
/** An older best belongs to another time of the athlete's life, and is nothing to climb back to. */
const BEST_STANDS_DAYS = 365;
/** A lift's other days of the week may come between two days of a return or a rebuild. */
const DAYS_BETWEEN = 3;

/** From `place` the load only climbs, and stays under the usual for longer than a light week. */
function isReset(days: readonly LiftDay[], place: number, loading: Loading) {
  const first = days[place] as LiftDay;
  const usual = usualBefore(first, (steps) => days[place - steps])?.strength ?? 0;
  let { weightKg } = first.top;
  for (let later = place + 1; later < days.length; later++) {
    const { strength, top, day } = days[later] as LiftDay;
    if (strength >= WEAKER * usual || isHarderLoad(weightKg, top.weightKg, loading)) return false;
    weightKg = top.weightKg;
    const hasLasted = later - place + 1 >= RESET.sessions && day - first.day >= RESET.days;
    if (hasLasted && isHarderLoad(weightKg, first.top.weightKg, loading)) return true;
  }
  return false;
}

function causeAt(days: readonly LiftDay[], place: number, loading: Loading): Stretch['cause'] {
  const day = days[place] as LiftDay;
  const previous = days[place - 1] as LiftDay;
  const gap = day.day - previous.day;
  const isWeaker = day.strength < WEAKER * previous.strength;
  const isStronger = day.strength > previous.strength;
  if (!isStronger && gap > BREAK_DAYS[isWeaker ? 'ifWeaker' : 'ifLevel']) return 'break';
  const begins = (kind: 'return' | 'rebuild') =>
    wasAdjusted(day, kind) &&
    !days.slice(Math.max(0, place - DAYS_BETWEEN), place).some((each) => wasAdjusted(each, kind));
  if (begins('return')) return 'break';
  const isDrop = day.kind === 'light' && previous.kind === 'full';
  return begins('rebuild') || (isDrop && isReset(days, place, loading)) ? 'reset' : undefined;
}

function standingBestOf(days: readonly LiftDay[]) {
  const since = (lastOf(days)?.day ?? 0) - BEST_STANDS_DAYS;
  return maxBy(days.filter(({ day }) => day >= since).reverse(), ({ strength }) => strength);
}

/** The latest stretch among `days`. */
export function stretchIn(days: readonly LiftDay[], loading: Loading): Stretch {
  for (let place = days.length - 1; place > 0; place--) {
    const cause = causeAt(days, place, loading);
    if (!cause) continue;
    const own = days.slice(place);
    const best = standingBestOf(days) as LiftDay;
    return { days: own, cause, formerBest: own.includes(best) ? undefined : best };
  }
  return { days };
}
