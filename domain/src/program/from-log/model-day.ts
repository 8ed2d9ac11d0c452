import type { LiftDay } from '../../analysis/lift-day';
import { median } from '../../arithmetic';
import { maxBy } from '../../collections';

const DAYS_READ = 3;
/** Top sets within this ratio of reps are the same kind of work. A single among fives is a test. */
const LIKE_REPS = 2;

const isLike = (reps: number, other: number) =>
  reps <= LIKE_REPS * other && other <= LIKE_REPS * reps;

/**
 * The day whose sets a lift starts from: its latest in this workout, unless that was a test or an
 * easy day among hard ones, or the athlete has since done more at like reps in another workout.
 * Both lists are newest first.
 */
export function modelDayOf(own: readonly LiftDay[], others: readonly LiftDay[]) {
  const recent = own.slice(0, DAYS_READ);
  const [latest, previous] = recent;
  if (!latest) return undefined;
  // Twice running, a lighter day is the plan: a volume day, or a reset.
  if (latest.kind === 'light' && previous?.kind === 'light') return latest;

  const usualReps = median(recent.map(({ top }) => top.reps)) ?? 0;
  const isUsual = ({ kind, top }: LiftDay) => kind === 'full' && isLike(top.reps, usualReps);
  const model = recent.find(isUsual) ?? latest;
  const since = others.find(isUsual);
  const isNewer = since && (since.day > model.day || model.kind !== 'full');
  return maxBy(isNewer ? [model, since] : [model], ({ strength }) => strength);
}
