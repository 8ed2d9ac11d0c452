import { TIER_LABELS } from '@tracker/domain/billing';
import { TIERS, type Tier } from '@tracker/domain/schema/athlete';
import { FREE_SESSIONS, tierHas, type Feature } from '@tracker/domain/tiers';
import { listOf } from '@tracker/domain/wording/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Surface } from '@/components/surface';
import { Text } from '@/components/text';
import { size, space } from '@/theme/tokens';
import { FEATURE_LABELS, FEATURES } from './plans';

interface LineProps {
  label?: string;
  /** The whole line as a sentence, since a screen reader cannot see the columns. */
  spoken: string;
  cell: (tier: Tier) => ReactNode;
}

function Line({ label, spoken, cell }: LineProps) {
  return (
    <View accessible role="img" aria-label={spoken} style={styles.line}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {TIERS.map((tier) => (
        <View key={tier} style={styles.cell}>
          {cell(tier)}
        </View>
      ))}
    </View>
  );
}

const tiersWith = (feature: Feature) =>
  listOf(TIERS.filter((tier) => tierHas(tier, feature)).map((tier) => TIER_LABELS[tier]));

export function Comparison({ chosen }: { chosen: Tier }) {
  const toneOf = (tier: Tier) => (tier === chosen ? 'text' : 'caption');
  const word = (tier: Tier, text: string | number) => (
    <Text variant="label" tone={toneOf(tier)} maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
  const check = (tier: Tier) => <Icon name="checkmark" tone={toneOf(tier)} />;
  const gated = (feature: Feature) => (tier: Tier) => {
    if (tierHas(tier, feature)) return check(tier);
    return word(tier, feature === 'unlimitedSessions' ? FREE_SESSIONS : '–');
  };
  return (
    <Surface>
      <Line
        spoken={`Free, Pro and Elite compared. Free has ${FREE_SESSIONS} sessions.`}
        cell={(tier) => word(tier, TIER_LABELS[tier])}
      />
      <Line
        label="Program, history, records"
        spoken="Program, history and records: every tier"
        cell={check}
      />
      {FEATURES.map((feature) => (
        <Line
          key={feature}
          label={FEATURE_LABELS[feature]}
          spoken={`${FEATURE_LABELS[feature]}: ${tiersWith(feature)}`}
          cell={gated(feature)}
        />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  label: { flex: 1 },
  cell: { width: size.target, alignItems: 'center' },
});
