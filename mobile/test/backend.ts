import type { Fetch } from '@tracker/client/environment';
import type { Change } from '@tracker/domain/schema/records';

export const LOGIN = { token: 'token', userId: 'user', email: 'athlete@example.com' };

type Answer = [status: number, body?: object];

/**
 * Answers as the server would, for an account that holds `records`. The real server does not load
 * under React Native's presets, so the browser tests are the ones that check the protocol.
 */
export function cannedBackend(records: readonly Change[]) {
  const backend = {
    isReachable: true,
    /** `METHOD /path` of each request that arrived. */
    calls: [] as string[],
    answers: {
      'POST /auth/verify': ({ code }) =>
        code === '000000' ? [200, LOGIN] : [400, { message: 'That code is wrong' }],
      'GET /sync': (_body, query) => {
        const page = query === 'since=0' ? records.map((each) => ({ ...each, updatedAt: 1 })) : [];
        return [
          200,
          { epoch: 'epoch', serverTime: Date.now(), cursor: 'end', remaining: 0, records: page },
        ];
      },
      'POST /sync': (push) => {
        const results = push.records.map(() => ({ status: 'stored' }));
        return [200, { epoch: 'epoch', serverTime: Date.now(), results }];
      },
    } as Record<string, (body, query?: string) => Answer>,
  };
  const fetch: Fetch = async (url, { method, body }) => {
    if (!backend.isReachable) throw new TypeError('Network request failed');
    const [path, query] = url.split('?');
    const call = `${method} ${path}`;
    backend.calls.push(call);
    const [status, answer] = backend.answers[call]?.(body && JSON.parse(body), query) ?? [204];
    return { status, text: async () => (answer ? JSON.stringify(answer) : '') };
  };
  return Object.assign(backend, { fetch });
}
