import { describe, expect, it } from 'vitest';
import { personalRecordOf } from '@tracker/domain/analysis/records';
import { DAY_MS, weekOf } from '@tracker/domain/calendar';
import { CATALOG_BY_ID } from '@tracker/domain/catalog/exercises';
import { sessionAdvice } from '@tracker/domain/coach/offers/advice';
import { acceptOffer, undoDecision } from '@tracker/domain/coach/offers/decide';
import { plannedExercisesOf, workoutsOf } from '@tracker/domain/logbook/plan';
import { allSets } from '@tracker/domain/logbook/sets';
import { displayOf, profileOf } from '@tracker/domain/logbook/settings';
import { entryFor } from '@tracker/domain/nutrition/diary';
import { nutritionGoalOn } from '@tracker/domain/nutrition/goals';
import { totalsOn } from '@tracker/domain/nutrition/totals';
import { orderExercises } from '@tracker/domain/program/edit/edit-exercises';
import { assignDay, renameWorkout } from '@tracker/domain/program/edit/edit-workouts';
import { setFavorite } from '@tracker/domain/program/edit/exercise-settings';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import { plannedDaysIn, streakOf } from '@tracker/domain/program/schedule/streak';
import { removalOf } from '@tracker/domain/schema/records';
import { deleteSession, discardSession, finishSession } from '@tracker/domain/session/ending';
import { resumableSession } from '@tracker/domain/session/resume';
import { validateSet } from '@tracker/domain/session/sets/sets';
import { startSession } from '@tracker/domain/session/start';
import { entitlementOf, mayUse, sessionsLeft } from '@tracker/domain/tiers';
import { importChanges } from '@tracker/domain/transfer/import/import';
import { importsOf, undoImport } from '@tracker/domain/transfer/import/undo';
import { readImport } from '@tracker/domain/transfer/read';
import {
  display,
  edited,
  planned,
  profile,
  schedule,
  session,
  tier,
  weighIn,
  workout,
} from '../../../domain/test/builders';
import { aWorkout, NOW, twoDevices, workouts } from '../../test/harness';
import { selectDeviceId } from '../selectors';

// Each test is a sequence that would lose something if the records were cut differently.

const [MONDAY, TODAY] = ['2027-01-04', '2027-01-06'];
const moment = { at: NOW, date: TODAY };
const squat = planned('back-squat');
const bench = planned('bench-press', { weightKg: 80 });
const athlete = [profile(), tier('pro'), ...workout('A', [squat, bench])];
const monday = session(MONDAY, [{ of: squat, reps: [5, 5, 5] }]);

const squatKgOn = ({ logbook }) => logbook.tables.plannedExercise.get(squat.id).baseKg;
const offerOn = ({ logbook }) => sessionAdvice(logbook, `session-${MONDAY}`, TODAY)[0].suggestion;

/** The phone writes, then the tablet writes without having heard of it, and then both sync. */
async function afterStaleWrite(records, onPhone, onTablet) {
  const world = await twoDevices(records);
  world.tablet.isOffline = true;
  await world.phone.save(onPhone(world.phone));
  await world.pass(60_000);
  await world.tablet.save(onTablet(world.tablet));
  await world.syncBoth();
  expect(world.tablet.logbook).toEqual(world.phone.logbook);
  return world;
}

