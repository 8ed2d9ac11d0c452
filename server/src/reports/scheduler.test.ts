import { acceptOffer } from '@tracker/domain/coach/offers/decide';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { report as reportSchema } from '@tracker/domain/schema/report';
import { expect, it } from 'vitest';
import {
  planned,
  profile,
  schedule,
  session,
  tier,
  weighIn,
  workout,
} from '../../../domain/test/builders';
import { onEachDatabase } from '../../test/databases';
import { NOW } from '../../test/harness';
import { athleteOn, serveReports, setTime, settle } from '../../test/reports';

// The clock starts on Wednesday 6 January 2027.
const squat = planned('back-squat');
const plan = [workout('Legs', [squat]), schedule('2026-12-01', { 1: 'a' })].flat();
const squats = (date: string, reps = [5, 5, 5]) => session(date, [{ of: squat, reps }]);
const LAST_WEEK = 'week-2026-12-28';
const THIS_WEEK = 'week-2027-01-04';

onEachDatabase((newDatabase) => {
  async function begin(...records) {
    const database = await newDatabase();
    const server = await serveReports({ database });
    const athlete = await athleteOn(server);
    await athlete.write(profile(), plan, ...records);
    await settle(server);
    return { database, server, athlete };
  }

  it.each([
    ['Pacific/Auckland', '2027-01-10T10:59:59Z', '2027-01-10T11:00:00Z'],
    ['America/Los_Angeles', '2027-01-11T07:59:59Z', '2027-01-11T08:00:00Z'],
    ['Not/AZone', '2027-01-10T23:59:59Z', '2027-01-11T00:00:00Z'],
  ])('writes the weekly report when Monday begins in %s', async (timeZone, before, midnight) => {
    const { server, athlete } = await begin(
      profile({ timeZone }),
      tier('elite'),
      squats('2027-01-05'),
    );
    await setTime(server, before);
    expect(await athlete.reports()).toEqual([]);
    await setTime(server, midnight);
    expect(await athlete.statuses()).toEqual({ [THIS_WEEK]: 'ready' });

    const pulled = (await athlete.pullAll()).find(({ type }) => type === 'report');
    expect(reportSchema.parse(pulled).text).toContain('Best 100 kg × 5');
  });

  it.each([
    ['free', []],
    ['pro', ['month-2027-01-01']],
    ['elite', ['month-2027-01-01', THIS_WEEK]],
  ])('gives %s the reports of its tier, for periods with a session', async (name, ids) => {
    const { server, athlete } = await begin(tier(name), squats('2027-01-05'));
    await setTime(server, '2027-02-01T00:00:00Z');
    expect(Object.keys(await athlete.statuses())).toEqual(ids);
  });

  it('writes the last finished period on an upgrade, and none before it', async () => {
    const { server, athlete } = await begin(
      tier('free'),
      squats('2026-11-24'),
      squats('2026-12-22'),
      squats('2026-12-29'),
    );
    await athlete.write(tier('pro'));
    await settle(server);
    expect(await athlete.statuses()).toEqual({ 'month-2026-12-01': 'ready' });
    await athlete.write(tier('elite'));
    await settle(server);
    expect(await athlete.statuses()).toEqual({ [LAST_WEEK]: 'ready', 'month-2026-12-01': 'ready' });
  });

  it('catches up after a restart, up to the day on which the tier lapsed', async () => {
    const lapse = Date.parse('2027-01-20');
    const { database, server } = await begin(
      tier('elite', lapse),
      squats('2027-01-05'),
      squats('2027-01-12'),
      squats('2027-01-19'),
    );
    await server.close();

    const restarted = await serveReports({ database, now: () => Date.parse('2027-02-10') });
    await settle(restarted);
    const reports = await (await athleteOn(restarted)).statuses();
    expect(reports).toEqual({ 'week-2027-01-11': 'ready', [THIS_WEEK]: 'ready' });
  });

  it.each([
    ['goes on', null],
    ['lapses meanwhile', Date.parse('2027-01-20')],
  ])('undoes a jump of the clock for a tier that %s', async (_, expiresAt) => {
    const { server, athlete } = await begin(
      tier('elite', expiresAt),
      squats('2026-12-29'),
      squats('2027-01-05'),
    );
    const before = await athlete.reports();
    await setTime(server, '2027-03-01T12:00:00Z');
    expect(await athlete.statuses()).toHaveProperty(THIS_WEEK);

    await setTime(server, '2027-01-06T13:00:00Z');
    await athlete.write(squats('2027-01-06', [5, 5, 4]));
    await settle(server);
    expect(await athlete.reports()).toEqual(before);

    await setTime(server, '2027-01-11T00:00:00Z');
    expect((await athlete.report(THIS_WEEK)).text).toContain('5, 5, 4');
  });

  it('writes each report once when two servers share the database', async () => {
    const { database, server } = await begin();
    const athletes = [];
    for (let place = 0; place < 12; place++) {
      athletes.push(await athleteOn(server, `athlete${place}@example.com`));
      await athletes[place].write(profile(), plan, tier('elite'), squats('2027-01-05'));
    }
    await settle(server);
    const cursors = await Promise.all(athletes.map(async (each) => (await each.pull()).cursor));
    const writesBefore = await server.db
      .selectFrom('users')
      .select(['id', 'seq'])
      .orderBy('id')
      .execute();

    const monday = Date.parse('2027-01-11');
    const second = await serveReports({ database, now: () => NOW });
    second.clock.set(monday);
    server.clock.set(monday);
    await settle(server);

    for (const [place, each] of athletes.entries())
      expect((await each.pull(cursors[place])).records).toMatchObject([
        { id: THIS_WEEK, status: 'ready' },
      ]);
    const writesAfter = await server.db.selectFrom('users').select('seq').orderBy('id').execute();
    expect(writesAfter.map(({ seq }, place) => seq - writesBefore[place].seq).sort()).toEqual([
      0,
      ...Array(12).fill(1),
    ]);
  });

  it('writes, rewrites and withdraws a report as late syncs change its period', async () => {
    const { server, athlete } = await begin(tier('elite'));
    const after = async (...records) => {
      await athlete.write(...records);
      await settle(server);
      return (await athlete.report(LAST_WEEK))?.text;
    };
    const [logged, ...sets] = squats('2026-12-29');
    expect(await after(logged, sets)).toContain('Best 100 kg × 5');
    expect(await after({ ...sets[2], reps: 3 })).toContain('100 kg × 5, 5, 3');
    expect(await after(weighIn('2026-12-30', 81))).toContain('81 kg');
    expect(await after({ ...logged, date: '2027-01-05' })).toBeUndefined();
    expect(await after(logged)).toContain('100 kg × 5, 5, 3');
    expect(await after({ type: 'session', id: logged.id, deleted: true })).toBeUndefined();
  });

  it('leaves a report alone when other periods change', async () => {
    const { server, athlete } = await begin(tier('elite'), squats('2026-12-29'));
    const before = await athlete.report(LAST_WEEK);
    await athlete.write(squats('2027-01-05'), weighIn('2027-01-05', 81));
    await settle(server);
    expect(await athlete.report(LAST_WEEK)).toEqual(before);
  });

  it('keeps advice that was applied when it rewrites a report', async () => {
    const { server, athlete } = await begin(tier('elite'), squats('2026-12-29'));
    const actionsOf = async () => (await athlete.report(LAST_WEEK)).content.sections[0].actions;
    const [action] = await actionsOf();
    const logbook = buildLogbook(await athlete.pullAll());
    await athlete.write(
      acceptOffer(logbook, action.offer, { at: NOW, date: '2027-01-06' }),
      weighIn('2026-12-30', 81),
    );
    await settle(server);
    expect((await athlete.report(LAST_WEEK)).text).toContain('81 kg');
    expect(await actionsOf()).toEqual([action]);
  });

  it('keeps reports from other accounts and from sync, and deletes them with the account', async () => {
    const { server, athlete } = await begin(tier('elite'), squats('2026-12-29'));
    const report = await athlete.report(LAST_WEEK);
    expect(await athlete.write({ ...report, text: 'Mine' })).toMatchObject([{ status: 'refused' }]);

    const other = await athleteOn(server, 'other@example.com');
    expect(await other.reports()).toEqual([]);
    expect((await other.call('POST', `/reports/${LAST_WEEK}/retry`)).statusCode).toBe(404);
    expect((await server.app.inject({ url: '/reports' })).statusCode).toBe(401);

    await athlete.call('DELETE', '/account');
    expect(await server.db.selectFrom('report_jobs').selectAll().execute()).toEqual([]);
    expect(await server.db.selectFrom('report_schedules').selectAll().execute()).toEqual([]);
  });
});
