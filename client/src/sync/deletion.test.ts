import { MINUTE_MS } from '@tracker/domain/calendar';
import { allSets } from '@tracker/domain/logbook/sets';
import { deleteSession, finishSession } from '@tracker/domain/session/ending';
import { takeOverSession } from '@tracker/domain/session/resume';
import { validateSet } from '@tracker/domain/session/sets/sets';
import { startSession } from '@tracker/domain/session/start';
import { describe, expect, it } from 'vitest';
import { planned, profile, workout } from '../../../domain/test/builders';
import { inEachWorld, NOW } from '../../test/harness';
import { syncNow } from './commands';

const open = ({ logbook }) => logbook.openSessions.get('s');
const done = ({ logbook }) => logbook.history.byId.get('s');
const liftedIn = (logged) => allSets(logged).filter(({ validated }) => validated).length;
const lifts = ['back-squat', 'bench-press', 'deadlift'].map((id) => planned(id, { sets: 6 }));

inEachWorld(({ twoDevices }) => {
  /** The phone has logged two of 18 sets and synced. From here on neither device is connected. */
  async function leftover() {
    const world = await twoDevices(profile(), workout('Full', lifts));
    const { phone, tablet } = world;
    let at = NOW;
    async function act(device, command) {
      await world.pass(1_000);
      await device.save(command((at += MINUTE_MS)));
    }
    async function lift(device, count) {
      const rows = allSets(open(device)).filter(({ validated }) => !validated);
      for (const row of rows.slice(0, count))
        await act(device, (time) => validateSet(open(device), row, time));
    }
    const finish = (device) => act(device, (time) => finishSession(open(device), time));
    async function tidyUp(sets = 0) {
      await act(tablet, () => takeOverSession(open(tablet), 'tablet'));
      await lift(tablet, sets);
      await finish(tablet);
      await act(tablet, () => deleteSession(done(tablet)));
    }
    async function syncFrom(first) {
      world[first].isOffline = false;
      await world[first].sync();
      await world.syncBoth();
      await world.syncBoth();
      expect(tablet.logbook).toEqual(phone.logbook);
    }
    const moment = { at, date: '2027-01-06' };
    await phone.save(startSession(phone.logbook, 'a', { id: 's', deviceId: 'phone', moment }));
    await lift(phone, 2);
    await world.syncBoth();
    phone.isOffline = tablet.isOffline = true;
    return { ...world, lift, finish, tidyUp, syncFrom };
  }

  describe.each(['phone', 'tablet'])(
    'a leftover that is deleted, when the %s syncs first',
    (first) => {
      it.each([
        ['after', 0],
        ['after', 1],
        ['before', 0],
      ])('%s the phone finished it, with %i more sets, keeps all 18', async (when, ownSets) => {
        const { phone, lift, finish, tidyUp, syncFrom, signedIn } = await leftover();
        if (when === 'before') await tidyUp(ownSets);
        await lift(phone, 16);
        await finish(phone);
        if (when === 'after') await tidyUp(ownSets);
        await syncFrom(first);
        expect(liftedIn(done(await signedIn()))).toBe(18);
        expect(done(phone).session.status).toBe('completed');
      });

      it('goes on where the phone is still training it, and can be deleted once it is seen', async () => {
        const { phone, tablet, lift, tidyUp, syncFrom } = await leftover();
        await lift(phone, 5);
        await tidyUp();
        await syncFrom(first);
        expect([liftedIn(open(phone)), allSets(open(phone)).length]).toEqual([7, 18]);
        expect(open(phone).session.deviceId).toBe('phone');

        await tidyUp();
        await syncFrom(first);
        const { history, openSessions, straySets } = tablet.logbook;
        expect([history.sessions.length, openSessions.size, straySets.size]).toEqual([0, 0, 0]);
      });
    },
  );

  it("keeps the sets when the deletion lands between the phone's pull and its push", async () => {
    const { phone, tablet, lift, finish, tidyUp, syncFrom, pass } = await leftover();
    await lift(phone, 16);
    await finish(phone);
    await tidyUp();
    let letThrough;
    phone.intercept = (call, send) =>
      call.url === '/sync' && !letThrough
        ? new Promise((resolve) => (letThrough = () => send().then(resolve)))
        : send();
    phone.isOffline = tablet.isOffline = false;
    void phone.dispatch(syncNow());
    await pass(0);
    await tablet.sync();
    await letThrough();
    await syncFrom('phone');
    expect(liftedIn(done(tablet))).toBeGreaterThanOrEqual(16);
  });
});
