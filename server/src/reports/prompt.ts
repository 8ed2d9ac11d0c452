import type { Passage } from '@tracker/domain/reports/outline';
import { briefOf, type Brief } from '@tracker/domain/reports/placeholders';

const RULES = `You are a strength coach who words a training report for an athlete.
Retell the facts as one short, plain paragraph. Lead with what matters most, and join facts that belong together.
Copy every {placeholder} exactly, and keep it with its own lift. Add no number, name, cause, praise or advice.
Answer in JSON.`;

const PARAGRAPH = 'Facts:';
const VERDICT = 'In one sentence:';

/** The same for every request, so that a server reads them once and keeps them in its cache. */
const EXAMPLES = [
  [
    VERDICT,
    ['{lift1} has stalled.', '{lift2} and {lift3} moved up.'],
    '{lift2} and {lift3} moved up, but {lift1} has stalled.',
  ],
  [
    PARAGRAPH,
    ['{lift1} fell short at {load1}, with {reps1}.', '{lift2} gained {reps2} at {load2}.'],
    '{lift1} fell short at {load1}, with {reps1}, while {lift2} gained {reps2} at {load2}.',
  ],
  [
    PARAGRAPH,
    ['You trained {coverage1}.', '{muscle1} had {count1}, below {usual1}.'],
    'You trained {coverage1}, and {muscle1} had {count1}, below {usual1}.',
  ],
] as const;

const ask = (task: string, lines: readonly string[]) => ({
  role: 'user',
  content: [task, ...lines].join('\n'),
});

/** Plain sentences without digits, in which only this passage's placeholders can be spelt. */
function schemaFor({ slots }: Brief) {
  const placeholders = [...slots.keys()].map((placeholder) => `[{]${placeholder.slice(1, -1)}[}]`);
  const pattern = `^([A-Za-z ,.:'-]|${placeholders.join('|')})+[.]$`;
  return {
    type: 'object',
    properties: { text: { type: 'string', pattern } },
    required: ['text'],
    additionalProperties: false,
  };
}

/** A chat completion request for one passage. It holds no figure and nothing that the athlete typed. */
export function requestFor({ facts, summary }: Passage) {
  const brief = briefOf(facts);
  return {
    messages: [
      { role: 'system', content: RULES },
      ...EXAMPLES.flatMap(([task, lines, text]) => [
        ask(task, lines),
        { role: 'assistant', content: JSON.stringify({ text }) },
      ]),
      ask(summary ? VERDICT : PARAGRAPH, brief.lines),
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'passage', strict: true, schema: schemaFor(brief) },
    },
    temperature: 0,
    // A token is about four characters, which leaves room for a retelling twice as long as its facts.
    max_tokens: 20 + Math.ceil(brief.lines.join(' ').length / 2),
  };
}
