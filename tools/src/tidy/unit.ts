import { fromKg, toKg } from '@tracker/domain/loads/units';
import type { Unit } from '@tracker/domain/schema/athlete';

interface Weighed {
  weightKg: number;
}

/** A log's kilograms are rounded to hundredths, which hides at most this much of a pound. */
const ROUNDING_LB = 0.02;

function roundAmount(kg: number, unit: Unit) {
  const amount = fromKg(kg, unit);
  const half = Math.round(amount * 2) / 2;
  return Math.abs(amount - half) <= ROUNDING_LB ? half : undefined;
}

/** Pounds, if more of the weights are round in pounds than in kilograms. */
export function unitOfLog(sets: readonly Weighed[]): Unit {
  const roundIn = (unit: Unit) =>
    sets.filter(({ weightKg }) => roundAmount(weightKg, unit) !== undefined).length;
  return roundIn('lb') > roundIn('kg') ? 'lb' : 'kg';
}

/** The set with the pounds that its rounded kilograms stand for. */
export function asTyped<Set extends Weighed>(set: Set, unit: Unit): Set {
  const amount = unit === 'lb' ? roundAmount(set.weightKg, unit) : undefined;
  return amount === undefined ? set : { ...set, weightKg: toKg(amount, unit) };
}
