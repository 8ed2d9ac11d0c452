import { formatClock } from '@tracker/domain/wording/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';
import type { Rest } from '../place';
import { useIsCramped } from '../use-cramped';
import { useRest } from './use-rest';
import { useSecondsSince } from '../use-seconds';

const EXTRA_SEC = 15;

interface CountdownProps {
  rest: Rest;
  /** The buttons are made outside, so that a tick does not draw them again. */
  buttons: Record<'extend' | 'skip' | 'dismiss', ReactNode>;
}

function Countdown({ rest: { startedAt, endsAt }, buttons }: CountdownProps) {
  const secondsLeft = -useSecondsSince(endsAt, 0);
  const isCramped = useIsCramped();
  const isOver = secondsLeft === 0;
  const [label, value] = isOver ? ['Rest over', 'Go'] : ['Rest', formatClock(secondsLeft)];
  return (
    <View style={[styles.timer, !isCramped && styles.roomy]}>
      <Inline style={styles.line}>
        <View accessible role="timer" aria-label={`${label}, ${value}`} style={styles.clock}>
          {!isCramped && <Text variant="aside">{label}</Text>}
          <Text variant="reading" tone={isOver ? 'done' : 'text'}>
            {value}
          </Text>
        </View>
        {buttons.extend}
        {isOver ? buttons.dismiss : buttons.skip}
      </Inline>
      <ProgressBar label="Time left" share={(secondsLeft * 1000) / (endsAt - startedAt)} />
    </View>
  );
}

export function RestTimer({ sessionId, rest }: { sessionId: string; rest: Rest }) {
  const { extend, stop } = useRest(sessionId);
  const quiet = { kind: 'secondary', compact: true } as const;
  const buttons = {
    extend: (
      <Button {...quiet} label={`+${EXTRA_SEC} s`} onPress={() => extend(rest.setId, EXTRA_SEC)} />
    ),
    skip: <Button {...quiet} label="Skip" onPress={stop} />,
    dismiss: <Button {...quiet} label="Hide" onPress={stop} />,
  };
  return <Countdown rest={rest} buttons={buttons} />;
}

const styles = StyleSheet.create({
  timer: { gap: space.xs },
  roomy: { marginVertical: space.xs },
  line: { alignItems: 'flex-end' },
  clock: { flex: 1, paddingBottom: space.xs },
});
