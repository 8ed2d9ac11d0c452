import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { dimmed } from '@/theme/motion';
import { size } from '@/theme/tokens';

type Spoken = Extract<keyof ViewProps, `aria-${string}` | 'role'>;

export interface TouchableProps extends Pick<ViewProps, Spoken | 'testID'> {
  onPress: () => void;
  /** It is meant to be tapped in quick succession, as a stepper is. Others ignore a double tap. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const looks = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: dimmed.pressed },
  disabled: { opacity: dimmed.disabled },
});
