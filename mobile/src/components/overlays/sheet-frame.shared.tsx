import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/theme/theme';
import { onTap } from '../controls/double-tap';

export interface SheetFrameProps {
  title: string;
  /** Asks to close. A sheet with unsaved edits may stay. */
  onClose: () => void;
  tall: boolean | undefined;
  /** What the sheet is dragged by. */
  header: ReactNode;
  children: ReactNode;
}

export function Scrim({ onPress, style }: { onPress: () => void; style?: StyleProp<ViewStyle> }) {
  const backgroundColor = useTheme().colors.scrim;
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onTap(onPress)}
      style={[StyleSheet.absoluteFill, { backgroundColor }, style]}
    />
  );
}
