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

interface InView {
  entryKey?: string;
  drafts: Drafts;
}

/** The set to lift next, as typed so far: of the exercise in view while it has sets left. */
function nextSetOf(logbook: Logbook, logged: LoggedSession, { entryKey = '', drafts }: InView) {
  const unit = unitOf(logbook);
  const inView = performanceOf(logged, entryKey);
  const next = inView && pendingRowsOf(inView).length > 0 ? inView : nextExercise(logged);
  const rows = next ? prefilledRows(logbook, next, editsIn(drafts, unit)) : [];
  const row = rows.find(isPending);
  if (!row) return undefined;

  const { name, loading } = exerciseOf(logbook, row.exerciseId);
  return { rows, row, name, set: formatSet(row, unit, loading) };
}

export function nextSetCard(logbook: Logbook, logged: LoggedSession, view: InView): NextSetCard {
  const next = nextSetOf(logbook, logged, view);
  if (!next) return { title: logged.session.name, detail: 'No sets left' };

  const { rows, row, name, set } = next;
  const detail = `Set ${rows.indexOf(row) + 1} of ${rows.length}, ${set}`;
  return { title: name, detail, entryKey: row.entryKey };
}

/** `Squat, 100 kg × 5`, for the notification that ends a rest. */
export function wordNextSet(logbook: Logbook, sessionId: string) {
  const logged = logbook.openSessions.get(sessionId);
  const next = logged && nextSetOf(logbook, logged, { drafts: {} });
  return next ? `${next.name}, ${next.set}` : '';
}
