import { addDays, isWithin, type LocalDate } from './calendar';
import { compact, lastOf, memoize } from './collections';
import type { Logbook } from './logbook/logbook';
import { dateFor } from './logbook/settings';
import { MAX_LOCKOUTS, type Entitlement } from './schema/athlete';
import { countedSessions, entitlementOf, freeSessionsLeft } from './tiers';

/** The day from which no session can be started, as things stand. A trial's end may put it ahead. */
const lockedOutFrom = memoize((logbook: Logbook): LocalDate | undefined => {
  const { tier, expiresAt } = entitlementOf(logbook);
  if ((tier !== 'free' && expiresAt === null) || freeSessionsLeft(logbook) > 0) return undefined;
  const counted = lastOf(countedSessions(logbook.history));
  const starts = compact([
    expiresAt !== null && dateFor(logbook, expiresAt),
    counted && addDays(counted.session.date, 1),
  ]);
  return lastOf(starts.sort());
});

/** Whether Start led to the Paywall on that day. Such a day was not missed. */
export function wasLockedOut(logbook: Logbook, date: LocalDate) {
  const from = lockedOutFrom(logbook);
  const { lockouts = [] } = entitlementOf(logbook);
  return (from !== undefined && date >= from) || lockouts.some((days) => isWithin(date, days));
}

/** A new entitlement as it is stored: with the lockouts so far, and the one that it ends today. */
export function withLockouts(logbook: Logbook, next: Entitlement, today: LocalDate): Entitlement {
  const first = lockedOutFrom(logbook);
  const { lockouts = [] } = entitlementOf(logbook);
  const ended = first !== undefined && first < today ? [{ first, last: addDays(today, -1) }] : [];
  return { ...next, lockouts: [...lockouts, ...ended].slice(-MAX_LOCKOUTS) };
}
