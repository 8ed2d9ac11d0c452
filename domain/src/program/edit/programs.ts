import { z } from 'zod';
import { NO_DAYS } from '../../logbook/weeks';
import { name } from '../../schema/fields';
import { addDays, weekdayOf, type LocalDate } from '../../calendar';
import { compareText } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import {
  activeProgramOf,
  newestRemoved,
  programIdOf,
  programOf,
  scheduleOn,
  workoutsOf,
} from '../../logbook/plan';
import { remindersFollowing } from '../../reminder';
import type { Cadence, Program } from '../../schema/program';
import { removalOf, type Change } from '../../schema/records';
import { scheduledIn } from '../schedule/upcoming';
import { programRecordsOf, type DraftProgram } from './drafts';
import { assignDay, freeName } from './edit-workouts';

// Several programs are saved and one is active. Switching deletes nothing and changes no history.

function allProgramsOf(logbook: Logbook) {
  const { program, workout } = logbook.tables;
  const ids = new Set([...program.keys(), ...[...workout.values()].map(programIdOf)]);
  return [...ids].map((id) => programOf(logbook, id));
}

/** The others that the athlete can go back to, newest first. */
export const savedProgramsOf = (logbook: Logbook) =>
  allProgramsOf(logbook)
    .filter(({ id, removedOn }) => !removedOn && id !== activeProgramOf(logbook).id)
    .sort((a, b) => compareText(b.createdOn ?? '', a.createdOn ?? '') || compareText(a.id, b.id));

export const removedProgramsOf = (logbook: Logbook) =>
  newestRemoved(allProgramsOf(logbook).filter(({ id }) => id !== activeProgramOf(logbook).id));

/** Starts a program's whole week on `date`. Days that were set for it before no longer count. */
function planWeek({ tables }: Logbook, date: LocalDate, { id, days = NO_DAYS }: Program): Change[] {
  const outdated = [...tables.scheduleDay.values()].filter(
    (day) => day.programId === id && day.date >= date,
  );
  return [{ type: 'schedule', id: date, programId: id, days }, ...outdated.map(removalOf)];
}

/** The program that was active is put away with its week, and `program` goes on from where it was. */
export function switchToProgram(logbook: Logbook, program: Program, date: LocalDate): Change[] {
  const old = activeProgramOf(logbook);
  const week = scheduleOn(logbook, date);
  const isKept = old.id !== program.id && workoutsOf(logbook).length > 0;

  return [
    ...(isKept ? [{ ...old, days: [...week] }] : []),
    ...(program.removedOn ? restoreProgram(program) : []),
    ...planWeek(logbook, date, program),
    ...remindersFollowing(logbook, week, program.days ?? NO_DAYS),
  ];
}

/** Stores a draft and makes it the program from `date` on. One that is stored already keeps its edits. */
export function startProgram(logbook: Logbook, draft: DraftProgram, date: LocalDate): Change[] {
  const stored = logbook.tables.program.get(draft.id);
  if (stored) return switchToProgram(logbook, stored, date);
  const free = freeName(
    draft.name,
    allProgramsOf(logbook).filter(({ removedOn }) => !removedOn),
  );
  const { program, records } = programRecordsOf({ ...draft, name: free }, date);
  return [...records, ...switchToProgram(logbook, program, date)];
}

export const isInUse = (logbook: Logbook, { id }: DraftProgram) =>
  activeProgramOf(logbook).id === id;

export const programForm = z.object({ name });

export const renameProgram = (program: Program, text: string): Change[] => [
  { ...program, name: text },
];

export const restoreProgram = ({ removedOn, ...program }: Program): Change[] => [program];

/** Only a saved program can be deleted. */
export const deleteProgram = (logbook: Logbook, program: Program, date: LocalDate): Change[] =>
  program.id === activeProgramOf(logbook).id ? [] : [{ ...program, removedOn: date }];

/** Going to weekdays, each training day keeps the workout that was coming to it. */
export function setCadence(logbook: Logbook, cadence: Cadence, today: LocalDate): Change[] {
  const { testOn, ...program } = activeProgramOf(logbook);
  if (cadence === program.cadence) return [];
  const ahead =
    cadence === 'weekdays' ? scheduledIn(logbook, { first: today, last: addDays(today, 6) }) : [];
  return [
    { ...program, cadence },
    ...ahead.flatMap(({ date, workout }) => assignDay(logbook, today, weekdayOf(date), workout.id)),
  ];
}
