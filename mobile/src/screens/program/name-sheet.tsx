import { workoutForm } from '@tracker/domain/program/edit/forms';
import { programForm } from '@tracker/domain/program/edit/programs';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useLogbook } from '@/state/logbook';

interface NameSheetProps {
  of?: 'workout' | 'program';
  /** The name so far. A new workout has none. */
  name?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ of = 'workout', name, onSave, onClose }: NameSheetProps) {
  const logbook = useLogbook();
  const form = useZodForm(of === 'workout' ? workoutForm(logbook, name) : programForm, {
    name: name ?? '',
  });
  const submit = form.handleSubmit((values) => {
    onClose();
    onSave(values.name);
  });
  return (
    <FormSheet
      title={name ? `Rename ${of}` : `New ${of}`}
      submitLabel={name ? 'Save' : 'Create'}
      isDirty={form.formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
