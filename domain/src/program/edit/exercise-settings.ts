import { exerciseOf } from '../../catalog/lookup';
import { isSameWeight } from '../../loads/units';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { gridOf } from '../../logbook/settings';
import { liftsItsBase } from '../../prescription/scheme';
import type { Rack } from '../../schema/athlete';
import type { ExerciseSetting } from '../../schema/exercise';
import { removalOf, type Change } from '../../schema/records';

const settingOf = ({ tables }: Logbook, id: string): ExerciseSetting =>
  tables.exerciseSetting.get(id) ?? { type: 'exerciseSetting', id };

export function setFavorite(id: string, isFavorite: boolean): Change[] {
  const favorite = { type: 'favorite', id } as const;
  return [isFavorite ? favorite : removalOf(favorite)];
}

/** Moves the plan's estimates to what can be loaded after `change`. A weight that was typed or lifted stays. */
function withLoadableEstimates(before: Logbook, change: Rack | ExerciseSetting): Change[] {
  const logbook = applyChanges(before, [change]);
  const moved = [...logbook.tables.plannedExercise.values()].flatMap((planned) => {
    const grid = gridOf(logbook, exerciseOf(logbook, planned.exerciseId));
    const { estimated, baseKg } = planned;
    return estimated && liftsItsBase(planned) && !grid.holds(baseKg)
      ? { ...planned, baseKg: grid.nearest(baseKg) }
      : [];
  });
  return [change, ...moved];
}

export const setRack = (logbook: Logbook, rack: Rack) => withLoadableEstimates(logbook, rack);

/** Without a weight, the exercise goes back to the usual one. */
const setOwn =
  (field: 'stepKg' | 'barKg') =>
  (logbook: Logbook, id: string, kg: number | undefined): Change[] => {
    const { [field]: before, ...rest } = settingOf(logbook, id);
    const isUnchanged = kg && before ? isSameWeight(kg, before) : kg === before;
    if (isUnchanged) return [];
    return withLoadableEstimates(logbook, kg === undefined ? rest : { ...rest, [field]: kg });
  };

export const setOwnStep = setOwn('stepKg');
export const setOwnBar = setOwn('barKg');

export const setExerciseNote = (logbook: Logbook, id: string, note: string): Change[] => [
  { ...settingOf(logbook, id), note },
];
