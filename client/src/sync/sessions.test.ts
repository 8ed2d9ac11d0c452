import { describe, expect, it } from 'vitest';
import { allSets } from '@tracker/domain/logbook/sets';
import { lateExerciseOf, logLateSet } from '@tracker/domain/session/corrections/amend';
import {
  abandonSession,
  deleteSession,
  discardSession,
  finishSession,
} from '@tracker/domain/session/ending';
import { swapForToday } from '@tracker/domain/session/exercises/swap';
import {
  reopenSession,
  resumableSession,
  sessionElsewhere,
  takeOverSession,
} from '@tracker/domain/session/resume';
import { pendingRowsOf } from '@tracker/domain/session/sets/rows';
import { removeSet, undoValidation, validateSet } from '@tracker/domain/session/sets/sets';
import { startSession } from '@tracker/domain/session/start';
import { setLightDay } from '@tracker/domain/session/targets/light-day';
import { planned, profile, workout } from '../../../domain/test/builders';
import { nameOf, NOW, twoDevices, workouts } from '../../test/harness';

const open = (device) => device.logbook.openSessions.get('s');
const squatOn = (device) => open(device).performances[0];
const repsIn = (logged) =>
  allSets(logged).flatMap(({ validated, reps }) => (validated ? reps : []));

/** A session that the phone has started and both devices hold. From here on neither is connected. */
async function started() {
  const world = await twoDevices(profile(), workout('Legs', [planned('back-squat')]));
  const { phone, tablet } = world;
  const moment = { at: NOW, date: '2027-01-06' };
  await phone.save(startSession(phone.logbook, 'a', { id: 's', deviceId: 'phone', moment }));
  await world.syncBoth();
  phone.isOffline = tablet.isOffline = true;
  let at = NOW;
  const act = async (device, command) => {
    await world.pass(60_000);
    at += 60_000;
    await device.save(command(device, at));
  };
  return { ...world, act };
}

const lift = (reps) => (device, at) =>
  validateSet(open(device), { ...pendingRowsOf(squatOn(device))[0], reps }, at);
const finish = (device, at) => finishSession(open(device), at);
const takeOver = (device) => takeOverSession(open(device), 'tablet');
const discard = (device) => discardSession(open(device));
const undoFirst = (device) =>
  undoValidation(device.logbook, squatOn(device), squatOn(device).sets[0]);

describe.each(['phone', 'tablet'])(
  'a session finished offline, when the %s syncs first',
  (first) => {
    it.each([
      ['Continue here', () => []],
      ['Discard', discard],
      ['Abandon', (device, at) => abandonSession(open(device), at)],
      ['a light day', (device) => setLightDay(open(device), true)],
      ['a skipped set', (device) => removeSet(squatOn(device).sets[0])],
      [
        'a swap',
        (device) => swapForToday(device.logbook, open(device), squatOn(device), 'leg-press'),
      ],
    ])('outlasts %s on the tablet', async (_, command) => {
      const world = await started();
      const { phone, tablet, act } = world;
      for (const step of [lift(5), lift(4), lift(3), finish]) await act(phone, step);
      for (const step of [takeOver, command]) await act(tablet, step);
      world[first].isOffline = false;
      await world[first].sync();
      await world.syncBoth();
      for (const { logbook } of [phone, tablet, await world.signedIn()]) {
        expect(logbook.openSessions.size).toBe(0);
        expect(logbook.history.sessions[0].session.status).toBe('completed');
        expect(logbook.history.sessions.map(repsIn)).toEqual([[5, 4, 3]]);
      }
    });
  },
);

describe('a session that is still being trained', () => {
  it('comes back whole after a Discard on the tablet', async () => {
    const { phone, tablet, act, syncBoth } = await started();
    await act(phone, lift(4));
    for (const step of [takeOver, discard]) await act(tablet, step);
    await syncBoth();
    const logged = sessionElsewhere(phone.logbook, 'phone');
    expect(repsIn(logged)).toEqual([4]);
    expect(pendingRowsOf(logged.performances[0])).toHaveLength(2);
  });

  it('outlasts a Discard on the phone that began it, even after an undo there', async () => {
    const { phone, tablet, act, syncBoth } = await started();
    await act(phone, lift(5));
    await syncBoth();
    phone.isOffline = tablet.isOffline = true;
    for (const step of [takeOver, lift(4)]) await act(tablet, step);
    for (const step of [undoFirst, discard]) await act(phone, step);
    await syncBoth();
    expect(repsIn(sessionElsewhere(tablet.logbook, 'tablet'))).toContain(4);
  });
});

