import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useQuietFill, useTheme } from '@/theme/theme';
import { radius, size, space, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from '../icon';
import { LockBadge } from './lock-badge';
import { Text } from '../text';
import { Touchable } from './touchable';
import type { TouchableProps } from './touchable.shared';

type ButtonKind = 'primary' | 'done' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  /** A small pill as wide as its label, for use inside a row or a card. */
  compact?: boolean;
  icon?: IconName;
  tone?: Tone;
  locked?: boolean;
  busy?: boolean;
}

const LABEL_TONES: Record<ButtonKind, Tone> = {
  primary: 'page',
  done: 'page',
  secondary: 'text',
  destructive: 'danger',
  text: 'text',
};

export function Button({
  label,
  kind = 'primary',
  compact,
  icon,
  tone = LABEL_TONES[kind],
  locked,
  busy,
  disabled,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const quiet = useQuietFill();
  const fills = { primary: colors.text, done: colors.done, secondary: quiet, destructive: quiet };
  const shape =
    kind === 'text'
      ? undefined
      : [compact ? styles.compact : styles.full, { backgroundColor: fills[kind] }];
  const variant = compact ? 'label' : kind === 'text' ? 'item' : 'action';
  return (
    <Touchable aria-busy={busy} disabled={disabled || busy} {...props}>
      <View style={[styles.content, shape]}>
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant={variant} tone={tone} style={styles.label}>
          {label}
        </Text>
        {locked && <LockBadge tone={tone} />}
      </View>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
  },
  full: { minHeight: size.button, paddingHorizontal: space.xl, paddingVertical: space.sm },
  compact: { minHeight: size.chip, paddingHorizontal: space.lg, paddingVertical: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center' },
});
