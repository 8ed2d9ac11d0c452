import { formatNumber } from '@tracker/domain/wording/numbers';
import { NumberFlow } from 'number-flow-react-native';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { typography, type TextVariant, type Tone } from '@/theme/tokens';

interface RollingNumberProps {
  value: number;
  decimals?: number;
  variant?: TextVariant;
  tone?: Tone;
}

/** A number whose digits roll as it changes. Every digit is drawn, so it is read by its label. */
export function RollingNumber({
  value,
  decimals = 0,
  variant = 'figure',
  tone = 'text',
}: RollingNumberProps) {
  const { colors } = useTheme();
  const { fontSize, fontWeight, fontVariant } = typography[variant];
  return (
    <View accessible role="img" aria-label={formatNumber(value, decimals)}>
      <View aria-hidden>
        <NumberFlow
          value={value}
          locales="en-US"
          format={{ maximumFractionDigits: decimals }}
          style={{ fontSize, fontWeight, fontVariant, color: colors[tone] }}
        />
      </View>
    </View>
  );
}
