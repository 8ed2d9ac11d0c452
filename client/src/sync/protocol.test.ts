import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tracker/domain/calendar';
import { MAX_PUSH_BYTES } from '@tracker/domain/schema/sync';
import { describe, expect, it } from 'vitest';
import { profile } from '../../../domain/test/builders';
import { aWorkout, nameOf, NOW, twoDevices, workouts } from '../../test/harness';
import { commit } from '../commit';
import { selectUser } from '../selectors';
import { discardRefused, retryRefused, syncNow } from './commands';

const YEAR_MS = 365 * DAY_MS;
const send = (_, pass) => pass();
const answering = (status: number, text: string) => () => ({ status, text: async () => text });

describe('the queue', () => {
  it('sends a burst of writes by itself in one request, which names its user', async () => {
    const { phone, tablet, pass } = await twoDevices();
    for (const id of ['a', 'b', 'c']) await phone.save(aWorkout(id));
    await pass(1_000);
    expect(phone.pushes).toMatchObject([
      { userId: selectUser(phone.state).userId, records: { length: 3 } },
    ]);
    expect(phone.status).toMatchObject({ activity: 'idle', unsent: 0 });
    await pass(MINUTE_MS);
    expect(tablet.logbook.tables.workout.size).toBe(3);
  });

  it('backs off while offline, is not hurried by writes, and never gives up', async () => {
    const { phone, pass, onServer } = await twoDevices();
    phone.isOffline = true;
    phone.requests = [];
    for (let second = 0; second < 200; second += 2) {
      await phone.save(aWorkout(`w${second}`));
      await pass(2_000);
    }
    const gaps = phone.requests.slice(1).map(({ at }, index) => at - phone.requests[index].at);
    expect(gaps).toEqual([750, 1_500, 3_000, 6_000, 12_000, 24_000, 45_000, 45_000, 45_000]);
    expect(phone.status).toMatchObject({ activity: 'offline', unsent: 100 });

    await pass(DAY_MS / 4);
    phone.isOffline = false;
    await pass(MINUTE_MS);
    expect(await onServer('workout')).toHaveLength(100);
    expect(phone.errors).toEqual([]);
  });

  it('has one request in flight, and gives up on one that hangs', async () => {
    const { phone, pass, onServer } = await twoDevices();
    phone.requests = [];
    phone.intercept = () => new Promise(() => undefined);
    await phone.save(aWorkout('a'));
    for (let turn = 0; turn < 5; turn++) {
      void phone.dispatch(syncNow());
      await pass(5_000);
    }
    expect(phone.requests).toHaveLength(1);
    phone.intercept = send;
    await pass(10_000);
    expect(await onServer('workout')).toHaveLength(1);
  });

  it('keeps an edit made while the earlier version was on its way', async () => {
    const { phone, pass, onServer } = await twoDevices();
    await phone.save(aWorkout('a', 'First'));
    phone.intercept = ({ method }, pass) => {
      if (method === 'POST' && nameOf(phone, 'a') === 'First')
        phone.dispatch(commit([aWorkout('a', 'Second')]));
      return pass();
    };
    await pass(2_000);
    expect(await onServer('workout')).toMatchObject([{ name: 'Second' }]);
  });

  it('does not send again what the server stored before its answer was lost', async () => {
    const { phone, pass } = await twoDevices();
    phone.intercept = ({ method }, pass) =>
      method === 'POST' ? pass().then(() => Promise.reject(new Error())) : pass();
    await phone.save(aWorkout('a'));
    await pass(5_000);
    expect([phone.pushes.length, phone.status.unsent]).toEqual([1, 0]);
  });

  it('keeps each request within the size that the server takes', async () => {
    const { phone, onServer } = await twoDevices();
    await phone.save(workouts(120).map((workout) => ({ ...workout, notes: '重'.repeat(9_000) })));
    await phone.sync();
    const sizes = phone.pushes.map((push) => Buffer.byteLength(JSON.stringify(push)));
    expect(Math.max(...sizes)).toBeLessThan(MAX_PUSH_BYTES);
    expect(await onServer('workout')).toHaveLength(120);
  });

  it.each([
    [
      'a failing server',
      answering(500, '{"message":"Upper A"}'),
      'failing',
      ['Sync was answered with 500'],
    ],
    [
      'a rate limit',
      answering(429, '{"message":"Wait"}'),
      'failing',
      ['Sync was answered with 429'],
    ],
    ['a captive portal', answering(200, '<html>Log in</html>'), 'offline', []],
    ['a portal that answers 401', answering(401, '<html>Log in</html>'), 'offline', []],
    ['an answer of the wrong shape', answering(200, '{}'), 'failing', ['Sync failed (ZodError)']],
  ])('outlasts %s', async (_, intercept, activity, reported) => {
    const { phone, pass, onServer } = await twoDevices(profile());
    phone.intercept = intercept;
    await phone.save(aWorkout('a'));
    await pass(5 * MINUTE_MS);
    expect([phone.phase, phone.status.activity, phone.status.unsent]).toEqual([
      'ready',
      activity,
      1,
    ]);
    expect(phone.errors.map(({ message }) => message)).toEqual(reported);
    phone.intercept = send;
    await pass(MINUTE_MS);
    expect(await onServer('workout')).toHaveLength(1);
  });

  it('leaves the logbook untouched and writes nothing when there is no news', async () => {
    const { phone, pass } = await twoDevices();
    await phone.save(aWorkout('a'));
    const { logbook } = phone;
    await pass(2 * MINUTE_MS);
    const { bytesWritten } = phone;
    await pass(HOUR_MS);
    expect(phone.logbook).toBe(logbook);
    expect(phone.bytesWritten).toBe(bytesWritten);
  });
});

