import { z } from 'zod';
import type { ModelSettings } from '../context';

/** A model, for as long as one report is being written. */
export interface Model {
  settings: ModelSettings;
  signal: AbortSignal;
  /** For the server's log. It is given none of the athlete's words. */
  warn(message: string): void;
}

/** A job whose answer is one of a few choices, and so can state nothing. */
export interface Job<Answer> {
  name: string;
  instructions: string;
  examples: readonly (readonly [given: string, answer: object])[];
  given: string;
  answer: z.ZodType<Answer>;
}

/** As JSON without angle brackets, so that the athlete's words cannot pass for a turn of the conversation. */
export const asData = (value: unknown) => JSON.stringify(value).replace(/</g, '\\u003c');

/** Several times the longest answer. A model that thinks aloud all the same runs into it. */
const MAX_TOKENS = 200;

const choice = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completion = z.object({ choices: z.tuple([choice], choice) });

/** `http://host:8080` and `http://host:8080/v1` name the same server. */
const endpointOf = (url: string) => `${url.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;

const requestFor = ({ name, instructions, examples, given, answer }: Job<unknown>) => ({
  messages: [
    { role: 'system', content: instructions },
    ...examples.flatMap(([example, its]) => [
      { role: 'user', content: example },
      { role: 'assistant', content: JSON.stringify(its) },
    ]),
    { role: 'user', content: given },
  ],
  response_format: {
    type: 'json_schema',
    json_schema: { name, strict: true, schema: z.toJSONSchema(answer, { io: 'input' }) },
  },
  temperature: 0,
  max_tokens: MAX_TOKENS,
  // Thinking is turned off by the first in llama.cpp, and by the second in Ollama.
  chat_template_kwargs: { enable_thinking: false },
  reasoning_effort: 'none',
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * The answer, or nothing where the model broke off or ignored the schema. It is a plain request,
 * because the vendors' clients read keys, headers and a default address from the environment.
 */
export async function ask<Answer>({ settings, signal, warn }: Model, job: Job<Answer>) {
  const response = await fetch(endpointOf(settings.url), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(settings.key && { authorization: `Bearer ${settings.key}` }),
    },
    body: JSON.stringify({ model: settings.name, ...requestFor(job) }),
    redirect: 'error',
    signal,
  });
  const body = await response.text();
  if (!response.ok)
    throw Object.assign(new Error(`The model’s server answered ${response.status}`), {
      code: `HTTP_${response.status}`,
    });

  const [{ message, finish_reason }] = completion.parse(parseJson(body)).choices;
  const { data } = job.answer.safeParse(parseJson(message.content ?? ''));
  if (finish_reason === 'length')
    warn(`The model's ${job.name} answer was cut off at ${MAX_TOKENS} tokens`);
  else if (data === undefined) warn(`The model's ${job.name} answer did not fit its schema`);
  return data;
}
