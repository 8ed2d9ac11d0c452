import { restoreSet } from '@tracker/domain/session/sets/sets';
import type { ExerciseView } from '@/screens/session/exercise/exercise-view';
import { useTurns } from '@/screens/session/exercise/use-turns';
import { useRevise } from '@/screens/session/use-revise';
import type { RowAction } from './set-row';
import type { Logging } from './use-logging';

/** One handler for all rows. */
export function useRowActions({ rows, screenState }: ExerciseView, logging: Logging) {
  const revise = useRevise(screenState.sessionId);
  const { show } = useTurns(screenState.sessionId);
  return (action: RowAction, number: number) => {
    const row = rows[number - 1];
    if (!row) return;
    if (action === 'edit') show(row.entryKey, row.id);
    else if (action === 'restore') revise(restoreSet(row));
    else if (row.validated) logging.undo(row);
    else logging.submit(row);
  };
}
