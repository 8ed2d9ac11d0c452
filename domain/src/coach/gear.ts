import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { bodyWeightOn } from '../history/body-weight';
import type { LoadGrid } from '../loads/loadable';
import type { Logbook } from '../logbook/logbook';
import { gridOf, ownStepKgOf, rackOf } from '../logbook/settings';
import type { Rack } from '../schema/athlete';
import type { Exercise } from '../schema/exercise';
import type { Lift } from './forecast-days';

/** What one athlete can load on one exercise, and what a weight means there. */
export interface Gear extends Lift {
  exercise: Exercise;
  rack: Rack;
  grid: LoadGrid;
  ownStepKg?: number;
}

export function gearOf(logbook: Logbook, exerciseId: string, date: LocalDate): Gear {
  const exercise = exerciseOf(logbook, exerciseId);
  return {
    exercise,
    loading: exercise.loading,
    rack: rackOf(logbook),
    grid: gridOf(logbook, exercise),
    ownStepKg: ownStepKgOf(logbook, exerciseId),
    bodyWeightKg: exercise.loading === 'external' ? undefined : bodyWeightOn(logbook, date),
  };
}

/** For percentages of the weight as written: on a weighted pull-up, of the added load alone. */
export const atFaceValue = (gear: Gear): Gear =>
  gear.loading === 'bodyweight' ? { ...gear, bodyWeightKg: 0 } : gear;
