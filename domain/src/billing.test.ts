import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterCancel, afterPurchase, afterRestore, isTrialEligible } from './billing';
import { DAY_MS } from './calendar';
import { TIERS } from './schema/athlete';
import { NO_ENTITLEMENT, tierAt } from './tiers';

const NOW = Date.parse('2027-01-04T17:00Z');
const trial = afterPurchase(NO_ENTITLEMENT, 'elite', NOW);

test('a first purchase is a trial of exactly seven days', () => {
  expect(tierAt(trial, NOW + 7 * DAY_MS - 1)).toBe('elite');
  expect(tierAt(trial, NOW + 7 * DAY_MS)).toBe('free');
});

test('the trial is offered once, and never to a subscriber', () => {
  expect(isTrialEligible(NO_ENTITLEMENT)).toBe(true);
  expect(isTrialEligible(trial)).toBe(false);
  expect(isTrialEligible({ ...NO_ENTITLEMENT, tier: 'pro' })).toBe(false);
  expect(afterPurchase(trial, 'pro', NOW + DAY_MS)).toMatchObject({ tier: 'pro', expiresAt: null });
});

test('a restore brings back a running purchase, and not an ended trial', () => {
  expect(afterRestore(NO_ENTITLEMENT, trial, NOW)).toEqual(trial);
  expect(afterRestore(NO_ENTITLEMENT, trial, NOW + 8 * DAY_MS)).toBeUndefined();
  expect(afterRestore(trial, { ...trial, expiresAt: null }, NOW)?.expiresAt).toBeNull();
});

test('a restore confirms a purchase that the account already holds', () => {
  expect(afterRestore(trial, trial, NOW)).toEqual(trial);
});

test('a cancelled subscription is over, until it is bought again', () => {
  const cancelled = afterCancel(afterPurchase(trial, 'pro', NOW), NOW + DAY_MS);
  expect(tierAt(cancelled, NOW + DAY_MS)).toBe('free');
  expect(afterPurchase(cancelled, 'pro', NOW + DAY_MS)).toEqual({
    ...trial,
    tier: 'pro',
    expiresAt: null,
  });
});

test('a restore never lowers the tier or gives the trial back', () => {
  const entitlement = fc.record({
    type: fc.constant('entitlement' as const),
    id: fc.constant('entitlement' as const),
    tier: fc.constantFrom(...TIERS),
    trialUsed: fc.boolean(),
    expiresAt: fc.constantFrom(null, NOW - 1, NOW, NOW + DAY_MS),
  });
  const rank = (held) => TIERS.indexOf(tierAt(held, NOW));
  fc.assert(
    fc.property(entitlement, entitlement, (held, bought) => {
      const after = afterRestore(held, bought, NOW) ?? held;
      expect(rank(after)).toBe(Math.max(rank(held), rank(bought)));
      expect(after.trialUsed || !held.trialUsed).toBe(true);
    }),
  );
});
