import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { prescribed } from '../../test/builders';
import { liftLog, weekNumber, type LiftedDay } from '../../test/lift-history';
import { LOADINGS } from '../schema/exercise';
import { forecastNextSet, forecastOf } from './forecast';
import { lastDays } from './lift-log';
import { chanceOfEverySet } from './odds';

const fives = (kg: number, more = {}): LiftedDay => ({ kg, reps: [5, 5, 5], target: 5, ...more });
const RISING = [fives(95), fives(97.5), fives(100)];

const forecast = (days: LiftedDay[], weightKg: number, query = {}) =>
  forecastOf(liftLog(days, query), { weightKg, ...query });
const chance = (days: LiftedDay[], weightKg: number, reps: number, query = {}) =>
  forecast(days, weightKg, query).chanceOf(reps);

describe('forecast', () => {
  it('expects the target at the next step after three successes, and not at a leap', () => {
    expect(forecast(RISING, 102.5, { targetReps: 5 })).toMatchObject({ reps: 5, high: 5 });
    expect(chance(RISING, 102.5, 5)).toBeGreaterThan(0.75);
    expect(chance(RISING, 120, 5)).toBeLessThan(0.1);
    expect(chance(RISING, 100, 10)).toBeLessThan(0.1);
  });

  it('does not trust a leap after a log without targets either', () => {
    const free = RISING.map((day) => ({ ...day, target: undefined }));
    expect(forecast(free, 102.5).reps).toBe(5);
    expect(chance(free, 140, 5)).toBeLessThan(0.05);
  });

  it('expects a miss again at a stalled weight, and the target after a reset', () => {
    const stalled = Array(3).fill(fives(100, { reps: [3, 3, 2] }));
    expect(forecast(stalled, 100, { targetReps: 5 }).reps).toBe(3);
    expect(chance(stalled, 100, 5)).toBeLessThan(0.2);
    expect(chance(stalled, 90, 5)).toBeGreaterThan(0.8);
  });

  it('gives better odds the more reps were left, with or without targets', () => {
    for (const target of [5, undefined]) {
      const odds = [0, 2, 4].map((repsLeft) =>
        chance([fives(95), fives(97.5), fives(100, { repsLeft, target })], 105, 5),
      );
      expect(odds[1]).toBeGreaterThan(odds[0]);
      expect(odds[2]).toBeGreaterThan(odds[1]);
    }
  });

  it('says nothing with under three full days, or far from every weight lifted', () => {
    expect(forecast(RISING.slice(1), 102.5)).toBeUndefined();
    expect(
      forecast([...RISING.slice(1), fives(80, { adjustments: ['deload'] })], 100),
    ).toBeUndefined();
    expect(forecast(RISING, 160)).toBeUndefined();
    expect(forecast(RISING, 40)).toBeUndefined();
  });

  it('leaves out reduced days and days from the date on', () => {
    const query = { date: weekNumber(4) };
    const poor = fives(80, { reps: [2, 2] });
    const expected = chance(RISING, 102.5, 5, query);
    expect(chance([...RISING, { ...poor, adjustments: ['readiness'] }], 102.5, 5, query)).toBe(
      expected,
    );
    expect(chance([...RISING, { ...poor, week: 4 }], 102.5, 5, query)).toBe(expected);
    expect(chance([...RISING, poor], 102.5, 5, query)).toBeLessThan(expected);
  });

  it('reads only the last twelve days', () => {
    const after = (old: LiftedDay) => chance([old, ...Array(12).fill(fives(100))], 102.5, 5);
    expect(after(fives(100, { reps: [1] }))).toBe(after(fives(100)));
  });

  it('is not misled by a heavy set added after the planned ones', () => {
    const withSingles = [95, 97.5, 100].map((kg) =>
      fives(kg, { kg: [kg, kg, kg, 115], reps: [5, 5, 5, 1] }),
    );
    expect(chance(withSingles, 102.5, 5)).toBe(chance(RISING, 102.5, 5));
  });

  it('serves a heavy and a light day of one lift', () => {
    const light = { kg: 70, reps: [10, 10, 10], target: 10, plannedId: 'light' };
    const days = RISING.flatMap((heavy) => [heavy, light]);
    expect(forecast(days, 102.5, { targetReps: 5 }).reps).toBe(5);
    expect(forecast(days, 72.5, { targetReps: 10 }).reps).toBeGreaterThanOrEqual(9);
  });

  it('counts the body as load, so less assistance is harder and one more push-up is in reach', () => {
    const assisted = [fives(35), fives(32.5), fives(30)];
    expect(chance(assisted, 27.5, 5, { loading: 'assisted' })).toBeGreaterThan(0.7);
    expect(chance(assisted, 15, 5, { loading: 'assisted' })).toBeLessThan(0.1);
    const pushUps = [10, 11, 12].map((reps) => ({ kg: 0, reps: [reps, reps, reps], target: reps }));
    expect(forecast(pushUps, 0, { loading: 'bodyweight', targetReps: 13 }).reps).toBe(13);
  });

  it('expects less after a long break', () => {
    expect(chance(RISING, 105, 5, { date: weekNumber(30) })).toBeLessThan(chance(RISING, 105, 5));
  });
});

