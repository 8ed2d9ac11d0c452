import { median } from '../arithmetic';
import { addDays, type DateRange } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { gearOf, type Gear } from '../coach/gear';
import { liftOn, type PlannedLift } from '../coach/planned-lift';
import { groupBy } from '../collections';
import { sessionsIn, within } from '../history/sessions';
import { applyChanges } from '../logbook/apply';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { wasLifted } from '../logbook/sets';
import { profileOf, unitOf } from '../logbook/settings';
import { LEADING_PLACES } from '../program/volume';
import type { Goal, Unit } from '../schema/athlete';
import type { Exercise } from '../schema/exercise';
import { removalOf } from '../schema/records';
import { ranked } from './fact';
import type { Period } from './periods';
import { bestShowing, showingOf, type Showing } from './showing';

/** A lift that was trained in the period. */
export interface LiftStudy {
  exercise: Exercise;
  gear: Gear;
  /** Everything up to the period's end. */
  history: readonly Performance[];
  /** The period's, oldest first. */
  showings: readonly Showing[];
  best: Showing;
  /** Those of the twelve weeks to the period's end that came before the period. */
  earlier: readonly Showing[];
  /** The lift at the period's end, for each place that it has in the plan. */
  planned(): PlannedLift[];
}

/** The log as it stood when the period ended, so that a report reads the same whenever it is written. */
export interface Study {
  logbook: Logbook;
  period: Period;
  unit: Unit;
  goal: Goal;
  sessions: readonly LoggedSession[];
  lifts: readonly LiftStudy[];
  /** The most trained first, but in a week none that missed is left out. */
  mainLifts: readonly LiftStudy[];
}

export const LONG_VIEW_WEEKS = 12;
const MOST_MAIN_LIFTS = 5;
const SLIP_FACTOR = 2.5;
const END_OF_TIME = '9999-12-31';

export const weeksUpTo = (last: string, weeks: number): DateRange => ({
  first: addDays(last, 1 - 7 * weeks),
  last,
});

export const longViewOf = ({ last }: Period) => weeksUpTo(last, LONG_VIEW_WEEKS);

export const isLifted = ({ sets }: Performance) => sets.some(wasLifted);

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

/** Days far from the lift's usual, as 8.75 typed for 87.5 is. The period always keeps one to show. */
function slipsAmong(showings: readonly Showing[], { first }: Period) {
  const usual = median(showings.map(({ strength }) => strength)) ?? 0;
  const isSlip = ({ strength }: Showing) =>
    strength > 0 && (strength > SLIP_FACTOR * usual || SLIP_FACTOR * strength < usual);
  const hasSoundDay = showings.some((each) => each.date >= first && !isSlip(each));
  return showings.length < 3
    ? []
    : showings.filter((each) => isSlip(each) && (hasSoundDay || each.date < first));
}

function studyLift(logbook: Logbook, period: Period, exerciseId: string): LiftStudy[] {
  const gear = gearOf(logbook, exerciseId, period.last);
  const all = logbook.history.byExercise.get(exerciseId) ?? [];
  const read = within(all, longViewOf(period)).flatMap((each) => showingOf(each, gear) ?? []);
  const slips = slipsAmong(read, period);
  const recent = read.filter((each) => !slips.includes(each));
  const history =
    slips.length > 0
      ? all.filter((each) => !slips.some(({ performance }) => performance === each))
      : all;
  const showings = recent.filter(({ date }) => date >= period.first);
  const best = bestShowing(showings);
  if (!best) return [];
  const planned = () =>
    [...logbook.tables.plannedExercise.values()]
      .filter((entry) => entry.exerciseId === exerciseId)
      .map((entry) => liftOn(logbook, entry, period.last));
  const earlier = recent.slice(0, recent.length - showings.length);
  return [{ exercise: gear.exercise, gear, history, showings, best, earlier, planned }];
}

/** The compound exercises that opened a session, which needs no plan to tell. */
function leadersOf(logbook: Logbook, { performances }: LoggedSession) {
  return performances
    .slice(0, LEADING_PLACES)
    .filter(isLifted)
    .map(({ entry }) => exerciseOf(logbook, entry.exerciseId))
    .filter(({ isCompound }) => isCompound);
}

function mainLiftsAmong(lifts: readonly LiftStudy[], logbook: Logbook, period: Period) {
  const sessions = sessionsIn(logbook.history, longViewOf(period));
  const leads = groupBy(
    sessions.flatMap((logged) => leadersOf(logbook, logged)),
    ({ id }) => id,
  );
  const scored = lifts.map((lift) => {
    const led = leads.get(lift.exercise.id)?.length ?? 0;
    const isHabit = 2 * led >= lift.earlier.length + lift.showings.length;
    const hasMissed =
      period.kind === 'week' && lift.showings.some(({ outing }) => outing?.verdict === 'miss');
    const bonus =
      (lift.exercise.equipment === 'barbell' ? 2 : 0) + (hasMissed ? sessions.length : 0);
    return { lift, weight: led > 0 ? led * (isHabit ? 2 : 1) + bonus : 0 };
  });
  const leading = scored.filter(({ weight }) => weight > 0);
  const chosen = leading.length > 0 ? ranked(leading) : scored.slice(0, LEADING_PLACES);
  return chosen.slice(0, MOST_MAIN_LIFTS).map(({ lift }) => lift);
}

/** Nothing for a period without a session. */
export function studyOf(current: Logbook, period: Period): Study | undefined {
  const sessions = sessionsIn(current.history, period);
  if (sessions.length === 0) return undefined;
  const logbook = asItStood(current, period);
  const trained = sessions.flatMap(({ performances }) =>
    performances.map(({ entry }) => entry.exerciseId),
  );
  const lifts = [...new Set(trained)].flatMap((exerciseId) =>
    studyLift(logbook, period, exerciseId),
  );
  return {
    logbook,
    period,
    unit: unitOf(logbook),
    goal: profileOf(logbook)?.goal ?? 'strength',
    sessions,
    lifts,
    mainLifts: mainLiftsAmong(lifts, logbook, period),
  };
}
