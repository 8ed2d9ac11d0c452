import { CATALOG_BY_ID } from '../../catalog/exercises';
import { allExercises, isFavorite } from '../../catalog/lookup';
import { measureOfExercise } from '../../catalog/traits';
import { maxBy, rankBy } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { planOf } from '../../logbook/plan';
import { profileOf } from '../../logbook/settings';
import { FACILITIES } from '../../schema/athlete';
import type { Exercise } from '../../schema/exercise';
import { isPossibleAt } from '../generate/equipment';

/** The variations that carry over best to the lifts that stall most. */
const CLOSEST_VARIATIONS = new Map([
  ['bench-press', 'paused-bench-press'],
  ['back-squat', 'paused-squat'],
  ['low-bar-squat', 'paused-squat'],
  ['deadlift', 'paused-deadlift'],
  ['overhead-press', 'seated-overhead-press'],
  ['barbell-row', 'pendlay-row'],
  ['romanian-deadlift', 'stiff-leg-deadlift'],
  ['lat-pulldown', 'neutral-grip-pulldown'],
]);

/** Names that logs keep apart for what a lifter would call one exercise. */
const TWINS = [
  ['pec-deck', 'machine-fly'],
  ['dumbbell-shoulder-press', 'seated-dumbbell-press'],
  ['triceps-pushdown', 'cable-triceps-extension'],
  ['back-squat', 'low-bar-squat'],
];

const NEUTRAL_RUNGS = 2;
/** With much less load on the same equipment it is another exercise, as a kickback is. */
const CLOSE_LOAD_SHARE = 0.7;

export const sharesPattern = (a: Exercise, b: Exercise) =>
  a.pattern === b.pattern && a.pattern !== 'other';

export const sharesMuscle = (a: Exercise, b: Exercise) =>
  a.muscle === b.muscle && a.muscle !== 'other';

/** The hardest exercise that a bodyweight one leads to, and how many rungs away it is. */
function ladderTopOf({ id, harderId }: Exercise, rungs = 0): { id: string; rungs: number } {
  const harder = harderId === undefined ? undefined : CATALOG_BY_ID.get(harderId);
  return harder ? ladderTopOf(harder, rungs + 1) : { id, rungs };
}

/** Bodyweight has no load to adjust, so a near rung counts for a swap and a far one against it. */
function nearnessOf(a: Exercise, b: Exercise) {
  const [topOfA, topOfB] = [ladderTopOf(a), ladderTopOf(b)];
  return topOfA.id === topOfB.id ? NEUTRAL_RUNGS - Math.abs(topOfA.rungs - topOfB.rungs) : 0;
}

/** What can stand in for an exercise, best first: by difficulty, pattern, muscle, favourites and equipment. */
export function rankSwaps(logbook: Logbook, exercise: Exercise): Exercise[] {
  const facilities = profileOf(logbook)?.equipment ?? FACILITIES;
  const isKnown = ({ id }: Exercise) => logbook.history.byExercise.has(id);
  const candidates = allExercises(logbook).filter(
    (other) =>
      other.id !== exercise.id &&
      measureOfExercise(other) === measureOfExercise(exercise) &&
      (sharesPattern(other, exercise) || sharesMuscle(other, exercise)) &&
      (isPossibleAt(facilities, other) || other.isCustom || isFavorite(logbook, other.id)),
  );
  return rankBy(
    candidates,
    (other) =>
      32 * nearnessOf(other, exercise) +
      16 * Number(sharesPattern(other, exercise)) +
      8 * Number(sharesMuscle(other, exercise)) +
      4 * Number(isFavorite(logbook, other.id)) +
      2 * Number(isKnown(other)) +
      Number(other.equipment === exercise.equipment),
  );
}

const isFarLighter = (other: Exercise, { equipment, relativeMax = 0 }: Exercise) =>
  other.equipment === equipment && (other.relativeMax ?? 0) < CLOSE_LOAD_SHARE * relativeMax;

/** The catalogue's patterns do not tell a lateral raise from a front raise, and its ids do. */
const sharedWordsOf = (a: Exercise, b: Exercise) =>
  a.id.split('-').filter((word) => word !== a.equipment && b.id.split('-').includes(word)).length;

/** The same movement done a little differently, and not in the program already. */
export function closeVariationOf(logbook: Logbook, exercise: Exercise): Exercise | undefined {
  const planned = planOf(logbook).map(({ exerciseId }) => exerciseId);
  const close = rankSwaps(logbook, exercise).filter(
    (other) =>
      // How a custom exercise is loaded is anybody's guess.
      !other.isCustom &&
      sharesPattern(other, exercise) &&
      sharesMuscle(other, exercise) &&
      other.loading === exercise.loading &&
      !isFarLighter(other, exercise) &&
      !TWINS.some((ids) => ids.includes(exercise.id) && ids.includes(other.id)) &&
      !planned.includes(other.id),
  );
  return (
    close.find(({ id }) => id === CLOSEST_VARIATIONS.get(exercise.id)) ??
    maxBy(close, (other) => sharedWordsOf(other, exercise))
  );
}
