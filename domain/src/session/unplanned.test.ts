import { describe, expect, it } from 'vitest';
import { planned, schedule, session, tier, workout } from '../../test/builders';
import { DATE, unplannedTraining } from '../../test/training';
import { addDays } from '../calendar';
import { dayTargets } from '../coach/targets/day-targets';
import { planOf, workoutsOf } from '../logbook/plan';
import { programPlaceOn } from '../program/schedule/place';
import { scheduleStatus, weekDays } from '../program/schedule/schedule-status';
import { FIRST_PROGRAM_ID } from '../schema/program';
import { finishSession } from './ending';
import { addExercise } from './exercises/exercises';
import { nextExercise } from './exercises/order';
import { likelyReps } from './sets/hints';
import { setLightDay } from './targets/light-day';
import { countAs, saveAsWorkout, sessionsToRepeat, workoutToCountAs } from './unplanned';

const ago = (days, ...liftings) => session(addDays(DATE, -days), liftings, { id: `ago-${days}` });
const bench = (kg, reps, more = {}) => ({ of: 'bench-press', kg, reps, ...more });

function withAdded(exerciseId, ...records) {
  const gym = unplannedTraining([tier('pro'), ...records]);
  gym.apply(addExercise(gym.logbook, gym.logged.session, exerciseId));
  return gym;
}

function finished(gym) {
  while (nextExercise(gym.logged)) gym.lift();
  gym.apply(finishSession(gym.logged, gym.at));
  return gym;
}

describe('an added exercise', () => {
  it('is prefilled as it was last done, with a forecast', () => {
    const gym = withAdded(
      'bench-press',
      ...[12, 8, 4].map((days) => ago(days, bench(60, [12, 12, 11]))),
    );
    expect(gym.shown()).toEqual(['60×12', '60×12', '60×11']);
    expect(likelyReps(gym.logbook, gym.exercise(), gym.rows()[0]).reps).toBe(12);
  });

  it.each([
    ['unmarked warm-ups', [ago(4, bench([20, 60, 100, 90], [10, 5, 5, 8]))], ['100×5', '90×8']],
    ['a failed attempt', [ago(4, bench([100, 110], [3, 0]))], ['100×3']],
    [
      'a day that hurt',
      [ago(8, bench(100, [5])), ago(4, bench(70, [3], { entry: { hurt: true } }))],
      ['100×5'],
    ],
  ])('leaves out %s', (_, past, rows) => {
    expect(withAdded('bench-press', ...past).shown()).toEqual(rows);
  });

  it('holds for as long as last time', () => {
    const gym = withAdded('plank', ago(4, { of: 'plank', reps: [1, 1], set: { seconds: 75 } }));
    expect(gym.rows().map(({ seconds }) => seconds)).toEqual([75, 75]);
  });

  it('is eased after a break, and a light day then takes only the larger reduction', () => {
    const gym = withAdded('bench-press', ago(35, bench(100, [5, 5, 5])));
    expect(gym.shown()).toEqual(['85×5', '85×5']);
    gym.apply(setLightDay(gym.logged, true));
    expect(gym.shown()).toEqual(['80×5', '80×5']);
  });

  it('is a marked estimate the first time', () => {
    expect(withAdded('bench-press').exercise().entry.adjustments).toEqual(['calibration']);
  });
});

describe('a repeat', () => {
  const heavyDay = (days) =>
    ago(
      days,
      bench([100, 90], [3, 6], { entry: { linkedToNext: true, note: 'Paused' } }),
      { of: 'barbell-row', kg: 70, reps: [10], entry: { linkedToNext: true } },
      { of: 'push-up', reps: [] },
    );
  const volumeDay = ago(3, bench(80, [10, 10]));

  it('has what was lifted that day, with its supersets and without its notes', () => {
    const gym = unplannedTraining([heavyDay(7), volumeDay], 'ago-7');
    expect([gym.shown(0), gym.shown(1)]).toEqual([['100×3', '90×6'], ['70×10']]);
    expect(
      gym.logged.session.entries.map(({ linkedToNext, note }) => [linkedToNext, note]),
    ).toEqual([
      [true, undefined],
      [undefined, undefined],
    ]);
  });

  it('of an old session takes the weights of the latest', () => {
    expect(unplannedTraining([heavyDay(90), volumeDay], 'ago-90').shown()).toEqual([
      '80×10',
      '80×10',
    ]);
  });

  it('is offered once for each set of exercises', () => {
    const { logbook } = unplannedTraining([heavyDay(14), heavyDay(7), volumeDay]);
    expect(sessionsToRepeat(logbook).map((own) => own.session.id)).toEqual(['ago-3', 'ago-7']);
  });

  it('is saved as a workout whose lighter sets rise with its top set', () => {
    const gym = finished(unplannedTraining([heavyDay(7)], 'ago-7'));
    gym.apply(saveAsWorkout(gym.logbook, gym.logged, 'saved', 'Heavy'));
    const asked = () =>
      dayTargets(gym.logbook, 'saved', DATE, { coaching: false }).exercises.map(
        ({ sets, linkedToNext }) => [
          ...sets.map((set) => `${set.weightKg}×${set.goalReps}`),
          linkedToNext,
        ],
      );
    expect(workoutsOf(gym.logbook).map(({ name }) => name)).toEqual(['Heavy']);
    expect(asked()).toEqual([
      ['100×3', '90×6', true],
      ['70×10', false],
    ]);
    gym.apply([{ ...planOf(gym.logbook)[0], baseKg: 110 }]);
    expect(asked()[0]).toEqual(['110×3', '100×6', true]);
  });
});

describe.each(['weekdays', 'inOrder'])('on a day with a workout, in a program by %s', (cadence) => {
  const program = [
    { type: 'program', id: FIRST_PROGRAM_ID, name: 'Mine', cadence, weeks: [{}] },
    workout('Upper', [planned('bench-press')]),
    workout('Lower', [{ ...planned('back-squat'), workoutId: 'b' }]),
    schedule(DATE, { 0: 'a', 3: 'b' }),
  ];
  const standing = ({ logbook }) => [
    scheduleStatus(logbook, DATE).kind,
    weekDays(logbook, addDays(DATE, 1))[0].state,
    programPlaceOn(logbook, DATE).left[0].name,
  ];

  it('stands in for it only once the athlete says so, and moves no weight', () => {
    const gym = finished(withAdded('bench-press', ...program));
    const plan = planOf(gym.logbook);
    expect(standing(gym)).toEqual(['planned', 'missed', 'Upper']);

    const { id } = workoutToCountAs(gym.logbook, gym.logged.session);
    gym.apply(countAs(gym.logbook, gym.logged.session, id));
    expect(standing(gym)).toEqual(['done', 'done', 'Lower']);
    expect(planOf(gym.logbook)).toEqual(plan);

    gym.apply(countAs(gym.logbook, gym.logged.session));
    expect(standing(gym)).toEqual(['planned', 'missed', 'Upper']);
  });
});

it('marks a rest day as trained, with nothing to stand in for', () => {
  const { logbook, logged } = finished(withAdded('bench-press'));
  expect(weekDays(logbook, DATE)[0].state).toBe('done');
  expect(workoutToCountAs(logbook, logged.session)).toBeUndefined();
});
