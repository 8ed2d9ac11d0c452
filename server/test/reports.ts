import type { Change } from '@tracker/domain/schema/records';
import { CLOCK_TOLERANCE_MS } from '@tracker/domain/schema/sync';
import { expect, vi } from 'vitest';
import type { ServerOptions } from '../src/server';
import { serve, signIn, type TestServer } from './harness';

export const serveReports = (options: Partial<ServerOptions>) =>
  serve({ ...options, reportTiming: { pollMs: 5, ...options.reportTiming } });

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 50_000, interval: 10 });

/** Waits until the server has done all that is due by its clock. */
export const settle = ({ db, clock }: TestServer) =>
  eventually(async () => {
    const now = clock.now();
    expect(
      await db
        .selectFrom('report_schedules')
        .selectAll()
        .where((is) => is('check_at', '<=', now).or('checked_at', '>', now + CLOCK_TOLERANCE_MS))
        .execute(),
    ).toEqual([]);
    const open = db.selectFrom('report_jobs').selectAll();
    expect(
      await open.where((is) => is('run_at', '<=', now).or('lease', 'is not', null)).execute(),
    ).toEqual([]);
  });

export async function setTime(server: TestServer, time: string) {
  server.clock.set(Date.parse(time));
  await settle(server);
}

export async function athleteOn(server: TestServer, email?: string) {
  const device = await signIn(server, email);
  let writes = 0;
  const reports = async () => (await device.call('GET', '/reports')).json().reports;
  return {
    ...device,
    reports,
    write(...records: (Change | Change[])[]) {
      const stamp = (record: Change) => ({ ...record, updatedAt: server.clock.now() + writes++ });
      return device.push(...records.flat().map(stamp));
    },
    statuses: async () =>
      Object.fromEntries((await reports()).map(({ id, status }) => [id, status])),
    report: async (id: string) => (await reports()).find((report) => report.id === id),
  };
}
