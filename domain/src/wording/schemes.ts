import { compact } from '../collections';
import { measureOf } from '../prescription/amount';
import {
  floorOf,
  isAtOneLoad,
  isSameAmount,
  isSameTarget,
  mapTargets,
  schemeOf,
  setCountOf,
  setTargetsOf,
  topTargetOf,
  type WithScheme,
} from '../prescription/scheme';
import type { Unit } from '../schema/athlete';
import type { SetGroup, SetTarget } from '../schema/prescription';
import { formatAmount, formatDone, formatWeight } from './loads';
import { formatNumber } from './numbers';

/** A longer scheme is told by its count of sets and its top set. */
const MOST_GROUPS_LISTED = 3;

/** `5`, `8–12`, `5+`, `45 s` or `30 m`. */
export function formatTarget(target: SetTarget) {
  const { reps, open } = target;
  if (measureOf(target) !== 'reps') return `${formatDone(target)}${open ? '+' : ''}`;
  return floorOf(target) < reps ? `${floorOf(target)}–${reps}` : `${reps}${open ? '+' : ''}`;
}

const formatGroup = (group: SetGroup) => `${group.count} × ${formatTarget(group)}`;

const formatTopSet = (prescription: WithScheme) =>
  `${setCountOf(prescription)} sets, top ${formatTarget(topTargetOf(prescription))}`;

/** `3 × 5`, `4 × 3, 1 × 3+` or `9 sets, top 1+`: the amounts, whatever the loads. */
export function formatScheme(prescription: WithScheme) {
  const groups = schemeOf(setTargetsOf(prescription), isSameAmount);
  return groups.length <= MOST_GROUPS_LISTED
    ? groups.map(formatGroup).join(', ')
    : formatTopSet(prescription);
}

function formatLoadOf({ load, rpe }: SetTarget, unit: Unit) {
  const weight =
    load?.of === 'fixed'
      ? formatWeight(load.weightKg, unit)
      : load && load.of !== 'effort' && `${formatNumber(load.percent, 1)}%`;
  const parts = compact([weight, rpe !== undefined && `RPE ${rpe}`]);
  return parts.length ? ` at ${parts.join(' and ')}` : '';
}

/** `1 × 3, 3 × 3 at 90%`: every set with its load, where that is not the base. */
export const formatFullScheme = (prescription: WithScheme, unit: Unit) =>
  schemeOf(setTargetsOf(prescription), isSameTarget)
    .map((group) => formatGroup(group) + formatLoadOf(group, unit))
    .join(', ');

/** The same where that is short enough for a row, beside the top set's weight. */
export function formatSchemeLine(prescription: WithScheme, unit: Unit) {
  const groups = schemeOf(setTargetsOf(prescription), isSameTarget);
  if (groups.length >= MOST_GROUPS_LISTED) return formatTopSet(prescription);
  return groups.length > 1 && isAtOneLoad(prescription)
    ? formatWeightedSets(prescription, [], unit)
    : formatFullScheme(prescription, unit);
}

/** `90 × 5, 105 × 5+, 70 × 10 (5 sets)`: each set at its weight, unless they all have one. */
export function formatWeightedSets(
  prescription: WithScheme,
  weightsKg: readonly number[],
  unit: Unit,
) {
  if (isAtOneLoad(prescription))
    return formatFullScheme(
      mapTargets(prescription, ({ load, ...target }) => target),
      unit,
    );
  const weighted = setTargetsOf(prescription).map((target, index): SetTarget => ({
    ...target,
    load: { of: 'fixed', weightKg: weightsKg[index] ?? 0 },
  }));
  return schemeOf(weighted, isSameTarget)
    .map((group) => {
      const weightKg = group.load?.of === 'fixed' ? group.load.weightKg : 0;
      const set = `${weightKg ? `${formatAmount(weightKg, unit)} × ` : ''}${formatTarget(group)}`;
      return `${set}${group.rpe ? ` at RPE ${group.rpe}` : ''}${group.count > 1 ? ` (${group.count}\u00a0sets)` : ''}`;
    })
    .join(', ');
}
