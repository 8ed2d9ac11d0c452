import { View, type ViewProps } from 'react-native';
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
        { flexDirection: 'row', alignItems: 'center', columnGap: space[gap] },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...props}
    />
  );
}