describe('a refused record', () => {
  async function refusing() {
    const world = await twoDevices(aWorkout('big', 'Before'));
    await world.phone.save(
      { ...aWorkout('big', 'After'), notes: 'x'.repeat(40_000) },
      aWorkout('fine'),
    );
    await world.syncBoth();
    return world;
  }

  it('is set aside and shown, and blocks nothing', async () => {
    const { phone, tablet } = await refusing();
    await phone.launch();
    expect(phone.status).toMatchObject({
      unsent: 0,
      refused: [{ type: 'workout', id: 'big', reason: 'Larger than 32000 bytes' }],
    });
    expect([nameOf(phone, 'big'), nameOf(tablet, 'big'), nameOf(tablet, 'fine')]).toEqual([
      'After',
      'Before',
      'Upper A',
    ]);
    expect(phone.errors.map(({ message }) => message)).toEqual(['The server refused a workout']);
  });

  it('is sent again on request, or once it is edited', async () => {
    const { phone, tablet, syncBoth } = await refusing();
    phone.dispatch(retryRefused());
    expect(phone.status).toMatchObject({ unsent: 1, refused: [] });
    await syncBoth();
    expect(phone.status.refused).toHaveLength(1);

    await phone.save(aWorkout('big', 'Small'));
    await syncBoth();
    expect([phone.status.refused, nameOf(tablet, 'big')]).toEqual([[], 'Small']);
  });

  it("gives way to the server's version when discarded", async () => {
    const { phone, pass } = await refusing();
    phone.dispatch(discardRefused());
    await pass(1_000);
    expect([phone.status.refused, nameOf(phone, 'big')]).toEqual([[], 'Before']);
  });
});

