import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useTheme } from '@/theme/theme';
import { LINE, plotter, polylineOf } from './plot';

const FRAME = { width: 72, height: 24, inset: 2 };

/** The shape of some figures, oldest first. The text beside it says what they are. */
export function Sparkline({ values }: { values: readonly number[] }) {
  const { colors } = useTheme();
  const data = values.map((y, x) => ({ x, y }));
  return (
    <View aria-hidden>
      <Svg width={FRAME.width} height={FRAME.height}>
        <Polyline
          {...LINE}
          points={polylineOf(data.map(plotter(data, FRAME)))}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}
