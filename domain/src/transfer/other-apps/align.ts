import { isNumber } from '../cells/cells';
import { cellAt, type Row, type Table } from '../files/table';
import type { Columns, Layout } from './layouts';

/** FitNotes does not quote a name with a comma, so the later cells slip by one for each comma. */
function withNameJoined(row: Row, columns: Columns, slips: readonly number[]) {
  const { exercise, category, weight, reps } = columns;
  if (category !== exercise + 1) return undefined;
  const hasNumber = (column: number) => isNumber(cellAt(row, column));
  const slip = slips.find(
    (by) => !hasNumber(category + by) && hasNumber(weight + by) && hasNumber(reps + by),
  );
  if (slip === undefined) return undefined;
  const cells = [...row.cells];
  cells.splice(exercise, slip + 1, cells.slice(exercise, category + slip).join(','));
  return { ...row, cells };
}

/** Puts a row's cells under their columns, or gives nothing if they may have slipped. */
export function rowAligner({ header, layout: { columns } }: Table<Layout>) {
  const needed = Math.max(columns.weight, columns.reps) + 1;
  // A spreadsheet pads every row, the header too, to the width of the one that slipped most.
  const padding = [...header.cells].reverse().findIndex((cell) => cell.trim());

  return (row: Row): Row | undefined => {
    const extra = row.cells.length - header.cells.length;
    if (extra === 0 && !padding) return row;
    if (extra !== 0 && row.isMalformed) {
      const quoted = row.cells.findIndex((cell) => cell.includes('"'));
      return quoted >= needed ? { ...row, cells: row.cells.slice(0, quoted) } : undefined;
    }
    const slips = Array.from({ length: padding + 1 }, (_, more) => extra + more);
    const joined = withNameJoined(
      row,
      columns,
      slips.filter((slip) => slip >= 0),
    );
    return joined ?? (extra <= 0 && row.cells.length >= needed ? row : undefined);
  };
}
