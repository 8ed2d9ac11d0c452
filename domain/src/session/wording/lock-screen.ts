import { exerciseOf } from '../../catalog/lookup';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { unitOf } from '../../logbook/settings';
import { formatSet } from '../../wording/loads';
import { nextExercise } from '../exercises/order';
import { editsIn, type Drafts } from '../sets/drafts';
import { isPending, pendingRowsOf, performanceOf, prefilledRows } from '../sets/rows';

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
  { entryKey, drafts }: { entryKey?: string; drafts: Drafts },
): NextSetCard {
  const unit = unitOf(logbook);
  const inView = performanceOf(logged, entryKey ?? '');
  const next = inView && pendingRowsOf(inView).length > 0 ? inView : nextExercise(logged);
  const rows = next ? prefilledRows(logbook, next, editsIn(drafts, unit)) : [];
  const row = rows.find(isPending);
  if (!row) return { title: logged.session.name, detail: 'No sets left' };
  const { name, loading } = exerciseOf(logbook, row.exerciseId);
  const set = formatSet(row, unit, loading);
  return {
    title: name,
    detail: `Set ${rows.indexOf(row) + 1} of ${rows.length}, ${set}`,
    entryKey: row.entryKey,
  };
}
