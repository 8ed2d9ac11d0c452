import { describe, expect, it } from 'vitest';
import { planned, tier, workout } from '../../../test/builders';
import { DATE, training } from '../../../test/training';
import { sessionAdvice } from '../../coach/offers/advice';
import { finishSession } from '../ending';
import { addExercise } from '../exercises/exercises';
import { nextExercise } from '../exercises/order';
import { acceptSetOffer, offerAfterSet } from '../offers/offers';
import { setLightDay } from './light-day';

const ids = ['back-squat', 'bench-press', 'lying-leg-curl', 'dumbbell-curl'];
const fullBody = [
  workout(
    'Full',
    ids.map((id) => planned(id)),
  ),
  tier('pro'),
];

function finish(gym) {
  while (nextExercise(gym.logged)) gym.lift();
  gym.apply(finishSession(gym.logged, gym.at));
}

describe('a light day', () => {
  it('lightens the sets that are left, and earns no increase', () => {
    const gym = training(fullBody);
    gym.lift();
    gym.apply(setLightDay(gym.logged, true));
    expect(gym.shown(0)).toEqual(['100×5', '80×5', '80×5']);
    expect(gym.shown(1)).toEqual(['80×5', '80×5', '80×5']);
    finish(gym);
    const advice = sessionAdvice(gym.logbook, 'today', DATE);
    expect(advice.map(({ next }) => next.baseKg)).toEqual([100, 100, 100, 100]);
  });

  it.each([
    ['leaves an exercise that was done in full its increase', [false, true], 102.5],
    ['keeps the plan of one that was done light, when it is unmarked', [true, false], 100],
  ])('%s', (_, [before, after], nextKg) => {
    const gym = training(fullBody, { lightDay: before });
    for (let set = 0; set < 3; set++) gym.lift();
    gym.apply(setLightDay(gym.logged, after));
    finish(gym);
    expect(sessionAdvice(gym.logbook, 'today', DATE)[0].next.baseKg).toBe(nextKg);
  });

  it('still counts for an exercise that was begun light, whose other sets go back up', () => {
    const gym = training(fullBody, { lightDay: true });
    gym.lift();
    gym.apply(setLightDay(gym.logged, false));
    expect(gym.shown()).toEqual(['80×5', '100×5', '100×5']);
    expect(gym.exercise(0).entry.adjustments).toEqual(['light']);
    expect(gym.exercise(1).entry.adjustments).toBeUndefined();
  });

  it('can be unmarked, which restores the day exactly', () => {
    const gym = training(fullBody, { minutes: 22 });
    const contents = () => gym.logged.performances.map(({ entry, sets }) => ({ entry, sets }));
    const before = contents();
    gym.apply(setLightDay(gym.logged, true));
    gym.apply(setLightDay(gym.logged, false));
    expect(contents()).toEqual(before);
  });

  it.each([
    ['that is still to be lifted', 0, ['100×3', '80×5', '80×5'], ['100×3', '90×5', '90×5']],
    ['that was lifted', 1, ['100×3', '90×5', '80×5'], ['100×3', '90×5', '90×5']],
  ])('does not add to a lighter weight %s, which comes back after it', (_, sets, light, full) => {
    const gym = training(fullBody);
    gym.lift({ reps: 3 });
    gym.apply(acceptSetOffer(gym.exercise(), offerAfterSet(gym.logbook, gym.exercise())));
    if (sets) gym.lift();
    gym.apply(setLightDay(gym.logged, true));
    expect(gym.shown()).toEqual(light);
    gym.apply(setLightDay(gym.logged, false));
    expect(gym.shown()).toEqual(full);
  });

  it('keeps a weight that was lighter still, and reaches an added exercise', () => {
    const gym = training(fullBody);
    gym.lift({ weightKg: 70 });
    gym.apply(setLightDay(gym.logged, true));
    expect(gym.shown()).toEqual(['70×5', '70×5', '70×5']);
    gym.apply(addExercise(gym.logbook, gym.logged.session, 'plank'));
    expect(gym.rows(4)[0].seconds).toBe(25);
  });

  it('does not add to another reduction', () => {
    const gym = training(fullBody, { readiness: { sleep: 3, soreness: 3, energy: 3 } });
    gym.apply(setLightDay(gym.logged, true));
    expect(gym.shown()).toEqual(['80×5', '80×5']);
  });
});
