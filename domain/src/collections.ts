export type Comparator<Item> = (a: Item, b: Item) => number;

/** Orders by code unit, which unlike `localeCompare` is the same on every device. */
export const compareText: Comparator<string> = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

export const lastOf = <Item>(items: readonly Item[]): Item | undefined => items[items.length - 1];

/** The items that are there, of a list that conditions have left gaps in. */
export const compact = <Item>(items: readonly (Item | false | undefined)[]) =>
  items.filter((item): item is Item => item !== false && item !== undefined);

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Cuts `items` into runs of neighbours. Each item goes on with the run before it, if it `joins` that. */
export function runsOf<Item>(
  items: readonly Item[],
  joins: (item: Item, run: [Item, ...Item[]]) => unknown,
) {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = lastOf(runs);
    if (run && joins(item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** The first item with the highest score. */
export function maxBy<Item>(items: Iterable<Item>, scoreOf: (item: Item) => number) {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > bestScore) {
      best = item;
      bestScore = score;
    }
  }
  return best;
}

/** Sorts in place. Logs mostly arrive in order, and Hermes's sort does not notice that by itself. */
export function ensureSorted<Item>(items: Item[], compare: Comparator<Item>) {
  for (let index = 1; index < items.length; index++) {
    if (compare(items[index - 1] as Item, items[index] as Item) > 0) return items.sort(compare);
  }
  return items;
}

/** The first index that has `reached` the mark, in a list where all later items have too. */
export function firstIndexWhere<Item>(items: readonly Item[], reached: (item: Item) => boolean) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (reached(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Remembers the answer for as long as its immutable argument lives. */
export function memoize<Argument extends object, Answer>(compute: (argument: Argument) => Answer) {
  const answers = new WeakMap<Argument, Answer>();
  return (argument: Argument) => {
    const known = answers.get(argument);
    if (known !== undefined || answers.has(argument)) return known as Answer;
    const answer = compute(argument);
    answers.set(argument, answer);
    return answer;
  };
}

/** The unbroken run at the end of `items` that passes `test`. */
export function trailing<Item>(items: readonly Item[], test: (item: Item) => boolean) {
  let start = items.length;
  while (start > 0 && test(items[start - 1] as Item)) start--;
  return items.slice(start);
}

/** `items.map(compute)`, with each answer worked out when it is first read. */
export function mapLazily<Item, Answer>(
  items: readonly Item[],
  compute: (item: Item, place: number) => Answer,
): readonly Answer[] {
  return new Proxy(new Array<Answer | undefined>(items.length).fill(undefined), {
    get(answers, key) {
      const known = answers[key as keyof typeof answers];
      if (known !== undefined || typeof key === 'symbol') return known;
      const place = Number(key);
      return place in items ? (answers[place] = compute(items[place] as Item, place)) : undefined;
    },
  }) as Answer[];
}

/** Highest score first. Ties keep their order, which Hermes's sort alone would not. */
export const rankBy = <Item>(items: readonly Item[], scoreOf: (item: Item) => number) =>
  items
    .map((item, index) => ({ item, index, score: scoreOf(item) }))
    .sort((a, b) => b.score - a.score || a.index - b.index)
    .map(({ item }) => item);
