import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { Column, Inline } from '../stack';
import { Text } from '../text';

interface ChartFrameProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  first: string;
  last: string;
  /** Where the finger is, from 0 at the left to 1 at the right, or nothing once it lifts. */
  onScrub: (share: number | undefined) => void;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as the page, with its first and last date below, that is read by touch. */
export function ChartFrame({ label, height, first, last, onScrub, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const scrub = ({ nativeEvent }: GestureResponderEvent) => onScrub(nativeEvent.locationX / width);
  const lift = () => onScrub(undefined);
  return (
    <Column gap="xs">
      <View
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
      <Inline spread aria-hidden>
        <Text variant="axis">{first}</Text>
        {last !== first && <Text variant="axis">{last}</Text>}
      </Inline>
    </Column>
  );
}

// Touches land on the frame and not on a line, so that their place is measured from its edge.
const styles = StyleSheet.create({ canvas: { pointerEvents: 'box-only' } });
