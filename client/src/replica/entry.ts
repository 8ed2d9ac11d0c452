import { removalOf, type RecordKey } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';

/** A record as this device holds it, with what the server has said of it. */
export type Entry =
  | { record: SyncRecord; state: 'sent' | 'unsent' }
  | { record: SyncRecord; state: 'refused'; reason: string };

export const sent = (record: SyncRecord): Entry => ({ record, state: 'sent' });
export const unsent = (record: SyncRecord): Entry => ({ record, state: 'unsent' });

/** Stands in for a record whose local version is given up, until the server's is fetched again. */
export const forgotten = (key: RecordKey) => sent({ ...removalOf(key), updatedAt: 0 });

export const keyOf = ({ type, id }: RecordKey) => `${type}/${id}`;
