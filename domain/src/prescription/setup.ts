import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import type { Lift } from '../loads/lift-load';
import { dumbbellStepOf, type LoadGrid } from '../loads/loadable';
import { isExactIn, toKg } from '../loads/units';
import { bodyWeightOn } from '../logbook/body-weight';
import type { Logbook } from '../logbook/logbook';
import { gridOf, ownStepKgOf, rackOf } from '../logbook/settings';
import type { Rack } from '../schema/athlete';
import type { Exercise } from '../schema/exercise';

/** What one athlete can load on one exercise, and what a weight means there. */
export interface LiftSetup extends Lift {
  exercise: Exercise;
  rack: Rack;
  grid: LoadGrid;
  ownStepKg?: number;
}

export function setupOf(logbook: Logbook, exerciseId: string, date: LocalDate): LiftSetup {
  const exercise = exerciseOf(logbook, exerciseId);
  const rack = rackOf(logbook);
  const dumbbellStep = dumbbellStepOf(exercise, rack);
  return {
    exercise,
    loading: exercise.loading,
    rack,
    grid: gridOf(logbook, exercise),
    ownStepKg: ownStepKgOf(logbook, exerciseId) ?? (dumbbellStep && toKg(dumbbellStep, rack.id)),
    bodyWeightKg: exercise.loading === 'external' ? undefined : bodyWeightOn(logbook, date),
  };
}

export const isFromOtherUnit = (kg: number, { rack }: LiftSetup) => !isExactIn(kg, rack.id);

/** For percentages of the weight as written: on a weighted pull-up, of the added load alone. */
export const atFaceValue = (setup: LiftSetup): LiftSetup =>
  setup.loading === 'bodyweight' ? { ...setup, bodyWeightKg: 0 } : setup;
