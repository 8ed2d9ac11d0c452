import { describe, expect, test } from 'vitest';
import {
  display,
  logbookOf,
  planned,
  profile,
  schedule,
  weighIn,
  workout,
} from '../../../test/builders';
import { addDays } from '../../calendar';
import { applyChanges } from '../../logbook/apply';
import {
  activeProgramOf,
  plannedExercisesOf,
  plannedOf,
  workoutOn,
  workoutsOf,
} from '../../logbook/plan';
import { unitOf } from '../../logbook/settings';
import { setTargetsOf } from '../../prescription/scheme';
import { setupOf } from '../../prescription/setup';
import { reminderOf } from '../../reminder';
import { formatScheme } from '../../wording/schemes';
import { cycleOf } from '../cycle';
import { wordTargets } from '../labels';
import { draftFromLibrary } from '../library/draft';
import { daysOf, LIBRARY } from '../library/library';
import { moveAlong } from '../schedule/moves';
import { scheduleStatus, workoutsAhead } from '../schedule/schedule-status';
import { programRecordsOf } from './drafts';
import {
  editPlannedExercise,
  removedExercisesOf,
  removePlannedExercise,
  restorePlannedExercise,
} from './edit-exercises';
import { partsOf, withLine } from './edit-schemes';
import { addWeek, duplicateWeek, removeWeek, setDeloadWeek } from './edit-weeks';
import {
  addWorkout,
  assignDay,
  deleteWorkout,
  duplicateWorkout,
  removedWorkoutsOf,
  restoreWorkout,
} from './edit-workouts';
import { ruleFields, ruleForm } from './rule-form';
import { lineFields, lineForm, quickFields, quickForm } from './target-forms';

const TODAY = '2027-01-04';
const athlete = (...records) => logbookOf(profile(), weighIn(TODAY, 80), ...records);
const typing = (logbook, id, fields) => {
  const entry = plannedOf(logbook, id);
  const { stepKg, ...targets } = quickForm(unitOf(logbook), 'reps').parse({
    ...quickFields(logbook, entry),
    ...fields,
  });
  return editPlannedExercise(logbook, entry, { ...entry, ...targets });
};

describe('an estimate', () => {
  const first = planned('deadlift', { weightKg: 87.5, estimated: true });
  const second = { ...first, id: 'second', workoutId: 'b' };
  const logbook = athlete(workout('A', [first]), workout('B', [second]));

  test('follows a weight typed for the lift in another workout', () => {
    const after = applyChanges(logbook, typing(logbook, first.id, { baseKg: '180' }));
    expect(plannedOf(after, 'second')).toMatchObject({ baseKg: 180, estimated: true });
    expect(plannedOf(after, first.id).estimated).toBeUndefined();
  });

  test('follows its reps, and not its rest', () => {
    const after = applyChanges(logbook, typing(logbook, first.id, { baseKg: '180' }));
    expect(typing(after, 'second', { amount: '20' })).toMatchObject([
      { baseKg: 125, estimated: true },
    ]);
    expect(typing(logbook, 'second', { restSec: '60' })).toMatchObject([
      { baseKg: 87.5, restSec: 60 },
    ]);
  });
});

test('after a change of unit the editor shows what Today asks, and saving that changes nothing', () => {
  const curl = planned('dumbbell-curl', { weightKg: 14 });
  const logbook = athlete(display({ weightUnit: 'lb' }), workout('A', [curl]));
  expect(quickFields(logbook, curl).baseKg).toBe('30');
  expect(wordTargets(curl, setupOf(logbook, curl.exerciseId, TODAY))).toBe(
    '30 lb, 3 × 5, rest\u00a01:30',
  );
  expect(typing(logbook, curl.id, {})).toEqual([]);
});

test.each(LIBRARY)('every line and rule of $name can be typed into the editor', (template) => {
  const choices = { id: 'p', daysPerWeek: daysOf(template)[0] };
  const { program, records } = programRecordsOf(
    draftFromLibrary(athlete(), template, choices, TODAY),
    TODAY,
  );
  for (const entry of records.filter(({ type }) => type === 'plannedExercise')) {
    expect(ruleForm(entry).parse(ruleFields(entry)).rule).toEqual(entry.rule);
    for (const { scheme } of partsOf(entry, program)) {
      const retyped = scheme.reduce(
        (lines, group) =>
          withLine(lines, lines.length, lineForm('kg', 'reps', 20).parse(lineFields(group, 'kg'))),
        [],
      );
      expect(setTargetsOf({ scheme: retyped })).toEqual(setTargetsOf({ scheme }));
    }
  }
});

