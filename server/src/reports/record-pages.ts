import {
  mealsReadFor,
  periodBefore,
  reportIdOf,
  type Period,
} from '@tracker/domain/reports/periods';
import type { Db } from '../db/tables';
import { PAGE_RECORDS, pageOf, recordsAfter } from '../sync/pages';

/**
 * What a report on `period` reads, unparsed: everything but older meals and older reports. A record
 * that changes meanwhile comes again later, and that copy stands.
 */
export async function* recordPages(db: Db, userId: string, period: Period) {
  const before = periodBefore(period);
  for (let after = 0; ;) {
    const wanted = recordsAfter(db, userId, after)
      .where((is) => is('type', '!=', 'foodEntry').or('id', '>=', mealsReadFor(period).first))
      .where((is) => is('type', '!=', 'report').or('id', 'in', [period, before].map(reportIdOf)));
    const rows = await pageOf(db, wanted, PAGE_RECORDS);
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map(({ body }) => body);
    after = last.seq;
  }
}
