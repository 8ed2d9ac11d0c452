import { lastOf } from '../collections';
import { amountOf, labelOf, numberOf, unitOf } from './cells';
import { stampOf } from './dates';
import type { Source } from './reading';
import { cellAt, type Recognizer, type Row } from './table';

const LABELS = {
  date: /^(date|start time)$/,
  end: /^end time$/,
  workout: /^(workout name|title)$/,
  duration: /^(workout )?duration( sec)?$/,
  exercise: /^exercise( name| title)?$/,
  category: /^category$/,
  order: /^set (order|index)$/,
  setType: /^set type$/,
  weight: /^(weight|(weight )?(kgs?|lbs?))$/,
  weightUnit: /^weight unit$/,
  reps: /^reps$/,
  rpe: /^rpe$/,
};

type Column = keyof typeof LABELS;
/** Where each column stands, if the file has it. */
export type Columns = Partial<Record<Column, number>>;

export interface Layout {
  source: Source;
  columns: Columns;
}

export const REQUIRED_COLUMNS = ['date', 'exercise', 'weight', 'reps'] as const;
/** Strong's shortest layout. */
const LEAST_COLUMNS = 9;

function columnsByName({ cells }: Row) {
  const labels = cells.map(labelOf);
  const columns: Columns = {};
  for (const column of Object.keys(LABELS) as Column[]) {
    const place = labels.findIndex((label) => LABELS[column].test(label));
    if (place >= 0) columns[column] = place;
  }
  return columns;
}

function sourceOf({ category, setType, end }: Columns): Source {
  if (category !== undefined) return 'FitNotes';
  return (setType ?? end) === undefined ? 'Strong' : 'Hevy';
}

/** A header in English. One required column may be missing, so that the refusal can name it. */
const named: Recognizer<Layout> = (top) => {
  for (const header of top) {
    const columns = columnsByName(header);
    if (REQUIRED_COLUMNS.filter((column) => columns[column] === undefined).length <= 1)
      return { header, layout: { source: sourceOf(columns), columns } };
  }
  return undefined;
};

const isNumber = (cell: string) => !Number.isNaN(numberOf(cell));
const isDate = (cell: string) => Boolean(stampOf(cell, 'dmy') ?? stampOf(cell, 'mdy'));

/** Strong's columns in their fixed order, if `row` reads as a set that way. */
function columnsByOrder(row: Row): Columns | undefined {
  const date = row.cells.slice(0, 2).findIndex(isDate);
  if (date < 0) return undefined;
  const hasDuration = /^\s*(\d|$)/.test(cellAt(row, date + 2));
  const exercise = date + (hasDuration ? 3 : 2);
  const weight = exercise + 2;
  const hasUnit = unitOf(cellAt(row, weight + 1)) !== undefined;
  const reps = weight + (hasUnit ? 2 : 1);
  const isSet =
    !isNumber(cellAt(row, exercise)) &&
    /^\s*\d{1,2}([.,]0+)?\s*$/.test(cellAt(row, exercise + 1)) &&
    !Number.isNaN(amountOf(cellAt(row, weight)).amount) &&
    isNumber(cellAt(row, reps));
  if (!isSet) return undefined;
  return {
    date,
    workout: date + 1,
    duration: hasDuration ? date + 2 : undefined,
    exercise,
    order: exercise + 1,
    weight,
    weightUnit: hasUnit ? weight + 1 : undefined,
    reps,
  };
}

const couldBeHeader = ({ cells }: Row) =>
  cells.filter((cell) => cell.trim()).length >= LEAST_COLUMNS &&
  !cells.some((cell) => /^\s*\d/.test(cell));

/** Strong translates its header into many languages, and keeps the order of the columns in all. */
const translated: Recognizer<Layout> = (top) => {
  for (const row of top) {
    const columns = columnsByOrder(row);
    const header =
      columns && lastOf(top.filter((one) => one.line < row.line && couldBeHeader(one)));
    if (columns && header) {
      const { rpe } = columnsByName(header);
      return { header, layout: { source: 'Strong', columns: { ...columns, rpe } } };
    }
  }
  return undefined;
};

/** Finds the header of a log that Strong, Hevy or FitNotes wrote. */
export const recognizeLog: Recognizer<Layout> = (top) => {
  const english = named(top);
  // Other languages share `Date`, `kg` and `Reps` with English, but not the exercise's column.
  return english?.layout.columns.exercise === undefined ? (translated(top) ?? english) : english;
};
