import { allExercises, isFavorite } from '../catalog/lookup';
import { rankBy } from '../catalog/rank';
import type { Logbook } from '../logbook/logbook';
import { profileOf } from '../logbook/settings';
import { FACILITIES } from '../schema/athlete';
import type { Exercise } from '../schema/exercise';
import { isPossibleAt } from './equipment';

/** The variations that carry over best to the lifts that stall most. */
const CLOSEST_VARIATIONS = new Map([
  ['bench-press', 'paused-bench-press'],
  ['back-squat', 'paused-squat'],
  ['deadlift', 'paused-deadlift'],
  ['overhead-press', 'seated-overhead-press'],
  ['barbell-row', 'pendlay-row'],
  ['romanian-deadlift', 'stiff-leg-deadlift'],
  ['lat-pulldown', 'neutral-grip-pulldown'],
]);

export const sharesPattern = (a: Exercise, b: Exercise) =>
  a.pattern === b.pattern && a.pattern !== 'other';

export const sharesMuscle = (a: Exercise, b: Exercise) =>
  a.muscle === b.muscle && a.muscle !== 'other';

/** What can stand in for an exercise, best first: by pattern, muscle, favourites and equipment. */
export function rankSwaps(logbook: Logbook, exercise: Exercise): Exercise[] {
  const facilities = profileOf(logbook)?.equipment ?? FACILITIES;
  const isKnown = ({ id }: Exercise) => logbook.history.byExercise.has(id);
  const candidates = allExercises(logbook).filter(
    (other) =>
      other.id !== exercise.id &&
      (sharesPattern(other, exercise) || sharesMuscle(other, exercise)) &&
      (isPossibleAt(facilities, other) || other.isCustom || isFavorite(logbook, other.id)),
  );
  return rankBy(
    candidates,
    (other) =>
      16 * Number(sharesPattern(other, exercise)) +
      8 * Number(sharesMuscle(other, exercise)) +
      4 * Number(isFavorite(logbook, other.id)) +
      2 * Number(isKnown(other)) +
      Number(other.equipment === exercise.equipment),
  );
}

/** The same movement done a little differently, and not in the program already. */
export function closeVariationOf(logbook: Logbook, exercise: Exercise): Exercise | undefined {
  const planned = [...logbook.tables.plannedExercise.values()].map(({ exerciseId }) => exerciseId);
  const close = rankSwaps(logbook, exercise).filter(
    (other) =>
      sharesPattern(other, exercise) &&
      sharesMuscle(other, exercise) &&
      other.loading === exercise.loading &&
      !planned.includes(other.id),
  );
  return close.find(({ id }) => id === CLOSEST_VARIATIONS.get(exercise.id)) ?? close[0];
}
