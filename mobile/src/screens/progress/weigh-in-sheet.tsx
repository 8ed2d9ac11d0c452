import { bodyWeightIn } from '@tracker/domain/wording/loads';
import { z } from 'zod';
import { lastOf } from '@tracker/domain/collections';
import { typedWeight } from '@tracker/domain/loads/typed';
import { saveWeighIn, weighInsOf } from '@tracker/domain/logbook/body-weight';
import { keepingPastGoals } from '@tracker/domain/nutrition/basis';
import { bodyWeightKg, type WeighIn } from '@tracker/domain/schema/nutrition';
import { removalOf } from '@tracker/domain/schema/records';
import { Button } from '@/components/controls/button';
import { FormDateTime, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook, useUnit } from '@/state/logbook';

interface WeighInSheetProps {
  editing: WeighIn | undefined;
  onClose: () => void;
}

export function WeighInSheet({ editing, onClose }: WeighInSheetProps) {
  const logbook = useLogbook();
  const weighIns = weighInsOf(logbook);
  const commit = useCommit();
  const unit = useUnit();
  const today = useToday();
  const shown = editing ? String(bodyWeightIn(editing.weightKg, unit)) : '';
  const form = useZodForm(
    z.object({
      date: z.iso
        .date('Choose a date')
        .refine((date) => date <= today, 'Choose today or an earlier day'),
      weight: typedWeight(unit, bodyWeightKg),
    }),
    { date: editing?.id ?? today, weight: shown },
  );
  const latest = lastOf(weighIns);

  const save = form.handleSubmit(({ date, weight }) => {
    const replacesAnother = weighIns.some((other) => other.id === date && other !== editing);
    // A weight that is only shown in this unit is not rounded to it by a change of date.
    const weightKg = editing && form.getValues('weight') === shown ? editing.weightKg : weight;
    commit(
      keepingPastGoals(logbook, saveWeighIn(date, weightKg, editing), today),
      replacesAnother ? { undo: 'That day’s weigh-in was replaced' } : undefined,
    );
    onClose();
  });
  const remove = (weighIn: WeighIn) => {
    commit(keepingPastGoals(logbook, [removalOf(weighIn)], today), { undo: 'Weigh-in removed' });
    onClose();
  };

  return (
    <FormSheet
      title={editing ? 'Edit weigh-in' : 'Add weigh-in'}
      onClose={onClose}
      submitLabel="Save"
      onSubmit={save}
      isDirty={form.formState.isDirty}
    >
      <FormField
        control={form.control}
        name="weight"
        label="Weight"
        suffix={unit}
        inputMode="decimal"
        autoFocus
        placeholder={latest && String(bodyWeightIn(latest.weightKg, unit))}
        onSubmitEditing={() => save()}
      />
      <FormDateTime control={form.control} name="date" mode="date" label="Date" max={today} />
      {/* The nutrition goals and start weights need one weigh-in. */}
      {editing && weighIns.length > 1 && (
        <Button kind="destructive" label="Remove" onPress={() => remove(editing)} />
      )}
    </FormSheet>
  );
}
