import { restoreSet } from '@tracker/domain/session/sets';
import { useCommit } from '@/state/commit';
import type { RowAction } from './set-row';
import type { ExerciseView } from '../exercise/exercise-view';
import type { Logging } from './use-logging';
import { useTurns } from '../exercise/use-turns';

/** One handler for all rows. */
export function useRowActions({ rows, screenState }: ExerciseView, logging: Logging) {
  const commit = useCommit();
  const { show } = useTurns(screenState.sessionId);
  return (action: RowAction, number: number) => {
    const row = rows[number - 1];
    if (!row) return;
    if (action === 'edit') show(row.entryKey, row.id);
    else if (action === 'restore') commit(restoreSet(row));
    else if (row.validated) logging.undo(row);
    else logging.submit(row);
  };
}
