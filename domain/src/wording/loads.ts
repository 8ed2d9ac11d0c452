import type { Lifted } from '../loads/lift-load';
import { fromKg, isSameWeight } from '../loads/units';
import type { Unit } from '../schema/athlete';
import type { Loading } from '../schema/exercise';
import { countOf, formatNumber } from './numbers';

/** `102.5`, in the athlete's unit. */
export const formatAmount = (kg: number, unit: Unit, decimals = 2) =>
  formatNumber(fromKg(kg, unit, decimals), decimals);

/** `102.5 kg`. */
export const formatWeight = (kg: number, unit: Unit, decimals = 2) =>
  `${formatAmount(kg, unit, decimals)} ${unit}`;

/** `102.5 kg`, `+10 kg` on the body, `−30 kg` of assistance, or `Bodyweight`. */
export function formatLoad(kg: number, unit: Unit, loading: Loading) {
  if (loading === 'external') return formatWeight(kg, unit);
  if (kg === 0) return 'Bodyweight';
  return `${loading === 'assisted' ? '−' : '+'}${formatWeight(kg, unit)}`;
}

/** `80 kg × 8, 8, 6`, naming the load again wherever it changes. Unloaded sets read `12, 10 reps`. */
export function formatSets(sets: readonly Lifted[], unit: Unit, loading: Loading) {
  const runs: { weightKg: number; reps: number[] }[] = [];
  for (const { weightKg, reps } of sets) {
    const run = runs[runs.length - 1];
    if (run && isSameWeight(run.weightKg, weightKg)) run.reps.push(reps);
    else runs.push({ weightKg, reps: [reps] });
  }
  const wordRun = ({ weightKg, reps }: (typeof runs)[number]) => {
    if (weightKg > 0 || loading === 'external')
      return `${formatLoad(weightKg, unit, loading)} × ${reps.join(', ')}`;
    return reps.length === 1 ? countOf(reps[0] ?? 0, 'rep') : `${reps.join(', ')} reps`;
  };
  return runs.map(wordRun).join('; ');
}

/** `80 kg × 8`. */
export const formatSet = (set: Lifted, unit: Unit, loading: Loading) =>
  formatSets([set], unit, loading);
