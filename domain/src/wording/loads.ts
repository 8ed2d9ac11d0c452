import { runsByWeight, type Lifted } from '../loads/lift-load';
import { fromKg } from '../loads/units';
import { isCountedInReps } from '../logbook/sets';
import type { Unit } from '../schema/athlete';
import type { Loading } from '../schema/exercise';
import type { SetLog } from '../schema/session';
import { formatClock, formatMinutes } from './dates';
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

type Done = Lifted & Pick<SetLog, 'seconds' | 'meters'>;

/** From here on a time reads better on a clock. */
const CLOCK_FROM_SEC = 120;

/** `45 s`, `2:30` or `20 min`. */
function formatSeconds(seconds: number) {
  if (seconds < CLOCK_FROM_SEC) return `${seconds} s`;
  return seconds % 60 === 0 ? formatMinutes(seconds / 60) : formatClock(seconds);
}

/** `8 reps`, `45 s`, `30 m` or `5,000 m in 25 min`. */
export function formatDone({ reps, seconds, meters }: Omit<Done, 'weightKg'>) {
  const time = seconds === undefined ? undefined : formatSeconds(seconds);
  if (meters === undefined) return time ?? countOf(reps, 'rep');
  return `${formatNumber(meters, 1)} m${time ? ` in ${time}` : ''}`;
}

/** `80 kg × 8, 8, 6`, naming the load again wherever it changes. Unloaded: `12, 10 reps`, `45, 40 s`. */
export function formatSets(sets: readonly Done[], unit: Unit, loading: Loading) {
  const wordRun = (own: [Done, ...Done[]]) => {
    const [{ weightKg }] = own;
    const load = `${formatLoad(weightKg, unit, loading)} × `;
    if (!own.every(isCountedInReps)) {
      // Neighbours in one unit name it once.
      const amounts = own
        .map(formatDone)
        .join(', ')
        .replace(/ (s|m|min)(?=, [\d.]+ \1(,|$))/g, '');
      return (weightKg > 0 ? load : '') + amounts;
    }
    const reps = own.map((set) => set.reps);
    if (weightKg > 0 || loading === 'external') return load + reps.join(', ');
    return reps.length === 1 ? countOf(reps[0] ?? 0, 'rep') : `${reps.join(', ')} reps`;
  };
  return runsByWeight(sets).map(wordRun).join('; ');
}

/** `80 kg × 8`. */
export const formatSet = (set: Done, unit: Unit, loading: Loading) =>
  formatSets([set], unit, loading);

/** As it was typed, or to one decimal where it was typed in the other unit. */
export function bodyWeightIn(kg: number, unit: Unit) {
  const isAsTyped = fromKg(kg, unit, 2) === fromKg(kg, unit, 6);
  return fromKg(kg, unit, isAsTyped ? 2 : 1);
}

export const formatBodyWeight = (kg: number, unit: Unit) => `${bodyWeightIn(kg, unit)} ${unit}`;
