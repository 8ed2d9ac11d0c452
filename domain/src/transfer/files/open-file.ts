import { backupReader, BACKUP_FILE, isBackupText, type Backup } from '../backup/backup';
import { UnreadableFile } from '../reading';
import { textOf } from './encoding';
import { checkLimit, LIMITS, MEGABYTE } from './limits';
import { filesIn, isZip, type PackedFile } from './zip';

/** Its size is known before its bytes are read. */
interface ImportFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

/** The text of a CSV file or of each one in a ZIP file, or else a backup. */
export type FileContents = { texts: string[] } | { backup: Backup };

const CSV_FILE = /\.csv$/i;

function joined(pieces: readonly Uint8Array[]) {
  const bytes = new Uint8Array(pieces.reduce((size, { length }) => size + length, 0));
  let at = 0;
  for (const piece of pieces) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}

async function textsOf(files: readonly PackedFile[]) {
  const texts: string[] = [];
  let size = 0;
  for (const file of files) {
    const pieces: Uint8Array[] = [];
    await file.unpack((piece) => {
      checkLimit('csvMegabytes', (size += piece.length) / MEGABYTE);
      pieces.push(piece);
    });
    texts.push(textOf(joined(pieces.splice(0))));
  }
  return texts;
}

async function openZip(bytes: Uint8Array): Promise<FileContents> {
  const files = await filesIn(bytes);
  const backup = files.find(({ name }) => BACKUP_FILE.test(name));
  if (backup) {
    const reader = backupReader();
    await backup.unpack(reader.take);
    return { backup: reader.finish() };
  }
  const sheets = files.filter(({ name }) => CSV_FILE.test(name));
  if (!sheets.length)
    throw new UnreadableFile('The file holds no CSV file. If it is a spreadsheet, save it as CSV.');
  return { texts: await textsOf(sheets) };
}

/** Safari unpacks a download by itself. */
function openUnpackedBackup(bytes: Uint8Array): FileContents {
  const reader = backupReader();
  for (let at = 0; at < bytes.length; at += LIMITS.lineLength)
    reader.take(bytes.subarray(at, at + LIMITS.lineLength));
  return { backup: reader.finish() };
}

/** Throws `UnreadableFile`. */
export async function openFile(file: ImportFile): Promise<FileContents> {
  const isNamedBackup = BACKUP_FILE.test(file.name);
  checkLimit(isNamedBackup ? 'backupMegabytes' : 'csvMegabytes', file.size / MEGABYTE);
  const bytes = await file.bytes();
  if (isZip(bytes)) return openZip(bytes);
  return isNamedBackup || isBackupText(bytes)
    ? openUnpackedBackup(bytes)
    : { texts: [textOf(bytes)] };
}
