import { WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { typedNumber, typedWeight } from '@tracker/domain/loads/typed';
import { fromKg, isSameWeight } from '@tracker/domain/loads/units';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { reps } from '@tracker/domain/schema/fields';
import type { SetLog } from '@tracker/domain/schema/session';
import { editSet, removeSet } from '@tracker/domain/session/sets';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useCommit } from '@/state/commit';
import { useUnit } from '@/state/logbook';

interface CorrectSetSheetProps {
  set: SetLog;
  exercise: Exercise;
  onClose: () => void;
}

export function CorrectSetSheet({ set, exercise, onClose }: CorrectSetSheetProps) {
  const commit = useCommit();
  const unit = useUnit();
  const form = useZodForm(z.object({ weightKg: typedWeight(unit), reps: typedNumber(reps) }), {
    weightKg: String(fromKg(set.weightKg, unit)),
    reps: String(set.reps),
  });

  const save = form.handleSubmit(({ weightKg, reps }) => {
    // The field shows a rounded weight, which must not replace the exact one if it was left alone.
    const edit = isSameWeight(weightKg, set.weightKg) ? { reps } : { weightKg, reps };
    if (commit(editSet(set, edit))) onClose();
  });
  const remove = () => {
    commit(removeSet(set), { undo: 'Set deleted' });
    onClose();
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
        <FormField control={form.control} name="reps" label="Reps" inputMode="numeric" />
      </FieldPair>
      <Button kind="destructive" label="Delete set" onPress={remove} />
    </FormSheet>
  );
}
