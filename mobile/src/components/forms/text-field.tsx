import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useQuietFill, useTheme } from '@/theme/theme';
import { maxFontScale, radius, size, space, typography } from '@/theme/tokens';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit after the text. */
  suffix?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  suffix,
  icon,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const backgroundColor = useQuietFill();
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colors.danger : focused ? colors.text : backgroundColor;
  return (
    <Field {...{ label, hideLabel, hint, error, style }}>
      <View style={[styles.box, { backgroundColor, borderColor }]}>
        {icon && <Icon name={icon} size={18} tone="caption" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? suffix}
          placeholderTextColor={colors.caption}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScale('prose')}
          style={[styles.input, { color: colors.text }]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix && <Text tone="caption">{suffix}</Text>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.surface,
    borderWidth: size.hairline,
  },
  // The box's border shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2 * size.hairline,
    paddingVertical: space.md,
    fontSize: typography.prose.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
