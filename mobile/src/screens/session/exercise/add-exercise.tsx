import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { addExercise, freeKey } from '@tracker/domain/session/exercises';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { useCommit } from '@/state/commit';
import { useReadLogbook } from '@/state/logbook';
import { useSetScreenState } from '../screen-state';

export function AddExercise({ logged, onClose }: { logged: LoggedSession; onClose: () => void }) {
  const { session } = logged;
  const commit = useCommit();
  const setScreenState = useSetScreenState(session.id);
  // Read at the tap, since the exercise may have been created in the picker.
  const readLogbook = useReadLogbook();
  const add = ({ id }: Exercise) => {
    if (commit(addExercise(readLogbook(), session, id)))
      setScreenState({ entryKey: freeKey(session), setId: undefined });
  };
  return <ExercisePicker visible title="Add exercise" onPick={add} onClose={onClose} />;
}
