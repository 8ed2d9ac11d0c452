import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogSettings {
  level: 'error' | 'warn' | 'info';
  stream?: { write(line: string): void };
}

/** Messages of database, mail and JSON errors quote their input, so only the origin is kept. */
function withoutMessage(error: FastifyError) {
  const frames = String(error.stack).replace(error.message, '').split('\n').slice(1);
  return { type: error.name, code: error.code, message: '', stack: frames.join('\n') };
}

export const loggerFor = (log?: LogSettings): FastifyServerOptions['logger'] =>
  log !== undefined && { ...log, serializers: { err: withoutMessage } };

/** The route's pattern stands in for the URL, which may hold ids. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply) {
  const { method, routeOptions } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
}
