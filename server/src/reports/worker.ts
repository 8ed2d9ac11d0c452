import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { dueJobs, leaseJob, type JobKey } from './jobs';
import { modelWriter } from './model-writer';
import { runJob, type Workshop } from './run-job';
import { dueSubscribers, scheduleReports } from './scheduler';
import { leaseMsOf } from './timing';
import { builtInWriter } from './writer';

const BATCH = 50;
/** Quick jobs side by side share commits and round trips. A model gets one request at a time. */
const LANES = 3;

/** Works on reports until the function that it returns is called. */
export function startWorker(
  context: Context,
  giveWay: () => Promise<void>,
  onError: (error: unknown) => void,
) {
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

  /** Whether anything got done. One bad item holds up no other. */
  async function drain<Item>(queue: Item[], work: (item: Item) => Promise<void>) {
    let hasDone = false;
    for (let item = queue.shift(); item && !signal.aborted; item = queue.shift()) {
      await work(item).then(() => (hasDone = true), onError);
      await giveWay();
    }
    return hasDone;
  }

  async function keepUp<Item>(
    lanes: number,
    due: () => Promise<Item[]>,
    work: (item: Item) => Promise<void>,
  ) {
    while (!signal.aborted) {
      const queue = (await due().catch(onError)) ?? [];
      const results = await Promise.all(Array.from({ length: lanes }, () => drain(queue, work)));
      if (!results.includes(true))
        await sleep(reportTiming.pollMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = Promise.all([
    keepUp(
      LANES,
      () => dueSubscribers(context),
      (userId) => scheduleReports(context, userId),
    ),
    keepUp(writer.isSlow ? 1 : LANES, () => dueJobs(db, clock.now(), BATCH), attempt),
  ]);
  return async function stop() {
    stopper.abort();
    await loops;
  };
}
