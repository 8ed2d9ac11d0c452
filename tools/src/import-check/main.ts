import { parseArgs } from 'node:util';
import { z } from 'zod';
import { roundTo } from '@tracker/domain/arithmetic';
import { measureOfExercise } from '@tracker/domain/catalog/traits';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import { matchesOf } from '@tracker/domain/transfer/import/matches';
import type { FileReading } from '@tracker/domain/transfer/reading';
import { skippedByReason, summaryOf } from '@tracker/domain/transfer/summary';
import { wordSkipped } from '@tracker/domain/transfer/wording';
import { runCommand } from '../command';
import { typedPath } from '../paths';
import { ANSWER_OPTIONS, answers, readingAt } from './read-file';

const USAGE = 'Usage: npm run import:check -- FILE [--unit kg|lb] [--dates dmy|mdy]';

const commandLine = z.object({ positionals: z.tuple([z.string()]), values: answers });

function reportOf(reading: FileReading) {
  const { days, first, last, sets, timedSets, notes, heaviestKg, sessions } = summaryOf(reading);
  const unmatched = matchesOf(EMPTY_LOGBOOK, reading).filter(
    ({ found, target }) => !target && measureOfExercise(found) === 'reps',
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
  const { data } = commandLine.safeParse(
    parseArgs({ allowPositionals: true, options: ANSWER_OPTIONS }),
  );
  if (!data) throw new Error(USAGE);
  const reading = await readingAt(typedPath(data.positionals[0]), data.values);
  console.log(JSON.stringify(reportOf(reading)));
});
