import { isNearTrialEnd } from '@tracker/domain/billing';
import { compact } from '@tracker/domain/collections';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { sessionsLeft } from '@tracker/domain/tiers';
import { countOf } from '@tracker/domain/wording/numbers';
import { Text } from '@/components/text';
import { describeEnd } from '@/screens/paywall/plans';
import { useNow } from '@/state/clock';
import { useEntitlement } from '@/state/feature';

/** What is left of a trial or of the free sessions. */
export function Allowance({ logbook }: { logbook: Logbook }) {
  const entitlement = useEntitlement();
  const { at } = useNow();
  const left = sessionsLeft(logbook, at);
  const isFree = left < Infinity;
  const facts = compact([
    isNearTrialEnd(entitlement, at) && describeEnd(entitlement, isFree),
    isFree && `${countOf(left, 'session')} left on Free`,
  ]);
  return facts.length > 0 && <Text variant="aside">{facts.join('. ')}</Text>;
}
