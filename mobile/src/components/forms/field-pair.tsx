import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../layout/stack';

/** Two short fields side by side, level at the top whatever stands under either. */
export function FieldPair({ children }: { children: ReactNode }) {
  return (
    <Inline gap="md" style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={styles.half}>{field}</View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
