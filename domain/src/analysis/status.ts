import { addDays, dayNumber } from '../calendar';
import { compact, groupBy, lastOf, maxBy } from '../collections';
import { isHarderLoad } from '../loads/lift-load';
import type { SetLog } from '../schema/session';
import { wasMade } from './judged-day';
import { fellShort, hasTargets, isTypical, plannedIdOf, type JudgedDay } from './lift-day';
import { lastDays, type LiftLog } from './lift-log';
import { isFalling, lossAlong } from './progress/fall';
import {
  gainsBySteps,
  hasLost,
  isEffortAlone,
  lastBest,
  lastStepUp,
  type Gain,
} from './progress/gain';
import { plateauIn, type Plateau } from './progress/plateau';
import { stretchIn, type Stretch } from './progress/stretch';
import { trendThrough, type Trend } from './progress/trend';
import { untriedIn, type Untried } from './progress/untried';
import { missesInARow, stallIn, type Stall } from './stall';
import { attemptsAmong, trendDaysAmong } from './strength';

export type { Gain, Plateau, Stall, Stretch, Untried };

/** Where a lift stands as of a date, with the evidence. Every screen and report gives this answer. */
export interface Status {
  /** `stuck` is a stall or a plateau. `unknown` is too few days of this stretch to say. */
  kind: 'rising' | 'level' | 'stuck' | 'falling' | 'unknown';
  stretch: Stretch;
  /** Over the stretch's last twelve weeks. */
  trend?: Trend;
  /** The share of strength lost along the trend, clearly or not, and whether or not it still falls. */
  loss: number;
  /** The stretch's latest, however old. */
  gain?: Gain;
  /** The same, while it is what makes the lift rising. */
  freshGain?: Gain;
  /** The former best set, while its weight has not been reached again. */
  backTo?: SetLog;
  stall?: Stall;
  plateau?: Plateau;
  /** In place of a plateau. */
  untried?: Untried;
}

const DAYS_READ = 52;
const TREND_DAYS = 84;
/** A best set can stand for weeks while the later sets catch up, so a step up outlives its news. */
const GAIN_DAYS = { rising: 21, notFlat: 42 };
const LEAST_DAYS = 3;

/** Sets that stop at their goal show no limit, and so no plateau. */
function meetsEveryGoal(days: readonly JudgedDay[]) {
  const recent = days.filter(isTypical).slice(-LEAST_DAYS);
  return (
    recent.length === LEAST_DAYS && recent.every((day) => wasMade(day) && !day.sets.some(fellShort))
  );
}

/**
 * Stalls and steps up belong to a plan entry, since a heavy and a light day progress apart. Those of
 * every entry count, or only those of `plannedId`. Trend and plateau are the lift's, from all its days.
 */
export function statusOf(log: LiftLog, plannedId?: string): Status {
  const { setup, date } = log;
  const today = dayNumber(date);
  const stretch = stretchIn(lastDays(log, DAYS_READ), setup.loading);
  const attempts = attemptsAmong(stretch.days, log);
  const first = addDays(date, -TREND_DAYS);
  const drawn = trendDaysAmong(
    stretch.days.filter((day) => day.date >= first),
    log,
  );
  const trend = trendThrough(drawn);
  const entries = [...groupBy(stretch.days.filter(hasTargets), plannedIdOf)].flatMap(
    ([id, days]) =>
      (plannedId ?? id) === id && today - (lastOf(days)?.day ?? 0) <= GAIN_DAYS.notFlat
        ? [days]
        : [],
  );

  const steps = entries.flatMap((days) => lastStepUp(days, setup.loading) ?? []);
  const goesBySteps = entries.some((days) => gainsBySteps(days, setup.loading));
  const best = goesBySteps ? undefined : lastBest(attempts, stretch, setup.loading);
  const gain = maxBy(compact([...steps, best]), ({ to }) => to.day);
  const [stall] = entries.flatMap((days) => stallIn(days, setup) ?? []);
  const former = stretch.formerBest?.best;
  const isUnder = (set: SetLog) =>
    stretch.days.every(({ top }) => isHarderLoad(set.weightKg, top.weightKg, setup.loading));
  const backTo = former && isUnder(former) ? former : undefined;
  const known = { stretch, trend, loss: lossAlong(trend, drawn), gain, backTo };
  if (stall) return { ...known, kind: 'stuck', stall };

  const age = gain ? today - gain.to.day : Infinity;
  const own = entries.find((days) => days.some((day) => day === gain?.to));
  const latest = lastOf(own?.filter(isTypical) ?? attempts);
  const isSetBack =
    (own && missesInARow(own).length > 0) || (gain && latest && hasLost(gain, latest));
  if (gain && age <= GAIN_DAYS.rising && !isSetBack && !isEffortAlone(gain))
    return { ...known, kind: 'rising', freshGain: gain };

  const isMoving = age < GAIN_DAYS.notFlat || (entries.length > 0 && entries.every(meetsEveryGoal));
  const untried = untriedIn(attempts, setup.loading);
  // After lighter days, it is the old weight that has to be tried first.
  const isCurrent =
    entries.length || stretch.days.slice(-2).some((day) => day === lastOf(attempts));
  if (untried && isCurrent) return { ...known, kind: 'level', untried };
  const plateau = isMoving ? undefined : plateauIn(log, stretch, attempts);
  if (isFalling(trend, stretch, drawn, setup.loading))
    return { ...known, kind: 'falling', plateau };
  if (plateau) return { ...known, kind: 'stuck', plateau };
  // Planned work shows its own steps, and what a trend adds to them was gained earlier.
  if (trend?.direction === 'rising' && !goesBySteps && (isMoving || !gain))
    return { ...known, kind: 'rising' };
  return { ...known, kind: trend || gain ? 'level' : 'unknown' };
}
