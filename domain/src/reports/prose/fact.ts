import { compact } from '../../collections';

const SUBJECT_KINDS = ['lift', 'muscle', 'workout'] as const;

/**
 * A fact holds at most one figure of each kind, and a figure that could be mistaken for another
 * names its own role ("a goal of 160 g"). So no order of words can make two of them trade places.
 */
type FigureKind =
  | 'load'
  | 'set'
  | 'reps'
  | 'count'
  | 'amount'
  | 'change'
  | 'date'
  | 'span'
  | 'coverage'
  | 'planned'
  | 'before'
  | 'usual'
  | 'goal'
  | 'estimate'
  | 'other';

/** Something that only code may word: a name, a number or a date. */
export interface Slot {
  kind: (typeof SUBJECT_KINDS)[number] | FigureKind;
  text: string;
  /** The athlete typed it, so its case is left alone. */
  isVerbatim?: boolean;
}

/** One true sentence without its full stop: fixed words around slots. */
export interface Fact {
  parts: readonly (string | Slot)[];
}

export const isSlot = (part: string | Slot): part is Slot => typeof part !== 'string';

export const isSubject = ({ kind }: Slot) => SUBJECT_KINDS.some((subject) => subject === kind);

export const figure = (kind: FigureKind, text: string): Slot => ({ kind, text });

/** Takes no plain strings, so that nothing an athlete typed can become a fact's fixed words. */
export function say(words: TemplateStringsArray, ...fillers: (Slot | Fact | undefined | false)[]) {
  const parts = words.flatMap((text, index) => {
    const filler = fillers[index];
    if (!filler) return [text];
    return 'parts' in filler ? [text, ...filler.parts] : [text, filler];
  });
  return { parts: parts.filter((part) => part !== '') } satisfies Fact;
}

/** `a, b and c`. */
export function sayAll([first, ...rest]: readonly (Slot | Fact)[]): Fact {
  if (rest.length === 0) return say`${first}`;
  return rest.length === 1 ? say`${first} and ${rest[0]}` : say`${first}, ${sayAll(rest)}`;
}

/** Whether a finding is welcome, which decides between "and" and "but". */
export type Tone = 'good' | 'bad' | 'neutral';

/** A few words that could lead the report. */
export interface Headline {
  fact: Fact;
  tone: Tone;
}

export interface Finding {
  fact: Fact;
  /** How much it should matter to the athlete, from 0 to 100. */
  weight: number;
  headline?: Headline;
}

/** Weightiest first. Ties keep their order on every engine. */
export const ranked = <Item extends { weight: number }>(
  items: readonly (Item | false | undefined)[],
) =>
  compact(items)
    .map((item, index) => ({ item, index }))
    .sort((a, b) => b.item.weight - a.item.weight || a.index - b.index)
    .map(({ item }) => item);
