import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { runToEnd, runUntilListening } from '../../test/command';
import { onEachDatabase, tempFolder } from '../../test/databases';
import { aWorkout, deviceOf, serveHosted, signIn, workouts } from '../../test/harness';
import { codeIn, startSmtp } from '../../test/smtp';
import { isPostgres } from '../db/open';

const email = 'ada@example.com';
const JSON_BODY = { 'content-type': 'application/json' };

const send = (url, body, token = '') =>
  fetch(url, {
    method: 'POST',
    headers: { ...JSON_BODY, authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });

const settingsFor = (database) =>
  isPostgres(database) ? { DATABASE_URL: database } : { DATA_DIR: dirname(database) };

onEachDatabase((newDatabase) => {
  it('loses nothing that it acknowledged when it is killed under load', async () => {
    const database = await newDatabase();
    const smtp = await startSmtp();
    const mail = { SMTP_URL: smtp.url, MAIL_FROM: 'gym@example.com' };
    const { child, exit, url } = await runUntilListening('serve', {
      ...settingsFor(database),
      ...mail,
    });
    await send(`${url}/auth/email`, { email });
    const verified = await send(`${url}/auth/verify`, { email, code: codeIn(smtp.inbox[0]) });
    const { token, userId } = await verified.json();

    const acknowledged = [];
    async function pushUntilKilled(lane) {
      for (let batch = 0; ; batch++) {
        const records = workouts(10, `${lane}-${batch}-`);
        const answer = await send(`${url}/sync`, { userId, records }, token).catch(() => undefined);
        if (!answer?.ok) return;
        acknowledged.push(...records.map(({ id }) => id));
        if (acknowledged.length >= 1000) child.kill('SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: 8 }, (_, lane) => pushUntilKilled(lane)));
    expect(acknowledged.length).toBeGreaterThanOrEqual(1000);
    await exit;

    const stored = await deviceOf(await serveHosted({ database }), { token, userId }).pullAll();
    expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
    expect(stored.length % 10, 'a push is stored whole or not at all').toBe(0);
  });
});

it('finishes a running request on SIGTERM, then closes its database and exits', async () => {
  const DATA_DIR = tempFolder();
  const { child, exit, url } = await runUntilListening('local', { DATA_DIR });
  const running = request(`${url}/auth/verify`, {
    method: 'POST',
    headers: { ...JSON_BODY, expect: '100-continue' },
  });
  await once(running, 'continue');
  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 4000);

  const [answer] = await once(running.end(JSON.stringify({ email, code: '000000' })), 'response');
  expect([answer.resume().statusCode, await exit]).toEqual([200, 0]);
  expect(readdirSync(DATA_DIR)).toEqual(['tracker.sqlite']);
});

it('backs up and restores by command', async () => {
  const [live, fresh, file] = [tempFolder(), tempFolder(), join(tempFolder(), 'backup')];
  const phone = await signIn(await serveHosted({ database: join(live, 'tracker.sqlite') }));
  await phone.push(aWorkout('a'));
  await runToEnd(['backup', file], { DATA_DIR: live });
  await runToEnd(['restore', file], { DATA_DIR: fresh });
  const restored = await serveHosted({ database: join(fresh, 'tracker.sqlite') });
  expect(await deviceOf(restored, phone).pullAll()).toEqual([aWorkout('a')]);
});

it.each([
  ['serve', /^SMTP_URL must be set/],
  ['backup', /^Usage/],
])('refuses a bare "%s"', async (command, errors) => {
  expect(await runToEnd([command])).toEqual({ status: 1, errors: expect.stringMatching(errors) });
});
