import { HOUR_MS, MINUTE_MS } from '@tracker/domain/calendar';
import { guessExercise } from '@tracker/domain/catalog/guess';
import { matchExercise } from '@tracker/domain/catalog/match';
import { measureOfExercise } from '@tracker/domain/catalog/traits';
import { groupBy } from '@tracker/domain/collections';
import { MAX_NAME_LENGTH, MAX_REPS, MAX_WEIGHT_KG } from '@tracker/domain/schema/fields';
import type { Change } from '@tracker/domain/schema/records';
import { MAX_SESSION_ENTRIES, type SetLog } from '@tracker/domain/schema/session';
import { repsLeftAt } from '@tracker/domain/transfer/cells/amounts';
import type { TidySet } from './read';

// A tidy log has no times, so each session is given a midday start and an ordinary pace.
const START_MS = 12 * HOUR_MS;
const SET_MS = 3 * MINUTE_MS;

function sessionRecords(
  date: string,
  sets: readonly TidySet[],
  idOf: (name: string) => string,
): Change[] {
  const id = `log-${date}`;
  const exercises = [...groupBy(sets, ({ exercise }) => idOf(exercise))].slice(
    0,
    MAX_SESSION_ENTRIES,
  );
  const startedAt = Date.parse(date) + START_MS;
  const rows = exercises.flatMap(([exerciseId, own], place) =>
    own.map(({ weightKg, reps, rpe }, index): SetLog => ({
      type: 'set',
      id: `${id}/${place}-${index}`,
      entryKey: `${place}`,
      exerciseId,
      index,
      kind: 'work',
      reps,
      weightKg,
      restSec: 0,
      validated: true,
      ...(rpe !== undefined && { repsLeft: repsLeftAt(rpe) }),
    })),
  );
  const entries = exercises.map(([exerciseId], place) => ({ key: `${place}`, exerciseId }));
  return [
    {
      type: 'session',
      id,
      name: 'Workout',
      date,
      startedAt,
      endedAt: startedAt + sets.length * SET_MS,
      status: 'completed',
      countsTowardLimit: false,
      entries,
    },
    ...rows,
  ];
}

/** A log as sessions and sets. Names match the catalogue, or become custom exercises. */
export function historyRecords(log: readonly TidySet[]): Change[] {
  const sets = log.filter(({ weightKg, reps }) => weightKg <= MAX_WEIGHT_KG && reps <= MAX_REPS);
  const customs: Change[] = [];
  const ids = new Map<string, string>();
  const idOf = (name: string) => {
    const match = ids.has(name) ? undefined : matchExercise(name);
    const known = match && measureOfExercise(match) === 'reps' ? match.id : ids.get(name);
    const id = known ?? `log-exercise-${customs.length}`;
    if (!known)
      customs.push({
        type: 'exercise',
        id,
        name: name.slice(0, MAX_NAME_LENGTH),
        ...guessExercise(name),
        // A tidy log holds only loaded sets.
        loading: 'external',
      });
    ids.set(name, id);
    return id;
  };
  const sessions = [...groupBy(sets, ({ date }) => date)].flatMap(([date, own]) =>
    sessionRecords(date, own, idOf),
  );
  return [...customs, ...sessions];
}
