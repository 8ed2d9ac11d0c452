import { clamp, median, sum } from '../../arithmetic';
import { memoize } from '../../collections';
import type { History, LoggedSession } from '../../logbook/logbook';
import { minutesOf } from '../../logbook/sessions';
import { liftedSets } from '../../logbook/sets';
import type { SetLog } from '../../schema/session';

/** The sets of one exercise. */
export type Work = readonly Pick<SetLog, 'restSec' | 'seconds'>[];

const SET_SEC = 40;
/** Walking over, loading and warming up. */
const EXERCISE_SEC = 150;
const SESSIONS_READ = 10;
/** Beyond these a session was logged afterwards or left open, and says nothing of pace. */
const PACE = { fastest: 0.4, slowest: 3 };

const bookSeconds = (sets: Work) =>
  EXERCISE_SEC +
  sum(sets.map(({ seconds = SET_SEC }) => seconds)) +
  sum(sets.slice(0, -1).map(({ restSec }) => restSec));

const bookMinutes = (work: readonly Work[]) =>
  sum(work.filter((sets) => sets.length > 0).map(bookSeconds)) / 60;

function paceIn({ session, performances }: LoggedSession) {
  const work = performances.map(liftedSets);
  // A log from elsewhere has no planned rest to compare with.
  const minutes = work.flat().some(({ restSec }) => restSec > 0) ? minutesOf(session) : undefined;
  const pace = minutes === undefined ? 0 : minutes / bookMinutes(work);
  return pace === clamp(pace, PACE.fastest, PACE.slowest) ? pace : [];
}

/** How long this athlete takes over work that the book gives one minute. */
const paceOf = memoize(
  ({ sessions }: History) => median(sessions.slice(-SESSIONS_READ).flatMap(paceIn)) ?? 1,
);

export const minutesFor = (history: History, work: readonly Work[]) =>
  bookMinutes(work) * paceOf(history);