describe('pulling', () => {
  it('shows progress over the pages', async () => {
    const { newDevice } = await twoDevices(workouts(4_500));
    const device = await newDevice().launch();
    const seen = new Set();
    device.client.store.subscribe(() => seen.add(device.status.pull));
    await device.signIn();
    expect([...seen]).toEqual([
      null,
      { received: 2_000, total: 4_500 },
      { received: 4_000, total: 4_500 },
    ]);
    expect(device.logbook.tables.workout.size).toBe(4_500);
  });

  it('follows the order of arrival, so an old write that arrives late is not skipped', async () => {
    const { phone, tablet, pass, syncBoth } = await twoDevices();
    tablet.isOffline = true;
    await tablet.save(aWorkout('old'));
    await pass(HOUR_MS);
    await phone.save(aWorkout('new'));
    await pass(HOUR_MS);
    await syncBoth();
    expect(nameOf(phone, 'old')).toBeDefined();
  });

  it('gives a restored server back what its backup lacked', async () => {
    const { phone, tablet, backend, syncBoth, signedIn } = await twoDevices(
      aWorkout('a'),
      aWorkout('b'),
    );
    const restore = await backend.backUp();
    await phone.save(
      aWorkout('a', 'Renamed'),
      { type: 'workout', id: 'b', deleted: true },
      aWorkout('c'),
    );
    await syncBoth();
    await restore();
    await tablet.sync();
    expect((await signedIn()).logbook).toEqual(phone.logbook);
    expect(nameOf(phone, 'a')).toBe('Renamed');
  });
});

describe('wrong clocks', () => {
  it('lets an edit beat what it edited, on a clock that is a year behind', async () => {
    const { phone, tablet, syncBoth } = await twoDevices(aWorkout('a'));
    tablet.skewMs = -YEAR_MS;
    await tablet.save(aWorkout('a', 'Edited'));
    await syncBoth();
    expect(nameOf(phone, 'a')).toBe('Edited');
  });

  it('never stamps backwards, even across a relaunch', async () => {
    const { phone, onServer } = await twoDevices();
    phone.isOffline = true;
    await phone.save(aWorkout('first'));
    phone.skewMs = -DAY_MS;
    await (await phone.launch()).save(aWorkout('second'));
    phone.isOffline = false;
    await phone.sync();
    const stamps = Object.fromEntries(
      (await onServer('workout')).map(({ id, updatedAt }) => [id, updatedAt]),
    );
    expect(stamps.second).toBeGreaterThan(stamps.first);
  });

  it('does not let a clock that jumped a year ahead freeze a record', async () => {
    const { phone, tablet, pass, syncBoth } = await twoDevices();
    tablet.isOffline = true;
    phone.skewMs = YEAR_MS;
    await phone.save(aWorkout('a', 'From the future'));
    await pass(MINUTE_MS);
    expect(phone.pushes[0].records[0].updatedAt).toBeLessThan(NOW + MINUTE_MS);
    await tablet.save(aWorkout('a', 'Later'));
    await syncBoth();
    expect([nameOf(phone, 'a'), nameOf(tablet, 'a')]).toEqual(['Later', 'Later']);
  });

  it('orders offline writes by true time once a device has heard the server', async () => {
    const { phone, tablet, pass, syncBoth } = await twoDevices();
    phone.skewMs = YEAR_MS;
    await phone.sync();
    phone.isOffline = true;
    await phone.save(aWorkout('a', 'Earlier'));
    await pass(10_000);
    await tablet.save(aWorkout('a', 'Later'));
    await pass(HOUR_MS);
    await syncBoth();
    expect(nameOf(phone, 'a')).toBe('Later');
  });

  it("keeps edits after the server's clock was set back", async () => {
    const { phone, tablet, backend, syncBoth } = await twoDevices(aWorkout('a'));
    backend.clock.set(NOW - 30 * DAY_MS);
    for (const name of ['One', 'Two']) {
      await phone.save(aWorkout('a', name));
      await syncBoth();
      expect(nameOf(tablet, 'a')).toBe(name);
    }
  });

  it.each([
    ['Left', 'Right'],
    ['Right', 'Left'],
  ])('breaks a tie the same way when %s arrives before %s', async (first, second) => {
    const { phone, tablet, syncBoth } = await twoDevices();
    await phone.save(aWorkout('a', first));
    await tablet.save(aWorkout('a', second));
    await syncBoth();
    expect([nameOf(phone, 'a'), nameOf(tablet, 'a')]).toEqual(['Right', 'Right']);
  });
});
