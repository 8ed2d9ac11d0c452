import { MINUTE_MS, type DateRange } from '../calendar';
import { firstIndexWhere } from '../collections';
import type { History, Logbook, SessionHeading } from './logbook';
import type { Session } from '../schema/session';
import { hasLiftedSet } from './sets';

/** The sessions or performances, of a list that is oldest first, that began within `range`. */
export const within = <Item extends { session: SessionHeading }>(
  items: readonly Item[],
  { first, last }: DateRange,
) =>
  items.slice(
    firstIndexWhere(items, ({ session }) => session.date >= first),
    firstIndexWhere(items, ({ session }) => session.date > last),
  );

export const sessionsIn = (history: History, range: DateRange) => within(history.sessions, range);

export const trainedIn = ({ history }: Logbook, range: DateRange) =>
  sessionsIn(history, range).filter(hasLiftedSet);

/** For a rule that passes over every session, and would otherwise have a launch read them all. */
export const headingsOf = (history: History): readonly { session: SessionHeading }[] =>
  history.outlines ?? history.sessions;

/** Nothing where the session is open, or its source gave no times. */
export const minutesOf = ({ startedAt, endedAt }: Session) =>
  endedAt !== null && endedAt > startedAt ? (endedAt - startedAt) / MINUTE_MS : undefined;

/** Strength holds over two weeks off, so a gap no longer than this is no break. */
export const LONGEST_HARMLESS_GAP = 14;
