import { composeReport, passagesOf, ruleOn } from '@tracker/domain/reports/compose';
import { isSlot } from '@tracker/domain/reports/prose/fact';
import { sentenceOf } from '@tracker/domain/reports/prose/markdown';
import type { Draft, Passage } from '@tracker/domain/reports/prose/outline';
import { briefOf } from '@tracker/domain/reports/prose/placeholders';
import type { ModelSettings } from '@tracker/server/context';
import { retell } from '@tracker/server/reports/model-writer';
import { REPORT_TIMING } from '@tracker/server/reports/timing';
import { auditReport } from './audit';

/** A kept passage is `copied` where each of its sentences is one that it was given. */
function fateOf(passage: Passage, text: string | undefined) {
  if (text === undefined) return 'rejected: no JSON';
  const ruling = ruleOn(passage, text);
  if (!ruling.isKept) return `rejected: ${ruling.reason}`;
  const rest = briefOf(passage.facts).lines.reduce((left, line) => left.replace(line, ''), text);
  return rest.trim() === '' ? 'kept: copied' : 'kept: reworded';
}

const liftNamesIn = (draft: Draft) =>
  passagesOf(draft)
    .flatMap(({ facts }) => facts.flatMap(({ parts }) => parts.filter(isSlot)))
    .filter(({ kind }) => kind === 'lift' || kind === 'workout')
    .map(({ text }) => text);

/** One report through the model, as the server would write it. */
export async function trialOf(model: ModelSettings, draft: Draft) {
  const started = performance.now();
  const retelling = await retell(model, draft, AbortSignal.timeout(REPORT_TIMING.timeoutMs));
  const { text, content } = composeReport(draft, retelling);
  const seconds = (performance.now() - started) / 1000;

  const passages = passagesOf(draft).map((passage) => {
    const answer = retelling.texts.get(passage);
    return { given: briefOf(passage.facts).lines.join(' '), answer, fate: fateOf(passage, answer) };
  });
  const headlines = draft.verdict.facts.map(sentenceOf).join(' ');
  const unsupported = auditReport(
    content,
    composeReport(draft).content,
    headlines,
    liftNamesIn(draft),
  );
  return { text, seconds, passages, unsupported };
}

export type Trial = Awaited<ReturnType<typeof trialOf>>;
