import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/services/hardware-back';
import { MOTION_MS } from '@/theme/motion';
import { radius, size, space } from '@/theme/tokens';
import { Backdrop } from '../layout/backdrop';
import { Layer } from './overlays';
import { Scrim, type SheetFrameProps } from './sheet-frame.shared';

const TIMING = { duration: MOTION_MS };

/** The library takes its handle as a component, and a new one would lose a drag that is under way. */
const HandleContext = createContext<ReactNode>(null);
const Handle = () => use(HandleContext);

const Background = () => (
  <View style={styles.background}>
    <Backdrop radius={radius.sheet} />
  </View>
);

function Panel({ onClose, tall, header, children }: SheetFrameProps) {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const room = useSafeAreaFrame().height - insets.top - space.xl - headerHeight;
  // The library makes way only for its own kind of field, so the content pads itself.
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = Math.max(keyboard, insets.bottom) + space.lg;
  useHardwareBack(onClose);

  const onDraggedAway = () => {
    // It comes back, unless closing unmounts it first.
    sheet.current?.expand();
    onClose();
  };
  const handle = (
    <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
  );
  return (
    <View onAccessibilityEscape={onClose} style={styles.fill}>
      <Scrim onPress={onClose} />
      <View style={styles.column}>
        <HandleContext value={handle}>
          <BottomSheet
            ref={sheet}
            // Or a screen reader would take the whole sheet for one control.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            // Lists and sliders inside keep their own gestures.
            enableContentPanningGesture={false}
            enableOverDrag={false}
            animationConfigs={TIMING}
            handleComponent={Handle}
            backgroundComponent={Background}
            onClose={onDraggedAway}
          >
            <BottomSheetView>
              <View style={[{ paddingBottom }, tall ? { height: room } : { maxHeight: room }]}>
                {children}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </HandleContext>
      </View>
    </View>
  );
}

export function SheetFrame(props: SheetFrameProps) {
  // Before the sheet's own fields are drawn, one of which may take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Layer>
      <Panel {...props} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    pointerEvents: 'box-none',
  },
  // Its lower corners are off the screen.
  background: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radius.sheet },
});
