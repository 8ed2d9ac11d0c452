import JSZip from 'jszip';
import Papa from 'papaparse';
import { roundTo } from '../arithmetic';
import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { compareText } from '../collections';
import { weighInsOf } from '../history/body-weight';
import { fromKg } from '../loads/units';
import type { Logbook } from '../logbook/logbook';
import { allSets } from '../logbook/sets';
import { unitOf } from '../logbook/settings';
import { parentIdOf } from '../schema/fields';
import type { FoodEntry } from '../schema/nutrition';
import { DETAILS, NEEDS_APOSTROPHE, SHEETS, type Fields, type Sheet } from './sheets';

/** Without it, Excel reads accented names in the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** These say how this account came by a record, and mean nothing in another. */
const BOOKKEEPING = ['type', 'updatedAt', 'importId', 'countsTowardLimit', 'deviceId'];

function csvOf({ columns }: Sheet, records: readonly Fields[]) {
  const written = new Set([...BOOKKEEPING, ...columns.map(({ field }) => field)]);
  const rows = records.map((record) => {
    const others = Object.entries(record).filter(([field]) => !written.has(field));
    const cells = columns.map(({ field, kind }) => {
      const value = record[field];
      return kind === 'instant' && typeof value === 'number'
        ? new Date(value).toISOString()
        : value;
    });
    return [...cells, others.length ? JSON.stringify(Object.fromEntries(others)) : ''];
  });
  const header = [...columns.map((column) => column.header), DETAILS];
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: NEEDS_APOSTROPHE });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function setRows(logbook: Logbook) {
  const unit = unitOf(logbook);
  return logbook.history.sessions.flatMap((logged) =>
    allSets(logged).map((set) => {
      const { id: sessionId, date, name: workout } = logged.session;
      const { name: exercise, muscle, equipment, loading } = exerciseOf(logbook, set.exerciseId);
      const weight = fromKg(set.weightKg, unit);
      return {
        ...set,
        sessionId,
        date,
        workout,
        exercise,
        muscle,
        equipment,
        loading,
        weight,
        unit,
      };
    }),
  );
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

/** The four CSV files: finished sessions, their sets, weigh-ins and food entries, oldest first. */
export function exportFiles(logbook: Logbook) {
  const unit = unitOf(logbook);
  const days = [...logbook.meals].sort(([a], [b]) => compareText(a, b));
  const file = (sheet: Sheet, rows: readonly Fields[]) => ({
    name: sheet.file,
    text: csvOf(sheet, rows),
  });
  return [
    file(
      SHEETS.sessions,
      logbook.history.sessions.map(({ session }) => session),
    ),
    file(SHEETS.sets, setRows(logbook)),
    file(
      SHEETS.weighIns,
      weighInsOf(logbook).map((one) => ({ ...one, weight: fromKg(one.weightKg, unit), unit })),
    ),
    file(
      SHEETS.foodEntries,
      days.flatMap(([, entries]) => entries.map(foodRow)),
    ),
  ];
}

/** The export as one ZIP file, ready to share. */
export async function exportArchive(logbook: Logbook, today: LocalDate) {
  const zip = new JSZip();
  for (const { name, text } of exportFiles(logbook)) zip.file(name, text);
  return {
    name: `training-data-${today}.zip`,
    mimeType: 'application/zip',
    bytes: await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' }),
  };
}
