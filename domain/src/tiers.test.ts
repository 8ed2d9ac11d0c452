import { expect, test } from 'vitest';
import { logbookOf, session, tier } from '../test/builders';
import { FEATURE_TIERS, mayUse, sessionsLeft } from './tiers';

const featuresAt = (entitlement, now) =>
  Object.keys(FEATURE_TIERS).filter((feature) => mayUse(logbookOf(entitlement), feature, now));

test('each tier has its features until it expires', () => {
  expect(featuresAt([], 0)).toEqual([]);
  expect(featuresAt(tier('pro'), 0)).toEqual([
    'unlimitedSessions',
    'progression',
    'charts',
    'nutrition',
    'monthlyReport',
  ]);
  expect(featuresAt(tier('elite', 1000), 999)).toHaveLength(7);
  expect(featuresAt(tier('elite', 1000), 1000)).toEqual([]);
});

test('completed, partial and deleted sessions use up the free limit, and no others', () => {
  const free = [
    session('2027-01-01', [], { countsTowardLimit: false }),
    session('2027-01-02', [], { status: 'active' }),
    { type: 'session', id: 'discarded', deleted: true },
  ];
  const counted = [
    session('2027-01-03', []),
    session('2027-01-04', [], { status: 'partial' }),
    { type: 'session', id: 'deleted', deleted: true, countsTowardLimit: true },
  ];
  expect(sessionsLeft(logbookOf(...free), 0)).toBe(3);
  expect(sessionsLeft(logbookOf(...free, ...counted), 0)).toBe(0);
  expect(sessionsLeft(logbookOf(...counted, tier('pro')), 0)).toBe(Infinity);
});
