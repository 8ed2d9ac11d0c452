import type { Attempt } from '../analysis/bests';
import type { DatedSet, NewRecord, PersonalRecord } from '../analysis/records';
import type { LocalDate } from '../calendar';
import type { Lift } from '../loads/lift-load';
import { isRoughEstimate } from '../loads/one-rep-max';
import { fromKg } from '../loads/units';
import { amountOf } from '../prescription/amount';
import { strengthOf } from '../prescription/difficulty';
import type { Unit } from '../schema/athlete';
import type { Loading } from '../schema/exercise';
import { formatShortDate } from './dates';
import { formatAmount, formatSet, formatWeight } from './loads';
import { countOf, formatChange } from './numbers';

export const estimateName = (set: Attempt, loading: Loading) =>
  `${isRoughEstimate(set) ? 'Rough' : 'Estimated'} 1RM${loading === 'external' ? '' : ' with body'}`;

const wordEstimate = (set: Attempt, lift: Lift, unit: Unit) =>
  `${estimateName(set, lift.loading)} ${formatWeight(strengthOf(set, lift), unit, 1)}`;

const LOAD_RECORDS: Record<Loading, string> = {
  external: 'Heaviest weight',
  bodyweight: 'Most added weight',
  assisted: 'Least assistance',
};

function mostOf({ seconds, meters }: Attempt) {
  if (seconds !== undefined) return { name: 'Longest hold', suffix: ' s' };
  return meters === undefined ? { name: 'Most reps' } : { name: 'Farthest', suffix: ' m' };
}

/** What a record beat, and by how much: `Estimated 1RM 119.6 kg, up 2.9`. */
export function wordNewRecord({ kind, set, previous, lift }: NewRecord, unit: Unit) {
  switch (kind) {
    case 'oneRepMax':
      return `${wordEstimate(set, lift, unit)}, up ${formatAmount(strengthOf(set, lift) - strengthOf(previous, lift), unit, 1)}`;
    case 'load':
      return `${LOAD_RECORDS[lift.loading]}, ${formatChange(fromKg(set.weightKg - previous.weightKg, unit), 2)}`;
    case 'reps': {
      const { name, suffix } = mostOf(set);
      return `${name}, ${formatChange(amountOf(set) - amountOf(previous), 1, suffix)}`;
    }
  }
}

/** What a lift's bests hold besides the top set, with its date where that is another. */
export function wordOtherBest(record: PersonalRecord, unit: Unit, today: LocalDate) {
  const { top, strongest, unloaded, longest } = record;
  const { lift, date: topDate } = record.dated(top);
  const source = ({ set, date }: DatedSet) =>
    formatSet(set, unit, lift.loading) +
    (date === topDate ? '' : ` on ${formatShortDate(date, today)}`);

  if (longest && longest !== top) return `${mostOf(longest).name} ${source(record.dated(longest))}`;
  if (strongest && top.weightKg > 0) {
    const best = record.dated(strongest);
    const estimate = wordEstimate(strongest, best.lift, unit);
    return strongest === top ? estimate : `${estimate} from ${source(best)}`;
  }
  if (unloaded && unloaded !== top) return `Unloaded ${source(record.dated(unloaded))}`;
  return top.weightKg > 0 ? LOAD_RECORDS[lift.loading] : mostOf(top).name;
}

export const wordStreak = (weeks: number) => `${countOf(weeks, 'week')} in a row`;
