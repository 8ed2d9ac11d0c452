import { z } from 'zod';
import { compareText } from '../collections';
import { writeStamp } from './fields';
import type { SyncRecord } from './sync';

/*
 * A record is made of parts that are set separately: each field, or each member of a field that is a
 * set, named `field/member`. Its `setAt` tells when it was last written whole, and when each part
 * was set since. Two versions are blended part by part.
 */

const setAt = z.object({ whole: writeStamp, parts: z.record(z.string(), writeStamp) });

export type SetAt = z.infer<typeof setAt>;
export type Fields = Readonly<Record<string, unknown>>;

const NOT_PARTS = ['type', 'id', 'updatedAt', 'setAt'];

const latestOf = ({ whole, parts }: SetAt) => Math.max(whole, ...Object.values(parts));

/** A record that lists no parts, or was written since by an app that keeps no list, was set whole. */
export function setAtOf(record: SyncRecord): SetAt {
  const listed = 'setAt' in record ? setAt.safeParse(record.setAt).data : undefined;
  return listed && latestOf(listed) === record.updatedAt
    ? listed
    : { whole: record.updatedAt, parts: {} };
}

export function withSetAt(fields: object, stamps: SetAt) {
  const { setAt: _before, ...rest } = fields as Fields;
  const parts = Object.entries(stamps.parts)
    .filter(([, at]) => at > stamps.whole)
    .sort(([a], [b]) => compareText(a, b));
  const listed = parts.length > 0 && { setAt: { ...stamps, parts: Object.fromEntries(parts) } };
  return { ...rest, updatedAt: latestOf(stamps), ...listed } as SyncRecord;
}

/** The record as if nothing in it had been set after `at`. */
export function setNoLaterThan(record: SyncRecord, at: number) {
  const { whole, parts } = setAtOf(record);
  const capped = Object.entries(parts).map(([part, own]) => [part, Math.min(own, at)] as const);
  return withSetAt(record, { whole: Math.min(whole, at), parts: Object.fromEntries(capped) });
}

const membersOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

function split(part: string): [field: string, member?: string] {
  const slash = part.indexOf('/');
  return slash < 0 ? [part] : [part.slice(0, slash), part.slice(slash + 1)];
}

function valueOf(record: object, part: string) {
  const [field, member] = split(part);
  const value = Object.hasOwn(record, field) ? (record as Fields)[field] : undefined;
  return member === undefined ? value : membersOf(value).find((own) => String(own) === member);
}

const textOf = (record: object, part: string) => JSON.stringify(valueOf(record, part)) ?? '';

/** The parts in which two versions differ. `sets` names the fields whose members are parts. */
export function differingParts(a: object, b: object, sets: readonly string[] = []) {
  const partsOf = (record: object) =>
    Object.keys(record)
      .filter((field) => !NOT_PARTS.includes(field))
      .flatMap((field) =>
        sets.includes(field)
          ? membersOf(valueOf(record, field)).map((own) => `${field}/${own}`)
          : field,
      );
  return [...new Set([...partsOf(a), ...partsOf(b)])].filter(
    (part) => textOf(a, part) !== textOf(b, part),
  );
}

function withPartOf(source: object, part: string, record: Fields): Fields {
  const [field, member] = split(part);
  const value = valueOf(source, part);
  if (member === undefined) {
    const { [field]: _before, ...others } = record;
    return value === undefined ? others : { ...record, [field]: value };
  }
  const others = membersOf(record[field]).filter((own) => String(own) !== member);
  const members = value === undefined ? others : [...others, value];
  return { ...record, [field]: members.sort((a, b) => compareText(String(a), String(b))) };
}

/** The parts that `other` set later than `record` did. A tie goes to the greater JSON text. */
export function newerParts(other: SyncRecord, record: SyncRecord) {
  const { whole, parts } = setAtOf(record);
  return Object.entries(setAtOf(other).parts).filter(([part, at]) => {
    const own = Object.hasOwn(parts, part) ? parts[part] : undefined;
    if (NOT_PARTS.includes(split(part)[0])) return false;
    return at === own ? textOf(other, part) > textOf(record, part) : at > (own ?? whole);
  });
}

/** `record` with every part that `other` set later. */
export function blend(record: SyncRecord, other: SyncRecord) {
  const newer = newerParts(other, record);
  if (!newer.length) return record;
  const { whole, parts } = setAtOf(record);
  return withSetAt(
    newer.reduce((fields, [part]) => withPartOf(other, part, fields), { ...record } as Fields),
    { whole, parts: { ...parts, ...Object.fromEntries(newer) } },
  );
}
