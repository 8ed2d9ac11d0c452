import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planned, tier, workout } from '../../test/builders';
import { training } from '../../test/training';
import { allSets } from '../logbook/sets';
import { setLightDay, trimToMinutes } from './day';
import { addExercise, restoreExercise, skipExercise } from './exercises';
import { acceptSetOffer, offerAfterSet } from './offers';
import { nextExercise } from './order';
import { isPending, pendingRowsOf, rowsOf } from './rows';
import { addSet, removeSet, restoreSet } from './sets';
import { swapForGood, swapForToday } from './swap';

const IDS = ['bench-press', 'barbell-row', 'push-up', 'assisted-pull-up', 'dumbbell-curl'];

const PLAN = [
  planned('bench-press', { backoffPercent: 90 }),
  planned('barbell-row', { reps: 12, minReps: 8, estimated: true }),
  planned('push-up', { weightKg: 0, reps: 15 }),
];

/** Everything that an athlete can do without meaning to touch a lifted set. */
const ACTIONS = {
  addSet: (_gym, own) => addSet(own),
  skipSet: (_gym, own) => rowsOf(own).filter(isPending).slice(0, 1).flatMap(removeSet),
  restoreSet: (_gym, own) => own.sets.filter(({ skipped }) => skipped).flatMap(restoreSet),
  skip: (_gym, own) => skipExercise(own),
  restore: (_gym, own) => restoreExercise(own),
  add: (gym, _own, n) => addExercise(gym.logbook, gym.logged.session, IDS[n % IDS.length]),
  swap: (gym, own, n) => swapForToday(gym.logbook, own, IDS[n % IDS.length]),
  swapForGood: (gym, own, n) => swapForGood(gym.logbook, own, IDS[n % IDS.length]),
  light: (gym, _own, n) => setLightDay(gym.logbook, gym.logged, n % 2 === 0),
  trim: (gym, _own, n) => trimToMinutes(gym.logbook, gym.logged, n + 1),
  accept(gym, own) {
    const offer = offerAfterSet(gym.logbook, own);
    return offer ? acceptSetOffer(own, offer) : [];
  },
};

const step = fc.tuple(
  fc.oneof(fc.constant('lift'), fc.constantFrom(...Object.keys(ACTIONS))),
  fc.nat(20),
  fc.nat(20),
);

const summary = ({ id, exerciseId, weightKg, reps }) => `${id} ${exerciseId} ${weightKg}×${reps}`;

it('writes valid records, keeps every lifted set and can be finished, whatever the athlete does', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const order = {
        type: 'order',
        id: 'a',
        ids: PLAN.map(({ id }) => id),
        linkedIds: [PLAN[0].id],
      };
      const gym = training([workout('Upper', PLAN), order, tier('pro')]);
      const lifted = [];
      for (const [name, place, n] of steps) {
        const own = gym.exercise(place % gym.logged.performances.length);
        if (name !== 'lift') gym.apply(ACTIONS[name](gym, own, n));
        else if (pendingRowsOf(own).length) lifted.push(gym.lift({ reps: n }, own));
      }
      const left = gym.logged.performances.flatMap(pendingRowsOf).length;
      for (let count = 0; count < left; count++) lifted.push(gym.lift());

      expect(nextExercise(gym.logged)).toBeUndefined();
      const logged = allSets(gym.logged).filter(({ validated }) => validated);
      expect(logged.map(summary).sort()).toEqual(lifted.map(summary).sort());
      expect(gym.logged.performances.map(({ entry }) => entry)).toEqual(gym.logged.session.entries);
    }),
  );
});
