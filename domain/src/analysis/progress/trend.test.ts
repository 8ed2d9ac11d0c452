import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FIRST_DAY, liftLog, weekNumber, type LiftedDay } from '../../../test/lift-history';
import { trendIn } from '../strength';

const fivesAt = (weights: number[]) => weights.map((kg) => ({ kg, reps: [5] }));
const trend = (days: LiftedDay[], lift = {}, range = {}) =>
  trendIn(liftLog(days, lift), { first: FIRST_DAY, last: weekNumber(52), ...range });

describe('trend', () => {
  it('measures a steady gain and a steady loss', () => {
    const gain = trend(fivesAt([100, 102.5, 105, 107.5, 110]));
    expect(gain).toMatchObject({ direction: 'rising', days: 5 });
    expect(gain.change).toBeCloseTo(0.1, 2);
    expect(trend(fivesAt([110, 107.5, 105, 102.5, 100])).direction).toBe('falling');
  });

  it('claims the same gain only for the athlete whose days agree', () => {
    expect(trend(fivesAt([100, 101, 102, 103, 104, 105])).direction).toBe('rising');
    expect(trend(fivesAt([100, 109, 94, 111, 96, 105])).direction).toBe('unclear');
  });

  it('gives a flat lift no direction, and still a margin', () => {
    const flat = trend(fivesAt([100, 100, 100, 100]));
    expect(flat.direction).toBe('unclear');
    expect(flat.margin).toBeGreaterThan(0.01);
    expect(flat.margin).toBeLessThan(0.05);
  });

  it('needs four full days inside the range', () => {
    const days = fivesAt([100, 102.5, 105, 107.5]);
    expect(trend(days, {}, { last: weekNumber(3) }).days).toBe(4);
    expect(trend(days, {}, { first: weekNumber(1) })).toBeUndefined();
    expect(
      trend([...days.slice(1), { kg: 80, reps: [5], adjustments: ['light'] }]),
    ).toBeUndefined();
  });

  it('judges a short range by the noise of a longer one', () => {
    const lastThree = (weights: number[]) =>
      trendIn(
        liftLog(fivesAt([...weights, 104, 106, 108])),
        { first: weekNumber(weights.length), last: weekNumber(52) },
        { first: FIRST_DAY, last: weekNumber(52) },
      );
    expect(lastThree([96, 98, 100, 102])).toMatchObject({ direction: 'rising', days: 3 });
    expect(lastThree([96, 98, 100, 102]).change).toBeCloseTo(0.038, 3);
    expect(lastThree([106, 92, 109, 95]).direction).toBe('unclear');
    expect(lastThree([])).toBeUndefined();
  });

  it('counts less assistance and more unloaded reps as gains', () => {
    expect(trend(fivesAt([40, 35, 30, 25]), { loading: 'assisted' }).direction).toBe('rising');
    const pullUps = [6, 7, 8, 9].map((reps) => ({ kg: 0, reps: [reps] }));
    expect(trend(pullUps, { loading: 'bodyweight' }).direction).toBe('rising');
  });

  it('claims a change for about one in twenty athletes who have only noise', () => {
    const noise = fc.noBias(
      fc.array(fc.integer({ min: 94, max: 106 }), { minLength: 8, maxLength: 8 }),
    );
    const claims = fc
      .sample(noise, { numRuns: 600, seed: 1 })
      .filter((weights) => (trend(fivesAt(weights))?.direction ?? 'unclear') !== 'unclear');
    expect(claims.length / 600).toBeGreaterThan(0.02);
    expect(claims.length / 600).toBeLessThan(0.08);
  });
});
