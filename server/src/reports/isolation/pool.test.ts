import { MINUTE_MS } from '@tracker/domain/calendar';
import { periodAround } from '@tracker/domain/reports/periods';
import { expect, it } from 'vitest';
import { LAST_WEEK, trainingBlock } from '../../../../domain/test/training-block';
import { NOW } from '../../../test/harness';
import { reportPool } from './pool';

const write = reportPool(96);
const FILLER = 'x'.repeat(30_000);

/** A report on six weeks of training, and on 300 MB of what `bulkAt` makes. */
function reportWith(bulkAt?, heldUpBy?) {
  async function* pages() {
    yield trainingBlock().map((record) => JSON.stringify(record));
    await heldUpBy;
    for (let page = 0; bulkAt && page < 100; page++)
      yield Array.from({ length: 100 }, (_, at) => JSON.stringify(bulkAt(`bulk-${page}-${at}`)));
  }
  const assignment = { period: periodAround('week', LAST_WEEK), now: NOW, timeoutMs: MINUTE_MS };
  return write({ pages: pages(), assignment, closing: new AbortController().signal });
}

it('fails the report that runs out of memory, and not the one behind it', async () => {
  const hoard = reportWith((id) => ({ type: 'workout', id, name: FILLER }));
  expect(await Promise.allSettled([hoard, reportWith()])).toMatchObject([
    { reason: { code: 'REPORT_PROCESS_DIED' } },
    { value: { written: { text: expect.stringContaining('140 kg') } } },
  ]);
});

it('does not keep a report waiting for a slow one ahead of it', async () => {
  let release;
  const slow = reportWith(undefined, new Promise((resolve) => (release = resolve)));
  const quick = await reportWith();
  release();
  expect(await slow).toEqual(quick);
});

it('spends no memory on fields that it does not know', async () => {
  const set = trainingBlock().find(({ type }) => type === 'set');
  const padded = await reportWith((id) => ({ ...set, id: `gone/${id}`, unknown: FILLER }));
  expect(padded).toEqual(await reportWith());
});