describe('a stale tablet', () => {
  it('reorders exercises without bringing back the weight from before an increase', async () => {
    const { phone } = await afterStaleWrite(
      [...athlete, ...monday],
      (device) => acceptOffer(device.logbook, offerOn(device), moment),
      ({ logbook }) => orderExercises(logbook, 'a', [bench.id, squat.id]),
    );
    expect(plannedExercisesOf(phone.logbook, 'a').map(({ baseKg }) => baseKg)).toEqual([80, 102.5]);
  });

  it('changes the palette and the week without undoing edits of the profile and a workout', async () => {
    const { phone } = await afterStaleWrite(
      athlete,
      () => [profile({ goal: 'fatLoss' }), aWorkout('a', 'Renamed')],
      ({ logbook }) => [display({ palette: 'night' }), ...assignDay(logbook, TODAY, 4, 'a')],
    );
    const { logbook } = phone;
    expect([
      profileOf(logbook).goal,
      workoutsOf(logbook)[0].name,
      displayOf(logbook).palette,
    ]).toEqual(['fatLoss', 'Renamed', 'night']);
  });

  it('lifts 105 without displacing the best of 110, and logs an old weigh-in without moving the goals', async () => {
    const { phone } = await afterStaleWrite(
      athlete,
      () => [...session(MONDAY, [{ of: squat, reps: [1], kg: 110 }]), weighIn(TODAY, 90)],
      () => [...session(TODAY, [{ of: squat, reps: [1], kg: 105 }]), weighIn(MONDAY, 80)],
    );
    expect(personalRecordOf(phone.logbook, CATALOG_BY_ID.get('back-squat')).top.weightKg).toBe(110);
    expect(nutritionGoalOn(phone.logbook, TODAY).proteinG).toBe(180);
  });

  it('accepts the same increase, which counts once', async () => {
    const accept = (device) => acceptOffer(device.logbook, offerOn(device), moment);
    const { phone, onServer } = await afterStaleWrite([...athlete, ...monday], accept, accept);
    expect(squatKgOn(phone)).toBe(102.5);
    expect(await onServer('decision')).toHaveLength(1);
  });

  it('makes no second favourite, weigh-in or first program', async () => {
    const { type: _type, id: _id, createdAt: _createdAt, ...answers } = profile();
    const setUp =
      (weightKg) =>
      ({ logbook }) => [
        ...completeOnboarding(logbook, { ...answers, weightKg, unit: 'kg' }, moment),
        ...setFavorite('deadlift', true),
      ];
    const { phone } = await afterStaleWrite([], setUp(80), setUp(81));
    const { favorite, weighIn: weighIns, workout: plans } = phone.logbook.tables;
    expect([favorite.size, plans.size]).toEqual([1, 3]);
    expect([...weighIns.values()]).toMatchObject([{ id: TODAY, weightKg: 80 }]);
  });

  it('cannot make the trial unused', async () => {
    const { phone } = await afterStaleWrite(
      [profile()],
      () => [{ ...tier('elite', NOW + 7 * DAY_MS), trialUsed: true }],
      () => [tier('pro')],
    );
    expect(entitlementOf(phone.logbook)).toMatchObject({ tier: 'pro', trialUsed: true });
  });
});

it("leaves past weeks' streak as it was when the schedule changes", async () => {
  const { phone, tablet, syncBoth } = await twoDevices(
    athlete,
    schedule('2026-12-28', { 0: 'a' }),
    session('2026-12-28', [{ of: squat, reps: [5] }]),
  );
  await phone.save(assignDay(phone.logbook, TODAY, 4, 'a'));
  await syncBoth();
  expect(plannedDaysIn(tablet.logbook, weekOf('2027-01-11'))).toBe(2);
  expect(streakOf(tablet.logbook, TODAY)).toBe(1);
});

it("leaves last month's totals alone when a food is edited", async () => {
  const food = {
    type: 'food',
    id: 'f',
    name: 'Skyr',
    kcal100: 60,
    protein100: 11,
    carbs100: 4,
    fat100: 0,
  };
  const entry = entryFor(food, {
    id: 'e',
    date: '2026-12-01',
    meal: 'lunch',
    grams: 200,
    loggedAt: 1,
  });
  const { phone, tablet, syncBoth } = await twoDevices(food, entry);
  await phone.save({ ...food, protein100: 20 });
  await syncBoth();
  expect(totalsOn(tablet.logbook, '2026-12-01').proteinG).toBe(22);
});

describe('the free limit', () => {
  it('is not given back by deleting three sessions and reinstalling', async () => {
    const three = ['2027-01-01', '2027-01-02', '2027-01-03'].flatMap((date) =>
      session(date, [{ of: squat, reps: [5] }]),
    );
    const { phone, signedIn } = await twoDevices(profile(), three);
    const [first, ...others] = phone.logbook.history.sessions;
    await phone.save(removalOf(first.session), others.flatMap(deleteSession));
    await phone.sync();
    const { logbook } = await signedIn();
    expect([logbook.history.sessions, sessionsLeft(logbook, NOW)]).toEqual([[], 0]);
  });

  it('is not spent by a session that was discarded empty', async () => {
    const { phone, tablet, syncBoth } = await twoDevices(profile(), workout('A', [squat]));
    await phone.save(startSession(phone.logbook, 'a', { id: 's', deviceId: 'd', moment }));
    await syncBoth();
    await phone.save(discardSession(phone.logbook.openSessions.get('s')));
    await syncBoth();
    expect(sessionsLeft(tablet.logbook, NOW)).toBe(3);
  });
});

