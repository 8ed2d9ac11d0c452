import { DAY_MS, instantAt, momentAt, type LocalDate } from '../calendar';
import type { Entitlement } from '../schema/athlete';
import type { PeriodKind } from '../schema/report';
import { tierAt, tierHas } from '../tiers';
import {
  lastFinishedPeriod,
  periodAfter,
  periodAround,
  REPORT_FEATURES,
  type Period,
} from './periods';

/** A device with a wrong clock can date its purchase decades back. */
const LONGEST_CATCH_UP_MS = 366 * DAY_MS;

interface Subscriber {
  entitlement: Entitlement;
  /** When the entitlement was bought or last renewed. */
  since: number;
  timeZone: string;
}

export interface Owed {
  periods: Period[];
  /** The period to be reported next and the instant at which it ends, while the tier has reports. */
  next?: { first: LocalDate; dueAt: number };
}

/**
 * The finished periods that a subscriber is owed reports for: from `resumeFrom`, or for a new
 * subscriber from the last one finished before the purchase, to the last one that ended while paid.
 */
export function reportsOwed(
  kind: PeriodKind,
  { entitlement, since, timeZone }: Subscriber,
  now: number,
  resumeFrom?: LocalDate,
): Owed {
  if (!tierHas(entitlement.tier, REPORT_FEATURES[kind])) return { periods: [] };
  const dateAt = (at: number) => momentAt(at, timeZone).date;
  const paidUntil = Math.min(now, (entitlement.expiresAt ?? Infinity) - 1);
  const paidFrom = Math.max(Math.min(since, now), now - LONGEST_CATCH_UP_MS);
  if (paidUntil < paidFrom && !resumeFrom) return { periods: [] };

  const lastPaidDay = dateAt(paidUntil);
  const periods: Period[] = [];
  let period = resumeFrom
    ? periodAround(kind, resumeFrom)
    : lastFinishedPeriod(kind, dateAt(paidFrom));
  for (; period.last < lastPaidDay; period = periodAfter(period)) periods.push(period);

  if (tierAt(entitlement, now) === 'free') return { periods };
  return {
    periods,
    next: { first: period.first, dueAt: instantAt(periodAfter(period).first, '00:00', timeZone) },
  };
}
