import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  display,
  edited,
  logbookOf,
  planned,
  profile,
  session,
  weighIn,
  workout,
} from '../../../test/builders';
import { CATALOG, CATALOG_BY_ID } from '../../catalog/exercises';
import { gridOf } from '../../logbook/settings';
import { closeVariationOf, rankSwaps } from '../edit/swaps';
import { estimateStartWeight, refreshStartWeights } from './start-weight';

const lifted = (date, of, kg, reps = [5, 5, 5]) => session(date, [{ of, kg, reps }]);
const athlete = (...records) => logbookOf(profile(), weighIn('2027-01-01', 80), ...records);
const start = (logbook, id, reps = 5) => estimateStartWeight(logbook, CATALOG_BY_ID.get(id), reps);

describe('start weights', () => {
  test('come from the body without history, lighter for women and heavier when advanced', () => {
    expect(start(athlete(), 'back-squat')).toEqual({
      weightKg: 72.5,
      source: 'body',
      estimated: true,
    });
    expect(start(athlete(profile({ sex: 'female' })), 'back-squat').weightKg).toBe(55);
    expect(start(athlete(profile({ level: 'advanced' })), 'back-squat').weightKg).toBe(92.5);
  });

  test('on a stack go by the last session, since an earlier one may have been in another gym', () => {
    const logbook = athlete(
      lifted('2027-01-04', 'triceps-pushdown', 70),
      lifted('2027-01-25', 'triceps-pushdown', 45),
    );
    expect(start(logbook, 'triceps-pushdown').weightKg).toBe(45);
  });

  test('follow the lift’s own history, at other reps too, and pass over a typo', () => {
    const logbook = athlete(
      lifted('2027-01-04', 'bench-press', 100),
      lifted('2027-01-06', 'bench-press', 100),
      lifted('2027-01-08', 'bench-press', 480),
    );
    expect(start(logbook, 'bench-press')).toEqual({
      weightKg: 100,
      source: 'own',
      estimated: false,
    });
    expect(start(logbook, 'bench-press', 10).weightKg).toBe(87.5);
  });

  test('rest on neither a slip nor days that were eased or hurt', () => {
    const heavy = lifted('2027-01-04', 'bench-press', 100);
    const eased = (date, entry) =>
      session(date, [{ of: 'bench-press', kg: 70, reps: [5, 5], entry }]);
    const logbook = athlete(
      heavy,
      eased('2027-01-06', { adjustments: ['deload'] }),
      eased('2027-01-08', { hurt: true }),
    );
    expect(start(logbook, 'bench-press').weightKg).toBe(100);

    const curls = athlete(
      lifted('2027-01-04', 'barbell-curl', 30),
      lifted('2027-01-06', 'barbell-curl', 300),
    );
    expect(start(curls, 'barbell-curl').weightKg).toBe(30);
  });

  test('of a carry are its last weight', () => {
    const walk = { of: 'farmers-walk', kg: 40, reps: [1, 1], set: { meters: 30 } };
    expect(start(athlete(session('2027-01-04', [walk])), 'farmers-walk', 1).weightKg).toBe(40);
  });

  test('stay under a top set that was done only once', () => {
    const logbook = athlete(lifted('2027-01-04', 'bench-press', [125, 115, 110]));
    expect(start(logbook, 'bench-press').weightKg).toBe(117.5);
  });

  test('follow a related lift cautiously, but not a machine to a barbell', () => {
    expect(start(athlete(lifted('2027-01-04', 'back-squat', 150)), 'front-squat')).toEqual({
      weightKg: 100,
      source: 'related',
      estimated: true,
    });
    expect(start(athlete(lifted('2027-01-04', 'leg-press', 400)), 'back-squat').source).toBe(
      'body',
    );
  });

  test('follow a related lift that has outgrown a history of long ago', () => {
    const frontSquatAfter = (date, kg) =>
      start(
        athlete(lifted(date, 'front-squat', kg), lifted('2027-01-04', 'back-squat', 150)),
        'front-squat',
      );
    expect(frontSquatAfter('2026-06-01', 60)).toMatchObject({ weightKg: 100, estimated: true });
    expect(frontSquatAfter('2026-06-01', 120)).toMatchObject({ weightKg: 120, estimated: false });
    expect(frontSquatAfter('2026-12-01', 60)).toMatchObject({ weightKg: 60, estimated: false });
  });

  test('add load to the body only for an athlete who does, and assist more for more reps', () => {
    expect(start(athlete(lifted('2027-01-04', 'pull-up', 0, [20])), 'pull-up').weightKg).toBe(0);
    expect(start(athlete(lifted('2027-01-04', 'pull-up', 20)), 'pull-up').weightKg).toBe(20);
    const assisted = athlete(lifted('2027-01-04', 'assisted-pull-up', 30));
    expect(start(assisted, 'assisted-pull-up').weightKg).toBe(30);
    expect(start(assisted, 'assisted-pull-up', 10).weightKg).toBe(37.5);
  });

  test('can always be loaded', () => {
    const exercise = fc.constantFrom(...CATALOG);
    const reps = fc.integer({ min: 1, max: 100 });
    const kg = fc.double({ min: 0, max: 500, noNaN: true });
    fc.assert(
      fc.property(
        exercise,
        exercise,
        kg,
        reps,
        fc.constantFrom('kg', 'lb'),
        (known, next, weight, count, weightUnit) => {
          const logbook = athlete(
            display({ weightUnit }),
            lifted('2027-01-04', known.id, weight, [count]),
          );
          return [known, next].every((lift) =>
            gridOf(logbook, lift).holds(estimateStartWeight(logbook, lift, count).weightKg),
          );
        },
      ),
    );
  });

  test('are refreshed from an import only where they are still guesses', () => {
    const squat = planned('back-squat', { estimated: true });
    const logbook = athlete(
      workout('A', [squat, planned('bench-press'), planned('deadlift', { estimated: true })]),
      lifted('2027-01-04', 'back-squat', 140),
      lifted('2027-01-05', 'bench-press', 60),
    );
    expect(refreshStartWeights(logbook)).toEqual([
      edited(squat, { weightKg: 140, estimated: false }),
    ]);
  });
});

describe('swaps', () => {
  const bench = CATALOG_BY_ID.get('bench-press');
  const idsFor = (logbook) => rankSwaps(logbook, bench).map(({ id }) => id);

  test('rank the pattern over the muscle, and a favourite first among its like', () => {
    const ids = idsFor(
      athlete(
        { type: 'favorite', id: 'machine-chest-press' },
        { type: 'favorite', id: 'cable-fly' },
      ),
    );
    expect(ids.slice(0, 2)).toEqual(['machine-chest-press', 'incline-bench-press']);
    expect(ids.indexOf('push-up')).toBeLessThan(ids.indexOf('cable-fly'));
    expect(ids).not.toContain('bench-press');
  });

  test('keep to the athlete’s equipment', () => {
    const swaps = rankSwaps(athlete(profile({ equipment: ['dumbbells'] })), bench);
    expect(new Set(swaps.map(({ equipment }) => equipment))).toEqual(new Set(['dumbbell']));
  });

  test('offer a close variation that the program lacks', () => {
    expect(closeVariationOf(athlete(), bench).id).toBe('paused-bench-press');
    const withPaused = athlete(workout('A', [planned('paused-bench-press')]));
    expect(closeVariationOf(withPaused, bench).id).toBe('incline-bench-press');
  });
});
