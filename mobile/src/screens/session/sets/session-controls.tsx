import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { usesBar } from '@tracker/domain/loads/plates';
import { measureOf } from '@tracker/domain/prescription/amount';
import type { SetLog } from '@tracker/domain/schema/session';
import { nextExercise } from '@tracker/domain/session/exercises/order';
import { effortScaleFor, wordEffort } from '@tracker/domain/session/sets/effort';
import { isUntimed } from '@tracker/domain/session/times';
import { wordOpenSet } from '@tracker/domain/session/wording/rows';
import { wordPlates } from '@tracker/domain/session/wording/wording';
import { formatClock } from '@tracker/domain/wording/dates';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icon';
import { Inline } from '@/components/layout/stack';
import { Text } from '@/components/text';
import { AddExercise } from '@/screens/session/exercise/add-exercise';
import { numberOf, type ExerciseView } from '@/screens/session/exercise/exercise-view';
import { useTurns } from '@/screens/session/exercise/use-turns';
import { RestSheet } from '@/screens/session/rest/rest-sheet';
import { HoldTimer, RestTimer } from '@/screens/session/rest/rest-timer';
import { useHold } from '@/screens/session/rest/use-hold';
import { BarSheet } from '@/screens/settings/bar-sheet';
import { size, space } from '@/theme/tokens';
import { EffortSheet } from './effort';
import { Prompt } from './prompts';
import { SetFields } from './set-fields';
import type { Logging } from './use-logging';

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
  const { logbook, exercise, screenState } = view;
  const [sheet, setSheet] = useState<'rest' | 'effort' | 'bar'>();
  const hold = useHold(screenState.sessionId);
  const onClose = () => setSheet(undefined);
  const isToLift = !row.validated && !isUntimed(view.logged.session);
  const isToTime = isToLift && measureOf(row) === 'seconds' && !screenState.hold;
  const plates = wordPlates(logbook, exercise, row.weightKg);
  const aims = wordOpenSet(logbook, view.performance, row);
  const effort =
    row.repsLeft === undefined
      ? 'Effort'
      : wordEffort(row.repsLeft, effortScaleFor(logbook, view.performance, row));
  return (
    <>
      {isToTime && (
        <Button
          kind="secondary"
          icon="timer-outline"
          label="Start countdown"
          onPress={() => hold.start(row, exercise.name)}
        />
      )}
      {aims && (
        <Text variant="aside" tone="settled">
          {aims}
        </Text>
      )}
      <SetFields view={view} row={row} wasRefused={logging.refusedId === row.id} />
      <Inline style={styles.facts}>
        <View style={styles.plates}>
          {usesBar(exercise) ? (
            <Touchable onPress={() => setSheet('bar')}>
              <Text variant="aside">{plates ?? 'Set the bar weight'}</Text>
            </Touchable>
          ) : (
            <Text variant="aside">{plates}</Text>
          )}
        </View>
        {(row.validated || isToLift) && (
          <Touchable
            onPress={() => setSheet(row.validated ? 'effort' : 'rest')}
            style={styles.rest}
          >
            <Text variant="aside">
              {row.validated ? effort : `Rest ${formatClock(row.restSec)}`}
            </Text>
            <Icon name="chevron-forward" size={14} tone="caption" />
          </Touchable>
        )}
      </Inline>
      {sheet === 'rest' && <RestSheet view={view} row={row} onClose={onClose} />}
      {sheet === 'bar' && <BarSheet exercise={exercise} onClose={onClose} />}
      {sheet === 'effort' && <EffortSheet view={view} set={row} onClose={onClose} />}
    </>
  );
}

/** Without a plan, the end of an exercise is where the next is chosen. */
function NextExercise({ logged }: Pick<ExerciseView, 'logged'>) {
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <Button kind="secondary" icon="add" label="Add exercise" onPress={() => setAdding(true)} />
      {isAdding && <AddExercise logged={logged} onClose={() => setAdding(false)} />}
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
  const { logged, current, screenState } = view;
  const isAtOpenEnd = logged.session.unplanned && !current && !nextExercise(logged);
  return (
    <>
      <Prompt view={view} />
      {screenState.rest && <RestTimer sessionId={screenState.sessionId} rest={screenState.rest} />}
      {screenState.hold && <HoldTimer sessionId={screenState.sessionId} hold={screenState.hold} />}
      {current && <SetControls view={view} row={current} logging={logging} />}
      {isAtOpenEnd && <NextExercise logged={logged} />}
      <MainButton {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  // The rest button's target is the whole gap between the fields and the button.
  facts: { minHeight: size.target, marginVertical: -space.sm },
  plates: { flex: 1, alignItems: 'flex-start' },
  rest: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
