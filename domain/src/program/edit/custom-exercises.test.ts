import { describe, expect, it } from 'vitest';
import { logbookOf, planned, session, workout } from '../../../test/builders';
import { currentExerciseOf, customExercises, exerciseOf } from '../../catalog/lookup';
import { applyChanges } from '../../logbook/apply';
import { reversalOf } from '../../logbook/find';
import { plannedExercisesOf } from '../../logbook/plan';
import { isTombstone, recordSchemas } from '../../schema/records';
import {
  canMerge,
  createdExercise,
  customExerciseForm,
  deleteExercise,
  editedExercise,
  mergeExercise,
} from './custom-exercises';

const FIELDS = {
  name: 'Flat bench',
  muscle: 'chest',
  equipment: 'barbell',
  loading: 'external',
  measure: 'reps',
};
const inA = planned('mine');
const inB = planned('mine', { id: 'mine-b', workoutId: 'b' });
const START = logbookOf(
  { type: 'exercise', id: 'mine', ...FIELDS },
  { type: 'favorite', id: 'mine' },
  { type: 'exerciseSetting', id: 'mine', note: 'Pin 4', stepKg: 1 },
  { type: 'exerciseSetting', id: 'bench-press', stepKg: 5 },
  workout('A', [inA, planned('back-squat')]),
  workout('B', [inB, planned('bench-press', { workoutId: 'b' })]),
  session('2026-12-21', [{ of: 'bench-press', kg: 80, reps: [5] }]),
  session('2026-12-28', [{ of: inA, reps: [5, 4] }], { name: 'mine' }),
  session('2027-01-04', [{ of: inA, reps: [5] }], { status: 'active', endedAt: null }),
);
const MINE = exerciseOf(START, 'mine');
const planOf = (logbook, id: string) =>
  plannedExercisesOf(logbook, id).map((one) => one.exerciseId);
const faultsOf = (form, fields) => form.safeParse(fields).error?.issues.map(({ path }) => path[0]);

describe('a custom exercise', () => {
  it('is renamed and corrected, but not to a taken name or, once used, to another measure', () => {
    const fields = { ...FIELDS, name: 'Board press', muscle: 'triceps' };
    expect(
      exerciseOf(applyChanges(START, [editedExercise(START, 'mine', fields)]), 'mine'),
    ).toMatchObject(fields);

    const form = customExerciseForm(START, MINE);
    expect(faultsOf(form, FIELDS)).toBeUndefined();
    expect(faultsOf(form, { ...FIELDS, name: 'squat', measure: 'seconds' })).toEqual([
      'name',
      'measure',
    ]);
    expect(faultsOf(customExerciseForm(START), FIELDS)).toEqual(['name']);
  });

  it('is deleted from the program and the search, keeps its sets, and comes back under its name', () => {
    const logbook = applyChanges(START, deleteExercise(START, 'mine'));
    expect(customExercises(logbook)).toEqual([]);
    expect([planOf(logbook, 'a'), planOf(logbook, 'b')]).toEqual([['back-squat'], ['bench-press']]);
    expect(logbook.history).toBe(START.history);
    expect(exerciseOf(logbook, 'mine').name).toBe('Flat bench');
    expect(
      customExercises(applyChanges(logbook, [createdExercise(logbook, 'new', FIELDS)])),
    ).toEqual([MINE]);
  });

  it('is merged with its history, plan entries and settings, and that can be undone', () => {
    const changes = mergeExercise(START, 'mine', 'bench-press');
    for (const change of changes)
      if (!isTombstone(change)) recordSchemas[change.type].parse(change);
    const logbook = applyChanges(START, changes);
    const { history, openSessions, tables } = logbook;
    expect([...history.byExercise.keys()]).toEqual(['bench-press']);
    expect(history.byExercise.get('bench-press').map(({ session }) => session.name)).toEqual([
      'Workout',
      'mine',
    ]);
    expect([...openSessions.values()][0].performances[0].sets[0].exerciseId).toBe('bench-press');
    expect([planOf(logbook, 'a'), planOf(logbook, 'b')]).toEqual([
      ['bench-press', 'back-squat'],
      ['bench-press'],
    ]);
    expect([...tables.favorite.keys()]).toEqual(['bench-press']);
    expect(tables.exerciseSetting.get('bench-press')).toMatchObject({ note: 'Pin 4', stepKg: 5 });
    expect(currentExerciseOf(logbook, 'mine').id).toBe('bench-press');
    expect(applyChanges(logbook, reversalOf(START, changes))).toEqual(START);
  });

  it('keeps its place in a workout from which the other exercise was removed', () => {
    const removed = planned('bench-press', { workoutId: 'b', removedOn: '2027-01-01' });
    const before = applyChanges(START, [removed]);
    const logbook = applyChanges(before, mergeExercise(before, 'mine', 'bench-press'));
    expect(planOf(before, 'b')).toEqual(['mine']);
    expect(planOf(logbook, 'b')).toEqual(['bench-press']);
  });

  it('is not merged into a hold or an assisted lift', () => {
    const targets = ['plank', 'assisted-dip', 'mine', 'push-up'];
    expect(targets.filter((id) => canMerge(MINE, exerciseOf(START, id)))).toEqual(['push-up']);
  });
});
