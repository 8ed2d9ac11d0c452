import { isDeepStrictEqual } from 'node:util';
import { sessionsIn } from '@tracker/domain/logbook/sessions';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { draftReport } from '@tracker/domain/reports/draft';
import { periodAround, reportIdOf } from '@tracker/domain/reports/periods';
import { readyReport, unwrittenReport } from '@tracker/domain/reports/stored';
import { dateFor } from '@tracker/domain/reports/schedule';
import { removalOf, type Change } from '@tracker/domain/schema/records';
import type { Report } from '@tracker/domain/schema/report';
import type { Context } from '../context';
import type { JobRow } from '../db/tables';
import { writerFor } from '../sync/streams';
import { withDeadline } from './deadline';
import { updateLeased, type LeasedJob } from './jobs';
import { readLogbook } from './read-logbook';
import { readReport } from './read-report';
import type { Writer } from './writer';

export interface Workshop extends Pick<Context, 'db' | 'transact' | 'clock' | 'reportTiming'> {
  writer: Writer;
  /** Aborted when the server stops. */
  closing: AbortSignal;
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

async function write(workshop: Workshop, job: LeasedJob, logbook: Logbook) {
  const { clock, writer, closing, reportTiming } = workshop;
  const [period, now] = [periodOfJob(job), clock.now()];
  const draft = draftReport(logbook, period, dateFor(logbook, now));
  const session_ids = sessionsIn(logbook.history, period)
    .map(({ session }) => session.id)
    .join(' ');
  const settled = { ...SETTLED, session_ids };
  if (!draft) return revise(workshop, job, settled, (held) => held && removalOf(held));

  if (writer.isSlow) await revise(workshop, job, { session_ids }, markAs('pending', job, now));
  const written = await withDeadline(closing, reportTiming.timeoutMs, (signal) =>
    writer.write(draft, signal),
  );
  return revise(workshop, job, settled, (held) =>
    readyReport(period, written, held?.createdAt ?? now),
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
  try {
    // Attempts that took their server down with them count too.
    if (job.attempts > workshop.reportTiming.retryPausesMs.length + 1)
      throw new Error('Out of attempts');
    await write(workshop, job, await readLogbook(workshop.db, job.user_id, periodOfJob(job)));
  } catch (error) {
    await recover(workshop, job);
    if (!workshop.closing.aborted) throw error;
  }
}
