import { streakOf } from '@tracker/domain/program/schedule/streak';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { wordStreak } from '@tracker/domain/wording/records';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useBottomInset } from '@/components/layout/insets';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { space } from '@/theme/tokens';
import { MacroRings } from './macro-rings';
import { WeekStrip } from './week-strip';

interface TodayFrameProps {
  logbook: Logbook;
  title: string;
  fact: string;
  /** Lets a planned day's circle bring its workout to today. */
  onChoose?: (workoutId: string) => void;
  /** Told how far the page runs on behind the tab bar, when it does. */
  onOverflow?: (excess: number) => void;
  children: ReactNode;
}

/** What Today has whatever the day holds: the streak, the week and the rings. */
export function TodayFrame(props: TodayFrameProps) {
  const { logbook, title, fact, onChoose, onOverflow, children } = props;
  const today = useToday();
  const streak = useMemo(() => streakOf(logbook, today), [logbook, today]);
  const foldLine = useWindowDimensions().height - useBottomInset() - space.sm;
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const excess = layout.y + layout.height - foldLine;
    if (excess > 0) onOverflow?.(excess);
  };
  return (
    <Screen
      title={title}
      fact={fact}
      trailing={
        <Text variant="aside" style={styles.streak}>
          {streak > 0 ? wordStreak(streak) : 'No streak'}
        </Text>
      }
    >
      <View testID="day" style={styles.body} onLayout={measure}>
        <WeekStrip logbook={logbook} today={today} onChoose={onChoose} />
        {children}
        <View style={styles.foot}>
          <MacroRings logbook={logbook} date={today} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  streak: { flexShrink: 0 },
  body: { flexGrow: 1, gap: space.lg },
  foot: { marginTop: 'auto' },
});
