import { compareText, groupBy } from '../collections';
import { readable } from '../schema/readable';
import type { AnyRecord, Change } from '../schema/records';
import { upgraded, UPGRADED_TYPES } from '../schema/upgrade';
import { fileSessions } from './file-sessions';
import { patchGroups, writeInto } from './groups';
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

/** The logbook after `changes`, of which the last for a record stands. Unknown types are passed over. */
export function applyChanges(logbook: Logbook, changes: readonly Change[]): Logbook {
  const byType = groupBy(changes.map(readable), (change) => change.type);
  for (const type of UPGRADED_TYPES)
    byType.get(type)?.forEach((own, at, all) => (all[at] = upgraded(own)));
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
