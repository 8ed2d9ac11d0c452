import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { useQuietFill, useTheme } from '@/theme/theme';
import { maxFontScale, radius, size, space, typography } from '@/theme/tokens';
import { IconButton } from './button';
import { Field, type FieldProps } from '../forms/field';
import { Text } from '../text';

interface StepperProps extends Omit<FieldProps, 'hideLabel'>, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shown under the number, in place of the label. */
  unit?: string;
  onStep: (direction: 1 | -1) => void;
  ref?: Ref<TextInput>;
}

/** Widths in ems of a bold tabular figure and of the decimal mark. */
const FIGURE = 0.64;
const MARK = 0.28;

/** The largest type in which a number, such as 102.5, stays between the buttons. */
function variantFor(text: string, room: number) {
  const figures = text.replace(/[.,]/g, '').length;
  const ems = figures * FIGURE + (text.length - figures) * MARK;
  const fits = (variant: 'title' | 'reading') => ems * typography[variant].fontSize <= room;
  return fits('title') ? 'title' : fits('reading') ? 'reading' : 'heading';
}

/** A number to type over, or to nudge with − and +. */
export function Stepper({ label, unit, hint, error, style, onStep, ...input }: StepperProps) {
  const { colors, scheme } = useTheme();
  const backgroundColor = useQuietFill();
  const borderColor = error ? colors.danger : backgroundColor;
  const [width, setWidth] = useState(Infinity);
  const scale = Math.min(useWindowDimensions().fontScale, maxFontScale('title'));
  const variant = variantFor(input.value, width / scale);
  const step = (direction: 1 | -1) => (
    <IconButton
      repeats
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      tone="caption"
      onPress={() => onStep(direction)}
      style={direction > 0 ? styles.increase : styles.decrease}
    />
  );
  return (
    <Field hideLabel {...{ label, hint, error, style }}>
      <View style={[styles.box, { backgroundColor, borderColor }]}>
        {step(-1)}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? unit}
          inputMode="decimal"
          selectTextOnFocus
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScale('title')}
          style={[styles.input, { color: colors.text, fontSize: typography[variant].fontSize }]}
          {...input}
        />
        <Text aria-hidden variant="aside" style={styles.unit}>
          {unit ?? label}
        </Text>
        {step(1)}
      </View>
    </Field>
  );
}

const STEP = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  zIndex: 1,
  paddingBottom: size.margin,
} as const;

const styles = StyleSheet.create({
  box: { paddingVertical: space.sm, borderRadius: radius.surface, borderWidth: size.hairline },
  input: {
    height: size.target,
    marginHorizontal: size.chip,
    padding: 0,
    textAlign: 'center',
    fontWeight: typography.title.fontWeight,
    fontVariant: typography.title.fontVariant,
    letterSpacing: typography.reading.letterSpacing,
  },
  unit: { textAlign: 'center' },
  decrease: { ...STEP, left: 0 },
  increase: { ...STEP, right: 0 },
});
