import Papa from 'papaparse';
import { maxBy } from '../collections';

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
  rows: Row[];
}

/** Finds the header among a file's first rows. */
export type Recognizer<Layout> = (top: readonly Row[]) => Omit<Table<Layout>, 'rows'> | undefined;

/** With a space first, or the quote after that space would be taken for text. */
const DELIMITERS = [', ', '; ', ',', ';', '\t', '|'];
const TOP_LINES = 100;
const TOP_CHARACTERS = 50_000;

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

function rowsOf(text: string, delimiter: string) {
  const rows: Row[] = [];
  let [line, start] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta: { cursor } }) {
      const written = text.slice(start, text[cursor - 1] === '\n' ? cursor - 1 : cursor);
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
  return rows;
}

/** A CSV text's table, whatever its separator and line ends, and whatever stands above it. */
export function readTable<Layout>(
  written: string,
  recognize: Recognizer<Layout>,
): Table<Layout> | undefined {
  const text = written.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  const top = text.slice(0, TOP_CHARACTERS).split('\n', TOP_LINES);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = rowsByLine(top, delimiter, 1);
    const found = recognize(rows);
    const misfits = rows.filter(({ cells }) => cells.length !== found?.header.cells.length);
    return found ? { ...found, delimiter, misfits: misfits.length } : [];
  });
  const best = maxBy(candidates, ({ misfits }) => -misfits);
  if (!best) return undefined;
  const { layout, header, delimiter } = best;
  return { layout, header, rows: rowsOf(text, delimiter).filter(({ line }) => line > header.line) };
}

/** An absent column reads as blank. */
export const cellAt = ({ cells }: Pick<Row, 'cells'>, column: number | undefined) =>
  column === undefined ? '' : (cells[column] ?? '');
