import { expect, it } from 'vitest';
import { onEachDatabase, onPostgres } from '../../test/databases';
import { aWorkout, deviceOf, NOW, serve, signIn, workouts } from '../../test/harness';
import { PAGE_BYTES, PAGE_RECORDS } from './pages';

onEachDatabase((newDatabase) => {
  const newDevice = async () => signIn(await serve({ database: await newDatabase() }));

  it('sends only what changed since the cursor, in the order of arrival', async () => {
    const phone = await newDevice();
    await phone.push(aWorkout('a'), aWorkout('b'));
    const { cursor } = await phone.pull();
    const changes = [aWorkout('c', { updatedAt: 1 }), aWorkout('a', { updatedAt: NOW + 1 })];
    await phone.push(...changes);
    expect(await phone.pull(cursor)).toMatchObject({
      records: changes,
      remaining: 0,
      serverTime: NOW,
    });
  });

  it('pages a long history, and misses no edit made between two pages', async () => {
    const phone = await newDevice();
    await phone.push(...workouts(PAGE_RECORDS + 2));
    const first = await phone.pull();
    expect([first.records.length, first.remaining]).toEqual([PAGE_RECORDS, 2]);

    await phone.push(aWorkout('w0', { updatedAt: NOW + 1 }));
    const rest = await phone.pullAll(first.cursor);
    expect(rest.map(({ id }) => id)).toEqual([`w${PAGE_RECORDS}`, `w${PAGE_RECORDS + 1}`, 'w0']);
  });

  it.each([5, 100])('gives no more of %i records than was asked for', async (count) => {
    const phone = await newDevice();
    await phone.push(...workouts(count));
    const { records, remaining } = await phone.pull('0&limit=2');
    expect([records.map(({ id }) => id), remaining]).toEqual([['w0', 'w1'], count - 2]);
  });

  it.each(['0', '1.5', 'all', PAGE_RECORDS + 1])('refuses a limit of %s', async (limit) => {
    const answer = await (await newDevice()).call('GET', `/sync?limit=${limit}`);
    expect([answer.statusCode, answer.json().message]).toEqual([
      400,
      expect.stringContaining('from 1 to 2000'),
    ]);
  });

  it('cuts a page of large records short', async () => {
    const phone = await newDevice();
    const large = workouts(40).map((record) => ({ ...record, more: 'x'.repeat(30_000) }));
    for (const half of [large.slice(0, 20), large.slice(20)]) await phone.push(...half);
    expect(JSON.stringify((await phone.pull()).records).length).toBeLessThan(PAGE_BYTES);
    expect(await phone.pullAll()).toEqual(large);
  });

  it('answers from the start a cursor that it did not issue', async () => {
    const phone = await newDevice();
    await phone.push(aWorkout('a'));
    const { epoch } = await phone.pull();
    for (const cursor of ['other.1', `${epoch}.2`, `${epoch}.${'9'.repeat(400)}`, '', '-1']) {
      expect(await phone.pullAll(cursor)).toEqual([aWorkout('a')]);
    }
  });
});

onPostgres((newDatabase) => {
  async function onTwoServers() {
    const database = await newDatabase();
    const servers = await Promise.all([serve({ database }), serve({ database })]);
    const credentials = await signIn(servers[0]);
    return { servers, devices: servers.map((server) => deviceOf(server, credentials)) };
  }

  it('never lets a pull skip a record while two servers commit at uneven speeds', async () => {
    const { servers, devices } = await onTwoServers();
    servers[0].pushListeners.push(() => new Promise((resolve) => setTimeout(resolve, 5)));
    const lanes = Array.from({ length: 6 }, (_, lane) => workouts(25, `lane${lane}-`));
    let isWriting = true;
    const writing = Promise.all(
      lanes.map(async (records, lane) => {
        for (const record of records) await devices[lane % 2].push(record);
      }),
    ).finally(() => (isWriting = false));

    const pulled = [];
    let cursor = '0';
    for (let turn = 0; isWriting; turn++) {
      const page = await devices[turn % 2].pull(cursor);
      pulled.push(...page.records);
      cursor = page.cursor;
    }
    await writing;
    pulled.push(...(await devices[0].pullAll(cursor)));
    const idsOf = (records) => records.map(({ id }) => id).sort();
    expect(idsOf(pulled)).toEqual(idsOf(lanes.flat()));
  });

  it('keeps the latest of many versions that reach two servers together', async () => {
    const { devices } = await onTwoServers();
    const versions = Array.from({ length: 30 }, (_, age) =>
      aWorkout('a', { updatedAt: NOW - age }),
    );
    await Promise.all(versions.map((version, index) => devices[index % 2].push(version)));
    expect(await devices[0].pullAll()).toEqual([aWorkout('a')]);
  });
});
