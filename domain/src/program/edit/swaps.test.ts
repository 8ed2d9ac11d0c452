import { expect, test } from 'vitest';
import { logbookOf, profile, session } from '../../../test/builders';
import { exerciseOf } from '../../catalog/lookup';
import { closeVariationOf, rankSwaps } from './swaps';

function swapsFor(id: string) {
  const logbook = logbookOf(profile({ equipment: ['bodyweight'] }));
  return rankSwaps(logbook, exerciseOf(logbook, id)).map((other) => other.id);
}

test('a bodyweight lift is swapped for the closest in difficulty first', () => {
  expect(swapsFor('archer-push-up').slice(0, 3).sort()).toEqual([
    'decline-push-up',
    'deficit-push-up',
    'one-arm-push-up',
  ]);
  const squats = swapsFor('bodyweight-squat');
  expect(squats[0]).toBe('bodyweight-lunge');
  expect(squats.indexOf('pistol-squat')).toBeGreaterThan(squats.indexOf('bodyweight-split-squat'));
});

test('an exercise with a fraction of the load is no close variation', () => {
  const logbook = logbookOf(profile({ equipment: ['dumbbells'] }));
  expect(closeVariationOf(logbook, exerciseOf(logbook, 'dumbbell-calf-raise'))).toBeUndefined();
});

test('a variation is the same movement, but not the same exercise under another name', () => {
  const logbook = logbookOf(profile(), session('2027-01-04', [{ of: 'front-raise', reps: [10] }]));
  const variationOf = (id) => closeVariationOf(logbook, exerciseOf(logbook, id)).id;
  expect(variationOf('lateral-raise')).toMatch(/lateral-raise/);
  expect(variationOf('pec-deck')).not.toBe('machine-fly');
});
