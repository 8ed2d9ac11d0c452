import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@tracker/domain/calendar';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '@tracker/domain/schema/sync';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { onEachDatabase, tempFolder } from '../test/databases';
import { aWorkout, post, serve, serveHosted, signIn, workouts } from '../test/harness';
import { isPostgres } from './db/open';
import { REQUESTS_PER_MINUTE } from './http/rate-limit';

describe('local mode', () => {
  it.each([
    { host: 'tracker.example.com' },
    { host: 'localhost.example.com' },
    { origin: 'https://example.com' },
    { host: 'localhost:3000', origin: 'http://localhost:8080' },
    { origin: 'null' },
    { 'x-forwarded-for': '192.0.2.1' },
    { forwarded: 'for=192.0.2.1' },
  ])('refuses a request with %o', async (headers) => {
    const body = { email: 'ada@example.com', code: '000000' };
    expect((await post(await serve(), '/auth/verify', body, { headers })).statusCode).toBe(403);
  });

  it('lets its own page set the clock, which a hosted server does not', async () => {
    const server = await serve();
    const headers = { host: '127.0.0.1:3000', origin: 'http://127.0.0.1:3000' };
    await post(server, '/local/clock', { now: 1234 }, { headers });
    expect((await (await signIn(server)).pull()).serverTime).toBe(1234);
    expect((await post(await serveHosted(), '/local/clock', { now: 1234 })).statusCode).toBe(404);
  });
});

describe('limits', () => {
  it.each(
    [
      [workouts(MAX_PUSH_RECORDS + 1), 413, 'Send at most 500 records at once'],
      [['x'.repeat(MAX_PUSH_BYTES)], 413, 'Send at most 1000000 bytes at once'],
      ['all of them', 400, 'Send a list of records'],
    ].map(([records, status, message]) => ({ records, status, message })),
  )('refuses with "$message"', async ({ records, status, message }) => {
    const ada = await signIn(await serve());
    const answer = await ada.call('POST', '/sync', { userId: ada.userId, records });
    expect([answer.statusCode, answer.json()]).toEqual([status, { message }]);
  });

  it('slows one account down and leaves the others alone, for a minute by any clock', async () => {
    vi.useFakeTimers({ toFake: ['Date', 'performance'] });
    onTestFinished(() => void vi.useRealTimers());
    const server = await serveHosted();
    const [ada, bob] = [await signIn(server), await signIn(server, 'bob@example.com')];
    for (let turn = 0; turn < REQUESTS_PER_MINUTE; turn++) await ada.pull();
    const refused = await ada.call('GET', '/sync');
    expect([refused.statusCode, refused.json().message]).toEqual([
      429,
      expect.stringMatching(/^Too many requests/),
    ]);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await bob.call('GET', '/sync')).statusCode).toBe(200);

    vi.setSystemTime(Date.now() - DAY_MS);
    vi.advanceTimersByTime(MINUTE_MS);
    expect((await ada.call('GET', '/sync')).statusCode).toBe(200);
  });
});

it('logs requests and failures without tokens, addresses, codes or training data', async () => {
  const lines = [];
  const server = await serveHosted({
    log: { level: 'info', stream: { write: (line) => lines.push(JSON.parse(line)) } },
  });
  const ada = await signIn(server);
  const push = { userId: ada.userId, records: [aWorkout('a', { name: 'Secret squats' })] };
  server.pushListeners.push(() => Promise.reject(new Error('Cannot store\n"Secret squats"')));
  const failure = await ada.call('POST', '/sync', push);
  await ada.call('GET', `/nowhere/${ada.token}`);
  await ada.call('GET', `/%E0/${ada.token}`);

  expect(failure.json()).toEqual({ message: 'The server failed. Try again' });
  expect(lines).toContainEqual(expect.objectContaining({ route: '/sync', status: 500 }));
  const log = JSON.stringify(lines.map(({ time, pid, ...line }) => line));
  expect(log).toContain('app.test.ts');
  for (const secret of [ada.token, 'ada@', ...server.codes.values(), 'Secret', '127.0.0.1']) {
    expect(log).not.toContain(secret);
  }
});

onEachDatabase((newDatabase) => {
  it('is healthy only while its database can be written', async () => {
    const database = await newDatabase();
    const { app, db } = await serve({ database });
    async function setReadOnly(isOn) {
      if (!isPostgres(database)) await sql.raw(`pragma query_only = ${isOn}`).execute(db);
      else {
        const name = new URL(database).pathname.slice(1);
        await sql
          .raw(
            `begin read write; alter database ${name} set default_transaction_read_only = ${isOn}; commit;
            select pg_terminate_backend(pid) from pg_stat_activity
              where datname = '${name}' and pid != pg_backend_pid();
            set default_transaction_read_only = ${isOn}`,
          )
          .execute(db);
      }
    }
    const health = async () => (await app.inject('/health')).statusCode;

    await setReadOnly(true);
    await vi.waitFor(() => db.selectFrom('users').select('id').execute());
    expect([await health(), await health()]).toEqual([503, 503]);
    await setReadOnly(false);
    await expect.poll(health, { timeout: 10_000 }).toBe(200);
  });
});

it('serves the catalogues to read, not to write', async () => {
  const server = await serve();
  const { exercises } = (await server.app.inject('/catalog/exercises')).json();
  expect(exercises).toContainEqual(expect.objectContaining({ id: 'back-squat' }));
  const { foods } = (await server.app.inject('/catalog/foods')).json();
  expect(foods.length).toBeGreaterThan(5000);
  expect((await post(server, '/catalog/exercises', {})).statusCode).toBe(404);
});

describe('the web app', () => {
  const BUNDLE = `entry-${'0f'.repeat(16)}.js`;

  async function get(url, headers = {}) {
    const folder = tempFolder();
    writeFileSync(join(folder, 'index.html'), '<title>App</title>');
    writeFileSync(join(folder, BUNDLE), 'run();'.repeat(1000));
    return (await serve({ webRoot: folder })).app.inject({ url, headers });
  }

  it.each(['/', '/lift/back-squat'])(
    'opens at %s, never stale and never in a frame',
    async (url) => {
      const { body, headers } = await get(url, { accept: 'text/html' });
      expect([body, headers['cache-control']]).toEqual(['<title>App</title>', 'no-cache']);
      expect(headers['content-security-policy']).toMatch(
        /script-src 'self';.*frame-ancestors 'none'/,
      );
    },
  );

  it('sends a bundle compressed, to be kept', async () => {
    const { headers } = await get(`/${BUNDLE}`, { 'accept-encoding': 'br, gzip' });
    expect(headers['content-encoding']).toBe('gzip');
    expect(headers['cache-control']).toContain('immutable');
  });

  it('does not pass the page off as a missing script', async () => {
    expect((await get('/gone.js')).statusCode).toBe(404);
  });
});
