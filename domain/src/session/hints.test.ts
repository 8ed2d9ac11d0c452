import { describe, expect, it } from 'vitest';
import { planned, session, tier, workout } from '../../test/builders';
import { training } from '../../test/training';
import { exerciseOf } from '../catalog/lookup';
import { STANDARD_RACKS } from '../loads/plates';
import { toKg } from '../loads/units';
import { EMPTY_LOGBOOK } from '../logbook/logbook';
import { bestFarBelow, lastTimeOf, likelyReps, recordRowIds } from './hints';
import { wordAgainstLastTime, wordPlates, wordToday } from './wording';

const bench = planned('bench-press');
const push = workout('Push', [bench]);
const weeks = ['2026-12-07', '2026-12-14', '2026-12-21', '2026-12-28'].map((date) =>
  session(date, [{ of: bench, reps: [5, 5, 4] }]),
);

describe('beside the rows', () => {
  it('shows last time from the same day of the program', () => {
    const light = planned('bench-press', { id: 'light', workoutId: 'b', weightKg: 70, reps: 10 });
    const gym = training([push, ...weeks, session('2026-12-31', [{ of: light, reps: [10, 10] }])]);
    expect(lastTimeOf(gym.logbook, gym.exercise()).map(({ reps }) => reps)).toEqual([5, 5, 4]);
  });

  it('marks the first row that would be a record, and no tie or baseline', () => {
    const marks = (gym) => {
      const ids = recordRowIds(gym.logbook, gym.logged, gym.rows());
      return gym.rows().map(({ id }) => ids.has(id));
    };
    const gym = training([push, ...weeks]);
    expect(marks(gym)).toEqual([false, false, false]);
    gym.lift();
    gym.lift({ weightKg: 102.5 });
    expect(marks(gym)).toEqual([false, true, false]);
    expect(marks(training([push]))).toEqual([false, false, false]);
  });

  it('forecasts the first set on a paid tier, and fewer reps for more weight', () => {
    const likely = (gym, weightKg) =>
      likelyReps(gym.logbook, gym.exercise(), { ...gym.rows()[0], weightKg });
    const gym = training([push, tier('pro'), ...weeks]);
    expect(likely(gym, 110).low).toBeLessThan(likely(gym, 100).low);
    expect(likely(training([push, ...weeks]), 100)).toBeUndefined();
    gym.lift();
    expect(likely(gym, 100)).toBeUndefined();
  });
});

describe('a weight far above the best', () => {
  const asks = (gym, weightKg) =>
    bestFarBelow(gym.logbook, gym.logged, { ...gym.rows()[2], weightKg });

  it('is questioned beyond 20%, and only once', () => {
    const gym = training([push, ...weeks]);
    expect(asks(gym, 120)).toBeUndefined();
    expect(asks(gym, 122.5)).toBe(100);
    gym.lift({ weightKg: 122.5, reps: 0 });
    expect(asks(gym, 122.5)).toBeUndefined();
    expect(asks(gym, 225)).toBe(100);
  });

  it('is not questioned without a best, or when it is assistance', () => {
    expect(asks(training([push]), 300)).toBeUndefined();
    const gym = training([workout('Pull', [planned('assisted-pull-up', { weightKg: 20 })])]);
    gym.lift();
    expect(asks(gym, 40)).toBeUndefined();
  });
});

describe('wording', () => {
  it.each([
    [80, 'kg', '25 + 5 a side'],
    [20, 'kg', 'Empty bar'],
    [81, 'kg', 'Not with your plates'],
    [225, 'lb', '45 + 45 a side'],
    [415, 'lb', '4×45 + 5 a side'],
  ] as const)('loads %d %s as %s', (weight, unit, words) => {
    const exercise = exerciseOf(EMPTY_LOGBOOK, 'bench-press');
    expect(wordPlates(toKg(weight, unit), exercise, STANDARD_RACKS[unit])).toBe(words);
  });

  it('compares a row with last time', () => {
    const against = (weightKg, reps) =>
      wordAgainstLastTime({ weightKg, reps }, { weightKg: 80, reps: 6 }, 'kg')?.replace(/\s/g, ' ');
    expect([against(80, 6), against(80, 7), against(80, 4), against(82.5, 6)]).toEqual([
      undefined,
      '1 more',
      '2 fewer',
      'Last 80 × 6',
    ]);
  });

  it('names a rep range, and why today is not the plan', () => {
    const words = (gym) => wordToday(gym.exercise().entry, 'kg', 'external');
    expect(words(training([push]))).toBe('');
    expect(words(training([push], { lightDay: true }))).toBe('Light day, planned 100 kg');
    const range = workout('Push', [{ ...bench, minReps: 3, estimated: true }]);
    expect(words(training([range]))).toBe('3 to 5 reps, estimated weight');
  });
});
