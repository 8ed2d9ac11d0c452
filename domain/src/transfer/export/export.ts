import Papa from 'papaparse';
import { roundTo } from '../../arithmetic';
import type { LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { compareText } from '../../collections';
import { fromKg } from '../../loads/units';
import { weighInsOf } from '../../logbook/body-weight';
import type { Logbook } from '../../logbook/logbook';
import { allSets } from '../../logbook/sets';
import { unitOf } from '../../logbook/settings';
import type { Unit } from '../../schema/athlete';
import { parentIdOf } from '../../schema/fields';
import type { FoodEntry } from '../../schema/nutrition';
import type { Fields } from '../../schema/parts';
import type { SetLog } from '../../schema/session';
import { zipOf } from '../files/zip';
import { DETAILS, NEEDS_APOSTROPHE, NO, SHEETS, YES, type CellKind, type Sheet } from './sheets';

/** Without it, Excel reads accented names in the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** These say how this account came by a record, and mean nothing in another. */
const BOOKKEEPING = [
  'type',
  'updatedAt',
  'starter',
  'importId',
  'countsTowardLimit',
  'deviceId',
  'replaced',
];

function cellOf(value: unknown, kind: CellKind) {
  if (kind === 'flag') return value ? YES : NO;
  return kind === 'instant' && typeof value === 'number' ? new Date(value).toISOString() : value;
}

function csvOf({ columns }: Sheet, records: readonly Fields[]) {
  const written = new Set([...BOOKKEEPING, ...columns.map(({ field }) => field)]);
  const rows = records.map((record) => {
    const others = Object.entries(record).filter(([field]) => !written.has(field));
    const cells = columns.map(({ field, kind }) => cellOf(record[field], kind));
    return [...cells, others.length ? JSON.stringify(Object.fromEntries(others)) : ''];
  });
  const header = [...columns.map((column) => column.header), DETAILS];
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: NEEDS_APOSTROPHE });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

const asShown = (kg: number, unit: Unit) => ({ weight: fromKg(kg, unit), unit });

function setRow(logbook: Logbook, set: SetLog) {
  const sessionId = parentIdOf(set.id);
  const session = logbook.history.byId.get(sessionId)?.session;
  const {
    name: exercise,
    muscle,
    equipment,
    loading,
    measure,
  } = exerciseOf(logbook, set.exerciseId);
  const where = { sessionId, date: session?.date, workout: session?.name };
  const shown = asShown(set.weightKg, unitOf(logbook));
  const exerciseNote = session?.entries.find(({ key }) => key === set.entryKey)?.note;
  return {
    ...set,
    ...where,
    ...shown,
    exercise,
    muscle,
    equipment,
    loading,
    measure,
    exerciseNote,
  };
}

function foodRow(entry: FoodEntry) {
  const eaten = (per100: number) => roundTo((per100 * entry.grams) / 100, 1);
  return {
    ...entry,
    date: parentIdOf(entry.id),
    kcal: eaten(entry.kcal100),
    protein: eaten(entry.protein100),
    carbs: eaten(entry.carbs100),
    fat: eaten(entry.fat100),
  };
}

/** What each file is made from, oldest first. A session that is still open is not history yet. */
function contentsOf(logbook: Logbook) {
  const { sessions } = logbook.history;
  const days = [...logbook.meals].sort(([a], [b]) => compareText(a, b));
  return {
    sessions: sessions.map(({ session }) => session),
    sets: sessions.flatMap(allSets),
    weighIns: weighInsOf(logbook),
    foodEntries: days.flatMap(([, entries]) => entries),
  };
}

const PARTS = ['sessions', 'sets', 'weighIns', 'foodEntries'] as const;

export function exportCounts(logbook: Logbook) {
  const contents = contentsOf(logbook);
  return PARTS.map((part) => ({ name: SHEETS[part].file, rows: contents[part].length }));
}

export function exportFiles(logbook: Logbook) {
  const unit = unitOf(logbook);
  const { sessions, sets, weighIns, foodEntries } = contentsOf(logbook);
  const rows = {
    sessions,
    sets: sets.map((set) => setRow(logbook, set)),
    weighIns: weighIns.map((one) => ({ ...one, ...asShown(one.weightKg, unit) })),
    foodEntries: foodEntries.map(foodRow),
  };
  return PARTS.map((part) => ({ name: SHEETS[part].file, text: csvOf(SHEETS[part], rows[part]) }));
}

export const exportArchive = (logbook: Logbook, today: LocalDate) =>
  zipOf(`training-data-${today}.zip`, exportFiles(logbook));
