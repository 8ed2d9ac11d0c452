import { describe, expect, it } from 'vitest';
import { edited, planned, workout } from '../../../test/builders';
import { training } from '../../../test/training';
import { addDropSet } from '../sets/sets';
import { skipExercise } from './exercises';
import { nextExercise, partnersOf, restSecAfter } from './order';
import { swapForToday } from './swap';

const [bench, row, squat] = ['bench-press', 'barbell-row', 'back-squat'].map((id) =>
  planned(id, { sets: 2 }),
);

const withSuperset = (...exercises) => [
  workout('Full', exercises),
  { type: 'order', id: 'a', ids: exercises.map(({ id }) => id), linkedIds: [bench.id] },
];

/** Every remaining set as `exercise rest`. */
function trainOn(gym) {
  const steps = [];
  while (nextExercise(gym.logged)) {
    const set = gym.lift();
    steps.push(`${set.exerciseId.split('-')[1]} ${restSecAfter(gym.logged, set)}`);
  }
  return steps;
}

describe('what comes next', () => {
  it('is each exercise in turn, with no rest after the last set of all', () => {
    const gym = training([workout('Full', [bench, squat])]);
    expect(trainOn(gym)).toEqual(['press 90', 'press 90', 'squat 90', 'squat 0']);
  });

  it('goes on from a jump, and comes back for what was passed over', () => {
    const gym = training([workout('Full', [bench, row, squat])]);
    gym.lift({}, gym.exercise(1));
    expect(trainOn(gym)).toEqual(['row 90', 'squat 90', 'squat 90', 'press 90', 'press 0']);
  });
});

describe('a superset', () => {
  it('alternates, and rests after each round', () => {
    const steps = trainOn(training(withSuperset(bench, row, squat)));
    expect(steps).toEqual(['press 0', 'row 90', 'press 0', 'row 90', 'squat 90', 'squat 0']);
  });

  it('finishes the longer exercise alone, with its rest', () => {
    const steps = trainOn(
      training(withSuperset(edited(bench, { sets: 1 }), edited(row, { sets: 3 }))),
    );
    expect(steps).toEqual(['press 0', 'row 90', 'row 90', 'row 0']);
  });

  it('rests after every set once a partner is skipped', () => {
    const gym = training(withSuperset(bench, row, squat));
    gym.apply(skipExercise(gym.exercise(1)));
    expect(partnersOf(gym.logged, 'e0')).toEqual([]);
    expect(trainOn(gym).slice(0, 2)).toEqual(['press 90', 'press 90']);
  });

  it('keeps alternating after a swap between rounds', () => {
    const gym = training(withSuperset(edited(bench, { sets: 3 }), edited(row, { sets: 3 })));
    gym.lift();
    gym.lift();
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(1), 'lat-pulldown'));
    expect(trainOn(gym)).toEqual(['press 0', 'pulldown 90', 'press 0', 'pulldown 0']);
  });
});

it('goes straight on to a drop set, at a fifth less, before the partner in a superset', () => {
  const plan = [planned('bench-press', { sets: 1 }), planned('barbell-row', { sets: 1 })];
  const order = { type: 'order', id: 'a', ids: plan.map(({ id }) => id), linkedIds: [plan[0].id] };
  const gym = training([workout('Upper', plan), order]);
  gym.apply(addDropSet(gym.exercise()));
  gym.apply(addDropSet(gym.exercise()));
  const top = gym.lift({ weightKg: 110 });
  expect(gym.shown()).toEqual(['110×5', '87.5×5', '70×5']);
  expect([nextExercise(gym.logged), restSecAfter(gym.logged, top)]).toEqual([gym.exercise(), 0]);
});
