import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stampEdit } from './edits';
import { mergeRecords } from './merge';

const first = { type: 'reminder', id: 'reminder', days: [1], time: '18:00', updatedAt: 1 };
const edit = fc.record(
  {
    days: fc.subarray([0, 1, 2]),
    time: fc.constantFrom('07:00', '18:00'),
    sound: fc.constantFrom('bell', undefined),
  },
  { requiredKeys: [] },
);
const version = fc
  .array(fc.tuple(edit, fc.integer({ min: 1, max: 3 })), { maxLength: 3 })
  .map((edits) =>
    edits.reduce(
      (held, [own, gap]) => stampEdit(held, { ...held, ...own }, held.updatedAt + gap),
      first,
    ),
  );

test('versions merge to the same record in any order, however often they arrive', () => {
  const property = fc.property(version, version, version, (a, b, c) => {
    const merged = [a, b, c].reduce(mergeRecords);
    expect([c, b, a].reduce(mergeRecords)).toEqual(merged);
    expect([b, a, merged, c, a].reduce(mergeRecords)).toEqual(merged);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('an app that keeps no list of parts still gets its edit through', () => {
  const held = stampEdit(first, { ...first, time: '07:00' }, 5);
  const edited = { ...held, time: '06:00', days: [3], updatedAt: 6 };
  expect(mergeRecords(held, edited)).toBe(edited);
});

test.each([null, 'x', { whole: 1, parts: { id: 9, 'time/x': 'soon' } }])(
  'a list of parts that reads %j counts as none',
  (setAt) => {
    const incoming = { ...first, time: '07:00', updatedAt: 9, setAt };
    expect(mergeRecords(first, incoming)).toBe(incoming);
  },
);

test('merging cannot grow a record past the limit', () => {
  const [a, b] = ['a', 'b'].map((field, index) =>
    stampEdit(first, { ...first, [field]: 'x'.repeat(20_000) }, 2 + index),
  );
  expect(mergeRecords(a, b)).toBe(b);
});
