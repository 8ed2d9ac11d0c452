import { PLACEHOLDER, type Brief } from '@tracker/domain/reports/prose/placeholders';

/** How many words a model may add between two placeholders. */
const SPARE_WORDS = 1;
const WORD = "[A-Za-z][a-z'-]*";
const BETWEEN_FACTS = '([.] |, and |, but |, while )';

/** Whole words with no digit or brace in them, so that no figure can be spelt. */
function wordsInPlaceOf(given: string, isFirst: boolean, isLast: boolean) {
  const count = given.match(/[a-z'-]+/gi)?.length ?? 0;
  if (count === 0) return given;
  const words = `${WORD}([,:]? ${WORD}){0,${count - 1 + SPARE_WORDS}}`;
  return `${isFirst ? '' : '[,:]? '}${words}${isLast ? '' : ',? '}`;
}

/** A fact's placeholders in their order, with the model's own words around them. */
const patternOf = (line: string) =>
  line
    .slice(0, -1)
    .split(PLACEHOLDER)
    .map((piece, place, { length }) =>
      piece.startsWith('{')
        ? `[{]${piece.slice(1, -1)}[}]`
        : wordsInPlaceOf(piece, place === 0, place === length - 1),
    )
    .join('');

/** Every order of `count` of the items. */
function ordersOf<Item>(items: readonly Item[], count: number): Item[][] {
  if (count === 0) return [[]];
  return items.flatMap((first, place) =>
    ordersOf(
      items.filter((_, other) => other !== place),
      count - 1,
    ).map((rest) => [first, ...rest]),
  );
}

/**
 * The model chooses the order of the facts, what joins them and the words. Left to place the
 * placeholders too, a small model drops or repeats them in most passages. A verdict takes two facts.
 */
export function schemaFor({ lines }: Brief, isVerdict: boolean) {
  const count = isVerdict ? Math.min(2, lines.length) : lines.length;
  const joint = isVerdict ? BETWEEN_FACTS.replace('[.] |', '') : BETWEEN_FACTS;
  const orders = ordersOf(lines.map(patternOf), count).map((order) => order.join(joint));
  return {
    type: 'object',
    properties: { text: { type: 'string', pattern: `^(${orders.join('|')})[.]$` } },
    required: ['text'],
    additionalProperties: false,
  };
}
