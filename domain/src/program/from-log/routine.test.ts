import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  logbookOf,
  planned,
  profile,
  schedule,
  session,
  straight,
  workout,
} from '../../../test/builders';
import { addDays } from '../../calendar';
import { applyChanges } from '../../logbook/apply';
import { reversalOf } from '../../logbook/find';
import { scheduleOn, workoutsOf } from '../../logbook/plan';
import { recordSchemas } from '../../schema/records';
import { sessionsLeft } from '../../tiers';
import { isInUse, startProgram } from '../edit/programs';
import { routineIn } from './routine';

const MONDAY = '2026-12-07';
const TODAY = '2027-01-06';
const PUSH = ['bench-press', 'overhead-press', 'lateral-raise'];
const PULL = ['barbell-row', 'lat-pulldown', 'dumbbell-curl'];
const LEGS = ['back-squat', 'leg-press', 'lying-leg-curl'];

const on = (day: number, ids: string[], name = 'Workout', kg = 40) =>
  session(
    addDays(MONDAY, day),
    ids.map((of) => ({ of, kg, reps: [8, 8, 8] })),
    { name, countsTowardLimit: false },
  );
const routineOf = (logbook) => routineIn(logbook, logbook.history.sessions);
const workoutsIn = (...sessions) => routineOf(logbookOf(profile(), ...sessions)).workouts;
const weekOf = (...sessions) =>
  workoutsIn(...sessions).map(({ name, weekdays }) => [name, ...weekdays]);

describe('the week', () => {
  test('is the latest with the usual number of days, with each workout whole and at its latest weights', () => {
    const workouts = workoutsIn(
      ...[0, 7].flatMap((day) => [
        on(day, PUSH, 'Push'),
        on(day + 2, PULL, 'Pull'),
        on(day + 4, LEGS, 'Legs'),
      ]),
      on(15, PUSH, 'Push', 45),
      on(18, LEGS.slice(0, 1), 'Legs', 45),
    );
    expect(
      workouts.map(({ name, weekdays, exercises }) => [
        name,
        weekdays,
        exercises.length,
        exercises[0].baseKg,
      ]),
    ).toEqual([
      ['Push', [0], 3, 45],
      ['Pull', [2], 3, 40],
      ['Legs', [4], 3, 45],
    ]);
  });

  test('holds a workout once however often it is done, and names the unnamed', () => {
    expect(
      weekOf(
        on(0, PUSH, 'Evening Workout'),
        on(1, LEGS),
        on(3, PULL),
        on(4, LEGS, 'Morning workout ☀️'),
      ),
    ).toEqual([
      ['Upper A', 0],
      ['Lower', 1, 4],
      ['Upper B', 3],
    ]);
  });

  test('keeps apart a heavy and a light day, and two workouts under one name', () => {
    expect(weekOf(on(0, PUSH, 'Heavy'), on(3, PUSH, 'Light'))).toEqual([
      ['Heavy', 0],
      ['Light', 3],
    ]);
    expect(weekOf(on(0, PUSH, 'Gym'), on(3, LEGS, 'Gym'))).toEqual([
      ['Gym A', 0],
      ['Gym B', 3],
    ]);
  });

  test('keeps the rest of a rotation on no day, and leaves out a one-off and what is older', () => {
    const rotation = [LEGS, PUSH, PULL, LEGS, ['deadlift'], PULL, PUSH, PULL];
    const sessions = rotation.map((ids, place) =>
      on(7 * Math.floor(place / 2) + 3 * (place % 2), ids, ids[0]),
    );
    expect(weekOf(on(-30, ['deadlift'], 'deadlift'), ...sessions)).toEqual([
      ['bench-press', 0],
      ['barbell-row', 3],
      ['back-squat'],
    ]);
  });

  test('takes a weight from a later one-off, but not from another workout', () => {
    const [heavy, light] = workoutsIn(
      ...[0, 7].flatMap((day) => [on(day, PUSH, 'Heavy', 60), on(day + 1, PUSH, 'Light', 40)]),
      on(15, ['overhead-press'], 'Hotel', 50),
    ).map(({ exercises }) => exercises.map(({ baseKg }) => baseKg));
    expect(heavy).toEqual([60, 50, 60]);
    expect(light).toEqual([40, 50, 40]);
  });

  test('is nothing without a lifted set', () => {
    expect(routineOf(logbookOf())).toBeUndefined();
    const warmUp = { of: 'back-squat', reps: [5], set: { kind: 'warmup' } };
    expect(routineOf(logbookOf(session(MONDAY, [warmUp])))).toBeUndefined();
  });
});

