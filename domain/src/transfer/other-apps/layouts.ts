import { lastOf } from '../../collections';
import { isNumber, labelOf, numberOf, weightUnitOf, writtenWeightOf } from '../cells/cells';
import { stampOf } from '../cells/dates';
import { cellAt, type Recognizer, type Row } from '../files/table';
import type { Source } from '../reading';

const LABELS = {
  date: /^(date|start time)$/,
  end: /^end time$/,
  workout: /^(workout name|title)$/,
  duration: /^(workout )?duration( sec)?$/,
  exercise: /^exercise( name| title)?$/,
  category: /^category$/,
  order: /^set (order|index)$/,
  setType: /^set type$/,
  weight: /^(weight|(weight )?(kgs?|lbs?|kilograms|pounds))$/,
  weightUnit: /^(weight )?unit$/,
  reps: /^reps$/,
  rpe: /^rpe$/,
  seconds: /^(duration )?seconds$/,
  time: /^time$/,
  distance: /^(distance( (?!unit)\w+)?|km|mi|miles)$/,
  distanceUnit: /^distance unit$/,
  notes: /^((exercise )?notes?|comment)$/,
  workoutNotes: /^(workout notes?|description)$/,
  superset: /^superset id$/,
};

const REQUIRED = ['date', 'exercise', 'weight', 'reps'] as const;

type Column = keyof typeof LABELS;
type FoundColumns = Partial<Record<Column, number>>;
/** Where each column stands, if the file has it. */
export type Columns = FoundColumns & Record<(typeof REQUIRED)[number], number>;

export interface Layout {
  source: Source;
  columns: Columns;
}

function columnsByName({ cells }: Row) {
  const labels = cells.map(labelOf);
  const columns: FoundColumns = {};
  for (const column of Object.keys(LABELS) as Column[]) {
    const place = labels.findIndex((label) => LABELS[column].test(label));
    if (place >= 0) columns[column] = place;
  }
  // Only in FitNotes is `Time` how long a set took, and not the time of day.
  if (columns.category !== undefined) columns.seconds ??= columns.time;
  return columns;
}

function sourceOf({ category, setType, end }: Columns): Source {
  if (category !== undefined) return 'FitNotes';
  return (setType ?? end) === undefined ? 'Strong' : 'Hevy';
}

const missingFrom = (columns: FoundColumns) =>
  REQUIRED.filter((name) => columns[name] === undefined);
const isComplete = (columns: FoundColumns): columns is Columns => !missingFrom(columns).length;

const named: Recognizer<Layout> = (top) => {
  for (const header of top) {
    const columns = columnsByName(header);
    if (isComplete(columns)) return { header, layout: { source: sourceOf(columns), columns } };
  }
  return undefined;
};

const isDate = (cell: string) => Boolean(stampOf(cell, 'dmy') ?? stampOf(cell, 'mdy'));

/** Strong's columns in their fixed order, if `row` reads as a set that way. */
function columnsByOrder(row: Row): Columns | undefined {
  const date = row.cells.slice(0, 2).findIndex(isDate);
  if (date < 0) return undefined;
  const hasDuration = /^\s*(\d|$)/.test(cellAt(row, date + 2));
  const exercise = date + (hasDuration ? 3 : 2);
  const weight = exercise + 2;
  const hasUnit = weightUnitOf(cellAt(row, weight + 1)) !== undefined;
  const reps = weight + (hasUnit ? 2 : 1);
  const isSet =
    !isNumber(cellAt(row, exercise)) &&
    /^\s*\d{1,2}([.,]0+)?\s*$/.test(cellAt(row, exercise + 1)) &&
    !Number.isNaN(writtenWeightOf(cellAt(row, weight)).amount) &&
    numberOf(cellAt(row, reps)) >= 1;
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

/** It has a word over every column up to the reps, and none of them is the exercise's English one. */
const couldBeTranslated = (row: Row, { reps }: Columns) =>
  row.cells.length > reps &&
  row.cells.slice(1, reps + 1).every((cell) => /^\s*[^\s\d]/.test(cell)) &&
  columnsByName(row).exercise === undefined;

/** What follows the reps in Strong, with the RPE anywhere among it. */
function laterColumns(header: Row, { reps, weightUnit }: Columns): FoundColumns {
  const { rpe } = columnsByName(header);
  const places = [...header.cells.keys()].filter((place) => place > reps && place !== rpe);
  const hasUnits = weightUnit !== undefined && places.length > 2;
  const [distanceUnit] = hasUnits ? places.splice(1, 1) : [];
  const [distance, seconds, notes, workoutNotes] = places.length > 1 ? places : [];
  return { rpe, distance, distanceUnit, seconds, notes, workoutNotes };
}

/** Strong translates its header into many languages, and keeps the order of the columns in all. */
const translated: Recognizer<Layout> = (top) => {
  for (const row of top) {
    const columns = columnsByOrder(row);
    const header =
      columns &&
      lastOf(top.filter((one) => one.line < row.line && couldBeTranslated(one, columns)));
    if (columns && header)
      return {
        header,
        layout: { source: 'Strong', columns: { ...laterColumns(header, columns), ...columns } },
      };
  }
  return undefined;
};

/** Finds the header of a log that Strong, Hevy or FitNotes wrote. */
export const recognizeLog: Recognizer<Layout> = (top) => named(top) ?? translated(top);

/** Finds a header that lacks one required column, which is its layout. */
export const recognizeLack: Recognizer<string> = (top) => {
  for (const header of top) {
    const [layout, another] = missingFrom(columnsByName(header));
    if (layout && !another) return { header, layout };
  }
  return undefined;
};
