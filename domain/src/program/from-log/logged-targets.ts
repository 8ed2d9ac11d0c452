import { bestsOf } from '../../analysis/bests';
import type { LiftDay } from '../../analysis/lift-day';
import { median } from '../../arithmetic';
import { isSameWeight } from '../../loads/units';
import { schemeOf } from '../../prescription/scheme';
import type { Loading } from '../../schema/exercise';
import { MAX_SETS } from '../../schema/fields';
import type { Load, Prescription } from '../../schema/prescription';
import type { SetLog } from '../../schema/session';

/** Other sets at no less than this percentage of the top set are planned at its weight. */
const STRAIGHT_PERCENT = 95;

const LEAST_BACKOFF_PERCENT = 50;

function backoffOf(top: SetLog, work: readonly SetLog[]): Load | undefined {
  const others = work.filter((set) => set !== top);
  const percent = median(others.map(({ weightKg }) => (100 * weightKg) / top.weightKg)) ?? 100;
  if (percent >= STRAIGHT_PERCENT) return undefined;
  return { of: 'topSet', percent: Math.max(LEAST_BACKOFF_PERCENT, Math.round(percent)) };
}

/** The work, less sets far from the usual reps, as a heavy single is. */
function usualSetsOf(day: LiftDay) {
  const work = day.work.filter(({ kind, reps }) => kind !== 'drop' && reps > 0);
  const usual = median(work.map(({ reps }) => reps)) ?? 0;
  return work.filter(({ reps }) => reps >= usual / 2 && reps <= usual * 2);
}

/** The targets that would have an athlete repeat a logged exercise, its heaviest set first. */
export function loggedTargets(
  day: LiftDay,
  loading: Loading,
  restSec: number,
): Prescription | undefined {
  const work = usualSetsOf(day);
  const top = bestsOf(work, { loading })?.top;
  if (!top) return undefined;
  const atTop = work.filter(({ weightKg }) => isSameWeight(weightKg, top.weightKg));
  const minReps = Math.min(...atTop.map(({ reps }) => reps));
  const target = { reps: top.reps, ...(minReps < top.reps && { minReps }) };
  const load = loading === 'external' ? backoffOf(top, work) : undefined;
  const targets = work
    .slice(0, MAX_SETS)
    .map((_, index) => (load && index ? { ...target, load } : target));
  return { baseKg: top.weightKg, scheme: schemeOf(targets), restSec };
}
