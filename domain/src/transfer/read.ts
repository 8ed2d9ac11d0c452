import { readExport, recognizeSheet } from './export/read-export';
import { readTable, type Recognizer } from './files/table';
import { recognizeLack, recognizeLog } from './other-apps/layouts';
import { readLog } from './other-apps/read-log';
import { UnreadableFile, type FileReading, type ReadOptions, type ReadOutcome } from './reading';
import { isEmpty, skippedByReason } from './summary';
import { wordSkipped } from './wording';

const tablesIn = <Layout>(texts: readonly string[], recognize: Recognizer<Layout>) =>
  texts.flatMap((text) => readTable(text, recognize) ?? []);

function whyNoLog(texts: readonly string[]) {
  const [near] = tablesIn(texts, recognizeLack);
  if (near) return `The header on line ${near.header.line} has no ${near.layout} column.`;
  return texts.some((text) => text.trim())
    ? 'No header with a date, an exercise, a weight and reps was found. Choose an export from Strong, Hevy, FitNotes or this app.'
    : 'The file is empty.';
}

function outcomeOf(texts: readonly string[], options: ReadOptions) {
  const sheets = tablesIn(texts, recognizeSheet);
  if (sheets.length) return readExport(sheets, options);

  const [log, another] = tablesIn(texts, recognizeLog);
  if (!log) throw new UnreadableFile(whyNoLog(texts));
  if (another) throw new UnreadableFile('The ZIP file holds several logs. Import one at a time.');
  return readLog(log, options);
}

function checkHoldsSomething(reading: FileReading) {
  if (!isEmpty(reading)) return;
  const [commonest] = skippedByReason(reading.skipped).map(wordSkipped);
  throw new UnreadableFile(
    commonest
      ? `No row could be read. ${commonest.title}: ${commonest.lines.toLowerCase()}.`
      : 'The file has a header and no rows.',
  );
}

/** Reads the texts that `openFile` gave, or asks what they cannot tell. Throws `UnreadableFile`. */
export function readImport(texts: readonly string[], options: ReadOptions): ReadOutcome {
  const outcome = outcomeOf(texts, options);
  if ('reading' in outcome) checkHoldsSomething(outcome.reading);
  return outcome;
}
