import type { Change } from '@tracker/domain/schema/records';
import { amend } from '@tracker/domain/session/corrections/amend';
import { useCommit } from '@/state/commit';
import { useReadLogbook } from '@/state/logbook';

/** Commits a change to a finished session. `onDeleted` is told first if that takes its last set. */
export function useAmend(sessionId: string, onDeleted?: () => void) {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  return (wanted: readonly Change[], undo?: string) => {
    const logbook = readLogbook();
    const logged = logbook.history.byId.get(sessionId);
    if (!logged) return false;
    const { changes, deletes } = amend(logbook, logged, wanted);
    if (deletes) onDeleted?.();
    return commit(changes, { undo: deletes ? 'Session deleted' : undo });
  };
}
