import { DAY_MS } from '@tracker/domain/calendar';
import {
  plannedExercisesOf,
  scheduleOn,
  supersetsOf,
  workoutsOf,
} from '@tracker/domain/logbook/plan';
import { displayOf, profileOf, rackOf } from '@tracker/domain/logbook/settings';
import {
  orderExercises,
  removePlannedExercise,
  setSuperset,
  swapPlannedExercise,
} from '@tracker/domain/program/edit/edit-exercises';
import { assignDay, renameWorkout } from '@tracker/domain/program/edit/edit-workouts';
import { setExerciseNote, setOwnStep } from '@tracker/domain/program/edit/exercise-settings';
import { generateProgram } from '@tracker/domain/program/generate/generate';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import { reminderOf } from '@tracker/domain/reminder';
import { describe, expect, it } from 'vitest';
import { planned, profile, schedule, weighIn, workout } from '../../../domain/test/builders';
import { inEachWorld, NOW } from '../../test/harness';

const [MONDAY, TODAY, FRIDAY] = ['2027-01-04', '2027-01-06', '2027-01-08'];
const lifts = ['back-squat', 'bench-press', 'barbell-row', 'deadlift'].map((id) => planned(id));
const [squat, bench, row, deadlift] = lifts;
const athlete = [profile(), workout('A', lifts), schedule('2026-12-28', { 0: 'a' })].flat();

const setting = (read, fields) => (logbook) => [{ ...read(logbook), ...fields }];
const squatOf = ({ tables }) => tables.plannedExercise.get(squat.id);
const onboard = (date, fields) => (logbook) => {
  const { type: _type, id: _id, createdAt: _createdAt, ...answers } = profile();
  const all = { ...answers, weightKg: 80, unit: 'kg', ...fields };
  return completeOnboarding(logbook, all, { at: Date.parse(date), date });
};

