import { FIRST_CURSOR, MAX_PUSH_RECORDS } from '@tracker/domain/schema/sync';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { parseOrRefuse, Refusal } from '../http/refusal';
import { PAGE_RECORDS } from './pages';
import { pullAnswerer } from './pull';
import { pushReceiver } from './push';

const LIMITS = `Give a limit from 1 to ${PAGE_RECORDS}`;

const pullQuery = z.object({
  since: z.string('Give one cursor').default(FIRST_CURSOR),
  limit: z.coerce
    .number(LIMITS)
    .int(LIMITS)
    .min(1, LIMITS)
    .max(PAGE_RECORDS, LIMITS)
    .default(PAGE_RECORDS),
});
const pushBody = z.object(
  {
    userId: z.string('Name the user whose records these are'),
    records: z.array(z.unknown(), 'Send a list of records'),
  },
  'Send a userId and records',
);

export async function syncRoutes(app: FastifyInstance, context: Context) {
  const answerPull = pullAnswerer(context);
  const receivePush = pushReceiver(context);

  app.get('/sync', async (request, reply) => {
    const query = parseOrRefuse(pullQuery, request.query);
    return reply.type('application/json').send(await answerPull(request.caller, query));
  });

  app.post('/sync', async ({ body, caller }) => {
    const { userId, records } = parseOrRefuse(pushBody, body);
    if (userId !== caller.userId) throw new Refusal(403, 'These records belong to another account');
    if (records.length > MAX_PUSH_RECORDS) {
      throw new Refusal(413, `Send at most ${MAX_PUSH_RECORDS} records at once`);
    }
    return receivePush(caller, records);
  });
}
