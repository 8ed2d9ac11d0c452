import { compact } from '../collections';
import type { ReportContent, ReportSection } from '../schema/report';
import { listOf } from '../wording/text';
import type { ReportDraft } from './draft';
import { applyEdit, editByRules, type Edit } from './edit';
import type { Finding } from './findings/finding';
import { markdownOf } from './markdown';
import { titleOf } from './periods';

export interface Written {
  text: string;
  content: ReportContent;
}

/** What a language model did for a report. */
export interface ModelWork {
  name: string;
  hasReadNotes: boolean;
  edit?: Edit;
}

function creditFor(model: ModelWork | undefined): Pick<ReportContent, 'writer' | 'byline'> {
  const jobs = compact([
    model?.hasReadNotes && 'read your notes',
    model?.edit && 'chose what leads',
  ]);
  if (!model || jobs.length === 0)
    return {
      writer: 'builtIn',
      byline: 'Written by the built-in writer from your log, with no language model.',
    };
  const where = 'Your notes go only to the model that your server’s host has set.';
  return {
    writer: 'model',
    byline: `The language model ${model.name} ${listOf(jobs)}. Every fact is from your log. ${where}`,
  };
}

function verdictOf({ programVerdict, plainVerdict }: ReportDraft, leading: readonly Finding[]) {
  const sentences = compact([programVerdict, ...leading.map(({ headline }) => headline)]);
  return (sentences.length > 0 ? sentences : [plainVerdict]).map((each) => `${each}.`).join(' ');
}

const isEmpty = ({ heading: _, ...parts }: ReportSection) =>
  Object.values(parts).every((part) => !part || (Array.isArray(part) && part.length === 0));

const evidenceOf = (findings: readonly Finding[]) => findings.flatMap(({ evidence }) => evidence);

/** Days trained holds the evidence of an absence already. */
const isToldNowhereElse = ({ kind }: Finding) => kind !== 'absence';

/** The finished report, as the model edited it or else as the rules do. */
export function composeReport(draft: ReportDraft, model?: ModelWork): Written {
  const { period, sections, questions } = draft;
  const { leading, others, actions } = applyEdit(draft, model?.edit ?? editByRules(draft));
  const content: ReportContent = {
    place: draft.place,
    verdict: verdictOf(draft, leading),
    sections: [
      { heading: 'What matters', rows: evidenceOf(leading) },
      { heading: period.kind === 'week' ? 'Next week' : 'Next', actions },
      { heading: `Also this ${period.kind}`, rows: evidenceOf(others.filter(isToldNowhereElse)) },
      ...sections,
    ].filter((section) => !isEmpty(section)),
    questions,
    ...creditFor(model),
  };
  return { content, text: markdownOf(titleOf(period), content) };
}
