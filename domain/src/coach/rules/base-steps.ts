import { clamp } from '../../arithmetic';
import { fromKg, SMALL_STEP, toKg } from '../../loads/units';
import { baseDirection } from '../../prescription/adjust';
import { nextHarder } from '../../prescription/difficulty';
import { liftsItsBase } from '../../prescription/scheme';
import { isFromOtherUnit, type LiftSetup } from '../../prescription/setup';
import { MAX_WEIGHT_KG } from '../../schema/fields';
import type { Prescription } from '../../schema/prescription';
import type { Step } from '../../schema/program';
import type { Terms } from '../offers/offers';
import { loadableStep } from './progression';

/** `count` steps harder than `baseKg`, in the athlete's unit. The athlete's own step is their small one. */
export function afterSteps(baseKg: number, step: Step, count: number, setup: LiftSetup): number {
  if (count <= 0) return baseKg;
  const unit = setup.rack.id;
  const small = setup.ownStepKg ? fromKg(setup.ownStepKg, unit) : SMALL_STEP[unit];
  const amount =
    (step === 'large' ? 2 * SMALL_STEP[unit] : small) * (setup.loading === 'assisted' ? -1 : 1);
  const fromOwnKg = isFromOtherUnit(baseKg, setup) ? setup.grid.nearest(baseKg) : baseKg;
  const kg =
    step === 'least'
      ? nextHarder(baseKg, setup)
      : clamp(toKg(fromKg(fromOwnKg, unit) + amount, unit), 0, MAX_WEIGHT_KG);
  return afterSteps(kg, step, count - 1, setup);
}

/** A base that is itself lifted goes to a weight that can be loaded, and still goes up. */
export function raised(plan: Prescription, step: Step, count: number, setup: LiftSetup): Terms {
  const wantedKg = afterSteps(plan.baseKg, step, count, setup);
  const baseKg = liftsItsBase(plan)
    ? (loadableStep(plan.baseKg, wantedKg, setup) ?? plan.baseKg)
    : wantedKg;
  return { kind: 'increase', plan: { ...plan, baseKg } };
}

/** To the nearest weight that the rack has, whichever way that is. Nothing where it is the same one. */
export function movedTo(plan: Prescription, wantedKg: number, setup: LiftSetup): Terms | undefined {
  const moved = { ...plan, baseKg: setup.grid.nearest(wantedKg) };
  const direction = baseDirection(plan, moved, setup.loading);
  if (direction === 'same') return undefined;
  return { kind: direction === 'up' ? 'increase' : 'lowerBase', plan: moved };
}
