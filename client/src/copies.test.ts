import { MINUTE_MS } from '@tracker/domain/calendar';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { displayOf, profileOf } from '@tracker/domain/logbook/settings';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import { deleteSession } from '@tracker/domain/session/ending';
import { describe, expect, it } from 'vitest';
import { display, profile, schedule, session, tier } from '../../domain/test/builders';
import { ADA, aWorkout, inEachWorld, NOW, workouts } from '../test/harness';
import { deleteAccount, signOut } from './account';
import { carryOver, eraseEarlierCopies, offerCarryOver, postponeCarryOver } from './carry-over';
import { commit } from './commit';
import { selectEarlierCopies } from './selectors';

// When a device's copy of an account goes, and when it must not.

const storedText = (device) => JSON.stringify([...device.values]);
const trained = (date) => session(date, [{ of: 'back-squat', reps: [5, 5], kg: 100 }]);
const datesOn = ({ logbook }) => logbook.history.sessions.map((logged) => logged.session.date);
const loseAnswers = (_, send) => send().then(() => Promise.reject(new TypeError('Lost')));
const passOn = (_, send) => send();

async function expectErased(device) {
  expect([device.phase, await device.tokenStore.read()]).toEqual(['signedOut', null]);
  expect([[...device.values.keys()], device.cachedFiles]).toEqual([['device'], []]);
  expect(storedText(device)).not.toContain(ADA);
  expect(device.logbook.tables.profile.size).toBe(0);
}

