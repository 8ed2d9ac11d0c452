import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { rackOf } from '@tracker/domain/logbook/settings';
import type { SetLog } from '@tracker/domain/schema/session';
import { nextExercise } from '@tracker/domain/session/order';
import { wordPlates } from '@tracker/domain/session/wording';
import { formatClock } from '@tracker/domain/wording/dates';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/icon';
import { memoPressable } from '@/components/controls/memo-pressable';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/controls/touchable';
import { space } from '@/theme/tokens';
import { Prompt } from './prompts';
import { RestSheet } from '../rest/rest-sheet';
import { RestTimer } from '../rest/rest-timer';
import { SetFields } from './set-fields';
import { numberOf, type Stage } from './stage';
import type { Logging } from './use-logging';
import type { Pause } from './use-pause';
import { useTurns } from '../exercise/use-turns';

interface ControlsProps {
  stage: Stage;
  logging: Logging;
  pause: Pause;
  onFinish: () => void;
}

interface RestButtonProps {
  seconds: number;
  onPress: () => void;
}

const RestButton = memoPressable(function RestButton({ seconds, onPress }: RestButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.rest}>
      <Text variant="aside">Rest {formatClock(seconds)}</Text>
      <Icon name="chevron-forward" size={14} tone="caption" />
    </Touchable>
  );
});

function SetControls({ stage, row, logging }: { stage: Stage; row: SetLog; logging: Logging }) {
  const [isEditingRest, setEditingRest] = useState(false);
  return (
    <>
      <SetFields stage={stage} row={row} wasRefused={logging.refusedId === row.id} />
      <Inline style={styles.facts}>
        <Text variant="aside" style={styles.plates}>
          {wordPlates(row.weightKg, stage.exercise, rackOf(stage.logbook))}
        </Text>
        <RestButton seconds={row.restSec} onPress={() => setEditingRest(true)} />
      </Inline>
      {isEditingRest && <RestSheet stage={stage} row={row} onClose={() => setEditingRest(false)} />}
    </>
  );
}

/** One button in one place, whatever comes next. */
function MainButton({ stage, logging, pause, onFinish }: ControlsProps) {
  const { logbook, logged, place, current } = stage;
  const { show } = useTurns(place.sessionId);
  const button = (kind: 'primary' | 'done', label: string, act: () => void) => (
    <Button kind={kind} label={label} onPress={() => pause.isBounce() || act()} />
  );
  if (current) {
    const set = `set ${numberOf(stage, current)}`;
    const submit = () => logging.submit(current);
    return current.validated
      ? button('primary', `Save ${set}`, submit)
      : button('done', `Validate ${set}`, submit);
  }
  const next = nextExercise(logged)?.entry;
  if (!next) return button('done', 'Finish session', onFinish);
  const { name } = exerciseOf(logbook, next.exerciseId);
  return button('primary', `Go to ${name}`, () => show(next.key));
}

const AfterSet = memo(function AfterSet({ stage }: { stage: Stage }) {
  const { place } = stage;
  return (
    <>
      <Prompt stage={stage} />
      {place.rest && <RestTimer sessionId={place.sessionId} rest={place.rest} />}
    </>
  );
});

/** All that is used between sets, at the thumb. It grows upwards, so the button never moves. */
export function SessionControls(props: ControlsProps) {
  const { stage, logging } = props;
  const { current } = stage;
  // A frame behind, so that the set's own check is drawn first.
  const settled = useDeferredValue(stage);
  return (
    <>
      <AfterSet stage={settled} />
      {current && <SetControls stage={stage} row={current} logging={logging} />}
      <MainButton {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  // The rest button's target is the whole gap between the fields and the button.
  facts: { marginVertical: -space.sm },
  plates: { flex: 1, paddingVertical: space.xs },
  rest: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
