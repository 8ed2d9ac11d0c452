import { DAY_MS, MINUTE_MS } from '@tracker/domain/calendar';
import { expect, it } from 'vitest';
import { weighIn } from '../../../domain/test/builders';
import { trainingBlock } from '../../../domain/test/training-block';
import { onEachDatabase } from '../../test/databases';
import { NOW } from '../../test/harness';
import { BEHAVIOURS, mockModel } from '../../test/model';
import { athleteOn, eventually, serveReports, settle } from '../../test/reports';

const WEEK = 'week-2026-12-28';
const NO_PAUSES = { retryPausesMs: [0, 0] };
const BUILT_IN = ['ready builtIn', 'ready builtIn'];

const writersOf = async (athlete) =>
  (await athlete.reports()).map(({ status, content }) => `${status} ${content?.writer}`);

onEachDatabase((newDatabase) => {
  async function begin(behaviour, reportTiming = {}) {
    const [model, database] = [behaviour && (await mockModel(behaviour)), await newDatabase()];
    const options = { database, model: model?.settings, reportTiming };
    const server = await serveReports(options);
    const athlete = await athleteOn(server);
    await athlete.write(trainingBlock());
    return { model, options, server, athlete };
  }

  it.each(['errors', 'notAModel', 'redirects'])(
    "keeps the built-in writer's report when the model %s",
    async (name) => {
      const { model, server, athlete } = await begin(BEHAVIOURS[name], NO_PAUSES);
      await settle(server);
      expect(await writersOf(athlete)).toEqual(BUILT_IN);
      expect(model.requests.map(({ path }) => path)).toEqual(Array(6).fill('/v1/chat/completions'));
    },
  );

  it('lets no athlete wait for a model that hangs, and hands its job back on stopping', async () => {
    const { model, options, server, athlete } = await begin(BEHAVIOURS.stalls);
    await eventually(() => expect(model.requests).toHaveLength(1));
    const other = await athleteOn(server, 'other@example.com');
    await other.write(trainingBlock());
    await athlete.write(weighIn('2026-12-28', 83));
    await eventually(async () => {
      expect([await writersOf(athlete), await writersOf(other)]).toEqual([BUILT_IN, BUILT_IN]);
      expect((await athlete.report(WEEK)).text).toContain('83 kg');
    });
    expect(model.requests).toHaveLength(1);
    await server.close();

    model.behaviour = BEHAVIOURS.truthful;
    const next = await serveReports(options);
    await settle(next);
    expect((await (await athleteOn(next)).report(WEEK)).content.writer).toBe('model');
  });

  it.each([
    [MINUTE_MS, 'model'],
    [2 * DAY_MS, 'builtIn'],
  ])('has a report, %i ms after the model failed and came back, by %s', async (ms, writer) => {
    const { model, server, athlete } = await begin(BEHAVIOURS.errors);
    await settle(server);
    model.behaviour = BEHAVIOURS.truthful;
    server.clock.set(NOW + ms);
    await settle(server);
    expect((await athlete.report(WEEK)).content.writer).toBe(writer);
  });

  it('lets another server take over a lease that has run out, and discards the late answer', async () => {
    const held = [];
    const { model, options, server, athlete } = await begin((...request) => held.push(request));
    await eventually(() => expect(held).toHaveLength(1));

    model.behaviour = BEHAVIOURS.brokenJson;
    await settle(await serveReports({ ...options, now: () => NOW + 7 * MINUTE_MS }));
    const written = await athlete.reports();

    model.behaviour = BEHAVIOURS.truthful;
    BEHAVIOURS.truthful(...held[0]);
    // A model gets one report at a time, so once it has written the next, it is done with the first.
    const other = await athleteOn(server, 'other@example.com');
    await other.write(trainingBlock());
    await eventually(async () => expect((await other.report(WEEK)).content.writer).toBe('model'));
    expect(await athlete.reports()).toEqual(written);
  });

  it('fails a report that cannot be written in time, and writes it on Retry', async () => {
    const { server, athlete } = await begin(undefined, { builtInTimeoutMs: 0 });
    for (const [minutes, status] of [
      [0, 'pending'],
      [1, 'pending'],
      [10, 'pending'],
      [11, 'failed'],
    ]) {
      server.clock.set(NOW + minutes * MINUTE_MS);
      await settle(server);
      expect((await athlete.report(WEEK)).status).toBe(status);
    }
    server.reportTiming.builtInTimeoutMs = MINUTE_MS;
    expect((await athlete.call('POST', `/reports/${WEEK}/retry`)).json().status).toBe('pending');
    await settle(server);
    const ready = (await athlete.call('POST', `/reports/${WEEK}/retry`)).json();
    expect(ready.status).toBe('ready');

    Object.assign(server.reportTiming, NO_PAUSES, { builtInTimeoutMs: 0 });
    await athlete.write(weighIn('2026-12-30', 82));
    await settle(server);
    expect(await athlete.report(WEEK), 'a failed rewrite leaves the report').toMatchObject(ready);
  });

  it('takes up a job that was put off while the clock was ahead', async () => {
    const { server, athlete } = await begin(undefined, { builtInTimeoutMs: 0 });
    await settle(server);
    server.clock.set(NOW + DAY_MS);
    await settle(server);
    server.reportTiming.builtInTimeoutMs = MINUTE_MS;
    server.clock.set(NOW);
    await eventually(async () => expect(await writersOf(athlete)).toEqual(BUILT_IN));
  });
});
