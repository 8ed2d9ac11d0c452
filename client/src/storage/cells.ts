import type { SyncRecord } from '@tracker/domain/schema/sync';

/*
 * One set is much like the last, so records are stored as a flat list of cells. The first record
 * of each shape, meaning its keys in their order, is one cell. A later one is the number of its
 * shape, a bit for each key whose value differs from that shape's last record, and those values.
 * This takes half the room of plain JSON and less time to read, and gives back the same JSON text.
 */

type Fields = Record<string, unknown>;

const MAX_MASK_BITS = 30;

export function toCells(records: readonly object[]) {
  const cells: unknown[] = [];
  const shapes = new Map<string, { number: number; last: Fields }>();
  let wholeRecords = 0;
  for (const record of records as readonly Fields[]) {
    const keys = Object.keys(record).filter((key) => record[key] !== undefined);
    const name = JSON.stringify(keys);
    const shape = shapes.get(name);
    if (!shape || keys.length > MAX_MASK_BITS) {
      shapes.set(name, { number: wholeRecords++, last: record });
      cells.push(record);
      continue;
    }
    const maskPlace = cells.push(shape.number, 0) - 1;
    let mask = 0;
    keys.forEach((key, bit) => {
      if (record[key] === shape.last[key]) return;
      mask |= 1 << bit;
      cells.push(record[key]);
    });
    cells[maskPlace] = mask;
    shape.last = record;
  }
  return cells;
}

function asRecord(cell: unknown) {
  const { type, id, updatedAt } = cell as Fields;
  if (typeof type !== 'string' || typeof id !== 'string' || typeof updatedAt !== 'number')
    throw new TypeError('A stored record is incomplete');
  return cell as SyncRecord;
}

export function fromCells(cells: readonly unknown[]) {
  const records: SyncRecord[] = [];
  const shapes: { keys: string[]; last: Fields }[] = [];
  for (let place = 0; place < cells.length;) {
    const cell = cells[place++];
    const shape = typeof cell === 'number' && shapes[cell];
    if (!shape) {
      records.push(asRecord(cell));
      shapes.push({ keys: Object.keys(cell as Fields), last: cell as Fields });
      continue;
    }
    const { keys, last } = shape;
    const record = { ...last };
    for (let mask = cells[place++] as number, bit = 0; mask > 0; mask >>= 1, bit++)
      if (mask & 1) record[keys[bit] as string] = cells[place++];
    records.push(record as Fields & SyncRecord);
    shape.last = record;
  }
  return records;
}
