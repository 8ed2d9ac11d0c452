import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { compareText } from '@tracker/domain/collections';

const number = (field: z.ZodNumber) =>
  z
    .string()
    .transform((text) => Number(text.replace(',', '.') || NaN))
    .pipe(field);

const row = z.object({
  date: z.iso.date('write the date as YYYY-MM-DD'),
  exercise: z.string().min(1, 'name the exercise'),
  weight_kg: number(z.number('write the weight as a number').min(0)),
  reps: number(z.number('write the reps as a number').int('write whole reps').min(0)),
  rpe: z.union([z.literal('').transform(() => undefined), number(z.number())]).optional(),
});

const REQUIRED_COLUMNS = ['date', 'exercise', 'weight_kg', 'reps'];

export interface TidySet {
  date: string;
  exercise: string;
  weightKg: number;
  reps: number;
  rpe?: number;
}

/** The sets of a log with the columns `date,exercise,weight_kg,reps,rpe`, oldest day first. */
export function readTidyLog(path: string): TidySet[] {
  const { data } = Papa.parse<string[]>(readFileSync(path, 'utf8'), {
    transform: (cell) => cell.trim(),
  });
  const columnsOf = (cells: string[]) => cells.map((cell) => cell.toLowerCase());
  const headerAt = data.findIndex((cells) =>
    REQUIRED_COLUMNS.every((name) => columnsOf(cells).includes(name)),
  );
  if (headerAt < 0)
    throw new Error(`${basename(path)} has no header with ${REQUIRED_COLUMNS.join(', ')}.`);
  const columns = columnsOf(data[headerAt] ?? []);

  return data
    .flatMap((cells, index) => {
      if (index <= headerAt || cells.every((cell) => cell === '')) return [];
      const parsed = row.safeParse(
        Object.fromEntries(columns.map((name, place) => [name, cells[place] ?? ''])),
      );
      if (!parsed.success)
        throw new Error(
          `${basename(path)}, line ${index + 1}: ${parsed.error.issues[0]?.message}.`,
        );
      const { weight_kg: weightKg, ...rest } = parsed.data;
      return [{ ...rest, weightKg }];
    })
    .sort((a, b) => compareText(a.date, b.date));
}
