import { guessExercise } from '../../catalog/guess';
import { groupBy } from '../../collections';
import { hashOf } from '../../hash';
import { isCountedInReps } from '../../logbook/sets';
import type { CustomExercise } from '../../schema/exercise';
import { cleanName, onceEach } from '../cells/cells';
import { readInDateOrder } from '../cells/dates';
import { checkLimit } from '../files/limits';
import { cellAt, type Table } from '../files/table';
import type { DateOrder, Question, ReadOptions, ReadOutcome, SkippedRow } from '../reading';
import type { Columns, Layout } from './layouts';
import { logRowReader, type LoggedSet, type ReadRow } from './log-rows';
import { addRow, sessionOf, workoutBegunBy, type WorkoutRows } from './workouts';

const TIMED = '-timed';

/** The timed sets of a name are an exercise apart from those in reps, since the two cannot be compared. */
function exerciseIdReader() {
  const idOf = onceEach((name) => `import-${hashOf(name.toLowerCase())}`);
  return (set: LoggedSet) =>
    isCountedInReps(set) ? idOf(set.exercise) : idOf(set.exercise) + TIMED;
}

/** By its start, so that a workout is still known after it was renamed or edited in the other app. */
const sessionIdOf = ({ stamp, row }: ReadRow, { workout }: Columns) =>
  `import-${stamp.date}-${stamp.minutes ?? hashOf(cellAt(row, workout).trim())}`;

function exercisesOf(logged: readonly LoggedSet[], exerciseIdOf: (set: LoggedSet) => string) {
  const byId = groupBy(logged, exerciseIdOf);
  checkLimit('exercises', byId.size);
  return [...byId].map(([id, sets]): CustomExercise => {
    const name = (sets[0] as LoggedSet).exercise;
    const guess = guessExercise(name);
    const isUnloaded = guess.loading === 'external' && sets.every(({ weightKg }) => weightKg === 0);
    const exercise: CustomExercise = {
      type: 'exercise',
      id,
      name,
      ...guess,
      ...(isUnloaded && { loading: 'bodyweight' }),
    };
    if (!id.endsWith(TIMED)) return exercise;
    const isMostlyTimed = 2 * sets.filter(({ seconds }) => seconds).length >= sets.length;
    const hasNamesake = byId.has(id.slice(0, -TIMED.length));
    return {
      ...exercise,
      name: hasNamesake ? cleanName(`${name} (timed)`) : name,
      measure: isMostlyTimed ? 'seconds' : 'meters',
    };
  });
}

function readRows(
  table: Table<Layout>,
  options: ReadOptions & { dateOrder: DateOrder },
): ReadOutcome {
  const { source, columns } = table.layout;
  const readRow = logRowReader(table, options);
  const workouts = new Map<string, WorkoutRows>();
  const skipped: SkippedRow[] = [];
  let question: Question | undefined;
  for (const row of table.rows) {
    const read = readRow(row);
    if (typeof read === 'string') skipped.push({ line: row.line, reason: read });
    else if ('about' in read) question ??= read;
    else {
      if (typeof read.set === 'string') skipped.push({ line: row.line, reason: read.set });
      const id = sessionIdOf(read, columns);
      const workout = workouts.get(id) ?? workoutBegunBy(read, columns, options.dateOrder);
      checkLimit('sessions', workouts.set(id, workout).size);
      addRow(workout, read, columns);
    }
  }
  if (question) return { question };

  const done = [...workouts].filter(([, { sets }]) => sets.length);
  const exerciseIdOf = exerciseIdReader();
  const exercises = exercisesOf(
    done.flatMap(([, { sets }]) => sets),
    exerciseIdOf,
  );
  const sessions = done.map(([id, workout]) => sessionOf(id, workout, exerciseIdOf, skipped));
  return { reading: { source, sessions, exercises, weighIns: [], foodEntries: [], skipped } };
}

/** The sessions in a log of Strong, Hevy or FitNotes. */
export const readLog = (table: Table<Layout>, options: ReadOptions): ReadOutcome =>
  readInDateOrder(table.rows, table.layout.columns.date, options.dateOrder, (rows, dateOrder) =>
    readRows({ ...table, rows }, { ...options, dateOrder }),
  );
