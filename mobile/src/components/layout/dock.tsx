import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import { Backdrop } from './backdrop';
import { useBottomInset } from './insets';
import { KeyboardStickyView } from './keyboard';

interface DockProps {
  children: ReactNode;
  /** Reports the room that content has to leave for it. */
  onHeight: (height: number) => void;
}

/** Controls at the thumb: over the content, above the home bar, and riding on the keyboard. */
export function Dock({ children, onHeight }: DockProps) {
  const bottom = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.dock}>
      <Backdrop />
      <View
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
        style={[styles.content, { paddingBottom: bottom + space.lg }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  content: { gap: space.sm, paddingTop: space.md, paddingHorizontal: size.margin },
});
