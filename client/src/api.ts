import type {
  Credentials,
  ErrorResponse,
  PullResponse,
  PushRequest,
  PushResponse,
} from '@tracker/domain/schema/sync';
import type { Environment } from './environment';

const TIMEOUT_MS = 30_000;

/** No answer came, or none from the app's server. */
export class Unreachable extends Error {}

export class Refused extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const isUnauthorized = (error: unknown) => error instanceof Refused && error.status === 401;

type Connection = Pick<Environment, 'apiUrl' | 'fetch' | 'clock'>;

interface Call {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  token?: string;
  body?: object;
}

async function exchange({ apiUrl, fetch }: Connection, call: Call, signal: AbortSignal) {
  const response = await fetch(apiUrl + call.path, {
    method: call.method,
    headers: {
      ...(call.token && { authorization: `Bearer ${call.token}` }),
      ...(call.body && { 'content-type': 'application/json' }),
    },
    body: call.body && JSON.stringify(call.body),
    signal,
  });
  // A captive portal's or a gateway's page fails to parse, and so counts as no answer.
  const text = await response.text();
  return { status: response.status, body: (text ? JSON.parse(text) : {}) as unknown };
}

async function send<Answer>(connection: Connection, call: Call) {
  const controller = new AbortController();
  const cancelTimeout = connection.clock.after(TIMEOUT_MS, () => controller.abort());
  const { status, body } = await exchange(connection, call, controller.signal)
    .catch(() => Promise.reject(new Unreachable('Offline')))
    .finally(cancelTimeout);
  if (status < 300) return body as Answer;
  const { message = `The server answered ${status}` } = body as Partial<ErrorResponse>;
  throw new Refused(status, message);
}

export const createApi = (connection: Connection) => ({
  requestCode: (email: string) =>
    send(connection, { method: 'POST', path: '/auth/email', body: { email } }),

  verify: (email: string, code: string) =>
    send<Credentials>(connection, { method: 'POST', path: '/auth/verify', body: { email, code } }),

  signOut: (token: string) => send(connection, { method: 'POST', path: '/auth/sign-out', token }),

  deleteAccount: (token: string) => send(connection, { method: 'DELETE', path: '/account', token }),

  retryReport: (token: string, id: string) =>
    send(connection, { method: 'POST', path: `/reports/${encodeURIComponent(id)}/retry`, token }),

  pull: (token: string, cursor: string) =>
    send<PullResponse>(connection, {
      method: 'GET',
      path: `/sync?since=${encodeURIComponent(cursor)}`,
      token,
    }),

  push: (token: string, body: PushRequest) =>
    send<PushResponse>(connection, { method: 'POST', path: '/sync', token, body }),
});

export type Api = ReturnType<typeof createApi>;
