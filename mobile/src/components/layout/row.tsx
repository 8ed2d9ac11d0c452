import { unbroken } from '@tracker/domain/wording/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '@/theme/tokens';
import { Icon } from '../icon';
import { LockBadge } from '../controls/lock-badge';
import { Text, type TextProps } from '../text';
import { Touchable } from '../controls/touchable';
import type { TouchableProps } from '../controls/touchable.shared';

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

const wrappable = (text: ReactNode) => (typeof text === 'string' ? unbroken(text) : text);

/** Lists draw many rows, so a line with one text goes without a view around it. */
function line(look: Pick<TextProps, 'variant' | 'tone'>, start: ReactNode, end: ReactNode) {
  if (end === undefined) return <Text {...look}>{wrappable(start)}</Text>;
  return (
    <View style={styles.line}>
      <Text {...look} style={styles.start}>
        {wrappable(start)}
      </Text>
      <Text variant={look.variant} style={styles.end}>
        {wrappable(end)}
      </Text>
    </View>
  );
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
        {line({ variant: 'item', tone }, title, isCentred ? undefined : value)}
        {(subtitle !== undefined || detail !== undefined) &&
          line({ variant: 'aside', tone: subtitleTone }, subtitle, detail)}
      </View>
      {value !== undefined && isCentred && (
        <Text variant="item" style={styles.end}>
          {value}
        </Text>
      )}
      {accessory}
      {locked && <LockBadge />}
      {chevron && <Icon name="chevron-forward" size={16} tone="caption" />}
    </>
  );
  const style = [styles.main, trailing ? styles.start : undefined];
  const main = onPress ? (
    <Touchable style={style} onPress={onPress} {...props}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style} testID={props.testID}>
      {content}
    </View>
  );
  if (!trailing) return main;
  return (
    <View style={styles.row}>
      {main}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: {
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
