import type { Bests } from '../analysis/bests';
import { estimatedOneRepMax, isRoughEstimate } from '../loads/one-rep-max';
import type { NewRecord } from '../analysis/records';
import { fromKg } from '../loads/units';
import type { Unit } from '../schema/athlete';
import type { Loading } from '../schema/exercise';
import type { SetLog } from '../schema/session';
import { formatAmount, formatSet, formatWeight } from './loads';
import { countOf, formatChange } from './numbers';

export const estimateName = (set: SetLog) => (isRoughEstimate(set) ? 'Rough 1RM' : 'Estimated 1RM');

const wordEstimate = (set: SetLog, unit: Unit) =>
  `${estimateName(set)} ${formatWeight(estimatedOneRepMax(set), unit, 1)}`;

const LOAD_RECORDS: Record<Loading, string> = {
  external: 'Heaviest weight',
  bodyweight: 'Most added weight',
  assisted: 'Least assistance',
};

/** What a record beat, and by how much: `Estimated 1RM 119.6 kg, up 2.9`. */
export function wordNewRecord({ kind, set, previous }: NewRecord, unit: Unit, loading: Loading) {
  switch (kind) {
    case 'oneRepMax':
      return `${wordEstimate(set, unit)}, up ${formatAmount(estimatedOneRepMax(set) - estimatedOneRepMax(previous), unit, 1)}`;
    case 'load':
      return `${LOAD_RECORDS[loading]}, ${formatChange(fromKg(set.weightKg - previous.weightKg, unit), 2)}`;
    case 'reps':
      return `Most reps, ${formatChange(set.reps - previous.reps)}`;
  }
}

/** What a lift's bests hold besides the top set. */
export function wordOtherBest({ top, strongest, unloaded }: Bests, unit: Unit, loading: Loading) {
  if (strongest === top) return wordEstimate(top, unit);
  if (strongest)
    return `${wordEstimate(strongest, unit)} from ${formatAmount(strongest.weightKg, unit)} × ${strongest.reps}`;
  if (unloaded && unloaded !== top) return `${formatSet(unloaded, unit, loading)} unloaded`;
  return top.weightKg > 0 ? LOAD_RECORDS[loading] : 'Most reps';
}

export const wordStreak = (weeks: number) => `${countOf(weeks, 'week')} in a row`;
