import { dateOfDay, DAY_MS, dayNumber, type LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import { cellAt, type Row } from '../files/table';
import type { DateOrder, Question } from '../reading';
import { fold, numberOf } from './cells';
import { monthNamed } from './month-names';

/** A date and time as a wall clock showed them. Seconds go, since a spreadsheet drops them too. */
export interface Stamp {
  date: LocalDate;
  /** Since midnight. */
  minutes?: number;
}

const CLOCK = /(\d{1,2})(?::| ?h ?)(\d\d)(?::\d\d(?:[.,]\d+)?)?(?:z|\s?[+-]\d\d:?\d\d$)?/;
/** `17.4.2026 14.05`, as Finnish and Danish spreadsheets write it. */
const DOTTED_CLOCK = /(\d{4}\D{0,6} \d\d?)\.(\d\d)(\.\d\d)?/;
const MORNING = /(^|[^a-z])(a\.? ?m|oo)\b|上午|午前|오전/;
const AFTERNOON = /(^|[^a-z])(p\.? ?m|os)\b|下午|晚上|午後|오후/;
const YEAR_FIRST = /^\d{4}/;
const DAY_MINUTES = 24 * 60;
/** A spreadsheet counts days from 30 December 1899. */
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

function dateFrom(year: number, month: number, day: number) {
  const fullYear = year < 100 ? 2000 + year : year;
  const time = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = time.getUTCMonth() === month - 1 && time.getUTCDate() === day;
  return exists && fullYear > 1970 && fullYear < 10_000
    ? dateOfDay(time.getTime() / DAY_MS)
    : undefined;
}

function dateIn(text: string, order: DateOrder) {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [a = NaN, b = NaN, c = NaN] = numbers;
  if (numbers.length === 3) {
    if (a > 31) return dateFrom(a, b, c);
    return order === 'dmy' ? dateFrom(c, b, a) : dateFrom(c, a, b);
  }
  // The last, since a weekday can stand before it, and the Spanish Tuesday is `mar`.
  const month = lastOf(text.split(/[\s\d.,/'’-]+/).flatMap((word) => monthNamed(word) ?? []));
  if (numbers.length !== 2 || month === undefined) return undefined;
  return a > 31 ? dateFrom(a, month, b) : dateFrom(b, month, a);
}

function serialStamp(serial: number): Stamp | undefined {
  const minutes = Math.floor(Math.round((serial - SERIAL_OF_1970) * DAY_MINUTES * 60) / 60);
  if (minutes < DAY_MINUTES) return undefined;
  const date = dateOfDay(Math.floor(minutes / DAY_MINUTES));
  return Number.isInteger(serial) ? { date } : { date, minutes: minutes % DAY_MINUTES };
}

/** Reads a date in any form that the apps or a spreadsheet write. `order` settles `04/07/2026`. */
export function stampOf(cell: string, order: DateOrder): Stamp | undefined {
  const text = fold(cell).normalize('NFC').replace(DOTTED_CLOCK, '$1:$2');
  if (SERIAL.test(text)) return serialStamp(numberOf(text));
  const clock = CLOCK.exec(text);
  const date = dateIn(clock ? text.replace(clock[0], ' ') : text, order);
  if (!date || !clock) return date ? { date } : undefined;

  const [hour, minute] = [Number(clock[1]), Number(clock[2])];
  if (hour > 23 || minute > 59) return undefined;
  const hours = AFTERNOON.test(text) ? (hour % 12) + 12 : MORNING.test(text) ? hour % 12 : hour;
  return { date, minutes: 60 * hours + minute };
}

/** The order that a column's dates prove, or else the athlete's answer, or else the question. */
function dateOrderIn(
  firstLines: ReadonlyMap<string, number>,
  answer: DateOrder | undefined,
): DateOrder | Question {
  const proofs = { dmy: 0, mdy: 0 };
  let question: Question | undefined;
  firstLines.forEach((line, cell) => {
    if (YEAR_FIRST.test(cell)) return;
    const [dayFirst, monthFirst] = [stampOf(cell, 'dmy'), stampOf(cell, 'mdy')];
    if (dayFirst?.date === monthFirst?.date) return;
    if (dayFirst && monthFirst) question ??= { about: 'dateOrder', line, cell };
    else proofs[dayFirst ? 'dmy' : 'mdy']++;
  });
  const isProven = Boolean(proofs.dmy) !== Boolean(proofs.mdy);
  if (question && !isProven) return answer ?? question;
  return proofs.mdy > proofs.dmy ? 'mdy' : 'dmy';
}

/** Reads the rows with their dates' order, which shows only at the end. A wrong guess reads again. */
export function readInDateOrder<Result>(
  rows: Iterable<Row>,
  column: number,
  answer: DateOrder | undefined,
  read: (rows: Iterable<Row>, order: DateOrder) => Result,
): Result | { question: Question } {
  const firstLines = new Map<string, number>();
  function* noted() {
    for (const row of rows) {
      const cell = cellAt(row, column);
      if (!firstLines.has(cell)) firstLines.set(cell, row.line);
      yield row;
    }
  }
  const guess = answer ?? 'dmy';
  const result = read(noted(), guess);
  const order = dateOrderIn(firstLines, answer);
  if (typeof order !== 'string') return { question: order };
  return order === guess ? result : read(rows, order);
}

export const minutesBetween = (from: Stamp, to: Stamp) =>
  (dayNumber(to.date) - dayNumber(from.date)) * DAY_MINUTES +
  (to.minutes ?? 0) -
  (from.minutes ?? 0);

/** The files name no time zone, so this takes the device's, and midday where there is no time. */
export function instantOf({ date, minutes = DAY_MINUTES / 2 }: Stamp) {
  const [year = 0, month = 1, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 0, minutes).getTime();
}
