import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { dueJobs, leaseJob, type JobKey } from './jobs';
import { modelWriter } from './model-writer';
import { runJob, type Workshop } from './run-job';
import { dueSubscribers, scheduleReports } from './scheduler';
import { leaseMsOf } from './timing';
import { builtInWriter } from './writer';

const BATCH = 50;

/** Works on reports, one at a time, until the function that it returns is called. */
export function startWorker(context: Context, onError: (error: unknown) => void) {
  const { db, transact, clock, model, reportTiming } = context;
  const stopper = new AbortController();
  const { signal } = stopper;
  const writer = model ? modelWriter(model) : builtInWriter;
  const workshop: Workshop = { ...context, writer, closing: signal };

  async function attempt(key: JobKey) {
    const now = clock.now();
    const job = await transact((trx) => leaseJob(trx, key, now, now + leaseMsOf(reportTiming)));
    if (job) await runJob(workshop, job);
  }

  /** One bad item holds up no other. SQLite never waits, so requests are given their turn here. */
  async function keepUp<Item>(due: () => Promise<Item[]>, work: (item: Item) => Promise<void>) {
    while (!signal.aborted) {
      let done = 0;
      for (const item of (await due().catch(onError)) ?? []) {
        if (signal.aborted) return;
        await work(item).then(() => done++, onError);
        await nextTurn();
      }
      if (done === 0)
        await sleep(reportTiming.pollMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = Promise.all([
    keepUp(
      () => dueSubscribers(context),
      (userId) => scheduleReports(context, userId),
    ),
    keepUp(() => dueJobs(db, clock.now(), BATCH), attempt),
  ]);
  return async function stop() {
    stopper.abort();
    await loops;
  };
}
