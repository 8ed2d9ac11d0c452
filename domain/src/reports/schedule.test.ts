import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { tier } from '../../test/builders';
import { DAY_MS, momentAt } from '../calendar';
import { reportsOwed } from './schedule';

const START = Date.parse('2027-01-06T12:00Z');
const subscriber = (fields = {}) => ({
  entitlement: tier('elite'),
  since: START,
  timeZone: 'UTC',
  ...fields,
});
const firstDays = (...query) => reportsOwed(...query).periods.map(({ first }) => first);

describe('the reports that a subscriber is owed', () => {
  it('are due at local midnight across a clock change', () => {
    const { next } = reportsOwed(
      'week',
      subscriber({ timeZone: 'Europe/Berlin' }),
      Date.parse('2027-03-24'),
    );
    expect(next).toEqual({ first: '2027-03-22', dueAt: Date.parse('2027-03-28T22:00Z') });
  });

  it('include no period that ends just as the tier does', () => {
    const lapsing = subscriber({ entitlement: tier('elite', Date.parse('2027-01-11')) });
    expect(reportsOwed('week', lapsing, START + 30 * DAY_MS)).toEqual({
      periods: [{ kind: 'week', first: '2026-12-28', last: '2027-01-03' }],
    });
  });

  it('reach back at most a year, whatever a device’s clock said', () => {
    expect(firstDays('month', subscriber({ since: 0 }), START)).toHaveLength(13);
  });

  it('are the same however often the server looks', () => {
    const zones = fc.constantFrom(
      'Pacific/Kiritimati',
      'America/Santiago',
      'Asia/Kathmandu',
      'Europe/London',
    );
    fc.assert(
      fc.property(
        zones,
        fc.constantFrom('week', 'month'),
        fc.array(fc.nat(30 * DAY_MS), { maxLength: 10 }),
        (timeZone, kind, steps) => {
          const athlete = subscriber({ timeZone });
          const seen = [];
          let [now, resumeFrom] = [START, undefined];
          for (const step of [0, ...steps]) {
            now += step;
            const { periods, next } = reportsOwed(kind, athlete, now, resumeFrom);
            seen.push(...periods.map(({ first }) => first));
            resumeFrom = next.first;
            expect(next.dueAt).toBeGreaterThan(now);
            expect(
              momentAt(next.dueAt - 1, timeZone).date < momentAt(next.dueAt, timeZone).date,
            ).toBe(true);
          }
          expect(seen).toEqual(firstDays(kind, athlete, now));
        },
      ),
    );
  });
});
