/** Nothing where there was no case to measure. */
export type Figure = number | undefined;

export const fixed = (value: Figure, decimals = 3) => value?.toFixed(decimals) ?? 'n/a';
export const percent = (share: Figure) =>
  share === undefined ? 'n/a' : `${fixed(100 * share, 1)}%`;

export const verdict = (value: Figure, min: number, max: Figure) =>
  value === undefined || max === undefined ? '' : value >= min && value <= max ? 'met' : 'MISSED';

export function table(rows: readonly string[][]) {
  const widthOf = (column: number) => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const pad = (cell: string, column: number) => cell.padEnd(widthOf(column));
  return rows.map((row) => row.map(pad).join('  ').trimEnd()).join('\n');
}
