import { DAY_MS } from '@tracker/domain/calendar';
import { expect, it } from 'vitest';
import { session, tier, profile } from '../../../domain/test/builders';
import { onEachDatabase } from '../../test/databases';
import { aWorkout, deviceOf, NOW, post, serve, serveHosted, signIn } from '../../test/harness';
import { digestOf } from './digest';

async function everythingIn({ db }) {
  const tables = await db.introspection.getTables();
  const rows = tables.map(({ name }) => db.selectFrom(name).selectAll().execute());
  return JSON.stringify(await Promise.all(rows));
}

onEachDatabase((newDatabase) => {
  async function twoAccounts() {
    const server = await serveHosted({ database: await newDatabase() });
    return { server, ada: await signIn(server), bob: await signIn(server, 'bob@example.com') };
  }

  it("keeps accounts apart that use the same ids and each other's cursors", async () => {
    const { ada, bob } = await twoAccounts();
    await ada.push(aWorkout('a'), aWorkout('b'), aWorkout('private'));
    const forged = { updatedAt: NOW + 1, userId: ada.userId, user_id: ada.userId };
    await bob.push(aWorkout('a', forged), aWorkout('b', { ...forged, deleted: true }));

    expect(await bob.push(aWorkout('private', { updatedAt: 1 }))).toEqual([{ status: 'stored' }]);
    expect(await bob.pullAll((await ada.pull()).cursor)).toEqual([]);
    expect(await bob.pullAll()).toHaveLength(3);
    expect(await ada.pullAll()).toEqual([aWorkout('a'), aWorkout('b'), aWorkout('private')]);
  });

  it('tells apart the callers of requests that arrive together', async () => {
    const { server, ada, bob } = await twoAccounts();
    await ada.push(aWorkout('ada'));
    await bob.push(aWorkout('bob'));
    const stranger = deviceOf(server, { ...ada, token: 'unknown' });
    const answers = await Promise.all(
      [bob, stranger, ada, bob].map(({ call }) => call('GET', '/sync')),
    );
    const seen = answers.map((answer) => answer.json().records?.[0].id ?? answer.statusCode);
    expect(seen).toEqual(['bob', 401, 'ada', 'bob']);
  });

  it('refuses a push that names another user', async () => {
    const { ada, bob } = await twoAccounts();
    const answer = await bob.call('POST', '/sync', {
      userId: ada.userId,
      records: [aWorkout('a')],
    });
    expect(answer.statusCode).toBe(403);
    expect([await ada.pullAll(), await bob.pullAll()]).toEqual([[], []]);
  });

  it('revokes the token that signs out, and no other', async () => {
    const { server, ada } = await twoAccounts();
    const tablet = await signIn(server);
    expect((await ada.call('POST', '/auth/sign-out')).statusCode).toBe(204);
    expect((await ada.call('GET', '/sync')).statusCode).toBe(401);
    expect((await tablet.call('GET', '/sync')).statusCode).toBe(200);
  });

  it("deletes every row of an account, and none of another's", async () => {
    const { server, ada, bob } = await twoAccounts();
    const training = [
      profile(),
      tier('elite'),
      ...session('2026-12-30', [{ of: 'deadlift', reps: [5] }]),
    ];
    await ada.push(...training.map((record) => ({ ...record, updatedAt: NOW + DAY_MS })));
    await bob.push(aWorkout('b'));
    await post(server, '/auth/email', { email: 'ada@example.com' });
    const traces = [
      ada.userId,
      'ada@example.com',
      digestOf('ada@example.com'),
      'session-2026-12-30',
    ];
    const tracesLeft = async () => {
      const stored = await everythingIn(server);
      return traces.filter((trace) => stored.includes(trace));
    };

    expect(await tracesLeft()).toEqual(traces);
    expect((await ada.call('DELETE', '/account')).statusCode).toBe(204);
    expect(await tracesLeft()).toEqual([]);
    expect(await bob.pullAll()).toEqual([aWorkout('b')]);
  });

  it('says "deleted" to the tokens and the id of a deleted account, and to nothing else', async () => {
    const { server, ada, bob } = await twoAccounts();
    const [tablet, signedOut] = [await signIn(server), await signIn(server)];
    await signedOut.call('POST', '/auth/sign-out');
    const statusOf = (userId) => post(server, '/account/status', { userId });
    expect((await statusOf(ada.userId)).statusCode).toBe(204);

    await ada.call('DELETE', '/account');
    const reborn = await signIn(server);
    for (const answer of [
      await ada.call('DELETE', '/account'),
      await tablet.call('GET', '/sync'),
      await tablet.call('POST', '/auth/sign-out'),
      await statusOf(ada.userId),
    ])
      expect([answer.statusCode, answer.json().code]).toEqual([401, 'accountDeleted']);
    expect((await signedOut.call('GET', '/sync')).json()).toEqual({ message: 'Sign in again' });
    for (const userId of [bob.userId, reborn.userId, 'never-seen'])
      expect((await statusOf(userId)).statusCode).toBe(204);
    expect(await reborn.pullAll()).toEqual([]);
  });

  it("lets nothing of a deleted account return by another device's queue", async () => {
    const { server, ada } = await twoAccounts();
    const tablet = await signIn(server);
    const queue = { userId: ada.userId, records: [aWorkout('a')] };
    const [, racing] = await Promise.all([
      ada.call('DELETE', '/account'),
      tablet.call('POST', '/sync', queue),
    ]);
    expect([200, 401]).toContain(racing.statusCode);
    expect((await tablet.call('POST', '/sync', queue)).statusCode).toBe(401);

    const reborn = await signIn(server);
    expect((await reborn.call('POST', '/sync', queue)).statusCode).toBe(403);
    expect(await server.db.selectFrom('records').selectAll().execute()).toEqual([]);
  });
});

it.each([
  ['GET', '/sync'],
  ['POST', '/sync'],
  ['DELETE', '/account'],
  ['POST', '/auth/sign-out'],
])('answers %s %s with 401 unless the token is valid', async (method, url) => {
  const { app } = await serve();
  for (const headers of [{}, { authorization: 'Bearer ' }, { authorization: 'Bearer unknown' }]) {
    expect((await app.inject({ method, url, headers })).statusCode).toBe(401);
  }
});
