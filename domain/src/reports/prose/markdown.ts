import { sentenceCase } from '../../coach/wording/phrases';
import type { ReportAction, ReportContent, ReportLift, ReportSection } from '../../schema/report';
import { isSlot, type Fact, type Slot } from './fact';

// What opens emphasis, code, a link, a tag, an entity or a bare address, anywhere in a line.
const INLINE_MARKS = /[\\`*_[\]<>~|&@#]|:(?=\/\/)/g;
const BARE_HOST = /(www)\./gi;
const LIST_MARK = /^(\d*)([-+.)])(?= |$)/;

/** Markdown that shows exactly `text`, on one line. */
export const escapeMarkdown = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(INLINE_MARKS, '\\$&')
    .replace(BARE_HOST, '$1\\.')
    .replace(LIST_MARK, '$1\\$2');

/** Plain text with a capital at the start of each sentence, unless the athlete's words start it. */
export function textOf(parts: readonly (string | Slot)[]) {
  return parts.reduce<string>((before, part) => {
    const text = isSlot(part) ? part.text : part;
    const startsSentence = /(^|\. )$/.test(before) && !(isSlot(part) && part.isVerbatim);
    return before + (startsSentence ? sentenceCase(text) : text);
  }, '');
}

export const sentenceOf = ({ parts }: Fact) => `${textOf(parts)}.`;

const rowOf = (title: string, lines: readonly string[]) =>
  `- **${escapeMarkdown(title)}**: ${escapeMarkdown(lines.join('. '))}`;

const actionRow = ({ title, lines, alternative }: ReportAction) =>
  rowOf(title, alternative ? [...lines, `Or: ${alternative.label}`] : lines);
const liftRow = ({ name, lines }: ReportLift) => rowOf(name, lines);

const blocksOf = ({ heading, lifts = [], body, actions = [] }: ReportSection) => [
  `## ${heading}`,
  lifts.map(liftRow).join('\n'),
  actions.map(actionRow).join('\n'),
  body,
];

/** The whole report as one document. */
export const markdownOf = (title: string, { verdict, sections, byline }: ReportContent) =>
  [`# ${title}`, escapeMarkdown(verdict), ...sections.flatMap(blocksOf), escapeMarkdown(byline)]
    .filter(Boolean)
    .join('\n\n');
