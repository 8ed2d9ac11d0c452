import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Answers one request, given the facts that it was asked to retell. */
export type Behaviour = (facts: string, response: ServerResponse) => void;

const sending =
  (contentOf: (facts: string) => string): Behaviour =>
  (facts, response) =>
    response.end(JSON.stringify({ choices: [{ message: { content: contentOf(facts) } }] }));

const retelling = (retell: (facts: string) => string) =>
  sending((facts) => JSON.stringify({ text: retell(facts) }));

const firstOf = (facts: string) => `${facts.split('.')[0]}.`;

export const BEHAVIOURS = {
  truthful: retelling((facts) => firstOf(facts).replace('has stalled', 'is stuck')),
  inventsFigures: retelling((facts) => firstOf(facts).replace(/\.$/, ' with 999 kg.')),
  turnsFactsAround: retelling(() => '{lift1} set a record.'),
  brokenJson: sending(() => '{"text": "Your lifts'),
  notAModel: (_, response) => response.end('<html>Welcome</html>'),
  errors: (_, response) => response.writeHead(500).end(),
  redirects: (_, response) => response.writeHead(307, { location: '/elsewhere' }).end(),
  stalls: () => undefined,
} satisfies Record<string, Behaviour>;

/** A chat-completions server on loopback for the running test. Its behaviour can be changed. */
export async function mockModel(behaviour: Behaviour) {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ path: request.url, headers: request.headers, body });
    mock.behaviour(JSON.parse(body).messages.at(-1).content.split('\n')[1], response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());

  const mock = {
    behaviour,
    requests,
    settings: { url: `http://127.0.0.1:${server.address().port}`, name: 'mock' },
  };
  return mock;
}
