import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RollingNumber } from '../rolling-number';
import { Inline } from '../stack';
import { Text } from '../text';

interface FigureProps {
  value: number;
  decimals?: number;
  unit: string;
  caption: ReactNode;
}

/** The large number that stands in for a chart's axis. */
export function Figure({ value, decimals, unit, caption }: FigureProps) {
  return (
    <View>
      <Inline gap="xs" style={styles.line}>
        <RollingNumber value={value} decimals={decimals} />
        <Text variant="reading" tone="caption" style={styles.unit}>
          {unit}
        </Text>
      </Inline>
      <Text variant="aside">{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  // Rolling digits have no baseline to align with.
  unit: { paddingBottom: 8 },
});
