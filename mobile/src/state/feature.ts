import { selectLogbook } from '@tracker/client/selectors';
import type { Moment } from '@tracker/domain/calendar';
import { entitlementOf, tierAt, tierHas, type Feature } from '@tracker/domain/tiers';
import { router } from 'expo-router';
import { useMoment } from './clock';
import { useAppSelector } from './store';

export const useEntitlement = () => useAppSelector((state) => entitlementOf(selectLogbook(state)));

/** The athlete's tier, which falls to Free within a minute of its expiry. */
export function useTier() {
  const entitlement = useEntitlement();
  const hasLapsed = (held: Moment, current: Moment) =>
    tierAt(entitlement, held.at) !== tierAt(entitlement, current.at);
  return tierAt(entitlement, useMoment(hasLapsed).at);
}

export function useFeature(feature: Feature) {
  const allowed = tierHas(useTier(), feature);
  const openPaywall = () => router.push({ pathname: '/paywall', params: { feature } });
  return {
    allowed,
    openPaywall,
    /** The handler if the feature is allowed, and otherwise one that opens the Paywall. */
    guard: (handler: () => void) => (allowed ? handler : openPaywall),
  };
}
