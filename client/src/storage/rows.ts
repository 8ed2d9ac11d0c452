import type { SyncRecord } from '@tracker/domain/schema/sync';

type Fields = Record<string, unknown>;

/** A whole record in a list of one, or the fields in which it differs from the record before. */
export type Row = [Fields] | Fields;

/** The fields that differ, unless the two differ in their keys or in the order of those. */
function differenceOf(before: Fields, record: Fields) {
  const keysBefore = Object.keys(before);
  const keys = Object.keys(record);
  if (keys.length !== keysBefore.length) return undefined;
  const difference: Fields = {};
  for (let index = 0; index < keys.length; index++) {
    const key = keys[index] as string;
    const value = record[key];
    if (key !== keysBefore[index] || key === '__proto__') return undefined;
    if (value === before[key]) continue;
    if (value === undefined) return undefined;
    if (before[key] === undefined) return undefined;
    difference[key] = value;
  }
  return difference;
}

/** One set is much like the last, so this takes a third of the room, and less time to parse. */
export const toRows = (records: readonly SyncRecord[]) =>
  records.map((record, index): Row => {
    const before = records[index - 1];
    const fields: Fields = { ...record };
    return (before && differenceOf({ ...before }, fields)) ?? [fields];
  });

const isRecord = (fields: Fields | undefined): fields is Fields & SyncRecord =>
  typeof fields?.type === 'string' &&
  typeof fields.id === 'string' &&
  typeof fields.updatedAt === 'number';

export function fromRows(rows: readonly Row[]) {
  let record: Fields | undefined;
  return rows.map((row): SyncRecord => {
    record = Array.isArray(row) ? row[0] : { ...record, ...row };
    if (!isRecord(record)) throw new TypeError('A stored row is not a record');
    return record;
  });
}
