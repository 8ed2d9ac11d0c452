import type { LocalDate } from '@tracker/domain/calendar';
import { periodOf } from '@tracker/domain/reports/periods';
import { removalOf } from '@tracker/domain/schema/records';
import type { Trx } from '../db/tables';
import { readRecords } from '../sync/store';
import { writerFor } from '../sync/streams';
import { restartJob } from './jobs';

/**
 * Takes back what was done for an athlete while the clock was ahead. Reports on periods that have
 * not ended go, and the others from that time are written again, since they advise a later day.
 */
export async function rewindReports(trx: Trx, userId: string, now: number, today: LocalDate) {
  await trx
    .deleteFrom('report_jobs')
    .where('user_id', '=', userId)
    .where('last_day', '>=', today)
    .execute();

  const store = await writerFor(trx, userId);
  for (const report of await readRecords(trx, userId, ['report'])) {
    const { kind, first, last } = periodOf(report);
    if (last < today && report.createdAt <= now) continue;
    await store?.(removalOf(report), now);
    await restartJob(trx, { user_id: userId, kind, first_day: first }, now);
  }
}
