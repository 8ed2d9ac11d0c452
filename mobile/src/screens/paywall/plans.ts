import { TIER_LABELS } from '@tracker/domain/billing';
import type { Entitlement } from '@tracker/domain/schema/athlete';
import type { Feature } from '@tracker/domain/tiers';
import { format } from 'date-fns/format';

export const FEATURE_LABELS: Record<Feature, string> = {
  unlimitedSessions: 'Unlimited sessions',
  progression: 'Automatic progression',
  charts: 'Progress charts',
  nutrition: 'Nutrition',
  monthlyReport: 'Monthly AI report',
  weeklyReport: 'Weekly AI report',
  fitnessOfTheDay: 'Fitness of the Day',
};

export const FEATURES = Object.keys(FEATURE_LABELS) as Feature[];

export const formatEnd = (at: number) => format(at, 'd MMM');

/** When a tier ends or ended, if it has an end. */
export function describeEnd({ tier, expiresAt, cancelled }: Entitlement, hasLapsed: boolean) {
  if (expiresAt === null) return undefined;
  if (cancelled) return `${TIER_LABELS[tier]} cancelled ${formatEnd(expiresAt)}`;
  return `${TIER_LABELS[tier]} trial ${hasLapsed ? 'ended' : 'ends'} ${formatEnd(expiresAt)}`;
}
