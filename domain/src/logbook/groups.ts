import { ensureSorted, groupBy, type Comparator } from '../collections';
import { parentIdOf } from '../schema/fields';
import { isTombstone, type AnyRecord, type Change } from '../schema/records';
import type { Groups } from './logbook';

export const byParent = (changes: readonly Change[]) =>
  groupBy(changes, (change) => parentIdOf(change.id));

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

export function patchList<Item extends AnyRecord>(
  items: readonly Item[],
  changes: readonly Change[],
) {
  return Array.from(writeInto(new Map(items.map((item) => [item.id, item])), changes).values());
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
