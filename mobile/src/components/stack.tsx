import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 'sm', style, ...props }: StackProps) {
  return <View style={[{ gap: space[gap] }, style]} {...props} />;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Inline({ gap = 'sm', wrap, spread, style, ...props }: InlineProps) {
  return (
    <View
      style={[
        styles.inline,
        { columnGap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
