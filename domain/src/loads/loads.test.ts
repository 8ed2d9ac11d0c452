import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sum } from '../arithmetic';
import { restSec } from '../schema/fields';
import { loadGrid } from './loadable';
import { STANDARD_RACKS } from '../schema/defaults';
import { platesPerSide } from './plates';
import { typedNumber, typedWeight } from './typed';
import { fromKg, toKg } from './units';

const barbell = { equipment: 'barbell', loading: 'external', incrementKg: 2.5 };
const dumbbell = { equipment: 'dumbbell', loading: 'external', incrementKg: 1 };
const pullUp = { equipment: 'bodyweight', loading: 'bodyweight', incrementKg: 2.5 };
const { kg, lb } = STANDARD_RACKS;

describe('typed numbers', () => {
  test.each(['82,5', '82.5', ' 82.50 '])('%s is 82.5', (text) => {
    expect(typedWeight('kg').parse(text)).toBe(82.5);
  });

  test.each(['', 'abc', '-5', '1e2', '500.5', '1,000', '8 2'])(
    '%j is refused with the limits',
    (text) => {
      expect(typedWeight('kg').safeParse(text).error.issues[0].message).toBe(
        'Enter a weight from 0 to 500 kg',
      );
    },
  );

  test('limits are stated in the unit typed', () => {
    expect(typedWeight('lb').safeParse('1103').error.issues[0].message).toBe(
      'Enter a weight from 0 to 1102 lb',
    );
    expect(typedNumber(restSec).safeParse('601').error.issues[0].message).toBe(
      'Enter a whole number from 0 to 600',
    );
  });

  test('pounds are shown as they were typed', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 110_000 }),
        (cents) => fromKg(toKg(cents / 100, 'lb'), 'lb') === cents / 100,
      ),
    );
  });
});

describe('loadable weights', () => {
  test('a tenth off lands on the nearest that can be loaded', () => {
    expect(loadGrid(barbell, kg).nearest(102.5 * 0.9)).toBe(92.5);
    expect(fromKg(loadGrid(barbell, lb).nearest(toKg(126, 'lb')), 'lb')).toBe(125);
  });

  test('an own step leads to its next multiple', () => {
    expect(loadGrid(dumbbell, kg).above(20)).toBe(21);
    expect(loadGrid(dumbbell, kg, { stepKg: 2.5 }).above(20)).toBe(22.5);
    expect(
      fromKg(loadGrid(dumbbell, lb, { stepKg: toKg(10, 'lb') }).above(toKg(65, 'lb')), 'lb'),
    ).toBe(70);
  });

  test('nothing is lighter than the bar, and the body needs no load', () => {
    expect(loadGrid(barbell, kg).below(20)).toBe(20);
    expect(loadGrid(pullUp, kg).below(2.5)).toBe(0);
  });

  test('the heaviest plate that leaves a loadable rest goes on first', () => {
    expect(platesPerSide(142.5, kg)).toEqual([25, 25, 10, 1.25]);
    expect(platesPerSide(80, { ...kg, plates: [20, 15] })).toEqual([15, 15]);
    expect(platesPerSide(toKg(165, 'lb'), lb)).toEqual([45, 10, 5]);
    expect(platesPerSide(101, kg)).toBeUndefined();
  });

  test('whatever the rack, every weight offered is within limits and made of its plates', () => {
    const racks = fc
      .constantFrom(kg, lb)
      .chain((rack) =>
        fc.subarray(rack.plates, { minLength: 1 }).map((plates) => ({ ...rack, plates })),
      );
    fc.assert(
      fc.property(racks, fc.double({ min: 0, max: 600, noNaN: true }), (rack, wanted) => {
        const grid = loadGrid(barbell, rack);
        for (const offered of [grid.nearest(wanted), grid.above(wanted), grid.below(wanted)]) {
          expect(offered).toBeLessThanOrEqual(500);
          expect(grid.holds(offered)).toBe(true);
          expect(rack.bar + 2 * sum(platesPerSide(offered, rack))).toBe(fromKg(offered, rack.id));
        }
      }),
    );
  });
});

describe('equipment as it is', () => {
  const trapBar = { ...barbell, equipment: 'trapBar' };

  test('a plate that has run out is made up of lighter ones', () => {
    const home = { ...kg, plates: [20, 10, 5], pairs: { 20: 1, 10: 2, 5: 1 } };
    expect(platesPerSide(100, home)).toEqual([20, 10, 10]);
    expect(platesPerSide(120, home)).toBeUndefined();
    expect(loadGrid(barbell, home).nearest(140)).toBe(110);
  });

  test('a specialty bar takes plates once its weight is known, in either unit', () => {
    expect(loadGrid(trapBar, kg).nearest(101)).toBe(100);
    expect(loadGrid(trapBar, kg, { barKg: 27 }).nearest(101)).toBe(102);
    expect(fromKg(loadGrid(trapBar, lb, { barKg: 25 }).lightest, 'lb')).toBe(55);
    expect(fromKg(loadGrid(trapBar, lb, { barKg: toKg(17.5, 'lb') }).lightest, 'lb')).toBe(17.5);
  });

  test('the weights offered are exactly those that the pairs can make', () => {
    const stock = fc.uniqueArray(
      fc.tuple(fc.constantFrom(25, 20, 15, 10, 2.5, 2, 1.25), fc.integer({ min: 1, max: 3 })),
      { minLength: 1, maxLength: 4, selector: ([plate]) => plate },
    );
    const property = fc.property(stock, fc.constantFrom(7.5, 20, 32), (owned, barKg) => {
      const rack = {
        ...kg,
        plates: owned.map(([plate]) => plate),
        pairs: Object.fromEntries(owned),
      };
      const everyWay = owned
        .flatMap(([plate, pairs]) => Array(pairs).fill(2 * plate))
        .reduce((loads, pair) => [...new Set(loads.flatMap((own) => [own, own + pair]))], [barKg]);
      const grid = loadGrid(barbell, rack, { barKg });
      const offered = [grid.lightest];
      while (offered.at(-1) < grid.heaviest) offered.push(grid.above(offered.at(-1)));
      expect(offered).toEqual(everyWay.sort((a, b) => a - b));
      for (const weight of offered) {
        const side = platesPerSide(weight, rack, barKg);
        expect(barKg + 2 * sum(side)).toBe(weight);
        const overdrawn = owned.filter(
          ([plate, pairs]) => side.filter((own) => own === plate).length > pairs,
        );
        expect(overdrawn).toEqual([]);
      }
    });
    fc.assert(property);
  });
});
