import { describe, expect, it } from 'vitest';
import { profile, tier } from '../../domain/test/builders';
import { ADA, aWorkout, createWorld, nameOf, twoDevices, workouts } from '../test/harness';
import { requestCode, retryReport, signIn, signOut } from './account';
import { selectDeviceId, selectUser } from './selectors';

const OFFLINE = { ok: false, reason: 'offline', message: 'Offline' };
const storedText = (device) => JSON.stringify([...device.values]);

describe('signing in', () => {
  it('goes from Sign-in through the first pull and onboarding to the app', async () => {
    const world = await createWorld();
    const phone = await world.newDevice().launch();
    const phases = new Set([phone.phase]);
    phone.client.store.subscribe(() => phases.add(phone.phase));
    expect(await phone.run(requestCode(ADA))).toEqual({ ok: true });
    await phone.signIn(' Ada@Example.com ');
    await phone.save(profile());
    expect([...phases]).toEqual(['signedOut', 'firstPull', 'onboarding', 'ready']);
    expect(selectUser(phone.state).email).toBe(ADA);
  });

  it('tells a wrong code from a missing connection', async () => {
    const phone = await (await createWorld()).newDevice().launch();
    expect(await phone.run(signIn(ADA, '123456'))).toMatchObject({
      reason: 'refused',
      message: expect.stringContaining('wrong'),
    });
    phone.isOffline = true;
    expect(await phone.run(requestCode(ADA))).toEqual(OFFLINE);
    expect(await phone.run(signIn(ADA, '000000'))).toEqual(OFFLINE);
    expect(phone.phase).toBe('signedOut');
  });

  it('reopens offline as the same device, with the token in the token store alone', async () => {
    const { phone } = await twoDevices(profile());
    const deviceId = selectDeviceId(phone.state);
    phone.isOffline = true;
    await phone.launch();
    expect([phone.phase, selectDeviceId(phone.state)]).toEqual(['ready', deviceId]);
    expect(storedText(phone)).not.toContain(JSON.parse(await phone.tokenStore.read()).token);
  });

  it('opens neither onboarding nor the app on a second device until its pull is complete', async () => {
    const { newDevice, pass } = await twoDevices(profile(), workouts(2_500));
    const slow = await newDevice().launch();
    slow.intercept = ({ url }, send) =>
      /since=(?!0$)/.test(url) ? Promise.reject(new Error()) : send();
    await slow.signIn();
    expect(slow.logbook.tables.profile.size).toBe(1);
    expect(slow.phase).toBe('firstPull');
    expect((await slow.launch()).phase).toBe('firstPull');

    slow.intercept = (_, send) => send();
    await pass(60_000);
    expect(slow.phase).toBe('ready');
  });

  it('writes no defaults at launch', async () => {
    const world = await createWorld();
    const phone = await world.signedIn();
    await phone.launch();
    await world.pass(120_000);
    expect(phone.pushes).toEqual([]);
  });
});

describe('a 401', () => {
  async function expired() {
    const world = await twoDevices(profile(), tier('elite'));
    await world.phone.save(aWorkout('unsent'));
    await world.backend.revokeTokens();
    await world.phone.sync();
    return world;
  }

  it('returns to Sign-in, and sends what was unsent after the next one', async () => {
    const { phone, onServer } = await expired();
    expect([phone.phase, await phone.tokenStore.read()]).toEqual(['signedOut', null]);
    await (await phone.launch()).signIn();
    expect(await onServer('workout')).toMatchObject([{ id: 'unsent' }]);
  });

  it('gives another account none of the data, the queue or the tier', async () => {
    const { phone, backend, onServer } = await expired();
    await phone.signIn('bob@example.com');
    expect(phone.phase).toBe('onboarding');
    expect([phone.logbook.tables.entitlement.size, phone.status.unsent]).toEqual([0, 0]);
    expect(await backend.recordsOf('bob@example.com')).toEqual([]);

    await phone.run(signOut());
    await phone.signIn();
    expect(await onServer('workout')).toMatchObject([{ id: 'unsent' }]);
  });
});

describe('signing out', () => {
  it('erases the copy and revokes the token', async () => {
    const { phone, backend, pass } = await twoDevices(profile());
    const { token } = JSON.parse(await phone.tokenStore.read());
    await phone.run(signOut());
    await pass(0);
    expect([phone.phase, phone.logbook.tables.profile.size]).toEqual(['signedOut', 0]);
    expect([...phone.values.keys()]).toEqual(['device']);
    expect(storedText(phone)).not.toContain(ADA);
    const headers = { authorization: `Bearer ${token}` };
    expect((await backend.answer('/sync', { method: 'GET', headers })).status).toBe(401);
  });

  it('works offline, and keeps unsent writes for the next sign-in', async () => {
    const { phone, onServer } = await twoDevices(profile());
    phone.isOffline = true;
    await phone.save(aWorkout('unsent'));
    await phone.run(signOut());
    expect((await phone.launch()).phase).toBe('signedOut');
    phone.isOffline = false;
    await phone.signIn();
    expect(await onServer('workout')).toHaveLength(1);
  });

  it('drops an answer that arrives after another account has signed in', async () => {
    const { phone, tablet, pass } = await twoDevices(profile());
    await tablet.save(aWorkout('private'));
    await tablet.sync();
    let release;
    phone.intercept = (_, send) => {
      const answer = send();
      phone.intercept = (_, sendNext) => sendNext();
      return new Promise((resolve) => (release = () => resolve(answer)));
    };
    await phone.launch();
    await pass(0);
    await phone.run(signOut());
    await phone.signIn('bob@example.com');
    release();
    await pass(0);
    expect(nameOf(phone, 'private')).toBeUndefined();
  });

  it('finishes erasing at the next launch after a kill', async () => {
    const { phone, pass } = await twoDevices(profile(), workouts(400));
    phone.writesLeft = 4;
    void phone.dispatch(signOut());
    await pass(0);
    expect(phone.values.size).toBeGreaterThan(5);
    await phone.launch();
    expect([...phone.values.keys()]).toEqual(['device']);
    expect((await phone.signIn()).logbook.tables.workout.size).toBe(400);
  });
});

it('says why a report could not be retried', async () => {
  const { phone } = await twoDevices(profile(), tier('elite'));
  expect(await phone.run(retryReport('week:2026-12-28'))).toMatchObject({ reason: 'refused' });
  phone.isOffline = true;
  expect(await phone.run(retryReport('week:2026-12-28'))).toEqual(OFFLINE);
});
