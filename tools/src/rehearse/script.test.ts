import { describe, expect, test } from 'vitest';
import { rehearse, script } from './script';

const SQUAT = 'back-squat';
const BENCH = 'bench-press';
const did = (session, exercise, ...reps) => ({ session, exercise, reps });

/** The sets of `exercise` in each session that has it, as `100×5+`. */
const setsOf = (exercise, fields) =>
  rehearse(script.parse(fields)).flatMap(({ exercises }) =>
    exercises
      .filter((each) => each.exercise === exercise)
      .map(({ sets }) =>
        sets.map(({ weight, reps, open }) => `${weight}×${reps}${open ? '+' : ''}`).join(' '),
      ),
  );
const times = (count, set) => Array(count).fill(set).join(' ');

describe('5/3/1', () => {
  const squats = (fields = {}) =>
    setsOf(SQUAT, { program: '531-bbb', sessions: 20, bases: { [SQUAT]: 140 }, ...fields });

  test('runs its waves from the max, and then raises it', () => {
    expect(squats({ results: [did(4, SQUAT, 5, 5, 9)] })).toEqual([
      `90×5 105×5 120×5+ ${times(5, '70×10')}`,
      `97.5×3 112.5×3 125×3+ ${times(5, '70×10')}`,
      `105×5 120×3 132.5×1+ ${times(5, '70×10')}`,
      '55×5 70×5 85×5',
      `95×5 107.5×5 122.5×5+ ${times(5, '72.5×10')}`,
    ]);
  });

  test('takes 10% off after a cycle in which an open set fell short, and not for a short ten', () => {
    expect(squats({ results: [did(8, SQUAT, 3, 3, 2)] })[4]).toMatch(/^82.5×5 95×5 107.5×5\+/);
    expect(squats({ results: [did(8, SQUAT, 3, 3, 3, 10, 10, 10, 10, 7)] })[4]).toMatch(/^95×5/);
  });

  test('repeats its first set last, and steps in pounds', () => {
    const bench = setsOf(BENCH, {
      program: '531-fsl',
      unit: 'lb',
      sessions: 20,
      bases: { [BENCH]: 225 },
    });
    expect(bench[0]).toBe(`145×5 170×5 190×5+ ${times(5, '145×5')}`);
    expect(bench[4]).toBe(`150×5 170×5 195×5+ ${times(5, '150×5')}`);
  });
});

describe('GZCLP', () => {
  const squats = (sessions, ...results) =>
    setsOf(SQUAT, { program: 'gzclp', sessions, bases: { [SQUAT]: 100 }, results });

  test('takes the next stage after a miss, and a step after a success', () => {
    expect(squats(9, did(1, SQUAT, 3, 3, 3, 3, 2))).toEqual([
      `${times(4, '100×3')} 100×3+`,
      times(3, '70×10'),
      `${times(5, '100×2')} 100×2+`,
      times(3, '75×10'),
      `${times(5, '105×2')} 105×2+`,
    ]);
  });

  test('restarts each tier after its last stage', () => {
    const misses = [
      did(1, SQUAT, 3, 3, 2),
      did(5, SQUAT, 2, 1),
      did(9, SQUAT, 1, 0),
      ...[3, 7, 11].map((at) => did(at, SQUAT, 5)),
    ];
    // 100 × 3 is worth 94.3 kg for five.
    expect(squats(15, ...misses).slice(4)).toEqual([
      `${times(9, '100×1')} 100×1+`,
      times(3, '70×6'),
      `${times(4, '80×3')} 80×3+`,
      times(3, '77.5×10'),
    ]);
  });

  test('adds to a third lift, on both its days, only at 25 reps', () => {
    const results = [did(1, 'lat-pulldown', 15, 15, 24), did(3, 'lat-pulldown', 15, 15, 25)];
    const pulldowns = setsOf('lat-pulldown', {
      program: 'gzclp',
      sessions: 5,
      bases: { 'lat-pulldown': 40 },
      results,
    });
    expect(pulldowns.map(parseFloat)).toEqual([40, 40, 42.5]);
  });
});

test('the Texas Method hangs its week on the intensity set, and swaps its presses', () => {
  const texas = { program: 'texas', sessions: 6, bases: { [SQUAT]: 150, [BENCH]: 100 } };
  expect(setsOf(SQUAT, texas)).toEqual([
    times(5, '135×5'),
    times(2, '107.5×5'),
    '150×5',
    times(5, '137.5×5'),
    times(2, '110×5'),
    '152.5×5',
  ]);
  expect(setsOf(BENCH, texas)).toEqual([times(5, '90×5'), '100×5', times(2, '75×5')]);
});

test("Madcow's triple becomes the top weight, unless it is missed", () => {
  const madcow = { program: 'madcow', sessions: 4, bases: { [SQUAT]: 120 } };
  expect(setsOf(SQUAT, madcow)).toEqual([
    '60×5 75×5 90×5 105×5 120×5',
    '60×5 75×5 90×5 90×5',
    '60×5 75×5 90×5 105×5 122.5×3 90×8',
    '60×5 77.5×5 92.5×5 107.5×5 122.5×5',
  ]);
  expect(setsOf(SQUAT, { ...madcow, results: [did(3, SQUAT, 5, 5, 5, 5, 2)] })[3]).toMatch(
    /120×5$/,
  );
});

test.each([
  [1, 65],
  [3, 67.5],
  [5, 67.5],
  [6, 70],
])('nSuns moves both bench days by the 95%% set: %i reps', (reps, firstKg) => {
  const bench = setsOf(BENCH, {
    program: 'nsuns',
    sessions: 5,
    bases: { [BENCH]: 100 },
    results: [did(3, BENCH, 5, 3, reps)],
  });
  expect(bench[1]).toBe('75×5 85×3 95×1+ 90×3 85×5 80×3 75×5 70×3 65×5+');
  expect(parseFloat(bench[2])).toBe(firstKg);
});

test('top sets rise with their effort, deload, and start the next cycle a step up', () => {
  const squats = setsOf(SQUAT, { program: 'top-sets', sessions: 21, bases: { [SQUAT]: 175 } });
  expect(squats.map(parseFloat)).toEqual([145, 150, 152.5, 155, 132.5, 147.5]);
  expect(squats[1]).toBe(`150×3 ${times(3, '135×3')}`);
  expect(squats[4].split(' ')).toHaveLength(2);
});

test('a muscle block adds a set a week to a muscle, and starts again after its deload', () => {
  const sessions = rehearse(script.parse({ program: 'muscle-block', sessions: 24 }));
  const calfSets = (week) =>
    sessions
      .slice(4 * week, 4 * week + 4)
      .flatMap(({ exercises }) => exercises.filter(({ exercise }) => exercise.includes('calf')))
      .flatMap(({ sets }) => sets).length;
  expect([0, 1, 2, 3, 4, 5].map(calfSets)).toEqual([6, 7, 8, 9, 4, 6]);
});

test('a peak ends in three rising attempts at each lift', () => {
  const sessions = rehearse(
    script.parse({ program: 'peak', weeks: 6, days: 3, sessions: 17, bases: { [SQUAT]: 200 } }),
  );
  expect(sessions.slice(-2).map(({ workout }) => workout)).toEqual(['Squat', 'Test day']);
  expect(sessions.at(-1).exercises[0].sets.map(({ weight }) => weight)).toEqual([182.5, 195, 205]);
});

test('a result for a lift that the session lacks is refused', () => {
  expect(() =>
    setsOf(SQUAT, { program: 'texas', sessions: 1, results: [did(1, 'deadlift', 5)] }),
  ).toThrow('Session 1 has no deadlift.');
});
