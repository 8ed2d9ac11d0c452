import type { ChartPoint } from '@tracker/domain/analysis/series';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { haptics } from '@/services/haptics';
import { Column, Inline } from '../layout/stack';
import { Text } from '../text';

interface ChartFrameProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  first: string;
  last: string;
  /** Names what is drawn besides the bold line. */
  legend?: ReactNode;
  /** The point under a finger, which is from 0 at the left to 1 at the right. */
  pointAt: (share: number) => ChartPoint | undefined;
  touched: ChartPoint | undefined;
  /** Told of nothing once the finger lifts. */
  onTouch: (point: ChartPoint | undefined) => void;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as the page, with its first and last date below, that is read by touch. */
export function ChartFrame(props: ChartFrameProps) {
  const { label, height, first, last, legend, pointAt, touched, onTouch, children } = props;
  const [width, setWidth] = useState(0);
  const canvas = useRef<View>(null);
  // `onLayout` comes after the first frame, which would show a gap in place of the drawing.
  useLayoutEffect(() => setWidth(canvas.current?.offsetWidth ?? 0), []);
  const scrub = ({ nativeEvent }: GestureResponderEvent) => {
    const point = pointAt(nativeEvent.locationX / width);
    // Not as the finger lands, which may be the start of a scroll.
    if (touched && point !== touched) haptics.tick();
    onTouch(point);
  };
  const lift = () => onTouch(undefined);
  return (
    <Column gap="xs">
      <View
        ref={canvas}
        accessible
        role="img"
        aria-label={label}
        style={[styles.canvas, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={scrub}
        onResponderMove={scrub}
        onResponderRelease={lift}
        onResponderTerminate={lift}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
      <Inline spread wrap>
        <Text aria-hidden variant="axis">
          {first}
        </Text>
        {last !== first && (
          <Text aria-hidden variant="axis">
            {last}
          </Text>
        )}
      </Inline>
      {legend}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Touches land on the frame and not on a line, so that their place is measured from its edge.
  canvas: { pointerEvents: 'box-only' },
});
