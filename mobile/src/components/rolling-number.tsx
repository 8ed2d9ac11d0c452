import { formatNumber } from '@tracker/domain/wording/numbers';
import { NumberFlow } from 'number-flow-react-native';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { MOTION_MS } from '@/theme/motion';
import { useTheme } from '@/theme/theme';
import { maxFontScale, typography, type TextVariant } from '@/theme/tokens';

interface RollingNumberProps {
  value: number;
  decimals?: number;
  variant?: TextVariant;
}

const TIMING = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

/** A number whose digits roll as it changes. Every digit is drawn, so it is read by its label. */
export function RollingNumber({ value, decimals = 0, variant = 'figure' }: RollingNumberProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { fontSize, fontWeight, fontVariant } = typography[variant];
  const style = {
    // Unless it is named, a browser measures the digits in another font than it draws them in.
    fontFamily: 'System',
    // The library takes no cap on the system's text size, so the size makes up for the excess.
    fontSize: fontSize * Math.min(1, maxFontScale(variant) / fontScale),
    fontWeight,
    fontVariant,
    color: colors.text,
  };
  return (
    <View accessible role="img" aria-label={formatNumber(value, decimals)}>
      <View aria-hidden>
        <NumberFlow
          style={style}
          format={{ maximumFractionDigits: decimals }}
          value={value}
          locales="en-US"
          spinTiming={TIMING}
          transformTiming={TIMING}
          opacityTiming={TIMING}
        />
      </View>
    </View>
  );
}
