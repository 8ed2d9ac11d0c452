import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { Refusal } from './refusal';

/** A database that can only be read loses every workout sent to it, so the check commits a write. */
export async function healthRoute(app: FastifyInstance, { transact }: Context) {
  app.get('/health', async (request) => {
    await transact((trx) =>
      trx
        .updateTable('upkeep')
        .set((row) => ({ health_checks: row('health_checks', '+', 1) }))
        .execute(),
    ).catch((error: unknown) => {
      request.log.error({ err: error }, 'health check failed');
      throw new Refusal(503, 'The database cannot be written');
    });
    return { status: 'ok' };
  });
}
