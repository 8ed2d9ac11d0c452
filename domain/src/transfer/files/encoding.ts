import { UnreadableFile } from '../reading';

const CHUNK = 8192;
/** Bytes that are something else in Windows-1252 than in the code page they probably came from. */
const NOT_WESTERN = /[\0\x81\x8a\x8c-\x90\x9a-\x9fÐÝÞðýþ]|[\x80-\xff]{3}|[ÂÃ][\x80-\xbf]/;

/** By hand, since the phone's `TextDecoder` knows only UTF-8. */
function charactersOf(codes: Uint8Array | Uint16Array) {
  let text = '';
  for (let at = 0; at < codes.length; at += CHUNK)
    text += String.fromCharCode(...codes.subarray(at, at + CHUNK));
  return text;
}

function fromUtf16({ buffer, byteOffset, length }: Uint8Array, isLittleEndian: boolean) {
  const view = new DataView(buffer, byteOffset, length);
  const codes = new Uint16Array(Math.floor(length / 2));
  return charactersOf(codes.map((_, at) => view.getUint16(2 * at, isLittleEndian)));
}

function fromWestern(bytes: Uint8Array) {
  const text = charactersOf(bytes);
  if (NOT_WESTERN.test(text))
    throw new UnreadableFile('The file is not UTF-8 text. Save it as CSV UTF-8 and try again.');
  return text.replace(/[\x91\x92]/g, '’').replace(/[\x96\x97]/g, '-');
}

/** UTF-8 as the apps write it, or what Excel saves as "Unicode Text" and, in the West, as "CSV". */
export function textOf(bytes: Uint8Array) {
  const [first, second] = bytes;
  if (first === 0xff && second === 0xfe) return fromUtf16(bytes, true);
  if (first === 0xfe && second === 0xff) return fromUtf16(bytes, false);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return fromWestern(bytes);
  }
}
