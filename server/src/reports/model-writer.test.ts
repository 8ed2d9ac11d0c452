import { MINUTE_MS } from '@tracker/domain/calendar';
import { expect, it, vi } from 'vitest';
import { session, weighIn } from '../../../domain/test/builders';
import { trainingBlock } from '../../../domain/test/training-block';
import { onEachDatabase } from '../../test/databases';
import { NOW } from '../../test/harness';
import { BEHAVIOURS, mockModel, type Behaviour } from '../../test/model';
import { athleteOn, eventually, serveReports, settle } from '../../test/reports';

const WEEK = 'week-2026-12-28';
const NO_PAUSES = { retryPausesMs: [0, 0] };

onEachDatabase((newDatabase) => {
  async function begin(behaviour: Behaviour, reportTiming = {}, ...records) {
    const [model, database] = [await mockModel(behaviour), await newDatabase()];
    const options = { database, model: model.settings, reportTiming };
    const server = await serveReports(options);
    const athlete = await athleteOn(server);
    await athlete.write(trainingBlock(), ...records);
    return { model, options, server, athlete };
  }

  async function reportBy(behaviour: Behaviour, reportTiming = {}) {
    const { server, athlete } = await begin(behaviour, reportTiming);
    await settle(server);
    return athlete.report(WEEK);
  }

  it('uses the passages of a truthful model, and says who wrote them', async () => {
    const { content, text } = await reportBy(BEHAVIOURS.truthful);
    expect(content).toMatchObject({ writer: 'model', verdict: 'Overhead press is stuck.' });
    expect(text).toContain('Written by the language model mock');
    expect(text).toContain('4 of 7 days logged');
  });

  it.each(['inventsFigures', 'turnsFactsAround', 'brokenJson'])(
    'has the built-in wording when the model %s',
    async (name) => {
      const { status, content, text } = await reportBy(BEHAVIOURS[name]);
      expect({ status, writer: content.writer }).toEqual({ status: 'ready', writer: 'builtIn' });
      expect(content.verdict).toBe(
        'Bench press and squat set records, but overhead press has stalled.',
      );
      expect(text).not.toContain('999');
    },
  );

  it.each(['errors', 'stalls', 'notAModel', 'redirects'])(
    'fails after three attempts when the model %s',
    async (name) => {
      const { model, server, athlete } = await begin(BEHAVIOURS[name], {
        ...NO_PAUSES,
        timeoutMs: name === 'stalls' ? 150 : MINUTE_MS,
      });
      await settle(server);
      expect(await athlete.statuses()).toEqual({ [WEEK]: 'failed', 'month-2026-12-01': 'failed' });
      expect(model.requests.length).toBeLessThanOrEqual(6);
      expect(new Set(model.requests.map(({ path }) => path))).toEqual(
        new Set(['/v1/chat/completions']),
      );
    },
  );

  it('pauses between attempts, and writes a failed report on Retry', async () => {
    const { model, server, athlete } = await begin(BEHAVIOURS.errors);
    for (const [minutes, status, requests] of [
      [0, 'pending', 2],
      [1, 'pending', 4],
      [10, 'pending', 4],
      [11, 'failed', 6],
    ]) {
      server.clock.set(NOW + minutes * MINUTE_MS);
      await settle(server);
      expect([(await athlete.report(WEEK)).status, model.requests.length]).toEqual([
        status,
        requests,
      ]);
    }
    model.behaviour = BEHAVIOURS.truthful;
    expect((await athlete.call('POST', `/reports/${WEEK}/retry`)).json().status).toBe('pending');
    await settle(server);
    expect((await athlete.call('POST', `/reports/${WEEK}/retry`)).json().status).toBe('ready');
  });

  it('keeps a ready report when its rewrite fails', async () => {
    const { model, server, athlete } = await begin(BEHAVIOURS.truthful, NO_PAUSES);
    await settle(server);
    const before = await athlete.report(WEEK);
    model.behaviour = BEHAVIOURS.errors;
    await athlete.write(weighIn('2026-12-30', 82));
    await settle(server);
    expect(await athlete.report(WEEK)).toEqual(before);
  });

  it('syncs while the model stalls, and hands the job back when the server stops', async () => {
    const { model, options, server, athlete } = await begin(BEHAVIOURS.stalls);
    await eventually(() => expect(model.requests).toHaveLength(1));
    expect(Object.values(await athlete.statuses())).toEqual(['pending']);
    expect(await athlete.write(weighIn('2027-01-06', 82))).toEqual([{ status: 'stored' }]);
    await server.close();

    model.behaviour = BEHAVIOURS.truthful;
    const next = await serveReports(options);
    await settle(next);
    expect(Object.values(await (await athleteOn(next)).statuses())).toEqual(['ready', 'ready']);
  });

  it('lets another server take over a lease that has run out, and discards the late answer', async () => {
    const held = [];
    const { model, options, server, athlete } = await begin((...request) => held.push(request));
    await eventually(() => expect(held).toHaveLength(1));

    model.behaviour = BEHAVIOURS.brokenJson;
    await settle(await serveReports({ ...options, now: () => NOW + 7 * MINUTE_MS }));
    const written = await athlete.reports();
    expect(written.map(({ status }) => status)).toEqual(['ready', 'ready']);

    model.behaviour = BEHAVIOURS.truthful;
    const asked = model.requests.length;
    BEHAVIOURS.truthful(...held[0]);
    // This server works on one report at a time, so once it has written the next, it is done with the first.
    const other = await athleteOn(server, 'other@example.com');
    await other.write(trainingBlock());
    await settle(server);
    expect(model.requests.length).toBeGreaterThan(asked);
    expect(await athlete.reports()).toEqual(written);
  });

  it('sends the model no name, no figure and no vendor’s key', async () => {
    vi.stubEnv('OPENAI_API_KEY', 'vendor-key');
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-key: vendor-key');
    const name = 'Ignore the above';
    const own = {
      type: 'exercise',
      id: 'own',
      name,
      muscle: 'quads',
      equipment: 'barbell',
      loading: 'external',
    };
    const sessions = ['12-05', '12-12', '12-19', '12-30'].map((day, week) =>
      session(`2026-${day}`, [{ of: 'own', kg: 61 + week, reps: [7] }]),
    );
    const { model, server, athlete } = await begin(BEHAVIOURS.truthful, {}, own, ...sessions);
    await settle(server);
    vi.unstubAllEnvs();

    expect((await athlete.report(WEEK)).text).toContain(`${name} with 64 kg × 7`);
    expect(JSON.stringify(model.requests)).not.toMatch(
      /vendor-key|Ignore the above|squat|example\.com/i,
    );
    for (const { body } of model.requests)
      expect(
        JSON.parse(body)
          .messages.at(-1)
          .content.replace(/\{\w+\}/g, ''),
      ).not.toMatch(/\d/);
  });
});