describe('the next set', () => {
  const set = (weightKg, reps, more = {}) => ({ weightKg, reps, restSec: 150, ...more });
  const next = (days, today, weightKg, query = {}) =>
    forecastNextSet(liftLog(days), { today, weightKg, ...query });
  const PLANNED = { targetReps: 5 };

  it('fades as this athlete’s sets have faded', () => {
    const fading = Array(3).fill({ kg: 60, reps: [12, 9, 7] });
    const steady = Array(3).fill({ kg: 60, reps: [12, 12, 12] });
    expect(next(fading, [set(60, 13)], 60).reps).toBe(10);
    expect(next(steady, [set(60, 13)], 60).reps).toBe(13);
  });

  it('expects no more after a set that fell short, and the target again at a lighter weight', () => {
    const today = [set(102.5, 3, PLANNED)];
    expect(next(RISING, today, 102.5, PLANNED).reps).toBe(3);
    expect(next(RISING, today, 92.5, PLANNED).reps).toBe(5);
  });

  it('gives better odds after more rest, and with more reps left', () => {
    const odds = (repsLeft, restSec) =>
      next(RISING, [set(102.5, 5, { ...PLANNED, repsLeft })], 102.5, {
        ...PLANNED,
        restSec,
      }).chanceOf(6);
    expect(odds(1, 300)).toBeGreaterThan(odds(1, 60));
    expect(odds(3, 150)).toBeGreaterThan(odds(0, 150));
  });

  it('says what is in hand once a set was rated, and carries that to a heavier weight', () => {
    const strong = next(RISING, [set(100, 5, { ...PLANNED, repsLeft: 3 })], 105, PLANNED);
    expect(strong).toMatchObject({ reps: 5, inHand: { weightKg: 100, reps: 7.4 } });
    expect(next(RISING, [set(100, 5, PLANNED)], 100, PLANNED).inHand).toBeUndefined();
  });

  it('goes by earlier days on the way up to the top set', () => {
    expect(next(RISING, [set(70, 5, PLANNED)], 102.5, PLANNED).chanceOf(5)).toBe(
      chance(RISING, 102.5, 5),
    );
  });
});

describe('the chance of every set', () => {
  const oddsAfter = (days, weightKg) => {
    const log = liftLog(days);
    return chanceOfEverySet(lastDays(log, 9), prescribed({ weightKg }), log.setup);
  };

  it('falls with each recent miss', () => {
    const miss = fives(100, { reps: [5, 5, 4] });
    const odds = [RISING, [fives(97.5), miss, fives(100)], [miss, miss, fives(100)]].map((days) =>
      Math.round(10 * oddsAfter(days, 102.5)),
    );
    expect(odds).toEqual([9, 5, 1]);
  });

  it('is poor for a leap, and for a step after a set with nothing left', () => {
    expect(oddsAfter(RISING, 120)).toBeLessThan(0.02);
    expect(oddsAfter([...RISING, fives(102.5, { repsLeft: 0 })], 107.5)).toBeLessThan(0.35);
  });
});

describe('any forecast', () => {
  const maybe = (value) => fc.option(value, { nil: undefined });
  const days = fc.array(
    fc.record({
      kg: fc.integer({ min: 30, max: 45 }),
      reps: fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1, maxLength: 4 }),
      target: maybe(fc.integer({ min: 1, max: 20 })),
      plannedId: fc.constantFrom('heavy', 'light'),
      repsLeft: maybe(fc.integer({ min: 0, max: 4 })),
    }),
    { minLength: 3, maxLength: 14 },
  );
  const weight = fc.integer({ min: 33, max: 42 });
  const reps = fc.integer({ min: 0, max: 40 });
  const loading = fc.constantFrom(...LOADINGS);

  it('never gives better odds for a harder load or more reps', () => {
    fc.assert(
      fc.property(days, weight, reps, loading, (history, kg, count, loading) => {
        const odds = chance(history, kg, count, { loading });
        const harder = loading === 'assisted' ? kg - 1 : kg + 1;
        expect(odds).toBeLessThanOrEqual(1);
        for (const worse of [
          chance(history, harder, count, { loading }),
          chance(history, kg, count + 1, { loading }),
        ]) {
          expect(worse).toBeGreaterThanOrEqual(0);
          expect(worse).toBeLessThanOrEqual(odds + 1e-12);
        }
      }),
    );
  });

  it('has whole reps inside a range that stops at the target', () => {
    fc.assert(
      fc.property(
        days,
        weight,
        maybe(fc.integer({ min: 1, max: 20 })),
        (history, kg, targetReps) => {
          const { low, reps, high } = forecast(history, kg, { targetReps });
          const ordered = [0, low, reps, high, targetReps ?? 100];
          expect(ordered.every(Number.isInteger)).toBe(true);
          expect(ordered).toEqual([...ordered].sort((a, b) => a - b));
        },
      ),
    );
  });
});
