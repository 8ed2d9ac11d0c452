import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/theme/tokens';
import { Column } from './stack';
import { Text } from '../text';

interface EmptyProps {
  title: string;
  /** What to do next. */
  message?: string;
  /** A button that does it. */
  children?: ReactNode;
}

export function Empty({ title, message, children }: EmptyProps) {
  return (
    <Column gap="lg" style={{ paddingVertical: space.xl }}>
      <View style={{ gap: space.xs }}>
        <Text variant="intro">{title}</Text>
        {message && <Text tone="caption">{message}</Text>}
      </View>
      {children}
    </Column>
  );
}