describe('the targets', () => {
  const targetsOf = (lifting) => {
    const { restSec, ...targets } = straight(
      workoutsIn(session(MONDAY, [lifting]))[0].exercises[0],
    );
    return targets;
  };

  test.each([
    [
      'unmarked warm-ups',
      [40, 60, 90, 100, 100],
      [8, 5, 1, 5, 5],
      { sets: 2, reps: 5, weightKg: 100 },
    ],
    ['fading reps', 60, [12, 10, 9], { sets: 3, minReps: 9, reps: 12, weightKg: 60 }],
    [
      'back-off sets',
      [100, 90, 90],
      [5, 6, 6],
      { sets: 3, reps: 5, weightKg: 100, backoffPercent: 90 },
    ],
    [
      'a pyramid',
      [60, 70, 80],
      [12, 10, 8],
      { sets: 3, reps: 8, weightKg: 80, backoffPercent: 81 },
    ],
    [
      'a heavy single first',
      [120, 100, 100, 100],
      [1, 5, 5, 5],
      { sets: 3, reps: 5, weightKg: 100 },
    ],
    ['a typo', 60, [8, 88, 8], { sets: 2, reps: 8, weightKg: 60 }],
  ])('follow %s', (_, kg, reps, expected) => {
    expect(targetsOf({ of: 'bench-press', kg, reps })).toEqual(expected);
  });

  test('take the least assistance, and the plan of a session that had one', () => {
    expect(targetsOf({ of: 'assisted-pull-up', kg: [30, 20], reps: [8, 6] })).toEqual({
      sets: 2,
      reps: 6,
      weightKg: 20,
    });
    expect(targetsOf({ of: planned('bench-press'), kg: 80, reps: [5] })).toEqual({
      sets: 3,
      reps: 5,
      weightKg: 100,
    });
  });
});

test('taking it replaces the program from today, spends no free session, and can be undone', () => {
  const before = logbookOf(
    profile(),
    workout('Old', [planned('deadlift')]),
    schedule(MONDAY, { 6: 'a' }),
    on(0, PUSH, 'Push'),
    on(2, LEGS, 'Legs'),
  );
  const routine = routineOf(before);
  const changes = startProgram(before, routine, TODAY);
  const after = applyChanges(before, changes);
  const [push, legs] = workoutsOf(after).map(({ id }) => id);
  expect(scheduleOn(after, TODAY)).toEqual([push, null, legs, null, null, null, null]);
  expect(scheduleOn(after, addDays(TODAY, -1))[6]).toBe('a');
  expect([isInUse(before, routine), isInUse(after, routine)]).toEqual([false, true]);
  expect(sessionsLeft(after, 0)).toBe(3);
  expect(applyChanges(after, reversalOf(before, changes))).toEqual(before);
});

test('any history gives valid records, with at most one workout a day', () => {
  const set = fc.record({
    kg: fc.double({ min: 0, max: 500, noNaN: true }),
    reps: fc.integer({ min: 0, max: 100 }),
  });
  const lifting = fc
    .tuple(
      fc.constantFrom(...PUSH, ...LEGS, 'pull-up', 'assisted-pull-up'),
      fc.array(set, { minLength: 1, maxLength: 25, size: 'max' }),
    )
    .map(([of, sets]) => ({
      of,
      kg: sets.map(({ kg }) => kg),
      reps: sets.map(({ reps }) => reps),
    }));
  const day = fc.tuple(
    fc.nat(40),
    fc.array(lifting, { maxLength: 4 }),
    fc.constantFrom('Workout', 'x'.repeat(80)),
  );
  fc.assert(
    fc.property(fc.array(day), (days) => {
      const logbook = logbookOf(
        ...days.map(([offset, liftings, name], place) =>
          session(addDays(MONDAY, offset), liftings, { id: `s${place}`, name }),
        ),
      );
      const routine = routineOf(logbook);
      fc.pre(routine !== undefined);
      for (const change of startProgram(logbook, routine, TODAY))
        recordSchemas[change.type].parse(change);
      const weekdays = routine.workouts.flatMap((one) => one.weekdays);
      expect(new Set(weekdays).size).toBe(weekdays.length);
    }),
  );
});
