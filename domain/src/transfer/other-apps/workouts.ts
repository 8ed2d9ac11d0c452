import { MINUTE_MS } from '../../calendar';
import { groupBy, lastOf } from '../../collections';
import { isCountedInReps } from '../../logbook/sets';
import { MAX_SESSION_ENTRIES, type SessionEntry, type SetLog } from '../../schema/session';
import { cleanName, secondsOf } from '../cells/cells';
import { instantOf, minutesBetween, stampOf } from '../cells/dates';
import { cellAt } from '../files/table';
import type { DateOrder, FoundSession, SkippedRow } from '../reading';
import type { Columns } from './layouts';
import type { LoggedSet, ReadRow } from './log-rows';
import { noteOf, noteWriter, type NotePart } from './notes';
import { repeatsIn } from './repeats';

/** A longer session was left running, and its end says nothing. */
const LONGEST_MINUTES = 6 * 60;
const LAST_INDEX = 999;
/** Stands for the workout itself among its exercises' names. */
const WHOLE_WORKOUT = '';

/** The rows of another app's log that share a start. */
export interface WorkoutRows {
  name: string;
  date: string;
  startedAt: number;
  endedAt: number | null;
  sets: LoggedSet[];
  notes: NotePart[];
}

export function workoutBegunBy(
  { row, stamp }: ReadRow,
  columns: Columns,
  order: DateOrder,
): WorkoutRows {
  const end = stampOf(cellAt(row, columns.end), order);
  const minutes = end ? minutesBetween(stamp, end) : secondsOf(cellAt(row, columns.duration)) / 60;
  const startedAt = instantOf(stamp);
  const hasEnd = minutes > 0 && minutes <= LONGEST_MINUTES;
  return {
    name: cleanName(cellAt(row, columns.workout)) || 'Workout',
    date: stamp.date,
    startedAt,
    endedAt: hasEnd ? startedAt + Math.round(minutes * MINUTE_MS) : null,
    sets: [],
    notes: [],
  };
}

/** Hevy repeats a note in every row, Strong writes it once, and FitNotes has one for each set. */
function addNote({ notes }: WorkoutRows, name: string, cell: string | undefined, line: number) {
  const text = cell && noteOf(cell);
  if (!text) return;
  const about = name.toLowerCase();
  // The workout's own note is its first, and an exercise's repeats in the rows that follow.
  const isRepeat = [notes[0], lastOf(notes)].some(
    (one) => one?.text === text && one.about === about,
  );
  if (!isRepeat) notes.push({ about, text, line });
}

export function addRow(
  workout: WorkoutRows,
  { row, exercise, set, aside }: ReadRow,
  columns: Columns,
) {
  if (typeof set === 'object') workout.sets.push(set);
  addNote(workout, WHOLE_WORKOUT, cellAt(row, columns.workoutNotes), row.line);
  addNote(workout, exercise, cellAt(row, columns.notes), row.line);
  addNote(workout, exercise, aside, row.line);
}

/** Timed sets are too few and too alike to show by themselves that a workout stands twice. */
function repeatsAmong(sets: readonly LoggedSet[]) {
  const lifts = repeatsIn(sets.filter(isCountedInReps));
  return lifts.length ? [...lifts, ...repeatsIn(sets.filter((set) => !isCountedInReps(set)))] : [];
}

function setLogOf(set: LoggedSet, sessionId: string, entry: SessionEntry, place: number) {
  const log: SetLog = {
    type: 'set',
    id: `${sessionId}/${entry.key}-${place}`,
    entryKey: entry.key,
    exerciseId: entry.exerciseId,
    index: Math.min(place, LAST_INDEX),
    kind: set.kind,
    reps: set.reps,
    weightKg: set.weightKg,
    restSec: 0,
    validated: true,
  };
  if (set.repsLeft !== undefined) log.repsLeft = set.repsLeft;
  if (set.seconds !== undefined) log.seconds = set.seconds;
  if (set.meters !== undefined) log.meters = set.meters;
  return log;
}

/**
 * A workout's exercises in order, those of a superset side by side. Lifts are numbered apart from
 * timed exercises, so that their sets have the ids that they got before timed ones were read.
 */
function blocksOf(sets: readonly LoggedSet[], exerciseIdOf: (set: LoggedSet) => string) {
  let [lifts, timed] = [0, 0];
  const blocks = [...groupBy(sets, exerciseIdOf)].map(([exerciseId, own]) => {
    const first = own[0] as LoggedSet;
    const key = isCountedInReps(first) ? `${lifts++}` : `t${timed++}`;
    return { key, exerciseId, first, own };
  });
  return [...groupBy(blocks, (block) => block.first.superset ?? block).values()].flatMap((linked) =>
    linked.map((block, place) => ({ ...block, isLinked: place < linked.length - 1 })),
  );
}

/** A workout as records. What it has to leave out goes to `skipped`. */
export function sessionOf(
  id: string,
  { sets: written, notes, ...workout }: WorkoutRows,
  exerciseIdOf: (set: LoggedSet) => string,
  skipped: SkippedRow[],
): FoundSession {
  const repeats = new Set(repeatsAmong(written));
  repeats.forEach(({ line }) => skipped.push({ line, reason: 'repeated' }));
  const blocks = blocksOf(
    repeats.size ? written.filter((set) => !repeats.has(set)) : written,
    exerciseIdOf,
  );

  const write = noteWriter((line) => skipped.push({ line, reason: 'longNote' }));
  const unplaced = groupBy(notes, ({ about }) => about);
  // The logbook also shows sets that have no entry, so a longer session loses nothing.
  const entries = blocks
    .slice(0, MAX_SESSION_ENTRIES)
    .map(({ key, exerciseId, first, isLinked }): SessionEntry => {
      const name = first.exercise.toLowerCase();
      const note = write(unplaced.get(name));
      unplaced.delete(name);
      return { key, exerciseId, ...(isLinked && { linkedToNext: true }), ...note };
    });
  // A note on an exercise without a set goes with the session's own.
  const rest = [...unplaced.values()]
    .flat()
    .map((part) => (part.about ? { ...part, text: `${part.about}: ${part.text}` } : part));
  return {
    session: {
      type: 'session',
      id,
      ...workout,
      status: 'completed',
      countsTowardLimit: false,
      importedWhole: true,
      ...write(rest),
      entries,
    },
    sets: blocks.flatMap((block) => block.own.map((set, place) => setLogOf(set, id, block, place))),
  };
}
