import { roundTo } from '../arithmetic';
import type { Unit } from '../schema/athlete';

const KG_PER_LB = 0.45359237;

/** Two weights this close are one weight that went through a conversion. */
export const WEIGHT_TOLERANCE_KG = 0.01;

/** Unrounded, so that what was typed in pounds is what is shown. */
export const toKg = (amount: number, unit: Unit) => (unit === 'kg' ? amount : amount * KG_PER_LB);

/** Ask for the decimals that will be shown: rounding twice makes 79.946 into 80. */
export const fromKg = (kg: number, unit: Unit, decimals = 2) =>
  roundTo(unit === 'kg' ? kg : kg / KG_PER_LB, decimals);

const TYPED_EXACTLY_KG = 1e-6;

/** 100 kg reads 220.46 lb, which nobody typed and no plates make. */
export const isExactIn = (kg: number, unit: Unit) =>
  Math.abs(toKg(fromKg(kg, unit), unit) - kg) <= TYPED_EXACTLY_KG;

export const isSameWeight = (aKg: number, bKg: number) =>
  Math.abs(aKg - bKg) <= WEIGHT_TOLERANCE_KG;

export const isHeavier = (aKg: number, thanKg: number) => aKg - thanKg > WEIGHT_TOLERANCE_KG;

/** A program's small step, in each unit. A large one is twice that. */
export const SMALL_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };
