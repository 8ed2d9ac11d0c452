import { MAX_PUSH_BYTES, type ErrorResponse } from '@tracker/domain/schema/sync';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

/** Every failure is answered as an `ErrorResponse`. What the server did wrong is only logged. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const answer = (status: number, message: string, code?: ErrorResponse['code']) =>
    reply.code(status).send({ message, code } satisfies ErrorResponse);

  if (error instanceof Refusal) {
    reply.headers(error.headers);
    return answer(error.statusCode, error.message, error.code);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return answer(413, `Send at most ${MAX_PUSH_BYTES} bytes at once`);
  if (statusCode < 500) return answer(statusCode, error.message);
  request.log.error({ err: error }, 'request failed');
  return answer(500, 'The server failed. Try again');
}
