import type { Unit } from '../../schema/athlete';
import { MAX_NAME_LENGTH } from '../../schema/fields';

/** Past this, the cells are not repeating, and remembering them would only fill the memory. */
const MOST_REMEMBERED = 10_000;

/** A log repeats a few hundred values in thousands of rows, so each is read once. */
export function onceEach<Value>(read: (cell: string) => Value) {
  const known = new Map<string, Value>();
  return (cell: string) => {
    if (known.has(cell)) return known.get(cell) as Value;
    if (known.size >= MOST_REMEMBERED) known.clear();
    const value = read(cell);
    known.set(cell, value);
    return value;
  };
}

/** Lower case, without accents, and with full-width letters and digits as plain ones. */
export const fold = (cell: string) =>
  cell
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .trim();

/** `Weight (kg)`, `weight_kg` and `WEIGHT KG` are one label. */
export const labelOf = (cell: string) =>
  fold(cell)
    .replace(/[\s_()[\]"-]+/g, ' ')
    .trim();

/** One line of text that a record can hold as a name. */
export const cleanName = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[^!-~\u00a1-\uffff]+/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[ \ud800-\udbff]+$/, '');

const NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/;
/** Only where it cannot be a decimal mark: a space, or a mark with the other one after it. */
const THOUSANDS = /^(\d{1,3})(?:[ '’](?=\d{3}\b)|,(?=\d{3}\.)|\.(?=\d{3},))/;

/** With either decimal mark. A blank is zero, and anything else is NaN. */
export function numberOf(cell: string) {
  const text = fold(cell).replace(THOUSANDS, '$1');
  if (!text) return 0;
  return NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export const isNumber = (cell: string) => !Number.isNaN(numberOf(cell));

const UNIT_AT_END = /(?:^|[^a-z])(?:(kgs?|kilo\w*|кг|公斤|千克)|lbs?|pounds?|libras?|磅)$/;

/** The unit with which a header or a cell ends. */
export function weightUnitOf(cell: string): Unit | undefined {
  const match = UNIT_AT_END.exec(labelOf(cell));
  return match ? (match[1] ? 'kg' : 'lb') : undefined;
}

/** `102.5`, or `102.5 kg` where someone typed the unit beside it. */
export function writtenWeightOf(cell: string) {
  const unit = weightUnitOf(cell);
  return { unit, amount: numberOf(unit ? fold(cell).replace(/[^\d]+$/, '') : cell) };
}

const MINUTES = /^(m|dk|dak|分|м|분)/;
const SECONDS = /^(s$|se|sn|秒|с|초)/;

/** `1h 17m` in any language, `1:17:00`, or plain seconds. Hours have too many names to list. */
export function secondsOf(cell: string) {
  const text = fold(cell).normalize('NFC');
  const clock = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(text);
  if (clock) return 3600 * Number(clock[1]) + 60 * Number(clock[2]) + Number(clock[3] ?? 0);
  if (NUMBER.test(text)) return numberOf(text);
  return (text.match(/\d+\s*[^\d\s]+/g) ?? []).reduce((total, part) => {
    const word = part.replace(/^[\d\s]+/, '');
    return total + parseInt(part, 10) * (MINUTES.test(word) ? 60 : SECONDS.test(word) ? 1 : 3600);
  }, 0);
}
