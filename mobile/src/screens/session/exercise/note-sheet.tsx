import { setExerciseNote } from '@tracker/domain/program/edit/exercise-settings';
import { note } from '@tracker/domain/schema/fields';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FormField, useZodForm } from '@/components/forms/form';
import { Sheet } from '@/components/overlays/sheet';
import { useCommit } from '@/state/commit';
import type { ExerciseView } from './exercise-view';

const NOTE_FORM = z.object({ note: z.string().trim().pipe(note) });

export function NoteSheet({ view, onClose }: { view: ExerciseView; onClose: () => void }) {
  const { logbook, exercise } = view;
  const commit = useCommit();
  const before = logbook.tables.exerciseSetting.get(exercise.id)?.note ?? '';
  const form = useZodForm(NOTE_FORM, { note: before });
  // Closing saves too, so that a tap beside the sheet loses nothing.
  const save = form.handleSubmit((typed) => {
    if (typed.note !== before) commit(setExerciseNote(logbook, exercise.id, typed.note));
    onClose();
  });
  return (
    <Sheet
      title="Note"
      fact={exercise.name}
      onClose={() => void save()}
      footer={<Button label="Save" onPress={save} />}
    >
      <FormField
        control={form.control}
        name="note"
        label="Shown every time"
        placeholder="Seat height, grip"
        multiline
        autoFocus
      />
    </Sheet>
  );
}
