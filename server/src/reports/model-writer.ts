import { passagesOf } from '@tracker/domain/reports/compose';
import type { Draft, Passage } from '@tracker/domain/reports/prose/outline';
import { z } from 'zod';
import type { ModelSettings } from '../context';
import { requestFor } from './prompt';

const choice = z.object({ message: z.object({ content: z.string().nullable() }) });
const completion = z.object({ choices: z.tuple([choice], choice) });
const answer = z.object({ text: z.string() });

/** `http://host:8080` and `http://host:8080/v1` name the same server. */
const endpointOf = (url: string) => `${url.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;

/**
 * A plain request, because the vendors' clients read keys, headers and a default address from the
 * environment. This one goes to the address that the operator set, and follows no redirect.
 */
async function complete({ url, name }: ModelSettings, request: object, signal: AbortSignal) {
  const response = await fetch(endpointOf(url), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ model: name, ...request }),
    redirect: 'error',
    signal,
  });
  const body = await response.text();
  if (!response.ok)
    throw Object.assign(new Error('The model refused'), { code: `HTTP_${response.status}` });
  return completion.parse(JSON.parse(body)).choices[0].message.content ?? '';
}

/** A model that breaks off or ignores the schema costs that passage, and not the report. */
function textIn(content: string) {
  try {
    return answer.parse(JSON.parse(content)).text.trim();
  } catch {
    return undefined;
  }
}

/** The model's unchecked text for each passage that it answered in due form. */
export async function retell(settings: ModelSettings, draft: Draft, signal: AbortSignal) {
  const texts = new Map<Passage, string>();
  for (const passage of passagesOf(draft)) {
    const text = textIn(await complete(settings, requestFor(passage), signal));
    if (text !== undefined) texts.set(passage, text);
  }
  return { model: settings.name, texts };
}
