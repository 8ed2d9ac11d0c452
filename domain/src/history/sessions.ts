import { MINUTE_MS, type DateRange } from '../calendar';
import { firstIndexWhere } from '../collections';
import { compareSessions } from '../logbook/file-sessions';
import type { History } from '../logbook/logbook';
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

/** The last time that the same workout was completed before `session`. */
export function previousOfWorkout({ sessions }: History, session: Session) {
  const end = firstIndexWhere(sessions, (other) => compareSessions(other.session, session) >= 0);
  return sessions
    .slice(Math.max(0, end - SESSIONS_SEARCHED), end)
    .reverse()
    .find(
      ({ session: other }) =>
        other.status === 'completed' &&
        other.workoutId !== undefined &&
        other.workoutId === session.workoutId,
    );
}
