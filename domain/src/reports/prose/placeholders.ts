import { sentenceCase } from '../../coach/wording/phrases';
import { isSlot, isSubject, type Fact, type Slot } from './fact';
import { textOf } from './markdown';

/** Facts as a model sees them: every name, number and date is a placeholder such as `{load1}`. */
export interface Brief {
  /** One sentence for each fact. */
  lines: readonly string[];
  slots: ReadonlyMap<string, Slot>;
}

export const PLACEHOLDER = /(\{[a-z]+\d+\})/g;

export function briefOf(facts: readonly Fact[]): Brief {
  const slots = new Map<string, Slot>();

  /** A lift keeps one placeholder throughout. A figure belongs to its own fact alone. */
  function placeholderFor(slot: Slot) {
    const ofKind = [...slots].filter(([, { kind }]) => kind === slot.kind);
    const known = isSubject(slot) ? ofKind.find(([, { text }]) => text === slot.text) : undefined;
    const placeholder = known?.[0] ?? `{${slot.kind}${ofKind.length + 1}}`;
    slots.set(placeholder, slot);
    return placeholder;
  }

  const lineOf = ({ parts }: Fact) =>
    `${sentenceCase(parts.map((part) => (isSlot(part) ? placeholderFor(part) : part)).join(''))}.`;
  return { lines: facts.map(lineOf), slots };
}

/** Plain text, with each placeholder replaced by what it stands for. */
export const fill = (passage: string, { slots }: Brief) =>
  textOf(passage.split(PLACEHOLDER).map((piece) => slots.get(piece) ?? piece));
