import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const SHOWN: ViewStyle & { contain: string } = {
  position: 'absolute',
  inset: 0,
  contain: 'strict',
};
const HIDDEN: ViewStyle & { contentVisibility: string } = {
  contentVisibility: 'hidden',
  zIndex: -1,
};

const styles = StyleSheet.create({ shown: SHOWN, hidden: HIDDEN });

/**
 * Hides a covered screen on the web, from the eye and from the keyboard. It keeps its layout: under
 * `display: none` a list measures its rows as flat, and draws all of them.
 */
export function Scene({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  // From a caret left behind, every later layout would search the page for a visible place.
  useLayoutEffect(() => (isShown ? () => getSelection()?.removeAllRanges() : undefined), [isShown]);
  return <View style={[styles.shown, !isShown && styles.hidden]}>{children}</View>;
}
