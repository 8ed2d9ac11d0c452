import { allExercises } from '../catalog/lookup';
import { matchExercise } from '../catalog/match';
import { compareText, groupBy } from '../collections';
import type { Logbook } from '../logbook/logbook';
import type { CustomExercise, Exercise } from '../schema/exercise';
import { fold } from './cells';
import type { Reading, Source } from './reading';
import { wasDone } from './summary';
import { importsOf } from './undo';

/** From the id of a file's exercise to the athlete's choice. Its own id keeps it as a custom one. */
export type Choices = ReadonlyMap<string, string>;

export interface Match {
  found: CustomExercise;
  sets: number;
  /** What its sets will count as. Without one, `found` becomes a custom exercise. */
  target: Exercise | undefined;
}

/** Strong's name for the machine. Elsewhere it may as well mean dumbbells. */
const STRONG_MACHINE = /^chest fly$/i;

function catalogueMatchOf({ name, loading }: CustomExercise, source: Source) {
  // In the app's own export an exercise is custom because the athlete made it so.
  if (source === 'export') return undefined;
  if (source === 'Strong' && STRONG_MACHINE.test(name)) return matchExercise(`${name} machine`);
  const match = matchExercise(name);
  // A `Squat` that was never loaded is not the barbell lift.
  const isUnloaded = loading === 'bodyweight' && match?.loading !== 'bodyweight';
  return isUnloaded ? matchExercise(`${name} bodyweight`) : match;
}

/**
 * What each of a file's exercises stands for, the most used first. The athlete's choice comes first,
 * now or in an earlier import, then a custom exercise of that id or name, then the catalogue.
 */
export function matchesOf(
  logbook: Logbook,
  reading: Reading,
  choices: Choices = new Map(),
): Match[] {
  const known = allExercises(logbook);
  const byId = new Map(known.map((exercise) => [exercise.id, exercise]));
  const customs = new Map(known.filter((one) => one.isCustom).map((one) => [fold(one.name), one]));
  const earlier = importsOf(logbook).flatMap((batch) => batch.choices);
  const chosen = new Map([...earlier.reverse(), ...choices]);

  function targetOf(found: CustomExercise) {
    const { id, name } = found;
    const choice = chosen.get(id);
    if (choice === id || (choice && byId.has(choice))) return byId.get(choice);
    return byId.get(id) ?? customs.get(fold(name)) ?? catalogueMatchOf(found, reading.source);
  }

  const done = reading.sessions.flatMap(({ sets }) => sets.filter(wasDone));
  const setsOf = groupBy(done, ({ exerciseId }) => exerciseId);
  return reading.exercises
    .map((found) => ({ found, sets: setsOf.get(found.id)?.length ?? 0, target: targetOf(found) }))
    .sort((a, b) => b.sets - a.sets || compareText(a.found.name, b.found.name));
}
