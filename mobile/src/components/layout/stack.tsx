import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof space;
}

/** Written out as a style sheet, which a browser resolves once, and not at each draw. */
const gapsAs = (property: 'gap' | 'columnGap') =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { [property]: gap }])),
  );

const GAPS = gapsAs('gap');
const COLUMN_GAPS = gapsAs('columnGap');

export function Column({ gap = 'sm', style, ...props }: StackProps) {
  return <View style={[GAPS[gap], style]} {...props} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Inline({ gap = 'sm', wrap, spread, style, ...props }: InlineProps) {
  return (
    <View
      style={[styles.inline, COLUMN_GAPS[gap], wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
