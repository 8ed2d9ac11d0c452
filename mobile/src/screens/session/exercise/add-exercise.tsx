import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { addExercise, freeKey } from '@tracker/domain/session/exercises/exercises';
import { ExercisePicker } from '@/screens/exercise-picker/exercise-picker';
import { useSetScreenState } from '@/screens/session/screen-state';
import { useRevise } from '@/screens/session/use-revise';
import { useReadLogbook } from '@/state/logbook';

export function AddExercise({ logged, onClose }: { logged: LoggedSession; onClose: () => void }) {
  const { session } = logged;
  const revise = useRevise(session.id);
  const setScreenState = useSetScreenState(session.id);
  // Read at the tap, since the exercise may have been created in the picker.
  const readLogbook = useReadLogbook();
  const add = ({ id }: Exercise) => {
    if (revise(addExercise(readLogbook(), session, id)))
      setScreenState({ entryKey: freeKey(session), setId: undefined });
  };
  return <ExercisePicker visible title="Add exercise" onPick={add} onClose={onClose} />;
}
