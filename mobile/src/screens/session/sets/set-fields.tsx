import { StyleSheet, View } from 'react-native';
import { AMOUNT_LABELS, WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { fromKg } from '@tracker/domain/loads/units';
import { gridOf } from '@tracker/domain/logbook/settings';
import { amountOf, measureOf, steppedAmount } from '@tracker/domain/prescription/amount';
import type { SetLog } from '@tracker/domain/schema/session';
import { readDraft, type Draft } from '@tracker/domain/session/sets/drafts';
import { likelyReps } from '@tracker/domain/session/sets/hints';
import { Stepper } from '@/components/controls/stepper';
import type { ExerciseView } from '@/screens/session/exercise/exercise-view';
import { useSetScreenState } from '@/screens/session/screen-state';
import { space } from '@/theme/tokens';

const LONGEST_TEXT = 8;
const UNIT_SUFFIXES = { external: '', bodyweight: ' added', assisted: ' assist' };

interface SetFieldsProps {
  view: ExerciseView;
  row: SetLog;
  /** The athlete tried to validate it. Until then an empty field is only being retyped. */
  wasRefused: boolean;
}

/** The current row's weight and amount, to type over or to nudge. */
export function SetFields({ view, row, wasRefused }: SetFieldsProps) {
  const { logbook, performance, exercise, screenState, unit } = view;
  const setScreenState = useSetScreenState(screenState.sessionId);
  const draft = screenState.drafts[row.id];
  const { values, weightError, amountError } = readDraft(draft, unit);
  const set = { ...row, ...values };
  const { weightKg } = set;
  const measure = measureOf(row);
  const label = AMOUNT_LABELS[measure];
  const weightText = draft?.[unit] ?? String(fromKg(weightKg, unit));
  const amountText = draft?.[measure] ?? String(amountOf(set));
  const likely = likelyReps(logbook, performance, row);

  const type = (typed: Draft) =>
    setScreenState({ drafts: { ...screenState.drafts, [row.id]: { ...draft, ...typed } } });
  const typeWeight = (text: string) => type({ [unit]: text });
  const typeAmount = (text: string) => type({ [measure]: text });
  const stepWeight = (direction: 1 | -1) => {
    const grid = gridOf(logbook, exercise);
    const next =
      direction > 0
        ? Math.max(weightKg, grid.above(weightKg))
        : Math.min(weightKg, grid.below(weightKg));
    typeWeight(String(fromKg(next, unit)));
  };
  const stepAmount = (direction: 1 | -1) => typeAmount(String(steppedAmount(set, direction)));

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
        label={label}
        unit={
          likely
            ? `likely ${[...new Set([likely.low, likely.high])].join('–')} ${likely.high === 1 ? 'rep' : 'reps'}`
            : label.toLowerCase()
        }
        inputMode={measure === 'meters' ? 'decimal' : 'numeric'}
        value={amountText}
        maxLength={LONGEST_TEXT}
        error={amountText || wasRefused ? amountError : undefined}
        onChangeText={typeAmount}
        onStep={stepAmount}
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
