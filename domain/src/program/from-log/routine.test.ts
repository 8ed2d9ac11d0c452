import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { logbookOf, planned, profile, schedule, session, workout } from '../../../test/builders';
import { addDays } from '../../calendar';
import { dayTargets } from '../../coach/targets/day-targets';
import { applyChanges } from '../../logbook/apply';
import { reversalOf } from '../../logbook/find';
import { plannedExercisesOf, planOf, scheduleOn, workoutsOf } from '../../logbook/plan';
import { setupOf } from '../../prescription/setup';
import { setWeights } from '../../prescription/weights';
import { recordSchemas } from '../../schema/records';
import { sessionsLeft } from '../../tiers';
import { isInUse, savedProgramsOf, startProgram } from '../edit/programs';
import { workoutsAhead } from '../schedule/schedule-status';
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
const routineOf = (logbook, today = TODAY) => routineIn(logbook, logbook.history.sessions, today);

/** The logbook once its routine has been taken up on `day`. */
function adopted(day: number, ...sessions) {
  const [logbook, today] = [logbookOf(profile(), ...sessions), addDays(MONDAY, day)];
  return applyChanges(logbook, startProgram(logbook, routineOf(logbook, today), today));
}

/** The first exercise of each workout that the next two weeks bring. */
function coming(day: number, ...sessions) {
  const logbook = adopted(day, ...sessions);
  return workoutsAhead(logbook, addDays(MONDAY, day), 13).map(
    ({ workout }) => plannedExercisesOf(logbook, workout.id)[0].exerciseId,
  );
}

/** `workouts` in turn, on these weekdays. */
const inTurn = (workouts: string[][], weekdays: number[], weeks: number) =>
  Array.from({ length: weeks * weekdays.length }, (_, place) =>
    on(
      7 * Math.floor(place / weekdays.length) + weekdays[place % weekdays.length],
      workouts[place % workouts.length],
    ),
  );

