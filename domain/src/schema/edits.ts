import type { Unit } from './athlete';
import { DEFAULT_DISPLAY, NO_REMINDER, STANDARD_RACKS } from './defaults';
import { differingParts, setAtOf, withSetAt, type Fields } from './parts';
import { isTombstone, type Change, type RecordType } from './records';
import type { SyncRecord } from './sync';
import { upgraded } from './upgrade';

interface Parting {
  /** What is read while there is no record, so that the first write sets only what differs. */
  unwritten?(id: string): Fields;
  /** Fields that make sense only together. Setting one sets them all. */
  together?: readonly string[];
  /** Fields whose members are added and removed one by one. */
  sets?: readonly string[];
  /** The field that gives the others their meaning. Versions that differ in it are never blended. */
  subject?: string;
}

/** The types whose fields merge separately. Any other record is one fact, and is written whole. */
const PARTINGS: Partial<Record<RecordType, Parting>> = {
  profile: {},
  display: { unwritten: () => DEFAULT_DISPLAY },
  reminder: { unwritten: () => NO_REMINDER, sets: ['days'] },
  rack: { unwritten: (id) => STANDARD_RACKS[id as Unit] },
  exercise: {},
  exerciseSetting: { unwritten: () => ({}) },
  program: {},
  workout: {},
  plannedExercise: { subject: 'exerciseId', together: ['scheme', 'weeks', 'rule'] },
  order: { sets: ['supersets'] },
  food: { together: ['kcal100', 'protein100', 'carbs100', 'fat100'] },
};

export function haveSameSubject(a: Change, b: Change) {
  const subject = PARTINGS[a.type]?.subject;
  return subject === undefined || (a as Fields)[subject] === (b as Fields)[subject];
}

/** Marks what onboarding writes, which must give way to whatever another device did first. */
export const asStarter = <Written extends Change>(change: Written) => ({
  ...change,
  starter: true,
});

/**
 * A starter's stamp lies in 1970, so it loses to every edit and deletion. It falls as time passes,
 * so of two starters the first stands.
 */
const starterStamp = (at: number) => Math.max(1, 2 ** 32 - Math.floor(at / 1_000));

/** `change` as it is stored when it is made to `held` at the time `at`, or `held` if it sets nothing. */
export function stampEdit(held: SyncRecord | undefined, change: Change, at: number): SyncRecord {
  if (!held && 'starter' in change)
    return withSetAt(change, { whole: starterStamp(at), parts: {} });

  const { starter: _untilEdited, ...fields } = upgraded(change) as Fields;
  const parting = PARTINGS[change.type];
  const before: Fields | undefined = held ? { ...upgraded(held) } : parting?.unwritten?.(change.id);
  const isWhole =
    isTombstone(change) || (held && (isTombstone(held) || !haveSameSubject(held, change)));
  if (!parting || !before || isWhole) return withSetAt(fields, { whole: at, parts: {} });

  const { together = [], sets } = parting;
  const differing = differingParts(before, fields, sets);
  if (held && differing.every((part) => part === 'starter')) return held;
  const set = differing.some((part) => together.includes(part))
    ? [...differing, ...together]
    : differing;
  const { whole, parts } = held ? setAtOf(held) : { whole: 0, parts: {} };
  return withSetAt(fields, {
    whole,
    parts: { ...parts, ...Object.fromEntries(set.map((part) => [part, at])) },
  });
}
