import { TIER_LABELS } from '@tracker/domain/billing';
import { TIERS, type Tier } from '@tracker/domain/schema/athlete';
import { FREE_SESSIONS, tierHas, type Feature } from '@tracker/domain/tiers';
import { listOf } from '@tracker/domain/wording/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { makeStyles } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { FEATURE_LABELS, FEATURES } from './plans';

interface LineProps {
  label?: string;
  /** The whole line as a sentence, since a screen reader cannot see the columns. */
  spoken: string;
  cell: (tier: Tier) => ReactNode;
  chosen: Tier;
}

function Line({ label, spoken, cell, chosen }: LineProps) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={spoken} style={styles.line}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {TIERS.map((tier) => (
        <View key={tier} style={[styles.cell, tier === chosen && styles.chosen]}>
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
    const has = tierHas(tier, feature);
    if (feature === 'unlimitedSessions') return word(tier, has ? '∞' : FREE_SESSIONS);
    return has ? check(tier) : word(tier, '–');
  };
  return (
    <Surface>
      <Line
        chosen={chosen}
        spoken={`Free, Pro and Elite compared. Free has ${FREE_SESSIONS} sessions.`}
        cell={(tier) => word(tier, TIER_LABELS[tier])}
      />
      <Line
        chosen={chosen}
        label="Program, history, records"
        spoken="Program, history and records: every tier"
        cell={check}
      />
      {FEATURES.map((feature) => (
        <Line
          chosen={chosen}
          key={feature}
          label={feature === 'unlimitedSessions' ? 'Sessions' : FEATURE_LABELS[feature]}
          spoken={`${FEATURE_LABELS[feature]}: ${tiersWith(feature)}`}
          cell={gated(feature)}
        />
      ))}
    </Surface>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row' },
  label: { flex: 1, paddingVertical: space.md },
  cell: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.target,
  },
  chosen: { backgroundColor: colors.hairline },
}));
