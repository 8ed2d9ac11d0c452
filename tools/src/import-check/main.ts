import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { roundTo } from '@tracker/domain/arithmetic';
import { momentAt } from '@tracker/domain/calendar';
import { measureOf } from '@tracker/domain/catalog/traits';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import { UNITS } from '@tracker/domain/schema/athlete';
import { matchesOf } from '@tracker/domain/transfer/matches';
import { openFile } from '@tracker/domain/transfer/open-file';
import { readImport } from '@tracker/domain/transfer/read';
import type { Reading } from '@tracker/domain/transfer/reading';
import { skippedByReason, summaryOf } from '@tracker/domain/transfer/summary';
import { wordQuestion, wordSkipped } from '@tracker/domain/transfer/wording';
import { runCommand } from '../command';
import { typedPath } from '../paths';

const USAGE = 'Usage: npm run import:check -- FILE [--unit kg|lb] [--dates dmy|mdy]';
const ANSWERS = {
  unit: 'Add --unit kg or --unit lb.',
  dateOrder: 'Add --dates dmy or --dates mdy.',
};

const commandLine = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({ unit: z.enum(UNITS).optional(), dates: z.enum(['dmy', 'mdy']).optional() }),
});

function reportOf(reading: Reading) {
  const { days, first, last, sets, timedSets, notes, heaviestKg, sessions } = summaryOf(reading);
  const unmatched = matchesOf(EMPTY_LOGBOOK, reading).filter(
    ({ found, target }) => !target && measureOf(found) === 'reps',
  );
  return {
    days,
    first: first ?? null,
    last: last ?? null,
    sets,
    heaviest_kg: roundTo(heaviestKg, 2),
    source: reading.source,
    sessions,
    matched_sets: unmatched.reduce((matched, match) => matched - match.sets, sets),
    timed_sets: timedSets,
    notes,
    weigh_ins: reading.weighIns.length,
    food_entries: reading.foodEntries.length,
    skipped: skippedByReason(reading.skipped).map((group) => ({
      reason: wordSkipped(group).title,
      file: group.file,
      rows: group.lines.length,
      lines: group.lines,
    })),
  };
}

await runCommand(async () => {
  const options = { unit: { type: 'string' }, dates: { type: 'string' } } as const;
  const { data } = commandLine.safeParse(parseArgs({ allowPositionals: true, options }));
  if (!data) throw new Error(USAGE);

  const path = typedPath(data.positionals[0]);
  const file = await openFile({
    name: path,
    size: statSync(path).size,
    bytes: () => readFile(path),
  });
  if ('backup' in file) throw new Error('The file is a full backup. Restore it in the app.');
  const outcome = readImport(file.texts, {
    unit: data.values.unit,
    dateOrder: data.values.dates,
    today: momentAt(Date.now(), 'UTC').date,
  });
  if ('question' in outcome)
    throw new Error(`${wordQuestion(outcome.question)} ${ANSWERS[outcome.question.about]}`);
  console.log(JSON.stringify(reportOf(outcome.reading)));
});
