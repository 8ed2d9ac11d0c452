import { instant } from '@tracker/domain/schema/fields';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { parseOrRefuse } from '../http/refusal';

const clockBody = z.object({ now: instant });

export async function localRoutes(app: FastifyInstance, { clock }: Context) {
  app.get('/local/clock', async () => ({ now: clock.now() }));
  app.post('/local/clock', async (request) => {
    clock.set(parseOrRefuse(clockBody, request.body).now);
    return { now: clock.now() };
  });
}
