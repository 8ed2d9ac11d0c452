import { roundTo } from '../../arithmetic';
import { addDays, type LocalDate } from '../../calendar';
import { guessExercise } from '../../catalog/guess';
import { toKg } from '../../loads/units';
import type { Unit } from '../../schema/athlete';
import { MAX_REPS, MAX_SET_METERS, MAX_SET_SEC, MAX_WEIGHT_KG } from '../../schema/fields';
import type { SetKind } from '../../schema/session';
import {
  distanceOf,
  lengthUnitOf,
  presumedMeters,
  repsLeftAt,
  setSecondsOf,
} from '../cells/amounts';
import {
  cleanName,
  labelOf,
  numberOf,
  onceEach,
  weightUnitOf,
  writtenWeightOf,
} from '../cells/cells';
import { stampOf, type Stamp } from '../cells/dates';
import { cellAt, type Row, type Table } from '../files/table';
import type { DateOrder, Question, SkipReason } from '../reading';
import { wordExtent } from '../wording';
import { rowAligner } from './align';
import type { Layout } from './layouts';

/** One row of another app's log that is a set. */
export interface LoggedSet {
  line: number;
  exercise: string;
  /** Its number among the exercise's sets, if the app gave it one. */
  number: number | undefined;
  kind: SetKind;
  weightKg: number;
  reps: number;
  repsLeft: number | undefined;
  seconds?: number;
  meters?: number;
  /** Shared by the exercises of one superset. */
  superset?: string;
}

const NOT_A_SET = /^(rest timer|note)$/;
const WARM_UP = /^(w|warm ?up)$/;
const DROP = /^(d|drop( ?set)?)$/;
const FAILURE = /^(f|failure)$/;
/** In pounds this is a leg press to some and a fraction of a plate to others. */
const THOUSAND_OR_ONE = /^\s*1,\d{3}(?!\d)/;
const CONVERSION_ERROR_KG = 1e-4;

function markOf(cell: string) {
  const label = labelOf(cell);
  const number = label ? numberOf(cell) : NaN;
  const kind: SetKind = WARM_UP.test(label) ? 'warmup' : DROP.test(label) ? 'drop' : 'work';
  return {
    kind,
    number: Number.isNaN(number) ? undefined : number,
    isFailure: FAILURE.test(label),
    isNoSet: NOT_A_SET.test(label),
    isUnknownWord: Number.isNaN(number) && kind === 'work' && !/^(|f|failure|normal)$/.test(label),
  };
}

/** The apps convert between units without rounding: 44.09245243697551 lb was typed as 20 kg. */
function kilogramsOf(amount: number, unit: Unit) {
  const kg = toKg(amount, unit);
  return Math.abs(kg - roundTo(kg, 2)) < CONVERSION_ERROR_KG ? roundTo(kg, 2) : kg;
}

/** A negative weight is assistance, which makes it another exercise than the plain one. */
function assistedNameOf(name: string) {
  const { loading } = guessExercise(name);
  if (loading === 'external') return undefined;
  return loading === 'assisted' ? name : cleanName(`Assisted ${name}`);
}

/** A row with a date, and so with a workout that its notes belong to. */
export interface ReadRow {
  row: Row;
  stamp: Stamp;
  exercise: string;
  /** Its set, or why that is left out. A row that is only a note has neither. */
  set?: LoggedSet | SkipReason;
  /** What a set in reps has no field for, as a note. */
  aside?: string;
}

interface RowOptions {
  dateOrder: DateOrder;
  unit?: Unit;
  today: LocalDate;
}

