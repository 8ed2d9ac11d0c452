import type { Session } from '@tracker/domain/schema/session';
import { formatClock } from '@tracker/domain/wording/dates';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/layout/backdrop';
import { Text } from '@/components/text';
import { Touchable } from '@/components/controls/touchable';
import { size } from '@/theme/tokens';
import { useSecondsSince } from './use-seconds';

/** Three words have to share one line. */
const MOST_TEXT_SCALE = 1.3;

function Elapsed({ since }: { since: number }) {
  return (
    <Text variant="aside" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
      {formatClock(useSecondsSince(since))}
    </Text>
  );
}

interface Exits {
  onAbandon: () => void;
  onFinish: () => void;
}

function Bar({ startedAt, onAbandon, onFinish }: Exits & { startedAt: number }) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Touchable onPress={onAbandon}>
          <Text tone="caption" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            Abandon
          </Text>
        </Touchable>
      </View>
      <Elapsed since={startedAt} />
      <View style={[styles.side, styles.end]}>
        <Touchable onPress={onFinish}>
          <Text variant="action" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            Finish
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

interface SessionHeaderProps extends Exits {
  session: Session;
  /** Reports the room that content has to leave for it. */
  onHeight: (height: number) => void;
  children: ReactNode;
}

export function SessionHeader({
  session,
  onAbandon,
  onFinish,
  onHeight,
  children,
}: SessionHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: top }]}
    >
      <Backdrop />
      <Bar startedAt={session.startedAt} onAbandon={onAbandon} onFinish={onFinish} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: size.margin },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
});
