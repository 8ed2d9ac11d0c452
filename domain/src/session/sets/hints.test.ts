import { describe, expect, it } from 'vitest';
import {
  display,
  edited,
  logbookOf,
  planned,
  session,
  tier,
  workout,
} from '../../../test/builders';
import { DATE, training } from '../../../test/training';
import { exerciseOf } from '../../catalog/lookup';
import { wordingContextOf } from '../../coach/wording/phrases';
import { toKg } from '../../loads/units';
import { EMPTY_LOGBOOK } from '../../logbook/logbook';
import { finishSession } from '../ending';
import { replacementFor } from '../exercises/swap';
import { wordAgainstLastTime, wordOpenSet, wordRow } from '../wording/rows';
import { wordPlates, wordReplacement, wordToday } from '../wording/wording';
import { lastTimeOf, likelyReps, recordRowIds } from './hints';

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

  it('passes over a reduced day', () => {
    const light = training([push, ...weeks], { lightDay: true });
    light.lift();
    light.apply(finishSession(light.logged, light.at));
    expect(lastTimeOf(light.logbook, light.exercise()).map(({ reps }) => reps)).toEqual([5, 5, 4]);
  });

  it('leaves out the ramp of a log without targets, and keeps its back-off set', () => {
    const kgs = [40, 60, 80, 97.5, 100, 80];
    const imported = session('2026-12-28', [
      { of: 'bench-press', kg: 100, reps: kgs.map(() => 5) },
    ]);
    const ramped = imported.map((own) =>
      own.type === 'set' ? { ...own, weightKg: kgs[own.index] } : own,
    );
    const gym = training([push, ramped]);
    const last = lastTimeOf(gym.logbook, gym.exercise());
    expect(last.map(({ weightKg }) => weightKg)).toEqual([97.5, 100, 80]);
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

  it('gives no forecast straight after a session of a return', () => {
    const lift = planned('back-squat');
    const on = (date, entry = {}) => session(date, [{ of: lift, reps: [5, 5, 5], entry }]);
    const before = ['2026-11-02', '2026-11-09', '2026-11-16'].flatMap((date) => on(date));
    const likelyAfter = (last) => {
      const gym = training([workout('Day', [lift]), tier('pro'), before, last]);
      return likelyReps(gym.logbook, gym.exercise(), gym.rows()[0]);
    };
    expect(likelyAfter(on('2026-12-28'))).toBeDefined();
    expect(likelyAfter(on('2026-12-28', { adjustments: ['return'] }))).toBeUndefined();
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

describe('wording', () => {
  it.each([
    [80, 'kg', '25 + 5 a side'],
    [20, 'kg', 'Empty bar'],
    [81, 'kg', 'Not with your plates'],
    [225, 'lb', '45 + 45 a side'],
    [415, 'lb', '4×45 + 5 a side'],
  ] as const)('loads %d %s as %s', (weight, unit, words) => {
    const exercise = exerciseOf(EMPTY_LOGBOOK, 'bench-press');
    expect(wordPlates(logbookOf(display({ weightUnit: unit })), exercise, toKg(weight, unit))).toBe(
      words,
    );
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

  it('says where a replacement starts from, and whether it is harder', () => {
    const done = session('2026-12-28', [{ of: 'decline-push-up', kg: 0, reps: [12] }]);
    const gym = training([workout('Push', [planned('push-up', { weightKg: 0 })]), done]);
    const words = (id) => {
      const { entry } = replacementFor(gym.logbook, gym.logged, gym.exercise(), id);
      return wordReplacement(gym.logbook, exerciseOf(gym.logbook, 'push-up'), entry);
    };
    expect(
      ['decline-push-up', 'archer-push-up', 'incline-push-up', 'bench-press'].map(words),
    ).toEqual([
      'From your history, harder',
      'First time, harder',
      'First time, easier',
      'Estimate',
    ]);
  });

  it('names a rep range, and why today is not the plan', () => {
    const words = (gym) =>
      wordToday(gym.exercise().entry, wordingContextOf(gym.logbook, 'bench-press', DATE));
    expect(words(training([push]))).toBe('');
    expect(words(training([push], { lightDay: true }))).toBe('Light day, planned 100 kg');
    const range = workout('Push', [edited(bench, { minReps: 3, estimated: true })]);
    expect(words(training([range]))).toBe('3 to 5 reps, estimated weight');
  });
});

describe('a row', () => {
  const share = (percent, reps, more = {}) => ({
    count: 1,
    reps,
    load: { of: 'base', percent },
    ...more,
  });
  const scheme = [
    share(75, 5),
    share(85, 5, { open: true }),
    share(50, 12, { minReps: 8, rpe: 7 }),
  ];
  const past = ['2026-12-14', '2026-12-21', '2026-12-28'].map((date) =>
    session(date, [{ of: 'back-squat', kg: 85, reps: [8] }]),
  );
  const legs = (name) =>
    training([workout('Legs', [planned('back-squat', { scheme })]), tier(name), ...past]);

  it('shows its own target', () => {
    const gym = legs('free');
    const words = gym
      .rows()
      .map((row) => wordRow(gym.logbook, gym.exercise(), row, { loading: 'external' }));
    expect(words).toEqual([
      { values: '75 kg × 5', caption: '75%' },
      { values: '85 kg × 5+', caption: '85%' },
      { values: '50 kg × 12', caption: 'of 8–12, at RPE 7' },
    ]);
  });

  it('says what an open set needs, and how many reps are likely past its minimum', () => {
    const [gym, free] = [legs('pro'), legs('free')];
    gym.lift();
    const needs = (own) => wordOpenSet(own.logbook, own.exercise(), own.rows()[1]);
    expect([gym, free].map(needs)).toEqual([
      'Reps: 5 for the next step, 9 for a record',
      'Reps: 9 for a record',
    ]);
    expect(likelyReps(gym.logbook, gym.exercise(), gym.rows()[1]).reps).toBe(9);
  });
});
