import type { DateRange, LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { firstIndexWhere } from '../collections';
import { compareSessions } from '../logbook/history';
import type { Logbook, Performance } from '../logbook/logbook';
import { setupOf, type LiftSetup } from '../prescription/setup';
import type { Session } from '../schema/session';
import type { LiftDay } from './lift-day';
import { readerOf, type Reader } from './reading/reader';

/**
 * One exercise's log as of a date: the way into every question about a lift. Days are read on
 * demand and questions ask for recent ones, so they cost the same after ten years as after ten weeks.
 */
export interface LiftLog {
  logbook: Logbook;
  setup: LiftSetup;
  date: LocalDate;
  reader: Reader;
  /** How many days it holds. */
  count: number;
}

/** The lift with everything that was finished by the end of `date`. */
export function readLift(logbook: Logbook, exerciseId: string, date: LocalDate): LiftLog {
  const setup = setupOf(logbook, exerciseId, date);
  const reader = readerOf(logbook, setup.exercise);
  const count = firstIndexWhere(reader.performances, ({ session }) => session.date > date);
  return { logbook, setup, date, reader, count };
}

/** The lift as it stood when `last` ended. */
export function readLiftAfter(logbook: Logbook, exerciseId: string, last: Session): LiftLog {
  const log = readLift(logbook, exerciseId, last.date);
  const isLater = ({ session }: Performance) => compareSessions(session, last) > 0;
  return { ...log, count: firstIndexWhere(log.reader.performances, isLater) };
}

/** No question looks further back for its days, so that none is slowed by a long history. */
const MOST_SEARCHED = 120;

/** The last `most` days, or the last whose performance passes `test`. Oldest first. */
export function lastDays(
  { reader, count }: LiftLog,
  most: number,
  test?: (performance: Performance) => boolean,
) {
  const days: LiftDay[] = [];
  const end = Math.max(0, count - Math.max(most, MOST_SEARCHED));
  for (let place = count - 1; place >= end && days.length < most; place--) {
    if (!test || test(reader.performances[place] as Performance)) days.push(reader.dayAt(place));
  }
  return days.reverse();
}

export const lastDayOf = ({ reader, count }: LiftLog) =>
  count ? reader.dayAt(count - 1) : undefined;

/** The days within `range`, oldest first. */
export function daysIn(log: LiftLog, { first, last }: DateRange) {
  const { performances } = log.reader;
  const start = firstIndexWhere(performances, ({ session }) => session.date >= first);
  const after = firstIndexWhere(performances, ({ session }) => session.date > last);
  const count = Math.min(log.count, after);
  return lastDays({ ...log, count }, Math.max(0, count - start));
}

/** Nothing for a performance in which nothing was lifted, or whose session is still open. */
export function dayOf(logbook: Logbook, performance: Performance) {
  const { entry, session: own } = performance;
  const { performances, dayAt } = readerOf(logbook, exerciseOf(logbook, entry.exerciseId));
  let place = firstIndexWhere(performances, ({ session }) => compareSessions(session, own) >= 0);
  for (; performances[place]?.session.id === own.id; place++)
    if (performances[place]?.entry.key === entry.key) return dayAt(place);
  return undefined;
}
