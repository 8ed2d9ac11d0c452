import { z } from 'zod';
import { AMOUNT_LABELS, WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { typedWeight } from '@tracker/domain/loads/typed';
import { fromKg, isSameWeight } from '@tracker/domain/loads/units';
import { findSession } from '@tracker/domain/logbook/find';
import { amountOf, measureOf } from '@tracker/domain/prescription/amount';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { parentIdOf } from '@tracker/domain/schema/fields';
import type { SetLog } from '@tracker/domain/schema/session';
import { AMOUNT_FIELDS } from '@tracker/domain/session/drafts';
import { deleteSet, isLastSet } from '@tracker/domain/session/ending';
import { editSet } from '@tracker/domain/session/sets';
import { Button } from '@/components/controls/button';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useCommit } from '@/state/commit';
import { useReadLogbook, useUnit } from '@/state/logbook';

interface CorrectSetSheetProps {
  set: SetLog;
  exercise: Exercise;
  onClose: () => void;
  /** Deleting it is about to delete its session. */
  onLastSet?: () => void;
}

export function CorrectSetSheet({ set, exercise, onClose, onLastSet }: CorrectSetSheetProps) {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const unit = useUnit();
  const measure = measureOf(set);
  const form = useZodForm(
    z.object({ weightKg: typedWeight(unit), amount: AMOUNT_FIELDS[measure] }),
    {
      weightKg: String(fromKg(set.weightKg, unit)),
      amount: String(amountOf(set)),
    },
  );

  const save = form.handleSubmit(({ weightKg, amount }) => {
    // The field shows a rounded weight, which must not replace the exact one if it was left alone.
    const edit = { [measure]: amount, ...(!isSameWeight(weightKg, set.weightKg) && { weightKg }) };
    if (commit(editSet(set, edit))) onClose();
  });
  const remove = () => {
    const logged = findSession(readLogbook(), parentIdOf(set.id));
    onClose();
    if (!logged) return;
    const isLast = isLastSet(logged, set);
    if (isLast) onLastSet?.();
    commit(deleteSet(logged, set), { undo: isLast ? 'Session deleted' : 'Set deleted' });
  };

  return (
    <FormSheet
      title="Correct set"
      fact={exercise.name}
      onClose={onClose}
      submitLabel="Save"
      onSubmit={save}
      isDirty={form.formState.isDirty}
    >
      <FieldPair>
        <FormField
          control={form.control}
          name="weightKg"
          label={WEIGHT_LABELS[exercise.loading]}
          suffix={unit}
          inputMode="decimal"
        />
        <FormField
          control={form.control}
          name="amount"
          label={AMOUNT_LABELS[measure]}
          inputMode={measure === 'meters' ? 'decimal' : 'numeric'}
        />
      </FieldPair>
      <Button kind="destructive" label="Delete set" onPress={remove} />
    </FormSheet>
  );
}
