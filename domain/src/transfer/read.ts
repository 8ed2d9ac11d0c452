import { recognizeLog } from './layouts';
import { readExport, recognizeSheet } from './read-export';
import { readLog } from './read-log';
import { UnreadableFile, type Outcome, type Reading, type ReadOptions } from './reading';
import { skippedByReason } from './summary';
import { readTable } from './table';
import { wordSkipped } from './wording';

function outcomeOf(texts: readonly string[], options: ReadOptions) {
  const sheets = texts.flatMap((text) => readTable(text, recognizeSheet) ?? []);
  if (sheets.length) return readExport(sheets, options);

  const [log, another] = texts.flatMap((text) => readTable(text, recognizeLog) ?? []);
  if (another) throw new UnreadableFile('The ZIP file holds several logs. Import one at a time.');
  if (log) return readLog(log, options);
  throw new UnreadableFile(
    texts.some((text) => text.trim())
      ? 'No header with a date, an exercise, a weight and reps was found. Choose an export from Strong, Hevy, FitNotes or this app.'
      : 'The file is empty.',
  );
}

function checkHoldsSomething({ sessions, weighIns, foodEntries, skipped }: Reading) {
  if (sessions.length || weighIns.length || foodEntries.length) return;
  const [commonest] = skippedByReason(skipped);
  throw new UnreadableFile(
    commonest
      ? `No row could be read. ${wordSkipped(commonest).title}: ${wordSkipped(commonest).lines.toLowerCase()}.`
      : 'The file has a header and no rows.',
  );
}

/** Reads the texts that `openFile` gave, or asks what they cannot tell. Throws `UnreadableFile`. */
export function readImport(texts: readonly string[], options: ReadOptions): Outcome {
  const outcome = outcomeOf(texts, options);
  if ('reading' in outcome) checkHoldsSomething(outcome.reading);
  return outcome;
}
