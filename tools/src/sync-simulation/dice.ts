import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export function diceOf(seed: number) {
  // A jump parts neighbouring seeds, whose first draws are otherwise alike.
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump?.();
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  const fraction = () => between(0, 999_999) / 1_000_000;
  return {
    between,
    fraction,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    shuffle: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, place: fraction() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}

export type Dice = ReturnType<typeof diceOf>;
