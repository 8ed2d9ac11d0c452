import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { rackOf } from '@tracker/domain/logbook/settings';
import type { SetLog } from '@tracker/domain/schema/session';
import { nextExercise } from '@tracker/domain/session/order';
import { wordPlates } from '@tracker/domain/session/wording';
import { formatClock } from '@tracker/domain/wording/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/icon';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/controls/touchable';
import { space } from '@/theme/tokens';
import { Prompt } from './prompts';
import { RestSheet } from '../rest/rest-sheet';
import { RestTimer } from '../rest/rest-timer';
import { SetFields } from './set-fields';
import { numberOf, type ExerciseView } from '../exercise/exercise-view';
import type { Logging } from './use-logging';
import { useTurns } from '../exercise/use-turns';

interface ControlsProps {
  view: ExerciseView;
  logging: Logging;
  onFinish: () => void;
}

function SetControls({
  view,
  row,
  logging,
}: {
  view: ExerciseView;
  row: SetLog;
  logging: Logging;
}) {
  const [isEditingRest, setEditingRest] = useState(false);
  return (
    <>
      <SetFields view={view} row={row} wasRefused={logging.refusedId === row.id} />
      <Inline style={styles.facts}>
        <Text variant="aside" style={styles.plates}>
          {wordPlates(row.weightKg, view.exercise, rackOf(view.logbook))}
        </Text>
        <Touchable onPress={() => setEditingRest(true)} style={styles.rest}>
          <Text variant="aside">Rest {formatClock(row.restSec)}</Text>
          <Icon name="chevron-forward" size={14} tone="caption" />
        </Touchable>
      </Inline>
      {isEditingRest && <RestSheet view={view} row={row} onClose={() => setEditingRest(false)} />}
    </>
  );
}

/** One button in one spot, whatever comes next. */
function MainButton({ view, logging, onFinish }: ControlsProps) {
  const { logbook, logged, screenState, current } = view;
  const { show } = useTurns(screenState.sessionId);
  const button = (kind: 'primary' | 'done', label: string, act: () => void) => (
    <Button kind={kind} label={label} onPress={act} />
  );
  if (current) {
    const set = `set ${numberOf(view, current)}`;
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

/** All that is used between sets, at the thumb. It grows upwards, so the button never moves. */
export function SessionControls(props: ControlsProps) {
  const { view, logging } = props;
  const { current, screenState } = view;
  return (
    <>
      <Prompt view={view} />
      {screenState.rest && <RestTimer sessionId={screenState.sessionId} rest={screenState.rest} />}
      {current && <SetControls view={view} row={current} logging={logging} />}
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
