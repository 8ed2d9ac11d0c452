import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { formatClock } from '@tracker/domain/wording/dates';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Button } from '@/components/controls/button';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import type { Countdown } from '@/screens/session/screen-state';
import { useIsCramped } from '@/screens/session/use-cramped';
import { useSecondsSince } from '@/screens/session/use-seconds';
import { space } from '@/theme/tokens';
import { useHold } from './use-hold';
import { useRest } from './use-rest';

const EXTRA_SEC = 15;
const QUIET = { kind: 'secondary', compact: true } as const;

interface TimerProps {
  label: string;
  value: string;
  isOver: boolean;
  /** Of the time that is left. */
  share: number;
  children: ReactNode;
}

function Timer({ label, value, isOver, share, children }: TimerProps) {
  const isCramped = useIsCramped();
  return (
    <View style={[styles.timer, !isCramped && styles.roomy]}>
      <Inline style={styles.line}>
        <View accessible role="timer" aria-label={`${label}, ${value}`} style={styles.clock}>
          {!isCramped && <Text variant="aside">{label}</Text>}
          <Text variant="reading" tone={isOver ? 'done' : 'text'}>
            {value}
          </Text>
        </View>
        {children}
      </Inline>
      <ProgressBar label="Time left" share={share} />
    </View>
  );
}

export function RestTimer({ sessionId, rest }: { sessionId: string; rest: Countdown }) {
  const { setId, startedAt, endsAt } = rest;
  const { extend, stop } = useRest(sessionId);
  const secondsLeft = -useSecondsSince(endsAt, 0);
  const isOver = secondsLeft === 0;
  const [label, value] = isOver ? ['Rest over', 'Go'] : ['Rest', formatClock(secondsLeft)];
  return (
    <Timer {...{ label, value, isOver }} share={(secondsLeft * 1000) / (endsAt - startedAt)}>
      <Button
        {...QUIET}
        repeats
        label={`+${EXTRA_SEC} s`}
        onPress={() => extend(setId, EXTRA_SEC)}
      />
      <Button {...QUIET} label={isOver ? 'Hide' : 'Skip'} onPress={stop} />
    </Timer>
  );
}

export function HoldTimer({ sessionId, hold }: { sessionId: string; hold: Countdown }) {
  const { stop } = useHold(sessionId);
  const seconds = (hold.endsAt - hold.startedAt) / 1000;
  const secondsLeft = -useSecondsSince(hold.endsAt, 0);
  const isOver = secondsLeft === 0;
  const [label, value] =
    secondsLeft > seconds
      ? ['Get ready', String(secondsLeft - seconds)]
      : [isOver ? 'Time is up' : 'Time left', formatClock(secondsLeft)];
  return (
    <Timer {...{ label, value, isOver }} share={Math.min(1, secondsLeft / Math.max(1, seconds))}>
      <Button {...QUIET} label={isOver ? 'Hide' : 'Stop'} onPress={stop} />
    </Timer>
  );
}

const styles = StyleSheet.create({
  timer: { gap: space.xs },
  roomy: { marginVertical: space.xs },
  line: { alignItems: 'flex-end' },
  clock: { flex: 1, paddingBottom: space.xs },
});
