import { memoize } from '../collections';
import type { Rack } from '../schema/athlete';
import type { Equipment, Exercise } from '../schema/exercise';
import { MAX_WEIGHT_KG } from '../schema/fields';
import { fromKg, isExactIn } from './units';

/** Plates are counted in fortieths of their unit, in which 0.125, 0.2 and 1.25 are all whole. */
const TICKS = 40;
const ticksOf = (amount: number) => Math.round(amount * TICKS);

const SPECIALTY_BARS: readonly Equipment[] = ['ezBar', 'trapBar', 'smith'];

/** It is known to be done with a bar, whether or not the bar's weight is. */
export const usesBar = ({ id, equipment, loading }: Exercise) =>
  loading === 'external' &&
  (equipment === 'barbell' || SPECIALTY_BARS.includes(equipment) || id === 'safety-bar-squat');

/** A machine may take plates too, and its sled is then its bar. */
export const mayHaveBar = (exercise: Exercise) =>
  usesBar(exercise) ||
  (exercise.loading === 'external' && ['machine', 'other'].includes(exercise.equipment));

/**
 * The bar that an exercise's plates go on, in the rack's unit. Specialty bars differ too much to be
 * guessed, so they have none until the athlete gives one. One of 25 kg counts as 55 lb.
 */
export function barFor({ equipment, loading }: Exercise, rack: Rack, ownBarKg?: number) {
  if (loading !== 'external') return undefined;
  if (ownBarKg === undefined) return equipment === 'barbell' ? rack.bar : undefined;
  return fromKg(ownBarKg, rack.id, isExactIn(ownBarKg, rack.id) ? 2 : 0);
}

/** `sides`, each with up to `pairs` of one more plate. */
function withPlate(sides: ReadonlySet<number>, ticks: number, pairs: number, limit: number) {
  const used = new Map(Array.from(sides, (side) => [side, 0]));
  // A map's iteration also visits what is added during it, and so finds the fewest plates first.
  used.forEach((count, side) => {
    const next = side + ticks;
    if (count < pairs && next <= limit && !used.has(next)) used.set(next, count + 1);
  });
  return new Set(used.keys());
}

/** What one side can be made to weigh, and each plate, heaviest first, with what the lighter ones make. */
const stockOf = memoize((rack: Rack) => {
  const limit = ticksOf(fromKg(MAX_WEIGHT_KG, rack.id) / 2);
  let sides: ReadonlySet<number> = new Set([0]);
  const plates = [...new Set(rack.plates)]
    .sort((a, b) => a - b)
    .map((plate) => {
      const [ticks, pairs, lighter] = [ticksOf(plate), rack.pairs?.[plate] ?? Infinity, sides];
      sides = withPlate(lighter, ticks, pairs, limit);
      return { plate, ticks, pairs, lighter };
    });
  return { sides, plates: plates.reverse() };
});

/** Every weight that the plates can add to a bar, in the rack's unit, lightest first. */
export const plateLoads = memoize((rack: Rack): readonly number[] =>
  Array.from(stockOf(rack).sides, (side) => (2 * side) / TICKS).sort((a, b) => a - b),
);

/**
 * The plates for each side, in the rack's unit, or nothing if the weight cannot be loaded. The
 * heaviest that fits goes on first, as lifters load, so that the next weight changes few plates.
 */
export function platesPerSide(kg: number, rack: Rack, bar = rack.bar) {
  const { sides, plates } = stockOf(rack);
  let left = ticksOf((fromKg(kg, rack.id) - bar) / 2);
  if (!sides.has(left)) return undefined;
  return plates.flatMap(({ plate, ticks, pairs, lighter }) => {
    let count = Math.min(pairs, Math.floor(left / ticks));
    while (!lighter.has(left - count * ticks)) count--;
    left -= count * ticks;
    return Array.from({ length: count }, () => plate);
  });
}
