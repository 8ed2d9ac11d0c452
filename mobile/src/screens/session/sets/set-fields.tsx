import { clamp } from '@tracker/domain/arithmetic';
import { WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { fromKg } from '@tracker/domain/loads/units';
import { gridOf } from '@tracker/domain/logbook/settings';
import { MAX_REPS } from '@tracker/domain/schema/fields';
import type { SetLog } from '@tracker/domain/schema/session';
import { likelyReps } from '@tracker/domain/session/hints';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '@/components/controls/stepper';
import { space } from '@/theme/tokens';
import { useSetScreenState, type Draft } from '../screen-state';
import { readDraft, type ExerciseView } from '../exercise/exercise-view';

const LONGEST_TEXT = 8;
const UNIT_SUFFIXES = { external: '', bodyweight: ' added', assisted: ' assist' };

interface SetFieldsProps {
  view: ExerciseView;
  row: SetLog;
  /** The athlete tried to validate it. Until then an empty field is only being retyped. */
  wasRefused: boolean;
}

/** The current row's weight and reps, to type over or to nudge. */
export function SetFields({ view, row, wasRefused }: SetFieldsProps) {
  const { logbook, performance, exercise, screenState, unit } = view;
  const setScreenState = useSetScreenState(screenState.sessionId);
  const draft = screenState.drafts[row.id];
  const { values, weightError, repsError } = readDraft(draft, unit);
  const { weightKg, reps } = { ...row, ...values };
  const weightText = draft?.[unit] ?? String(fromKg(weightKg, unit));
  const repsText = draft?.reps ?? String(reps);
  const likely = likelyReps(logbook, performance, row);

  const type = (typed: Draft) =>
    setScreenState({ drafts: { ...screenState.drafts, [row.id]: { ...draft, ...typed } } });
  const typeWeight = (text: string) => type({ [unit]: text });
  const typeReps = (text: string) => type({ reps: text });
  const stepWeight = (direction: 1 | -1) => {
    const grid = gridOf(logbook, exercise);
    const next = direction > 0 ? grid.above(weightKg) : Math.min(weightKg, grid.below(weightKg));
    typeWeight(String(fromKg(next, unit)));
  };
  const stepReps = (direction: 1 | -1) => typeReps(String(clamp(reps + direction, 0, MAX_REPS)));

  return (
    <View style={styles.fields}>
      <Stepper
        label={WEIGHT_LABELS[exercise.loading]}
        unit={unit + UNIT_SUFFIXES[exercise.loading]}
        value={weightText}
        maxLength={LONGEST_TEXT}
        error={weightText || wasRefused ? weightError : undefined}
        onChangeText={typeWeight}
        onStep={stepWeight}
        style={styles.weight}
      />
      <Stepper
        label="Reps"
        unit={likely ? `likely ${[...new Set([likely.low, likely.high])].join('–')} reps` : 'reps'}
        inputMode="numeric"
        value={repsText}
        maxLength={LONGEST_TEXT}
        error={repsText || wasRefused ? repsError : undefined}
        onChangeText={typeReps}
        onStep={stepReps}
        style={styles.reps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.md },
  // A weight has up to six characters, and reps have two.
  weight: { flex: 6 },
  reps: { flex: 5 },
});
