import { formatClock } from '@tracker/domain/wording/dates';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';
import type { Rest } from '../screen-state';
import { useIsCramped } from '../use-cramped';
import { useRest } from './use-rest';
import { useSecondsSince } from '../use-seconds';

const EXTRA_SEC = 15;
const QUIET = { kind: 'secondary', compact: true } as const;

export function RestTimer({ sessionId, rest }: { sessionId: string; rest: Rest }) {
  const { setId, startedAt, endsAt } = rest;
  const { extend, stop } = useRest(sessionId);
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
        <Button
          {...QUIET}
          repeats
          label={`+${EXTRA_SEC} s`}
          onPress={() => extend(setId, EXTRA_SEC)}
        />
        <Button {...QUIET} label={isOver ? 'Hide' : 'Skip'} onPress={stop} />
      </Inline>
      <ProgressBar label="Time left" share={(secondsLeft * 1000) / (endsAt - startedAt)} />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { gap: space.xs },
  roomy: { marginVertical: space.xs },
  line: { alignItems: 'flex-end' },
  clock: { flex: 1, paddingBottom: space.xs },
});
