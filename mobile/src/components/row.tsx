import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme/tokens';
import { Icon } from './icon';
import { LockBadge } from './lock-badge';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style' | 'onPress'> {
  title: ReactNode;
  subtitle?: ReactNode;
  value?: ReactNode;
  /** A caption under the value. */
  detail?: ReactNode;
  tone?: Tone;
  subtitleTone?: Tone;
  leading?: ReactNode;
  /** Drawn at the end, as part of the row: a mark or a sparkline. */
  accessory?: ReactNode;
  /** A control of its own at the end, outside the row's tap. */
  trailing?: ReactNode;
  chevron?: boolean;
  locked?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  value,
  detail,
  tone,
  subtitleTone,
  leading,
  accessory,
  trailing,
  chevron,
  locked,
  onPress,
  ...props
}: RowProps) {
  // A lone value lines up with the chevron beside it.
  const isCentred = chevron && detail === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="row" tone={tone} style={styles.start}>
            {title}
          </Text>
          {value !== undefined && !isCentred && (
            <Text variant="row" style={styles.end}>
              {value}
            </Text>
          )}
        </View>
        {(subtitle !== undefined || detail !== undefined) && (
          <View style={styles.line}>
            <Text variant="caption" tone={subtitleTone} style={styles.start}>
              {subtitle}
            </Text>
            {detail !== undefined && (
              <Text variant="caption" style={styles.end}>
                {detail}
              </Text>
            )}
          </View>
        )}
      </View>
      {value !== undefined && isCentred && (
        <Text variant="row" style={styles.end}>
          {value}
        </Text>
      )}
      {accessory}
      {locked && <LockBadge />}
      {chevron && <Icon name="chevron-forward" size={16} tone="caption" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.main} onPress={() => onPress()} {...props}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main} testID={props.testID}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target + space.xs,
    paddingVertical: space.md,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', gap: space.md },
  start: { flex: 1 },
  end: { maxWidth: '62%', textAlign: 'right' },
});
