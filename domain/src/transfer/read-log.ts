import { MINUTE_MS } from '../calendar';
import { guessExercise } from '../catalog/guess';
import { groupBy } from '../collections';
import type { CustomExercise } from '../schema/exercise';
import { MAX_SESSION_ENTRIES, type SetLog } from '../schema/session';
import { nameOf, onceEach, secondsOf } from './cells';
import { dateOrderIn, instantOf, minutesBetween, stampOf } from './dates';
import { hashOf } from './hash';
import type { Columns, Layout } from './layouts';
import { logRowReader, type LoggedSet } from './log-rows';
import type { DateOrder, FoundSession, Outcome, ReadOptions, SkippedRow } from './reading';
import { repeatsIn } from './repeats';
import { cellAt, type Table } from './table';

/** A longer session was left running, and its end says nothing. */
const LONGEST_MINUTES = 6 * 60;
const LAST_INDEX = 999;

interface Context {
  columns: Columns;
  dateOrder: DateOrder;
  exerciseIdOf: (name: string) => string;
}

const importedExerciseId = (name: string) => `import-${hashOf(name.toLowerCase())}`;

/** By its start, so that a workout is still known after it was renamed or edited in the other app. */
const sessionIdOf = ({ stamp, row }: LoggedSet, { workout }: Columns) =>
  `import-${stamp.date}-${stamp.minutes ?? hashOf(cellAt(row, workout).trim())}`;

function minutesOf({ row, stamp }: LoggedSet, { columns, dateOrder }: Context) {
  const end = stampOf(cellAt(row, columns.end), dateOrder);
  const minutes = end ? minutesBetween(stamp, end) : secondsOf(cellAt(row, columns.duration)) / 60;
  return minutes > 0 && minutes <= LONGEST_MINUTES ? minutes : undefined;
}

function setLogOf(set: LoggedSet, id: string, entryKey: string, exerciseId: string, place: number) {
  const log: SetLog = {
    type: 'set',
    id,
    entryKey,
    exerciseId,
    index: Math.min(place, LAST_INDEX),
    kind: set.kind,
    reps: set.reps,
    weightKg: set.weightKg,
    restSec: 0,
    validated: true,
  };
  if (set.repsLeft !== undefined) log.repsLeft = set.repsLeft;
  return log;
}

function sessionOf(id: string, logged: readonly LoggedSet[], context: Context): FoundSession {
  const first = logged[0] as LoggedSet;
  const byExercise = [...groupBy(logged, ({ exercise }) => context.exerciseIdOf(exercise))];
  const startedAt = instantOf(first.stamp);
  const minutes = minutesOf(first, context);
  return {
    session: {
      type: 'session',
      id,
      name: nameOf(cellAt(first.row, context.columns.workout)) || 'Workout',
      date: first.stamp.date,
      startedAt,
      endedAt: minutes === undefined ? null : startedAt + Math.round(minutes * MINUTE_MS),
      status: 'completed',
      countsTowardLimit: false,
      // The logbook also shows sets that have no entry, so a longer session loses nothing.
      entries: byExercise
        .slice(0, MAX_SESSION_ENTRIES)
        .map(([exerciseId], key) => ({ key: `${key}`, exerciseId })),
    },
    sets: byExercise.flatMap(([exerciseId, own], key) =>
      own.map((set, place) => setLogOf(set, `${id}/${key}-${place}`, `${key}`, exerciseId, place)),
    ),
  };
}

function exercisesOf(logged: readonly LoggedSet[], { exerciseIdOf }: Context) {
  const byId = groupBy(logged, ({ exercise }) => exerciseIdOf(exercise));
  return [...byId].map(([id, sets]): CustomExercise => {
    const name = (sets[0] as LoggedSet).exercise;
    const guess = guessExercise(name);
    const isUnloaded = guess.loading === 'external' && sets.every(({ weightKg }) => weightKg === 0);
    return { type: 'exercise', id, name, ...guess, ...(isUnloaded && { loading: 'bodyweight' }) };
  });
}

/** The sessions in a log of Strong, Hevy or FitNotes. */
export function readLog(table: Table<Layout>, options: ReadOptions): Outcome {
  const { source, columns } = table.layout;
  const dateOrder = dateOrderIn(table.rows, columns.date, options.dateOrder);
  if (typeof dateOrder !== 'string') return { question: dateOrder };

  const readRow = logRowReader(table, { dateOrder, unit: options.unit, today: options.today });
  const logged: LoggedSet[] = [];
  const skipped: SkippedRow[] = [];
  for (const row of table.rows) {
    const read = readRow(row);
    if (typeof read === 'string') skipped.push({ line: row.line, reason: read });
    else if ('about' in read) return { question: read };
    else logged.push(read);
  }

  const context = { columns, dateOrder, exerciseIdOf: onceEach(importedExerciseId) };
  const sessions = [...groupBy(logged, (set) => sessionIdOf(set, columns))].map(([id, sets]) => {
    const repeats = new Set(repeatsIn(sets));
    repeats.forEach(({ row }) => skipped.push({ line: row.line, reason: 'repeated' }));
    return sessionOf(id, repeats.size ? sets.filter((set) => !repeats.has(set)) : sets, context);
  });
  const exercises = exercisesOf(logged, context);
  return { reading: { source, sessions, exercises, weighIns: [], foodEntries: [], skipped } };
}
