import type { Passage } from '@tracker/domain/reports/prose/outline';
import { briefOf } from '@tracker/domain/reports/prose/placeholders';
import { schemaFor } from './passage-schema';

const RULES = `You are a strength coach who words a training report for an athlete.
Retell the facts in plain words. Lead with what matters most, and join facts that belong together.
Keep every {placeholder} with its own fact. Add no number, name, cause, praise or advice.
Answer in JSON.`;

const PARAGRAPH = 'All facts:';
const VERDICT = 'The two main facts, in one sentence:';

/** The same for every request, so that a server reads them once and keeps them in its cache. */
const EXAMPLES = [
  [
    VERDICT,
    '{lift1} improved. {lift2} has stalled. {lift3} has been on a plateau.',
    '{lift1} improved, but {lift2} has stalled.',
  ],
  [
    PARAGRAPH,
    'Intake averaged {amount1}, below {goal1}, with {coverage1}.',
    'Intake averaged {amount1}, below {goal1}, with {coverage1}.',
  ],
  [
    PARAGRAPH,
    '{lift1} fell short with {reps1} at {load1}, against {before1}. {lift2} went up {change1} and {lift3} {change2}.',
    '{lift1} fell short with {reps1} at {load1}, against {before1}, while {lift2} went up {change1} and {lift3} {change2}.',
  ],
  [
    PARAGRAPH,
    '{lift1} set a record with {set1}, beating {before1} for {estimate1}. There were records on {lift2} with {set2} and {lift3} with {set3}.',
    '{lift1} set a record with {set1}, beating {before1} for {estimate1}, and there were records on {lift2} with {set2} and {lift3} with {set3}.',
  ],
  [
    PARAGRAPH,
    'You followed the advice and completed every rep on {lift1} at {load1}. You turned down the advice on {lift2}.',
    'You followed the advice and completed every rep on {lift1} at {load1}, but you turned down the advice on {lift2}.',
  ],
] as const;

const ask = (task: string, facts: string) => ({ role: 'user', content: `${task}\n${facts}` });

/** A chat completion request for one passage. It holds no figure and nothing that the athlete typed. */
export function requestFor({ facts, summary }: Passage) {
  const brief = briefOf(facts);
  const given = brief.lines.join(' ');
  const schema = schemaFor(brief, summary !== undefined);
  return {
    messages: [
      { role: 'system', content: RULES },
      ...EXAMPLES.flatMap(([task, lines, text]) => [
        ask(task, lines),
        { role: 'assistant', content: JSON.stringify({ text }) },
      ]),
      ask(summary ? VERDICT : PARAGRAPH, given),
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'passage', strict: true, schema },
    },
    temperature: 0,
    // A token is about four characters, which leaves room for a retelling twice as long as its facts.
    max_tokens: 20 + Math.ceil(given.length / 2),
  };
}
