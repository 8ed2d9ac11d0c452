import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fromCells, toCells } from './cells';

const key = fc.constantFrom('a', 'b', 'c', '0', '__proto__');
const value = fc.oneof(fc.constantFrom(undefined, null, 0, 1, 'x'), fc.jsonValue({ maxDepth: 2 }));
const record = fc
  .tuple(fc.constantFrom('a', 'b'), fc.array(fc.tuple(key, value), { maxLength: 2 }))
  .map(([id, fields]) =>
    Object.fromEntries([['type', 'set'], ['id', id], ...fields, ['updatedAt', 1]]),
  );

it('gives back any records as the same JSON text, by which ties are broken', () => {
  fc.assert(
    fc.property(fc.array(record, { minLength: 8 }), (records) => {
      const read = fromCells(JSON.parse(JSON.stringify(toCells(records))));
      expect(JSON.stringify(read)).toBe(JSON.stringify(records));
    }),
    { numRuns: 2_000 },
  );
});

const first = { type: 'weighIn', id: '2027-01-04', weightKg: 80, updatedAt: 1 };

it('stores only what differs from the last record of the same shape', () => {
  expect(toCells([first, { ...first, id: '2027-01-05' }])).toEqual([first, 0, 0b10, '2027-01-05']);
});

it('keeps records that have more keys than a mask has bits', () => {
  const wide = (value: number) => ({
    ...first,
    ...Object.fromEntries(Array.from({ length: 40 }, (_, key) => [`k${key}`, value])),
  });
  const records = [wide(1), wide(2), first, { ...first, weightKg: 81 }];
  expect(fromCells(toCells(records))).toEqual(records);
});
