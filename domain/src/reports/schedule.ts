import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS, momentAt, type LocalDate } from '../calendar';
import type { WithTables } from '../logbook/logbook';
import { profileOf } from '../logbook/settings';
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

const knownZone = (timeZone: string) =>
  Number.isNaN(tzOffset(timeZone, new Date(0))) ? 'UTC' : timeZone;

export const dateIn = (timeZone: string, at: number) => momentAt(at, knownZone(timeZone)).date;

/** The athlete's date at an instant. */
export const dateFor = (logbook: WithTables, at: number) =>
  dateIn(profileOf(logbook)?.timeZone ?? 'UTC', at);

function startOf(date: LocalDate, timeZone: string) {
  const day = new Date(date);
  return new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), timeZone).getTime();
}

/**
 * The finished periods that a subscriber is owed reports for: from `resumeFrom`, or for a new
 * subscriber from the last one finished before the purchase, to the last one that ended while paid.
 */
export function reportsOwed(
  kind: PeriodKind,
  { entitlement, since, timeZone: claimedZone }: Subscriber,
  now: number,
  resumeFrom?: LocalDate,
): Owed {
  if (!tierHas(entitlement.tier, REPORT_FEATURES[kind])) return { periods: [] };
  const timeZone = knownZone(claimedZone);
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
    next: { first: period.first, dueAt: startOf(periodAfter(period).first, timeZone) },
  };
}
