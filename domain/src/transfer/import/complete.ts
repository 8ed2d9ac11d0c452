import { groupBy } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { LoggedSession, Performance } from '../../logbook/logbook';
import { isCountedInReps } from '../../logbook/sets';
import { MAX_SESSION_ENTRIES, type SessionEntry, type SetLog } from '../../schema/session';
import type { FoundSession } from '../reading';

/** Whether a pair was halved may have been answered otherwise then. */
const isSameSet = (found: SetLog) => (held: SetLog) =>
  held.index === found.index &&
  held.reps === found.reps &&
  [0.5, 1, 2].some((factor) => isSameWeight(held.weightKg, factor * found.weightKg));

/**
 * Which held exercise each of the file's is, by its sets: its name may have matched otherwise then,
 * and either side may have been edited since.
 */
function counterpartsOf({ performances }: LoggedSession, setsByKey: ReadonlyMap<string, SetLog[]>) {
  const counterparts = new Map<string, Performance>();
  const free = new Set(performances);
  const pairUp = (isCandidate: (held: Performance, first: SetLog) => boolean) =>
    setsByKey.forEach((sets, key) => {
      const [first] = sets;
      if (!first || counterparts.has(key)) return;
      const held = [...free].find(
        (one) => isCandidate(one, first) && sets.some((set) => one.sets.some(isSameSet(set))),
      );
      if (held && free.delete(held)) counterparts.set(key, held);
    });
  pairUp(({ entry }, { exerciseId }) => entry.exerciseId === exerciseId);
  pairUp(({ entry }, { entryKey }) => entry.key === entryKey);
  return counterparts;
}

/** Where an RPE of 8.5 was stored as one rep left. */
const withHalves = (found: readonly SetLog[], held: readonly SetLog[]) =>
  found.flatMap((set) => {
    const { repsLeft = 0 } = set;
    const stored = repsLeft % 1 ? held.find(isSameSet(set)) : undefined;
    return stored?.repsLeft === Math.floor(repsLeft) ? { ...stored, repsLeft } : [];
  });

/**
 * What a session lacks that was imported without its timed sets, notes, supersets and half-point
 * RPE: the session, and the sets to write. Whatever was changed or removed here stays so.
 */
export function completionOf(held: LoggedSession, found: FoundSession): FoundSession | undefined {
  if (held.session.importedWhole || !found.session.importedWhole) return undefined;
  const lifts = groupBy(found.sets.filter(isCountedInReps), ({ entryKey }) => entryKey);
  const counterparts = counterpartsOf(held, lifts);
  const heldKeys = new Set(held.performances.map(({ entry }) => entry.key));
  const timed = found.sets.filter((set) => !isCountedInReps(set) && !heldKeys.has(set.entryKey));
  const timedKeys = new Set(timed.map(({ entryKey }) => entryKey));
  const isKept = (entry: SessionEntry | undefined) =>
    entry !== undefined && (counterparts.has(entry.key) || timedKeys.has(entry.key));

  let hasGained = found.session.note !== undefined && held.session.note === undefined;
  const entries = found.session.entries.flatMap((entry, place, all): SessionEntry | [] => {
    if (!isKept(entry)) return [];
    const { note, linkedToNext, ...bare } = entry;
    const before = counterparts.get(entry.key)?.entry ?? bare;
    const after = {
      ...(note && { note }),
      ...(linkedToNext && isKept(all[place + 1]) && { linkedToNext }),
      ...before,
    };
    hasGained ||= Object.keys(after).length > Object.keys(before).length;
    return after;
  });
  const halves = [...counterparts].flatMap(([key, { sets }]) =>
    withHalves(lifts.get(key) ?? [], sets),
  );
  if (!hasGained && !timed.length && !halves.length) return undefined;

  const others = held.session.entries.filter(
    ({ key }) => !entries.some((entry) => entry.key === key),
  );
  const note = held.session.note ?? found.session.note;
  return {
    session: {
      ...held.session,
      ...(note !== undefined && { note }),
      importedWhole: true,
      entries: [...entries, ...others].slice(0, MAX_SESSION_ENTRIES),
    },
    sets: [...halves, ...timed],
  };
}