describe('a program', () => {
  const squat = planned('back-squat', { sharesMax: true, weeks: [null, [{ count: 1, reps: 3 }]] });
  const row = planned('barbell-row');
  const program = {
    type: 'program',
    id: 'workouts',
    name: 'Mine',
    cadence: 'weekdays',
    weeks: [{}, {}],
  };
  const logbook = athlete(program, workout('A', [squat, row]), schedule(TODAY, { 0: 'a' }));
  const then = (from, ...commands) =>
    commands.reduce((own, command) => applyChanges(own, command(own)), from);
  const weeksOf = (own) =>
    cycleOf(own, activeProgramOf(own), TODAY).map(({ workouts }) =>
      workouts[0].exercises.map(({ prescription }) => formatScheme(prescription)).join('; '),
    );

  test("duplicates, deloads and removes a week with every exercise's sets for it", () => {
    const longer = then(
      logbook,
      (own) => duplicateWeek(own, 1),
      addWeek,
      (own) => setDeloadWeek(own, 3, true),
    );
    expect(weeksOf(longer)).toEqual([
      '3 × 5; 3 × 5',
      '1 × 3; 3 × 5',
      '1 × 3; 3 × 5',
      '2 × 5; 2 × 5',
    ]);
    expect(weeksOf(then(longer, (own) => removeWeek(own, 0)))[0]).toBe('1 × 3; 3 × 5');
  });

  test('keeps one max for a lift across a duplicated workout', () => {
    const twice = then(
      logbook,
      (own) => duplicateWorkout(own, workoutsOf(own)[0], 'copy'),
      (own) => editPlannedExercise(own, plannedOf(own, 'copy-1'), { ...squat, baseKg: 150 }),
      (own) => removePlannedExercise(plannedOf(own, 'copy-1'), TODAY),
    );
    expect(workoutsOf(twice).map(({ name }) => name)).toEqual(['A', 'A 2']);
    expect(plannedOf(twice, squat.id).baseKg).toBe(150);
  });

  test('brings back a workout to its day and an exercise to its place, after other edits', () => {
    const later = addDays(TODAY, 9);
    const restored = then(
      logbook,
      (own) => removePlannedExercise(plannedOf(own, squat.id), TODAY),
      (own) => deleteWorkout(own, 'a', later),
      (own) => addWorkout(own, 'b', 'A'),
      (own) => restoreWorkout(own, removedWorkoutsOf(own)[0], later),
      (own) => restorePlannedExercise(own, removedExercisesOf(own, 'a')[0]),
    );
    expect(workoutOn(restored, addDays(TODAY, 14)).name).toBe('A 2');
    expect(plannedExercisesOf(restored, 'a').map(({ id }) => id)).toEqual([squat.id, row.id]);
  });

  test('moves its week along after a miss, and its reminder with its days', () => {
    const three = athlete(
      ...['a', 'b', 'c'].map((id) => workout(id, [{ ...row, id, workoutId: id }])),
      schedule(TODAY, { 0: 'a', 2: 'b', 4: 'c' }),
      { type: 'reminder', id: 'reminder', days: [0, 2, 4], time: '18:00' },
    );
    const wednesday = addDays(TODAY, 2);
    const moved = then(three, (own) =>
      moveAlong(own, scheduleStatus(own, wednesday).missed, wednesday),
    );
    expect(workoutsAhead(moved, wednesday, 6).map(({ workout: { id } }) => id)).toEqual([
      'a',
      'b',
      'c',
    ]);
    expect(scheduleStatus(moved, wednesday).missed).toBeUndefined();
    expect(reminderOf(then(moved, (own) => assignDay(own, wednesday, 5, 'a'))).days).toEqual([
      0, 2, 4, 5,
    ]);
  });
});
