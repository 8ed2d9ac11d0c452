import type { ReactNode, Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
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
  ref,
}: FieldProps & { children: ReactNode; ref?: Ref<View> }) {
  return (
    <Column ref={ref} gap="xs" style={style}>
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