describe('what is removed on purpose', () => {
  it('stays removed: an undone set, a discarded session', async () => {
    const { phone, tablet, act, syncBoth } = await started();
    await act(phone, lift(5));
    await syncBoth();
    for (const step of [takeOver, undoFirst, lift(4), undoFirst, discard]) await act(tablet, step);
    await syncBoth();
    for (const { logbook } of [phone, tablet])
      expect(
        resumableSession(logbook, 'phone') ?? sessionElsewhere(logbook, 'phone'),
      ).toBeUndefined();
  });

  it('stays removed: a finished session and its sets', async () => {
    const { phone, tablet, act, syncBoth } = await started();
    for (const step of [lift(5), finish]) await act(phone, step);
    await syncBoth();
    await act(tablet, ({ logbook }) => deleteSession(logbook.history.sessions[0]));
    await syncBoth();
    expect([phone.logbook.history.sessions, phone.logbook.straySets.size]).toEqual([[], 0]);
  });
});

describe.each(['phone', 'tablet'])('a finished session, when the %s syncs first', (first) => {
  const done = (device) => device.logbook.history.byId.get('s');
  const reopen = (device, at) => reopenSession(done(device), 'phone', at);
  const move = (device) => [{ ...done(device).session, date: '2027-01-05' }];
  const add = (exerciseId, reps) => (device, at) => {
    const { row, withIt } = lateExerciseOf(device.logbook, done(device), exerciseId);
    return [...withIt, ...logLateSet({ ...row, reps }, at)];
  };

  it.each([
    ['is open again once it is resumed', [reopen, lift(4)], [move], 'active', [4, 5]],
    ['can be finished a second time', [reopen, lift(4), finish], [reopen], 'completed', [4, 5]],
    [
      'keeps an exercise from each device',
      [add('deadlift', 3)],
      [add('push-up', 9)],
      'completed',
      [3, 5, 9],
    ],
    [
      'takes a set that both remembered once',
      [add('back-squat', 4)],
      [add('back-squat', 4)],
      'completed',
      [4, 5],
    ],
    [
      'keeps a late exercise through a change of date',
      [add('deadlift', 3)],
      [move],
      'completed',
      [3, 5],
    ],
  ])('%s', async (_, onPhone, onTablet, status, reps) => {
    const world = await started();
    const { phone, tablet, act } = world;
    for (const step of [lift(5), finish]) await act(phone, step);
    await world.syncBoth();
    phone.isOffline = tablet.isOffline = true;
    for (const step of onPhone) await act(phone, step);
    for (const step of onTablet) await act(tablet, step);
    world[first].isOffline = false;
    await world[first].sync();
    await world.syncBoth();
    for (const device of [phone, tablet]) {
      const logged = open(device) ?? done(device);
      expect([logged.session.status, repsIn(logged).sort()]).toEqual([status, reps]);
    }
  });
});

it('takes a backlog in small pages while the athlete trains, and in full ones otherwise', async () => {
  const { phone, tablet } = await started();
  tablet.isOffline = phone.isOffline = false;
  await phone.save(takeOverSession(open(phone), phone.state.access.deviceId));
  async function pullsFor(backlog) {
    await tablet.save(backlog);
    await tablet.sync();
    phone.requests = [];
    await phone.sync();
    expect(backlog.every(({ id, name }) => nameOf(phone, id) === name)).toBe(true);
    return phone.requests.filter(({ method }) => method === 'GET').map(({ at }) => at);
  }

  const times = await pullsFor(workouts(250));
  expect(times.map((at) => at - times[0])).toEqual([0, 250, 500]);
  await phone.save(discard(phone));
  expect(await pullsFor(workouts(250).map((own) => ({ ...own, name: 'Pull' })))).toHaveLength(1);
});
