import { bestsOf } from '../../analysis/bests';
import { median } from '../../arithmetic';
import { estimatedOneRepMax } from '../../loads/one-rep-max';
import { isSameWeight } from '../../loads/units';
import type { Performance } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import { schemeOf } from '../../prescription/scheme';
import type { Loading } from '../../schema/exercise';
import { MAX_SETS } from '../../schema/fields';
import type { Load, Prescription } from '../../schema/prescription';
import type { SetLog } from '../../schema/session';

/** Logs seldom mark warm-ups. A set before the top one is work from this share of its estimated 1RM. */
const WORK_SHARE = 0.82;
/** Other sets at no less than this percentage of the top set are planned at its weight. */
const STRAIGHT_PERCENT = 95;

const LEAST_BACKOFF_PERCENT = 50;

function backoffOf(top: SetLog, work: readonly SetLog[]): Load | undefined {
  const others = work.filter((set) => set !== top);
  const percent = median(others.map(({ weightKg }) => (100 * weightKg) / top.weightKg)) ?? 100;
  if (percent >= STRAIGHT_PERCENT) return undefined;
  return { of: 'topSet', percent: Math.max(LEAST_BACKOFF_PERCENT, Math.round(percent)) };
}

/** From the first hard set on, less those far from the usual reps: a heavy single, or a typo. */
function workSetsOf(performance: Performance, loading: Loading) {
  const sets = liftedSets(performance).filter(({ kind, reps }) => kind !== 'drop' && reps > 0);
  const top = bestsOf(sets, { loading })?.top;
  if (!top) return [];
  const isHard = (set: SetLog) =>
    loading !== 'external' ||
    isSameWeight(set.weightKg, top.weightKg) ||
    estimatedOneRepMax(set) >= WORK_SHARE * estimatedOneRepMax(top);
  const work = sets.slice(sets.findIndex(isHard));
  const usual = median(work.map(({ reps }) => reps)) ?? 0;
  return work.filter(({ reps }) => reps >= usual / 2 && reps <= usual * 2);
}

/** The targets that would have an athlete repeat a logged exercise, its heaviest set first. */
export function loggedTargets(
  performance: Performance,
  loading: Loading,
  restSec: number,
): Prescription | undefined {
  const work = workSetsOf(performance, loading);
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
