import { describe, expect, it } from 'vitest';
import { display, edited, planned, session, tier, workout } from '../../../test/builders';
import { DATE, training } from '../../../test/training';
import { personalRecordOf } from '../../analysis/records';
import { sessionAdvice } from '../../coach/offers/advice';
import { toKg } from '../../loads/units';
import { removalOf } from '../../schema/records';
import { finishSession } from '../ending';
import { prefilledRows } from './rows';
import { addSet, editSet, removeSet, restoreSet, undoValidation, validateSet } from './sets';

const squat = planned('back-squat');
const legs = workout('Legs', [squat]);

describe('starting', () => {
  it('copies the targets, so that editing or deleting the workout changes nothing', () => {
    const gym = training([legs]);
    gym.apply([edited(squat, { weightKg: 60 }), removalOf({ type: 'workout', id: 'a' })]);
    expect(gym.logged.session).toMatchObject({ name: 'Legs', date: DATE, deviceId: 'phone' });
    expect(gym.rows()[2]).toMatchObject({
      kind: 'work',
      plannedId: squat.id,
      targetWeightKg: 100,
      targetReps: 5,
    });
  });

  it.each([
    ['pro', ['100×5', '100×4', '100×4']],
    ['free', ['100×5', '100×5', '100×5']],
  ] as const)('prefills the rows after 5, 4, 3 on %s', (name, rows) => {
    const gym = training([
      legs,
      tier(name),
      session('2026-12-28', [{ of: squat, reps: [5, 4, 3] }]),
    ]);
    expect(gym.shown()).toEqual(rows);
    expect(gym.rows().map(({ targetReps }) => targetReps)).toEqual([5, 5, 5]);
  });

  it('stores the readiness answers, and applies them unless told to train as planned', () => {
    const readiness = { sleep: 2, soreness: 5, energy: 2 };
    expect(training([legs], { readiness }).shown()).toEqual(['80×5', '80×5']);
    const gym = training([legs], { readiness, asPlanned: true });
    expect(gym.shown()).toEqual(['100×5', '100×5', '100×5']);
    expect(gym.logged.session.readiness).toEqual(readiness);
  });
});

describe('an edited weight', () => {
  it('carries to the remaining sets, while it is typed and once it is validated', () => {
    const gym = training([legs]);
    const typed = { [gym.rows()[1].id]: { weightKg: 90, reps: 3 } };
    expect(prefilledRows(gym.logbook, gym.exercise(), typed)).toMatchObject([
      { weightKg: 100, reps: 5 },
      { weightKg: 90, reps: 3 },
      { weightKg: 90, reps: 5 },
    ]);
    gym.lift({ weightKg: 105 });
    expect(gym.shown()).toEqual(['105×5', '105×5', '105×5']);
  });

  it('passes over a skipped set, and stops at one with a weight of its own', () => {
    const gym = training([workout('Legs', [edited(squat, { sets: 4 })])]);
    gym.apply([...removeSet(gym.rows()[1]), ...editSet(gym.rows()[3], { weightKg: 100 })]);
    gym.lift({ weightKg: 110 });
    expect(gym.shown().slice(2)).toEqual(['110×5', '100×5']);
  });

  it('keeps back-off sets in proportion, on loadable weights', () => {
    const gym = training([workout('Legs', [edited(squat, { weightKg: 140, backoffPercent: 90 })])]);
    expect(gym.shown()).toEqual(['140×5', '125×5', '125×5']);
    gym.lift({ weightKg: 150 });
    expect(gym.shown()).toEqual(['150×5', '135×5', '135×5']);
  });

  it('stays exactly as typed in pounds', () => {
    const gym = training([legs, display({ weightUnit: 'lb' })]);
    gym.lift({ weightKg: toKg(231, 'lb') });
    expect(gym.rows()[2].weightKg).toBe(toKg(231, 'lb'));
  });
});

describe('validating', () => {
  it('writes the row and the rest taken before it, in under 1 KB', () => {
    const gym = training([workout('Legs', [edited(squat, { sets: 20 })])]);
    const first = gym.lift({ weightKg: 105 });
    const changes = validateSet(gym.logged, gym.rows()[1], gym.at + 143_000);
    expect(changes).toMatchObject([
      { index: 1, weightKg: 105, validated: true },
      { id: first.id, restSec: 90, restTakenSec: 143 },
    ]);
    expect(JSON.stringify(changes).length).toBeLessThan(1000);
  });

  it.each([
    [3_600_000, 600],
    [-5000, 0],
  ])('keeps the rest taken within its limits after %i ms', (gap, restTakenSec) => {
    const gym = training([legs]);
    gym.lift();
    expect(validateSet(gym.logged, gym.rows()[1], gym.at + gap)[1]).toMatchObject({ restTakenSec });
  });

  it('can be undone, and keeps what was lifted in the row', () => {
    const gym = training([legs]);
    const set = gym.lift({ weightKg: 95, reps: 4, repsLeft: 1 });
    gym.apply(undoValidation(gym.logbook, gym.exercise(), set));
    expect(gym.shown()).toEqual(['95×4', '95×5', '95×5']);
    expect(gym.rows()[0]).toMatchObject({ validated: false });
    expect(gym.rows()[0]).not.toHaveProperty('repsLeft');
  });

  it('leaves an undone row following the set before, if it did so before', () => {
    const gym = training([legs]);
    const [first, second] = [gym.lift({ weightKg: 95 }), gym.lift()];
    gym.apply(undoValidation(gym.logbook, gym.exercise(), second));
    gym.apply(editSet(first, { weightKg: 97.5 }));
    expect(gym.shown()).toEqual(['97.5×5', '97.5×5', '97.5×5']);
  });
});

describe('what the coach makes of it', () => {
  const suggestionAfter = (train) => {
    const gym = training([legs, tier('pro')]);
    train(gym);
    gym.apply(finishSession(gym.logged, gym.at));
    return { gym, advice: () => sessionAdvice(gym.logbook, 'today', DATE)[0] };
  };
  const liftAll = (gym) => [gym.lift(), gym.lift(), gym.lift()];

  it('lets no added set decide', () => {
    const { advice } = suggestionAfter((gym) => {
      liftAll(gym);
      gym.apply(addSet(gym.exercise()));
      expect(gym.lift({ weightKg: 110, reps: 2 })).toMatchObject({ kind: 'added', index: 3 });
    });
    expect(advice().suggestion.plan.baseKg).toBe(102.5);
  });

  it('gives no increase after a skipped set, and does once it is restored and lifted', () => {
    const skipping = (gym) => [gym.apply(removeSet(gym.rows()[2])), gym.lift(), gym.lift()];
    expect(suggestionAfter(skipping).advice().suggestion).toBeUndefined();
    const { advice } = suggestionAfter((gym) => {
      skipping(gym);
      gym.apply(restoreSet(gym.rows()[2]));
      gym.lift();
    });
    expect(advice().suggestion.plan.baseKg).toBe(102.5);
  });

  it('rebuilds the record and withdraws the increase when a past set is corrected or deleted', () => {
    const { gym, advice } = suggestionAfter((gym) => [
      gym.lift(),
      gym.lift(),
      gym.lift({ weightKg: 400 }),
    ]);
    const best = () =>
      personalRecordOf(gym.logbook, { id: 'back-squat', loading: 'external' }).top.weightKg;
    gym.apply(editSet(gym.rows()[2], { weightKg: 105 }));
    expect(best()).toBe(105);
    gym.apply(removeSet(gym.rows()[2]));
    expect(best()).toBe(100);
    expect(advice().suggestion).toBeUndefined();
  });
});
