import { fellShort } from '../analysis/forecast/forecast-days';
import {
  isMiss,
  isSetAside,
  isTypical,
  wasAdjusted,
  wasMade,
  type Outing,
} from '../analysis/outing';
import { plateauOf, type Plateau } from '../analysis/plateau';
import { missesInARow, stallIn, type Stall } from '../analysis/stall';
import { trendOf } from '../analysis/trend';
import { mean } from '../arithmetic';
import { addDays, daysBetween, type LocalDate } from '../calendar';
import { lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import { profileOf } from '../logbook/settings';
import { isSameWork } from '../prescription/compare';
import { directionOf } from '../prescription/difficulty';
import { topWeightOf } from '../prescription/weights';
import type { Loading } from '../schema/exercise';
import type { Prescription } from '../schema/prescription';
import { outingsSince, type PlannedLift } from './planned-lift';
import type { Reason } from './reason';
import { isRunning, type Course } from './remedies/course';
import { comebackOf, interventionOf } from './remedies/current';
import { isUntested } from './rules/calibration';

export type LiftStatus =
  | { kind: 'calibrating' }
  | { kind: 'returning'; to: Prescription; layoffDays?: number }
  /** A step of the ladder is under way. */
  | { kind: 'rebuilding'; course: Reason }
  | ({ kind: 'stalled' } & Stall)
  | ({ kind: 'plateau' } & Plateau)
  | { kind: 'progressing'; lastGain?: LocalDate }
  | { kind: 'holding'; loadKg: number; misses: number };

const GAIN_DAYS = { progressing: 21, notFlat: 42 };
/** A rep a set, and a hair for the rounding of a mean. */
const SLIP_REPS = 1.01;
const OUTINGS_AT_GOAL = 3;
const TREND_DAYS = 84;
const NO_GAIN = ['moreSets', 'variation', 'return'] as const;

/** The sessions that can show a stall. Missing the old load after a break takes it up where it was. */
function triesOf(lift: PlannedLift, course: Course | undefined) {
  const since = course ? outingsSince(lift, course.decision) : lift.outings;
  if (!since.slice(-1).some((last) => isTypical(last) && !wasAdjusted(last, 'moreSets')))
    return since;
  const wasCutShort = course && !isRunning(course) && course.exit === 'layoff';
  return wasCutShort
    ? lift.outings.filter((outing) => !wasAdjusted(outing, 'return', 'moreSets'))
    : since.filter((outing) => !wasAdjusted(outing, 'return'));
}

function stallOf(lift: PlannedLift): Stall | undefined {
  const course = interventionOf(lift);
  const outings = triesOf(lift, course);
  const full = outings.filter(isTypical);
  const last = lastOf(full);
  // Having changed the plan, the athlete is no longer stuck on it.
  if (!last || !isSameWork(last.plan, lift.plan)) return undefined;
  if (course && !isRunning(course) && course.exit === 'missed' && course.outing) {
    const hasOnlyMissed = full.slice(full.indexOf(course.outing)).every(isMiss);
    if (hasOnlyMissed) return { misses: full.filter(isMiss), last };
  }
  return stallIn(outings, lift.setup);
}

const asDone = ({ loadKg, sets }: Outing) => ({
  weightKg: loadKg,
  reps: mean(sets.map(({ reps }) => reps)) ?? 0,
});

const beats = (outing: Outing, best: Outing, loading: Loading) =>
  directionOf(asDone(best), asDone(outing), loading) === 'up';

/** More than a rep a set under the best, at its load. */
const hasSlipped = (outing: Outing, best: Outing) =>
  isSameWeight(outing.loadKg, best.loadKg) && asDone(best).reps - asDone(outing).reps > SLIP_REPS;

/** The last session in which the athlete completed more than in any recent one before it. */
function lastGainOf({ outings, performances, setup }: PlannedLift, knownBest?: Outing) {
  let best: Outing | undefined;
  let gain: Outing | undefined;
  for (const outing of outings) {
    if (!wasMade(outing) || isSetAside(outing) || wasAdjusted(outing, ...NO_GAIN)) continue;
    // A first success has nothing to beat, and has earned its step all the same.
    const isFirst = performances.length === 1 && outing.verdict === 'success';
    if ((best && beats(outing, best, setup.loading)) || isFirst || outing === knownBest)
      gain = outing;
    if (!best || gain === outing) best = outing;
  }
  return gain;
}

export const recentTrendOf = ({ performances, date, setup }: PlannedLift) =>
  trendOf(performances, { first: addDays(date, -TREND_DAYS), last: date }, setup);

/** Another workout has taken the exercise up, so the imported weeks no longer speak for this one. */
const awaitsFirstTry = ({ outings, performances }: PlannedLift) =>
  !outings.length && lastOf(performances)?.entry.plannedId !== undefined;

/** Sets that stop at their goal show no limit, and so no plateau. */
function meetsEveryGoal({ outings }: PlannedLift) {
  const recent = outings.filter(isTypical).slice(-OUTINGS_AT_GOAL);
  return (
    recent.length === OUTINGS_AT_GOAL &&
    recent.every((outing) => wasMade(outing) && !outing.sets.some(fellShort))
  );
}

function plateauOn({ logbook, date, performances, setup }: PlannedLift) {
  const { loading, bodyWeightKg } = setup;
  const level = profileOf(logbook)?.level ?? 'intermediate';
  return plateauOf(performances, { date: addDays(date, 1), level, loading, bodyWeightKg });
}

export function statusOf(lift: PlannedLift): LiftStatus {
  const comeback = comebackOf(lift);
  if (comeback) return { kind: 'returning', to: comeback.to, layoffDays: comeback.layoffDays };
  const course = interventionOf(lift);
  if (isRunning(course)) return { kind: 'rebuilding', course: course.reason };
  if (isUntested(lift) || !lift.performances.length) return { kind: 'calibrating' };
  const stall = stallOf(lift);
  if (stall) return { kind: 'stalled', ...stall };

  const hasEndedOnBest = course?.exit === 'newBest';
  const gain = lastGainOf(lift, hasEndedOnBest ? course.outing : undefined);
  const daysSinceGain = gain ? daysBetween(gain.date, lift.date) : Infinity;
  // A best set can stand for weeks while the later sets catch up with it.
  const isMoving = daysSinceGain < GAIN_DAYS.notFlat || meetsEveryGoal(lift);
  const plateau = isMoving || awaitsFirstTry(lift) ? undefined : plateauOn(lift);
  if (plateau) return { kind: 'plateau', ...plateau };

  // An imported history has no targets to have completed, so its trend speaks for it.
  if (!lift.outings.length && recentTrendOf(lift)?.direction === 'rising')
    return { kind: 'progressing' };

  const misses = missesInARow(lift.outings);
  const last = lastOf(lift.outings.filter(isTypical));
  const isSetBack = misses.length > 0 || (gain && last && hasSlipped(last, gain));
  if (gain && daysSinceGain <= GAIN_DAYS.progressing && !isSetBack)
    return { kind: 'progressing', lastGain: gain.date };
  return {
    kind: 'holding',
    loadKg: last?.loadKg ?? topWeightOf(lift.plan, lift.setup),
    misses: misses.length,
  };
}
