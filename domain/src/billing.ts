import { DAY_MS } from './calendar';
import { TIERS, type Entitlement, type Tier } from './schema/athlete';
import { tierAt, TRIAL_DAYS } from './tiers';

export type PaidTier = Exclude<Tier, 'free'>;

export const TIER_LABELS: Record<Tier, string> = { free: 'Free', pro: 'Pro', elite: 'Elite' };

/** The trial is for those who have never subscribed. */
export const isTrialEligible = ({ tier, trialUsed }: Entitlement) => !trialUsed && tier === 'free';

export const trialEndFrom = (now: number) => now + TRIAL_DAYS * DAY_MS;

/** A first purchase starts the trial, which ends by itself. Any later one has no end. */
export const afterPurchase = (held: Entitlement, tier: PaidTier, now: number): Entitlement => ({
  ...held,
  tier,
  trialUsed: true,
  expiresAt: isTrialEligible(held) ? trialEndFrom(now) : null,
  cancelled: undefined,
});

/** Nothing was paid ahead, so a subscription ends as it is cancelled. */
export const afterCancel = (held: Entitlement, now: number): Entitlement => ({
  ...held,
  expiresAt: now,
  cancelled: true,
});

/** Whether `tier` is already held without an end, so that buying it would change nothing. */
export const isSubscribedTo = (held: Entitlement, tier: Tier) =>
  held.tier === tier && held.expiresAt === null;

function outranks(a: Entitlement, b: Entitlement, now: number) {
  const lead = TIERS.indexOf(tierAt(a, now)) - TIERS.indexOf(tierAt(b, now));
  return lead > 0 || (lead === 0 && (a.expiresAt ?? Infinity) > (b.expiresAt ?? Infinity));
}

/** The better of what the account holds and what the store knows, or nothing if neither is running. */
export function afterRestore(held: Entitlement, bought: Entitlement, now: number) {
  const { tier, expiresAt, cancelled } = bought;
  const best = outranks(bought, held, now)
    ? { ...held, tier, trialUsed: true, expiresAt, cancelled }
    : held;
  return tierAt(best, now) === 'free' ? undefined : best;
}

const NOTICE_DAYS = { before: 2, after: 7 };

/** Whether a trial is about to end, or a tier has just ended. */
export const isNearTrialEnd = ({ expiresAt }: Entitlement, now: number) =>
  expiresAt !== null &&
  now >= expiresAt - NOTICE_DAYS.before * DAY_MS &&
  now < expiresAt + NOTICE_DAYS.after * DAY_MS;
