import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { accountDeleted, signedOut } from '../http/refusal';
import { callerFinder, type Caller } from './accounts';
import { wasDeleted } from './deletion';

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
    if (!token) throw signedOut();
    const caller = await callerWith(token);
    if (!caller) throw (await wasDeleted(context, token)) ? accountDeleted() : signedOut();
    request.caller = caller;
  });
}
