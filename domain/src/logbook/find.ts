import { parentIdOf } from '../schema/fields';
import { removalOf, type AnyRecord, type Change, type RecordKey } from '../schema/records';
import type { Logbook } from './logbook';
import { allSets } from './sets';

/** A session, open or finished. */
export const findSession = (logbook: Logbook, id: string) =>
  logbook.openSessions.get(id) ?? logbook.history.byId.get(id);

export function findRecord(logbook: Logbook, { type, id }: RecordKey): AnyRecord | undefined {
  const among = (records: readonly AnyRecord[] | undefined) =>
    records?.find((record) => record.id === id);
  switch (type) {
    case 'session':
      return findSession(logbook, id)?.session;
    case 'set': {
      const logged = findSession(logbook, parentIdOf(id));
      return among(logged ? allSets(logged) : logbook.straySets.get(parentIdOf(id)));
    }
    case 'foodEntry':
      return among(logbook.meals.get(parentIdOf(id)));
    case 'decision':
      return among(logbook.decisions.get(parentIdOf(id)));
    default:
      return logbook.tables[type].get(id);
  }
}

/** The changes that take `changes` back, given the logbook as it was before them. */
export const reversalOf = (logbook: Logbook, changes: readonly Change[]): Change[] =>
  changes.map((change) => findRecord(logbook, change) ?? removalOf(change));

/** Whether nothing has touched these records since `then`, so that a reversal would lose no later work. */
export const areUntouched = (then: Logbook, now: Logbook, keys: readonly RecordKey[]) =>
  keys.every((key) => findRecord(then, key) === findRecord(now, key));
