import { memoize } from '../collections';
import type { Rack } from '../schema/athlete';
import { MAX_WEIGHT_KG } from '../schema/fields';
import { fromKg } from './units';

/** Plates are counted in fortieths of their unit, in which 0.125, 0.2 and 1.25 are all whole. */
const TICKS = 40;
const ticksOf = (amount: number) => Math.round(amount * TICKS);

/** Every load that the plates can make on one side of the bar. */
const sidesOf = memoize((rack: Rack) => {
  const limit = ticksOf((fromKg(MAX_WEIGHT_KG, rack.id) - rack.bar) / 2);
  const plates = rack.plates.map(ticksOf);
  const sides = new Set([0]);
  // A set's iteration also visits what is added during it.
  sides.forEach((side) => {
    for (const plate of plates) if (side + plate <= limit) sides.add(side + plate);
  });
  return sides;
});

/** Every weight that the rack can put on the bar, in the rack's unit, lightest first. */
export const barbellLoads = memoize((rack: Rack): readonly number[] =>
  Array.from(sidesOf(rack))
    .sort((a, b) => a - b)
    .map((side) => rack.bar + (2 * side) / TICKS),
);

/**
 * The plates for each side, in the rack's unit, or nothing if the weight cannot be loaded. The
 * heaviest that fits goes on first, as lifters load, so that the next weight changes few plates.
 */
export function platesPerSide(kg: number, rack: Rack) {
  const sides = sidesOf(rack);
  let left = ticksOf((fromKg(kg, rack.id) - rack.bar) / 2);
  if (!sides.has(left)) return undefined;
  const loaded: number[] = [];
  for (const plate of [...rack.plates].sort((a, b) => b - a)) {
    for (; sides.has(left - ticksOf(plate)); left -= ticksOf(plate)) loaded.push(plate);
  }
  return loaded;
}
