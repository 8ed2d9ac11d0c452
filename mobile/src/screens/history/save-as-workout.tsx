import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { activeProgramOf } from '@tracker/domain/logbook/plan';
import { saveAsWorkout } from '@tracker/domain/session/unplanned';
import { NameSheet } from '@/screens/program/name-sheet';
import { newId } from '@/services/ids';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';

export function SaveAsWorkout({ logged, onClose }: { logged: LoggedSession; onClose: () => void }) {
  const logbook = useLogbook();
  const commit = useCommit();
  const where = activeProgramOf(logbook).cadence === 'inOrder' ? 'rotation' : 'program';
  const save = (name: string) =>
    commit(saveAsWorkout(logbook, logged, newId(), name), { undo: `${name} is in your ${where}` });
  return <NameSheet onSave={save} onClose={onClose} />;
}
