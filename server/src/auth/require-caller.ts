import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { signedOut } from '../http/refusal';
import { callerFinder, type Caller } from './accounts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set for the routes behind `requireCaller`. */
    caller: Caller;
  }
}

/** Every route of this scope needs a valid token, which is checked before the body is read. */
export function requireCaller(scope: FastifyInstance, context: Context) {
  const callerWith = callerFinder(context);
  scope.decorateRequest('caller');
  scope.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token && (await callerWith(token));
    if (!caller) throw signedOut();
    request.caller = caller;
  });
}
