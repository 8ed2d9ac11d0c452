import { useState } from 'react';
import { CATALOG } from '@tracker/domain/catalog/exercises';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { mayHaveBar, usesBar } from '@tracker/domain/loads/plates';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { formatWeight } from '@tracker/domain/wording/loads';
import { Field } from '@/components/forms/field';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { BarSheet } from './bar-sheet';

const ON_SPECIALTY_BARS = CATALOG.filter(
  (exercise) => usesBar(exercise) && !['barbell', 'smith'].includes(exercise.equipment),
);

/** The exercises that are done with a bar of their own. */
export function OwnBars({ logbook }: { logbook: Logbook }) {
  const [isPicking, setPicking] = useState(false);
  const [editing, setEditing] = useState<Exercise>();
  const bars = [...logbook.tables.exerciseSetting.values()].flatMap(({ id, barKg }) =>
    barKg ? { exercise: exerciseOf(logbook, id), barKg } : [],
  );
  return (
    <Field label="Other bars" hint="For an EZ, trap or safety bar">
      <Surface>
        {bars.map(({ exercise, barKg }) => (
          <Row
            key={exercise.id}
            chevron
            title={exercise.name}
            value={formatWeight(barKg, unitOf(logbook))}
            onPress={() => setEditing(exercise)}
          />
        ))}
        <Row leading={<Icon name="add" />} title="Add a bar" onPress={() => setPicking(true)} />
      </Surface>
      <ExercisePicker
        visible={isPicking}
        title="Bar for"
        suggested={ON_SPECIALTY_BARS}
        accepts={mayHaveBar}
        onPick={setEditing}
        onClose={() => setPicking(false)}
      />
      {editing && <BarSheet exercise={editing} onClose={() => setEditing(undefined)} />}
    </Field>
  );
}
