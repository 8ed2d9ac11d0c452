import { LEADING_PLACES } from '../../analysis/main-lifts';
import { exerciseOf, isFavorite } from '../../catalog/lookup';
import { lastOf } from '../../collections';
import { weighInsOf } from '../../logbook/body-weight';
import type { Logbook } from '../../logbook/logbook';
import { topRepsOf } from '../../prescription/scheme';
import type { Profile } from '../../schema/athlete';
import type { Exercise } from '../../schema/exercise';
import { sharesMuscle, sharesPattern } from '../edit/swaps';
import { isPossibleAt } from './equipment';
import { schemeFor } from './schemes';
import { EASIER, PREFERRED_FOR, SLOTS, type Slot } from './slots';
import type { WorkoutTemplate } from './splits';
import { isTooHeavyToStart } from './start-weight';

const HEAVY_BODY_KG = 105;

/** An exercise, or the variations of it that suit the athlete's strength for their weight. */
function variationsOf(logbook: Logbook, profile: Profile, id: string) {
  const { level, sex, equipment } = profile;
  if (logbook.history.byExercise.has(id)) return [id];
  const isHeavy = (lastOf(weighInsOf(logbook))?.weightKg ?? 0) >= HEAVY_BODY_KG;
  const hasItHarder = sex === 'female' || isHeavy;
  if (level === 'intermediate') return (hasItHarder ? EASIER.get(id) : undefined) ?? [id];
  // With weights at hand, an advanced athlete adds them instead.
  const needsMore = equipment.every((facility) => facility === 'bodyweight');
  const { harderId } = exerciseOf(logbook, id);
  const isTooEasy = needsMore && harderId && !isHeavy;
  return isTooEasy && !(hasItHarder && EASIER.has(id)) ? [harderId, id] : [id];
}

function fillSlots(logbook: Logbook, profile: Profile, slots: readonly Slot[]) {
  const chosen: Exercise[] = [];
  const suits = (exercise: Exercise) =>
    isPossibleAt(profile.equipment, exercise) &&
    !chosen.includes(exercise) &&
    !isTooHeavyToStart(
      logbook,
      exercise,
      topRepsOf(schemeFor(exercise, profile, chosen.length < LEADING_PLACES)),
    );
  for (const slot of slots) {
    const exercise = [PREFERRED_FOR[profile.goal][slot] ?? [], SLOTS[slot]]
      .flat()
      .flatMap((id) => variationsOf(logbook, profile, id))
      .map((id) => exerciseOf(logbook, id))
      .find(suits);
    if (exercise) chosen.push(exercise);
  }
  return chosen;
}

/** Each favourite that the week lacks takes the place of its like, though never of a leading lift. */
function workInFavorites(logbook: Logbook, profile: Profile, week: Exercise[][]) {
  for (const id of [...logbook.tables.favorite.keys()].sort()) {
    const favorite = exerciseOf(logbook, id);
    if (!isPossibleAt(profile.equipment, favorite) || week.flat().includes(favorite)) continue;
    const givesWay = (exercise: Exercise, place: number) =>
      place >= LEADING_PLACES &&
      sharesPattern(exercise, favorite) &&
      sharesMuscle(exercise, favorite) &&
      !isFavorite(logbook, exercise.id);
    const workout = week.find((exercises) => exercises.some(givesWay));
    workout?.splice(workout.findIndex(givesWay), 1, favorite);
  }
  return week;
}

/** The exercises of each workout, in order. */
export const chooseExercises = (
  logbook: Logbook,
  profile: Profile,
  templates: readonly Pick<WorkoutTemplate, 'slots'>[],
) =>
  workInFavorites(
    logbook,
    profile,
    templates.map(({ slots }) => fillSlots(logbook, profile, slots)),
  );
