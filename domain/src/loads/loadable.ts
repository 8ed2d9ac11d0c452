import { clamp, roundTo } from '../arithmetic';
import { firstIndexWhere } from '../collections';
import type { Rack } from '../schema/athlete';
import type { Exercise, ExerciseSetting } from '../schema/exercise';
import { MAX_WEIGHT_KG } from '../schema/fields';
import { barFor, plateLoads } from './plates';
import { fromKg, isSameWeight, SMALL_STEP, toKg, WEIGHT_TOLERANCE_KG } from './units';

/** The weights that an athlete can load for one exercise. All are kilograms, and all within limits. */
export interface LoadGrid {
  lightest: number;
  heaviest: number;
  /** The closest weight; of two equally close, the lighter. */
  nearest(kg: number): number;
  /** The next weight up, or the heaviest if there is none. */
  above(kg: number): number;
  /** The next weight down, or the lightest if there is none. */
  below(kg: number): number;
  holds(kg: number): boolean;
}

interface Rungs {
  count: number;
  at(index: number): number;
  /** How many rungs are lighter than `kg`. */
  countBelow(kg: number): number;
}

function plateRungs(rack: Rack, bar: number): Rungs {
  const loads = plateLoads(rack);
  const kgWith = (load = 0) => toKg(roundTo(bar + load, 2), rack.id);
  return {
    count: firstIndexWhere(loads, (load) => kgWith(load) > MAX_WEIGHT_KG),
    at: (index) => kgWith(loads[index]),
    countBelow: (kg) => firstIndexWhere(loads, (load) => kgWith(load) >= kg),
  };
}

function evenRungs(step: number, { id: unit }: Rack, firstMultiple: number): Rungs {
  const stepKg = toKg(step, unit);
  return {
    count: Math.floor(MAX_WEIGHT_KG / stepKg) + 1 - firstMultiple,
    at: (index) => toKg(fromKg((index + firstMultiple) * stepKg, unit), unit),
    countBelow: (kg) => Math.ceil(kg / stepKg) - firstMultiple,
  };
}

/** The step between the athlete's dumbbells, where they gave one and the exercise uses them. */
export const dumbbellStepOf = ({ equipment, loading }: Exercise, { dumbbellStep }: Rack) =>
  equipment === 'dumbbell' && loading === 'external' ? dumbbellStep : undefined;

/** The usual step for an exercise, in the rack's unit. */
export const defaultStep = (exercise: Exercise, rack: Rack) =>
  dumbbellStepOf(exercise, rack) ?? (rack.id === 'lb' ? SMALL_STEP.lb : exercise.incrementKg);

/** A bar takes what the plates allow. Everything else goes in steps: the athlete's, or the usual. */
export function loadGrid(
  exercise: Exercise,
  rack: Rack,
  own: Pick<ExerciseSetting, 'stepKg' | 'barKg'> = {},
): LoadGrid {
  const step = fromKg(own.stepKg ?? 0, rack.id) || defaultStep(exercise, rack);
  const bar = barFor(exercise, rack, own.barKg);
  const rungs = bar
    ? plateRungs(rack, bar)
    : evenRungs(step, rack, exercise.loading === 'external' ? 1 : 0);
  const at = (index: number) => rungs.at(clamp(index, 0, rungs.count - 1));
  const nearest = (kg: number) => {
    const index = rungs.countBelow(kg);
    const [lighter, heavier] = [at(index - 1), at(index)];
    return heavier - kg < kg - lighter - WEIGHT_TOLERANCE_KG ? heavier : lighter;
  };
  return {
    lightest: at(0),
    heaviest: at(Infinity),
    nearest,
    above: (kg) => at(rungs.countBelow(kg + WEIGHT_TOLERANCE_KG)),
    below: (kg) => at(rungs.countBelow(kg - WEIGHT_TOLERANCE_KG) - 1),
    holds: (kg) => isSameWeight(nearest(kg), kg),
  };
}
