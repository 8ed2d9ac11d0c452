import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { lastActivityOf } from '@tracker/domain/session/ending';
import { formatClock } from '@tracker/domain/wording/dates';
import { Touchable } from '@/components/controls/touchable';
import { Backdrop } from '@/components/layout/backdrop';
import { Text } from '@/components/text';
import { size } from '@/theme/tokens';
import { useSecondsSince } from './use-seconds';

/** Three words have to share one line. */
const MOST_TEXT_SCALE = 1.3;

interface Clock {
  logged: LoggedSession;
  isIdle: boolean;
  /** Where the session stands in its program. */
  week: string | undefined;
}

/** The clock of a forgotten session stands at its last set, and goes on from there with the next. */
function Elapsed({ logged, isIdle, week }: Clock) {
  const { startedAt } = logged.session;
  const trainedSec = Math.floor((lastActivityOf(logged) - startedAt) / 1000);
  return (
    <View style={styles.middle}>
      <Text variant="aside" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
        {formatClock(useSecondsSince(startedAt, isIdle ? trainedSec : Infinity))}
      </Text>
      {week && (
        <Text variant="axis" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {week}
        </Text>
      )}
    </View>
  );
}

interface Exits {
  onAbandon: () => void;
  onFinish: () => void;
}

function Bar({ onAbandon, onFinish, ...clock }: Exits & Clock) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Touchable onPress={onAbandon}>
          <Text tone="caption" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            Abandon
          </Text>
        </Touchable>
      </View>
      <Elapsed {...clock} />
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

interface SessionHeaderProps extends Exits, Clock {
  /** Reports the room that content has to leave for it. */
  onHeight: (height: number) => void;
  children: ReactNode;
}

export function SessionHeader({ onHeight, children, ...bar }: SessionHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: top }]}
    >
      <Backdrop />
      <Bar {...bar} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: size.margin },
  middle: { alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
});
