/** Highest score first. Ties keep their order, which Hermes's sort alone would not. */
export const rankBy = <Item>(items: readonly Item[], scoreOf: (item: Item) => number) =>
  items
    .map((item, index) => ({ item, index, score: scoreOf(item) }))
    .sort((a, b) => b.score - a.score || a.index - b.index)
    .map(({ item }) => item);
