import { Pressable } from 'react-native';
import { onTap } from './double-tap';
import { looks, type TouchableProps } from './touchable.shared';

/** Anything that can be tapped: a button by default, a thumb's size, and dimmed while pressed. */
export function Touchable({ style, disabled, onPress, repeats, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onTap(onPress, repeats)}
      style={({ pressed }) => [
        looks.target,
        style,
        pressed && looks.pressed,
        disabled && looks.disabled,
      ]}
      {...props}
    />
  );
}
