import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import type { OverlaysProps } from './overlays';

/** A browser's `Modal` is an element at the end of the page, at this height. */
const MODAL_Z_INDEX = 9999;

export function Overlays({ children, top }: OverlaysProps) {
  return (
    <>
      {children}
      {createPortal(<View style={styles.top}>{top}</View>, document.body)}
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    zIndex: MODAL_Z_INDEX + 1,
    pointerEvents: 'box-none',
  },
});
