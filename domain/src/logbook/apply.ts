import { compareText, groupBy } from '../collections';
import { readable } from '../schema/readable';
import { isTombstone, type AnyRecord, type Change } from '../schema/records';
import type { SetLog } from '../schema/session';
import { upgraded, UPGRADED_TYPES } from '../schema/upgrade';
import { assemble, fileSessions } from './file-sessions';
import { patchGroups, patchList, writeInto } from './groups';
import { EMPTY_LOGBOOK, type Logbook, type Tables } from './logbook';

function patchTables(tables: Tables, byType: ReadonlyMap<string, Change[]>): Tables {
  let patched = tables;
  for (const [type, table] of Object.entries(tables)) {
    const changes = byType.get(type);
    if (changes)
      patched = { ...patched, [type]: writeInto(new Map<string, AnyRecord>(table), changes) };
  }
  return patched;
}

function readByType(changes: readonly Change[]) {
  const byType = groupBy(changes.map(readable), (change) => change.type);
  for (const type of UPGRADED_TYPES)
    byType.get(type)?.forEach((own, at, all) => (all[at] = upgraded(own)));
  return byType;
}

/** The logbook after `changes`, of which the last for a record stands. Unknown types are passed over. */
export function applyChanges(logbook: Logbook, changes: readonly Change[]): Logbook {
  const byType = readByType(changes);
  return {
    ...fileSessions(logbook, byType.get('session'), byType.get('set')),
    tables: patchTables(logbook.tables, byType),
    meals: patchGroups(
      logbook.meals,
      byType.get('foodEntry'),
      (a, b) => a.loggedAt - b.loggedAt || compareText(a.id, b.id),
    ),
    decisions: patchGroups(
      logbook.decisions,
      byType.get('decision'),
      (a, b) => a.decidedAt - b.decidedAt || compareText(a.id, b.id),
    ),
  };
}

export const buildLogbook = (records: readonly Change[]) => applyChanges(EMPTY_LOGBOOK, records);

/** One session's records as the history would hold them. Nothing if it is open or deleted. */
export function finishedSessionOf(records: readonly Change[]) {
  const byType = readByType(records);
  const session = byType.get('session')?.[0];
  return session?.type !== 'session' || isTombstone(session) || session.status === 'active'
    ? undefined
    : assemble(session, patchList<SetLog>([], byType.get('set') ?? []));
}
