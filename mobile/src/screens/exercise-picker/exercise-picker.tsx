import type { Exercise } from '@tracker/domain/schema/exercise';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseSearch } from './exercise-search';
import { ManageExercise, type Managing } from './manage-exercise';

interface ExercisePickerProps {
  visible?: boolean;
  title: string;
  /** Listed first until something is typed. */
  suggested?: readonly Exercise[];
  /** Leaves out what cannot be chosen here. */
  accepts?: (exercise: Exercise) => boolean;
  /** Called just after `onClose`. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
}

function OpenPicker({ title, suggested, accepts, onPick, onClose }: ExercisePickerProps) {
  const [isCreating, setCreating] = useState(false);
  const [managing, setManaging] = useState<Managing>();
  const pick = (exercise: Exercise) => {
    onClose();
    onPick(exercise);
  };
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        <Button kind="secondary" label="Create custom exercise" onPress={() => setCreating(true)} />
      }
    >
      <ExerciseSearch
        suggested={suggested}
        accepts={accepts}
        onPick={pick}
        onManage={(exercise) => setManaging({ exercise })}
      >
        {(text) =>
          isCreating && (
            <CustomExerciseSheet name={text} onDone={pick} onClose={() => setCreating(false)} />
          )
        }
      </ExerciseSearch>
      {managing && <ManageExercise {...managing} onChange={setManaging} />}
    </Sheet>
  );
}

/** The catalogue and the athlete's own exercises in a sheet, which starts afresh each time. */
export function ExercisePicker({ visible = true, ...props }: ExercisePickerProps) {
  return visible ? <OpenPicker {...props} /> : null;
}
