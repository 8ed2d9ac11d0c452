import { describe, expect, it } from 'vitest';
import { planned, tier, workout } from '../../test/builders';
import { DATE, training } from '../../test/training';
import { sessionAdvice } from '../coach/offers/advice';
import { judge } from '../prescription/judge';
import { minutesLeft, setLightDay, trimToMinutes } from './day';
import { finishSession } from './ending';
import { nextExercise } from './order';
import { pendingRowsOf } from './rows';

const ids = ['back-squat', 'bench-press', 'lying-leg-curl', 'dumbbell-curl'];
const fullBody = [
  workout(
    'Full',
    ids.map((id) => planned(id)),
  ),
  tier('pro'),
];

const setsLeft = (gym) => gym.logged.performances.map((own) => pendingRowsOf(own).length);
function finish(gym) {
  while (nextExercise(gym.logged)) gym.lift();
  gym.apply(finishSession(gym.logged, gym.at));
}

describe('a light day', () => {
  it('lightens the sets that are left, and earns no increase', () => {
    const gym = training(fullBody);
    gym.lift();
    gym.apply(setLightDay(gym.logbook, gym.logged, true));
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
    gym.apply(setLightDay(gym.logbook, gym.logged, after));
    finish(gym);
    expect(sessionAdvice(gym.logbook, 'today', DATE)[0].next.baseKg).toBe(nextKg);
  });

  it('still counts for an exercise that was begun light, whose other sets go back up', () => {
    const gym = training(fullBody, { lightDay: true });
    gym.lift();
    gym.apply(setLightDay(gym.logbook, gym.logged, false));
    expect(gym.shown()).toEqual(['80×5', '100×5', '100×5']);
    expect(gym.exercise(0).entry.adjustments).toEqual(['light']);
    expect(gym.exercise(1).entry.adjustments).toBeUndefined();
  });

  it('can be unmarked, which restores the day exactly', () => {
    const gym = training(fullBody, { minutes: 22 });
    const contents = () => gym.logged.performances.map(({ entry, sets }) => ({ entry, sets }));
    const before = contents();
    gym.apply(setLightDay(gym.logbook, gym.logged, true));
    gym.apply(setLightDay(gym.logbook, gym.logged, false));
    expect(contents()).toEqual(before);
  });

  it('does not add to another reduction', () => {
    const gym = training(fullBody, { readiness: { sleep: 3, soreness: 3, energy: 3 } });
    gym.apply(setLightDay(gym.logbook, gym.logged, true));
    expect(gym.shown()).toEqual(['80×5', '80×5']);
  });
});

describe('short of time', () => {
  it('starts with what fits, and keeps the rest in the session as skipped', () => {
    const gym = training(fullBody, { minutes: 22 });
    expect(setsLeft(gym)).toEqual([3, 3, 2, 0]);
    expect(gym.exercise(3).entry.skipped).toBe(true);
  });

  it('trims what is left in mid-session, keeps the main lifts, and misses nothing', () => {
    const gym = training(fullBody);
    gym.lift();
    gym.apply(trimToMinutes(gym.logbook, gym.logged, 20));
    expect(setsLeft(gym)).toEqual([2, 3, 2, 0]);
    expect(minutesLeft(gym.logbook, gym.logged)).toBeLessThanOrEqual(20);
    finish(gym);
    const verdicts = gym.logged.performances.map((own) => judge(own, 'external')?.verdict);
    expect(verdicts).toEqual(['success', 'success', 'unfinished', undefined]);
  });

  it('changes nothing when there is time enough', () => {
    const gym = training(fullBody);
    expect(trimToMinutes(gym.logbook, gym.logged, 60)).toEqual([]);
  });
});
