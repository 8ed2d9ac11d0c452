import { MAX_PUSH_RECORDS, type Credentials } from '@tracker/domain/schema/sync';
import { expect, onTestFinished } from 'vitest';
import { createServer, type ServerOptions } from '../src/server';

export const NOW = Date.UTC(2027, 0, 6, 12);

/** A server for the running test, in local mode unless told otherwise. Its clock stands still. */
export async function serve(options: Partial<ServerOptions> = {}) {
  const server = await createServer({ access: { mode: 'local' }, now: () => NOW, ...options });
  onTestFinished(server.close);
  await server.app.ready();
  return server;
}

export type TestServer = Awaited<ReturnType<typeof serve>>;

/** A hosted server whose codes land in `codes`, by address. */
export async function serveHosted(options: Partial<ServerOptions> = {}) {
  const codes = new Map<string, string>();
  const sendCode = async (email: string, code: string) => void codes.set(email, code);
  return { ...(await serve({ access: { mode: 'hosted', sendCode }, ...options })), codes };
}

export const post = (server: TestServer, url: string, payload: object, more = {}) =>
  server.app.inject({ method: 'POST', url, payload, ...more });

/** Calls a server with a token, which need not be that server's own. */
export function deviceOf(server: TestServer, { token, userId }: Credentials) {
  const call = (method, url: string, payload?) =>
    server.app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });

  async function answerTo(method, url: string, payload?) {
    const response = await call(method, url, payload);
    expect(response.statusCode, response.body.slice(0, 200)).toBe(200);
    return response.json();
  }
  const pull = (since = '0') => answerTo('GET', `/sync?since=${since}`);

  return {
    token,
    userId,
    call,
    pull,
    /** Pushes in as many batches as it takes, and returns the result for each record. */
    async push(...records) {
      const results = [];
      for (let from = 0; from < records.length; from += MAX_PUSH_RECORDS) {
        const batch = records.slice(from, from + MAX_PUSH_RECORDS);
        results.push(...(await answerTo('POST', '/sync', { userId, records: batch })).results);
      }
      return results;
    },
    async pullAll(since = '0') {
      let page = await pull(since);
      const records = [...page.records];
      while (page.remaining > 0) {
        page = await pull(page.cursor);
        records.push(...page.records);
      }
      return records;
    },
  };
}

export async function signIn(server: TestServer, email = 'ada@example.com') {
  await post(server, '/auth/email', { email });
  const code = server.codes?.get(email) ?? '000000';
  const response = await post(server, '/auth/verify', { email, code });
  expect(response.statusCode, response.body).toBe(200);
  return deviceOf(server, response.json());
}

export const aWorkout = (id: string, fields = {}) => ({
  type: 'workout',
  id,
  name: 'Upper A',
  updatedAt: NOW,
  ...fields,
});

export const workouts = (count: number, prefix = 'w') =>
  Array.from({ length: count }, (_, index) => aWorkout(`${prefix}${index}`));
