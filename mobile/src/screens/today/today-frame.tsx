import { streakOf } from '@tracker/domain/program/schedule/streak';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { wordStreak } from '@tracker/domain/wording/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { MacroRings } from './macro-rings';
import { WeekStrip } from './week-strip';

interface TodayFrameProps {
  logbook: Logbook;
  title: string;
  fact: string;
  /** Lets a planned day's circle bring its workout to today. */
  onChoose?: (workoutId: string) => void;
  /** Pinned at the thumb, so that a workout of any length leaves them in view. */
  actions: ReactNode;
  children: ReactNode;
}

/** What Today has whatever the day holds: the streak, the week and the rings. */
export function TodayFrame(props: TodayFrameProps) {
  const { logbook, title, fact, onChoose, actions, children } = props;
  const today = useToday();
  const streak = streakOf(logbook, today);
  return (
    <Screen
      title={title}
      fact={fact}
      footer={actions}
      trailing={
        <Text variant="aside" style={styles.streak}>
          {streak > 0 ? wordStreak(streak) : 'No streak'}
        </Text>
      }
    >
      <WeekStrip logbook={logbook} today={today} onChoose={onChoose} />
      {children}
      <View style={styles.foot}>
        <MacroRings logbook={logbook} date={today} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  streak: { flexShrink: 0 },
  foot: { marginTop: 'auto' },
});
