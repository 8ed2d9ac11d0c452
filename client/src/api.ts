import type {
  Credentials,
  ErrorResponse,
  PullResponse,
  PushRequest,
  PushResponse,
  PushResult,
  SyncRecord,
} from '@tracker/domain/schema/sync';
import { z } from 'zod';
import type { Environment } from './environment';

const TIMEOUT_MS = 30_000;

/** The server has checked the records, and a page holds thousands. */
const list = <Item>() => z.custom<Item[]>(Array.isArray);

const credentials: z.ZodType<Credentials> = z.object({ token: z.string(), userId: z.string() });
const pullResponse: z.ZodType<PullResponse> = z.object({
  epoch: z.string(),
  serverTime: z.number(),
  records: list<SyncRecord>(),
  cursor: z.string(),
  remaining: z.number(),
});
const pushResponse: z.ZodType<PushResponse> = z.object({
  epoch: z.string(),
  serverTime: z.number(),
  results: list<PushResult>(),
});

/** No answer came, or none from the app's server. */
export class Unreachable extends Error {}

export class Refused extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly code?: ErrorResponse['code'],
  ) {
    super(message);
  }
}

export const isUnauthorized = (error: unknown) => error instanceof Refused && error.status === 401;

export const isAccountDeleted = (error: unknown) =>
  error instanceof Refused && error.code === 'accountDeleted';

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

async function send(connection: Connection, call: Call) {
  const controller = new AbortController();
  const cancelTimeout = connection.clock.after(TIMEOUT_MS, () => controller.abort());
  const { status, body } = await exchange(connection, call, controller.signal)
    .catch(() => Promise.reject(new Unreachable('Offline')))
    .finally(cancelTimeout);
  if (status < 300) return body;
  const { message = `The server answered ${status}`, code } = body as Partial<ErrorResponse>;
  throw new Refused(status, message, code);
}

export const createApi = (connection: Connection) => ({
  requestCode: (email: string) =>
    send(connection, { method: 'POST', path: '/auth/email', body: { email } }),

  verify: (email: string, code: string) =>
    send(connection, { method: 'POST', path: '/auth/verify', body: { email, code } }).then(
      (answer) => credentials.parse(answer),
    ),

  signOut: (token: string) => send(connection, { method: 'POST', path: '/auth/sign-out', token }),

  deleteAccount: (token: string) => send(connection, { method: 'DELETE', path: '/account', token }),

  checkAccount: (userId: string) =>
    send(connection, { method: 'POST', path: '/account/status', body: { userId } }),

  retryReport: (token: string, id: string) =>
    send(connection, { method: 'POST', path: `/reports/${encodeURIComponent(id)}/retry`, token }),

  pull: (token: string, cursor: string, limit?: number) =>
    send(connection, {
      method: 'GET',
      path: `/sync?since=${encodeURIComponent(cursor)}${limit ? `&limit=${limit}` : ''}`,
      token,
    }).then((answer) => pullResponse.parse(answer)),

  push: (token: string, body: PushRequest) =>
    send(connection, { method: 'POST', path: '/sync', token, body }).then((answer) =>
      pushResponse.parse(answer),
    ),
});

export type Api = ReturnType<typeof createApi>;
