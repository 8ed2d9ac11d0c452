import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { lastActivityOf } from '@tracker/domain/session/ending';
import { isUntimed } from '@tracker/domain/session/times';
import { formatClock, formatDay } from '@tracker/domain/wording/dates';
import { Touchable } from '@/components/controls/touchable';
import { Backdrop } from '@/components/layout/backdrop';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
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
function Elapsed({ logged, isIdle }: Omit<Clock, 'week'>) {
  const { startedAt } = logged.session;
  const trainedSec = Math.floor((lastActivityOf(logged) - startedAt) / 1000);
  return formatClock(useSecondsSince(startedAt, isIdle ? trainedSec : Infinity));
}

function When({ week, ...clock }: Clock) {
  const { session } = clock.logged;
  const today = useToday();
  return (
    <View style={styles.middle}>
      <Text variant="aside" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
        {isUntimed(session) ? formatDay(session.date, today) : <Elapsed {...clock} />}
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
      <When {...clock} />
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