inEachWorld(({ twoDevices }) =>
  describe.each(['phone', 'tablet'])('when the %s syncs first', (first) => {
    /** The phone edits, and then the tablet does without having heard of it. */
    async function merged(onPhone, onTablet, records = athlete) {
      const world = await twoDevices(records);
      const { phone, tablet } = world;
      phone.isOffline = tablet.isOffline = true;
      for (const [device, edits] of [
        [phone, onPhone],
        [tablet, onTablet],
      ]) {
        for (const edit of edits) await device.save(edit(device.logbook));
        await world.pass(60_000);
      }
      world[first].isOffline = false;
      await world[first].sync();
      await world.syncBoth();
      expect(tablet.logbook).toEqual(phone.logbook);
      expect([phone.status.unsent, phone.status.refused]).toEqual([0, []]);
      return phone.logbook;
    }

    it.each([MONDAY, TODAY])('a day moved on %s holds beside another set today', async (date) => {
      const logbook = await merged(
        [(own) => [...assignDay(own, date, 0, null), ...assignDay(own, date, 1, 'a')]],
        [(own) => assignDay(own, TODAY, 4, 'a')],
      );
      expect(scheduleOn(logbook, TODAY)).toEqual([null, 'a', null, null, 'a', null, null]);
      expect(scheduleOn(logbook, '2027-01-03')).toEqual(['a', null, null, null, null, null, null]);
    });

    it.each([TODAY, FRIDAY])(
      'a rebuilt week outlasts days set in the old one on %s',
      async (date) => {
        const logbook = await merged(
          [(own) => generateProgram(own, profile(), TODAY, 'new')],
          [(own) => [...assignDay(own, date, 0, null), ...assignDay(own, date, 5, 'a')]],
        );
        expect(scheduleOn(logbook, FRIDAY)).toEqual([
          'new-1',
          null,
          'new-2',
          null,
          'new-3',
          null,
          null,
        ]);
      },
    );

    it('settings that were set on either device all hold', async () => {
      const logbook = await merged(
        [
          setting(rackOf, { bar: 15 }),
          setting(displayOf, { weightUnit: 'lb' }),
          setting(profileOf, { heightCm: 181, goal: 'hypertrophy' }),
          setting(reminderOf, { days: [0, 2] }),
          (own) => setOwnStep(own, 'back-squat', 1),
        ],
        [
          setting(rackOf, { plates: [20, 5] }),
          setting(displayOf, { palette: 'night' }),
          setting(profileOf, { goal: 'fatLoss' }),
          setting(reminderOf, { days: [1], time: '07:00' }),
          (own) => setExerciseNote(own, 'back-squat', 'Pin 9'),
        ],
      );
      expect(displayOf(logbook)).toMatchObject({ weightUnit: 'lb', palette: 'night' });
      expect(logbook.tables.rack.get('kg')).toMatchObject({ bar: 15, plates: [20, 5] });
      expect(profileOf(logbook)).toMatchObject({ heightCm: 181, goal: 'fatLoss' });
      expect(reminderOf(logbook)).toMatchObject({ days: [0, 1, 2], time: '07:00' });
      expect(logbook.tables.exerciseSetting.get('back-squat')).toMatchObject({
        stepKg: 1,
        note: 'Pin 9',
      });
    });

    it("a plan entry keeps one device's weight and the other's rest, and a rep range stays whole", async () => {
      const logbook = await merged(
        [setting(squatOf, { baseKg: 102.5, scheme: [{ count: 3, minReps: 8, reps: 12 }] })],
        [setting(squatOf, { restSec: 180, scheme: [{ count: 3, reps: 3 }] })],
      );
      expect(squatOf(logbook)).toMatchObject({ baseKg: 102.5, restSec: 180 });
      expect(squatOf(logbook).scheme).toEqual([{ count: 3, reps: 3 }]);
    });

    it('a swapped exercise does not take the weight that was meant for the old one', async () => {
      const logbook = await merged(
        [(own) => swapPlannedExercise(own, squatOf(own), 'goblet-squat')],
        [setting(squatOf, { baseKg: 140 })],
      );
      expect(squatOf(logbook).exerciseId).toBe('goblet-squat');
      expect(squatOf(logbook).baseKg).toBeLessThan(60);
    });

    it('an order and supersets hold together, and no superset gets a new partner', async () => {
      const ids = [bench.id, row.id, squat.id, deadlift.id];
      const logbook = await merged(
        [(own) => orderExercises(own, 'a', ids), (own) => setSuperset(own, row, true)],
        [(own) => setSuperset(own, squat, true), (own) => setSuperset(own, bench, true)],
      );
      expect(plannedExercisesOf(logbook, 'a').map(({ id }) => id)).toEqual(ids);
      expect(supersetsOf(logbook, 'a')).toEqual([`${bench.id}/${row.id}`, `${row.id}/${squat.id}`]);
    });

    it.each([
      ['the same answers', TODAY, {}],
      ['other answers', TODAY, { daysPerWeek: 5, weightKg: 95, unit: 'lb' }],
      ['other answers on another day', FRIDAY, { daysPerWeek: 5, unit: 'lb' }],
    ])('a second onboarding with %s resets nothing', async (_, date, answers) => {
      let mine;
      const entriesOf = (own) => plannedExercisesOf(own, scheduleOn(own, TODAY)[0]);
      const logbook = await merged(
        [
          onboard(TODAY),
          setting(profileOf, { heightCm: 170 }),
          setting((own) => entriesOf(own)[0], { baseKg: 142.5 }),
          (own) => removePlannedExercise(entriesOf(own)[1], TODAY),
          (own) => renameWorkout(workoutsOf(own)[0], 'Heavy'),
          (own) => [weighIn(TODAY, 79), ...assignDay(own, TODAY, 6, workoutsOf(own)[0].id)],
          (own) => ((mine = own), []),
        ],
        [onboard(date, answers)],
        [],
      );
      const outline = (own) => [
        [profileOf(own), displayOf(own), own.tables.weighIn.get(TODAY)],
        [workoutsOf(own).slice(0, 3), entriesOf(own), scheduleOn(own, FRIDAY)],
      ];
      expect(outline(logbook)).toEqual(outline(mine));
    });

    it('an edit from a clock that is a year ahead takes only its own field along', async () => {
      const { phone, tablet, syncBoth, pass } = await twoDevices(athlete);
      const [early, late] = first === 'phone' ? [phone, tablet] : [tablet, phone];
      late.isOffline = true;
      await early.save(setting(profileOf, { heightCm: 170 })(early.logbook));
      await pass(1_000);
      late.skewMs = 365 * DAY_MS;
      await late.save(setting(profileOf, { goal: 'fatLoss' })(late.logbook));
      await syncBoth();
      expect(profileOf(early.logbook)).toMatchObject({ heightCm: 170, goal: 'fatLoss' });
      expect(profileOf(early.logbook).updatedAt).toBeLessThan(NOW + DAY_MS);
    });
  }),
);
