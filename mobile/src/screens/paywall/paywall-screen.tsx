import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isSubscribedTo, TIER_LABELS, trialEndFrom, type PaidTier } from '@tracker/domain/billing';
import { FEATURE_TIERS, TRIAL_DAYS } from '@tracker/domain/tiers';
import { Button } from '@/components/controls/button';
import { Chips } from '@/components/controls/chips';
import { Screen } from '@/components/layout/screen';
import { goBack } from '@/components/layout/top-bar';
import { ErrorText, Text } from '@/components/text';
import { useNow } from '@/state/clock';
import { useEntitlement, useTier } from '@/state/feature';
import { CancelButton } from './cancel-button';
import { Comparison } from './comparison';
import { describeEnd, FEATURE_LABELS, FEATURES, formatEnd } from './plans';
import { SimulatedStore } from './simulated-store';
import { usePurchases } from './use-purchases';

const OFFERS = (['pro', 'elite'] as const).map((value) => ({ value, label: TIER_LABELS[value] }));

/** Opened with `?feature=`, it is headed by what was locked and offers the lowest tier that has it. */
export function PaywallScreen() {
  const params = useLocalSearchParams();
  const feature = FEATURES.find((known) => known === params.feature);
  const entitlement = useEntitlement();
  const tier = useTier();
  const { at } = useNow();
  const { hasTrial, isBusy, problem, purchase, cancel, restore } = usePurchases();
  const [chosen, setChosen] = useState<PaidTier>(
    feature ? FEATURE_TIERS[feature] : tier === 'free' ? 'pro' : 'elite',
  );

  const name = TIER_LABELS[chosen];
  const isHeld = isSubscribedTo(entitlement, chosen);
  const offer = hasTrial ? `Try ${name} free for ${TRIAL_DAYS} days` : `Subscribe to ${name}`;
  const isSubscribed = tier !== 'free' && isSubscribedTo(entitlement, tier);
  const trialEnd = hasTrial ? trialEndFrom(at) : tier !== 'free' && entitlement.expiresAt;
  const terms = trialEnd
    ? `The trial ends by itself on ${formatEnd(trialEnd)}, with nothing to cancel. `
    : 'Cancel here at any time. ';
  return (
    <Screen
      title={feature ? FEATURE_LABELS[feature] : 'Subscription'}
      fact={describeEnd(entitlement, tier === 'free') ?? `You are on ${TIER_LABELS[tier]}`}
      action={<Button kind="text" tone="caption" label="Not now" onPress={goBack} />}
      footer={
        <>
          <ErrorText>{problem}</ErrorText>
          {!isHeld && (
            <Button
              label={offer}
              disabled={hasTrial === undefined}
              busy={isBusy}
              onPress={() => purchase(chosen)}
            />
          )}
          <Text variant="axis" style={styles.centred}>
            {isHeld ? `${name} is your tier. ` : terms}This version charges nothing.
          </Text>
        </>
      }
    >
      <Chips label="Tier" options={OFFERS} value={chosen} onChange={setChosen} />
      <Comparison chosen={chosen} />
      <SimulatedStore />
      <Button kind="text" label="Restore purchases" disabled={isBusy} onPress={restore} />
      {isSubscribed && <CancelButton tier={tier} disabled={isBusy} onCancel={cancel} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
