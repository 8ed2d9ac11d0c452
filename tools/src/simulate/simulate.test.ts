import { recordSchemas } from '@tracker/domain/schema/records';
import { expect, test } from 'vitest';
import { simulateAthlete } from './athlete';
import { compare, meetsTargets } from './compare';
import { LIFTERS } from './lifters';

test('the coach halves the misses of a stuck lifter, at little cost', () => {
  const comparison = compare(LIFTERS.stuck, 1);
  expect(meetsTargets(comparison)).toBe(true);
});

test('a seed always gives the same athlete, whose records the server would take', () => {
  const recordsOf = (seed: number) =>
    simulateAthlete({
      lifter: LIFTERS.steady,
      seed,
      first: '2026-01-05',
      last: '2026-02-01',
      dailyLife: true,
    }).records;
  const records = recordsOf(1);
  for (const record of records) recordSchemas[record.type].parse(record);
  expect(records.map(({ type }) => type)).toEqual(
    expect.arrayContaining(['session', 'set', 'decision', 'foodEntry', 'weighIn']),
  );
  expect(recordsOf(1)).toEqual(records);
  expect(recordsOf(2)).not.toEqual(records);
});
