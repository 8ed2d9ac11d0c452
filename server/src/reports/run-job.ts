import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@tracker/domain/calendar';
import { periodAround, reportIdOf } from '@tracker/domain/reports/periods';
import { readyReport, unwrittenReport } from '@tracker/domain/reports/stored';
import { removalOf, type Change } from '@tracker/domain/schema/records';
import type { Report } from '@tracker/domain/schema/report';
import type { Context } from '../context';
import type { JobRow } from '../db/tables';
import { writerFor } from '../sync/streams';
import { reportPool } from './isolation/pool';
import { updateLeased, type LeasedJob } from './jobs';
import { readReport } from './read-report';
import { recordPages } from './record-pages';
import { timeoutMsOf } from './timing';

/** Twice what fifty years of training take. */
const REPORT_HEAP_MB = 512;
/** A report that has been out this long has been read, and a model that is behind leaves it alone. */
const MODEL_TOO_LATE_MS = DAY_MS;

const POOLS = { builtIn: reportPool(REPORT_HEAP_MB), model: reportPool(REPORT_HEAP_MB) };

export interface Workshop extends Context {
  /** Aborted when the server stops. */
  closing: AbortSignal;
  warn(message: string): void;
}

/** What to store, given the report as it stands. Nothing leaves it as it is. */
type Revision = (held: Report | undefined) => Change | undefined;

const SETTLED = { run_at: null, lease: null };

const periodOfJob = ({ kind, first_day }: LeasedJob) => periodAround(kind, first_day);

/** Changes the job and its report together, or neither if the lease is lost. */
const revise = (
  { transact, clock }: Workshop,
  job: LeasedJob,
  fields: Partial<JobRow>,
  revision: Revision,
) =>
  transact(async (trx) => {
    const store = await writerFor(trx, job.user_id);
    if (!store || !(await updateLeased(trx, job, fields))) return;
    const held = await readReport(trx, job.user_id, reportIdOf(periodOfJob(job)));
    const change = revision(held);
    if (change && !isDeepStrictEqual(change, held)) await store(change, clock.now());
  });

/** A report that is being rewritten stays readable, whatever becomes of the rewrite. */
const markAs =
  (status: 'pending' | 'failed', job: LeasedJob, now: number): Revision =>
  (held) =>
    held?.status === 'ready'
      ? undefined
      : unwrittenReport(periodOfJob(job), status, held?.createdAt ?? now);

/** The built-in writer always goes first, so that no athlete waits for a model or depends on it. */
async function write(workshop: Workshop, job: LeasedJob) {
  const { db, clock, closing, reportTiming } = workshop;
  const [period, now] = [periodOfJob(job), clock.now()];
  const model = job.writer === 'model' ? workshop.model : undefined;
  const { written, sessionIds, warnings } = await POOLS[job.writer]({
    pages: recordPages(db, job.user_id, period),
    assignment: { period, now, model, timeoutMs: timeoutMsOf(reportTiming, job.writer) },
    closing,
  });
  for (const message of new Set(warnings)) workshop.warn(message);

  const settled = { ...SETTLED, session_ids: sessionIds.join(' ') };
  if (!written) return revise(workshop, job, settled, (held) => held && removalOf(held));
  const handOver = { writer: 'model', run_at: now, attempts: 0 } as const;
  return revise(
    workshop,
    job,
    workshop.model && !model ? { ...settled, ...handOver } : settled,
    (held) => readyReport(period, written, held?.createdAt ?? now),
  );
}

function recover(workshop: Workshop, job: LeasedJob) {
  const { db, clock, closing, reportTiming } = workshop;
  const now = clock.now();
  if (closing.aborted)
    return updateLeased(db, job, { run_at: now, lease: null, attempts: job.attempts - 1 });
  const pause = reportTiming.retryPausesMs[job.attempts - 1];
  return pause === undefined
    ? revise(workshop, job, SETTLED, markAs('failed', job, now))
    : revise(workshop, job, { run_at: now + pause, lease: null }, markAs('pending', job, now));
}

/** One attempt at a report. A failure is stored, and then thrown for the log. */
export async function runJob(workshop: Workshop, job: LeasedJob) {
  const { db, clock, closing, reportTiming } = workshop;
  try {
    // Attempts during which their server died count too.
    if (job.attempts > reportTiming.retryPausesMs.length + 1) throw new Error('Out of attempts');
    if (job.writer === 'model' && clock.now() - job.dueAt > MODEL_TOO_LATE_MS)
      await updateLeased(db, job, SETTLED);
    else await write(workshop, job);
  } catch (error) {
    await recover(workshop, job);
    if (!closing.aborted) throw error;
  }
}
