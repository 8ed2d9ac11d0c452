import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column } from '../layout/stack';
import { ErrorText, Text } from '../text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, as in a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. The control names itself. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Text aria-hidden variant="aside">
          {label}
        </Text>
      )}
      {children}
      {error ? <ErrorText>{error}</ErrorText> : hint ? <Text variant="aside">{hint}</Text> : null}
    </Column>
  );
}
