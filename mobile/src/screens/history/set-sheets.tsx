import type { ReactNode } from 'react';
import { z } from 'zod';
import type { Attempt } from '@tracker/domain/analysis/bests';
import { AMOUNT_LABELS, WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { typedWeight } from '@tracker/domain/loads/typed';
import { fromKg, isSameWeight } from '@tracker/domain/loads/units';
import { amountOf, measureOf } from '@tracker/domain/prescription/amount';
import { parentIdOf } from '@tracker/domain/schema/fields';
import type { SetLog } from '@tracker/domain/schema/session';
import { logLateSet, type LateSet } from '@tracker/domain/session/corrections/amend';
import { AMOUNT_FIELDS } from '@tracker/domain/session/sets/drafts';
import { editSet, removeSet } from '@tracker/domain/session/sets/sets';
import { Button } from '@/components/controls/button';
import { FieldPair } from '@/components/forms/field-pair';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { now } from '@/state/clock';
import { useLogbook, useUnit } from '@/state/logbook';
import { useAmend } from './use-amend';

interface SetSheetProps {
  title: string;
  set: SetLog;
  /** Tells whether it was stored. */
  onSave: (values: Partial<Attempt>) => boolean;
  onClose: () => void;
  children?: ReactNode;
}

function SetSheet({ title, set, onSave, onClose, children }: SetSheetProps) {
  const exercise = exerciseOf(useLogbook(), set.exerciseId);
  const unit = useUnit();
  const measure = measureOf(set);
  const form = useZodForm(
    z.object({ weightKg: typedWeight(unit), amount: AMOUNT_FIELDS[measure] }),
    { weightKg: String(fromKg(set.weightKg, unit)), amount: String(amountOf(set)) },
  );
  const save = form.handleSubmit(({ weightKg, amount }) => {
    // The field shows a rounded weight, which must not replace the exact one if it was left alone.
    const edit = { [measure]: amount, ...(!isSameWeight(weightKg, set.weightKg) && { weightKg }) };
    if (onSave(edit)) onClose();
  });
  return (
    <FormSheet
      title={title}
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
          selectTextOnFocus
        />
        <FormField
          control={form.control}
          name="amount"
          label={AMOUNT_LABELS[measure]}
          inputMode={measure === 'meters' ? 'decimal' : 'numeric'}
          selectTextOnFocus
        />
      </FieldPair>
      {children}
    </FormSheet>
  );
}

interface CorrectSetSheetProps extends Pick<SetSheetProps, 'set' | 'onClose'> {
  /** Deleting it is about to delete its session. */
  onLastSet?: () => void;
}

export function CorrectSetSheet({ set, onClose, onLastSet }: CorrectSetSheetProps) {
  const amend = useAmend(parentIdOf(set.id), onLastSet);
  const remove = () => {
    onClose();
    amend(removeSet(set), 'Set deleted');
  };
  return (
    <SetSheet
      title="Correct set"
      {...{ set, onClose }}
      onSave={(edit) => amend(editSet(set, edit))}
    >
      <Button kind="destructive" label="Delete set" onPress={remove} />
    </SetSheet>
  );
}

export function AddSetSheet({ row, withIt, onClose }: LateSet & { onClose: () => void }) {
  const amend = useAmend(parentIdOf(row.id));
  const add = (values: Partial<Attempt>) =>
    amend([...withIt, ...logLateSet({ ...row, ...values }, now().at)]);
  return <SetSheet title="Add set" set={row} onSave={add} onClose={onClose} />;
}
