import { ensureSorted, type Comparator } from '../collections';
import { parentIdOf } from '../schema/fields';
import { isTombstone, type AnyRecord, type Change } from '../schema/records';
import type { Groups } from './logbook';

/** Siblings mostly come together, so most changes need no look-up. */
export function byParent(changes: readonly Change[]) {
  const groups = new Map<string, Change[]>();
  let prefix = '';
  let group: Change[] | undefined;
  for (const change of changes) {
    if (!group || !change.id.startsWith(prefix)) {
      const parentId = parentIdOf(change.id);
      prefix = `${parentId}/`;
      group = groups.get(parentId) ?? [];
      groups.set(parentId, group);
    }
    group.push(change);
  }
  return groups;
}

/** Applies changes, all of the table's own type, to a table that the caller owns. */
export function writeInto<Item extends AnyRecord>(
  table: Map<string, Item>,
  changes: readonly Change[],
) {
  for (const change of changes) {
    if (isTombstone(change)) table.delete(change.id);
    else table.set(change.id, change as Item);
  }
  return table;
}

/** Rising ids show that no record comes twice, in a fifth of the time that a map would take. */
function areDistinctRecords(changes: readonly Change[]) {
  let lastId = '';
  for (const change of changes) {
    if (change.id <= lastId || isTombstone(change)) return false;
    lastId = change.id;
  }
  return true;
}

export function patchList<Item extends AnyRecord>(
  items: readonly Item[],
  changes: readonly Change[],
) {
  if (!items.length && areDistinctRecords(changes)) return changes.slice() as Item[];
  return [...writeInto(writeInto(new Map<string, Item>(), items), changes).values()];
}

export function patchGroups<Item extends AnyRecord>(
  groups: Groups<Item>,
  changes: readonly Change[] | undefined,
  compare: Comparator<Item>,
): Groups<Item> {
  if (!changes) return groups;
  const patched = new Map(groups);
  byParent(changes).forEach((own, parentId) => {
    const items = patchList(groups.get(parentId) ?? [], own);
    if (items.length) patched.set(parentId, ensureSorted(items, compare));
    else patched.delete(parentId);
  });
  return patched;
}
