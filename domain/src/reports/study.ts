import { bestsOf, type Bests } from '../analysis/bests';
import { isMiss } from '../analysis/judged-day';
import type { LiftDay } from '../analysis/lift-day';
import { daysIn, readLift, type LiftLog } from '../analysis/lift-log';
import { mainLiftsOn } from '../analysis/main-lifts';
import { addDays, daysBetween, weekOf, type DateRange } from '../calendar';
import { standingOf, type Standing } from '../coach/briefing/standing';
import { wordingContextOf, type WordingContext } from '../coach/wording/phrases';
import { groupBy, lastOf, maxBy } from '../collections';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { planOf } from '../logbook/plan';
import { sessionsIn, trainedIn } from '../logbook/sessions';
import { liftedIn } from '../logbook/sets';
import { profileOf } from '../logbook/settings';
import type { Goal } from '../schema/athlete';
import type { Exercise } from '../schema/exercise';
import type { Period } from './periods';

/** A lift that was trained in the period, as the analysis and the coach read it on the last day. */
export interface LiftStudy {
  exercise: Exercise;
  context: WordingContext;
  log: LiftLog;
  /** The period's, oldest first. */
  days: readonly LiftDay[];
  bests?: Bests;
  standing: Standing;
}

export interface Study {
  logbook: Logbook;
  period: Period;
  goal: Goal;
  /** The period, from the athlete's first session if that lies in it. */
  span: DateRange;
  /** Its length, and at least one. */
  weeks: number;
  sessions: readonly LoggedSession[];
  sessionBefore?: LoggedSession;
  /** The sessions of each earlier week that had any, once there are enough to show a habit. */
  usualWeeks: readonly (readonly LoggedSession[])[];
  /** The main lifts first. */
  lifts: readonly LiftStudy[];
  mainLifts: readonly LiftStudy[];
  /** One lift of each workout that has no main lift. */
  otherLeaders: readonly LiftStudy[];
}

const USUAL_WEEKS = { read: 8, least: 4 };
const MOST_LIFTS = { main: 4, inAll: 7 };
/** As in powerlifting. */
const LEAST_LIFTS_ON_A_MAX = 3;

const exerciseIdsIn = (logged: LoggedSession) =>
  liftedIn(logged).map(({ entry }) => entry.exerciseId);

/** An imported session, or one without a workout, was not trained under the app's schedule. */
export const isOnPlan = (sessions: readonly LoggedSession[]) =>
  sessions.some(({ session }) => session.workoutId !== undefined);

/** It is stalled, and missed in the period. */
export const hasStalled = (lift: LiftStudy) =>
  lift.days.some(isMiss) && lift.standing.state === 'stalled';

export const hasStopped = ({ standing }: LiftStudy) =>
  ['stalled', 'plateau', 'falling'].includes(standing.state);

/** It has stopped, or fell short the last time. */
export const isInTrouble = (lift: LiftStudy) =>
  lift.days.slice(-1).some(isMiss) || hasStopped(lift);

function studyLift(logbook: Logbook, exerciseId: string, period: Period): LiftStudy {
  const log = readLift(logbook, exerciseId, period.last);
  const { exercise } = log.setup;
  const days = daysIn(log, period);
  let standing: Standing | undefined;
  return {
    exercise,
    context: wordingContextOf(logbook, exerciseId, period.last),
    log,
    days,
    bests: bestsOf(
      days.flatMap(({ work }) => work),
      log.setup,
    ),
    // Most lifts are never asked about, and this is most of a report's time.
    get standing() {
      return (standing ??= standingOf(log));
    },
  };
}

/** The exercises that a program of maxes is built around. Whatever else it has is there to help them. */
export function liftsOnAMax(logbook: Logbook) {
  const ids = new Set(planOf(logbook).flatMap((each) => (each.sharesMax ? each.exerciseId : [])));
  return ids.size >= LEAST_LIFTS_ON_A_MAX ? ids : undefined;
}

/** The foremost main lifts, and one more for each workout that has none of them, so that no day goes unmentioned. */
function liftsToShow(logbook: Logbook, period: Period, sessions: readonly LoggedSession[]) {
  const days = sessions.map(exerciseIdsIn);
  const main = mainLiftsOn(logbook, period.last)
    .map(({ id }) => id)
    .filter((id) => days.some((ids) => ids.includes(id)));
  const onAMax = liftsOnAMax(logbook);
  const own = main.filter((id) => onAMax?.has(id));
  const shown = (own.length ? own : main).slice(0, MOST_LIFTS.main);
  const mainCount = shown.length;
  while (shown.length < MOST_LIFTS.inAll) {
    const untold = days.filter((ids) => !ids.some((id) => shown.includes(id)));
    const byLeader = groupBy(untold, (ids) => main.find((id) => ids.includes(id)) ?? ids[0]);
    const [next, own = []] = maxBy(byLeader, ([, each]) => each.length) ?? [];
    // In a month, a single odd session is no workout.
    if (!next || (period.kind === 'month' && own.length < 2 && shown.length > 0)) break;
    shown.push(next);
  }
  return { shown, mainCount: mainCount || shown.length };
}

/** Nothing for a period without a session. */
export function studyOf(logbook: Logbook, period: Period): Study | undefined {
  const ended = sessionsIn(logbook.history, period);
  if (ended.length === 0) return undefined;
  const sessions = trainedIn(logbook, period);
  const sessionBefore = lastOf(
    sessionsIn(logbook.history, { first: '', last: addDays(period.first, -1) }),
  );
  const span = {
    first: sessionBefore ? period.first : (ended[0]?.session.date ?? period.first),
    last: period.last,
  };
  const earlierWeeks = Array.from({ length: USUAL_WEEKS.read }, (_, back) =>
    trainedIn(logbook, weekOf(addDays(weekOf(period.first).first, -7 * (back + 1)))),
  ).filter((week) => week.length > 0);

  const { shown, mainCount } = liftsToShow(logbook, period, sessions);
  const ids = new Set([...shown, ...sessions.flatMap(exerciseIdsIn)]);
  const lifts = [...ids].map((id) => studyLift(logbook, id, period));
  return {
    logbook,
    period,
    goal: profileOf(logbook)?.goal ?? 'strength',
    span,
    weeks: Math.max(1, (daysBetween(span.first, span.last) + 1) / 7),
    sessions,
    sessionBefore,
    usualWeeks: earlierWeeks.length >= USUAL_WEEKS.least ? earlierWeeks : [],
    lifts,
    mainLifts: lifts.slice(0, mainCount),
    otherLeaders: lifts.slice(mainCount, shown.length),
  };
}
