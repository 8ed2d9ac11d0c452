import { formatClock } from '@tracker/domain/wording/dates';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';
import type { Place, Rest } from './place';
import { useIsCramped } from './use-cramped';
import { useRest } from './use-rest';
import { useSecondsSince } from './use-seconds';

const EXTRA_SEC = 15;

/** The only part that is drawn again each second. */
function Countdown({ startedAt, endsAt }: Rest) {
  const secondsLeft = -useSecondsSince(endsAt, 0);
  const isCramped = useIsCramped();
  const isOver = secondsLeft === 0;
  const [label, value] = isOver ? ['Rest over', 'Go'] : ['Rest', formatClock(secondsLeft)];
  return (
    <>
      <View
        accessible
        role="timer"
        aria-label={`${label}, ${value}`}
        style={isCramped ? styles.inline : styles.stacked}
      >
        {!isCramped && <Text variant="caption">{label}</Text>}
        <Text variant="value" tone={isOver ? 'done' : 'text'}>
          {value}
        </Text>
      </View>
      <ProgressBar label="Time left" share={(secondsLeft * 1000) / (endsAt - startedAt)} />
    </>
  );
}

export function RestTimer({ place, rest }: { place: Place; rest: Rest }) {
  const { extend, stop } = useRest(place);
  return (
    <View style={styles.timer}>
      <Countdown {...rest} />
      <View style={styles.buttons}>
        <Button
          compact
          kind="secondary"
          label={`+${EXTRA_SEC} s`}
          onPress={() => extend(rest.setId, EXTRA_SEC)}
        />
        <Button compact kind="secondary" label="Skip" onPress={stop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { gap: space.sm, marginBottom: space.xs },
  stacked: { alignSelf: 'flex-start' },
  inline: { alignSelf: 'flex-start', marginTop: space.xxs },
  buttons: {
    position: 'absolute',
    right: 0,
    bottom: space.sm,
    flexDirection: 'row',
    gap: space.sm,
  },
});
