import { formatNumber } from '../../wording/numbers';
import { UnreadableFile } from '../reading';

/**
 * The most that a file may hold, so that a phone can hold what is read from it. The busiest real log
 * gains 4,700 lines a year, so each is above fifty years of training.
 */
export const LIMITS = {
  csvMegabytes: 50,
  backupMegabytes: 200,
  lines: 300_000,
  lineLength: 50_000,
  sessions: 30_000,
  exercises: 3_000,
  backupRecords: 600_000,
  filesInZip: 100,
};

type Limit = keyof typeof LIMITS;

const EXCESSES: Record<Limit, string> = {
  csvMegabytes: 'The file is larger than # MB.',
  backupMegabytes: 'The backup is larger than # MB.',
  lines: 'The file has more than # lines.',
  lineLength: 'The file has a line of more than # characters.',
  sessions: 'The file has more than # sessions.',
  exercises: 'The file has more than # different exercises.',
  backupRecords: 'The backup has more than # records.',
  filesInZip: 'The ZIP file holds more than # files.',
};

export const MEGABYTE = 1_000_000;

export function checkLimit(limit: Limit, amount: number) {
  if (amount > LIMITS[limit])
    throw new UnreadableFile(EXCESSES[limit].replace('#', formatNumber(LIMITS[limit])));
}
