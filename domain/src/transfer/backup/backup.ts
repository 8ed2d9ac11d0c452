import { z } from 'zod';
import type { LocalDate } from '../../calendar';
import { localDate } from '../../schema/fields';
import { readable } from '../../schema/readable';
import { isTombstone, recordSchemas, type RecordType } from '../../schema/records';
import { envelope, type SyncRecord } from '../../schema/sync';
import { upgraded } from '../../schema/upgrade';
import { checkLimit, MEGABYTE } from '../files/limits';
import { zipOf } from '../files/zip';
import { UnreadableFile } from '../reading';

/** An account's records as they are synced, whatever their type. */
export interface Backup {
  date: LocalDate;
  records: SyncRecord[];
  /** The lines that this version cannot take as a record. */
  badLines: number[];
}

const FORMAT = 'training-backup';
const VERSION = 1;
export const BACKUP_FILE = /\.jsonl$/i;

/** The first line. Each line after it is a record. */
const heading = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  date: localDate,
  records: z.int(),
});

/** The store gives a tier and the server writes reports, so neither can come from a file. */
const GRANTED_TYPES: ReadonlySet<string> = new Set<RecordType>(['entitlement', 'report']);

/** Of what was deleted, only a used free session still matters. */
const belongsInBackup = (record: SyncRecord) =>
  !GRANTED_TYPES.has(record.type) &&
  (!isTombstone(record) || (record.type === 'session' && record.countsTowardLimit === true));

export function backupArchive(held: readonly SyncRecord[], date: LocalDate) {
  const records = held.filter(belongsInBackup);
  const lines = [{ format: FORMAT, version: VERSION, date, records: records.length }, ...records];
  const text = lines.map((line) => `${JSON.stringify(line)}\n`).join('');
  return zipOf(`${FORMAT}-${date}.zip`, [{ name: `${FORMAT}-${date}.jsonl`, text }]);
}

export const isBackupText = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, 50)).includes(`"${FORMAT}"`);

function jsonIn(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

function headingIn(line: string) {
  const { data } = heading.safeParse(jsonIn(line));
  if (!data) throw new UnreadableFile('The file is not a backup of this app.');
  if (data.version > VERSION)
    throw new UnreadableFile('A newer version of the app made this backup. Update the app.');
  checkLimit('backupRecords', data.records);
  return data;
}

/** The line is kept as it came, with the fields and types that only a newer version knows. */
function recordIn(line: string) {
  const record = jsonIn(line) as SyncRecord;
  if (!envelope.safeParse(record).success) return undefined;
  const read = readable(record);
  if (isTombstone(read) || !Object.hasOwn(recordSchemas, read.type)) return record;
  return recordSchemas[read.type].safeParse(upgraded(read)).success ? record : undefined;
}

/** Reads a backup piece by piece, so that its text is never held whole. */
export function backupReader() {
  const decoder = new TextDecoder();
  const [records, badLines]: [SyncRecord[], number[]] = [[], []];
  let head: z.infer<typeof heading> | undefined;
  let [size, lines, entries, unfinished] = [0, 0, 0, ''];

  function readLine(line: string) {
    checkLimit('backupRecords', lines++);
    if (!line.trim()) return;
    if (!head) {
      head = headingIn(line);
      return;
    }
    entries++;
    const record = recordIn(line);
    if (!record) badLines.push(lines);
    else if (belongsInBackup(record)) records.push(record);
  }

  return {
    take: (piece: Uint8Array) => {
      checkLimit('backupMegabytes', (size += piece.length) / MEGABYTE);
      const parts = (unfinished + decoder.decode(piece, { stream: true })).split('\n');
      unfinished = parts.pop() ?? '';
      checkLimit('lineLength', unfinished.length);
      parts.forEach(readLine);
    },
    finish(): Backup {
      readLine(unfinished);
      // Restoring replaces the program, which half a backup must not do.
      if (!head || entries < head.records)
        throw new UnreadableFile('The backup is cut short. Copy or download it again.');
      return { date: head.date, records, badLines };
    },
  };
}
