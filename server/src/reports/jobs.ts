import { randomUUID } from 'node:crypto';
import type { Period } from '@tracker/domain/reports/periods';
import type { Db, JobRow, Trx } from '../db/tables';

export type JobKey = Pick<JobRow, 'user_id' | 'kind' | 'first_day'>;

/** A job that this server holds until its lease runs out or a late sync takes it back. */
export type LeasedJob = JobRow & { lease: string };

const jobAt = (db: Db, { user_id, kind, first_day }: JobKey) =>
  db
    .updateTable('report_jobs')
    .where('user_id', '=', user_id)
    .where('kind', '=', kind)
    .where('first_day', '=', first_day);

export async function addJobs(trx: Trx, userId: string, periods: Period[], now: number) {
  if (periods.length === 0) return;
  const fresh = { user_id: userId, run_at: now, attempts: 0, session_ids: '' };
  await trx
    .insertInto('report_jobs')
    .values(
      periods.map(({ kind, first, last }) => ({
        ...fresh,
        kind,
        first_day: first,
        last_day: last,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Starts a job afresh. Whoever is writing it loses the lease, and with it the right to finish. */
export const restartJob = (trx: Trx, key: JobKey) =>
  jobAt(trx, key).set({ run_at: 0, lease: null, attempts: 0 }).execute();

/** A report looks back on the one before it, so an athlete's jobs of one kind run in order. */
export const dueJobs = (db: Db, now: number, limit: number): Promise<JobKey[]> =>
  db
    .selectFrom('report_jobs as job')
    .select(['user_id', 'kind', 'first_day'])
    .where('run_at', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('report_jobs as earlier')
            .select('earlier.kind')
            .whereRef('earlier.user_id', '=', 'job.user_id')
            .whereRef('earlier.kind', '=', 'job.kind')
            .whereRef('earlier.first_day', '<', 'job.first_day')
            .where('earlier.run_at', 'is not', null),
        ),
      ),
    )
    .orderBy('run_at')
    .limit(limit)
    .execute();

/** Of several servers that try at once, one gets it. */
export async function leaseJob(db: Db, key: JobKey, now: number, until: number) {
  const lease = randomUUID();
  const job = await jobAt(db, key)
    .where('run_at', '<=', now)
    .set((row) => ({ lease, run_at: until, attempts: row('attempts', '+', 1) }))
    .returningAll()
    .executeTakeFirst();
  return job && ({ ...job, lease } satisfies LeasedJob);
}

/** Whether the lease was still held, and the job therefore changed. */
export async function updateLeased(db: Db, job: LeasedJob, fields: Partial<JobRow>) {
  const { numUpdatedRows } = await jobAt(db, job)
    .where('lease', '=', job.lease)
    .set(fields)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
