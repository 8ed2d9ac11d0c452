import { MINUTE_MS, type DateRange } from '../calendar';
import { firstIndexWhere } from '../collections';
import { compareSessions } from './file-sessions';
import type { History, LoggedSession } from './logbook';
import { wasHeldBack } from './reduced';
import type { Session } from '../schema/session';

/** The sessions or performances, of a list that is oldest first, that began within `range`. */
export const within = <Item extends { session: Session }>(
  items: readonly Item[],
  { first, last }: DateRange,
) =>
  items.slice(
    firstIndexWhere(items, ({ session }) => session.date >= first),
    firstIndexWhere(items, ({ session }) => session.date > last),
  );

export const sessionsIn = (history: History, range: DateRange) => within(history.sessions, range);

/** Nothing where the session is open, or its source gave no times. */
export const minutesOf = ({ startedAt, endedAt }: Session) =>
  endedAt !== null && endedAt > startedAt ? (endedAt - startedAt) / MINUTE_MS : undefined;

const SESSIONS_SEARCHED = 60;

/** Completed, and with nothing held back. */
export const isFullSession = ({ session, performances }: LoggedSession) =>
  session.status === 'completed' && !performances.some(wasHeldBack);

/** The last time that the same workout was done in full before `session`. */
export function previousOfWorkout({ sessions }: History, session: Session) {
  if (session.workoutId === undefined) return undefined;
  const end = firstIndexWhere(sessions, (other) => compareSessions(other.session, session) >= 0);
  return sessions
    .slice(Math.max(0, end - SESSIONS_SEARCHED), end)
    .reverse()
    .find((other) => other.session.workoutId === session.workoutId && isFullSession(other));
}
