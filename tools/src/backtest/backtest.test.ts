import { addDays } from '@tracker/domain/calendar';
import { describe, expect, it } from 'vitest';
import { casesOf } from './cases';
import { areaUnderCurve, calibrationGap, figuresOf } from './figures';
import { maximize } from './maximize';
import { predict } from './predict';
import { predictionsCsv } from './print';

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
const steady = (count: number) => Array(count).fill([[100, 5]]);
const scored = (...pairs: number[][]) => pairs.map(([score, won]) => ({ score, happened: !!won }));

describe('cases', () => {
  it('begin on the fourth day, with the first set at the heaviest weight', () => {
    const [only, ...others] = casesOf(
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
    expect(casesOf('a', logOf(...steady(3), [top]))).toEqual([]);
  });

  it('judge a plateau call from the seventh day, by that day and the next two', () => {
    const cases = casesOf('a', logOf(...steady(9), [[100, 6]]));
    expect(cases.map(({ plateau }) => plateau)).toEqual([
      ...Array(3),
      { peerCalls: true, bestFollows: false },
      { peerCalls: true, bestFollows: true },
      ...Array(2),
    ]);
  });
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
      ...casesOf('long', logOf(...steady(6))).map(guess(5)),
      ...casesOf('short', logOf(...steady(4))).map(guess(7)),
    ]);
    expect(figures).toMatchObject({ logs: 2, cases: 4, error: 1, inRange: 0.75, repeatError: 0 });
  });
});

it('writes predictions that do not depend on the outcome', () => {
  const [kept, failed] = [5, 1].map((reps) =>
    predictionsCsv(casesOf('a', logOf(...steady(3), [[102.5, reps]])).map((one) => predict(one))),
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
