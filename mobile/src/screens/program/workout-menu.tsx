import { useState } from 'react';
import {
  deleteWorkout,
  duplicateWorkout,
  renameWorkout,
} from '@tracker/domain/program/edit/edit-workouts';
import type { Workout } from '@tracker/domain/schema/plan';
import { MenuButton, type MenuAction } from '@/components/overlays/menu';
import { newId } from '@/services/ids';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useReadLogbook } from '@/state/logbook';
import { NameSheet } from './name-sheet';

interface WorkoutMenuProps {
  workout: Workout;
  moves?: MenuAction[];
  onDelete?: () => void;
}

export function WorkoutMenu({ workout, moves = [], onDelete }: WorkoutMenuProps) {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const [isRenaming, setRenaming] = useState(false);
  const duplicate = () =>
    commit(duplicateWorkout(readLogbook(), workout, newId()), {
      undo: `${workout.name} duplicated`,
    });
  const remove = () => {
    onDelete?.();
    commit(deleteWorkout(readLogbook(), workout.id, now().date), {
      undo: `${workout.name} deleted`,
    });
  };
  return (
    <>
      <MenuButton
        title={workout.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenaming(true) },
          { label: 'Duplicate', icon: 'copy-outline', onPress: duplicate },
          ...moves,
          { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: remove },
        ]}
      />
      {isRenaming && (
        <NameSheet
          name={workout.name}
          onSave={(name) => commit(renameWorkout(workout, name))}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
