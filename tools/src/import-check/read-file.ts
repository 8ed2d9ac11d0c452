import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { momentAt } from '@tracker/domain/calendar';
import { UNITS } from '@tracker/domain/schema/athlete';
import { openFile } from '@tracker/domain/transfer/files/open-file';
import { readImport } from '@tracker/domain/transfer/read';
import { wordQuestion } from '@tracker/domain/transfer/wording';

/** The options that answer what a file cannot tell. */
export const ANSWER_OPTIONS = { unit: { type: 'string' }, dates: { type: 'string' } } as const;

export const answers = z.object({
  unit: z.enum(UNITS).optional(),
  dates: z.enum(['dmy', 'mdy']).optional(),
});

const HOW_TO_ANSWER = {
  unit: 'Add --unit kg or --unit lb.',
  dateOrder: 'Add --dates dmy or --dates mdy.',
};

/** A file as the app's importer reads it. */
export async function readingAt(path: string, { unit, dates }: z.infer<typeof answers>) {
  const { size } = statSync(path);
  const file = await openFile({ name: path, size, bytes: () => readFile(path) });
  if ('backup' in file) throw new Error('The file is a full backup. Restore it in the app.');
  const today = momentAt(Date.now(), 'UTC').date;
  const outcome = readImport(file.texts, { unit, dateOrder: dates, today });
  if ('question' in outcome)
    throw new Error(`${wordQuestion(outcome.question)} ${HOW_TO_ANSWER[outcome.question.about]}`);
  return outcome.reading;
}
