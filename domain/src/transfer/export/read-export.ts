import { z } from 'zod';
import { CATALOG_BY_ID } from '../../catalog/exercises';
import { groupBy } from '../../collections';
import { customExercise, type CustomExercise } from '../../schema/exercise';
import { LAST_INSTANT, localDate, parentIdOf } from '../../schema/fields';
import { foodEntry, weighIn } from '../../schema/nutrition';
import type { Fields } from '../../schema/parts';
import type { Change } from '../../schema/records';
import { session, setLog } from '../../schema/session';
import { upgraded } from '../../schema/upgrade';
import { fold, labelOf, numberOf, onceEach } from '../cells/cells';
import { readInDateOrder, stampOf } from '../cells/dates';
import { checkLimit } from '../files/limits';
import { cellAt, type Recognizer, type Row, type Table } from '../files/table';
import {
  UnreadableFile,
  type DateOrder,
  type Question,
  type ReadOptions,
  type ReadOutcome,
  type SkippedRow,
  type SkipReason,
} from '../reading';
import { DETAILS, NO, SHEETS, YES, type CellKind, type Sheet } from './sheets';

const FLAGS = new Map([
  [YES, true],
  [NO, false],
]);

const details = z.record(z.string(), z.unknown());

const placeOf = (header: Row, name: string) => header.cells.map(labelOf).indexOf(labelOf(name));

/** Finds the header of one of the export's four files. */
export const recognizeSheet: Recognizer<Sheet> = (top) => {
  for (const header of top) {
    const layout = Object.values(SHEETS).find(({ marks }) =>
      marks.every((mark) => placeOf(header, mark) >= 0),
    );
    if (layout) return { header, layout };
  }
  return undefined;
};

/** What cannot be read stays text, which the record's schema then refuses. */
const cellReaders = (order: DateOrder): Record<CellKind, (cell: string) => unknown> => ({
  text: (cell) => (cell.startsWith("'") ? cell.slice(1) : cell.trim()),
  number: onceEach(numberOf),
  flag: onceEach((cell) => FLAGS.get(fold(cell)) ?? cell),
  date: onceEach((cell) => stampOf(cell, order)?.date ?? cell),
  instant: (cell) => Math.min(Date.parse(cell.trim()), LAST_INSTANT),
});

function detailsIn(cell: string) {
  try {
    return details.parse(JSON.parse(cell.trim() || '{}'));
  } catch {
    return undefined;
  }
}

/** Reads a row as the fields of its columns and of its `details`. */
function fieldReader({ layout, header }: Table<Sheet>, order: DateOrder) {
  const read = cellReaders(order);
  const columns = layout.columns.map((one) => ({ ...one, place: placeOf(header, one.header) }));
  const detailsPlace = placeOf(header, DETAILS);
  return (row: Row) => {
    const others = detailsIn(cellAt(row, detailsPlace));
    if (!others || row.isMalformed || row.cells.length > header.cells.length) return undefined;
    const fields: Record<string, unknown> = {};
    for (const { field, kind, place } of columns) {
      const cell = cellAt(row, place);
      if (cell.trim()) fields[field] = read[kind](cell);
    }
    return { ...others, ...fields };
  };
}

/** A session that is still open belongs to the device that is training it. */
const finishedSession = session.refine(({ status }) => status !== 'active');

/** The sessions, sets, weigh-ins and food entries in the files of the app's own export. */
export function readExport(tables: readonly Table<Sheet>[], options: ReadOptions): ReadOutcome {
  const tableOf = (sheet: Sheet) => tables.find(({ layout }) => layout === sheet);
  if (!tableOf(SHEETS.sessions) !== !tableOf(SHEETS.sets))
    throw new UnreadableFile('Sessions and sets import together. Choose the whole ZIP file.');

  let skipped: SkippedRow[] = [];
  let question: Question | undefined;

  function recordsIn<Item extends { id: string }>(
    sheet: Sheet,
    recordOf: (fields: Fields) => Item | SkipReason | undefined,
  ) {
    const table = tableOf(sheet);
    if (!table) return new Map<string, Item>();
    const dates = placeOf(table.header, 'date');
    const read = readInDateOrder(table.rows, dates, options.dateOrder, (rows, order) => {
      const [records, left] = [new Map<string, Item>(), [] as SkippedRow[]];
      const fieldsOf = fieldReader(table, order);
      for (const row of rows) {
        const fields = fieldsOf(row);
        const record = fields ? (recordOf(fields) ?? 'badValue') : 'damaged';
        if (typeof record !== 'string') records.set(record.id, record);
        else left.push({ line: row.line, reason: record, file: sheet.file });
      }
      return { records, left };
    });
    if ('question' in read) {
      question ??= read.question;
      return new Map<string, Item>();
    }
    skipped = skipped.concat(read.left);
    return read.records;
  }

  const sessions = recordsIn(SHEETS.sessions, (fields) => {
    const record = { endedAt: null, ...fields, type: 'session', countsTowardLimit: false };
    return finishedSession.safeParse(upgraded(record as Change)).data;
  });
  checkLimit('sessions', sessions.size);
  const exercises = new Map<string, CustomExercise>();
  const sets = recordsIn(SHEETS.sets, (fields) => {
    const set = setLog.safeParse({ ...fields, type: 'set' }).data;
    if (!set) return undefined;
    if (!sessions.has(parentIdOf(set.id))) return 'noSession';
    const id = set.exerciseId;
    if (CATALOG_BY_ID.has(id) || exercises.has(id)) return set;
    const named = { ...fields, type: 'exercise', id, name: fields.exercise };
    const exercise = customExercise.safeParse(named).data;
    if (exercise) exercises.set(id, exercise);
    checkLimit('exercises', exercises.size);
    return exercise && set;
  });
  const weighIns = recordsIn(
    SHEETS.weighIns,
    (fields) => weighIn.safeParse({ ...fields, type: 'weighIn' }).data,
  );
  const foodEntries = recordsIn(SHEETS.foodEntries, (fields) => {
    const entry = foodEntry.safeParse({ ...fields, type: 'foodEntry' }).data;
    return entry && localDate.safeParse(parentIdOf(entry.id)).success ? entry : undefined;
  });
  if (question) return { question };

  const setsBySession = groupBy(sets.values(), ({ id }) => parentIdOf(id));
  return {
    reading: {
      source: 'export',
      sessions: [...sessions.values()].map((one) => ({
        session: one,
        sets: setsBySession.get(one.id) ?? [],
      })),
      exercises: [...exercises.values()],
      weighIns: [...weighIns.values()],
      foodEntries: [...foodEntries.values()],
      skipped,
    },
  };
}
