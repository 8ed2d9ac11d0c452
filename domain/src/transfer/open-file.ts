import JSZip from 'jszip';
import { textOf } from './encoding';
import { UnreadableFile } from './reading';

const MAX_FILE_MB = 50;

/** Its size is known before its bytes are read. */
interface ImportFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

function checkSize(size: number) {
  if (size > MAX_FILE_MB * 1_000_000)
    throw new UnreadableFile(`The file is larger than ${MAX_FILE_MB} MB.`);
}

const isArchive = ([first, second, third]: Uint8Array) =>
  first === 0x50 && second === 0x4b && (third === 3 || third === 5);

/** An archiver on a Mac adds a hidden twin of each file. */
const VISIBLE_CSV = /(^|\/)[^./][^/]*\.csv$/i;

async function unpack(bytes: Uint8Array) {
  try {
    const zip = await JSZip.loadAsync(bytes);
    return await Promise.all(zip.file(VISIBLE_CSV).map((file) => file.async('uint8array')));
  } catch {
    throw new UnreadableFile('The ZIP file is damaged or has a password.');
  }
}

/** The text of a CSV file, or of each one in a ZIP file. */
export async function openFile(file: ImportFile): Promise<string[]> {
  checkSize(file.size);
  const bytes = await file.bytes();
  if (!isArchive(bytes)) return [textOf(bytes)];
  const files = await unpack(bytes);
  if (!files.length)
    throw new UnreadableFile('The file holds no CSV file. If it is a spreadsheet, save it as CSV.');
  checkSize(files.reduce((size, { length }) => size + length, 0));
  return files.map(textOf);
}
