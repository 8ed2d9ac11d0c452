import { workoutForm } from '@tracker/domain/program/edit/forms';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useLogbook } from '@/state/logbook';

interface NameSheetProps {
  /** The name so far. A new workout has none. */
  name?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ name, onSave, onClose }: NameSheetProps) {
  const form = useZodForm(workoutForm(useLogbook(), name), { name: name ?? '' });
  const submit = form.handleSubmit((values) => {
    onClose();
    onSave(values.name);
  });
  return (
    <FormSheet
      title={name ? 'Rename workout' : 'New workout'}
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
