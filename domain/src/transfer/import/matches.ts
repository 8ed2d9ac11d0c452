import { median } from '../../arithmetic';
import { currentExerciseOf, customExercises } from '../../catalog/lookup';
import { matchExercise } from '../../catalog/match';
import { equipmentNamedBy, wordsOf } from '../../catalog/names/words';
import { measureOfExercise } from '../../catalog/traits';
import { compareText, groupBy } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import type { CustomExercise, Exercise } from '../../schema/exercise';
import type { SetLog } from '../../schema/session';
import { fold } from '../cells/cells';
import type { FileReading, Source } from '../reading';
import { wasDone } from '../summary';
import { mayBePair, relativeStrengthOf } from './strength';
import { importsOf } from './undo';

/** From the id of a file's exercise to the athlete's choice. Its own id keeps it as a custom one. */
export type Choices = ReadonlyMap<string, string>;

export interface Match {
  found: CustomExercise;
  sets: number;
  /** What its sets will count as. Without one, `found` becomes a custom exercise. */
  target: Exercise | undefined;
  /** What its name says, where its loads say otherwise. */
  vetoed?: Exercise;
}

/** Strong's name for the machine. Elsewhere it may as well mean dumbbells. */
const STRONG_MACHINE = /^chest fly$/i;

/** The catalogue's figures are in percent of body weight, so this is a lifter of 80 kg. */
const USUAL_STRENGTH = 0.8;
/** Against the lifter's other lifts. In real logs one dumbbell reached 2.8, and a pair 4.2. */
const HEAVIEST = { dumbbell: 3, pair: 5 };
const LIGHTEST_BARBELL = 0.25;

function namedBy({ name, loading }: CustomExercise, source: Source) {
  // In the app's own export an exercise is custom because the athlete made it so.
  if (source === 'export') return undefined;
  if (source === 'Strong' && STRONG_MACHINE.test(name)) return matchExercise(`${name} machine`);
  const match = matchExercise(name);
  // A `Squat` that was never loaded is not the barbell lift.
  const isUnloaded = loading === 'bodyweight' && match?.loading !== 'bodyweight';
  return isUnloaded ? matchExercise(`${name} bodyweight`) : match;
}

/** Whether sets of `found` have the reps, seconds or metres in which `exercise` is counted. */
export const canCountAs = (found: CustomExercise, exercise: Exercise) =>
  (measureOfExercise(found) === 'reps') === (measureOfExercise(exercise) === 'reps');

function hasAmountsOf(exercise: Exercise, sets: readonly SetLog[]) {
  const measure = measureOfExercise(exercise);
  return 2 * sets.filter((set) => set[measure] !== undefined).length >= sets.length;
}

/** Too heavy for a dumbbell, or too light for a barbell that the name does not mention. Machines can weigh anything. */
function isRuledOut({ name }: CustomExercise, target: Exercise, ratio: number) {
  if (target.equipment === 'dumbbell')
    return ratio > HEAVIEST[mayBePair(target) ? 'pair' : 'dumbbell'];
  return (
    target.equipment === 'barbell' &&
    ratio < LIGHTEST_BARBELL &&
    !wordsOf(name).some(equipmentNamedBy)
  );
}

/** What the catalogue makes of each of a file's exercises, by its name and its loads. */
function catalogueMatchesOf(reading: FileReading) {
  const named = reading.exercises.map((found) => {
    const target = namedBy(found, reading.source);
    return { found, target, strength: relativeStrengthOf(reading, found.id, target) };
  });
  // Two votes for the usual, so that one wrong match in a short file is not its own standard.
  const strengths = named.flatMap(({ strength }) => strength ?? []);
  const usual = median([...strengths, USUAL_STRENGTH, USUAL_STRENGTH]) ?? USUAL_STRENGTH;
  return named.map(({ found, target, strength }) =>
    target && strength && isRuledOut(found, target, strength / usual)
      ? { found, target: undefined, vetoed: target }
      : { found, target },
  );
}

/**
 * What each of a file's exercises stands for, the most used first. The athlete's choice comes first,
 * now or in an earlier import, then a custom exercise of that id or name, then the catalogue.
 */
export function matchesOf(
  logbook: Logbook,
  reading: FileReading,
  choices: Choices = new Map(),
): Match[] {
  const customs = groupBy(customExercises(logbook), ({ name }) => fold(name));
  const earlier = importsOf(logbook).flatMap((batch) => batch.choices);
  const chosen = new Map([...earlier.reverse(), ...choices]);
  const done = reading.sessions.flatMap(({ sets }) => sets.filter(wasDone));
  const setsOf = groupBy(done, ({ exerciseId }) => exerciseId);

  return catalogueMatchesOf(reading)
    .map(({ found, target: named, vetoed }): Match => {
      const sets = setsOf.get(found.id) ?? [];
      const choice = chosen.get(found.id);
      const settled =
        (choice && currentExerciseOf(logbook, choice)) || currentExerciseOf(logbook, found.id);
      if (settled || choice === found.id) return { found, sets: sets.length, target: settled };
      const target = [...(customs.get(fold(found.name)) ?? []), named].find(
        (one) => one && canCountAs(found, one) && hasAmountsOf(one, sets),
      );
      return { found, sets: sets.length, target, ...(!target && { vetoed }) };
    })
    .sort((a, b) => b.sets - a.sets || compareText(a.found.name, b.found.name));
}
