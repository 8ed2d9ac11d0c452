import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles } from '@/theme/theme';
import { maxFontScale, typography, type TextVariant, type Tone } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

const QUIET: readonly TextVariant[] = ['aside', 'axis'];

const variants = StyleSheet.create(typography);

const useTones = makeStyles((colors) => ({
  text: { color: colors.text },
  settled: { color: colors.settled },
  caption: { color: colors.caption },
  done: { color: colors.done },
  coach: { color: colors.coach },
  record: { color: colors.record },
  danger: { color: colors.danger },
  page: { color: colors.page },
}));

export function Text({ variant = 'prose', tone, style, ...props }: TextProps) {
  const color = useTones()[tone ?? (QUIET.includes(variant) ? 'caption' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale(variant)}
      style={[variants[variant], color, style]}
      {...props}
    />
  );
}

/** A run of another colour inside a `Text`, whose type it keeps. */
export function Span({ tone, ...props }: NativeTextProps & { tone: Tone }) {
  return <NativeText style={useTones()[tone]} {...props} />;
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
    <Text role="alert" aria-live="assertive" variant="aside" tone="danger">
      {children}
    </Text>
  );
}
