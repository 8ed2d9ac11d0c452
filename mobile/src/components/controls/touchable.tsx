import { Pressable } from 'react-native';
import { looks, type TouchableProps } from './touchable.shared';

/** Anything that can be tapped: a button by default, a thumb's size, and dimmed while pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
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
