import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runCommand } from '../command';
import { ANSWER_OPTIONS, answers, readingAt } from '../import-check/read-file';
import { typedPath } from '../paths';
import { logFilesIn } from '../tidy/folder';
import { spellingsIn } from './days';
import { plansCsv, reportOf } from './print';
import { replay } from './replay';

const USAGE = 'Usage: npm run replay -- DIR [--plans FILE] [--unit kg|lb] [--dates dmy|mdy]';

const commandLine = z.object({
  positionals: z.tuple([z.string()]),
  values: answers.extend({ plans: z.string().optional() }),
});

await runCommand(async () => {
  const options = { ...ANSWER_OPTIONS, plans: { type: 'string' } } as const;
  const { data } = commandLine.safeParse(parseArgs({ allowPositionals: true, options }));
  if (!data) throw new Error(USAGE);
  const { positionals, values } = data;

  const logs = [];
  for (const { name, path } of logFilesIn(positionals[0])) {
    const reading = await readingAt(path, values).catch((error: Error) => {
      throw new Error(`${basename(path)}: ${error.message}`);
    });
    logs.push({ name, days: replay(reading), spellings: spellingsIn(readFileSync(path, 'utf8')) });
  }
  if (!logs.some(({ days }) => days.length))
    throw new Error(`No log in ${positionals[0]} has 21 training days.`);
  console.log(reportOf(logs));
  if (values.plans) writeFileSync(typedPath(values.plans), plansCsv(logs));
});
