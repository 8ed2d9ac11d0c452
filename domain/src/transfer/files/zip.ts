import JSZip from 'jszip';
import { UnreadableFile } from '../reading';
import { checkLimit } from './limits';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented, and missing from the library's types. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

const [P, K] = [0x50, 0x4b];
/** An archiver on a Mac adds a hidden twin of each file. */
const VISIBLE_FILE = /(^|\/)[^./][^/]*$/;

const damaged = () => new UnreadableFile('The ZIP file is damaged or has a password.');

export const isZip = ([first, second, third]: Uint8Array) =>
  first === P && second === K && (third === 3 || third === 5);

/** By their marks in the directory, since loading it takes over a kilobyte for each. */
function checkFileCount(bytes: Uint8Array) {
  let count = 0;
  for (let at = bytes.indexOf(P); at >= 0; at = bytes.indexOf(P, at + 1))
    if (bytes[at + 1] === K && bytes[at + 2] === 1 && bytes[at + 3] === 2)
      checkLimit('filesInZip', ++count);
}

export interface PackedFile {
  name: string;
  /** Hands over a piece at a time and stops when `take` throws, whatever size the file claims. */
  unpack(take: (piece: Uint8Array) => void): Promise<void>;
}

const packed = (file: JSZip.JSZipObject): PackedFile => ({
  name: file.name,
  unpack: (take) =>
    new Promise((resolve, reject) => {
      const stream = file.internalStream('uint8array');
      let hasStopped = false;
      stream.on('data', (piece) => {
        if (hasStopped) return;
        try {
          take(piece);
        } catch (error) {
          hasStopped = true;
          stream.pause();
          reject(error as Error);
        }
      });
      stream.on('error', () => reject(damaged()));
      stream.on('end', resolve).resume();
    }),
});

export async function filesIn(bytes: Uint8Array) {
  checkFileCount(bytes);
  const zip = await JSZip.loadAsync(bytes).catch(() => Promise.reject(damaged()));
  return zip.file(VISIBLE_FILE).map(packed);
}

/** One ZIP file, ready to share. */
export async function zipOf(name: string, files: readonly { name: string; text: string }[]) {
  const zip = new JSZip();
  for (const file of files) zip.file(file.name, file.text);
  const bytes = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  return { name, mimeType: 'application/zip', bytes };
}
