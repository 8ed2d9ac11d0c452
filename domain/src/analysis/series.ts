import type { LocalDate } from '../calendar';
import { WEIGHT_LABELS } from '../catalog/labels';
import { lastOf } from '../collections';
import { fromKg } from '../loads/units';
import type { Logbook } from '../logbook/logbook';
import { isCountedInReps } from '../logbook/sets';
import { unitOf } from '../logbook/settings';
import { amountOf } from '../prescription/amount';
import type { Unit } from '../schema/athlete';
import type { Exercise } from '../schema/exercise';
import type { SetLog } from '../schema/session';
import { isCountedAlike } from './bests';
import type { LiftDay } from './lift-day';
import { lastDays, type LiftLog } from './lift-log';
import { tellingDays } from './progress/telling';
import { strengthNow } from './strength';
import { weeklyVolumes } from './volume';

export interface ChartPoint {
  date: LocalDate;
  value: number;
  /** The set that an estimate was made from. */
  set?: SetLog;
  /** The heaviest weight of the day, under an estimate. */
  topWeight?: number;
  /** The level that a noisy reading scatters around. */
  trend?: number;
}

/** What a chart draws, in the athlete's unit and oldest first. */
export interface Series {
  name: string;
  unit: Unit | 'reps' | 's' | 'm';
  points: readonly ChartPoint[];
  /** The point that stands for today, where that is not simply the last. */
  current?: ChartPoint;
}

/** How a lift is drawn: a day's point, where the day has that figure. */
interface Measure extends Omit<Series, 'points'> {
  pointOf(day: LiftDay): Omit<ChartPoint, 'date'> | undefined;
}

function mostOf(name: string, unit: Series['unit'], counts: (set: SetLog) => boolean): Measure {
  const pointOf = ({ work }: LiftDay) => {
    const amounts = work.filter(counts).map((set) => amountOf(set));
    return amounts.length ? { value: Math.max(...amounts) } : undefined;
  };
  return { name, unit, pointOf };
}

/** What best shows progress on a lift whose last top set was `latest`. */
function measureFor(latest: SetLog, { loading }: Exercise, unit: Unit): Measure {
  const isAlike = (set: SetLog) => isCountedAlike(set, latest);
  // Assistance is drawn below zero, so that needing less is a rising line.
  const sign = loading === 'assisted' ? -1 : 1;
  const loadOn = ({ top }: LiftDay) => sign * fromKg(top.weightKg, unit);
  if (latest.seconds !== undefined) return mostOf('Longest hold', 's', isAlike);
  if (latest.meters !== undefined && latest.weightKg === 0) return mostOf('Farthest', 'm', isAlike);
  if (latest.meters !== undefined)
    return { name: WEIGHT_LABELS[loading], unit, pointOf: (day) => ({ value: loadOn(day) }) };
  if (latest.weightKg === 0)
    return mostOf('Most reps', 'reps', (set) => isAlike(set) && set.weightKg === 0);
  const pointOf = (day: LiftDay) =>
    day.strength > 0
      ? {
          value: fromKg(day.strength, unit, 1),
          set: day.best,
          topWeight: loadOn(day),
        }
      : undefined;
  return { name: 'Estimated 1RM', unit, pointOf };
}

/** A lift's curve, through the days that tell its strength and by the way it was last trained. */
export function liftSeries(log: LiftLog, mostDays = log.count): Series {
  const { logbook, setup } = log;
  const days = tellingDays(lastDays(log, mostDays), setup.loading);
  const latest = lastOf(days)?.top;
  if (!latest) return { name: 'Estimated 1RM', unit: unitOf(logbook), points: [] };
  const { name, unit, pointOf } = measureFor(latest, setup.exercise, unitOf(logbook));
  const points: ChartPoint[] = [];
  for (const day of days) {
    const point = pointOf(day);
    if (point) points.push(Object.assign(point, { date: day.date }));
  }
  const isEstimate = isCountedInReps(latest) && latest.weightKg > 0;
  const from = isEstimate ? strengthNow(log)?.from.date : undefined;
  return { name, unit, points, current: points.find(({ date }) => date === from) };
}

/** A point for each week's Monday. An athlete who mostly lifts no load has reps in place of weight. */
export function volumeSeries(logbook: Logbook, today: LocalDate, weekCount: number): Series {
  const unit = unitOf(logbook);
  const weeks = weeklyVolumes(logbook, today, weekCount);
  const trained = weeks.filter(({ reps }) => reps > 0);
  const countsReps = trained.filter(({ volumeKg }) => volumeKg === 0).length > trained.length / 2;
  return {
    name: 'Volume',
    unit: countsReps ? 'reps' : unit,
    points: weeks.map(({ monday, volumeKg, reps }) => ({
      date: monday,
      value: countsReps ? reps : fromKg(volumeKg, unit, 0),
    })),
  };
}
