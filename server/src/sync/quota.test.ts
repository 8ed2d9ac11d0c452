import { DAY_MS } from '@tracker/domain/calendar';
import { expect, it } from 'vitest';
import { onEachDatabase } from '../../test/databases';
import { aWorkout, NOW, serve, signIn } from '../../test/harness';
import { ACCOUNT_BYTES, growthOf } from './quota';

const STORED = { status: 'stored' };
const FULL = { status: 'refused', reason: 'This account has reached its 2 GB on the server' };

onEachDatabase((newDatabase) => {
  async function twoAccounts() {
    const server = await serve({ database: await newDatabase() });
    return { server, ada: await signIn(server), bob: await signIn(server, 'bob@example.com') };
  }

  it('refuses what passes the quota, and lets a full account read, edit and make room', async () => {
    const { server, ada, bob } = await twoAccounts();
    await ada.push(aWorkout('long', { notes: 'x'.repeat(1000) }));
    await server.db
      .updateTable('users')
      .set({ stored_bytes: ACCOUNT_BYTES - growthOf(undefined, aWorkout('a')) })
      .where('id', '=', ada.userId)
      .execute();

    expect(await ada.push(aWorkout('a'), aWorkout('b'))).toEqual([STORED, FULL]);
    expect(await bob.push(aWorkout('b'))).toEqual([STORED]);
    const renamed = (name, updatedAt) => aWorkout('a', { name, updatedAt });
    expect(
      await ada.push(aWorkout('a'), renamed('Upper B', NOW + 1), renamed('Upper body', NOW + 2)),
    ).toEqual([STORED, STORED, FULL]);

    const removal = { type: 'workout', id: 'long', deleted: true, updatedAt: NOW + 1 };
    expect(await ada.push(removal, aWorkout('b'))).toEqual([STORED, STORED]);
    expect(await ada.pullAll()).toEqual([renamed('Upper B', NOW + 1), removal, aWorkout('b')]);
  });

  it('counts what is held, however often and in whatever groups it was rewritten', async () => {
    const { server, ada, bob } = await twoAccounts();
    const version = (at) =>
      aWorkout(`w${at % 3}`, {
        name: 'é'.repeat(1 + ((at * 7) % 20)),
        updatedAt: NOW + at * DAY_MS,
      });
    await Promise.all(
      Array.from({ length: 12 }, (_, at) => [ada, bob][at % 2].push(version(at), version(at + 3))),
    );
    const users = await server.db.selectFrom('users').select(['id', 'stored_bytes']).execute();
    for (const { userId, pullAll } of [ada, bob]) {
      const held = (await pullAll()).reduce((sum, record) => sum + growthOf(undefined, record), 0);
      expect(users).toContainEqual({ id: userId, stored_bytes: held });
    }
  });
});
