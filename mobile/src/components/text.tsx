import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/theme/theme';
import { maxFontScale, typography, type TextVariant, type Tone } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

const QUIET: readonly TextVariant[] = ['caption', 'axis'];

export const Text = memo(function Text({ variant = 'body', tone, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const color = colors[tone ?? (QUIET.includes(variant) ? 'caption' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale(variant)}
      style={[typography[variant], { color }, style]}
      {...props}
    />
  );
});

/** A run of another colour inside a `Text`, whose type it keeps. */
export function Span({ tone, ...props }: NativeTextProps & { tone: Tone }) {
  const { colors } = useTheme();
  return <NativeText style={{ color: colors[tone] }} {...props} />;
}

/** A heading for screen readers too. Level 1 is the screen's title. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'title' : 'heading'}
      {...props}
    />
  );
}

/** What went wrong, announced as it appears. */
export function ErrorText({ children }: { children?: string }) {
  if (!children) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="caption" tone="danger">
      {children}
    </Text>
  );
}
