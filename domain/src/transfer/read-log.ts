import { MINUTE_MS } from '../calendar';
import { guessExercise } from '../catalog/guess';
import { groupBy } from '../collections';
import type { CustomExercise } from '../schema/exercise';
import { MAX_SESSION_ENTRIES, type SetLog } from '../schema/session';
import { nameOf, onceEach, secondsOf } from './cells';
import { instantOf, minutesBetween, readInDateOrder, stampOf } from './dates';
import { hashOf } from '../hash';
import type { Columns, Layout } from './layouts';
import { checkLimit } from './limits';
import { logRowReader, type LoggedSet, type SetRow } from './log-rows';
import type {
  DateOrder,
  FoundSession,
  Outcome,
  Question,
  ReadOptions,
  SkippedRow,
} from './reading';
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
const sessionIdOf = ({ stamp, row }: SetRow, { workout }: Columns) =>
  `import-${stamp.date}-${stamp.minutes ?? hashOf(cellAt(row, workout).trim())}`;

function minutesOf({ row, stamp }: SetRow, { columns, dateOrder }: Context) {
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

function sessionOf(
  id: string,
  first: SetRow,
  logged: readonly LoggedSet[],
  context: Context,
): FoundSession {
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
  checkLimit('exercises', byId.size);
  return [...byId].map(([id, sets]): CustomExercise => {
    const name = (sets[0] as LoggedSet).exercise;
    const guess = guessExercise(name);
    const isUnloaded = guess.loading === 'external' && sets.every(({ weightKg }) => weightKg === 0);
    return { type: 'exercise', id, name, ...guess, ...(isUnloaded && { loading: 'bodyweight' }) };
  });
}

function readRows(table: Table<Layout>, options: ReadOptions & { dateOrder: DateOrder }): Outcome {
  const { source, columns } = table.layout;
  const readRow = logRowReader(table, options);
  const workouts = new Map<string, { first: SetRow; sets: LoggedSet[] }>();
  const skipped: SkippedRow[] = [];
  let question: Question | undefined;
  for (const row of table.rows) {
    const read = readRow(row);
    if (typeof read === 'string') skipped.push({ line: row.line, reason: read });
    else if ('about' in read) question ??= read;
    else {
      const id = sessionIdOf(read, columns);
      if (!workouts.get(id)?.sets.push(read.set))
        workouts.set(id, { first: read, sets: [read.set] });
      checkLimit('sessions', workouts.size);
    }
  }
  if (question) return { question };

  const context = {
    columns,
    dateOrder: options.dateOrder,
    exerciseIdOf: onceEach(importedExerciseId),
  };
  const exercises = exercisesOf(
    [...workouts.values()].flatMap(({ sets }) => sets),
    context,
  );
  const sessions = [...workouts].map(([id, { first, sets }]) => {
    const repeats = new Set(repeatsIn(sets));
    repeats.forEach(({ line }) => skipped.push({ line, reason: 'repeated' }));
    return sessionOf(
      id,
      first,
      repeats.size ? sets.filter((set) => !repeats.has(set)) : sets,
      context,
    );
  });
  return { reading: { source, sessions, exercises, weighIns: [], foodEntries: [], skipped } };
}

/** The sessions in a log of Strong, Hevy or FitNotes. */
export const readLog = (table: Table<Layout>, options: ReadOptions): Outcome =>
  readInDateOrder(table.rows, table.layout.columns.date, options.dateOrder, (rows, dateOrder) =>
    readRows({ ...table, rows }, { ...options, dateOrder }),
  );
