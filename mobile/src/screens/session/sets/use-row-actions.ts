import { restoreSet } from '@tracker/domain/session/sets';
import { useSteadyHandler } from '@/components/controls/memo-pressable';
import { useCommit } from '@/state/commit';
import type { RowAction } from './set-row';
import type { Stage } from './stage';
import type { Logging } from './use-logging';
import type { Pause } from './use-pause';
import { useTurns } from '../exercise/use-turns';

/** One handler for all rows. It keeps its identity, and acts on the rows as they stand at the tap. */
export function useRowActions({ rows, place }: Stage, logging: Logging, pause: Pause) {
  const commit = useCommit();
  const { show } = useTurns(place.sessionId);
  return useSteadyHandler((action: RowAction, number: number) => {
    const row = rows[number - 1];
    if (!row || (action === 'check' && row.id === pause.after?.id && pause.isBounce())) return;
    if (action === 'edit') show(row.entryKey, row.id);
    else if (action === 'restore') commit(restoreSet(row));
    else if (row.validated) logging.undo(row);
    else logging.submit(row);
  });
}
