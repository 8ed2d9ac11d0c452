import { exerciseOf } from '../catalog/lookup';
import { compareText } from '../collections';
import type { Logbook, LoggedSession } from '../logbook/logbook';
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

/** Every exercise's standing record, the most recent first. */
export function allPersonalRecords(logbook: Logbook) {
  return [...logbook.history.byExercise.keys()]
    .flatMap((exerciseId) => {
      const exercise = exerciseOf(logbook, exerciseId);
      const record = personalRecordOf(logbook.history, exercise);
      return record ? [{ exercise, record }] : [];
    })
    .sort(
      (a, b) =>
        compareSessions(b.record.session, a.record.session) ||
        compareText(a.exercise.name, b.exercise.name),
    );
}
