import { describe, expect, it } from 'vitest';
import { planned, tier, workout } from '../../../test/builders';
import { DATE, training } from '../../../test/training';
import { sessionAdvice } from '../../coach/offers/advice';
import { dayTargets } from '../../coach/targets/day-targets';
import { judge } from '../../prescription/judge';
import { finishSession } from '../ending';
import { addExercise } from '../exercises/exercises';
import { nextExercise } from '../exercises/order';
import { pendingRowsOf } from '../sets/rows';
import { addSet } from '../sets/sets';
import { minutesLeft, trimToMinutes } from './short-of-time';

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

  it('keeps the sets that Today showed, the top set among them', () => {
    const ramp = [60, 70, 85, 50].map((percent) => ({
      count: 1,
      reps: 5,
      load: { of: 'base', percent },
    }));
    const gym = training([workout('Legs', [planned('back-squat', { scheme: ramp })])], {
      minutes: 5,
    });
    const [{ sets }] = dayTargets(gym.logbook, 'a', DATE, {
      coaching: false,
      minutes: 5,
    }).exercises;
    for (const rows of [sets, pendingRowsOf(gym.exercise())])
      expect(rows.map(({ weightKg }) => weightKg)).toEqual([70, 85]);
  });

  it('cuts added sets and exercises before any main lift, whose increase stands', () => {
    const gym = training(fullBody);
    gym.apply(addSet(gym.exercise()));
    gym.apply(addExercise(gym.logbook, gym.logged.session, 'lateral-raise'));
    gym.apply(trimToMinutes(gym.logbook, gym.logged, 16));
    expect(setsLeft(gym)).toEqual([3, 3, 0, 0, 0]);
    finish(gym);
    expect(sessionAdvice(gym.logbook, 'today', DATE).map(({ next }) => next.baseKg)).toEqual([
      102.5, 102.5,
    ]);
  });

  it('earns the increase when the cut set is done after all', () => {
    const gym = training(fullBody, { minutes: 5 });
    gym.apply(addSet(gym.exercise()));
    finish(gym);
    expect(sessionAdvice(gym.logbook, 'today', DATE).map(({ next }) => next.baseKg)).toEqual([
      102.5, 100,
    ]);
  });

  it('changes nothing when there is time enough', () => {
    const gym = training(fullBody);
    expect(trimToMinutes(gym.logbook, gym.logged, 60)).toEqual([]);
  });
});
