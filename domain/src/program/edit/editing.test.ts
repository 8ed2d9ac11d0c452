import { describe, expect, test } from 'vitest';
import { logbookOf, planned, prescribed, profile, schedule, workout } from '../../../test/builders';
import { isMainLift } from '../../analysis/main-lifts';
import { CATALOG_BY_ID } from '../../catalog/exercises';
import { steppedWeight } from '../../coach/rules/progression';
import { applyChanges } from '../../logbook/apply';
import { reversalOf } from '../../logbook/find';
import {
  plannedExercisesOf,
  planOf,
  scheduleOn,
  supersetsOf,
  workoutsOf,
} from '../../logbook/plan';
import { setupOf } from '../../prescription/setup';
import { STANDARD_RACKS } from '../../schema/defaults';
import { formatScheme } from '../../wording/schemes';
import { weeklySetsByMuscle } from '../volume';
import { customExerciseForm } from './custom-exercises';
import {
  addPlannedExercise,
  editPlannedExercise,
  orderExercises,
  removePlannedExercise,
  setSuperset,
  swapPlannedExercise,
} from './edit-exercises';
import { addWorkout, assignDay, deleteWorkout } from './edit-workouts';
import { setOwnStep, setRack } from './exercise-settings';
import { bodyForm } from './forms';
import { fitsQuickForm, quickFields, quickForm } from './target-forms';

const TODAY = '2027-02-03';
const squat = planned('back-squat', { estimated: true, minReps: 3 });
const curl = planned('dumbbell-curl');
const row = planned('barbell-row');
const logbook = logbookOf(
  profile(),
  workout('A', [squat, curl, row]),
  schedule('2027-01-04', { 0: 'a', 3: 'a' }),
);
const after = (changes) => applyChanges(logbook, changes);

describe('the week', () => {
  test('changes from today on', () => {
    const changed = after(assignDay(logbook, TODAY, 3, null));
    expect(scheduleOn(changed, TODAY).filter(Boolean)).toHaveLength(1);
    expect(scheduleOn(changed, '2027-02-02').filter(Boolean)).toHaveLength(2);
  });

  test('rests where a workout was deleted, until that is undone', () => {
    const changes = deleteWorkout(logbook, 'a', TODAY);
    const deleted = after(changes);
    expect(scheduleOn(deleted, TODAY).filter(Boolean)).toEqual([]);
    expect(planOf(deleted)).toEqual([]);
    expect(applyChanges(deleted, reversalOf(logbook, changes)).tables).toEqual(logbook.tables);
  });

  test('lists a new workout last', () => {
    expect(workoutsOf(after(addWorkout(logbook, '0', 'Arms'))).map(({ name }) => name)).toEqual([
      'A',
      'Arms',
    ]);
  });

  test('counts a workout once for each of its days', () => {
    expect(weeklySetsByMuscle(logbook, TODAY).get('quads')).toBe(6);
  });
});

