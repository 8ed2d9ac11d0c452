import type { LocalDate } from '@tracker/domain/calendar';
import { parentIdOf } from '@tracker/domain/schema/fields';
import type { RecordKey } from '@tracker/domain/schema/records';

const BUCKETS = 16;
const MONTH_LENGTH = 'YYYY-MM'.length;

function bucketOf(id: string) {
  let total = 0;
  for (let index = 0; index < id.length; index++) total += id.charCodeAt(index);
  return total % BUCKETS;
}

export const sessionShardOf = (sessionId: string) => `session/${sessionId}`;

/** A session shares a shard with its sets, so that no kill can part them. */
export function shardNameOf({ type, id }: RecordKey) {
  switch (type) {
    case 'set':
      return sessionShardOf(parentIdOf(id));
    case 'session':
      return sessionShardOf(id);
    case 'report':
      return `${type}/${id}`;
    case 'decision':
      return `${type}/${parentIdOf(id)}`;
    case 'foodEntry':
    case 'weighIn':
      return `${type}/${id.slice(0, MONTH_LENGTH)}`;
    default:
      return `${type}/${bucketOf(id)}`;
  }
}

/** Whether a shard holds the meals of a month that ended before `date`'s began. */
export const holdsMealsBefore = (name: string, date: LocalDate) =>
  name.startsWith('foodEntry/') && name < shardNameOf({ type: 'foodEntry', id: date });

export const holdsReport = (name: string) => name.startsWith('report/');
export const holdsSession = (name: string) => name.startsWith(sessionShardOf(''));
