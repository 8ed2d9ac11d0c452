import Papa from 'papaparse';
import { lastOf, maxBy } from '../../collections';
import { checkLimit } from './limits';

export interface Row {
  /** The line of the file on which it begins, from 1. */
  line: number;
  cells: string[];
  /** Its quotes do not pair up. */
  isMalformed: boolean;
}

/** The rows under a header that `recognize` knew as `layout`. */
export interface Table<Layout> {
  layout: Layout;
  header: Row;
  /** Parsed afresh on each pass, since all of them together take ten times the file's size. */
  rows: Iterable<Row>;
}

/** Finds the header among a file's first rows. */
export type Recognizer<Layout> = (top: readonly Row[]) => Omit<Table<Layout>, 'rows'> | undefined;

/** With a space first, or the quote after that space would be taken for text. */
const DELIMITERS = [', ', '; ', ',', ';', '\t', '|'];
const TOP_LINES = 100;
const TOP_CHARACTERS = 50_000;
const BLOCK_CHARACTERS = 100_000;

const isBlank = (cells: readonly string[]) => cells.every((cell) => !cell.trim());

function countLines(text: string) {
  let count = 1;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** A spreadsheet that expects another separator takes a line for one cell, and saves it in quotes. */
function unwrapped(cells: string[], delimiter: string) {
  const [only] = cells;
  if (cells.length > 1 || !only?.includes(delimiter)) return cells;
  return Papa.parse<string[]>(only, { delimiter, newline: '\n' }).data[0] ?? cells;
}

/** Each line by itself, so that an open quote cannot run on into the next. */
const rowsByLine = (lines: readonly string[], delimiter: string, firstLine: number) =>
  lines.flatMap((text, index): Row[] => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    const [parsed = []] = data;
    const cells = errors.length ? parsed : unwrapped(parsed, delimiter);
    return isBlank(cells) ? [] : [{ line: firstLine + index, cells, isMalformed: !!errors.length }];
  });

/** The rows of some whole lines. A last row whose quote is still open may be left for the next block. */
function rowsInBlock(block: string, delimiter: string, firstLine: number, isLast: boolean) {
  const rows: Row[] = [];
  let [line, start] = [firstLine, 0];
  Papa.parse<string[]>(block, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta: { cursor } }) {
      const mayGoOn = !isLast && start > 0 && lastOf(errors)?.code === 'MissingQuotes';
      if (mayGoOn || cursor === start) return;
      const written = block.slice(start, block[cursor - 1] === '\n' ? cursor - 1 : cursor);
      if (errors.length) {
        for (const row of rowsByLine(written.split('\n'), delimiter, line)) rows.push(row);
      } else {
        const cells = unwrapped(data, delimiter);
        if (!isBlank(cells)) rows.push({ line, cells, isMalformed: false });
      }
      line += countLines(written);
      start = cursor;
    },
  });
  return { rows, nextLine: line, length: start };
}

function* rowsOf(text: string, delimiter: string, headerLine: number) {
  for (let [at, line] = [0, 1]; at < text.length;) {
    const end = text.indexOf('\n', at + BLOCK_CHARACTERS) + 1 || text.length;
    const block = rowsInBlock(text.slice(at, end), delimiter, line, end === text.length);
    for (const row of block.rows) if (row.line > headerLine) yield row;
    at += block.length;
    line = block.nextLine;
  }
}

function checkLines(text: string) {
  for (let [at, count] = [0, 1]; at < text.length; count++) {
    const end = text.indexOf('\n', at) + 1 || text.length;
    checkLimit('lines', count);
    checkLimit('lineLength', end - at);
    at = end;
  }
}

/** The parser drops a byte-order mark at the start of any block, which would shift its places. */
const plain = (written: string) => written.replace(/\r\n?/g, '\n').replace(/\ufeff/g, '');

/** A CSV text's table, whatever its separator and line ends, and whatever stands above it. */
export function readTable<Layout>(
  written: string,
  recognize: Recognizer<Layout>,
): Table<Layout> | undefined {
  const top = plain(written.slice(0, TOP_CHARACTERS)).split('\n', TOP_LINES);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = rowsByLine(top, delimiter, 1);
    const found = recognize(rows);
    const misfits = rows.filter(
      ({ cells }) =>
        cells.length !== found?.header.cells.length || cells.some((cell) => cell.includes('"')),
    );
    return found ? { ...found, delimiter, misfits: misfits.length } : [];
  });
  const best = maxBy(candidates, ({ misfits }) => -misfits);
  if (!best) return undefined;
  const { layout, header, delimiter } = best;
  const text = plain(written);
  checkLines(text);
  const rows = { [Symbol.iterator]: () => rowsOf(text, delimiter, header.line) };
  return { layout, header, rows };
}

/** An absent column reads as blank. */
export const cellAt = ({ cells }: Pick<Row, 'cells'>, column: number | undefined) =>
  column === undefined ? '' : (cells[column] ?? '');
