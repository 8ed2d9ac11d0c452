import { memoize } from '../collections';
import type { Rack, Unit } from '../schema/athlete';
import { MAX_WEIGHT_KG } from '../schema/fields';
import { fromKg } from './units';

export const STANDARD_RACKS: Record<Unit, Rack> = {
  kg: { type: 'rack', id: 'kg', bar: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lb: { type: 'rack', id: 'lb', bar: 45, plates: [45, 35, 25, 10, 5, 2.5] },
};

/** Plates are counted in fortieths of their unit, in which 0.125, 0.2 and 1.25 are all whole. */
const TICKS = 40;
const ticksOf = (amount: number) => Math.round(amount * TICKS);

/** For every load that one side of the bar can hold, the plates that make it, heaviest first. */
const sidesOf = memoize((rack: Rack) => {
  const limit = ticksOf((fromKg(MAX_WEIGHT_KG, rack.id) - rack.bar) / 2);
  const plates = [...rack.plates].sort((a, b) => b - a);
  const sides = new Map<number, readonly number[]>([[0, []]]);
  // A map's iteration visits what is added during it, so this searches breadth first: fewest plates.
  sides.forEach((side, load) => {
    for (const plate of plates) {
      const next = load + ticksOf(plate);
      if (next <= limit && !sides.has(next)) sides.set(next, [...side, plate]);
    }
  });
  return sides;
});

/** Every weight that the rack can put on the bar, in the rack's unit, lightest first. */
export const barbellLoads = memoize((rack: Rack): readonly number[] =>
  [...sidesOf(rack).keys()].sort((a, b) => a - b).map((side) => rack.bar + (2 * side) / TICKS),
);

/** The plates for each side, in the rack's unit, or nothing if the weight cannot be loaded. */
export const platesPerSide = (kg: number, rack: Rack) =>
  sidesOf(rack).get(ticksOf((fromKg(kg, rack.id) - rack.bar) / 2));
