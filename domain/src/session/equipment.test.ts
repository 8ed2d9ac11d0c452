import { expect, it } from 'vitest';
import { lifting, planned, workout } from '../../test/builders';
import { Trainee } from '../../test/trainee';
import { training } from '../../test/training';
import { exerciseOf } from '../catalog/lookup';
import { setOwnBar } from '../program/edit/exercise-settings';
import { STANDARD_RACKS } from '../schema/defaults';
import { warmUpRamp } from './sets/warm-ups';
import { setLightDay } from './targets/light-day';
import { wordPlates } from './wording/wording';

const home = {
  ...STANDARD_RACKS.kg,
  plates: [20, 10, 5, 2.5],
  pairs: { 20: 1, 10: 2, 5: 1, 2.5: 1 },
};

it('loads warm-ups, back-offs and a light day on the exercise’s bar, from the pairs there are', () => {
  const scheme = [
    { count: 1, reps: 6 },
    { count: 1, reps: 6, load: { of: 'topSet', percent: 90 } },
  ];
  const gym = training([
    workout('Pull', [planned('trap-bar-deadlift', { weightKg: 112, scheme })]),
    home,
    { type: 'exerciseSetting', id: 'trap-bar-deadlift', barKg: 27 },
  ]);
  const exercise = exerciseOf(gym.logbook, 'trap-bar-deadlift');
  const sets = [...warmUpRamp(gym.logbook, gym.exercise(), gym.rows()[0]), ...gym.rows()];
  expect(sets.map(({ weightKg: kg }) => `${kg}: ${wordPlates(gym.logbook, exercise, kg)}`)).toEqual(
    [
      '27: Empty bar',
      '47: 10 a side',
      '67: 20 a side',
      '92: 20 + 10 + 2.5 a side',
      '112: 20 + 10 + 10 + 2.5 a side',
      '102: 20 + 10 + 5 + 2.5 a side',
    ],
  );
  gym.apply(setLightDay(gym.logged, true));
  expect(gym.shown()).toEqual(['92×6', '82×6']);
});

it('moves an estimated weight onto a bar that is given later', () => {
  const athlete = new Trainee([planned('ez-bar-curl', { weightKg: 30, estimated: true })]);
  athlete.commit(setOwnBar(athlete.logbook, 'ez-bar-curl', 8));
  expect(athlete.planned.baseKg).toBe(30.5);
});

it('adds reps once every plate is on the bar', () => {
  const athlete = new Trainee([planned('back-squat', { weightKg: 115 })], home).train();
  expect(athlete.summary.next).toEqual(lifting({ weightKg: 115, reps: 6 }));
});