inEachWorld(({ createWorld, twoDevices }) => {
  describe('after a restore from before the account', () => {
    async function restored(...more) {
      const world = await createWorld();
      const restore = await world.backend.backUp();
      const phone = await world.signedIn();
      await phone.save(profile(), tier('pro'), trained('2027-01-04'), ...more);
      await phone.sync();
      const tablet = await world.signedIn();
      const undoRestore = await world.backend.backUp();
      await restore();
      await phone.save(trained('2027-01-06'));
      for (const device of [phone, tablet]) await device.sync();
      await world.pass(10 * MINUTE_MS);
      await phone.signIn();
      return { ...world, phone, tablet, undoRestore };
    }

    it('each device offers its copy, and the account ends with all of both', async () => {
      const { phone, tablet, signedIn } = await restored(display({ weightUnit: 'lb' }));
      expect(phone.phase).toBe('carryOver');
      expect(selectEarlierCopies(phone.state)).toMatchObject([
        { sessions: 2, lastTrained: '2027-01-06' },
      ]);
      expect(await phone.run(carryOver())).toEqual({ ok: true });
      await phone.save({ ...displayOf(phone.logbook), palette: 'night' });
      await phone.sync();
      await tablet.signIn();
      expect(await tablet.run(carryOver())).toEqual({ ok: true });
      await tablet.sync();

      for (const device of [await phone.launch(), tablet, await signedIn()]) {
        expect([device.phase, datesOn(device)]).toEqual(['ready', ['2027-01-04', '2027-01-06']]);
        expect(displayOf(device.logbook)).toMatchObject({ weightUnit: 'lb', palette: 'night' });
      }
    });

    it('a copy that was put off waits through onboarding, a sign-out and another account', async () => {
      const { phone } = await restored(aWorkout('mine'), schedule('2026-12-28', { 0: 'mine' }));
      phone.dispatch(postponeCarryOver());
      await phone.sync();
      expect((await phone.launch()).phase).toBe('onboarding');
      const answers = { ...profile({ heightCm: 150 }), weightKg: 80, unit: 'kg' };
      await phone.save(completeOnboarding(phone.logbook, answers, { at: NOW, date: '2027-01-06' }));
      await phone.sync();
      phone.dispatch(offerCarryOver());
      expect(phone.phase).toBe('carryOver');

      await phone.run(signOut());
      expect((await phone.signIn('bob@example.com')).phase).toBe('onboarding');
      await phone.run(signOut());
      await phone.signIn();
      await phone.run(carryOver());
      expect([profileOf(phone.logbook).heightCm, datesOn(phone).length]).toEqual([180, 2]);
      expect(workoutsOf(phone.logbook).map(({ id }) => id)).toEqual(['mine']);
    });

    it('an unsent workout reaches its own account once the right database is back', async () => {
      const { phone, undoRestore, onServer } = await restored();
      await undoRestore();
      await phone.sync();
      expect((await phone.signIn()).phase).toBe('ready');
      expect(await onServer('session')).toHaveLength(2);
    });

    it('neither a full disk nor a kill loses the copy while it is carried', async () => {
      const { phone, pass, onServer } = await restored(workouts(400));
      phone.isFull = true;
      expect(await phone.run(carryOver())).toMatchObject({ ok: false });
      phone.isFull = false;
      await phone.launch();
      phone.writesLeft = 5;
      void phone.dispatch(carryOver());
      await pass(100);
      expect((await phone.launch()).phase).toBe('carryOver');
      await phone.run(carryOver());
      await phone.sync();
      expect([phone.phase, (await onServer('workout')).length]).toEqual(['ready', 400]);
    });

    it("a set is not lost to the other copy's deletion of its session", async () => {
      const world = await createWorld();
      const restore = await world.backend.backUp();
      const phone = await world.signedIn();
      const [header, first, second] = trained('2027-01-04');
      await phone.save(profile(), header, first);
      await phone.sync();
      const tablet = await world.signedIn();
      await restore();
      await phone.save(second);
      await world.pass(1_000);
      await tablet.save(deleteSession(tablet.logbook.history.sessions[0]));
      for (const device of [tablet, phone]) {
        await device.sync();
        await (await device.signIn()).run(carryOver());
        await device.sync();
      }
      expect(
        (await world.signedIn()).logbook.history.sessions[0].performances[0].sets,
      ).toHaveLength(2);
    });

    it('the athlete may erase the copy', async () => {
      const { phone } = await restored();
      await phone.run(eraseEarlierCopies());
      expect((await phone.launch()).phase).toBe('onboarding');
      expect(storedText(phone)).not.toContain('back-squat');
    });
  });

  it('a workout that a full disk refuses is sent, and is back after a relaunch', async () => {
    const { phone, pass } = await twoDevices(profile());
    phone.isFull = true;
    phone.dispatch(commit(trained('2027-01-06')));
    await pass(1_000);
    await phone.launch();
    await pass(0);
    expect(phone.logbook.history.sessions[0].performances[0].sets).toHaveLength(2);
  });

  it('a sign-out made offline revokes its token later, even after a relaunch', async () => {
    const { phone, backend, pass } = await twoDevices(profile());
    const { token } = JSON.parse(await phone.tokenStore.read());
    const headers = { authorization: `Bearer ${token}` };
    const status = async () => (await backend.answer('/sync', { method: 'GET', headers })).status;
    phone.isOffline = true;
    await phone.run(signOut());
    expect([(await phone.launch()).phase, await status()]).toEqual(['signedOut', 200]);
    expect(await phone.tokenStore.read()).not.toContain(ADA);
    phone.isOffline = false;
    await pass(MINUTE_MS);
    expect(await status()).toBe(401);
    await expectErased(phone);
  });

  describe('deleting the account', () => {
    it('leaves nothing on the device, and the same address starts at onboarding', async () => {
      const { phone } = await twoDevices(profile());
      await phone.save(aWorkout('unsent'));
      expect(await phone.run(deleteAccount())).toEqual({ ok: true });
      await expectErased(phone);
      expect((await phone.signIn()).phase).toBe('onboarding');
    });

    it('changes nothing while offline', async () => {
      const { phone, pass } = await twoDevices(profile());
      phone.isOffline = true;
      expect(await phone.run(deleteAccount())).toMatchObject({ reason: 'offline' });
      phone.isOffline = false;
      await pass(2 * MINUTE_MS);
      expect((await phone.launch()).phase).toBe('ready');
    });

    it('succeeds though its answer is lost', async () => {
      const { phone } = await twoDevices(profile());
      phone.intercept = (call, send) =>
        (call.method === 'DELETE' ? loseAnswers : passOn)(call, send);
      expect(await phone.run(deleteAccount())).toEqual({ ok: true });
      await expectErased(phone);
    });

    it.each([
      ['the next round', ({ pass }) => pass(2 * MINUTE_MS)],
      [
        'a second try',
        async ({ phone }) => expect((await phone.run(deleteAccount())).ok).toBe(true),
      ],
    ])('is finished by %s when the connection dropped after the request', async (_, finish) => {
      const world = await twoDevices(profile());
      const { phone } = world;
      phone.intercept = loseAnswers;
      expect((await phone.run(deleteAccount())).message).toMatch(/^No answer/);
      phone.intercept = passOn;
      await finish(world);
      await expectErased(phone);
    });

    it.each([
      ['running', () => undefined],
      ['relaunched', ({ tablet }) => tablet.launch()],
      ['signed out', ({ tablet }) => tablet.run(signOut())],
    ])('erases a second device that is %s, with its queue', async (_, prepare) => {
      const world = await twoDevices(profile());
      const { phone, tablet, backend, pass } = world;
      tablet.isOffline = true;
      await tablet.save(aWorkout('queued'));
      await prepare(world);
      await phone.run(deleteAccount());
      tablet.isOffline = false;
      await pass(2 * MINUTE_MS);
      await expectErased(tablet);
      expect((await tablet.signIn()).phase).toBe('onboarding');
      expect(await backend.recordsOf(ADA)).toEqual([]);
    });

    it('is not undone by a device that signs in before it has heard of it', async () => {
      const { phone, tablet, backend } = await twoDevices(profile());
      await backend.revokeTokens();
      await tablet.sync();
      await phone.sync();
      await (await phone.signIn()).run(deleteAccount());
      tablet.intercept = (call, send) =>
        call.url === '/account/status' ? Promise.reject(new TypeError('Lost')) : send();
      await tablet.signIn();
      tablet.intercept = passOn;
      await tablet.run(carryOver());
      await tablet.sync();
      expect([tablet.phase, await backend.recordsOf(ADA)]).toEqual(['onboarding', []]);
    });
  });
});
