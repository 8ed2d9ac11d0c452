import { isSameWeight } from '../loads/units';
import type { Logbook } from '../logbook/logbook';
import type { ExerciseSetting } from '../schema/exercise';
import { removalOf, type Change } from '../schema/records';

const settingOf = ({ tables }: Logbook, id: string): ExerciseSetting =>
  tables.exerciseSetting.get(id) ?? { type: 'exerciseSetting', id };

export function setFavorite(id: string, isFavorite: boolean): Change[] {
  const favorite = { type: 'favorite', id } as const;
  return [isFavorite ? favorite : removalOf(favorite)];
}

/** Without a step, the exercise goes back to the usual one. */
export function setOwnStep(logbook: Logbook, id: string, stepKg: number | undefined): Change[] {
  const { stepKg: before, ...rest } = settingOf(logbook, id);
  const isUnchanged = stepKg && before ? isSameWeight(stepKg, before) : stepKg === before;
  if (isUnchanged) return [];
  return [stepKg === undefined ? rest : { ...rest, stepKg }];
}

export const setExerciseNote = (logbook: Logbook, id: string, note: string): Change[] => [
  { ...settingOf(logbook, id), note },
];
