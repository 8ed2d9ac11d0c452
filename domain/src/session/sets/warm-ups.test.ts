import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { display, planned, workout } from '../../../test/builders';
import { training } from '../../../test/training';
import { volumeOf } from '../../analysis/volume';
import { exerciseOf } from '../../catalog/lookup';
import { hasLiftedSet } from '../../logbook/sets';
import { gridOf } from '../../logbook/settings';
import { undoValidation, validateSet } from './sets';
import { warmUpRamp } from './warm-ups';

const rampOf = (gym, place = 0) => warmUpRamp(gym.logbook, gym.exercise(place), gym.rows(place)[0]);
const shown = (gym, place = 0) => rampOf(gym, place).map((set) => `${set.weightKg}×${set.reps}`);
const day = (...exercises) => training([workout('Day', exercises)]);

describe('the warm-up ramp', () => {
  it.each([
    ['back-squat', 100, 5, ['20×8', '40×5', '60×3', '80×2', '90×1']],
    ['back-squat', 100, 6, ['20×8', '40×5', '60×3', '80×2']],
    ['overhead-press', 30, 5, ['20×8', '25×2', '27.5×1']],
    ['overhead-press', 20, 5, []],
    ['dumbbell-bench-press', 32, 8, ['16×8', '24×3']],
    ['leg-press', 200, 8, []],
    ['pull-up', 20, 5, []],
  ])('for %s at %d kg × %i is %j', (id, weightKg, reps, ramp) => {
    expect(shown(day(planned(id, { weightKg, reps })))).toEqual(ramp);
  });

  it('is only for the first lift of a pattern', () => {
    const ids = ['deadlift', 'bench-press', 'romanian-deadlift', 'dumbbell-bench-press'];
    const gym = day(...ids.map((id) => planned(id)));
    expect(ids.map((_, place) => rampOf(gym, place).length)).toEqual([5, 5, 0, 0]);
  });

  it('is for a small dumbbell lift only at the start of a session', () => {
    const [curl, squat] = [planned('dumbbell-curl', { weightKg: 20 }), planned('back-squat')];
    expect(shown(day(curl, squat))).toEqual(['10×8', '15×3']);
    expect(shown(day(squat, curl), 1)).toEqual([]);
  });

  it('stores a set only while it is ticked, outside the volume', () => {
    const gym = day(planned('back-squat'));
    const [ticked] = gym.apply(validateSet(gym.logged, rampOf(gym)[1], gym.at));
    expect(rampOf(gym).map(({ validated }) => validated)).toEqual([
      false,
      true,
      false,
      false,
      false,
    ]);
    expect(volumeOf(gym.logbook, gym.logged)).toBe(0);
    expect(hasLiftedSet(gym.logged)).toBe(false);
    expect(gym.shown()).toEqual(['100×5', '100×5', '100×5']);
    gym.apply(undoValidation(gym.logbook, gym.exercise(), ticked));
    expect(gym.exercise().sets).toHaveLength(3);
  });

  it('always climbs through loadable weights to below the work weight', () => {
    const plates = fc.subarray([25, 20, 10, 5, 2.5, 1.25, 0.5], { minLength: 1 });
    const unit = fc.constantFrom('kg', 'lb');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 500 }), plates, unit, (weightKg, plates, id) => {
        const gym = training([
          workout('Day', [planned('back-squat', { weightKg })]),
          display({ weightUnit: id }),
          { type: 'rack', id, bar: 20, plates },
        ]);
        const grid = gridOf(gym.logbook, exerciseOf(gym.logbook, 'back-squat'));
        rampOf(gym).forEach((set, place, ramp) => {
          expect(grid.holds(set.weightKg)).toBe(true);
          expect(set.weightKg).toBeLessThan(ramp[place + 1]?.weightKg ?? weightKg);
        });
      }),
    );
  });
});
