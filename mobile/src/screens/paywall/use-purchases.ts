import { useEffect, useMemo, useState } from 'react';
import { afterRestore, TIER_LABELS, type PaidTier } from '@tracker/domain/billing';
import { withLockouts } from '@tracker/domain/lockouts';
import type { Entitlement } from '@tracker/domain/schema/athlete';
import { entitlementOf } from '@tracker/domain/tiers';
import { goBack } from '@/components/layout/top-bar';
import { announce } from '@/services/announce';
import type { BillingResult } from '@/services/billing';
import { haptics } from '@/services/haptics';
import { localBilling } from '@/services/local-billing';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useEntitlement } from '@/state/feature';
import { useReadLogbook } from '@/state/logbook';
import { useOnline } from '@/state/online';
import { useAppDispatch } from '@/state/store';

const PROBLEMS = {
  offline: 'Offline. Purchases need a connection.',
  cancelled: 'Cancelled. Your tier is unchanged.',
  failed: 'The store refused. Your tier is unchanged.',
  nothing: 'No purchases to restore.',
};

/** The only place that writes the entitlement: after a purchase, a cancellation or a restore. */
export function usePurchases() {
  const dispatch = useAppDispatch();
  const billing = useMemo(() => dispatch(localBilling()), [dispatch]);
  const [commit, readLogbook, isOnline] = [useCommit(), useReadLogbook(), useOnline()];
  const entitlement = useEntitlement();
  const [hasTrial, setHasTrial] = useState<boolean>();
  const [problem, setProblem] = useState<keyof typeof PROBLEMS>();
  const [isBusy, setBusy] = useState(false);

  useEffect(() => {
    void billing.trialEligible().then(setHasTrial);
  }, [billing, entitlement]);

  async function transact(
    ask: () => Promise<BillingResult>,
    toStore: (bought: Entitlement) => Entitlement | undefined,
  ) {
    if (!isOnline) return setProblem('offline');
    setProblem(undefined);
    setBusy(true);
    const result = await ask().finally(() => setBusy(false));
    if (result.status !== 'done') return setProblem(result.status);
    const stored = toStore(result.entitlement);
    if (!stored) return setProblem('nothing');
    commit([withLockouts(readLogbook(), stored, now().date)]);
    haptics.success();
    announce(`${TIER_LABELS[stored.tier]} is ${stored.cancelled ? 'cancelled' : 'active'}`);
    goBack();
  }

  const held = () => entitlementOf(readLogbook());
  return {
    /** Undefined until the store has answered. */
    hasTrial,
    isBusy,
    problem: problem && PROBLEMS[problem],
    purchase: (tier: PaidTier) =>
      transact(
        () => billing.purchase(tier),
        (bought) => ({ ...held(), ...bought }),
      ),
    cancel: () =>
      transact(
        () => billing.cancel(),
        (ended) => ({ ...held(), ...ended }),
      ),
    restore: () =>
      transact(
        () => billing.restore(),
        (bought) => afterRestore(held(), bought, now().at),
      ),
  };
}
