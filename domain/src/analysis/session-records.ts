import { exerciseOf } from '../catalog/lookup';
import { lastOf } from '../collections';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import type { Exercise } from '../schema/exercise';
import { newRecordsOf, personalRecordOf, type NewRecord } from './records';
import { compareSessions } from '../logbook/file-sessions';

export interface SessionRecord extends NewRecord {
  exercise: Exercise;
}

/** The records that a finished session set: at most one for each exercise. */
export function recordsSetIn(
  logbook: Logbook,
  { session, performances }: LoggedSession,
): SessionRecord[] {
  return [...new Set(performances.map(({ entry }) => entry.exerciseId))].flatMap((exerciseId) => {
    const exercise = exerciseOf(logbook, exerciseId);
    const record = newRecordsOf(logbook.history, exercise).get(session.id);
    return record ? [{ ...record, exercise }] : [];
  });
}

/** Every exercise's standing record: the lifts last trained first, in the order of their session. */
export function allPersonalRecords(logbook: Logbook) {
  const placeOf = ({ session, entry }: Performance) => session.entries.indexOf(entry);
  return Array.from(logbook.history.byExercise.values())
    .flatMap((performances) => lastOf(performances) ?? [])
    .sort((a, b) => compareSessions(b.session, a.session) || placeOf(a) - placeOf(b))
    .flatMap(({ entry }) => {
      const exercise = exerciseOf(logbook, entry.exerciseId);
      const record = personalRecordOf(logbook.history, exercise);
      return record ? [{ exercise, record }] : [];
    });
}