describe('an offer', () => {
  it("from Monday cannot be accepted after another device's miss on Wednesday", async () => {
    const { phone, tablet, syncBoth } = await twoDevices(athlete, monday);
    const offer = offerOn(phone);
    await tablet.save(session(TODAY, [{ of: squat, reps: [5, 4, 3] }]));
    await syncBoth();
    expect(offer.plan.baseKg).toBe(102.5);
    expect(acceptOffer(phone.logbook, offer, moment)).toEqual([]);
  });

  it('cannot be undone once another device has edited the plan', async () => {
    const { phone, tablet, syncBoth } = await twoDevices(athlete, monday);
    const [decision, ...plan] = acceptOffer(phone.logbook, offerOn(phone), moment);
    await phone.save(decision, plan);
    await syncBoth();
    expect(undoDecision(phone.logbook, decision)).toHaveLength(2);
    await tablet.save(edited(squat, { weightKg: 110 }));
    await syncBoth();
    expect(undoDecision(phone.logbook, decision)).toEqual([]);
  });
});

it('gives a second device the tier until it expires, and never writes Free over it', async () => {
  const { tablet, pass } = await twoDevices(profile(), tier('elite', NOW + DAY_MS));
  await tablet.launch();
  await pass(120_000);
  expect([NOW, NOW + DAY_MS].map((at) => mayUse(tablet.logbook, 'weeklyReport', at))).toEqual([
    true,
    false,
  ]);
  expect(tablet.pushes).toEqual([]);
});

it('leaves a session to the phone that is training it offline, and keeps both devices’ sessions', async () => {
  const { phone, tablet, syncBoth } = await twoDevices(athlete);
  const live = (device) => resumableSession(device.logbook, selectDeviceId(device.state));
  const start = (device, id) =>
    device.save(
      startSession(device.logbook, 'a', { id, deviceId: selectDeviceId(device.state), moment }),
    );
  await start(phone, 'phone');
  await syncBoth();
  phone.isOffline = true;
  expect([tablet.logbook.openSessions.size, live(tablet)]).toEqual([1, undefined]);

  await start(tablet, 'tablet');
  for (const device of [tablet, phone]) {
    await device.save(validateSet(live(device), allSets(live(device))[0], NOW));
    await device.save(finishSession(live(device), NOW));
  }
  await syncBoth();
  expect(
    tablet.logbook.history.byExercise.get('back-squat').map((done) => done.session.id),
  ).toEqual(['phone', 'tablet']);
});

it('keeps fields and record types that only a newer app knows', async () => {
  const { phone, backend, syncBoth, onServer } = await twoDevices(workouts(400));
  const restore = await backend.backUp();
  const news = [
    { ...aWorkout('a'), colour: { hue: 20 }, updatedAt: NOW },
    { type: 'sleep', id: 'night/1', hours: 7, updatedAt: NOW },
  ];
  const { token, userId } = JSON.parse(await phone.tokenStore.read());
  await backend.app
    .inject()
    .post('/sync')
    .headers({ authorization: `Bearer ${token}` })
    .body({ userId, records: news });
  await phone.sync();
  await phone.launch();
  await phone.save(renameWorkout(phone.logbook.tables.workout.get('a'), 'Renamed'));

  await restore();
  await syncBoth();
  expect(await onServer('sleep')).toEqual([news[1]]);
  expect(await onServer('workout')).toContainEqual(
    expect.objectContaining({ name: 'Renamed', colour: { hue: 20 } }),
  );
});

describe('one file imported on two devices', () => {
  const LOG = [
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
    '2026-11-02 18:00:00,Legs,1h,Squat (Barbell),1,100,5,0,0,,,',
    '2026-11-04 18:00:00,Odd,1h,Anvil toss,1,20,8,0,0,,,',
  ].join('\n');
  const { reading } = readImport([LOG], { today: TODAY, unit: 'kg' });
  const bring = ({ logbook }) =>
    importChanges(
      logbook,
      { fileName: 'log.csv', reading, choices: new Map(), pairs: new Map() },
      moment,
    );

  it('gives one history, and Undo removes only what nothing else uses', async () => {
    const { phone, tablet, syncBoth } = await afterStaleWrite(
      [...athlete, ...monday],
      bring,
      bring,
    );
    expect([phone.logbook.history.sessions.length, importsOf(phone.logbook).length]).toEqual([
      3, 1,
    ]);

    const [custom] = tablet.logbook.tables.exercise.keys();
    await tablet.save(planned(custom));
    await syncBoth();
    await phone.save(undoImport(phone.logbook, importsOf(phone.logbook)[0]));
    await syncBoth();
    expect([...tablet.logbook.history.byId.keys()]).toEqual([`session-${MONDAY}`]);
    expect([...tablet.logbook.tables.exercise.keys()]).toEqual([custom]);
  });
});
