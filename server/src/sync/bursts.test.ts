import { expect, it } from 'vitest';
import { onEachDatabase, onPostgres } from '../../test/databases';
import { aWorkout, deviceOf, NOW, serve, signIn, workouts } from '../../test/harness';
import { callerFinder } from '../auth/accounts';
import { deleteAccount } from '../auth/deletion';
import { pullAnswerer } from './pull';
import { pushReceiver } from './push';
import { lockStream } from './streams';

const athletesOn = (server, count) =>
  Promise.all(Array.from({ length: count }, (_, at) => signIn(server, `a${at}@example.com`)));

/** How many records each transaction changed. */
function watchCommits(server) {
  const sizes = [];
  server.pushListeners.push(async (_, changed) => void sizes.push(changed.length));
  return sizes;
}

onEachDatabase((newDatabase) => {
  async function burstOf(count) {
    const server = await serve({ database: await newDatabase() });
    const athletes = await athletesOn(server, count);
    const callers = await Promise.all(athletes.map(({ token }) => callerFinder(server)(token)));
    return { server, athletes, callers, receive: pushReceiver(server) };
  }

  it('keeps apart the accounts whose pushes and pulls of one id are grouped', async () => {
    const { server, athletes, callers, receive } = await burstOf(30);
    const commits = watchCommits(server);
    const own = (at) => aWorkout('a', { name: `Athlete ${at}`, updatedAt: NOW - at });
    const answers = await Promise.all(callers.map((caller, at) => receive(caller, [own(at)])));

    expect(commits.sort((a, b) => a - b)).toEqual([5, 25]);
    expect(answers).toMatchObject(callers.map(() => ({ results: [{ status: 'stored' }] })));
    expect(await Promise.all(athletes.map((athlete) => athlete.pullAll()))).toEqual(
      athletes.map((_, at) => [own(at)]),
    );
  });

  it("merges one account's grouped pushes in the order of their arrival", async () => {
    const { athletes, callers, receive } = await burstOf(1);
    const [later, earlier] = [aWorkout('a'), aWorkout('a', { updatedAt: NOW - 1 })];
    const answers = await Promise.all(
      [[later], [earlier, aWorkout('b')]].map((records) => receive(callers[0], records)),
    );
    expect(answers.map(({ results }) => results)).toEqual([
      [{ status: 'stored' }],
      [{ status: 'replaced', record: later }, { status: 'stored' }],
    ]);
    expect(await athletes[0].pullAll()).toEqual([later, aWorkout('b')]);
  });

  it('answers each of a group of pulls from its own cursor', async () => {
    const { athletes } = await burstOf(1);
    const [phone] = athletes;
    const records = workouts(4);
    await phone.push(...records);
    const { epoch } = await phone.pull();
    const pages = await Promise.all([3, 0, 4, 1].map((seq) => phone.pull(`${epoch}.${seq}`)));
    expect(pages.map((page) => page.records)).toEqual([3, 0, 4, 1].map((at) => records.slice(at)));
  });

  it('leaves out of a pull no record that is rewritten while it waits', async () => {
    const { server, athletes } = await burstOf(1);
    const [phone] = athletes;
    await phone.push(aWorkout('a'), aWorkout('b'));
    const caller = await callerFinder(server)(phone.token);
    const rewritten = aWorkout('a', { updatedAt: NOW + 1 });
    await phone.push(rewritten);
    const page = JSON.parse(await pullAnswerer(server)(caller, { since: '0', limit: 100 }));
    expect(page).toMatchObject({ remaining: 0, records: [aWorkout('b'), rewritten] });
  });

  it('lets neither a failure nor a deleted account spoil the rest of a group', async () => {
    const { server, athletes, callers, receive } = await burstOf(3);
    await deleteAccount(server, callers[0].userId);
    server.pushListeners.push(async (_, changed) => {
      if (changed.some(({ userId }) => userId === callers[1].userId)) throw new Error('No space');
    });
    expect(
      await Promise.allSettled(callers.map((caller) => receive(caller, [aWorkout('a')]))),
    ).toMatchObject([
      { reason: { statusCode: 401 } },
      { reason: { message: 'No space' } },
      { value: { results: [{ status: 'stored' }] } },
    ]);
    expect(await athletes[1].pullAll()).toEqual([]);
    expect(await athletes[2].pullAll()).toEqual([aWorkout('a')]);
  });

  it('gives a large push a transaction of its own', async () => {
    const { server, callers, receive } = await burstOf(3);
    const commits = watchCommits(server);
    await Promise.all([1, 500, 20].map((count, at) => receive(callers[at], workouts(count))));
    expect(commits.sort((a, b) => a - b)).toEqual([21, 500]);
  });
});

onPostgres((newDatabase) => {
  it('answers the rest of a group while another writer holds one account', async () => {
    const server = await serve({ database: await newDatabase() });
    const [held, ...free] = await athletesOn(server, 5);
    let waiting;
    await server.db.transaction().execute(async (trx) => {
      await lockStream(trx, held.userId);
      waiting = held.push(aWorkout('a'));
      await Promise.all(free.map((athlete) => athlete.push(aWorkout('a'))));
      expect(await held.pullAll()).toEqual([]);
    });
    expect(await waiting).toEqual([{ status: 'stored' }]);
    expect(await held.pullAll()).toEqual([aWorkout('a')]);
  });

  it('stores every push when two servers get the same accounts in opposite orders', async () => {
    const database = await newDatabase();
    const servers = await Promise.all([serve({ database }), serve({ database })]);
    const athletes = await athletesOn(servers[0], 20);
    const orders = [athletes, [...athletes].reverse()];
    for (let round = 0; round < 5; round++)
      await Promise.all(
        servers.flatMap((server, at) =>
          orders[at].map((athlete) => deviceOf(server, athlete).push(aWorkout(`${round}-${at}`))),
        ),
      );
    for (const athlete of athletes) expect(await athlete.pullAll()).toHaveLength(10);
  });
});