describe('a workout', () => {
  const linked = after(setSuperset(logbook, curl, true));
  const linksAfter = (changes) =>
    supersetsOf(applyChanges(linked, changes), 'a').map((pair) => pair.split('/')[0]);

  test('has main lifts only among its first two', () => {
    expect([squat, curl, row].map((entry) => isMainLift(logbook, entry))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('is reordered without writing any weight', () => {
    const changes = orderExercises(logbook, 'a', [squat.id, row.id, curl.id]);
    expect(changes.map(({ type }) => type)).toEqual(['order']);
    expect(plannedExercisesOf(after(changes), 'a')).toEqual([squat, row, curl]);
  });

  test('keeps a superset only while the two stay neighbours', () => {
    const pullUp = CATALOG_BY_ID.get('pull-up');
    expect(linksAfter(addPlannedExercise(linked, 'a', pullUp, 'new'))).toEqual([curl.id]);
    expect(linksAfter(orderExercises(linked, 'a', [curl.id, row.id, squat.id]))).toEqual([curl.id]);
    expect(linksAfter(orderExercises(linked, 'a', [curl.id, squat.id, row.id]))).toEqual([]);
    expect(linksAfter(removePlannedExercise(row, '2027-01-06'))).toEqual([]);
    expect(linksAfter(setSuperset(linked, curl, false))).toEqual([]);
  });
});

describe('a planned exercise', () => {
  const targets = prescribed();

  test('stops being an estimate once its weight is typed, and drops a cleared range', () => {
    expect(editPlannedExercise(logbook, squat, { ...targets, baseKg: 110 })).toEqual([
      planned('back-squat', { weightKg: 110 }),
    ]);
    expect(editPlannedExercise(logbook, squat, targets)[0].estimated).toBe(true);
  });

  test('is not written when only a conversion to pounds touched it', () => {
    expect(editPlannedExercise(logbook, row, { ...targets, baseKg: 99.999 })).toEqual([]);
  });

  test('keeps its place and scheme in a swap, with a weight for the new lift', () => {
    expect(swapPlannedExercise(logbook, row, 'dumbbell-row')).toEqual([
      { ...row, exerciseId: 'dumbbell-row', baseKg: 41, estimated: true },
    ]);
  });

  test('keeps its note when its own step is cleared', () => {
    const setting = { type: 'exerciseSetting', id: 'barbell-row', note: 'Straps' };
    expect(setOwnStep(after([{ ...setting, stepKg: 5 }]), 'barbell-row', undefined)).toEqual([
      setting,
    ]);
  });
});

describe('forms', () => {
  const typed = {
    sets: '3',
    amount: '8',
    baseKg: '82,5',
    backoff: ' ',
    restSec: '90',
    stepKg: '0',
  };
  const targetsForm = (unit) => quickForm(unit, 'reps');
  const faults = (result) => result.error.issues.map(({ path }) => path[0]);

  test('read either decimal mark, and empty optional fields', () => {
    expect(targetsForm('kg').parse(typed)).toEqual({
      ...prescribed({ reps: 8, weightKg: 82.5 }),
      stepKg: 0,
    });
  });

  test.each([
    ['8-12', '3 × 8–12'],
    [' 8 – 12', '3 × 8–12'],
    ['5+', '2 × 5, 1 × 5+'],
  ])('read %s reps, and show them again as they were typed', (amount, shown) => {
    const entry = { ...squat, ...targetsForm('kg').parse({ ...typed, amount }) };
    expect(formatScheme(entry)).toBe(shown);
    expect(fitsQuickForm(entry)).toBe(true);
    expect(targetsForm('kg').parse(quickFields(logbook, entry)).scheme).toEqual(entry.scheme);
  });

  test.each([
    [{ baseKg: '501' }, 'baseKg'],
    [{ restSec: '601' }, 'restSec'],
    [{ amount: '12-8' }, 'amount'],
    [{ amount: '8-12+' }, 'amount'],
    [{ amount: '0' }, 'amount'],
    [{ sets: '1', backoff: '90' }, 'backoff'],
  ])('refuse %o beside its field', (fields, field) => {
    expect(faults(targetsForm('kg').safeParse({ ...typed, ...fields }))).toEqual([field]);
  });

  test('refuse a birth year of this year, and a name that the catalogue has', () => {
    const height = { cm: '', feet: '5', inches: '11' };
    const body = { sex: 'male', birthYear: '2027', heightCm: height, weightKg: '180' };
    expect(faults(bodyForm('lb', TODAY).safeParse(body))).toEqual(['birthYear']);
    const exercise = {
      name: ' bench PRESS',
      muscle: 'chest',
      equipment: 'barbell',
      loading: 'external',
      measure: 'reps',
    };
    expect(faults(customExerciseForm(logbook).safeParse(exercise))).toEqual(['name']);
  });
});

describe('a coarse dumbbell rack', () => {
  const rack = { ...STANDARD_RACKS.kg, dumbbellStep: 2.5 };
  const start = logbookOf(
    workout('A', [
      planned('dumbbell-row', { weightKg: 21, estimated: true }),
      planned('lateral-raise', { weightKg: 7, estimated: true }),
      planned('dumbbell-curl', { weightKg: 11 }),
    ]),
  );
  const weightsAfter = (changes) =>
    plannedExercisesOf(applyChanges(start, changes), 'a').map(({ baseKg }) => baseKg);

  test('moves the estimates onto it, and leaves a weight that is known', () => {
    expect(weightsAfter(setRack(start, rack))).toEqual([20, 7.5, 11]);
    expect(weightsAfter(setOwnStep(start, 'dumbbell-row', 4))).toEqual([20, 7, 11]);
  });

  test('is the step of every dumbbell exercise without its own', () => {
    const racked = applyChanges(start, [rack, ...setOwnStep(start, 'lateral-raise', 1)]);
    const stepped = (id, kg) => steppedWeight(kg, setupOf(racked, id, TODAY));
    expect(stepped('dumbbell-row', 20)).toBe(22.5);
    expect(stepped('dumbbell-curl', 11)).toBe(12.5);
    expect(stepped('lateral-raise', 7)).toBe(8);
    expect(stepped('kettlebell-swing', 24)).toBe(28);
  });
});
