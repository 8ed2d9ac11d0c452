import { guessExercise, usualLoadingOf } from '@tracker/domain/catalog/guess';
import {
  EQUIPMENT_LABELS,
  MEASURE_LABELS,
  MUSCLE_LABELS,
  WEIGHT_LABELS,
  wordKind,
} from '@tracker/domain/catalog/labels';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { searchExercises } from '@tracker/domain/catalog/search';
import { measureOfExercise } from '@tracker/domain/catalog/traits';
import {
  createdExercise,
  customExerciseForm,
  editedExercise,
} from '@tracker/domain/program/edit/custom-exercises';
import {
  EQUIPMENT,
  LOADINGS,
  MEASURES,
  MUSCLES,
  type Exercise,
} from '@tracker/domain/schema/exercise';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { optionsOf } from '@/components/controls/options';
import { FormChips, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { newId } from '@/services/ids';
import { useCommit } from '@/state/commit';
import { useLogbook, useReadLogbook } from '@/state/logbook';

interface CustomExerciseSheetProps {
  /** For a new one, what was searched for, which also suggests the muscle and the equipment. */
  name: string;
  edited?: Exercise;
  /** With the exercise that was saved, or with the existing one that was taken instead. */
  onDone: (exercise: Exercise) => void;
  onClose: () => void;
}

const unlessOther = <Value extends string>(value: Value) => (value === 'other' ? undefined : value);

function guessedFields(name: string) {
  const { muscle, equipment, loading } = guessExercise(name);
  return { muscle: unlessOther(muscle), equipment: unlessOther(equipment), loading };
}

export function CustomExerciseSheet({ name, edited, onDone, onClose }: CustomExerciseSheetProps) {
  const commit = useCommit();
  const logbook = useLogbook();
  const readLogbook = useReadLogbook();
  const start = edited ?? guessedFields(name);
  const { control, handleSubmit, resetField } = useZodForm(customExerciseForm(logbook, edited), {
    name,
    muscle: start.muscle,
    equipment: start.equipment,
    loading: start.loading,
    measure: measureOfExercise(edited ?? {}),
  });
  const { isDirty, dirtyFields } = useFormState({ control });
  const [typed, equipment] = useWatch({ control, name: ['name', 'equipment'] });

  // It follows the equipment until the name or the athlete says otherwise.
  const isSettled = edited !== undefined || start.loading === 'assisted' || dirtyFields.loading;
  useEffect(() => {
    if (!isSettled) resetField('loading', { defaultValue: usualLoadingOf(equipment) });
  }, [equipment, isSettled, resetField]);

  const [closest] = !edited && typed.trim() ? searchExercises(logbook, { text: typed }) : [];
  const save = handleSubmit((fields) => {
    const record = edited
      ? editedExercise(logbook, edited.id, fields)
      : createdExercise(logbook, newId(), fields);
    if (commit([record])) onDone(exerciseOf(readLogbook(), record.id));
  });
  return (
    <FormSheet
      title="Custom exercise"
      submitLabel={edited ? 'Save' : 'Create'}
      isDirty={isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField control={control} name="name" label="Name" />
      {closest && (
        <Surface>
          <Row
            title={closest.name}
            subtitle={`Already here. ${wordKind(closest)}`}
            trailing={
              <Button
                compact
                kind="secondary"
                label="Use this"
                aria-label={`Use this, ${closest.name}`}
                onPress={() => onDone(closest)}
              />
            }
          />
        </Surface>
      )}
      <FormChips
        control={control}
        name="muscle"
        label="Muscle"
        options={optionsOf(MUSCLES, MUSCLE_LABELS)}
      />
      <FormChips
        control={control}
        name="equipment"
        label="Equipment"
        options={optionsOf(EQUIPMENT, EQUIPMENT_LABELS)}
      />
      <FormChips
        control={control}
        name="loading"
        label="Each set logs"
        options={optionsOf(LOADINGS, WEIGHT_LABELS)}
      />
      <FormChips
        control={control}
        name="measure"
        label="Counted in"
        options={optionsOf(MEASURES, MEASURE_LABELS)}
      />
    </FormSheet>
  );
}
