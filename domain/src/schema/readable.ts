import { z } from 'zod';
import { instant, LAST_INSTANT } from './fields';
import type { Fields } from './parts';
import {
  isTombstone,
  recordSchemas,
  removalOf,
  type Change,
  type RecordOf,
  type RecordType,
} from './records';

/*
 * A newer app may write a word that this one has in no list: another unit, goal or kind of set. The
 * smallest thing that can go is read as absent: a list's item, an optional field, or the record.
 * The stored record keeps the word, through this app's edits too.
 */

/** What a record that must not go is read with in place of an unknown word. */
const STAND_INS: { [Type in RecordType]?: Partial<RecordOf<Type>> } = {
  profile: { sex: 'male', goal: 'hypertrophy', level: 'intermediate', equipment: ['bodyweight'] },
  display: { style: 'matte', palette: 'sand', weightUnit: 'kg' },
  // Whatever was bought, it was not Free.
  entitlement: { tier: 'pro' },
  exercise: { muscle: 'other', equipment: 'other', loading: 'external' },
  // Both stay in the history, and neither decides a progression.
  session: { status: 'partial' },
  set: { kind: 'added' },
  foodEntry: { meal: 'snack' },
};

const UNKNOWN = Symbol('unknown');

/** Gives back the very value if it holds no unknown word. What is malformed is left to validation. */
type Reader = (value: unknown) => unknown;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function objectReader({ shape }: z.ZodObject, standIns: Fields = {}): Reader | undefined {
  const readers = Object.entries(shape).flatMap(([field, schema]) => {
    const read = readerOf(schema);
    return read ? { field, read } : [];
  });
  if (!readers.length) return undefined;
  return (value) => {
    if (typeof value !== 'object' || !value) return value;
    let fields = value as Fields;
    // Every set of the log passes here at launch, and iterators are slow on Hermes.
    for (let place = 0; place < readers.length; place++) {
      const { field, read } = readers[place] as (typeof readers)[number];
      const stored = fields[field];
      const own = stored === undefined ? stored : read(stored);
      if (own === stored) continue;
      if (own === UNKNOWN && !(field in standIns)) return UNKNOWN;
      fields = { ...fields, [field]: own === UNKNOWN ? standIns[field] : own };
    }
    return fields;
  };
}

const listReader =
  (read: Reader): Reader =>
  (value) => {
    if (!Array.isArray(value) || value.every((item) => read(item) === item)) return value;
    const known = value.map(read).filter((item) => item !== UNKNOWN);
    return known.length ? known : UNKNOWN;
  };

function variantReader({ def, options }: z.ZodDiscriminatedUnion): Reader {
  const variants = (options as readonly z.ZodObject[]).map((option) => ({
    tag: option.shape[def.discriminator] as z.ZodType,
    read: objectReader(option),
  }));
  return (value) => {
    const word = isFields(value) && value[def.discriminator];
    if (typeof word !== 'string') return value;
    const variant = variants.find(({ tag }) => tag.safeParse(word).success);
    return variant ? (variant.read?.(value) ?? value) : UNKNOWN;
  };
}

function readerOf(schema: unknown): Reader | undefined {
  // Release 1.0 stored any time at all, also one that has no date.
  if (schema === instant)
    return (value) => (typeof value === 'number' && value > LAST_INSTANT ? LAST_INSTANT : value);
  if (schema instanceof z.ZodEnum) {
    const words = new Set(schema.options);
    return (value) => (typeof value === 'string' && !words.has(value) ? UNKNOWN : value);
  }
  if (schema instanceof z.ZodObject) return objectReader(schema);
  if (schema instanceof z.ZodDiscriminatedUnion) return variantReader(schema);
  if (schema instanceof z.ZodArray) {
    const read = readerOf(schema.element);
    return read && listReader(read);
  }
  if (!(schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)) return undefined;
  const read = readerOf(schema.unwrap());
  const absent = schema instanceof z.ZodNullable ? null : undefined;
  return (
    read &&
    ((value) => {
      const own = read(value);
      return own === UNKNOWN ? absent : own;
    })
  );
}

const READERS = new Map(
  Object.entries(recordSchemas).map(([type, schema]) => [
    type,
    objectReader(schema, STAND_INS[type as RecordType]),
  ]),
);

/** The record in words that this version knows, or a tombstone if there are none for it. */
export function readable(change: Change): Change {
  const read = READERS.get(change.type)?.(change) ?? change;
  return read === UNKNOWN ? removalOf(change) : (read as Change);
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** `edited`, with what was `stored` wherever the edit left what had been `read` of it alone. */
function restored(stored: unknown, read: unknown, edited: unknown): unknown {
  if (stored === read) return edited;
  if (isSame(read, edited)) return stored;
  if (isFields(stored) && isFields(read) && isFields(edited)) {
    const fields = Object.keys({ ...edited, ...stored });
    return Object.fromEntries(
      fields
        .map((field) => [field, restored(stored[field], read[field], edited[field])] as const)
        .filter(([, value]) => value !== undefined),
    );
  }
  if (!Array.isArray(stored) || !Array.isArray(read) || !Array.isArray(edited)) return edited;
  if (stored.length !== read.length)
    return [
      ...edited,
      ...stored.filter((item) => typeof item === 'string' && !read.includes(item)),
    ];
  return edited.map((item, place) => {
    const moved = read.findIndex((other) => isSame(other, item));
    if (moved >= 0) return stored[moved];
    return edited.length === read.length ? restored(stored[place], read[place], item) : item;
  });
}

/** An edit of `held`, with the unknown words that it never saw put back. */
export function keepingUnknownWords(held: Change, edited: Change) {
  const read = readable(held);
  return isTombstone(read) || isTombstone(edited)
    ? edited
    : (restored(held, read, edited) as Change);
}
