import { maxBy } from '../../collections';
import { wasAdjusted, type LiftDay } from '../lift-day';
import { usualBefore } from '../reading/kind';

/** The days since the past stopped counting. A trend and a plateau belong to one stretch. */
export interface Stretch {
  /** Oldest first. */
  days: readonly LiftDay[];
  /** Nothing where it reaches back as far as was read. */
  cause?: 'break' | 'reset';
  /** The best day before it, while none in it has been as strong. */
  formerBest?: LiftDay;
}

/** Longer than a holiday, after which even a lift whose muscles were trained is learnt anew. */
const BREAK_DAYS = 28;
/** A drop is a reset once it has outlasted any light week. */
const RESET = { days: 14, sessions: 3, under: 0.95 };
/** A lift's other days of the week may come between two days of a return or a rebuild. */
const DAYS_BETWEEN = 3;

function causeAt(days: readonly LiftDay[], place: number): Stretch['cause'] {
  const [day, previous] = [days[place] as LiftDay, days[place - 1] as LiftDay];
  const begins = (kind: 'return' | 'rebuild') =>
    wasAdjusted(day, kind) &&
    !days.slice(Math.max(0, place - DAYS_BETWEEN), place).some((each) => wasAdjusted(each, kind));
  if (day.day - previous.day > BREAK_DAYS || begins('return')) return 'break';
  if (begins('rebuild')) return 'reset';
  if (day.kind !== 'light' || previous.kind !== 'full') return undefined;

  const usual = usualBefore(day, (steps) => days[place - steps])?.strength ?? 0;
  for (let later = place; later < days.length; later++) {
    const { strength, day: at } = days[later] as LiftDay;
    if (strength >= RESET.under * usual) break;
    if (later - place + 1 >= RESET.sessions && at - day.day >= RESET.days - 1) return 'reset';
  }
  return undefined;
}

const strongestOf = (days: readonly LiftDay[]) =>
  maxBy([...days].reverse(), ({ strength }) => strength);

/** The latest stretch among `days`. */
export function stretchIn(days: readonly LiftDay[]): Stretch {
  for (let place = days.length - 1; place > 0; place--) {
    const cause = causeAt(days, place);
    if (!cause) continue;
    const own = days.slice(place);
    const best = strongestOf(days) as LiftDay;
    return { days: own, cause, formerBest: own.includes(best) ? undefined : best };
  }
  return { days };
}
