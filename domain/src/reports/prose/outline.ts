import { compact } from '../../collections';
import type { ReportSection } from '../../schema/report';
import type { Fact } from './fact';
import type { Period } from '../periods';

/** Facts that are told together, weightiest first. */
export interface Passage {
  facts: readonly Fact[];
  /** One sentence that stands for them. A passage that has one may leave facts out. */
  summary?: Fact;
}

export interface DraftSection extends Omit<ReportSection, 'body'> {
  passages: readonly Passage[];
  /** Fixed words, with no figure in them, that close the section. */
  note?: string;
}

/** Everything that a report says, before a writer puts its passages into words. */
export interface Draft {
  period: Period;
  verdict: Passage;
  sections: readonly DraftSection[];
}

export const FACTS_IN_A_PARAGRAPH = 3;

/** Paragraphs of even length. */
export function paragraphsOf(all: readonly (Fact | undefined | false)[]): Passage[] {
  const facts = compact(all);
  const count = Math.ceil(facts.length / FACTS_IN_A_PARAGRAPH);
  const edge = (index: number) => Math.ceil((index * facts.length) / count);
  return Array.from({ length: count }, (_, index) => ({
    facts: facts.slice(edge(index), edge(index + 1)),
  }));
}

export const hasContent = ({ passages, note, actions = [], lifts = [] }: DraftSection) =>
  note !== undefined || passages.length + actions.length + lifts.length > 0;
