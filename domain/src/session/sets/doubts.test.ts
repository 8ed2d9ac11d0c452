import { describe, expect, it } from 'vitest';
import { planned, session, workout } from '../../../test/builders';
import { training } from '../../../test/training';
import { exerciseOf } from '../../catalog/lookup';
import { wordDoubt } from '../wording/wording';
import { doubtAbout } from './doubts';
import { isPending } from './rows';

/** Today's plan for a lift, and the best set that it has had. */
function lifting(id, plan = {}, best = undefined) {
  const history = best ? [session('2026-12-28', [{ of: id, kg: best[0], reps: [best[1]] }])] : [];
  const gym = training([workout('Day', [planned(id, plan)]), ...history]);
  const asks = (typed = {}) => {
    const doubt = doubtAbout(gym.logbook, gym.logged, { ...gym.rows().find(isPending), ...typed });
    const words = doubt && wordDoubt(doubt, 'kg', exerciseOf(gym.logbook, id).loading);
    return words && `${words.question} ${words.reason}`;
  };
  return { gym, asks };
}

describe('a weight far above the best', () => {
  it('is questioned beyond 20%, and only once', () => {
    const { gym, asks } = lifting('bench-press', {}, [100, 5]);
    expect(asks({ weightKg: 120 })).toBeUndefined();
    expect(asks({ weightKg: 122.5 })).toBe('Was it 122.5 kg? Your best is 100 kg.');
    gym.lift({ weightKg: 122.5, reps: 0 });
    expect(asks({ weightKg: 122.5 })).toBeUndefined();
    expect(asks({ weightKg: 225 })).toBe('Was it 225 kg? Your best is 100 kg.');
  });

  it("is not questioned when it is today's own, or one step above the best", () => {
    expect(lifting('dumbbell-curl', { weightKg: 10 }, [7, 5]).asks()).toBeUndefined();
    const { asks } = lifting('pull-up', { weightKg: 2.5 }, [2.5, 5]);
    expect(asks({ weightKg: 5 })).toBeUndefined();
    expect(asks({ weightKg: 25 })).toBe('Was it +25 kg? Your best is +2.5 kg.');
  });

  it('is not questioned without a best, or when it is assistance', () => {
    expect(lifting('bench-press').asks({ weightKg: 300 })).toBeUndefined();
    const { asks } = lifting('assisted-pull-up', { weightKg: 20 }, [20, 5]);
    expect(asks({ weightKg: 40 })).toBeUndefined();
  });
});

describe("a weight under half of today's", () => {
  it('is questioned once, with or without a history', () => {
    const { gym, asks } = lifting('back-squat', { weightKg: 87.5 });
    expect(asks({ weightKg: 45 })).toBeUndefined();
    expect(asks({ weightKg: 8.75 })).toBe("Was it 8.75 kg? Today's weight is 87.5 kg.");
    gym.lift({ weightKg: 8.75 });
    expect(asks()).toBeUndefined();
  });

  it('is not questioned when the belt or the assistance is left off', () => {
    for (const id of ['pull-up', 'assisted-pull-up'])
      expect(lifting(id, { weightKg: 20 }).asks({ weightKg: 0 })).toBeUndefined();
  });
});

describe('reps far above the best', () => {
  it('are questioned once, and a good day is not', () => {
    const { gym, asks } = lifting('bench-press', { reps: 3 }, [100, 3]);
    expect(asks({ reps: 8 })).toBeUndefined();
    expect(asks({ weightKg: 60, reps: 25 })).toBeUndefined();
    expect(asks({ reps: 33 })).toBe('Was it 33 reps? Your best is 100 kg × 3.');
    gym.lift({ reps: 33 });
    expect(asks({ reps: 33 })).toBeUndefined();
  });

  it('are questioned with no load too, unless the plan asks for them', () => {
    const pushUps = (reps) => lifting('push-up', { weightKg: 0, reps }, [0, 10]).asks;
    expect(pushUps(10)({ reps: 100 })).toBe('Was it 100 reps? Your best is 10 reps.');
    expect(pushUps(30)()).toBeUndefined();
  });
});
