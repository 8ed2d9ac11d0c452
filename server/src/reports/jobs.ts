import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tracker/domain/calendar';
import type { Period } from '@tracker/domain/reports/periods';
import type { Db, JobRow, Trx } from '../db/tables';

const BATCH = 50;
/** Longer than any lease or pause. */
const LONGEST_WAIT_MS = HOUR_MS;

type JobKey = Pick<JobRow, 'user_id' | 'kind' | 'first_day'>;
export type DueJob = JobKey & Pick<JobRow, 'writer' | 'run_at'>;

/** A job that this server holds until its lease runs out or a late sync takes it back. */
export type LeasedJob = JobRow & { lease: string; dueAt: number };

const FRESH = { writer: 'builtIn', lease: null, attempts: 0 } as const;

const jobAt = (db: Db, { user_id, kind, first_day }: JobKey) =>
  db
    .updateTable('report_jobs')
    .where('user_id', '=', user_id)
    .where('kind', '=', kind)
    .where('first_day', '=', first_day);

export async function addJobs(trx: Trx, userId: string, periods: Period[], now: number) {
  if (periods.length === 0) return;
  const fresh = { ...FRESH, user_id: userId, run_at: now, session_ids: '' };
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
export const restartJob = (trx: Trx, key: JobKey, now: number) =>
  jobAt(trx, key)
    .set({ ...FRESH, run_at: now })
    .execute();

/** A job that was put off while the clock was ahead would otherwise wait for that time to come. */
export async function freeStrandedJobs(db: Db, now: number) {
  await db
    .updateTable('report_jobs')
    .set({ run_at: now })
    .where('writer', 'in', ['builtIn', 'model'])
    .where('run_at', '>', now + LONGEST_WAIT_MS)
    .execute();
}

/** A report looks back on the one before it, so an athlete's jobs of one kind run in order. */
export const dueJobs = (
  db: Db,
  writer: JobRow['writer'],
  now: number,
  busyUserIds: string[],
): Promise<DueJob[]> =>
  db
    .selectFrom('report_jobs as job')
    .select(['user_id', 'kind', 'first_day', 'writer', 'run_at'])
    .where('writer', '=', writer)
    .where('run_at', '<=', now)
    .$if(busyUserIds.length > 0, (jobs) => jobs.where('user_id', 'not in', busyUserIds))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('report_jobs as earlier')
            .select('earlier.kind')
            .whereRef('earlier.user_id', '=', 'job.user_id')
            .whereRef('earlier.kind', '=', 'job.kind')
            .whereRef('earlier.writer', '=', 'job.writer')
            .whereRef('earlier.first_day', '<', 'job.first_day')
            .where('earlier.run_at', 'is not', null),
        ),
      ),
    )
    .orderBy('run_at')
    .limit(BATCH)
    .execute();

/** Of several servers that try at once, one gets it. */
export async function leaseJob(db: Db, due: DueJob, now: number, until: number) {
  const lease = randomUUID();
  const job = await jobAt(db, due)
    .where('writer', '=', due.writer)
    .where('run_at', '<=', now)
    .set((row) => ({ lease, run_at: until, attempts: row('attempts', '+', 1) }))
    .returningAll()
    .executeTakeFirst();
  return job && ({ ...job, lease, dueAt: due.run_at ?? now } satisfies LeasedJob);
}

/** Whether the lease was still held, and the job therefore changed. */
export async function updateLeased(db: Db, job: LeasedJob, fields: Partial<JobRow>) {
  const { numUpdatedRows } = await jobAt(db, job)
    .where('lease', '=', job.lease)
    .set(fields)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