/** Reads each row of `table` as a set, as a reason to leave it out, or as a question. */
export function logRowReader(table: Table<Layout>, options: RowOptions) {
  const { columns } = table.layout;
  const fileUnit = weightUnitOf(cellAt(table.header, columns.weight)) ?? options.unit;
  const fileLengthUnit = lengthUnitOf(cellAt(table.header, columns.distance));
  // The file may come from a time zone that is a day ahead.
  const lastDate = addDays(options.today, 1);
  const aligned = rowAligner(table);
  const read = {
    stamp: onceEach((cell) => stampOf(cell, options.dateOrder)),
    name: onceEach(cleanName),
    assistedName: onceEach(assistedNameOf),
    mark: onceEach(markOf),
    number: onceEach(numberOf),
    amount: onceEach(writtenWeightOf),
    unit: onceEach(weightUnitOf),
    seconds: onceEach(setSecondsOf),
    lengthUnit: onceEach(lengthUnitOf),
  };

  function loadIn(row: Row, name: string) {
    const cell = cellAt(row, columns.weight);
    const { amount, unit: typedUnit } = read.amount(cell);
    const exercise = amount < 0 ? read.assistedName(name) : name;
    if (Number.isNaN(amount) || !exercise) return 'badNumber';
    if (amount === 0) return { exercise, weightKg: 0 };
    const unit = typedUnit ?? read.unit(cellAt(row, columns.weightUnit)) ?? fileUnit;
    if (!unit) return { about: 'unit', line: row.line, exercise, amount } as const;
    if (unit === 'lb' && amount < 2 && THOUSAND_OR_ONE.test(cell)) return 'badNumber';
    const weightKg = kilogramsOf(Math.abs(amount), unit);
    return weightKg > MAX_WEIGHT_KG ? 'tooHeavy' : { exercise, weightKg };
  }

  function metersIn(row: Row, seconds: number) {
    const cell = cellAt(row, columns.distance);
    if (read.number(cell) === 0) return 0;
    const columnUnit = read.lengthUnit(cellAt(row, columns.distanceUnit)) ?? fileLengthUnit;
    const { distance, unit } = distanceOf(cell, columnUnit);
    return roundTo(unit ? distance * unit : presumedMeters(distance, seconds, fileUnit), 1);
  }

  /** Its time and distance, as far as it has them. */
  function extentIn(row: Row) {
    const seconds = read.seconds(cellAt(row, columns.seconds));
    const meters = metersIn(row, seconds);
    if (seconds === 0 && meters === 0) return 'noReps';
    if (!(seconds >= 0 && meters >= 0)) return 'badNumber';
    if (seconds > MAX_SET_SEC || meters > MAX_SET_METERS) return 'tooLong';
    return { seconds: seconds || undefined, meters: meters || undefined };
  }

  function setIn(row: Row, name: string): Pick<ReadRow, 'set' | 'aside'> | Question {
    const mark = read.mark(cellAt(row, columns.setType ?? columns.order));
    const reps = read.number(cellAt(row, columns.reps));
    // Strong translates `Rest Timer`, which stands in place of a set's number.
    if (mark.isNoSet || (mark.isUnknownWord && !reps && columns.setType === undefined))
      return cellAt(row, columns.notes).trim() ? {} : { set: 'notASet' };
    if (!(reps >= 0)) return { set: 'badNumber' };
    if (reps > MAX_REPS) return { set: 'tooManyReps' };
    const extent = extentIn(row);
    if (reps < 1 && typeof extent === 'string') return { set: extent };
    if (!name) return { set: 'noExercise' };
    const load = loadIn(row, name);
    if (typeof load === 'string') return { set: load };
    if (load.about) return load;

    const rated = repsLeftAt(read.number(cellAt(row, columns.rpe)));
    const set: LoggedSet = {
      line: row.line,
      exercise: load.exercise,
      number: read.mark(cellAt(row, columns.order)).number,
      kind: mark.kind,
      weightKg: load.weightKg,
      reps: Math.max(1, Math.floor(reps)),
      repsLeft: mark.isFailure ? 0 : rated,
    };
    const superset = cellAt(row, columns.superset).trim();
    if (superset) set.superset = superset;
    if (typeof extent === 'string') return { set };
    return reps < 1 ? { set: { ...set, ...extent } } : { set, aside: wordExtent(set.reps, extent) };
  }

  return (written: Row): ReadRow | SkipReason | Question => {
    const row = aligned(written);
    if (!row) return 'damaged';
    const stamp = read.stamp(cellAt(row, columns.date));
    if (!stamp) return 'badDate';
    if (stamp.date > lastDate) return 'futureDate';

    const name = read.name(cellAt(row, columns.exercise));
    const found = setIn(row, name);
    if ('about' in found) return found;
    const { set, aside } = found;
    return { row, stamp, exercise: typeof set === 'object' ? set.exercise : name, set, aside };
  };
}
