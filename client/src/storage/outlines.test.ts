import { addDays } from '@tracker/domain/calendar';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { findSession } from '@tracker/domain/logbook/find';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { allSets } from '@tracker/domain/logbook/sets';
import { removalOf } from '@tracker/domain/schema/records';
import { finishSession } from '@tracker/domain/session/ending';
import { startSession } from '@tracker/domain/session/start';
import { storedValuesOf } from '@tracker/tools/bench/input';
import { launchOffline } from '@tracker/tools/bench/offline-client';
import { pageData, todaysData } from '@tracker/tools/bench/screens';
import { simulateAthlete } from '@tracker/tools/simulate/athlete';
import { LIFTERS } from '@tracker/tools/simulate/lifters';
import { Timeline } from '@tracker/tools/sync-simulation/timeline';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { planned, profile, schedule, session, tier, workout } from '../../../domain/test/builders';
import { NOW, twoDevices, workouts } from '../../test/harness';
import { commit } from '../commit';
import { heldRecords } from '../held-records';

const TODAY = '2027-01-06';

/** Some results hold the logbook that they came from, or its readers. */
const drawn = (data) =>
  JSON.stringify(data, (key, value) =>
    key === 'logbook' || key === 'reader' ? undefined : value instanceof Set ? [...value] : value,
  );

function screensOf(logbook, moment) {
  const pages = [...logbook.openSessions.values()].flatMap((logged) =>
    logged.performances.map((performance) => pageData(logbook, logged, performance)),
  );
  return drawn([todaysData(logbook, moment), pages]);
}

const pickFrom = (items, pick) => (items.length ? items[pick % items.length] : undefined);
const ofOpen = (act) => (logbook, moment) => {
  const logged = logbook.openSessions.get('live');
  return logged ? act(logged, moment) : [];
};
const ofFinished = (act) => (logbook, _moment, pick) => {
  const logged = pickFrom(logbook.history.sessions, pick);
  return logged ? act(logged) : [];
};

const ACTS = {
  start: (logbook, moment, pick) =>
    findSession(logbook, 'live')
      ? []
      : startSession(logbook, pickFrom(workoutsOf(logbook), pick).id, {
          id: 'live',
          deviceId: 'phone',
          moment,
        }),
  lift: ofOpen((logged) => [{ ...allSets(logged)[0], reps: 20, validated: true }]),
  finish: ofOpen((logged, { at }) => finishSession(logged, at)),
  correct: ofFinished((logged) => allSets(logged).map((set) => ({ ...set, reps: 3 }))),
  redate: ofFinished(({ session }) => [{ ...session, date: addDays(session.date, -40) }]),
  repeatALift: ofFinished(({ session }) => [
    {
      ...session,
      entries: session.entries.map((entry) => ({ ...session.entries[0], key: entry.key })),
    },
  ]),
  count: ofFinished(({ session }) => [{ ...session, countsTowardLimit: true }]),
  delete: ofFinished((logged) => [logged.session, ...allSets(logged)].map(removalOf)),
  lapse: () => [tier('free')],
};

it('draws Today and a session as with everything loaded, whatever is done before that', async () => {
  const athletes = [LIFTERS.steady, LIFTERS.bodyweight].map((lifter) => {
    const days = { first: '2026-10-26', last: '2027-01-05', unansweredFrom: '2027-01-01' };
    const { records } = simulateAthlete({ lifter, seed: 1, dailyLife: true, ...days });
    return storedValuesOf(records.map((record) => ({ ...record, updatedAt: 1 })));
  });
  const acts = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTS)), fc.nat(99)));
  const daysAway = fc.constantFrom(0, 1, 4, 20, 400);

  await fc.assert(
    fc.asyncProperty(fc.nat(1), daysAway, acts, acts, async (athlete, days, ...actsByLaunch) => {
      const values = new Map(await athletes[athlete]);
      const date = addDays(TODAY, days);
      const moment = { date, at: Date.parse(`${date}T12:00Z`) };
      for (const ownActs of actsByLaunch) {
        const clock = new Timeline(moment.at);
        const { dispatch, getState } = await launchOffline(values, { clock });
        for (const [name, pick] of ownActs)
          dispatch(commit(ACTS[name](getState().logbook, moment, pick)));
        const early = getState().logbook;
        expect(early.history.outlines).toBeDefined();
        const screens = screensOf(early, moment);

        await clock.advance(0);
        const whole = buildLogbook(dispatch(heldRecords()));
        expect(screens).toBe(screensOf(whole, moment));
        expect(drawn(getState().logbook.history.sessions)).toBe(drawn(whole.history.sessions));
      }
    }),
    { numRuns: 20 },
  );
});

