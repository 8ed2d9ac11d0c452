import { applyChanges } from '../logbook/apply';
import { findSession } from '../logbook/find';
import type { Logbook } from '../logbook/logbook';
import { allSets } from '../logbook/sets';
import type { Change } from '../schema/records';
import type { SetLog } from '../schema/session';
import { settleLight } from './targets/light-day';
import { settleShort } from './targets/short-of-time';

// A command writes only what the athlete did or chose. What follows from that, the rows' targets and
// the marks that say how the day counts, is worked out here after every change. So no command has to
// know of another, and the order in which they come does not matter.

/** A set that was just taken back keeps what was lifted, also where its target has moved since. */
function keepingResult(row: SetLog, was: SetLog | undefined): SetLog {
  if (!was?.validated || row.validated || row.skipped) return row;
  const { weightKg, reps, seconds, meters } = was;
  return { ...row, weightKg, reps, seconds, meters, ownWeight: true };
}

/** One change for each record. */
export const lastOfEach = (changes: readonly Change[]) => [
  ...new Map(changes.map((change) => [`${change.type} ${change.id}`, change])).values(),
];

/** `changes` to a session, with all that follows from them. */
export function settled(logbook: Logbook, sessionId: string, changes: readonly Change[]): Change[] {
  const changed = applyChanges(logbook, changes);
  const logged = findSession(changed, sessionId);
  if (!logged) return [...changes];
  const { session } = logged;
  const performances = logged.performances.map((own) => settleShort(settleLight(changed, own)));

  const entries = session.entries.map((entry, place) => performances[place]?.entry ?? entry);
  const isSame = entries.every((entry, place) => entry === session.entries[place]);
  const written = new Set(allSets(logged));
  const before = findSession(logbook, sessionId);
  const earlier = new Map((before ? allSets(before) : []).map((set) => [set.id, set]));
  const rows = allSets({ session, performances })
    .filter((set) => !written.has(set))
    .map((set) => keepingResult(set, earlier.get(set.id)));

  return lastOfEach([...changes, ...(isSame ? [] : [{ ...session, entries }]), ...rows]);
}
