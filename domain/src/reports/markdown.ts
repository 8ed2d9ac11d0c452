import { MUSCLE_LABELS } from '../catalog/labels';
import type { MuscleSets, ReportAction, ReportContent, ReportSection } from '../schema/report';
import { formatNumber } from '../wording/numbers';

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

const itemOf = (title: string, lines: readonly string[]) =>
  `- **${escapeMarkdown(title)}**: ${escapeMarkdown(lines.join('. '))}`;

const actionItem = ({ title, lines, alternative }: ReportAction) =>
  itemOf(title, alternative ? [...lines, `Or: ${alternative.label}`] : lines);

/** `9, usually 12`. */
export const wordMuscleSets = ({ sets, usual }: MuscleSets) =>
  usual === undefined || usual === sets
    ? formatNumber(sets)
    : `${formatNumber(sets)}, usually ${formatNumber(usual)}`;

const blocksOf = ({
  heading,
  rows = [],
  lifts = [],
  actions = [],
  muscles = [],
  body,
}: ReportSection) => [
  `## ${escapeMarkdown(heading)}`,
  [
    ...[...rows, ...lifts].map(({ name, lines }) => itemOf(name, lines)),
    ...actions.map(actionItem),
    ...muscles.map((each) => itemOf(MUSCLE_LABELS[each.muscle], [wordMuscleSets(each)])),
  ].join('\n'),
  body,
];

/** The whole report as one document, with the figures that its pictures show. */
export const markdownOf = (
  title: string,
  { place = '', verdict, sections, byline }: ReportContent,
) =>
  [
    `# ${title}`,
    escapeMarkdown(place),
    escapeMarkdown(verdict),
    ...sections.flatMap(blocksOf),
    escapeMarkdown(byline),
  ]
    .filter(Boolean)
    .join('\n\n');
