import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '@tracker/domain/calendar';
import { edited, planned, profile, session, weighIn } from '../../../domain/test/builders';
import { aWorkout, createWorld, nameOf, twoDevices, workouts } from '../../test/harness';
import { commit, whenSaved } from '../commit';

const squat = planned('back-squat');
const started = (sets: number) =>
  session('2027-01-06', [{ of: squat, reps: Array(sets).fill(5), set: { validated: false } }], {
    status: 'active',
    endedAt: null,
    deviceId: 'device-1',
  });
const keysIn = (device, folder: string) =>
  [...device.values.keys()].filter((key) => key.includes(`/${folder}`));

describe('a kill between any two writes', () => {
  it('leaves a session as it was before or after a whole step, from Start to the folding after Finish', async () => {
    const [open, ...rows] = started(40);
    const steps = [
      [open, ...rows],
      ...rows.map((row) => [{ ...row, validated: true }]),
      ...workouts(10).map((workout) => [workout]),
      [
        { ...open, status: 'completed', endedAt: 1 },
        edited(squat, { weightKg: 102.5 }),
        weighIn('2027-01-06', 80),
      ],
    ];
    const { phone, pass } = await twoDevices(profile(), squat);
    phone.isOffline = true;
    const before = [...phone.values];

    const states = [phone.logbook];
    const killAfter = async (writes: number) => {
      phone.values = new Map(before);
      await phone.launch();
      phone.writesLeft = writes;
      for (const step of steps) {
        phone.dispatch(commit(step));
        if (writes === Infinity) states.push(phone.logbook);
        await pass(0);
      }
      const wasKilled = phone.writesLeft === 0;
      await phone.launch();
      await pass(0);
      return { wasKilled, logbook: phone.logbook };
    };

    await killAfter(Infinity);
    expect(keysIn(phone, 'journal/')).toEqual([]);
    for (let writes = 0, wasKilled = true; wasKilled; writes++) {
      const outcome = await killAfter(writes);
      expect(outcome.logbook).toEqual(states[Math.min(writes, steps.length)]);
      wasKilled = outcome.wasKilled;
    }
  });

  it('never leaves the cursor ahead of the records of a pull', async () => {
    const { phone, tablet, pass } = await twoDevices(profile());
    await phone.save(workouts(350));
    await phone.sync();
    const before = [...tablet.values];
    for (let writes = 1; writes <= 20; writes++) {
      tablet.values = new Map(before);
      await tablet.launch();
      tablet.writesLeft = writes;
      await pass(0);
      await (await tablet.launch()).sync();
      expect(tablet.logbook.tables.workout.size).toBe(350);
    }
  });

  it('does not play an old journal over newer shards', async () => {
    const { phone, pass } = await twoDevices();
    phone.isOffline = true;
    await phone.save(aWorkout('w0', 'Old'));
    phone.writesLeft = 1;
    phone.dispatch(commit(workouts(400)));
    await pass(0);
    expect(nameOf(await phone.launch(), 'w0')).toBe('Upper A');
  });
});

it('writes under 4,000 bytes for each set of a very long session, syncing included', async () => {
  const { phone, pass } = await twoDevices(profile(), workouts(1_000));
  const [open, ...rows] = started(200);
  await phone.save(open, rows);
  await pass(2 * MINUTE_MS);
  for (const row of rows) {
    phone.bytesWritten = 0;
    await phone.save({ ...row, validated: true });
    await pass(90_000);
    expect(phone.status.unsent).toBe(0);
    expect(phone.bytesWritten).toBeLessThan(4_000);
  }
});

describe('a full disk', () => {
  it('is reported, and loses nothing once there is room', async () => {
    const { phone, pass, onServer } = await twoDevices();
    phone.isFull = true;
    phone.dispatch(commit([aWorkout('a')]));
    expect(await phone.dispatch(whenSaved())).toBe(false);
    await pass(10 * MINUTE_MS);
    expect([phone.status.saveFailed, nameOf(phone, 'a')]).toEqual([true, 'Upper A']);
    expect(phone.errors.map(({ message }) => message)).toEqual(['Saving failed (Error)']);

    phone.isFull = false;
    await pass(MINUTE_MS);
    expect(phone.status.saveFailed).toBe(false);
    expect(await onServer('workout')).toHaveLength(1);
    phone.isOffline = true;
    expect(nameOf(await phone.launch(), 'a')).toBe('Upper A');
  });

  it('does not keep the app from opening', async () => {
    const { phone } = await twoDevices(profile());
    phone.isFull = true;
    expect((await phone.launch()).phase).toBe('ready');
  });
});

describe('a corrupt value', () => {
  const DAMAGES = [
    '{"format":1,"sequence":3,"ro',
    '',
    'null',
    '{"format":1,"sequence":1,"cells":[7]}',
    '{"format":2}',
  ];

  it.each(DAMAGES)(
    'such as %j is kept aside and fetched again, and the app opens meanwhile',
    async (text) => {
      const { phone, pass } = await twoDevices(profile(), workouts(400));
      const [key] = keysIn(phone, 'shard/workout/');
      phone.isOffline = true;
      await phone.save(weighIn('2027-01-06', 80));
      phone.values.set(key, text);

      await phone.launch();
      await pass(0);
      expect([phone.phase, phone.status.damaged, phone.status.unsent]).toEqual(['ready', true, 1]);
      expect(phone.logbook.tables.workout.size).toBeLessThan(400);
      expect(keysIn(phone, 'damaged/').map((aside) => phone.values.get(aside))).toEqual([text]);

      await phone.launch();
      phone.isOffline = false;
      await phone.sync();
      expect([phone.logbook.tables.workout.size, phone.status.damaged]).toEqual([400, false]);
    },
  );

  it('that held the profile does not lead to onboarding', async () => {
    const { phone } = await twoDevices(profile(), workouts(400));
    phone.values.set(keysIn(phone, 'shard/profile/')[0], '?');
    phone.isOffline = true;
    expect((await phone.launch()).phase).toBe('firstPull');
    phone.isOffline = false;
    await phone.sync();
    expect(phone.phase).toBe('ready');
  });

  it('that held the device record costs no unsent write', async () => {
    const { phone } = await twoDevices(profile());
    await phone.save(aWorkout('a'));
    phone.values.set('device', '?');
    expect(nameOf(await phone.launch(), 'a')).toBe('Upper A');
  });
});

it('says so when storage cannot be read, and opens at the next try', async () => {
  const world = await createWorld();
  const phone = await world.signedIn();
  await phone.save(profile());
  let isBroken = true;
  const getAllKeys = async () =>
    isBroken ? Promise.reject(new Error('I/O')) : [...phone.values.keys()];
  expect((await phone.launch({ getAllKeys })).phase).toBe('unreadable');
  isBroken = false;
  await phone.client.start();
  expect(phone.phase).toBe('ready');
});
