import { streakOf } from '@tracker/domain/history/streak';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { wordStreak } from '@tracker/domain/wording/records';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { MacroRings } from '@/screens/nutrition/macro-rings';
import { useToday } from '@/state/clock';
import { WeekStrip } from './week-strip';

interface TodayFrameProps {
  logbook: Logbook;
  title: string;
  fact: string;
  onChoose: (workoutId: string) => void;
  children: ReactNode;
}

/** What Today has whatever the day holds: the streak, the week and the rings. */
export function TodayFrame({ logbook, title, fact, onChoose, children }: TodayFrameProps) {
  const today = useToday();
  const streak = useMemo(() => streakOf(logbook, today), [logbook, today]);
  return (
    <Screen
      title={title}
      fact={fact}
      trailing={<Text variant="aside">{streak > 0 ? wordStreak(streak) : 'No streak'}</Text>}
    >
      <WeekStrip logbook={logbook} today={today} onChoose={onChoose} />
      {children}
      <View style={styles.foot}>
        <MacroRings logbook={logbook} date={today} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ foot: { flexGrow: 1, justifyContent: 'flex-end' } });
