import type { LocalDate } from '../calendar';
import { WEIGHT_LABELS } from '../catalog/labels';
import { lastOf } from '../collections';
import { fromKg } from '../loads/units';
import type { History, Logbook } from '../logbook/logbook';
import { unitOf } from '../logbook/settings';
import type { Unit } from '../schema/athlete';
import type { Exercise } from '../schema/exercise';
import { estimateName } from '../wording/records';
import { curveOf, measureFor, MEASURES } from './curve';
import { weeklyVolumes } from './volume';

export interface ChartPoint {
  date: LocalDate;
  value: number;
  /** What this figure is, where that differs from the name of the series. */
  name?: string;
  /** The heaviest weight of the day, under an estimate. */
  topWeight?: number;
  /** The level that a noisy reading scatters around. */
  trend?: number;
}

/** What a chart draws, in the athlete's unit and oldest first. */
export interface Series {
  name: string;
  unit: Unit | 'reps';
  points: readonly ChartPoint[];
}

/** A lift by the measure that suits the way it was last trained. */
export function liftSeries(history: History, exercise: Exercise, unit: Unit): Series {
  const curve = curveOf(history, exercise);
  const latest = lastOf(curve);
  const measure = latest ? measureFor(latest.bests) : 'oneRepMax';
  // Assistance is drawn below zero, so that needing less is a rising line.
  const sign = exercise.loading === 'assisted' ? -1 : 1;
  const points = curve.flatMap(({ date, bests }): ChartPoint | [] => {
    const figure = MEASURES[measure](bests);
    if (figure === undefined) return [];
    if (measure === 'reps') return { date, value: figure };
    const value = sign * fromKg(figure, unit, measure === 'oneRepMax' ? 1 : 2);
    const estimate = measure === 'oneRepMax' && bests.strongest;
    if (!estimate) return { date, value };
    return {
      date,
      value,
      name: estimateName(estimate),
      topWeight: fromKg(bests.top.weightKg, unit),
    };
  });
  const names = {
    oneRepMax: 'Estimated 1RM',
    load: sign < 0 ? 'Assisted load' : WEIGHT_LABELS[exercise.loading],
    reps: 'Most reps',
  };
  return { name: names[measure], unit: measure === 'reps' ? 'reps' : unit, points };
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
