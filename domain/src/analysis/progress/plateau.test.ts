import { describe, expect, it } from 'vitest';
import { logbookOf, session } from '../../../test/builders';
import { liftLog, weekNumber, type LiftedDay } from '../../../test/lift-history';
import { readLift } from '../lift-log';
import { statusOf } from '../status';

const at100 = (...reps: number[]): LiftedDay[] => reps.map((done) => ({ kg: 100, reps: [done] }));
const STUCK = at100(6, 5, 4, 5, 5, 4, 5);

const plateau = (days: LiftedDay[], query = {}) => statusOf(liftLog(days, query)).plateau;

describe('plateau', () => {
  it('is called after six weeks and six sessions without a best', () => {
    expect(plateau(STUCK)).toEqual({ since: weekNumber(0), weeks: 7, sessions: 6 });
    expect(plateau(STUCK.slice(0, -1))).toBeUndefined();
  });

  it('takes ten weeks for an advanced athlete', () => {
    expect(plateau(STUCK, { level: 'advanced' })).toBeUndefined();
    expect(plateau([...STUCK, ...at100(5, 4, 5)], { level: 'advanced' })).toMatchObject({
      weeks: 10,
    });
  });

  it('is called for the same shortfall every time, and not while every rep is made', () => {
    expect(plateau(Array(7).fill({ kg: 100, reps: [5, 4] }))).toMatchObject({ sessions: 6 });
    expect(plateau(Array(7).fill({ kg: 100, reps: [5, 5] }))).toBeUndefined();
  });

  it('ends with a new best, but not with a rounding error', () => {
    expect(plateau([...STUCK, { kg: 102.5, reps: [6] }])).toBeUndefined();
    expect(
      plateau([...Array(6).fill({ kg: 100, reps: [5, 4] }), { kg: 100.005, reps: [5, 4] }]),
    ).toBeDefined();
  });

  it('says so when its best was passed by a hair, under an older one', () => {
    const back = at100(5, 5, 6, 5, 5, 5, 5).map((day, place) => ({ ...day, week: 10 + place }));
    expect(plateau([...at100(12), ...back], { date: weekNumber(17) })).toMatchObject({
      since: weekNumber(10),
      wasEdged: true,
    });
  });

  it('needs regular training, up to the date', () => {
    expect(plateau(STUCK, { date: weekNumber(9) })).toBeUndefined();
    const interrupted = [
      ...STUCK,
      ...at100(5, 5).map((day, place) => ({ ...day, week: 10 + place })),
    ];
    expect(plateau(interrupted, { date: weekNumber(12) })).toBeUndefined();
  });

  it('is not called on the best day of its weeks', () => {
    expect(plateau([...at100(9), ...STUCK.slice(1), ...at100(5)])).toBeDefined();
    expect(plateau([...at100(9), ...STUCK.slice(1), ...at100(7)])).toBeUndefined();
  });

  it('is not called during a climb back', () => {
    const rebuilding = [100, 85, 87.5, 90, 92.5, 95, 97.5].map((kg) => ({ kg, reps: [5] }));
    expect(plateau(rebuilding)).toBeUndefined();
  });

  it('is not called while a block adds weight under an older best', () => {
    const fours = (...loads: number[]) => loads.map((kg) => ({ kg, reps: [4, 3] }));
    const before = [{ kg: 105, reps: [4] }, { kg: 105, reps: [3] }, ...fours(97.5, 97.5, 97.5)];
    expect(plateau([...before, ...fours(97.5, 97.5)])).toBeDefined();
    expect(plateau([...before, ...fours(97.5, 100)])).toBeUndefined();
    expect(plateau([...before, ...fours(102.5, 95, 97.5, 100)])).toBeUndefined();
  });

  it('is not called on a hold that never had a target', () => {
    const hold = { of: 'plank', reps: [1], set: { seconds: 60 } };
    const logbook = logbookOf(...STUCK.map((_, week) => session(weekNumber(week), [hold])));
    expect(statusOf(readLift(logbook, 'plank', weekNumber(7))).plateau).toBeUndefined();
  });

  it('waits when the best was just matched, unless that day was a miss too', () => {
    expect(plateau([...STUCK, ...at100(6)])).toBeUndefined();
    expect(plateau([...STUCK, { kg: 100, reps: [6, 4, 3], target: 6 }])).toBeDefined();
  });

  it('does not count reduced days as sessions', () => {
    const days = STUCK.map((day, place) =>
      place === 3 ? { ...day, adjustments: ['deload'] } : day,
    );
    expect(plateau(days)).toBeUndefined();
  });
});
