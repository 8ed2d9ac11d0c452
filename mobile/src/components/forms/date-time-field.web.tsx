import { useQuietFill, useTheme } from '@/theme/theme';
import { radius, size, space, typography } from '@/theme/tokens';
import type { DateTimeFieldProps } from './date-time-field.types';
import { Field } from './field';

export function DateTimeField({ mode, value, onChange, max, ...field }: DateTimeFieldProps) {
  const { colors, scheme } = useTheme();
  const backgroundColor = useQuietFill();
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        max={max}
        // A half-edited value reads as empty, and the last whole one stands.
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          boxSizing: 'border-box',
          minHeight: size.button,
          paddingInline: space.lg,
          border: 'none',
          borderRadius: radius.surface,
          backgroundColor,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
          fontSize: typography.prose.fontSize,
        }}
      />
    </Field>
  );
}
