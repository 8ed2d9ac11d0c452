import { DAY_MS } from '@tracker/domain/calendar';
import { mergeRecords } from '@tracker/domain/schema/merge';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { session, tier } from '../../../domain/test/builders';
import { onEachDatabase } from '../../test/databases';
import { aWorkout, NOW, serve, signIn } from '../../test/harness';

const STORED = { status: 'stored' };
const NEXT_YEAR = NOW + 365 * DAY_MS;

onEachDatabase((newDatabase) => {
  async function twoDevices() {
    const server = await serve({ database: await newDatabase() });
    return { server, phone: await signIn(server), tablet: await signIn(server) };
  }

  it('keeps the later write and hands it to the device that lost', async () => {
    const { phone, tablet } = await twoDevices();
    const later = aWorkout('a', { name: 'Later' });
    expect(await phone.push(later)).toEqual([STORED]);
    expect(await tablet.push(aWorkout('a', { updatedAt: NOW - 1 }))).toEqual([
      { status: 'replaced', record: later },
    ]);
    expect(await tablet.pullAll()).toEqual([later]);
  });

  it('ends with the same records in whatever order and batches the writes arrive', async () => {
    const { server } = await twoDevices();
    const write = fc.record({
      type: fc.constant('workout'),
      id: fc.constantFrom('a', 'b'),
      name: fc.constantFrom('Push', 'Pull', 'Legs'),
      updatedAt: fc.integer({ min: 1, max: 3 }),
    });
    let run = 0;
    const converges = fc.asyncProperty(fc.array(fc.array(write)), async (batches) => {
      const device = await signIn(server, `athlete-${run++}@example.com`);
      await Promise.all(batches.map((batch) => device.push(...batch)));
      const expected = new Map();
      for (const record of batches.flat().reverse()) {
        expected.set(record.id, mergeRecords(expected.get(record.id), record));
      }
      expect(new Map((await device.pullAll()).map((r) => [r.id, r]))).toEqual(expected);
    });
    await fc.assert(converges, { numRuns: 15 });
  });

  it('acknowledges a repeated push without sending it round again', async () => {
    const { phone, tablet } = await twoDevices();
    await phone.push(aWorkout('a'));
    const { cursor } = await tablet.pull();
    expect(await phone.push(aWorkout('a'))).toEqual([STORED]);
    expect(await tablet.pullAll(cursor)).toEqual([]);
  });

  it('keeps unknown fields, unknown types, key order and any text as they came', async () => {
    const { phone, tablet } = await twoDevices();
    const records = [
      { zone: { b: 1, a: [null] }, ...aWorkout('a', { name: " '); drop table users; -- " }) },
      { updatedAt: NOW, type: 'constructor', id: 'nuit 🌙', text: 'nul \u0000, half \ud83d' },
    ];
    expect(await phone.push(...records)).toEqual([STORED, STORED]);
    expect(JSON.stringify(await tablet.pullAll())).toBe(JSON.stringify(records));
  });

  it('refuses a bad record alone and stores its neighbours', async () => {
    const { phone } = await twoDevices();
    expect(await phone.push(aWorkout('a'), aWorkout('b', { name: '' }), aWorkout('c'))).toEqual([
      STORED,
      { status: 'refused', reason: 'name: Enter a name' },
      STORED,
    ]);
    expect(await phone.pullAll()).toEqual([aWorkout('a'), aWorkout('c')]);
  });

  it('does not let a stale edit bring back a deleted record', async () => {
    const { phone, tablet } = await twoDevices();
    const tombstone = { type: 'workout', id: 'a', deleted: true, updatedAt: NOW + 1 };
    await phone.push(tombstone);
    await tablet.push(aWorkout('a'));
    expect(await tablet.pullAll()).toEqual([tombstone]);
  });

  it('gives back neither a free session nor the trial for a tombstone', async () => {
    const { phone } = await twoDevices();
    const records = [session('2027-01-04', [])[0], { ...tier('pro'), trialUsed: true }];
    await phone.push(...records.map((record) => ({ ...record, updatedAt: NOW })));
    await phone.push(
      ...records.map(({ type, id }) => ({ type, id, deleted: true, updatedAt: NOW + 5 })),
    );
    expect(await phone.pullAll()).toMatchObject([
      { type: 'session', deleted: true, countsTowardLimit: true },
      { type: 'entitlement', trialUsed: true },
    ]);
  });

  it('clamps a clock that is a year ahead, so that the record can still be edited', async () => {
    const { phone, tablet } = await twoDevices();
    expect(await phone.push(aWorkout('a', { updatedAt: NEXT_YEAR }))).toEqual([
      { status: 'replaced', record: aWorkout('a') },
    ]);
    expect(await tablet.push(aWorkout('a', { updatedAt: NOW + 1 }))).toEqual([STORED]);
  });

  it('lets a clamped edit beat the version that it edited', async () => {
    const { phone, tablet } = await twoDevices();
    await tablet.push(aWorkout('a', { updatedAt: NOW + 30_000 }));
    await phone.push(aWorkout('a', { name: 'Edited', updatedAt: NEXT_YEAR }));
    expect(await tablet.pullAll()).toMatchObject([{ name: 'Edited', updatedAt: NOW + 30_001 }]);
  });

  it('does not let a repeated or overtaken future write undo later ones', async () => {
    const { server, phone, tablet } = await twoDevices();
    const first = aWorkout('a', { name: 'First', updatedAt: NEXT_YEAR });
    const second = aWorkout('a', { name: 'Second', updatedAt: NEXT_YEAR + 1 });
    await phone.push(second);
    await tablet.push(aWorkout('a', { name: 'Third', updatedAt: NOW + 1000 }));
    server.clock.set(NOW + 2000);
    await phone.push(first, second);
    expect(await tablet.pullAll()).toMatchObject([{ name: 'Third' }]);
  });

  it('stores nothing of a push whose transaction fails', async () => {
    const { server, phone } = await twoDevices();
    server.pushListeners.push(() => Promise.reject(new Error('Out of space')));
    const push = { userId: phone.userId, records: [aWorkout('a')] };
    expect((await phone.call('POST', '/sync', push)).statusCode).toBe(500);
    expect(await phone.pullAll()).toEqual([]);
  });
});
