import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme';
import type { Tone } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something which the text beside it does not. */
  label?: string;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'text', label }: IconProps) {
  const { colors } = useTheme();
  const glyph = <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
});