describe('a long history', () => {
  const squat = planned('back-squat');
  const dates = Array.from({ length: 300 }, (_, week) => addDays(TODAY, 7 * (week - 300)));
  const trained = (date) => session(date, [{ of: squat, reps: [5, 5, 5] }]);
  const keysWith = (phone, part) => [...phone.values.keys()].filter((key) => key.includes(part));
  const streakOf = ({ logbook }) => todaysData(logbook, { at: NOW, date: TODAY }).streak;

  async function stored() {
    const plan = [
      profile(),
      tier('pro'),
      workout('A', [squat]),
      schedule('2020-01-01', { 2: 'a' }),
    ];
    const world = await twoDevices(...plan, ...dates.map(trained));
    world.tablet.isOffline = true;
    return { ...world, phone: world.tablet };
  }

  it('is mostly left undecoded by Today and a write, and is not synced until it is loaded', async () => {
    const { phone, pass } = await stored();
    const parse = vi.spyOn(JSON, 'parse');
    phone.requests = [];
    await phone.launch();
    await phone.save(trained(TODAY));
    expect(streakOf(phone)).toBe(301);
    expect(parse.mock.calls.length).toBeLessThan(100);
    parse.mockRestore();
    expect([phone.status.loading, phone.requests]).toEqual([true, []]);
    await pass(0);
    expect([phone.status.loading, phone.requests.length > 0]).toEqual([false, true]);
  });

  it('does not go by an outline whose session was written again just before a kill', async () => {
    const { phone, pass } = await stored();
    const [changed] = trained(dates[100]);
    phone.writesLeft = 1;
    phone.dispatch(commit([{ ...changed, date: dates[99] }, ...workouts(400)]));
    await pass(0);
    expect(streakOf(await phone.launch())).toBe(199);
  });

  it('opens whole when its outlines are damaged, and makes them again', async () => {
    const { phone, pass } = await stored();
    const before = new Map(phone.values);
    const damages = ['', '{"version":1,"ro', 'null', '{"version":1,"rows":[7],"lineUps":[]}'];
    keysWith(phone, '/outlines/').forEach((key, at) =>
      phone.values.set(key, pickFrom(damages, at)),
    );
    expect([streakOf(await phone.launch()), phone.status.damaged]).toEqual([300, false]);
    await pass(0);
    expect(phone.values).toEqual(before);
  });

  it.each([
    ['is cut short', (text) => text.slice(0, -9)],
    ['has a wrong byte', (text) => text.replace('[', '?')],
  ])('fetches a session again that %s, and keeps what is written meanwhile', async (_, damage) => {
    const { phone, pass } = await stored();
    const [key] = keysWith(phone, `session-${dates[3]}`);
    phone.values.set(key, damage(phone.values.get(key)));
    await (await phone.launch()).save(trained(TODAY));
    await pass(0);
    expect([phone.status.damaged, phone.logbook.history.sessions.length]).toEqual([true, 300]);
    phone.isOffline = false;
    await (await phone.launch()).sync();
    expect([phone.status.damaged, streakOf(phone)]).toEqual([false, 301]);
  });
});
