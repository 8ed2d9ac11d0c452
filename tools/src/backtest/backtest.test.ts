import { addDays } from '@tracker/domain/calendar';
import { describe, expect, it } from 'vitest';
import { casesOf } from './cases';
import { oddsCasesOf } from './every-set';
import { areaUnderCurve, calibrationGap, figuresOf } from './figures';
import { setCasesOf } from './later-sets';
import { liftsOf } from './lifts';
import { maximize } from './maximize';
import { predictionsCsv } from './print';
import { predict } from './top-sets';

/** A week between days. Each day is its sets, as `[kg, reps]`. */
const logOf = (...days: number[][][]) =>
  days.flatMap((sets, week) =>
    sets.map(([weightKg, reps]) => ({
      date: addDays('2026-01-05', 7 * week),
      exercise: 'Row, seated',
      weightKg,
      reps,
    })),
  );
const topCases = (name, sets) => liftsOf(name, sets).flatMap(casesOf);
const steady = (count: number) => Array(count).fill([[100, 5]]);
const scored = (...pairs: number[][]) => pairs.map(([score, won]) => ({ score, happened: !!won }));

describe('cases', () => {
  it('begin on the fourth day, with the first set at the heaviest weight', () => {
    const [only, ...others] = topCases(
      'a',
      logOf(...steady(3), [
        [60, 10],
        [105, 3],
        [105, 4],
      ]),
    );
    expect(others).toEqual([]);
    expect(only.top).toMatchObject({ weightKg: 105, reps: 3 });
    expect(only.best).toBeCloseTo(119);
    expect(only.before().reader.performances).toHaveLength(3);
  });

  it.each([[[150, 5]], [[50, 5]], [[100, 31]]])('leave out a top set of %j', (top) => {
    expect(topCases('a', logOf(...steady(3), [top]))).toEqual([]);
  });

  it('judge a plateau call from the seventh day, by that day and the next two', () => {
    const cases = topCases('a', logOf(...steady(9), [[100, 6]]));
    expect(cases.map(({ plateau }) => plateau)).toEqual([
      ...Array(3),
      { peerCalls: true, bestFollows: false },
      { peerCalls: true, bestFollows: true },
      ...Array(2),
    ]);
  });
});

it('takes each set after the top set as a case, unless it is under half its weight', () => {
  const day = [
    [60, 8],
    [100, 5],
    [100, 4],
    [40, 12],
    [80, 8],
  ];
  const cases = liftsOf('a', logOf(...steady(3), day)).flatMap(setCasesOf);
  expect(cases.map(({ set, today }) => [set, today.length])).toEqual([
    [3, 2],
    [5, 4],
  ]);
});

it('tries the odds on a heavier day after straight sets, and tells whether it was made', () => {
  const at = (kg, ...reps) => reps.map((count) => [kg, count]);
  const days = [...Array(4).fill(at(100, 5, 5)), at(102.5, 5, 5), at(105, 5, 4), at(107.5, 5, 5)];
  const cases = liftsOf('a', logOf(...days)).flatMap(oddsCasesOf);
  expect(cases.map(({ lift, next, made }) => [lift.days.length, next.baseKg, made])).toEqual([
    [4, 102.5, true],
    [5, 105, false],
  ]);
});

describe('figures', () => {
  it('count a tie as half a win under the curve', () => {
    expect(areaUnderCurve(scored([0.9, 1], [0.5, 1], [0.5, 0], [0.1, 0]))).toBe(0.875);
    expect(areaUnderCurve(scored([0.9, 1]))).toBeUndefined();
  });

  it('weigh each calibration bin by its cases', () => {
    expect(calibrationGap(scored([0.1, 0], [0.1, 0], [0.1, 1], [1, 0]))).toBeCloseTo(1.7 / 4);
  });

  it('average the error by log and the range by case', () => {
    const guess = (reps: number) => (of) => ({ of, reps, low: reps, high: reps, chance: 1 });
    const figures = figuresOf([
      ...topCases('long', logOf(...steady(6))).map(guess(5)),
      ...topCases('short', logOf(...steady(4))).map(guess(7)),
    ]);
    expect(figures).toMatchObject({ logs: 2, cases: 4, error: 1, inRange: 0.75, repeatError: 0 });
  });
});

it('writes predictions that do not depend on the outcome', () => {
  const [kept, failed] = [5, 1].map((reps) =>
    predictionsCsv(topCases('a', logOf(...steady(3), [[102.5, reps]])).map((one) => predict(one))),
  );
  expect(kept).toMatch(
    /^log,exercise,date,reps,low,high,chance,stalled\na,"Row, seated",2026-01-26,5,\d,\d,0\.\d+,0\n$/,
  );
  expect(failed).toBe(kept);
});

it('finds the most likely mean and spread of a sample', () => {
  const sample = [2, 4, 4, 4, 5, 5, 7, 9].flatMap((value) => Array(200).fill(value));
  const [mean, spread] = maximize(
    ([m, s]) => sample.map((value) => -Math.log(s) - (value - m) ** 2 / (2 * s * s)),
    [4, 3],
  );
  expect(mean).toBeCloseTo(5, 1);
  expect(spread).toBeCloseTo(2, 1);
});
