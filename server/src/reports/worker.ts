import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import type { JobRow } from '../db/tables';
import { dueJobs, freeStrandedJobs, leaseJob, type DueJob } from './jobs';
import { runJob, type Workshop } from './run-job';
import { dueSubscribers, scheduleReports } from './scheduler';
import { leaseMsOf } from './timing';

/** Quick jobs side by side share commits and round trips. A model gets one request at a time. */
const LANES = 3;

interface Duty<Item> {
  lanes: number;
  /** What is due, oldest first, leaving out these accounts. */
  due(busyUserIds: string[]): Promise<Item[]>;
  work(item: Item): Promise<void>;
}

/** Works on reports until the function that it returns is called. */
export function startWorker(
  context: Context,
  giveWay: () => Promise<void>,
  onError: (error: unknown) => void,
  warn: (message: string) => void,
) {
  const { db, transact, clock, model, reportTiming } = context;
  const stopper = new AbortController();
  const { signal } = stopper;
  setMaxListeners(Infinity, signal);
  const workshop: Workshop = { ...context, closing: signal, warn };
  const pause = () => sleep(reportTiming.pollMs, undefined, { signal }).catch(() => undefined);

  /** An account takes one lane at most, so that whatever it does, the others move. */
  async function keepUp<Item extends { user_id: string }>({ lanes, due, work }: Duty<Item>) {
    const running = new Map<string, Promise<void>>();

    async function run(item: Item) {
      await work(item).catch(async (error: unknown) => {
        onError(error);
        // A database that keeps failing would otherwise be asked without a break.
        await pause();
      });
      await giveWay();
      running.delete(item.user_id);
    }

    while (!signal.aborted) {
      const queue = (await due([...running.keys()]).catch(onError)) ?? [];
      for (const item of queue) {
        if (signal.aborted || running.has(item.user_id)) continue;
        running.set(item.user_id, run(item));
        if (running.size === lanes) await Promise.race(running.values());
      }
      if (queue.length === 0) await Promise.race([pause(), ...running.values()]);
    }
    await Promise.all(running.values());
  }

  const writing = (writer: JobRow['writer'], lanes: number): Duty<DueJob> => ({
    lanes,
    due: (busyUserIds) => dueJobs(db, writer, clock.now(), busyUserIds),
    async work(due) {
      const now = clock.now();
      const until = now + leaseMsOf(reportTiming, writer);
      const job = await transact((trx) => leaseJob(trx, due, now, until));
      if (job) await runJob(workshop, job);
    },
  });

  const loops = Promise.all([
    keepUp({
      lanes: LANES,
      async due(busyUserIds) {
        await freeStrandedJobs(db, clock.now());
        return dueSubscribers(context, busyUserIds);
      },
      work: ({ user_id }) => scheduleReports(context, user_id),
    }),
    keepUp(writing('builtIn', LANES)),
    model && keepUp(writing('model', 1)),
  ]);
  return async function stop() {
    stopper.abort();
    await loops;
  };
}
