import { fromKg } from '@tracker/domain/loads/units';
import { ownBarKgOf, rackOf } from '@tracker/domain/logbook/settings';
import { setOwnBar } from '@tracker/domain/program/edit/exercise-settings';
import { barForm } from '@tracker/domain/program/edit/forms';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';

/** The weight of one exercise's bar. */
export function BarSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const logbook = useLogbook();
  const commit = useCommit();
  const { id: unit, bar } = rackOf(logbook);
  const ownKg = ownBarKgOf(logbook, exercise.id);
  const form = useZodForm(barForm(unit), { barKg: ownKg ? String(fromKg(ownKg, unit)) : '' });
  const save = form.handleSubmit(({ barKg }) => {
    if (commit(setOwnBar(logbook, exercise.id, barKg))) onClose();
  });
  const otherwise =
    exercise.equipment === 'barbell' ? `it is your ${bar} ${unit} bar` : 'no plates are shown';
  return (
    <FormSheet
      title="Bar weight"
      fact={exercise.name}
      submitLabel="Save"
      onSubmit={save}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="barKg"
        label="Empty bar"
        suffix={unit}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        hint={`Logged weights include it. Left blank, ${otherwise}.`}
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}
