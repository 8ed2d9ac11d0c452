import { daysIn, type LiftLog } from '../analysis/lift-log';
import { statusOf } from '../analysis/status';
import { strengthNow } from '../analysis/strength';
import { daysBetween, isWithin, type LocalDate } from '../calendar';
import { isHarderLoad, loadOf } from '../loads/lift-load';
import { epleyFactor } from '../loads/one-rep-max';
import { activeProgramOf, planOf } from '../logbook/plan';
import { fitsEquipment, testDaysOf } from '../program/library/library';
import { inOwnStyle } from '../program/library/own-style';
import { PEAK } from '../program/library/peak';
import type { LiftGoal } from '../schema/exercise';

/**
 * Where a goal stands. It names no day of arrival: on real logs, extending a lift's trend was twice
 * as wrong as assuming no change.
 */
export interface GoalProgress {
  goal: LiftGoal;
  /** The first day on which the weight was lifted. With it, nothing below is given. */
  reachedOn?: LocalDate;
  /** From the lift's estimated 1RM. Zero once that has passed the goal, and nothing without one. */
  toGoKg?: number;
  /** The estimate rests on a single, which needs no formula: the distance is from that weight. */
  isFromSingle?: boolean;
  /** That estimate as a share of the goal. */
  share?: number;
  /** What the goal's date asks for, while it is at least a week away. */
  neededKgAWeek?: number;
  /** The athlete's own, over the weeks of the lift's trend. Zero within their day-to-day noise. */
  own?: { kgAWeek: number; weeks: number };
  /** The lift is progressing, which a new step shows sooner than its trend does. */
  isGaining?: boolean;
}

/** A few days' gain says nothing of a week's. */
const LEAST_TREND_DAYS = 21;

/** As a whole or on any day of the plan, since each of those has a page that shows the goal. */
const isRising = (log: LiftLog) =>
  statusOf(log).kind === 'rising' ||
  planOf(log.logbook).some(
    ({ id, exerciseId }) =>
      exerciseId === log.setup.exercise.id && statusOf(log, id).kind === 'rising',
  );

function rateOf(log: LiftLog, strengthKg: number) {
  const { trend } = statusOf(log);
  if (!trend || trend.span < LEAST_TREND_DAYS) return undefined;
  const weeks = trend.span / 7;
  const gainedKg = trend.direction === 'unclear' ? 0 : strengthKg * (1 - 1 / (1 + trend.change));
  return { kgAWeek: gainedKg / weeks, weeks: Math.round(weeks) };
}

/** The lift's goal as of the log's date, if it had one by then. */
export function goalProgressOf(log: LiftLog): GoalProgress | undefined {
  const { logbook, setup, date } = log;
  const goal = logbook.tables.liftGoal.get(setup.exercise.id);
  if (!goal || goal.setOn > date) return undefined;

  const reached = daysIn(log, { first: goal.setOn, last: date }).find(({ work }) =>
    work.some((set) => set.reps > 0 && !isHarderLoad(goal.weightKg, set.weightKg, setup.loading)),
  );
  if (reached) return { goal, reachedOn: reached.date };
  const strength = strengthNow(log);
  if (!strength) return { goal };

  const goalKg = loadOf(goal.weightKg, setup);
  const isFromSingle = strength.from.best.reps === 1;
  const toGoKg = Math.max(0, goalKg - strength.kg / (isFromSingle ? epleyFactor(1) : 1));
  const weeksLeft = daysBetween(date, goal.by ?? date) / 7;
  return {
    goal,
    toGoKg,
    isFromSingle,
    share: 1 - toGoKg / goalKg,
    neededKgAWeek: toGoKg > 0 && weeksLeft >= 1 ? toGoKg / weeksLeft : undefined,
    own: rateOf(log, strength.kg),
    isGaining: isRising(log),
  };
}

/** The peaking program, where it trains this lift and can end on the goal's date, if there is one. */
export function peakFor({ goal, reachedOn }: GoalProgress, { logbook, date }: LiftLog) {
  const testDays = testDaysOf(PEAK, date);
  const isPeaking = (activeProgramOf(logbook).testOn ?? '') >= date;
  const fitsDate = !goal.by || (testDays && isWithin(goal.by, testDays));
  const suits = inOwnStyle(logbook, goal.id) in PEAK.bases && fitsEquipment(logbook, PEAK);
  return suits && fitsDate && !isPeaking && !reachedOn ? PEAK : undefined;
}
