/** Shorter words are a letter apart from too many others. */
const SHORTEST_MISTYPED = 4;

/** A letter more, less or other, or two in each other's place. */
function isOneSlipApart(a: string, b: string) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const agreeAfter = (inA: number, inB: number) => a.slice(at + inA) === b.slice(at + inB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && agreeAfter(2, 2);
  return isSwap || agreeAfter(1, 1) || agreeAfter(1, 0) || agreeAfter(0, 1);
}

/** The known word that was probably meant, where `typed` is not even the beginning of one. */
export function respelled(typed: string, known: readonly string[]) {
  if (typed.length < SHORTEST_MISTYPED || known.some((word) => word.startsWith(typed)))
    return typed;
  return known.find((word) => isOneSlipApart(typed, word)) ?? typed;
}
