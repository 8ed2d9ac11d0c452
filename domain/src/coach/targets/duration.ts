import { clamp, median, sum } from '../../arithmetic';
import { memoize } from '../../collections';
import { minutesOf } from '../../logbook/sessions';
import type { History, LoggedSession } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import type { Prescription } from '../../schema/plan';

type Work = Pick<Prescription, 'sets' | 'restSec'>;

const SET_SEC = 40;
/** Walking over, loading and warming up. */
const EXERCISE_SEC = 150;
const SESSIONS_READ = 10;
/** Beyond these a session was logged afterwards or left open, and says nothing of pace. */
const PACE = { fastest: 0.4, slowest: 3 };

const bookMinutes = (work: readonly Work[]) =>
  sum(work.map(({ sets, restSec }) => EXERCISE_SEC + sets * SET_SEC + (sets - 1) * restSec)) / 60;

function paceIn({ session, performances }: LoggedSession) {
  const work = performances.flatMap((performance) => {
    const sets = liftedSets(performance);
    return sets[0] ? { sets: sets.length, restSec: sets[0].restSec } : [];
  });
  // A log from elsewhere has no planned rest to compare with.
  const minutes = work.some(({ restSec }) => restSec > 0) ? minutesOf(session) : undefined;
  const pace = minutes === undefined ? 0 : minutes / bookMinutes(work);
  return pace === clamp(pace, PACE.fastest, PACE.slowest) ? pace : [];
}

/** How long this athlete takes over work that the book gives one minute. */
const paceOf = memoize(
  ({ sessions }: History) => median(sessions.slice(-SESSIONS_READ).flatMap(paceIn)) ?? 1,
);

export const minutesFor = (history: History, work: readonly Work[]) =>
  bookMinutes(work) * paceOf(history);
