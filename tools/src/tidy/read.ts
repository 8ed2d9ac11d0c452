import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { z } from 'zod';
import { compareText } from '@tracker/domain/collections';
import { cleanName, labelOf, numberOf } from '@tracker/domain/transfer/cells/cells';
import { readTable, type Row } from '@tracker/domain/transfer/files/table';

const number = (field: z.ZodNumber) =>
  z.string().min(1, 'fill in the weight and the reps').transform(numberOf).pipe(field);

const row = z.object({
  date: z.iso.date('write the date as YYYY-MM-DD'),
  exercise: z.string().transform(cleanName).refine(Boolean, 'name the exercise'),
  'weight kg': number(z.number('write the weight as a number').min(0)),
  reps: number(z.number('write the reps as a number').int('write whole reps').min(0)),
  rpe: z.union([z.literal('').transform(() => undefined), number(z.number())]).optional(),
});

const REQUIRED_COLUMNS = ['date', 'exercise', 'weight kg', 'reps'];

export interface TidySet {
  date: string;
  exercise: string;
  weightKg: number;
  reps: number;
  rpe?: number;
}

function findHeader(top: readonly Row[]) {
  const header = top.find(({ cells }) =>
    REQUIRED_COLUMNS.every((name) => cells.map(labelOf).includes(name)),
  );
  return header && { header, layout: header.cells.map(labelOf) };
}

/** The sets of a log with the columns `date,exercise,weight_kg,reps,rpe`, oldest day first. */
export function readTidyLog(path: string): TidySet[] {
  const table = readTable(readFileSync(path, 'utf8'), findHeader);
  if (!table)
    throw new Error(`${basename(path)} has no header with date, exercise, weight_kg and reps.`);
  const { layout: columns, rows } = table;
  return [...rows]
    .map(({ line, cells }) => {
      const fault = (cause?: string) => new Error(`${basename(path)}, line ${line}: ${cause}.`);
      if (cells.slice(columns.length).some(Boolean))
        throw fault('there are more cells than columns');
      const parsed = row.safeParse(
        Object.fromEntries(columns.map((name, place) => [name, cells[place]?.trim() ?? ''])),
      );
      if (!parsed.success) throw fault(parsed.error.issues[0]?.message);
      const { 'weight kg': weightKg, ...rest } = parsed.data;
      return { ...rest, weightKg };
    })
    .sort((a, b) => compareText(a.date, b.date));
}
