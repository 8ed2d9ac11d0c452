import { memoize } from './collections';
import type { History, Logbook, WithTables } from './logbook/logbook';
import { headingsOf } from './logbook/sessions';
import { TIERS, type Entitlement, type Tier } from './schema/athlete';

export const FREE_SESSIONS = 3;
export const TRIAL_DAYS = 7;

/** The lowest tier that has each feature. What is not here is for everyone. */
export const FEATURE_TIERS = {
  unlimitedSessions: 'pro',
  progression: 'pro',
  charts: 'pro',
  nutrition: 'pro',
  monthlyReport: 'pro',
  weeklyReport: 'elite',
  fitnessOfTheDay: 'elite',
} as const satisfies Record<string, Tier>;

export type Feature = keyof typeof FEATURE_TIERS;

export const NO_ENTITLEMENT: Entitlement = {
  type: 'entitlement',
  id: 'entitlement',
  tier: 'free',
  trialUsed: false,
  expiresAt: null,
};

export const entitlementOf = ({ tables }: WithTables) =>
  tables.entitlement.get('entitlement') ?? NO_ENTITLEMENT;

/** Expiry is computed on reading, so nothing has to be written when a tier lapses. */
export const tierAt = ({ tier, expiresAt }: Entitlement, now: number): Tier =>
  expiresAt !== null && now >= expiresAt ? 'free' : tier;

export const tierHas = (tier: Tier, feature: Feature) =>
  TIERS.indexOf(tier) >= TIERS.indexOf(FEATURE_TIERS[feature]);

export const mayUse = (logbook: WithTables, feature: Feature, now: number) =>
  tierHas(tierAt(entitlementOf(logbook), now), feature);

export const countedSessions = memoize((history: History) =>
  headingsOf(history).filter(({ session }) => session.countsTowardLimit),
);

export const freeSessionsLeft = ({ history, spentSessionIds }: Logbook) =>
  Math.max(0, FREE_SESSIONS - countedSessions(history).length - spentSessionIds.size);

/** How many more sessions may be started: without end on a paid tier. */
export const sessionsLeft = (logbook: Logbook, now: number) =>
  mayUse(logbook, 'unlimitedSessions', now) ? Infinity : freeSessionsLeft(logbook);
