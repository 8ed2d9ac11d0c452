import type { LocalDate } from '../calendar';
import { lastOf } from '../collections';
import type { History } from '../logbook/logbook';
import { wasHeldBack } from '../logbook/reduced';
import type { Exercise } from '../schema/exercise';
import { bestsOf, type Bests } from './bests';
import { estimatedOneRepMax } from '../loads/one-rep-max';

/** A lift's best sets on one day. */
export interface CurvePoint {
  date: LocalDate;
  bests: Bests;
}

/** One point for each day on which the lift was trained in full, oldest first. */
export function curveOf(history: History, { id, loading }: Pick<Exercise, 'id' | 'loading'>) {
  const points: CurvePoint[] = [];
  for (const performance of history.byExercise.get(id) ?? []) {
    if (wasHeldBack(performance)) continue;
    const { session, sets } = performance;
    const last = lastOf(points);
    const sameDay = last?.date === session.date ? last : undefined;
    const bests = bestsOf(sets, loading, sameDay?.bests);
    if (bests && sameDay) sameDay.bests = bests;
    else if (bests) points.push({ date: session.date, bests });
  }
  return points;
}

export type Measure = 'oneRepMax' | 'load' | 'reps';

/** A day's figure by each measure, if the day has one. Weights are kilograms. */
export const MEASURES: Record<Measure, (bests: Bests) => number | undefined> = {
  oneRepMax: ({ strongest }) => strongest && estimatedOneRepMax(strongest),
  load: ({ top }) => top.weightKg,
  reps: ({ unloaded }) => unloaded?.reps,
};

/** What best shows progress on a lift as it is trained in `bests`: without a load, reps. */
export const measureFor = ({ top, strongest }: Bests): Measure =>
  strongest ? 'oneRepMax' : top.weightKg > 0 ? 'load' : 'reps';
