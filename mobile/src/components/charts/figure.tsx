import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { RollingNumber } from '../rolling-number';
import { Text } from '../text';

interface FigureProps {
  value: number;
  decimals?: number;
  unit: string;
  caption: ReactNode;
  /** For a chart that is not what the screen is about. */
  small?: boolean;
}

/** The large number that stands in for a chart's axis. */
export function Figure({ value, decimals, unit, caption, small }: FigureProps) {
  return (
    <View>
      <View style={styles.line}>
        <RollingNumber value={value} decimals={decimals} variant={small ? 'title' : 'figure'} />
        <Text
          variant={small ? 'item' : 'reading'}
          tone="caption"
          style={small ? styles.smallUnit : styles.unit}
        >
          {unit}
        </Text>
      </View>
      <Text variant="aside">{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  // Rolling digits have no baseline to align with.
  unit: { paddingBottom: space.sm },
  smallUnit: { paddingBottom: space.xs },
});
