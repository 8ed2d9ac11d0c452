import { guessExercise, usualLoadingOf } from '@tracker/domain/catalog/guess';
import { EQUIPMENT_LABELS, MUSCLE_LABELS, WEIGHT_LABELS } from '@tracker/domain/catalog/labels';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { customExerciseForm } from '@tracker/domain/program/edit/forms';
import { EQUIPMENT, LOADINGS, MUSCLES, type Exercise } from '@tracker/domain/schema/exercise';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips, FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { optionsOf } from '@/components/controls/options';
import { useCommit } from '@/state/commit';
import { newId } from '@/services/ids';
import { useReadLogbook } from '@/state/logbook';

interface CustomExerciseSheetProps {
  /** What was searched for, which also suggests the muscle and the equipment. */
  name: string;
  onCreated: (exercise: Exercise) => void;
  onClose: () => void;
}

const unlessOther = <Value extends string>(value: Value) => (value === 'other' ? undefined : value);

export function CustomExerciseSheet({ name, onCreated, onClose }: CustomExerciseSheetProps) {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const guess = guessExercise(name);
  const { control, formState, handleSubmit, resetField } = useZodForm(
    customExerciseForm(readLogbook()),
    {
      name,
      muscle: unlessOther(guess.muscle),
      equipment: unlessOther(guess.equipment),
      loading: guess.loading,
    },
  );

  const equipment = useWatch({ control, name: 'equipment' });
  // It follows the equipment until the name or the athlete says otherwise.
  const isSettled = guess.loading === 'assisted' || formState.dirtyFields.loading;
  useEffect(() => {
    if (!isSettled) resetField('loading', { defaultValue: usualLoadingOf(equipment) });
  }, [equipment, isSettled, resetField]);

  const create = handleSubmit((values) => {
    const id = newId();
    if (commit([{ type: 'exercise', id, ...values }])) onCreated(exerciseOf(readLogbook(), id));
  });
  return (
    <FormSheet
      title="Custom exercise"
      submitLabel="Create"
      isDirty={formState.isDirty}
      onSubmit={create}
      onClose={onClose}
    >
      <FormField control={control} name="name" label="Name" />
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
    </FormSheet>
  );
}
