import { useState } from 'react';
import { Modal, StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, useReducedMotion } from '@/theme/motion';
import { radius, size, space } from '@/theme/tokens';
import { Backdrop } from '../layout/backdrop';
import { Scrim, type SheetFrameProps } from './sheet-frame.shared';

/** A shorter drag is a slip, and the sheet goes back. */
const CLOSING_DRAG = 80;

const yOf = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.pageY;

function useDragDown(onClose: () => void) {
  const [drag, setDrag] = useState<{ from: number; by: number }>();
  const handlers = {
    // Not on a move, since a mouse has left the header by its first one.
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event: GestureResponderEvent) => setDrag({ from: yOf(event), by: 0 }),
    onResponderMove: (event: GestureResponderEvent) =>
      drag && setDrag({ ...drag, by: Math.max(0, yOf(event) - drag.from) }),
    onResponderTerminate: () => setDrag(undefined),
    onResponderRelease: (event: GestureResponderEvent) => {
      setDrag(undefined);
      if (drag && yOf(event) - drag.from > CLOSING_DRAG) onClose();
    },
  };
  return { top: drag?.by ?? 0, handlers };
}

/** A browser's modal dialog, which keeps the focus inside and closes on Escape. */
export function SheetFrame({ title, onClose, tall, header, children }: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const { top, handlers } = useDragDown(onClose);
  const margins = {
    marginTop: insets.top + space.xl,
    marginBottom: Math.max(insets.bottom, space.sm),
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <Scrim onPress={onClose} style={isAnimated && styles.fade} />
      <View style={styles.column}>
        <View
          style={[styles.panel, tall && styles.tall, isAnimated && styles.rise, margins, { top }]}
        >
          <Backdrop radius={radius.sheet} />
          <View style={styles.handle} {...handlers}>
            {header}
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const entrance = (from: object) =>
  ({
    animationKeyframes: { from },
    animationDuration: `${MOTION_MS}ms`,
    animationTimingFunction: 'ease-out',
  }) as ViewStyle;

const styles = StyleSheet.create({
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1, marginHorizontal: space.sm, paddingBottom: size.margin },
  tall: { flex: 1 },
  handle: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
  fade: entrance({ opacity: 0 }),
  rise: entrance({ transform: `translateY(${space.xxxl}px)` }),
});
