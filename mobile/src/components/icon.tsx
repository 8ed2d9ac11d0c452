import Ionicons from '@expo/vector-icons/Ionicons';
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

const UNNAMED = { 'aria-hidden': true };

export function Icon({ name, size = 20, tone = 'text', label }: IconProps) {
  const { colors } = useTheme();
  const naming = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : UNNAMED;
  return <Ionicons {...naming} name={name} size={size} color={colors[tone]} />;
}
