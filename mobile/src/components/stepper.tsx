import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useQuietFill, useTheme } from '@/theme/theme';
import { maxFontScale, radius, size, space, typography } from '@/theme/tokens';
import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Text } from './text';

interface StepperProps extends Omit<FieldProps, 'hideLabel'>, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shown under the number, in place of the label. */
  unit?: string;
  onStep: (direction: 1 | -1) => void;
  ref?: Ref<TextInput>;
}

/** Longer numbers, such as 102.5, step down a size to stay between the buttons. */
const variantFor = (text: string) =>
  text.length <= 3 ? 'title' : text.length <= 4 ? 'value' : 'heading';

/** A number to type over, or to nudge with − and +. */
export function Stepper({ label, unit, hint, error, style, onStep, ...input }: StepperProps) {
  const { colors, scheme } = useTheme();
  const backgroundColor = useQuietFill();
  const borderColor = error ? colors.danger : backgroundColor;
  const variant = variantFor(input.value);
  const step = (direction: 1 | -1) => (
    <IconButton
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      tone="caption"
      onPress={() => onStep(direction)}
      style={[styles.step, direction > 0 ? styles.right : styles.left]}
    />
  );
  return (
    <Field hideLabel {...{ label, hint, error, style }}>
      <View style={[styles.well, { backgroundColor, borderColor }]}>
        {step(-1)}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? unit}
          inputMode="decimal"
          selectTextOnFocus
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScale('title')}
          style={[styles.input, { color: colors.text, fontSize: typography[variant].fontSize }]}
          {...input}
        />
        <Text aria-hidden variant="caption" style={styles.unit}>
          {unit ?? label}
        </Text>
        {step(1)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  well: { paddingVertical: space.sm, borderRadius: radius.surface, borderWidth: size.hairline },
  input: {
    height: size.target,
    marginHorizontal: size.chip,
    padding: 0,
    textAlign: 'center',
    fontWeight: typography.title.fontWeight,
    fontVariant: typography.title.fontVariant,
    letterSpacing: typography.value.letterSpacing,
  },
  unit: { textAlign: 'center' },
  step: { position: 'absolute', top: 0, bottom: 0, zIndex: 1, paddingBottom: size.margin },
  left: { left: 0 },
  right: { right: 0 },
});
