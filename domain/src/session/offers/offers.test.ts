import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { display, planned, session, tier, workout } from '../../../test/builders';
import { training } from '../../../test/training';
import { exerciseOf } from '../../catalog/lookup';
import { gridOf } from '../../logbook/settings';
import { setHurt } from '../exercises/exercises';
import { setToRate } from '../sets/effort';
import { pendingRowsOf } from '../sets/rows';
import { setLightDay } from '../targets/light-day';
import { wordSetOffer } from '../wording/wording';
import { acceptSetOffer, offerAfterSet } from './offers';

function trainingOf(id, fields = {}, ...records) {
  const gym = training([workout('Day', [planned(id, fields)]), tier('pro'), ...records]);
  const offer = () => offerAfterSet(gym.logbook, gym.exercise());
  const accept = () => gym.apply(acceptSetOffer(gym.exercise(), offer()));
  return { gym, offer, accept };
}

describe('after a missed set', () => {
  it('offers no rest inside a superset', () => {
    const [squat, row] = [planned('back-squat'), planned('barbell-row')];
    const order = { type: 'order', id: 'a', ids: [squat.id, row.id], linkedIds: [squat.id] };
    const gym = training([workout('Day', [squat, row]), order, tier('pro')]);
    gym.lift({ reps: 4 });
    gym.lift({ reps: 4 });
    expect([0, 1].map((place) => offerAfterSet(gym.logbook, gym.exercise(place)))).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('offers 60 s more rest for one rep short, within the limit', () => {
    const { gym, offer, accept } = trainingOf('back-squat', { restSec: 570 });
    gym.lift({ reps: 4 });
    expect(offer()).toMatchObject({ kind: 'moreRest', seconds: 30 });
    accept();
    expect(gym.rows()[0].restSec).toBe(600);

    const usual = trainingOf('back-squat');
    usual.gym.lift({ reps: 4 });
    expect(wordSetOffer(usual.offer(), 'kg', 'external')).toEqual({
      reason: '4 of 5 reps',
      accept: 'Rest 60 s more',
      decline: 'Keep rest',
    });
  });

  it.each([
    [8, 182.5],
    [7, 175],
    [6, 170],
    [1, 170],
  ])('offers 3%% a rep and 3%%, at most 15%%, off 200 kg for %i of 10', (reps, weightKg) => {
    const { gym, offer } = trainingOf('back-squat', { weightKg: 200, reps: 10 });
    gym.lift({ reps });
    expect(offer()).toMatchObject({ kind: 'lighter', to: { weightKg, reps: 10 } });
  });

  it('changes nothing until it is accepted, and never the target', () => {
    const { gym, offer, accept } = trainingOf('back-squat');
    gym.lift({ reps: 3 });
    expect(gym.shown()).toEqual(['100×3', '100×5', '100×5']);
    accept();
    expect(gym.shown()).toEqual(['100×3', '90×5', '90×5']);
    expect(gym.rows()[1]).toMatchObject({ targetWeightKg: 100, targetReps: 5 });
    expect(offer()).toBeUndefined();
  });

  it('offers to end after a second miss, or after no reps', () => {
    const { gym, offer, accept } = trainingOf('back-squat');
    gym.lift({ reps: 3 });
    accept();
    gym.lift({ reps: 4 });
    expect(offer().kind).toBe('end');
    accept();
    expect(pendingRowsOf(gym.exercise())).toEqual([]);

    const failed = trainingOf('back-squat');
    failed.gym.lift({ reps: 0 });
    expect(failed.offer().kind).toBe('end');
  });

  it("measures against today's goal", () => {
    const lastTime = session('2026-12-28', [{ of: planned('back-squat'), reps: [5, 4, 3] }]);
    const { gym, offer } = trainingOf('back-squat', {}, lastTime);
    gym.lift();
    gym.lift({ reps: 4 });
    expect(offer()).toBeUndefined();
  });

  it('offers only rest inside a rep range, and never the end', () => {
    const press = { weightKg: 50, minReps: 8, reps: 12 };
    const lastTime = session('2026-12-28', [
      { of: planned('overhead-press', press), reps: [12, 12, 11] },
    ]);
    const { gym, offer, accept } = trainingOf('overhead-press', press, lastTime);
    gym.lift({ reps: 9 });
    expect(offer().kind).toBe('moreRest');
    accept();
    gym.lift({ reps: 7 });
    expect(offer().kind).toBe('lighter');
  });

  it('takes a coarse step only when the missing reps call for one as large', () => {
    const afterReps = (reps) => {
      const steps = { type: 'exerciseSetting', id: 'dumbbell-curl', stepKg: 2.5 };
      const { gym, offer } = trainingOf('dumbbell-curl', { weightKg: 7.5, reps: 12 }, steps);
      gym.lift({ reps });
      return offer();
    };
    expect(afterReps(9).kind).toBe('moreRest');
    expect(afterReps(2)).toMatchObject({ kind: 'lighter', to: { weightKg: 5 } });
  });

  it('raises low goals to what the lighter weight allows', () => {
    const lastTime = session('2026-12-28', [{ of: planned('back-squat'), reps: [4, 3, 2] }]);
    const { gym, offer, accept } = trainingOf('back-squat', {}, lastTime);
    gym.lift({ reps: 2 });
    expect(wordSetOffer(offer(), 'kg', 'external').accept).toBe('Use 90 kg');
    accept();
    expect(gym.shown()).toEqual(['100×2', '90×5', '90×5']);
    expect(offer()).toBeUndefined();
  });

  it('offers no more rest before a back-off set, or once it was turned down', () => {
    const top = trainingOf('back-squat', { backoffPercent: 90 });
    top.gym.lift({ reps: 4 });
    expect(top.offer()).toBeUndefined();

    const { gym, offer, accept } = trainingOf('back-squat', { sets: 4 });
    gym.lift({ reps: 4 });
    accept();
    gym.lift({ reps: 4 });
    expect(offer().kind).toBe('moreRest');
    gym.lift({ reps: 4 });
    expect(offer()).toBeUndefined();
  });

  it('adds assistance on an assisted lift, and takes reps off where there is no load', () => {
    const assisted = trainingOf('assisted-pull-up', { weightKg: 30, reps: 8 });
    assisted.gym.lift({ reps: 5 });
    expect(assisted.offer().to.weightKg).toBeGreaterThan(30);

    const { gym, accept } = trainingOf('push-up', { weightKg: 0, reps: 20 });
    gym.lift({ reps: 16 });
    accept();
    expect(gym.shown()).toEqual(['0×16', '0×17', '0×17']);
  });

  it('offers nothing on Free, or when no set is left', () => {
    const free = trainingOf('back-squat', {}, tier('free'));
    free.gym.lift({ reps: 3 });
    expect(free.offer()).toBeUndefined();
    const single = trainingOf('back-squat', { sets: 1 });
    single.gym.lift({ reps: 3 });
    expect(single.offer()).toBeUndefined();
  });

  it('never offers anything harder, or a weight that cannot be loaded', () => {
    const cases = fc.record({
      id: fc.constantFrom('back-squat', 'dumbbell-curl', 'leg-press', 'pull-up'),
      weightKg: fc.integer({ min: 0, max: 1000 }).map((halves) => halves / 2),
      reps: fc.integer({ min: 0, max: 9 }),
      estimated: fc.boolean(),
      weightUnit: fc.constantFrom('kg', 'lb'),
    });
    fc.assert(
      fc.property(cases, ({ id, reps, weightUnit, ...plan }) => {
        const { gym, offer } = trainingOf(id, { ...plan, reps: 10 }, display({ weightUnit }));
        gym.lift({ reps });
        const { from, to } = offer() ?? {};
        if (!to) return;
        expect(to.weightKg).toBeLessThanOrEqual(from.weightKg);
        expect(to.reps).toBeLessThanOrEqual(from.reps);
        if (to.weightKg !== from.weightKg)
          expect(gridOf(gym.logbook, exerciseOf(gym.logbook, id)).holds(to.weightKg)).toBe(true);
      }),
    );
  });
});

describe('an estimated start weight', () => {
  const guessed = (id = 'back-squat', fields = {}) =>
    trainingOf(id, { estimated: true, ...fields }, tier('free'));

  it.each([
    [{ reps: 5 }, undefined],
    [{ reps: 5, repsLeft: 2 }, undefined],
    [{ reps: 5, repsLeft: 4 }, 110],
    [{ reps: 12 }, 112.5],
    [{ reps: 40 }, 120],
    [{ reps: 3 }, 87.5],
    [{ reps: 0 }, 80],
  ])('after %j becomes %s kg, on any tier', (result, weightKg) => {
    const { gym, offer } = guessed();
    gym.lift(result);
    expect(offer()?.to.weightKg).toBe(weightKg);
  });

  it('goes up by a whole step where the steps are coarse', () => {
    const { gym, accept } = guessed('dumbbell-curl', { weightKg: 5, reps: 12 });
    gym.lift({ repsLeft: 4 });
    accept();
    expect(gym.shown()).toEqual(['5×12', '6×12', '6×12']);
  });

  it('takes assistance off when it was too easy', () => {
    const { gym, offer } = guessed('assisted-pull-up', { weightKg: 30, reps: 8 });
    gym.lift({ repsLeft: 4 });
    expect(offer().to.weightKg).toBeLessThan(30);
  });

  it('asks the reps left after every set, where a known weight asks after the last', () => {
    const { gym } = guessed();
    const first = gym.lift();
    expect(setToRate(gym.logged)).toEqual(first);

    const known = trainingOf('back-squat', { sets: 2 }).gym;
    known.lift();
    expect(setToRate(known.logged)).toBeUndefined();
    const last = known.lift();
    expect(setToRate(known.logged)).toEqual(last);
  });
});

const share = (percent, reps, more = {}) => ({
  count: 1,
  reps,
  load: { of: 'base', percent },
  ...more,
});

describe('in a scheme of percentages', () => {
  const scheme = [share(75, 5), share(85, 5, { open: true }), share(50, 10, { count: 3 })];

  it('leaves the light sets alone after a missed top set', () => {
    const { gym, offer } = trainingOf('back-squat', { scheme });
    gym.lift();
    gym.lift({ reps: 2 });
    expect(offer()).toBeUndefined();
  });

  it('offers a top set within reach after a miss on the way up', () => {
    const { gym, accept } = trainingOf('back-squat', { scheme });
    gym.lift({ reps: 3 });
    accept();
    expect(gym.shown().slice(0, 3)).toEqual(['75×3', '67.5×5', '50×10']);
  });
});

describe('on a day planned by effort', () => {
  const scheme = [
    { count: 1, reps: 3, rpe: 8, load: { of: 'effort' } },
    { count: 2, reps: 3, load: { of: 'topSet', percent: 90 } },
  ];

  it.each([
    [{ weightKg: 155, repsLeft: 2 }, 140, undefined],
    [{ repsLeft: 1.5 }, 135, undefined],
    [{ repsLeft: 0 }, 135, 127.5],
    [{ repsLeft: 4 }, 135, 142.5],
  ])('follows a top set of %j with %i kg, and offers %s', (top, backOffKg, offeredKg) => {
    const { gym, offer } = trainingOf('back-squat', { weightKg: 175, scheme });
    expect(gym.shown()).toEqual(['150×3', '135×3', '135×3']);
    expect(setToRate((gym.lift(top), gym.logged))).toBeDefined();
    expect([gym.rows()[2].weightKg, offer()?.to.weightKg]).toEqual([backOffKg, offeredKg]);
  });

  it('offers the weight at which the next set takes its own effort', () => {
    const { gym, offer } = trainingOf('back-squat', {
      restSec: 180,
      scheme: [{ count: 3, reps: 5, rpe: 8 }],
    });
    const set = gym.lift({ repsLeft: 2 });
    expect(offer()).toBeUndefined();
    gym.apply([{ ...set, repsLeft: 0 }]);
    expect(wordSetOffer(offer(), 'kg', 'external')).toMatchObject({
      reason: '5 reps at RPE 10',
      accept: 'Use 92.5 kg',
    });
  });
});

describe('on a strong day', () => {
  it.each([
    [{}, undefined],
    [{ repsLeft: 2 }, undefined],
    [{ repsLeft: 4 }, 102.5],
    [{ reps: 15 }, 105],
  ])('offers after %j a next set of %s kg', (result, weightKg) => {
    const { gym, offer } = trainingOf('back-squat');
    gym.lift(result);
    expect(offer()?.to.weightKg).toBe(weightKg);
  });

  it.each([
    ['on a light day', (gym) => setLightDay(gym.logged, true)],
    ['when it hurt', (gym) => setHurt(gym.exercise(), true)],
  ])('offers nothing heavier %s', (_, choose) => {
    const { gym, offer } = trainingOf('back-squat');
    gym.apply(choose(gym));
    gym.lift({ repsLeft: 4 });
    expect(offer()).toBeUndefined();
  });
});
