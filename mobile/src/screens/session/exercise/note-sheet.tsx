import { setExerciseNote } from '@tracker/domain/program/edit/exercise-settings';
import { note } from '@tracker/domain/schema/fields';
import type { Change } from '@tracker/domain/schema/records';
import { setEntryNote, setSessionNote } from '@tracker/domain/session/exercises/exercises';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { TextField, type TextFieldProps } from '@/components/forms/text-field';
import { Sheet } from '@/components/overlays/sheet';
import { useRevise } from '../use-revise';
import type { ExerciseView } from './exercise-view';

interface NoteFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'autoFocus'> {
  saved: string | undefined;
  onSave: (text: string) => void;
}

/** It is saved as it is typed, so that neither a kill nor a tap beside the sheet loses a word. */
function NoteField({ saved, onSave, ...field }: NoteFieldProps) {
  const [text, setText] = useState(saved ?? '');
  const type = (typed: string) => {
    setText(typed);
    onSave(typed.trim().slice(0, note.maxLength ?? undefined));
  };
  const error = note.safeParse(text.trim()).error?.issues[0]?.message;
  return <TextField multiline value={text} error={error} onChangeText={type} {...field} />;
}

export function NoteSheet({ view, onClose }: { view: ExerciseView; onClose: () => void }) {
  const { logbook, exercise, performance } = view;
  const { session, entry } = performance;
  const revise = useRevise(session.id);
  const saving = (write: (text: string) => Change[]) => (text: string) => revise(write(text));
  return (
    <Sheet
      title="Note"
      fact={exercise.name}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <NoteField
        autoFocus
        label="Today only"
        placeholder="How it went"
        saved={entry.note}
        onSave={saving((text) => setEntryNote(performance, text))}
      />
      <NoteField
        label="Shown every time"
        placeholder="Seat height, grip"
        saved={logbook.tables.exerciseSetting.get(exercise.id)?.note}
        onSave={saving((text) => setExerciseNote(logbook, exercise.id, text))}
      />
      <NoteField
        label="On the whole session"
        placeholder="Sleep, gym, anything else"
        saved={session.note}
        onSave={saving((text) => setSessionNote(session, text))}
      />
    </Sheet>
  );
}
