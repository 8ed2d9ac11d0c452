import { formatNumber } from '@tracker/domain/wording/numbers';
import { NumberFlow } from 'number-flow-react-native';
import { useDeferredValue, useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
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

/**
 * A number whose digits roll as it changes. Until it first does it is plain text, since each digit's
 * reel is ten animated views. Every digit of a reel is drawn, so the number is read by its label.
 */
export function RollingNumber({ value, decimals = 0, variant = 'figure' }: RollingNumberProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [first] = useState(value);
  const [hasReels, setHasReels] = useState(false);
  if (!hasReels && value !== first) setHasReels(true);
  // New reels start at the first value, so that they have one to roll from.
  const canRoll = useDeferredValue(hasReels);
  const text = formatNumber(value, decimals);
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
    <View accessible role="img" aria-label={text}>
      <View aria-hidden>
        {hasReels ? (
          <NumberFlow
            style={style}
            format={{ maximumFractionDigits: decimals }}
            value={canRoll ? value : first}
            locales="en-US"
            spinTiming={TIMING}
            transformTiming={TIMING}
            opacityTiming={TIMING}
          />
        ) : (
          <Text style={style}>{text}</Text>
        )}
      </View>
    </View>
  );
}
