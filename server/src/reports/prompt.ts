import type { Passage } from '@tracker/domain/reports/outline';
import { briefOf } from '@tracker/domain/reports/placeholders';
import { schemaFor } from './passage-schema';

const RULES = `You are a strength coach who words a training report for an athlete.
Retell the facts in plain words. Lead with what matters most, and join facts that belong together.
Keep every {placeholder} with its own fact. Add no number, name, cause, praise or advice.
Answer in JSON.`;

const PARAGRAPH = 'All facts:';
const VERDICT = 'The two main facts, in one sentence:';

/** The same for every request, so that a server reads them once and keeps them in its cache. */
const EXAMPLES = [
  [VERDICT, '{lift1} moved up. {lift2} has stalled.', '{lift1} moved up, but {lift2} has stalled.'],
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
    'You trained {count1} against {usual1}. {muscle1} had {count2}, below {usual2}.',
    'You trained {count1} against {usual1}, and {muscle1} had {count2}, below {usual2}.',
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
