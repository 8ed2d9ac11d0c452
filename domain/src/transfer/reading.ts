import type { LocalDate } from '../calendar';
import type { Unit } from '../schema/athlete';
import type { CustomExercise } from '../schema/exercise';
import type { FoodEntry, WeighIn } from '../schema/nutrition';
import type { Session, SetLog } from '../schema/session';

export type Source = 'Strong' | 'Hevy' | 'FitNotes' | 'export';
export type DateOrder = 'dmy' | 'mdy';

/** What the athlete says where the file cannot tell. What the file states always stands. */
export interface Answers {
  unit?: Unit;
  dateOrder?: DateOrder;
}

export interface ReadOptions extends Answers {
  today: LocalDate;
}

export type Question =
  | { about: 'unit'; line: number; exercise: string; amount: number }
  | { about: 'dateOrder'; line: number; cell: string };

export type SkipReason =
  | 'notASet'
  | 'noReps'
  | 'repeated'
  | 'tooManyReps'
  | 'tooHeavy'
  | 'tooLong'
  | 'longNote'
  | 'badDate'
  | 'futureDate'
  | 'badNumber'
  | 'noExercise'
  | 'damaged'
  | 'badValue'
  | 'noSession';

export interface SkippedRow {
  line: number;
  reason: SkipReason;
  /** Which file of an archive. */
  file?: string;
}

export interface FoundSession {
  session: Session;
  sets: SetLog[];
}

/** A file as records, none of them stored yet. */
export interface FileReading {
  source: Source;
  sessions: FoundSession[];
  /** Every exercise that the file does not know as a catalogue entry, before any matching. */
  exercises: CustomExercise[];
  weighIns: WeighIn[];
  foodEntries: FoodEntry[];
  skipped: SkippedRow[];
}

export type ReadOutcome = { reading: FileReading } | { question: Question };

/** The file cannot be read at all. Its message names the cause and is fit to show. */
export class UnreadableFile extends Error {}
