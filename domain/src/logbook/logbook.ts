import type { Decision } from '../schema/decision';
import type { FoodEntry } from '../schema/nutrition';
import type { RecordOf, RecordType } from '../schema/records';
import type { Session, SessionEntry, SetLog } from '../schema/session';

/** One exercise in one session, with all its rows in order, lifted or not. */
export interface Performance {
  session: Session;
  entry: SessionEntry;
  sets: readonly SetLog[];
}

export interface LoggedSession {
  session: Session;
  performances: readonly Performance[];
}

/** What the rules that pass over every session need of each. */
export type SessionHeading = Pick<
  Session,
  'id' | 'date' | 'startedAt' | 'status' | 'countsTowardLimit'
>;

/** Enough of a finished session to file it unread. */
export interface Outline {
  session: SessionHeading;
  /** Of its performances in which something was lifted. */
  exerciseIds: readonly string[];
}

/** Finished sessions. Every list is oldest first, and keeps its identity until it changes. */
export interface History {
  sessions: readonly LoggedSession[];
  byId: Pick<ReadonlyMap<string, LoggedSession>, 'get'>;
  /** Only performances in which something besides a warm-up was lifted. */
  byExercise: ReadonlyMap<string, readonly Performance[]>;
  /** Only while the sessions are read on demand, as they are just after a launch. */
  outlines?: readonly Outline[];
}

/** Records filed under the first half of their id. */
export type Groups<Item> = ReadonlyMap<string, readonly Item[]>;

export type TableType = Exclude<RecordType, 'session' | 'set' | 'foodEntry' | 'decision'>;
export type Tables = { readonly [Type in TableType]: ReadonlyMap<string, RecordOf<Type>> };

/**
 * Everything that one athlete has stored, indexed for reading. It is immutable, and a change copies
 * only the part that it touches. Open sessions stand apart from the history, so that logging a set
 * costs the same after ten years as on the first day.
 */
export interface Logbook {
  tables: Tables;
  history: History;
  /** Of every device, and discarded ones too: read it through `session/resume`. */
  openSessions: ReadonlyMap<string, LoggedSession>;
  /** By date, in the order logged. */
  meals: Groups<FoodEntry>;
  /** By planned exercise, oldest first. */
  decisions: Groups<Decision>;
  /** Sets whose session has not arrived, or is gone. */
  straySets: Groups<SetLog>;
  /** Deleted sessions that still count toward the free limit. */
  spentSessionIds: ReadonlySet<string>;
}

export type WithTables = Pick<Logbook, 'tables'>;

export const EMPTY_LOGBOOK: Logbook = {
  tables: {
    profile: new Map(),
    display: new Map(),
    reminder: new Map(),
    entitlement: new Map(),
    rack: new Map(),
    exercise: new Map(),
    favorite: new Map(),
    exerciseSetting: new Map(),
    liftGoal: new Map(),
    program: new Map(),
    programMove: new Map(),
    workout: new Map(),
    plannedExercise: new Map(),
    order: new Map(),
    schedule: new Map(),
    scheduleDay: new Map(),
    weighIn: new Map(),
    food: new Map(),
    nutritionGoal: new Map(),
    goalBasis: new Map(),
    report: new Map(),
    import: new Map(),
  },
  history: { sessions: [], byId: new Map(), byExercise: new Map() },
  openSessions: new Map(),
  meals: new Map(),
  decisions: new Map(),
  straySets: new Map(),
  spentSessionIds: new Set(),
};
