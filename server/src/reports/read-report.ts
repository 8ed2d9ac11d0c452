import { isTombstone } from '@tracker/domain/schema/records';
import type { Report } from '@tracker/domain/schema/report';
import type { Trx } from '../db/tables';
import { readHeld } from '../sync/store';

export async function readReport(
  trx: Trx,
  userId: string,
  id: string,
): Promise<Report | undefined> {
  const [found] = await readHeld(trx, [{ userId, type: 'report', id }]);
  const held = found?.record;
  if (held?.type !== 'report' || isTombstone(held)) return undefined;
  const { updatedAt, ...report } = held;
  return report;
}
