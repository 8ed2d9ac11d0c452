import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

const SHOWN: ViewStyle = { flex: 1 };
const HIDDEN: ViewStyle & { visibility: string } = { flex: 1, visibility: 'hidden' };

/**
 * Hides a covered screen on the web, from the eye and from the keyboard. It keeps its layout: under
 * `display: none` a list measures its rows as flat, and draws all of them.
 */
function Scene({ children }: { children: ReactNode }) {
  return <View style={useIsFocused() ? SHOWN : HIDDEN}>{children}</View>;
}

export const sceneLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
