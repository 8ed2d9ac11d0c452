import { daysIn, readLift, type LiftLog } from '../../analysis/lift-log';
import { addDays } from '../../calendar';
import { liftOn } from '../../coach/planned-lift';
import { plannedStatusOf } from '../../coach/status';
import { wordingContextOf, type WordingContext } from '../../coach/wording/phrases';
import { compact, lastOf, memoize } from '../../collections';
import { applyChanges } from '../../logbook/apply';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { sessionsIn } from '../../logbook/sessions';
import { profileOf } from '../../logbook/settings';
import { setupOf, type LiftSetup } from '../../prescription/setup';
import type { Goal } from '../../schema/athlete';
import type { Exercise } from '../../schema/exercise';
import { removalOf } from '../../schema/records';
import { longViewOf, type Period } from '../periods';
import { mainLiftsAmong } from './main-lifts';
import { bestShowing, isFull, placeOf, showingOf, weeklyBests, type Showing } from './showing';

/** The log as it stood when the period ended, so that a report reads the same whenever it is written. */
interface Setting {
  logbook: Logbook;
  period: Period;
  goal: Goal;
}

/** A lift that was trained in the period. */
export interface LiftStudy extends Setting {
  exercise: Exercise;
  setup: LiftSetup;
  context: WordingContext;
  log: LiftLog;
  /** Everything up to the period's end. */
  history: readonly Performance[];
  /** The period's, oldest first. */
  showings: readonly Showing[];
  best: Showing;
  /** Those of the long view that came before the period. */
  earlier: readonly Showing[];
}

export interface Study extends Setting {
  sessions: readonly LoggedSession[];
  lifts: readonly LiftStudy[];
  mainLifts: readonly LiftStudy[];
}

const END_OF_TIME = '9999-12-31';

export const contextOn = ({ logbook, period }: Setting, { id }: Exercise) =>
  wordingContextOf(logbook, id, period.last);

/** The coach's word at the period's end, for each place that the lift has in the plan. */
export const statusesOf = memoize(({ logbook, period, exercise }: LiftStudy) =>
  [...logbook.tables.plannedExercise.values()]
    .filter(({ exerciseId }) => exerciseId === exercise.id)
    .map((planned) => plannedStatusOf(liftOn(logbook, planned, period.last))),
);

export const studyOfLift = ({ lifts }: Study, exerciseId: string) =>
  lifts.find(({ exercise }) => exercise.id === exerciseId);

/** What the period's best is set against: the last full day of its plan entry, or the last week's best. */
export function previousOf({ earlier, best }: LiftStudy) {
  const own = earlier.filter(
    (each) => best.outing && isFull(each) && placeOf(each) === placeOf(best),
  );
  return lastOf(own) ?? lastOf(weeklyBests(earlier));
}

function asItStood(logbook: Logbook, { last }: Period) {
  const sessions = sessionsIn(logbook.history, { first: addDays(last, 1), last: END_OF_TIME });
  const decisions = [...logbook.decisions.values()].flatMap((own) =>
    own.filter(({ date }) => date > last),
  );
  return applyChanges(
    logbook,
    [...sessions.map(({ session }) => session), ...decisions].map(removalOf),
  );
}

function studyLift(setting: Setting, exerciseId: string): LiftStudy | undefined {
  const { logbook, period } = setting;
  const setup = setupOf(logbook, exerciseId, period.last);
  const history = logbook.history.byExercise.get(exerciseId) ?? [];
  const log = readLift(logbook, exerciseId, period.last);
  const recent = daysIn(log, longViewOf(period)).map(showingOf);
  const showings = recent.filter(({ date }) => date >= period.first);
  const earlier = recent.filter(({ date }) => date < period.first);
  const [best, { exercise }] = [bestShowing(showings), setup];
  const context = contextOn(setting, exercise);
  return best && { ...setting, exercise, setup, context, log, history, showings, best, earlier };
}

/** Nothing for a period without a session. */
export function studyOf(current: Logbook, period: Period): Study | undefined {
  const sessions = sessionsIn(current.history, period);
  if (sessions.length === 0) return undefined;
  const logbook = asItStood(current, period);
  const setting = { logbook, period, goal: profileOf(logbook)?.goal ?? 'strength' };
  const trained = sessions.flatMap(({ session }) => session.entries.map((each) => each.exerciseId));
  const lifts = compact([...new Set(trained)].map((id) => studyLift(setting, id)));
  return { ...setting, sessions, lifts, mainLifts: mainLiftsAmong(lifts, logbook, period) };
}
