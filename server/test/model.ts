import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A job's name, and what it was given: a note, or an editor's brief. */
type Asked = { job: string; given };

export type Behaviour = (asked: Asked, response: ServerResponse) => void;

const sending =
  (contentOf: (asked: Asked) => string, finish_reason = 'stop'): Behaviour =>
  (asked, response) =>
    response.end(
      JSON.stringify({ choices: [{ message: { content: contentOf(asked) }, finish_reason }] }),
    );

/** Files every note under `label`, and edits by a choice among the findings' keys. */
export const answering = (label: string, edit: (keys: string[]) => object) =>
  sending(({ job, given }) => {
    if (job === 'note') return JSON.stringify({ label });
    const keys = Object.keys(given.findings);
    const plain = { lead: keys[0], beside: keys[1], leaveOut: [], firstActions: [] };
    return JSON.stringify({ ...plain, ...edit(keys) });
  });

export const BEHAVIOURS = {
  truthful: answering('other', () => ({})),
  inventsFacts: answering('Squat 999 kg', () => ({ lead: 'You lifted 999 kg' })),
  brokenJson: sending(() => '{"lead": "sta'),
  thinksAloud: sending(() => '<think>The lifter', 'length'),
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
    const { messages, response_format } = JSON.parse(body);
    const given = JSON.parse(messages.at(-1).content);
    mock.behaviour({ job: response_format.json_schema.name, given }, response);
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
