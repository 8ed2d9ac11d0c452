import { compact } from '../collections';
import type { ReportContent } from '../schema/report';
import { checkPassage, type Ruling } from './check/fact-check';
import { sentencesOf } from './check/clauses';
import type { Draft, Passage } from './prose/outline';
import { escapeMarkdown, markdownOf, sentenceOf } from './prose/markdown';
import { titleOf } from './periods';
import { briefOf, fill } from './prose/placeholders';

export interface Written {
  text: string;
  content: ReportContent;
}

/** What a model made of a draft's passages: unchecked, with placeholders. */
interface Retelling {
  model: string;
  texts: ReadonlyMap<Passage, string>;
}

export const passagesOf = ({ verdict, sections }: Draft) => [
  verdict,
  ...sections.flatMap(({ passages }) => passages),
];

export function ruleOn(passage: Passage, text: string): Ruling {
  const ruling = checkPassage(text, briefOf(passage.facts));
  const runsOn = ruling.isKept && passage.summary !== undefined && sentencesOf(text).length > 1;
  return runsOn ? { isKept: false, reason: 'padding' } : ruling;
}

const builtInWording = ({ facts, summary }: Passage) =>
  (summary ? [summary] : facts).map(sentenceOf).join(' ');

/** Nothing unless the text passes the fact check. A fact that it left out follows it. */
function checkedWording(passage: Passage, text: string | undefined) {
  if (text === undefined) return undefined;
  const ruling = ruleOn(passage, text);
  if (!ruling.isKept) return undefined;
  const leftOut = passage.summary
    ? []
    : passage.facts.filter((_, index) => !ruling.cited.includes(index));
  return [fill(text, briefOf(passage.facts)), ...leftOut.map(sentenceOf)].join(' ');
}

function credit(kept: number, passages: number, model: string | undefined) {
  if (kept === 0)
    return { writer: 'builtIn', byline: 'Written by the built-in writer, from your log.' } as const;
  const rest = kept < passages ? ' Passages that failed the check have the built-in wording.' : '';
  const byline = `Written by the language model ${model} and checked against your log.${rest}`;
  return { writer: 'model', byline } as const;
}

/** The built-in report, in which each retold passage that passes the fact check takes its place. */
export function composeReport(draft: Draft, retelling?: Retelling): Written {
  const passages = passagesOf(draft);
  const checked = new Map(
    passages.map((passage) => [passage, checkedWording(passage, retelling?.texts.get(passage))]),
  );
  const word = (passage: Passage) => checked.get(passage) ?? builtInWording(passage);
  const content: ReportContent = {
    verdict: word(draft.verdict),
    sections: draft.sections.map(({ passages: own, note, ...section }) => ({
      ...section,
      body: compact([...own.map(word), note])
        .map(escapeMarkdown)
        .join('\n\n'),
    })),
    ...credit(compact([...checked.values()]).length, passages.length, retelling?.model),
  };
  return { content, text: markdownOf(titleOf(draft.period), content) };
}
