import { applyChanges } from '../src/logbook/apply';
import { findSession } from '../src/logbook/find';
import type { Logbook } from '../src/logbook/logbook';
import { isTombstone, recordSchemas, type Change } from '../src/schema/records';
import type { SetLog } from '../src/schema/session';
import { nextExercise } from '../src/session/exercises/order';
import { revise } from '../src/session/revise';
import type { Drafts } from '../src/session/sets/drafts';
import { isPending, prefilledRows } from '../src/session/sets/rows';
import { validateSet } from '../src/session/sets/sets';
import { startSession, startUnplanned, type Start } from '../src/session/start';
import { logbookOf, profile, weighIn } from './builders';

export const DATE = '2027-01-04';
const STARTED_AT = Date.parse(`${DATE}T17:00:00Z`);

const START = { id: 'today', deviceId: 'phone', moment: { at: STARTED_AT, date: DATE } };

type Records = (Change | Change[])[];

/** Workout `a`, started and trained through the real commands. */
export const training = (records: Records, choices: Partial<Start> = {}) =>
  gymOf(records, (logbook) => startSession(logbook, 'a', { ...START, ...choices }));

/** The same without a plan: empty, or as a repeat of a session among the records. */
export const unplannedTraining = (records: Records, modelId = '') =>
  gymOf(records, (logbook) => startUnplanned(logbook, START, logbook.history.byId.get(modelId)));

/** Every write is checked as a store would. */
function gymOf(records: Records, start: (logbook: Logbook) => Change[]) {
  const gym = {
    logbook: logbookOf(profile(), weighIn('2026-01-01', 80), ...records),
    at: STARTED_AT,
    get logged() {
      return findSession(gym.logbook, 'today');
    },
    drafts: {} as Drafts,
    apply(wanted: Change[]) {
      const { changes, drafts } = gym.logged
        ? revise(gym.logbook, gym.logged, gym.drafts, wanted)
        : { changes: wanted, drafts: {} };
      gym.drafts = drafts;
      for (const change of changes)
        if (!isTombstone(change)) recordSchemas[change.type].parse(change);
      gym.logbook = applyChanges(gym.logbook, changes);
      return changes;
    },
    exercise: (place = 0) => gym.logged.performances[place],
    rows: (place = 0) => prefilledRows(gym.logbook, gym.exercise(place)),
    /** Each row as `100×5`. */
    shown: (place = 0) => gym.rows(place).map(({ weightKg, reps }) => `${weightKg}×${reps}`),
    /** Validates the next set, two minutes after the last, and returns it. */
    lift(values: Partial<SetLog> = {}, performance = nextExercise(gym.logged)) {
      const row = prefilledRows(gym.logbook, performance).find(isPending);
      gym.at += 120_000;
      return gym.apply(validateSet(gym.logged, { ...row, ...values }, gym.at))[0] as SetLog;
    },
  };
  gym.apply(start(gym.logbook));
  return gym;
}
