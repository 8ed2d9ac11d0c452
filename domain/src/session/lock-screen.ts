import { exerciseOf } from '../catalog/lookup';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { unitOf } from '../logbook/settings';
import { formatSet } from '../wording/loads';
import { nextExercise } from './order';
import { isPending, pendingRowsOf, performanceOf, prefilledRows, type RowEdits } from './rows';

export interface NextSetCard {
  title: string;
  detail: string;
  /** The exercise that a tap opens. */
  entryKey?: string;
}

/** The set to lift next, as typed so far: of the exercise in view while it has sets left. */
export function nextSetCard(
  logbook: Logbook,
  logged: LoggedSession,
  entryKeyInView?: string,
  edits?: RowEdits,
): NextSetCard {
  const inView = performanceOf(logged, entryKeyInView ?? '');
  const next = inView && pendingRowsOf(inView).length > 0 ? inView : nextExercise(logged);
  const rows = next ? prefilledRows(logbook, next, edits) : [];
  const row = rows.find(isPending);
  if (!row) return { title: logged.session.name, detail: 'No sets left' };
  const { name, loading } = exerciseOf(logbook, row.exerciseId);
  const set = formatSet(row, unitOf(logbook), loading);
  return {
    title: name,
    detail: `Set ${rows.indexOf(row) + 1} of ${rows.length}, ${set}`,
    entryKey: row.entryKey,
  };
}
