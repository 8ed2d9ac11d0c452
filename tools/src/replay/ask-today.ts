import { HOUR_MS, type LocalDate } from '@tracker/domain/calendar';
import { applyChanges, buildLogbook } from '@tracker/domain/logbook/apply';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { startProgram } from '@tracker/domain/program/edit/programs';
import { routineIn } from '@tracker/domain/program/from-log/routine';
import type { Unit } from '@tracker/domain/schema/athlete';
import { prefilledRows } from '@tracker/domain/session/sets/rows';
import { startSession } from '@tracker/domain/session/start';
import { agendaOf } from '@tracker/domain/today/agenda';
import { importChanges } from '@tracker/domain/transfer/import/import';
import { matchesOf } from '@tracker/domain/transfer/import/matches';
import { importedSessions } from '@tracker/domain/transfer/import/undo';
import type { FileReading } from '@tracker/domain/transfer/reading';
import { ordinaryAthlete } from '../tidy/athlete';
import { asWritten, isLoadedWork, type Sheet } from './days';

/** The file as it would have been exported on the eve of `date`. */
function exportedBefore(reading: FileReading, date: LocalDate): FileReading {
  const sessions = reading.sessions
    .filter(({ session }) => session.date < date)
    .sort((a, b) => a.session.startedAt - b.session.startedAt);
  const used = new Set(sessions.flatMap(({ session }) => session.entries.map((e) => e.exerciseId)));
  return { ...reading, sessions, exercises: reading.exercises.filter(({ id }) => used.has(id)) };
}

/** From the app's exercises back to the file's names. Of two names for one, the later stands. */
function namesIn(logbook: Logbook, reading: FileReading) {
  const matches = new Map(matchesOf(logbook, reading).map((match) => [match.found.id, match]));
  return new Map(
    reading.sessions
      .flatMap(({ session }) => session.entries.flatMap((e) => matches.get(e.exerciseId) ?? []))
      .map(({ found, target = found }) => [target.id, found.name]),
  );
}

/** A new athlete imports the days before `date`, takes "Use as my program" and starts what Today shows. */
export function askToday(whole: FileReading, unit: Unit, date: LocalDate): Sheet {
  const moment = { date, at: Date.parse(date) + 12 * HOUR_MS };
  const reading = exportedBefore(whole, date);
  let logbook = buildLogbook(ordinaryAthlete(unit));
  const names = namesIn(logbook, reading);
  // No weight is halved as a pair's, so that what is asked compares with what the log holds.
  const file = { fileName: 'log', reading, choices: new Map(), pairs: new Map() };
  logbook = applyChanges(logbook, importChanges(logbook, file, moment));

  const routine = routineIn(logbook, importedSessions(logbook), date);
  if (routine) logbook = applyChanges(logbook, startProgram(logbook, routine, date));
  const { shown } = agendaOf(logbook, date);
  const start = { id: 'replayed', deviceId: 'replay', moment };
  if (shown) logbook = applyChanges(logbook, startSession(logbook, shown.workout.id, start));

  const performances = logbook.openSessions.get(start.id)?.performances ?? [];
  return new Map(
    performances.flatMap((performance) => {
      const { exerciseId } = performance.entry;
      const rows = prefilledRows(logbook, performance).filter(isLoadedWork).map(asWritten);
      return rows.length ? [[names.get(exerciseId) ?? exerciseId, rows] as const] : [];
    }),
  );
}
