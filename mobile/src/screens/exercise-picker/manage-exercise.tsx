import { searchExercises } from '@tracker/domain/catalog/search';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import {
  canMerge,
  deleteExercise,
  mergeExercise,
  usesOf,
} from '@tracker/domain/program/edit/custom-exercises';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { countOf } from '@tracker/domain/wording/numbers';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Menu } from '@/components/overlays/menu';
import { Sheet } from '@/components/overlays/sheet';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';
import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseSearch } from './exercise-search';

export interface Managing {
  exercise: Exercise;
  /** The menu, until something is chosen from it. */
  step?: 'edit' | 'merge';
  target?: Exercise;
}

interface ManageExerciseProps extends Managing {
  onChange: (next: Managing | undefined) => void;
}

/** The sheets in which a custom exercise is edited, merged into another or deleted. */
export function ManageExercise({ exercise, step, target, onChange }: ManageExerciseProps) {
  const commit = useCommit();
  const logbook = useLogbook();
  const { id, name } = exercise;
  const { sessions, workouts } = usesOf(logbook, id);
  const close = () => onChange(undefined);

  if (step === 'edit')
    return <CustomExerciseSheet name={name} edited={exercise} onDone={close} onClose={close} />;

  if (step === 'merge') {
    const merge = (into: Exercise) => {
      commit(mergeExercise(logbook, id, into.id), { undo: `Merged into ${into.name}` });
      close();
    };
    return (
      <Sheet tall title="Merge into" fact={name} onClose={close}>
        <ExerciseSearch
          suggested={searchExercises(EMPTY_LOGBOOK, { text: name })}
          accepts={(other) => canMerge(exercise, other)}
          onPick={(picked) => onChange({ exercise, step, target: picked })}
        />
        {target && (
          <ConfirmDialog
            title={`Merge into ${target.name}?`}
            message={`The sets of ${name} in ${countOf(sessions, 'session')} will count as ${target.name}, also in your records and your program.`}
            confirmLabel="Merge"
            onConfirm={() => merge(target)}
            onCancel={() => onChange({ exercise, step })}
          />
        )}
      </Sheet>
    );
  }

  return (
    <Menu
      title={name}
      fact={`In ${countOf(sessions, 'session')} and ${countOf(workouts, 'workout')}`}
      onClose={close}
      actions={[
        { label: 'Edit', onPress: () => onChange({ exercise, step: 'edit' }) },
        {
          label: 'Merge into another exercise',
          onPress: () => onChange({ exercise, step: 'merge' }),
        },
        {
          label: 'Delete',
          subtitle: sessions ? 'Its sets stay in History' : undefined,
          destructive: true,
          onPress: () => commit(deleteExercise(logbook, id), { undo: `${name} deleted` }),
        },
      ]}
    />
  );
}
