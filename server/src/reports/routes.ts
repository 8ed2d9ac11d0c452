import { newestFirst } from '@tracker/domain/reports/stored';
import { id } from '@tracker/domain/schema/fields';
import type { Report } from '@tracker/domain/schema/report';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { accountDeleted, parseOrRefuse, Refusal } from '../http/refusal';
import { readRecords } from '../sync/store';
import { writerFor } from '../sync/streams';
import { givingWayTo } from './give-way';
import { restartJob } from './jobs';
import { watchLateChanges } from './late-changes';
import { readReport } from './read-report';
import { watchSubscriptions } from './scheduler';
import { startWorker } from './worker';

const retryParams = z.object({ id });

/** Asking twice, or from two devices, is the same as asking once. */
const retry = ({ transact, clock }: Context, userId: string, reportId: string) =>
  transact(async (trx) => {
    const store = await writerFor(trx, userId);
    if (!store) throw accountDeleted();
    const report = await readReport(trx, userId, reportId);
    if (!report) throw new Refusal(404, 'There is no such report');
    if (report.status !== 'failed') return report;

    const now = clock.now();
    const pending: Report = { ...report, status: 'pending' };
    await restartJob(
      trx,
      { user_id: userId, kind: report.period, first_day: report.periodStart },
      now,
    );
    await store(pending, now);
    return pending;
  });

export async function reportRoutes(app: FastifyInstance, context: Context) {
  app.get('/reports', async ({ caller }) => ({
    reports: newestFirst(await readRecords(context.db, caller.userId, ['report'])),
  }));
  app.post('/reports/:id/retry', async ({ caller, params }) =>
    retry(context, caller.userId, parseOrRefuse(retryParams, params).id),
  );

  context.pushListeners.push(watchSubscriptions, watchLateChanges);
  let stop: (() => Promise<void>) | undefined;
  app.addHook('onReady', async () => {
    stop = startWorker(
      context,
      givingWayTo(app.server),
      (err) => app.log.error({ err }, 'Report work failed'),
      (message) => app.log.error(message),
    );
  });
  app.addHook('onClose', async () => stop?.());
}