describe('the rotation', () => {
  const [[bench], [row], [squat]] = [PUSH, PULL, LEGS];
  const weekOf = (...sessions) => {
    const { cadence, workouts } = routineOf(logbookOf(profile(), ...sessions));
    return [cadence, ...workouts.map(({ name, weekdays }) => [name, ...weekdays])];
  };

  test.each([
    [3, [squat, bench, squat, bench, squat, bench]],
    [4, [bench, squat, bench, squat, bench, squat]],
  ])('of A and B on three days goes on alternating after %i weeks', (weeks, expected) => {
    expect(coming(7 * weeks, ...inTurn([PUSH, LEGS], [0, 2, 4], weeks))).toEqual(expected);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'of three on four days goes on from its place on day %i',
    (day) => {
      const sessions = inTurn([PUSH, PULL, LEGS], [0, 1, 3, 5], 4);
      expect(coming(28 + day, ...sessions).slice(0, 4)).toEqual([row, squat, bench, row]);
    },
  );

  test('gives two turns to a workout that comes twice a round', () => {
    const sessions = inTurn([PUSH, LEGS, PULL, LEGS], [0, 2, 4], 6);
    expect(coming(42, ...sessions)).toEqual([row, squat, bench, squat, row, squat]);
  });

  test('of a single week starts again with its first workout', () => {
    const sessions = inTurn([PUSH, LEGS, PULL, ['deadlift', 'hip-thrust']], [0, 1, 3, 4], 1);
    expect(coming(7, ...sessions).slice(0, 4)).toEqual([bench, squat, row, 'deadlift']);
  });

  test('stays on weekdays that were kept, without a stray ten minutes or a day in a hotel', () => {
    expect(
      weekOf(
        ...inTurn([PUSH, LEGS, PULL, LEGS], [1, 2, 4, 5], 4),
        on(21, ['dumbbell-curl']),
        on(27, ['goblet-squat', 'dumbbell-row', 'dumbbell-fly']),
      ),
    ).toEqual(['weekdays', ['Upper A', 1], ['Lower', 2, 5], ['Upper B', 4]]);
  });

  test('leaves out workouts that the athlete has given up', () => {
    const now = [28, 30, 32, 35, 37].map((day) => on(day, ['deadlift', 'dip', 'chin-up']));
    expect(new Set(coming(39, ...inTurn([PUSH, LEGS], [0, 3], 4), ...now))).toEqual(
      new Set(['deadlift']),
    );
  });

  test('goes by a name only where it is a routine’s', () => {
    const twice = (first, second) => [0, 7].flatMap((day) => [first(day), second(day + 3)]);
    const namesOf = (sessions) => weekOf(...sessions).slice(1);
    const [gym, numbered] = [
      (ids) => (day) => on(day, ids, 'Gym'),
      (day) => on(day, PUSH, `Day ${day}`),
    ];
    expect(namesOf(twice(gym(PUSH), gym(LEGS)))).toEqual([
      ['Gym A', 0],
      ['Gym B', 3],
    ]);
    expect(namesOf(twice(numbered, numbered))).toEqual([['Day 10', 0, 3]]);
  });

  test('has a workout whole that was last cut short, with its superset', () => {
    const linked = (day) =>
      session(
        addDays(MONDAY, day),
        PUSH.map((of, place) => ({ of, kg: 40, reps: [8], entry: { linkedToNext: !place } })),
      );
    const { workouts } = routineOf(
      logbookOf(linked(0), linked(7), linked(14), on(21, PUSH.slice(0, 2))),
    );
    expect(workouts[0].exercises).toMatchObject([
      { exerciseId: bench, linkedToNext: true },
      { exerciseId: PUSH[1], linkedToNext: false },
      { exerciseId: PUSH[2] },
    ]);
  });

  test('is nothing without a lifted set', () => {
    expect(routineOf(logbookOf())).toBeUndefined();
    const warmUp = { of: 'back-squat', reps: [5], set: { kind: 'warmup' } };
    expect(routineOf(logbookOf(session(MONDAY, [warmUp])))).toBeUndefined();
  });
});

describe('the first session', () => {
  /** Each workout's first exercise, as its rows are prefilled. */
  function rowsOn(day: number, ...sessions) {
    const logbook = adopted(day, ...sessions);
    return workoutsOf(logbook).map(({ id }) =>
      dayTargets(logbook, id, addDays(MONDAY, day), { coaching: true })
        .exercises[0].sets.map((set) => `${set.weightKg}×${set.target.seconds ?? set.goalReps}`)
        .join(' '),
    );
  }
  const logged = (day: number, sets: string, { of = 'bench-press', name = 'Workout' } = {}) => {
    const pairs = sets.split(' ').map((set) => set.split('×').map(Number));
    const lifting = { of, kg: pairs.map(([kg]) => kg), reps: pairs.map(([, reps]) => reps) };
    return session(addDays(MONDAY, day), [lifting], { name });
  };
  const weekly = (...days: string[]) =>
    rowsOn(7 * days.length, ...days.map((sets, week) => logged(7 * week, sets)))[0];

  test.each([
    ['a ramp', '60×5 75×5 90×5 105×5 120×5'],
    ['a ramp to a triple, and its back-off', '62.5×5 75×5 90×5 105×5 122.5×3 90×8'],
    ['a pyramid', '50×12 60×10 70×8 80×6'],
    ['a reverse pyramid', '100×5 90×7 80×10'],
    ['a single before the volume', '120×1 100×5 100×5 100×5'],
    ['5/3/1 with its tens', '92.5×5 105×5 120×8 70×10 70×10 70×10 70×10 70×10'],
    ['fading reps', '107.5×5 107.5×4'],
    ['an open last set', '80×5 80×5 80×9'],
    ['weights that the plates do not make', '61×10 54×12 54×9'],
  ])('repeats %s', (_, sets) => {
    expect(weekly(sets, sets)).toBe(sets);
  });

  test.each([
    ['unmarked warm-ups', '40×8 60×5 80×3 100×5 100×5', '100×5 100×5'],
    ['the way up to a single', '60×3 80×1 110×1 120×1', '110×1 120×1'],
    ['a last heavy warm-up', '80×4 90×1 100×4 100×4', '100×4 100×4'],
    ['the warm-ups of a ramp', '40×5 50×3 55×5 62.5×5 72.5×3', '55×5 62.5×5 72.5×3'],
    ['a typo', '60×8 60×88 60×8', '60×8 60×8'],
  ])('leaves out %s', (_, sets, expected) => {
    expect(weekly(sets)).toBe(expected);
  });

  test('moves a ramp with its top set', () => {
    const [squat] = planOf(adopted(7, logged(0, '60×5 90×5 120×5', { of: 'back-squat' })));
    const setup = setupOf(logbookOf(), 'back-squat', TODAY);
    expect(setWeights({ ...squat, baseKg: 130 }, setup)).toEqual([65, 97.5, 130]);
  });

  test.each([
    ['a step up', ['95×5', '97.5×5', '100×5'], '100×5'],
    ['a step that cost a rep', ['97.5×8', '100×7', '102.5×6'], '102.5×6'],
    ['one easy day', ['100×5', '100×5', '100×5', '60×8'], '100×5'],
    ['a test of the max', ['100×5', '102.5×5', '117.5×1'], '102.5×5'],
    ['weekly singles', ['112.5×1', '115×1', '117.5×1'], '117.5×1'],
    ['a dip, which leaves room for a rep', ['50×12', '50×9', '50×9'], '50×10'],
    ['a reset', ['100×5', '100×5', '80×5', '82.5×5'], '82.5×5'],
  ])('starts from the real strength after %s', (_, days, expected) => {
    expect(weekly(...days)).toBe(expected);
  });

  test('starts from what was lifted since a break', () => {
    const before = [0, 3, 7, 10].map((day) => logged(day, '100×5'));
    expect(rowsOn(45, ...before, logged(42, '85×5'))).toEqual(['85×5']);
  });

  test('does not start far under what the lift has done since in another workout', () => {
    const old = [0, 3].map((day) => logged(day, '40×15', { name: 'Old' }));
    const since = [7, 10].map((day) => logged(day, '70×5', { name: 'New' }));
    expect(rowsOn(12, ...old, ...since)).toEqual(['70×5', '70×5']);
  });

  test('keeps a heavy and a light day apart', () => {
    const sessions = [0, 7, 14].flatMap((day) => [
      logged(day, '100×5', { name: 'Heavy' }),
      logged(day + 3, '80×5', { name: 'Light' }),
    ]);
    expect(rowsOn(21, ...sessions)).toEqual(['100×5', '80×5']);
  });

  test('follows assistance, a hold, and the plan of a session that had one', () => {
    const hold = { of: 'plank', reps: [1, 1], set: { seconds: 45 } };
    const underPlan = { of: planned('bench-press'), kg: 80, reps: [5] };
    expect(rowsOn(3, logged(0, '25×8 20×6', { of: 'assisted-pull-up' }))).toEqual(['25×8 20×6']);
    expect(rowsOn(3, session(MONDAY, [hold]))).toEqual(['0×45 0×45']);
    expect(rowsOn(3, session(MONDAY, [underPlan]))).toEqual(['100×5 100×5 100×5']);
  });
});

test('taking it keeps the old program saved, spends no free session, and can be undone', () => {
  const before = logbookOf(
    profile(),
    workout('Old', [planned('deadlift')]),
    schedule(MONDAY, { 6: 'a' }),
    ...inTurn([PUSH, LEGS], [0, 2], 2),
  );
  const routine = routineOf(before);
  const changes = startProgram(before, routine, TODAY);
  const after = applyChanges(before, changes);
  const [push, legs] = workoutsOf(after).map(({ id }) => id);
  expect(scheduleOn(after, TODAY)).toEqual([push, null, legs, null, null, null, null]);
  expect(scheduleOn(after, addDays(TODAY, -1))[6]).toBe('a');
  expect(savedProgramsOf(after).map(({ id }) => workoutsOf(after, id)[0].name)).toEqual(['Old']);
  expect(isInUse(before, routine)).toBe(false);
  expect(isInUse(after, routineOf(after, addDays(TODAY, 1)))).toBe(true);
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
      expect(weekdays).not.toEqual([]);
    }),
    { numRuns: 50 },
  );
});
