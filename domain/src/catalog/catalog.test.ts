import { describe, expect, test } from 'vitest';
import { logbookOf, session } from '../../test/builders';
import { id } from '../schema/fields';
import { COMMONNESS } from './common';
import { CATALOG, CATALOG_BY_ID } from './exercises';
import { exerciseOf } from './lookup';
import { searchExercises } from './search';

describe('the catalogue', () => {
  test('has at least 250 exercises with distinct, storable ids and distinct names', () => {
    expect(CATALOG.length).toBeGreaterThanOrEqual(250);
    expect(CATALOG_BY_ID.size).toBe(CATALOG.length);
    expect(new Set(CATALOG.map(({ name }) => name)).size).toBe(CATALOG.length);
    expect(CATALOG.filter((exercise) => !id.safeParse(exercise.id).success)).toEqual([]);
  });

  test('keeps every id, since logs refer to them', async () => {
    const ids = CATALOG.map((exercise) => exercise.id).sort();
    await expect(`${ids.join('\n')}\n`).toMatchFileSnapshot('../../test/exercise-ids.txt');
  });

  test('steps dumbbells by 1 kg and a barbell by 2.5 kg', () => {
    expect(CATALOG_BY_ID.get('dumbbell-curl')?.incrementKg).toBe(1);
    expect(CATALOG_BY_ID.get('back-squat')?.incrementKg).toBe(2.5);
  });

  test('leads from each bodyweight exercise to harder ones without a circle', () => {
    for (const start of CATALOG.filter(({ harderId }) => harderId)) {
      const climbed = [start];
      for (let next = start.harderId; next; next = CATALOG_BY_ID.get(next).harderId) {
        expect(CATALOG_BY_ID.get(next)?.loading).toBe('bodyweight');
        expect(climbed).not.toContain(CATALOG_BY_ID.get(next));
        climbed.push(CATALOG_BY_ID.get(next));
      }
    }
  });
});

const anderson = {
  type: 'exercise',
  id: 'own',
  name: 'Anderson squat',
  muscle: 'quads',
  equipment: 'barbell',
  loading: 'external',
} as const;

describe('exerciseOf', () => {
  test('reads the movement of a custom exercise from its name', () => {
    expect(exerciseOf(logbookOf(anderson), 'own')).toMatchObject({
      pattern: 'squat',
      isCompound: true,
      isCustom: true,
      secondaryMuscles: ['glutes', 'adductors'],
    });
  });

  test('answers for an id that it does not know', () => {
    expect(exerciseOf(logbookOf(), 'newer')).toMatchObject({ id: 'newer', isCompound: false });
  });
});

describe('search', () => {
  const idsFor = (query, logbook = logbookOf()) =>
    searchExercises(logbook, { text: '', ...query }).map((exercise) => exercise.id);

  test.each([
    ['rdl', 'romanian-deadlift'],
    ['OHP', 'overhead-press'],
    ['db bench', 'dumbbell-bench-press'],
    ['pullups', 'pull-up'],
    ['squ', 'back-squat'],
    ['lat pull', 'lat-pulldown'],
    ['press bench', 'bench-press'],
    ['bicep curl', 'dumbbell-curl'],
    ['flat bench', 'bench-press'],
    ['benchpress', 'bench-press'],
    ['weighted pull-ups', 'pull-up'],
    ['weighted dips', 'chest-dip'],
    ['standing overhead press', 'overhead-press'],
    ['seated dumbbell curl', 'dumbbell-curl'],
    ['db ohp', 'dumbbell-shoulder-press'],
    ['sumo dl', 'sumo-deadlift'],
    ['french press', 'overhead-dumbbell-extension'],
    ['military', 'overhead-press'],
    ['barbell squat', 'back-squat'],
    ['leg raises', 'hanging-leg-raise'],
    ['ham curl', 'seated-leg-curl'],
    ['hamm', 'hammer-curl'],
    ['abs', 'crunch'],
    ['cardio', 'treadmill'],
    ['dumbbell sholder pres', 'dumbbell-shoulder-press'],
    ['tempo squat', 'back-squat'],
    ['Kniebeugen', 'back-squat'],
  ])('"%s" finds %s first', (text, first) => expect(idsFor({ text })[0]).toBe(first));

  test('finds every exercise first by its own name, and keeps it in the list while that is typed', () => {
    for (const { id, name } of CATALOG) expect(idsFor({ text: name })[0]).toBe(id);
    for (const { id, name } of CATALOG.filter((one) => COMMONNESS.has(one.id)))
      for (let length = 1; length < name.length; length += 2)
        expect(idsFor({ text: name.slice(0, length) }), name.slice(0, length)).toContain(id);
  });

  test('ranks only exercises of the catalogue as common', () => {
    expect([...COMMONNESS.keys()].filter((common) => !CATALOG_BY_ID.has(common))).toEqual([]);
  });

  test('filters by muscle and equipment together', () => {
    expect(idsFor({ muscle: 'calves', equipment: 'dumbbell' })).toEqual([
      'dumbbell-calf-raise',
      'single-leg-dumbbell-calf-raise',
    ]);
  });

  test('puts favourites first, then what has been trained', () => {
    const logbook = logbookOf(
      { type: 'favorite', id: 'spider-curl' },
      session('2027-01-04', [{ of: 'cable-curl', reps: [10], kg: 20 }]),
    );
    expect(idsFor({ muscle: 'biceps' }, logbook).slice(0, 2)).toEqual([
      'spider-curl',
      'cable-curl',
    ]);
  });

  test('finds custom exercises, and treats punctuation as text', () => {
    expect(idsFor({ text: 'anderson' }, logbookOf(anderson))).toEqual(['own']);
    expect(idsFor({ text: '(zzz.*' })).toEqual([]);
  });
});
